import { defineConfig, globalIgnores } from "eslint/config";
import expo from "eslint-config-expo/flat.js";

const APP = "apps/mobile/src";
const SERVER = "apps/server/src";
const TESTS = ["**/*.test.{ts,tsx}"];

/** An import goes down the list of folders, never up. */
const inOrder = (root, folders) =>
  folders.slice(1).map((folder, index) => ({
    target: `${root}/${folder}`,
    from: folders.slice(0, index + 1).map((above) => `${root}/${above}`),
    message: "An import goes down the list of layers in docs/architecture.md, never up.",
  }));

const LAYERS = [
  "navigation",
  "screens",
  "components",
  "hooks",
  "session",
  "background",
  "queries",
  "stores",
  "services",
  "locales",
  "constants",
  "types",
];

const SERVER_LAYERS = [
  "commands",
  "backup",
  "demo",
  "features/account",
  "features/activity",
  "features/moderation",
  "features/circle",
  "features/people",
  "features/chat",
  "features/teachers",
  "features/feed",
  "features/content",
  "features/health",
  "counts",
  "notify",
  "access",
  "writes",
  "http",
  "db",
];

const layering = [...inOrder(APP, LAYERS), ...inOrder(SERVER, SERVER_LAYERS)];

const NETWORK = [`${APP}/services/api`, `${APP}/services/realtime`];

/** All that a query may know of the phone. The diary, tasks, rounds and mock exams are not here. */
const STORES_OF_QUERIES = [
  "./account/session-store.ts",
  "./clock-store.ts",
  "./config-store.ts",
  "./feed-store.ts",
];

const privacy = [
  {
    target: `${APP}/queries`,
    from: `${APP}/stores`,
    except: STORES_OF_QUERIES,
    message: "What talks to the server cannot read the student's private records.",
  },
  {
    target: [...NETWORK, `${APP}/queries`],
    from: `${APP}/services/storage`,
    message: "What talks to the server is handed its tokens, and cannot read the phone's storage.",
  },
  {
    target: [`${APP}/stores`, `${APP}/services/storage`],
    from: NETWORK,
    message: "What keeps the student's records cannot reach the server.",
  },
];

const kit = {
  target: `${APP}/components/ui`,
  from: ["session", "background", "queries", "stores", "services/api"].map(
    (folder) => `${APP}/${folder}`,
  ),
  message: "The kit knows no server and no store. Hand it what it shows.",
};

const workspaces = [
  { target: "packages", from: "apps", message: "The domain depends on neither app." },
  { target: APP, from: ["apps/server", "apps/mobile/test"] },
  { target: "apps/server", from: "apps/mobile" },
];

const ASK_QUERIES = "Endpoints and keys are named in the area's file in queries/, and only there.";

const banImports = (group, message) => ["error", { patterns: [{ group, message }] }];

export default defineConfig([
  globalIgnores([
    "**/dist",
    "**/.expo",
    "**/.cache",
    "**/generated",
    "data",
    "playwright-report",
    "test-results",
  ]),
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: "error" },
    settings: {
      "import/ignore": ["node_modules"],
      "import/resolver": {
        typescript: {
          project: ["apps/*/tsconfig.json", "packages/*/tsconfig.json"],
          noWarnOnMultipleProjects: true,
        },
      },
    },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", "parent", ["sibling", "index"]],
          pathGroups: [
            { pattern: "@{gunbegun,content}/**", group: "external" },
            { pattern: "@{,test}/**", group: "internal" },
          ],
          pathGroupsExcludedImportTypes: ["builtin"],
          "newlines-between": "always",
          alphabetize: { order: "asc" },
        },
      ],
      // The type checker does these, and in a fraction of the time.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "import/no-restricted-paths": [
        "error",
        { basePath: import.meta.dirname, zones: [...layering, ...privacy, kit, ...workspaces] },
      ],
    },
  },
  {
    files: ["packages/domain/**/*.ts"],
    ignores: TESTS,
    rules: {
      "no-restricted-imports": banImports(
        ["react*", "expo*", "node:*"],
        "The domain is pure: no React, storage or network.",
      ),
      "no-restricted-properties": [
        "error",
        { object: "Date", property: "now", message: "A rule is given the time." },
      ],
    },
  },
  {
    files: [`${APP}/**`, "packages/domain/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "MemberExpression[object.name=Intl][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]",
          message: "Hermes lacks this part of Intl.",
        },
      ],
    },
  },
  {
    files: [`${APP}/services/**`],
    ignores: TESTS,
    rules: {
      "no-restricted-imports": ["error", { name: "react", message: "Services hold no React." }],
    },
  },
  {
    files: [`${APP}/{screens,components,hooks}/**`],
    ignores: TESTS,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              group: ["@/services/api/client", "@/services/api/transport", "@/queries/client"],
              message: ASK_QUERIES,
            },
            {
              group: ["@/queries/*", "@tanstack/react-query"],
              importNamePattern: "^(mutationOf|use(Server|Infinite)?(Query|List))$",
              message: ASK_QUERIES,
            },
          ],
        },
      ],
    },
  },
  {
    // Playwright's fixtures take a function named `use`, which is no React hook.
    files: ["e2e/**"],
    rules: { "react-hooks/rules-of-hooks": "off" },
  },
]);
