import { sql } from "drizzle-orm";

import { type DatabaseLocation, openDatabase } from "../db/database";

/** Every row of every table and the state of every sequence, in PostgreSQL's own text form. */
export async function readEveryTable(location: DatabaseLocation) {
  const { db, close } = await openDatabase(location);
  try {
    return await db.transaction(async (tx) => {
      await tx.execute(sql`set local time zone 'UTC'`);
      const { rows: relations } = await tx.execute<{ name: string; isTable: boolean }>(sql`
        select relname::text as name, relkind = 'r' as "isTable" from pg_class
        where relnamespace = 'public'::regnamespace and relkind in ('r', 'S')`);
      const tables: Record<string, string[]> = {};
      for (const { name, isTable } of relations) {
        const { rows } = await tx.execute<{ text: string }>(sql`
          select ${isTable ? sql`each_row` : sql`(last_value, is_called)`}::text as text
          from ${sql.identifier(name)} each_row`);
        tables[name] = rows.map(({ text }) => text).sort();
      }
      return tables;
    });
  } finally {
    await close();
  }
}
