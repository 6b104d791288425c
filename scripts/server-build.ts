import { join } from "node:path";

import { build } from "esbuild";

import manifest from "../package.json";

import { ROOT } from "./tools";

export const SERVER_BUNDLE = join(ROOT, manifest.bin["exam-planner"]);

/** Bundles the server. The root's own `dependencies` stay outside: they load files of their own. */
export async function buildServer(outfile = SERVER_BUNDLE): Promise<void> {
  await build({
    entryPoints: [join(ROOT, "apps/server/src/cli.ts")],
    outfile,
    bundle: true,
    platform: "node",
    format: "esm",
    target: "node20",
    charset: "utf8",
    external: Object.keys(manifest.dependencies),
    // The CommonJS libraries inside call `require` for Node's own modules.
    banner: {
      js: `import { createRequire as requireFrom } from "node:module";
const require = requireFrom(import.meta.url);`,
    },
  });
}
