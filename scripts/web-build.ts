import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliCompressSync, gzipSync } from "node:zlib";

import { exportRelease } from "./expo";
import { keepFresh } from "./fresh-build";
import { announce, MOBILE } from "./tools";

export const WEB_DIR = join(MOBILE, "dist/web");

const COMPRESSIBLE = /\.(js|css|json|ttf|svg|ico)$/;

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
export const buildWeb = (): Promise<void> =>
  keepFresh(WEB_DIR, async (draft) => {
    announce("Building the app for the web. This takes about a minute, and only after a change.");
    await exportRelease(["--platform", "web", "--output-dir", draft], { API_URL: undefined });
    precompress(draft);
  });
