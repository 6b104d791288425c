import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { OperatorError } from "../operator-error";
import { MIGRATIONS_DIR } from "../paths";
import type { Database } from "./database";

export const MIGRATIONS = { migrationsFolder: MIGRATIONS_DIR };

/** A schema's version is the time stamp of its last migration. */
export const shippedSchemaVersion = (): number =>
  Math.max(...readMigrationFiles(MIGRATIONS).map((migration) => migration.folderMillis));

/** Old code must not write to tables whose meaning a later release has changed. */
export async function refuseNewerSchema(db: Database): Promise<void> {
  const { rows } = await db.execute(
    sql`select from drizzle.__drizzle_migrations where created_at > ${shippedSchemaVersion()}`,
  );
  if (rows.length > 0) {
    throw new OperatorError("A newer release has upgraded this database. Run that release.");
  }
}
