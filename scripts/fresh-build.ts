import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { join, relative } from "node:path";

import { ROOT } from "./tools";

const SOURCES = ["apps/mobile", "packages/domain/src", "content"].map((dir) => join(ROOT, dir));
const NOT_A_SOURCE =
  /^(\..*|node_modules|dist|generated|android|ios|coverage|test|.*\.test\.tsx?|.*\.d\.ts)$/;

const sourcesIn = (dir: string): string[] =>
  readdirSync(dir, { withFileTypes: true })
    .filter((entry) => !NOT_A_SOURCE.test(entry.name))
    .flatMap((entry) => {
      const path = join(dir, entry.name);
      return entry.isDirectory() ? sourcesIn(path) : [path];
    });

function fingerprint(): string {
  const hash = createHash("sha256");
  for (const file of [join(ROOT, "package-lock.json"), ...SOURCES.flatMap(sourcesIn)].sort()) {
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest("hex");
}

/** Has `build` make `dir` anew, unless what is there was made of the app's present sources. */
export async function keepFresh(dir: string, build: (draft: string) => Promise<void>) {
  const [stamp, wanted] = [`${dir}.stamp`, fingerprint()];
  if (existsSync(dir) && existsSync(stamp) && readFileSync(stamp, "utf8") === wanted) return;

  // Built aside, so that a failed build leaves the last good one in place.
  const draft = `${dir}.new`;
  await build(draft);
  rmSync(dir, { recursive: true, force: true });
  renameSync(draft, dir);
  writeFileSync(stamp, wanted);
}
