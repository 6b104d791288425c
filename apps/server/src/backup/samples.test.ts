import { readdirSync } from "node:fs";
import { join } from "node:path";

import { getFeed } from "@gunbegun/domain/api/feed";
import { sql } from "drizzle-orm";
import { describe, expect, onTestFinished, test } from "vitest";

import { openDatabase } from "../db/database";
import { readSettings } from "../settings";
import { emptyDatabase, KINDS } from "../testing/empty-database";
import { readEveryTable } from "../testing/every-table";
import { SAMPLE_FILE, SAMPLES_DIR } from "../testing/sample";
import { AWKWARD_TEXT } from "../testing/stories";
import { temporaryFolder } from "../testing/temporary-folder";
import { allowSlowTests, testSite } from "../testing/test-site";
import { signUp } from "../testing/visitor";

import { restore } from "./restore";

allowSlowTests();

describe.each(readdirSync(SAMPLES_DIR))("the stored database %s", (name) => {
  test.each(KINDS)("opens whole on %s, and today's server serves it", async (kind) => {
    const settings = await emptyDatabase(kind);
    await restore(readSettings(settings).database, join(SAMPLES_DIR, name));

    const site = await testSite(settings);
    const reader = await signUp((await site.start()).url, site.mailbox);
    expect((await reader.call(getFeed)).items).toMatchObject([
      { text: AWKWARD_TEXT, likeCount: 1, commentCount: 1 },
    ]);
  });
});

test("this release's sample has rows in every table but the seats (`npm run sample` makes it anew)", async () => {
  const location = { kind: "folder", dir: temporaryFolder() } as const;
  await restore(location, SAMPLE_FILE);
  const tables = Object.entries(await readEveryTable(location));
  expect(tables.filter(([, rows]) => rows.length === 0)).toEqual([["seats", []]]);
});

// PostgreSQL opens only folders of its own major version. If an upgrade of PGlite fails this test,
// every operator's DATA_DIR has to cross by backup and restore, and the guide must say so.
test("the embedded engine still reads the folders that released servers wrote", async () => {
  const { db, close } = await openDatabase({ kind: "memory" });
  onTestFinished(close);
  const { rows } = await db.execute(sql`select catalog_version_no from pg_control_system()`);
  expect(rows).toEqual([{ catalog_version_no: 202610061 }]);
});
