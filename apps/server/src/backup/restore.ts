import { createReadStream } from "node:fs";
import { createInterface } from "node:readline";
import { pipeline } from "node:stream";
import { createGunzip } from "node:zlib";

import { sql } from "drizzle-orm";

import { type Database, type DatabaseLocation, openDatabase } from "../db/database";
import { type SchemaVersion, schemaVersionOf, shippedVersions } from "../db/migrate";
import { OperatorError } from "../operator-error";

import { headerSchema, lineSchema } from "./format";
import { listTables, type Table } from "./tables";

async function* linesOf(file: string): AsyncGenerator<string> {
  // A failure of either stream reaches the loop over the lines, so the callback has nothing to do.
  const input = pipeline(createReadStream(file), createGunzip(), () => {});
  yield* createInterface({ input, crlfDelay: Infinity });
}

/** Reads the whole file before any database is touched, and returns the schema that it holds. */
async function inspect(file: string): Promise<SchemaVersion> {
  let version: SchemaVersion | undefined;
  let rowsSeen = 0;
  let whole = false;
  for await (const text of linesOf(file)) {
    if (version === undefined) {
      version = headerSchema.parse(JSON.parse(text)).schemaVersion;
      continue;
    }
    const line = lineSchema.parse(JSON.parse(text));
    if ("rows" in line) rowsSeen += line.rows.length;
    whole = "rowCount" in line && line.rowCount === rowsSeen;
  }
  if (version === undefined || !whole) throw new Error("The end line is missing.");
  return version;
}

async function requireEmpty(tx: Database, tables: Table[]): Promise<void> {
  for (const { name } of tables) {
    await tx.execute(sql`lock table ${sql.identifier(name)} in exclusive mode`);
    const { rows } = await tx.execute(sql`select from ${sql.identifier(name)} limit 1`);
    if (rows.length > 0) {
      throw new OperatorError(
        "This database holds data, and a restore overwrites nothing. Name a new DATA_DIR or DATABASE_URL.",
      );
    }
  }
}

async function insertBatch(tx: Database, table: Table, batch: string): Promise<void> {
  const name = sql.identifier(table.name);
  const columns = sql.join(table.columns.map(sql.identifier), sql`, `);
  await tx.execute(sql`
    insert into ${name} (${columns}) overriding system value
    select ${columns} from jsonb_populate_recordset(null::${name}, ${batch}::text::jsonb -> 'rows')`);
}

async function load(tx: Database, file: string): Promise<number> {
  const tables = await listTables(tx);
  await requireEmpty(tx, tables);
  const lines = linesOf(file);
  await lines.next();
  let rowCount = 0;
  for await (const text of lines) {
    const line = lineSchema.parse(JSON.parse(text));
    if ("table" in line) {
      const table = tables.find(({ name }) => name === line.table);
      if (!table) throw new OperatorError(`The backup has an unknown table: ${line.table}`);
      await insertBatch(tx, table, text);
    } else {
      rowCount = line.rowCount;
      for (const [name, value] of Object.entries(line.sequences)) {
        await tx.execute(sql`select setval(quote_ident(${name}), ${value}::text::bigint)`);
      }
    }
  }
  return rowCount;
}

/**
 * Fills an empty database from `file`, all or nothing, and returns the number of rows. A backup of
 * an earlier release is loaded into that release's schema, which the next start brings up to date.
 */
export async function restore(location: DatabaseLocation, file: string): Promise<number> {
  const version = await inspect(file).catch(() => {
    throw new OperatorError(
      `${file} is not a whole backup: it is damaged, or another kind of file.`,
    );
  });
  if (!shippedVersions().includes(version)) {
    throw new OperatorError("A newer release made this backup. Restore it with that release.");
  }
  const { db, close } = await openDatabase(location, version);
  try {
    if ((await schemaVersionOf(db)) !== version) {
      throw new OperatorError(
        "This backup is of an earlier release. Restore it into a database that no server has opened.",
      );
    }
    return await db.transaction((tx) => load(tx, file));
  } finally {
    await close();
  }
}
