import { readFileSync } from "node:fs";

import subsetFont from "subset-font";

import { generate, namesInSource } from "./sources";

const FONT = "./vendor/react-native-vector-icons/Fonts/Ionicons.ttf";
const GLYPHS = "./vendor/react-native-vector-icons/glyphmaps/Ionicons.json";

const read = (path: string) =>
  readFileSync(require.resolve(`@expo/vector-icons/build/${path.slice(2)}`));

/** Ionicons with only the icons whose names stand in the code, so write each name out whole. */
export async function leanIcons(): Promise<Record<string, string>> {
  const strings = namesInSource(/"([a-z][a-z0-9-]*)(?=")/g);
  const all: Record<string, number> = JSON.parse(read(GLYPHS).toString());
  const used = Object.entries(all).filter(([name]) => strings.has(name));
  const font = await subsetFont(read(FONT), String.fromCodePoint(...used.map(([, code]) => code)));
  return {
    [FONT]: generate("Ionicons.ttf", font),
    [GLYPHS]: generate("Ionicons.json", Buffer.from(JSON.stringify(Object.fromEntries(used)))),
  };
}
