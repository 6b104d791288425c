import { sql } from "drizzle-orm";

import type { Database } from "../db/database";

export type Table = { name: string; columns: string[]; parents: string[] };

/** Read from the database's own catalogue, so that a new table can never be left out. */
const TABLES = sql`
  select
    relname::text as name,
    array(
      select attname::text from pg_attribute
      where attrelid = t.oid and attnum > 0 and not attisdropped and attgenerated = ''
      order by attnum
    ) as columns,
    array(
      select parent.relname::text from pg_constraint join pg_class parent on parent.oid = confrelid
      where conrelid = t.oid and confrelid <> t.oid
    ) as parents
  from pg_class t
  where relnamespace = 'public'::regnamespace and relkind = 'r'
  order by relname`;

/** Every table, each after the tables that it refers to. */
export async function listTables(db: Database): Promise<Table[]> {
  const { rows } = await db.execute<Table>(TABLES);
  const ordered = new Map<string, Table>();
  while (ordered.size < rows.length) {
    const next = rows.find(
      ({ name, parents }) => !ordered.has(name) && parents.every((parent) => ordered.has(parent)),
    );
    if (!next) throw new Error("The tables refer to each other in a circle.");
    ordered.set(next.name, next);
  }
  return [...ordered.values()];
}

/** The last value of each sequence that has given one. As text, since it may pass 2^53. */
export async function listSequences(db: Database): Promise<Record<string, string>> {
  const { rows } = await db.execute<{ name: string; value: string }>(sql`
    select sequencename::text as name, last_value::text as value from pg_sequences
    where schemaname = 'public' and last_value is not null order by sequencename`);
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}
