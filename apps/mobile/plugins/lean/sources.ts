import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

export const APP_DIR = join(__dirname, "../..");

const SOURCE_DIRS = [join(APP_DIR, "src"), join(APP_DIR, "../../packages/domain/src")];

/** What the first group of `pattern` matches anywhere in the code that ships. */
export function namesInSource(pattern: RegExp): Set<string> {
  const texts = SOURCE_DIRS.flatMap((dir) =>
    readdirSync(dir, { recursive: true, encoding: "utf8" })
      .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
      .map((name) => readFileSync(join(dir, name), "utf8")),
  );
  return new Set(Array.from(texts.join("\n").matchAll(pattern), ([, name = ""]) => name));
}

/** Puts a file where Metro finds it, and gives its path. */
export function generate(name: string, bytes: Buffer): string {
  const path = join(APP_DIR, "generated", name);
  mkdirSync(join(path, ".."), { recursive: true });
  if (!existsSync(path) || !readFileSync(path).equals(bytes)) writeFileSync(path, bytes);
  return path;
}
