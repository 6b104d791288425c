import { DAY } from "@gunbegun/domain/days";
import { and, eq, gt } from "drizzle-orm";

import { suspendedMailboxes, users } from "../../db/schema";
import { ApiError, found } from "../../http/api-error";
import { notify } from "../../notify/activity";
import type { Call, Records, Scope } from "../../scope";
import { closeTeachersThreads } from "../chat/requests";
import { leaveCircle } from "../circle/check-ins";

import { lockMailboxOf, usersSharingMailbox } from "./mailbox";
import { aboutUser, actionsOn, type Case, markUndone, record } from "./record";

const MAILBOX_REMEMBERED = 365 * DAY;

/** Only the operator can take a moderator's role, so that none can lock the others out. */
async function suspendAccount(scope: Scope, about: Case): Promise<string> {
  const { subjectId: userId } = about;
  const { role } = await scope.db
    .update(users)
    .set({ status: "suspended" })
    .where(eq(users.id, userId))
    .returning()
    .then(found);
  if (role === "moderator") throw new ApiError("forbidden");
  // After the update, which waits for a check-in that is under way and stops any later one.
  await leaveCircle(scope, userId);
  await closeTeachersThreads(scope, userId);
  await notify(scope, { userId, kind: "suspended" });
  return record(scope, "suspend", about);
}

/** Suspends whoever is still active on the account's mailbox, but no moderator. */
export async function suspendSharers(scope: Scope, accountId: string, except?: string) {
  for (const { id, role, status } of await usersSharingMailbox(scope, accountId)) {
    if (id === except || role === "moderator" || status === "suspended") continue;
    await suspendAccount(scope, aboutUser(id));
  }
}

/** A suspension follows the mailbox. Gives the id of the action on the account that was named. */
export async function suspend(scope: Scope, about: Case): Promise<string> {
  await lockMailboxOf(scope, about.subjectId);
  await suspendSharers(scope, about.subjectId, about.subjectId);
  return suspendAccount(scope, about);
}

/** Lets the whole mailbox back. Someone who was suspended twice is let back once. */
export async function liftSuspension(scope: Records & Partial<Call>, about: Case): Promise<void> {
  const hash = await lockMailboxOf(scope, about.subjectId);
  await scope.db.delete(suspendedMailboxes).where(eq(suspendedMailboxes.hash, hash));
  for (const { id: userId, status } of await usersSharingMailbox(scope, about.subjectId)) {
    const isNamed = userId === about.subjectId;
    if (!isNamed && status !== "suspended") continue;
    await markUndone(scope, actionsOn(userId, "suspend"));
    await scope.db.update(users).set({ status: "active" }).where(eq(users.id, userId));
    await notify(scope, { userId, kind: "unsuspended" });
    await record(scope, "unsuspend", isNamed ? about : aboutUser(userId));
  }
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
  const hash = await lockMailboxOf(scope, userId);
  // This first: a deletion stores the hash before the account goes, so one of the two is found.
  const sharers = await usersSharingMailbox(scope, userId);
  const living = sharers.some(({ status }) => status === "suspended");
  const remembered = and(
    eq(suspendedMailboxes.hash, hash),
    gt(suspendedMailboxes.expiresAt, new Date(now)),
  );
  if (living || (await db.$count(suspendedMailboxes, remembered))) {
    await suspendAccount(scope, aboutUser(userId));
  }
}
