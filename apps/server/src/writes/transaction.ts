import { and, eq, not, sql } from "drizzle-orm";

import { DEADLOCK, errorCodeOf, FOREIGN_KEY_VIOLATION } from "../db/error-code";
import { prepared } from "../db/prepared";
import { accounts } from "../db/schema";
import { ApiError } from "../http/api-error";
import type { Call, Records, Scope } from "../scope";

// Locks are taken in one order: the caller's account, then a pair of users or a reported target,
// then a thread, or a post and its teacher's score, then a circle's totals, then the users whose
// points change. Only the cascade that ends an account's deletion and a check-in that changes track
// cannot keep to it, so a deadlock is rare and is simply tried again.
const ATTEMPTS = 3;

/** The work gets a scope of the same name and type, so it cannot reach the outer `db` by mistake. */
export async function transact<S extends Records, Result>(
  scope: S,
  work: (scope: S) => Promise<Result>,
  attemptsLeft = ATTEMPTS,
): Promise<Result> {
  try {
    return await scope.db.transaction((db) => work({ ...scope, db }));
  } catch (error) {
    const code = errorCodeOf(error);
    if (code === DEADLOCK && attemptsLeft > 1) return transact(scope, work, attemptsLeft - 1);
    // What the work refers to was deleted after it looked.
    throw code === FOREIGN_KEY_VIOLATION ? new ApiError("not_found") : error;
  }
}

const lockLiveAccount = prepared("lock_account", (db) =>
  db
    .select({ id: accounts.id })
    .from(accounts)
    .where(and(eq(accounts.id, sql.placeholder("accountId")), not(accounts.deleting)))
    .for("no key update"),
);

/** Makes one account's writes take turns, and lets none start once its deletion has begun. */
export async function lockAccount({ db }: Scope, accountId: string): Promise<void> {
  const [account] = await lockLiveAccount(db, { accountId });
  if (!account) throw new ApiError("account_deleted");
}

/** A transaction on the viewer's behalf. */
export const write = <Result>(call: Call, work: (call: Call) => Promise<Result>): Promise<Result> =>
  transact(call, async (call) => {
    await lockAccount(call, call.viewer.id);
    return work(call);
  });

/** Locks something that has no row of its own, until the transaction ends. */
export async function lockName({ db }: Records, name: string): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}

/** Guards all that is between two people: friendship, blocks and contact requests. */
export const lockPair = (call: Call, otherId: string): Promise<void> =>
  lockName(call, [call.viewer.id, otherId].sort().join());
