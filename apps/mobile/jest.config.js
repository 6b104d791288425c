// Neither UTC nor Istanbul, and with summer time, so that a mix-up of the three fails a test.
process.env.TZ = "Europe/Berlin";

const SOURCES = "/apps/mobile/src/(?!.*\\.test\\.tsx?$).*\\.tsx?$";

/** The app's own code is compiled as Metro does it: with React Compiler and lazy imports. */
function transformFor(preset) {
  const [babelJest, options] = require(`${preset}/jest-preset`).transform["\\.[jt]sx?$"];
  const asShipped = {
    babelrc: false,
    configFile: false,
    presets: [
      ["babel-preset-expo", { jsxImportSource: "nativewind", lazyImports: true }],
      "nativewind/babel",
    ],
    caller: { ...options.caller, supportsReactCompiler: true },
  };
  const plain = { ...asShipped, presets: ["babel-preset-expo"], caller: options.caller };
  return { [SOURCES]: [babelJest, asShipped], "\\.[jt]sx?$": [babelJest, plain] };
}

const project = (platform, ignored = []) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  restoreMocks: true,
  testPathIgnorePatterns: ignored,
  roots: ["<rootDir>/src"],
  resolver: "react-native-reanimated/jest/resolver",
  transform: transformFor(`jest-expo/${platform}`),
  transformIgnorePatterns: [
    "/node_modules/(?!react-native|@react-native|@react-navigation|expo|@expo|nativewind|standard-navigation|@shopify/flash-list)",
    "/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/",
  ],
  moduleNameMapper: {
    "(\\.css|/styled-controls)$": "<rootDir>/test/native/stylesheet.ts",
    // Jest would follow tsconfig.json, which leads to the types.
    "^react-native-svg/src/.*$": "<rootDir>/../../node_modules/$0",
    "^@content/(.*)$": "<rootDir>/../../content/$1",
  },
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
});

// The stores and the journal hold nothing that differs between the two, so they run once.
const projects = [project("android"), project("ios", ["/src/stores/", "/src/services/storage/"])];

// A file's first test also compiles whatever it imports, unless Jest's cache is warm.
module.exports = { projects, testTimeout: 180_000 };
