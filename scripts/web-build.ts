import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { join, relative } from "node:path";
import { brotliCompressSync, gzipSync } from "node:zlib";

import { exportRelease } from "./expo";
import { announce, MOBILE, ROOT } from "./tools";

export const WEB_DIR = join(MOBILE, "dist/web");

const STAMP = join(MOBILE, "dist/web.stamp");
const SOURCES = ["apps/mobile", "packages/domain/src", "content"].map((dir) => join(ROOT, dir));
const NOT_A_SOURCE =
  /^(\..*|node_modules|dist|generated|android|ios|coverage|.*\.test\.tsx?|.*\.d\.ts)$/;
const COMPRESSIBLE = /\.(js|css|json|ttf|svg|ico)$/;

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

/** Done once here, so that the server spends no time on it. */
function precompress(dir: string): void {
  const names = readdirSync(dir, { recursive: true, encoding: "utf8" });
  for (const name of names.filter((name) => COMPRESSIBLE.test(name))) {
    const file = join(dir, name);
    const bytes = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
    writeFileSync(`${file}.br`, brotliCompressSync(bytes));
  }
}

/** Makes the release web build in `WEB_DIR`, unless the one there is of today's sources. */
export async function buildWeb(): Promise<void> {
  const wanted = fingerprint();
  if (existsSync(WEB_DIR) && existsSync(STAMP) && readFileSync(STAMP, "utf8") === wanted) return;

  announce("Building the app for the web. This takes about a minute, and only after a change.");
  // Built aside, so that a failed build leaves the last good one in place.
  const draft = `${WEB_DIR}.new`;
  await exportRelease(["--platform", "web", "--output-dir", draft], { API_URL: undefined });
  precompress(draft);
  rmSync(WEB_DIR, { recursive: true, force: true });
  renameSync(draft, WEB_DIR);
  writeFileSync(STAMP, wanted);
}
