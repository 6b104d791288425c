import { join, resolve } from "node:path";

import { exportRelease } from "../expo";
import { MOBILE } from "../tools";

const OUTPUT = "--output-dir";

/** npm runs scripts at the root and Expo runs in the app, but a path means where the user stands. */
function withOutputDir(args: string[], userDir: string): string[] {
  const split = args.flatMap((arg) =>
    arg.startsWith(`${OUTPUT}=`) ? [OUTPUT, arg.slice(OUTPUT.length + 1)] : [arg],
  );
  // Expo empties its output folder, and its default one holds the web build.
  if (!split.includes(OUTPUT)) return [...split, OUTPUT, join(MOBILE, "dist/release")];
  return split.map((arg, index) => (split[index - 1] === OUTPUT ? resolve(userDir, arg) : arg));
}

export async function run(args: string[]): Promise<void> {
  // Hermes ships no compiler for Linux on Arm.
  const noCompiler = process.platform === "linux" && process.arch === "arm64";
  await exportRelease([
    ...withOutputDir(args, process.env.INIT_CWD ?? process.cwd()),
    "--source-maps",
    ...(noCompiler ? ["--no-bytecode"] : []),
  ]);
}
