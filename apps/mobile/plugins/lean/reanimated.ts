import { readdirSync } from "node:fs";
import { parse } from "node:path";

import { generate, namesInSource } from "./sources";

const LAYOUT_ANIMATIONS = "react-native-reanimated/src/layoutReanimation";

/** Each folder of presets, and how the code names one of its files. */
const PRESETS = {
  defaultAnimations: /\b([A-Z]\w+?)(?:In|Out)(?![a-z])/g,
  defaultTransitions: /\b([A-Z]\w+Transition)\b/g,
};

function namedFiles(folder: string, pattern: RegExp): string {
  const path = `${LAYOUT_ANIMATIONS}/${folder}`;
  const wanted = [...namesInSource(pattern)].map((word) => word.toLowerCase());
  const exports = readdirSync(parse(require.resolve(`${path}/index.ts`)).dir)
    .map((file) => parse(file).name)
    .filter((name) => wanted.includes(name.toLowerCase()))
    .map((name) => `export * from "${path}/${name}";\n`);
  return generate(`${folder}.js`, Buffer.from(`${exports.join("")}export {};\n`));
}

/**
 * Reanimated's layout presets, only in the families (`Fade`, `LinearTransition`…) that the code
 * names. NativeWind takes the library with `require`, so Metro keeps all that it exports.
 */
export const leanPresets = (): Record<string, string> =>
  Object.fromEntries(
    Object.entries(PRESETS).map(([folder, pattern]) => [
      `./${folder}`,
      namedFiles(folder, pattern),
    ]),
  );
