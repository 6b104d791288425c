import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";

import { OperatorError } from "../operator-error";
import { MIGRATIONS_DIR } from "../paths";

import type { Database } from "./database";

/** The time stamp of a schema's last migration. */
export type SchemaVersion = number;

/** The version of a database that no server has opened. */
export const NO_SCHEMA: SchemaVersion = 0;

/** Drizzle's own record of applied migrations, so that drizzle-kit agrees with the server. */
const JOURNAL = sql`drizzle.__drizzle_migrations`;

const shippedMigrations = () => readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });

export const shippedVersions = (): SchemaVersion[] =>
  shippedMigrations().map((migration) => migration.folderMillis);

export async function schemaVersionOf(db: Database): Promise<SchemaVersion> {
  const { rows } = await db.execute<{ version: string | null }>(
    sql`select max(created_at)::text as version from ${JOURNAL}`,
  );
  return Number(rows[0]?.version ?? NO_SCHEMA);
}

/** Applies all that is due or nothing. Unlike Drizzle's runner, it can stop at an earlier schema. */
export const migrate = (db: Database, upTo: SchemaVersion = Infinity): Promise<void> =>
  db.transaction(async (tx) => {
    await tx.execute(sql`create schema if not exists drizzle`);
    await tx.execute(sql`
      create table if not exists ${JOURNAL}
      (id serial primary key, hash text not null, created_at bigint)`);

    const current = await schemaVersionOf(tx);
    // Old code must not write to tables whose meaning a later release has changed.
    if (current !== NO_SCHEMA && !shippedVersions().includes(current)) {
      throw new OperatorError(
        "This release does not know this database's schema. Run the release that last opened it.",
      );
    }
    for (const { sql: statements, hash, folderMillis: version } of shippedMigrations()) {
      if (version <= current || version > upTo) continue;
      for (const statement of statements) await tx.execute(sql.raw(statement));
      await tx.execute(sql`insert into ${JOURNAL} (hash, created_at) values (${hash}, ${version})`);
    }
  });
