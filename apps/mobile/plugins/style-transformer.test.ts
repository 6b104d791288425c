import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

import { expect, test } from "vitest";

const require = createRequire(import.meta.url);
const { transform } = require("./style-transformer");

const MOBILE = fileURLToPath(new URL("..", import.meta.url));
const FOLDER = "../../node_modules/react-native-css-interop/.cache";

/** With Expo's own transformer behind it, set as for a release with tree shaking. */
function compile(styles: string) {
  const { transformer, transformerPath } = require("expo/metro-config").getDefaultConfig(MOBILE);
  const config = {
    ...transformer,
    cssInterop_transformerPath: transformerPath,
    cssInterop_outputDirectory: FOLDER,
  };
  return transform(config, MOBILE, `${FOLDER}/android.js`, Buffer.from(styles), {
    type: "module",
    platform: "android",
    dev: false,
    experimentalImportSupport: true,
    customTransformOptions: { optimize: "true" },
  });
}

test("the styles are in the syntax tree, from which tree shaking prints the bundle", async () => {
  const { output } = await compile('({"rules":{"bg-card":{}}})');
  expect(JSON.stringify(output[0].data.ast)).toContain("bg-card");
});

test("a build stops when its styles are missing", async () => {
  await expect(compile("")).rejects.toThrow("emptied the styles");
});
