import { sql } from "drizzle-orm";
import { describe, expect, onTestFinished, test, vi } from "vitest";

import { cutConnections, emptyPostgres, hasPostgres } from "../testing/empty-database";
import { freePort } from "../testing/ports";
import { allowSlowTests } from "../testing/test-site";

import { shippedVersions } from "./migrate";
import { openPostgres } from "./postgres";

allowSlowTests();

async function open(url: string) {
  const database = await openPostgres(url);
  onTestFinished(database.close);
  return database;
}

test("a server that is not there is reported by the setting's name, without the password", async () => {
  const opening = openPostgres(`postgres://app:secret@127.0.0.1:${await freePort()}/app`);
  await expect(opening).rejects.toThrow(/^Cannot connect to DATABASE_URL: (?!.*secret)/);
});

describe.runIf(hasPostgres)("PostgreSQL", () => {
  test("processes that start together migrate once", async () => {
    const url = await emptyPostgres();
    const [{ db }] = await Promise.all([open(url), open(url), open(url)]);
    const { rows } = await db.execute(sql`select from drizzle.__drizzle_migrations`);
    expect(rows).toHaveLength(shippedVersions().length);
  });

  test("a lost connection leaves the pool, even if its borrower never hands it back", async () => {
    const url = await emptyPostgres();
    const { db, pool } = await open(url);
    await pool?.connect();
    await db.execute(sql`select 1`);

    const cutShort = db.transaction(async (tx) => {
      await cutConnections(url);
      await tx.execute(sql`select 1`);
    });
    await expect(cutShort).rejects.toThrow();

    await vi.waitUntil(() => pool?.totalCount === 0, { timeout: 30_000 });
    expect((await db.execute(sql`select 1 as one`)).rows).toEqual([{ one: 1 }]);
  });
});
