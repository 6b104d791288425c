import { setTimeout as sleep } from "node:timers/promises";

import { type SQL, sql } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";

import type { Scope } from "../scope";

import { transact } from "./transaction";

/** Rows in one step: of those that only change or go, and of those that counts and points follow. */
export const STEP = { plain: 100, counted: 20 };

/**
 * Repeats a short transaction until it returns no rows, and rests after each as long as it took.
 * The embedded database works on the server's own thread, so nothing else is answered otherwise.
 */
export async function inSteps<S extends Scope>(
  scope: S,
  step: (scope: S) => PromiseLike<unknown[]>,
): Promise<void> {
  for (;;) {
    const start = performance.now();
    const rows = await transact(scope, async (scope) => step(scope));
    if (rows.length === 0) return;
    await sleep(performance.now() - start);
  }
}

export const deleteInSteps = (scope: Scope, table: PgTable, condition: SQL | undefined) =>
  inSteps(scope, ({ db }) =>
    db
      .delete(table)
      .where(
        sql`ctid = any(array(select ctid from ${table} where ${condition} limit ${STEP.plain}))`,
      )
      .returning({ gone: sql`true` }),
  );
