import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync, gzipSync } from "node:zlib";

import { takeSeat } from "@gunbegun/domain/api/circle";
import { createComment } from "@gunbegun/domain/api/feed";
import { describe, expect, test } from "vitest";

import { openDatabase } from "../db/database";
import { readSettings } from "../settings";
import { emptyDatabase, KINDS } from "../testing/empty-database";
import { readEveryTable } from "../testing/every-table";
import { SAMPLE_FILE } from "../testing/sample";
import { liveOneDay } from "../testing/stories";
import { temporaryFolder } from "../testing/temporary-folder";
import { allowSlowTests, testSite } from "../testing/test-site";

import { backUp } from "./backup";
import { restore } from "./restore";

allowSlowTests();

test.each(KINDS)("a backup of a running %s server restores whole into each kind", async (kind) => {
  const source = await emptyDatabase(kind);
  const site = await testSite(source);
  const server = await site.start();
  const { student, post } = await liveOneDay(site, server.url);
  await student.send(takeSeat, { body: { minutes: 25 } });
  expect(await site.run(["backup", "backup.gz"])).toMatchObject({ status: 0 });
  await server.kill("SIGTERM");
  const { seats, ...kept } = await readEveryTable(readSettings(source).database);
  expect(seats).toHaveLength(1);
  const original = { ...kept, seats: [] };

  for (const targetKind of KINDS) {
    const target = await emptyDatabase(targetKind);
    expect(await site.run(["restore", "backup.gz"], target)).toMatchObject({ status: 0 });
    expect(await readEveryTable(readSettings(target).database)).toEqual(original);

    const { url } = await site.start(target);
    const comment = { params: { id: post.id }, body: { text: "Hâlâ buradayım." } };
    expect(await student.at(url).call(createComment, comment)).toMatchObject(comment.body);
  }
});

test.each(KINDS)("a backup of a wrong %s address fails, and keeps the last one", async (kind) => {
  const site = await testSite(await emptyDatabase(kind));
  writeFileSync(join(site.dir, "backup.gz"), "last night's");
  expect(await site.run(["backup", "backup.gz"])).toMatchObject({
    status: 1,
    output: expect.stringMatching(/Check (DATA_DIR|DATABASE_URL)/),
  });
  expect(readFileSync(join(site.dir, "backup.gz"), "utf8")).toBe("last night's");
});

test("a database with nothing in it replaces no backup", async () => {
  const dir = temporaryFolder();
  writeFileSync(join(dir, "backup.gz"), "last night's");
  const { db, close } = await openDatabase({ kind: "memory" });
  await expect(backUp(db, join(dir, "backup.gz")).finally(close)).rejects.toThrow("is empty");
  expect(readdirSync(dir)).toEqual(["backup.gz"]);
  expect(readFileSync(join(dir, "backup.gz"), "utf8")).toBe("last night's");
});

test.each(KINDS)("a restore into a used %s database changes nothing", async (kind) => {
  const { database } = readSettings(await emptyDatabase(kind));
  await restore(database, SAMPLE_FILE);
  const before = await readEveryTable(database);
  await expect(restore(database, SAMPLE_FILE)).rejects.toThrow("This database holds data");
  expect(await readEveryTable(database)).toEqual(before);
});

describe("a file that cannot be restored is refused before a database is made", () => {
  const whole = readFileSync(SAMPLE_FILE);
  const text = gunzipSync(whole).toString();

  test.each([
    ["empty", "", "not a whole backup"],
    ["another kind of file", "select 1;", "not a whole backup"],
    ["cut short", whole.subarray(0, whole.length / 2), "not a whole backup"],
    ["without its end", gzipSync(text.replace(/.*\n$/, "")), "not a whole backup"],
    ["without one table", gzipSync(text.replace(/\n.*/, "")), "not a whole backup"],
    ["from a later release", gzipSync(text.replace('Version":', 'Version":9')), "newer release"],
  ])("%s", async (_name, bytes, message) => {
    const dir = temporaryFolder();
    writeFileSync(join(dir, "file"), bytes);
    await expect(restore({ kind: "folder", dir }, join(dir, "file"))).rejects.toThrow(message);
    expect(readdirSync(dir)).toEqual(["file"]);
  });
});
