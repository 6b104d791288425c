import { DAY } from "@gunbegun/domain/days";
import { and, eq, gt } from "drizzle-orm";

import { keyedHash } from "../../access/keyed-hash";
import { accounts, suspendedMailboxes, users } from "../../db/schema";
import { ApiError, found } from "../../http/api-error";
import { notify } from "../../notify/activity";
import type { Call, Records, Scope } from "../../scope";
import { closeTeachersThreads } from "../chat/requests";
import { leaveCircle } from "../circle/check-ins";

import { aboutUser, actionsOn, type Case, markUndone, record } from "./record";

const MAILBOX_REMEMBERED = 365 * DAY;

const mailboxOf = async ({ db }: Records, accountId: string) =>
  (await db.select().from(accounts).where(eq(accounts.id, accountId)).then(found)).mailbox;

/** Only the operator can take a moderator's role, so that none can lock the others out. */
export async function suspend(scope: Scope, about: Case): Promise<string> {
  const { subjectId: userId } = about;
  await leaveCircle(scope, userId);
  const { role } = await scope.db
    .update(users)
    .set({ status: "suspended" })
    .where(eq(users.id, userId))
    .returning()
    .then(found);
  if (role === "moderator") throw new ApiError("forbidden");
  await closeTeachersThreads(scope, userId);
  await notify(scope, { userId, kind: "suspended" });
  return record(scope, "suspend", about);
}

/** Someone who was suspended twice is let back once. */
export async function liftSuspension(scope: Records & Partial<Call>, about: Case): Promise<void> {
  const { subjectId: userId } = about;
  const hash = await keyedHash(scope, await mailboxOf(scope, userId));
  await markUndone(scope, actionsOn(userId, "suspend"));
  await scope.db.update(users).set({ status: "active" }).where(eq(users.id, userId));
  await scope.db.delete(suspendedMailboxes).where(eq(suspendedMailboxes.hash, hash));
  await notify(scope, { userId, kind: "unsuspended" });
  await record(scope, "unsuspend", about);
}

export async function suspendMailbox({ db, now }: Scope, hash: string): Promise<void> {
  const expiresAt = new Date(now + MAILBOX_REMEMBERED);
  await db
    .insert(suspendedMailboxes)
    .values({ hash, expiresAt })
    .onConflictDoUpdate({ target: suspendedMailboxes.hash, set: { expiresAt } });
}

/** For a new user: neither deleting a suspended account nor adding a `+tag` ends a suspension. */
export async function inheritSuspension(scope: Scope, userId: string): Promise<void> {
  const { db, now } = scope;
  const mailbox = await mailboxOf(scope, userId);
  // This first: a deletion stores the hash before the account goes, so one of the two is found.
  const [living] = await db
    .select({ id: users.id })
    .from(accounts)
    .innerJoin(users, eq(users.id, accounts.id))
    .where(and(eq(accounts.mailbox, mailbox), eq(users.status, "suspended")))
    .limit(1);
  const remembered = and(
    eq(suspendedMailboxes.hash, await keyedHash(scope, mailbox)),
    gt(suspendedMailboxes.expiresAt, new Date(now)),
  );
  if (living || (await db.$count(suspendedMailboxes, remembered))) {
    await suspend(scope, aboutUser(userId));
  }
}
