import { randomUUID } from "node:crypto";

import { getTableName, is, sql, Table } from "drizzle-orm";
import { Client } from "pg";

import { type Database, type OpenDatabase, openDatabase } from "../src/db/database";
import * as schema from "../src/db/schema";

const SERVER_URL = process.env.TEST_DATABASE_URL;

export const TABLES = Object.values(schema).flatMap((value) =>
  is(value, Table) ? [getTableName(value)] : [],
);

async function administer(statement: string): Promise<void> {
  const client = new Client(SERVER_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

async function openOnServer(): Promise<OpenDatabase> {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  const url = new URL(SERVER_URL ?? "");
  url.pathname = name;
  await administer(`create database ${name}`);
  await administer(`alter database ${name} set synchronous_commit = off`);
  const { db, close } = await openDatabase({ kind: "postgres", url: url.href });
  return { db, close: () => close().then(() => administer(`drop database ${name} with (force)`)) };
}

/** The embedded database runs one transaction at a time, so only PostgreSQL can show a race. */
export const DATABASES = [
  { name: "PGlite", open: () => openDatabase({ kind: "memory" }) },
  ...(SERVER_URL ? [{ name: "PostgreSQL", open: openOnServer }] : []),
];

/** With foreign keys off, the order does not matter. On small tables it is quicker than TRUNCATE. */
export async function emptyEveryTable(db: Database): Promise<void> {
  await db.transaction(async (db) => {
    await db.execute(sql`set local session_replication_role = replica`);
    for (const table of TABLES) await db.execute(sql`delete from ${sql.identifier(table)}`);
  });
}

/** The tables with a row that holds one of these values, anywhere in it. */
export async function tablesMentioning(db: Database, ...values: string[]): Promise<string[]> {
  const holding = [];
  for (const table of TABLES) {
    const { rows } = await db.execute<{ text: string }>(
      sql`select each_row::text as text from ${sql.identifier(table)} each_row`,
    );
    if (rows.some(({ text }) => values.some((value) => text.includes(value)))) holding.push(table);
  }
  return holding;
}
