import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";
import type { Pool } from "pg";
import { openEmbedded, openInMemory } from "./embedded";
import { openPostgres } from "./postgres";

/** The part of a raw query's result that both drivers give. */
interface Rows extends PgQueryResultHKT {
  type: { rows: (this["row"] extends Record<string, unknown> ? this["row"] : never)[] };
}

/** Either driver, or a transaction on it. */
export type Database = PgDatabase<Rows>;

export type DatabaseLocation =
  { kind: "memory" } | { kind: "folder"; dir: string } | { kind: "postgres"; url: string };

export interface OpenDatabase {
  db: Database;
  /** Present on PostgreSQL, through which several server processes reach each other. */
  pool?: Pool;
  /** Present on the embedded database, which does no upkeep unless it is asked to. */
  tidy?(): Promise<void>;
  close(): Promise<void>;
}

/** Opens the database and brings it up to this release's schema. */
export function openDatabase(location: DatabaseLocation): Promise<OpenDatabase> {
  switch (location.kind) {
    case "memory":
      return openInMemory();
    case "folder":
      return openEmbedded(location.dir);
    case "postgres":
      return openPostgres(location.url);
  }
}
