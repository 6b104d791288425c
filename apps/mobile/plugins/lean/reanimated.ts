import { readdirSync } from "node:fs";
import { parse } from "node:path";

import { generate, namesInSource } from "./sources";

const FOLDER = "react-native-reanimated/src/layoutReanimation/defaultAnimations";

/**
 * Reanimated's entering and exiting presets, only in the families (`Fade`, `Zoom`…) that the code
 * names. NativeWind takes the library with `require`, so Metro keeps all that it exports.
 */
export function leanPresets(): Record<string, string> {
  const words = [...namesInSource(/\b([A-Z]\w+?)(?:In|Out)(?![a-z])/g)];
  const wanted = ["utils", ...words.map((word) => word.toLowerCase())];
  const code = readdirSync(parse(require.resolve(`${FOLDER}/index.ts`)).dir)
    .map((file) => parse(file).name)
    .filter((family) => wanted.includes(family.toLowerCase()))
    .map((family) => `export * from "${FOLDER}/${family}";\n`);
  return { "./defaultAnimations": generate("presets.js", Buffer.from(code.join(""))) };
}
