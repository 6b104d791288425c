import { mkdir } from "node:fs/promises";

import { SAMPLE_FILE, SAMPLES_DIR } from "../../apps/server/src/testing/sample";
import { openSite } from "../../apps/server/src/testing/site";
import { liveOneDay } from "../../apps/server/src/testing/stories";

/** Stores this release's database, with a made-up day in it, for later releases' tests to open. */
export async function run(): Promise<void> {
  await mkdir(SAMPLES_DIR, { recursive: true });
  const site = await openSite();
  try {
    await liveOneDay(site, (await site.start()).url);
    const { status, output } = await site.run(["backup", SAMPLE_FILE]);
    if (status !== 0) throw new Error(output);
    console.log(output.trim());
  } finally {
    await site.close();
  }
}
