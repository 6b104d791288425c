import { randomUUID } from "node:crypto";
import { createWriteStream } from "node:fs";
import { rename, rm } from "node:fs/promises";
import { pipeline } from "node:stream/promises";
import { createGzip } from "node:zlib";

import { getTableName, sql } from "drizzle-orm";

import type { Database } from "../db/database";
import { schemaVersionOf } from "../db/migrate";
import { seats } from "../db/schema";
import { OperatorError } from "../operator-error";

import { FORMAT } from "./format";
import { listSequences, listTables } from "./tables";

const NEXT_BATCH = sql`fetch 1000 from batches`;

/** Each row stays the text that the database made of it, so no number or time is rounded. */
async function* batchesOf(tx: Database, table: string): AsyncGenerator<string[]> {
  await tx.execute(sql`
    declare batches no scroll cursor for
    select to_jsonb(each_row)::text as json from ${sql.identifier(table)} each_row`);
  for (;;) {
    const { rows } = await tx.execute<{ json: string }>(NEXT_BATCH);
    if (rows.length === 0) break;
    yield rows.map(({ json }) => json);
  }
  await tx.execute(sql`close batches`);
}

async function writeSnapshot(tx: Database, file: string): Promise<number> {
  let rowCount = 0;
  async function* lines() {
    yield `${JSON.stringify({ format: FORMAT, schemaVersion: await schemaVersionOf(tx) })}\n`;
    for (const { name } of await listTables(tx)) {
      // A seat is forgotten when it ends, which a backup would undo.
      if (name === getTableName(seats)) continue;
      for await (const rows of batchesOf(tx, name)) {
        rowCount += rows.length;
        yield `{"table":${JSON.stringify(name)},"rows":[${rows.join(",")}]}\n`;
      }
    }
    yield `${JSON.stringify({ rowCount, sequences: await listSequences(tx) })}\n`;
  }
  await pipeline(lines, createGzip(), createWriteStream(file, { mode: 0o600, flush: true }));
  return rowCount;
}

/** Writes one consistent moment of the database to `file`, and returns the number of rows. */
export async function backUp(db: Database, file: string): Promise<number> {
  // Written aside, so that a backup that fails never takes the place of a good one.
  const draft = `${file}.${randomUUID()}.partial`;
  try {
    const rowCount = await db.transaction((tx) => writeSnapshot(tx, draft), {
      isolationLevel: "repeatable read",
      accessMode: "read only",
    });
    // A server that was given the wrong settings makes a new database, which is not the one meant.
    if (rowCount === 0) {
      throw new OperatorError(
        "This database is empty, so no backup was made. Check DATABASE_URL or DATA_DIR.",
      );
    }
    await rename(draft, file);
    return rowCount;
  } finally {
    await rm(draft, { force: true });
  }
}
