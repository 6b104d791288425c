import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";
import type { Pool } from "pg";

import { openEmbedded, openInMemory } from "./embedded";
import type { SchemaVersion } from "./migrate";
import { openPostgres } from "./postgres";

/** The part of a raw query's result that both drivers give. */
type Result<Row> = { rows: Row[] };

interface Rows extends PgQueryResultHKT {
  type: Result<this["row"]>;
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

/** Opens the database and brings it up to this release's schema, or only as far as `upTo`. */
export function openDatabase(
  location: DatabaseLocation,
  upTo?: SchemaVersion,
): Promise<OpenDatabase> {
  switch (location.kind) {
    case "memory":
      return openInMemory(upTo);
    case "folder":
      return openEmbedded(location.dir, upTo);
    case "postgres":
      return openPostgres(location.url, upTo);
  }
}
