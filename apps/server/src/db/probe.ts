import { SECOND } from "@gunbegun/domain/days";
import { sql } from "drizzle-orm";

import type { Database } from "./database";

const PATIENCE = 3 * SECOND;

/** Rows that outgrow `work_mem` go to a temporary file: a write to disk that leaves nothing behind. */
const writeToDisk = (db: Database) =>
  db.transaction(async (tx) => {
    await tx.execute(sql`set local work_mem = '64kB'`);
    const { rows } = await tx.execute<{ locked: string }>(sql`
      select count(*), current_setting('transaction_read_only') as locked
      from generate_series(1, 10000)`);
    if (rows[0]?.locked === "on") throw new Error("it is read-only");
  });

/** Rejects when the database is away, frozen, read-only or out of disk. It never hangs. */
export function probeDatabase(db: Database): Promise<void> {
  return new Promise((resolve, reject) => {
    const deadline = setTimeout(() => reject(new Error("it does not answer")), PATIENCE);
    writeToDisk(db)
      .then(resolve, reject)
      .finally(() => clearTimeout(deadline));
  });
}
