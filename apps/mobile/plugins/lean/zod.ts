import { buildSync } from "esbuild";
import * as zod from "zod/mini";

import { APP_DIR, generate, namesInSource } from "./sources";

/** Metro cannot shake `import * as z`, and would ship all of zod with its fifty languages. */
export function leanZod(): Record<string, string> {
  // `z.core` would bring all of it back, so the app takes only types from there.
  const used = [...namesInSource(/\bz\s*\.(?!core\b)(\w+)/g)].filter((name) => name in zod).sort();
  const { outputFiles } = buildSync({
    stdin: { contents: `export { ${used.join(", ")} } from "zod/mini";`, resolveDir: APP_DIR },
    bundle: true,
    format: "esm",
    write: false,
  });
  const code = Buffer.concat(outputFiles.map(({ contents }) => contents));
  return { "zod/mini": generate("zod.js", code) };
}
