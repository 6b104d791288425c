import { DAY } from "@gunbegun/domain/days";
import { and, desc, eq, isNotNull, or, sql } from "drizzle-orm";

import { keyedHash } from "../../access/keyed-hash";
import { type accounts, moderationActions, reports, users } from "../../db/schema";
import type { Scope } from "../../scope";
import { inSteps, STEP } from "../../writes/steps";

import { messagesBefore } from "./evidence";
import { lockMailbox, lockMailboxOf, usersSharingMailbox } from "./mailbox";
import { actionsOn } from "./record";
import { isComplaint, isListedAbuse, isOpen } from "./reports";
import { suspendMailbox } from "./suspension";

// The two things that outlive a deleted account to protect children. The privacy notice, the
// deletion screen and the deletion page state both.

type Account = typeof accounts.$inferSelect;

const EVIDENCE_KEPT = 90 * DAY;

export async function rememberSuspension(scope: Scope, { id, mailbox }: Account): Promise<void> {
  const suspended = and(eq(users.id, id), eq(users.status, "suspended"));
  if (await scope.db.$count(users, suspended)) {
    await suspendMailbox(scope, await keyedHash(scope, mailbox));
  }
}

/** What readers or the abuse list raised against a once approved teacher stays until it is settled. */
export async function keepEvidence(scope: Scope, { id, mailbox }: Account): Promise<void> {
  const [approval] = await scope.db
    .select({ displayName: users.displayName, approvalNote: moderationActions.text })
    .from(moderationActions)
    .innerJoin(users, eq(users.id, moderationActions.subjectId))
    .where(actionsOn(id, "approve"))
    .orderBy(desc(moderationActions.seq))
    .limit(1);
  if (!approval) return;
  const mailboxHash = await keyedHash(scope, mailbox);
  const expiresAt = new Date(scope.now + EVIDENCE_KEPT);
  await inSteps(scope, async (scope) => {
    await lockMailbox(scope, mailboxHash);
    const sharers = await usersSharingMailbox(scope, id);
    const accountIds = sharers.map((user) => user.id).filter((each) => each !== id);
    const open = await scope.db
      .select()
      .from(reports)
      .where(and(eq(reports.authorId, id), isOpen, or(isComplaint, isListedAbuse)))
      .limit(STEP.counted)
      .for("no key update");
    for (const report of open) {
      const context = report.withContext ? await messagesBefore(scope, report.targetId) : [];
      await scope.db
        .update(reports)
        .set({ authorId: null, kept: { ...approval, mailboxHash, accountIds, context }, expiresAt })
        .where(eq(reports.id, report.id));
    }
    return open;
  });
}

const keptAccountIds = sql`coalesce(${reports.kept} -> 'accountIds', '[]')`;

// Only kept reports expire, so their index finds them.
const isKept = isNotNull(reports.expiresAt);

/** For a new user: signing up again before the decision does not escape it. */
export async function joinKeptEvidence(scope: Scope, userId: string): Promise<void> {
  const hash = await lockMailboxOf(scope, userId);
  const withUser = sql`${keptAccountIds} || to_jsonb(${userId}::text)`;
  await scope.db
    .update(reports)
    .set({ kept: sql`jsonb_set(${reports.kept}, '{accountIds}', ${withUser})` })
    .where(and(isKept, sql`${reports.kept} ->> 'mailboxHash' = ${hash}`));
}

export async function leaveKeptEvidence({ db }: Scope, { id }: Account): Promise<void> {
  await db
    .update(reports)
    .set({ kept: sql`jsonb_set(${reports.kept}, '{accountIds}', ${keptAccountIds} - ${id}::text)` })
    .where(and(isKept, sql`${keptAccountIds} @> to_jsonb(${id}::text)`));
}

/** The earlier messages that a complaint has kept hold its reporter's words too, and go with them. */
export async function dropKeptContext({ db }: Scope, { id }: Account): Promise<void> {
  await db
    .update(reports)
    .set({ kept: sql`jsonb_set(${reports.kept}, '{context}', '[]')` })
    .where(and(eq(reports.reporterId, id), isNotNull(reports.kept)));
}
