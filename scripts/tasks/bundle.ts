import { readFileSync } from "node:fs";
import { join, resolve } from "node:path";

import { exportRelease } from "../expo";
import { MOBILE } from "../tools";

type Metadata = { fileMetadata: Record<string, { bundle: string }> };

const OUTPUT = "--output-dir";
/** A variable that every Tailwind stylesheet sets, and no code names. */
const STYLESHEET_MARK = "--tw-translate-x";

/** npm runs scripts at the root and Expo runs in the app, but a path means where the user stands. */
function withOutputDir(args: string[], userDir: string): string[] {
  const split = args.flatMap((arg) =>
    arg.startsWith(`${OUTPUT}=`) ? [OUTPUT, arg.slice(OUTPUT.length + 1)] : [arg],
  );
  // Expo empties its output folder, and its default one holds the web build.
  if (!split.includes(OUTPUT)) return [...split, OUTPUT, join(MOBILE, "dist/release")];
  return split.map((arg, index) => (split[index - 1] === OUTPUT ? resolve(userDir, arg) : arg));
}

/** NativeWind empties its styles whenever a Metro starts, also under a build that is running. */
function checkStyles(dir: string): void {
  const { fileMetadata }: Metadata = JSON.parse(readFileSync(join(dir, "metadata.json"), "utf8"));
  for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
    if (!readFileSync(join(dir, bundle)).includes(STYLESHEET_MARK)) {
      throw new Error(
        `The ${platform} bundle has no styles. Did another Expo command start meanwhile?`,
      );
    }
  }
}

export async function run(args: string[]): Promise<void> {
  // Hermes ships no compiler for Linux on Arm.
  const noCompiler = process.platform === "linux" && process.arch === "arm64";
  const options = withOutputDir(args, process.env.INIT_CWD ?? process.cwd());
  await exportRelease([...options, "--source-maps", ...(noCompiler ? ["--no-bytecode"] : [])]);
  checkStyles(options[options.indexOf(OUTPUT) + 1] ?? "");
}
