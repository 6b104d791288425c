import fs from "node:fs";
import { join } from "node:path";

import { sql } from "drizzle-orm";
import { expect, onTestFinished, test, vi } from "vitest";

import { temporaryFolder } from "../testing/temporary-folder";
import { allowSlowTests } from "../testing/test-site";

import { clusterIn, openEmbedded } from "./embedded";

allowSlowTests();

async function open(dir = temporaryFolder()) {
  const database = await openEmbedded(dir);
  onTestFinished(database.close);
  return database;
}

test("a folder is open in one place at a time", async () => {
  const dir = temporaryFolder();
  const first = await openEmbedded(dir);
  await expect(openEmbedded(dir)).rejects.toThrow("Another process is using the database");
  await first.close();
  await expect(open(dir)).resolves.toBeDefined();
});

test("every commit is synced to disk", async () => {
  const { db } = await open();
  await db.execute(sql`create table notes (id int)`);
  const fsync = vi.spyOn(fs, "fsyncSync");
  onTestFinished(() => fsync.mockRestore());

  for (let id = 0; id < 20; id++) await db.execute(sql`insert into notes values (${id})`);
  expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(20);
});

test("with upkeep, a table that is rewritten again and again stops growing", async () => {
  const { db, tidy } = await open();
  await db.execute(sql`create table notes as select id, 0 as n from generate_series(1, 5000) id`);
  const sizes = [];
  for (let round = 0; round < 10; round++) {
    await db.execute(sql`update notes set n = n + 1`);
    await tidy?.();
    const { rows } = await db.execute(sql`select pg_relation_size('notes')::int as size`);
    sizes.push(Number(rows[0]?.size));
  }
  // Left alone, it would end at eleven times the size of its live rows.
  expect(Math.max(...sizes)).toBeLessThan(3 * Math.min(...sizes));
});

test("a first start that was cut short does not spoil the next", async () => {
  const dir = temporaryFolder();
  fs.mkdirSync(`${clusterIn(dir)}.new`);
  fs.writeFileSync(join(`${clusterIn(dir)}.new`, "PG_VERSION"), "");
  await expect(open(dir)).resolves.toBeDefined();
});

test("a database that a later release has upgraded is left alone", async () => {
  const dir = temporaryFolder();
  const { db, close } = await openEmbedded(dir);
  await db.execute(sql`update drizzle.__drizzle_migrations set created_at = created_at + 1`);
  await close();
  await expect(openEmbedded(dir)).rejects.toThrow("does not know this database's schema");
});

const isRoot = process.getuid?.() === 0;

test.runIf(isRoot)("root leaves another user's database alone", async () => {
  const dir = temporaryFolder();
  fs.mkdirSync(clusterIn(dir));
  fs.chownSync(clusterIn(dir), 1234, 1234);
  await expect(openEmbedded(dir)).rejects.toThrow("sudo -u '#1234'");
  expect(fs.readdirSync(clusterIn(dir))).toEqual([]);
});

test.skipIf(isRoot)("a file that is closed to the server is told with its cure", async () => {
  const dir = temporaryFolder();
  fs.mkdirSync(clusterIn(dir));
  fs.writeFileSync(join(clusterIn(dir), "PG_VERSION"), "", { mode: 0o400 });
  await expect(openEmbedded(dir)).rejects.toThrow("chown -R");
});
