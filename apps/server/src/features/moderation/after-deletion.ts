import { DAY } from "@gunbegun/domain/days";
import { and, desc, eq, isNotNull, sql } from "drizzle-orm";

import { keyedHash } from "../../access/keyed-hash";
import { type accounts, moderationActions, reports, users } from "../../db/schema";
import type { Scope } from "../../scope";
import { inSteps, STEP } from "../../writes/steps";

import { messagesBefore } from "./evidence";
import { actionsOn } from "./record";
import { isComplaint, isOpen } from "./reports";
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

/** Open complaints against a teacher who was ever approved stay until a moderator settles them. */
export async function keepEvidence(scope: Scope, { id, mailbox }: Account): Promise<void> {
  const [approval] = await scope.db
    .select({ displayName: users.displayName, approvalNote: moderationActions.text })
    .from(moderationActions)
    .innerJoin(users, eq(users.id, moderationActions.subjectId))
    .where(actionsOn(id, "approve"))
    .orderBy(desc(moderationActions.seq))
    .limit(1);
  if (!approval) return;
  const teacher = { ...approval, mailboxHash: await keyedHash(scope, mailbox) };
  const expiresAt = new Date(scope.now + EVIDENCE_KEPT);
  await inSteps(scope, async (scope) => {
    const open = await scope.db
      .select()
      .from(reports)
      .where(and(eq(reports.authorId, id), isOpen, isComplaint))
      .limit(STEP.counted)
      .for("no key update");
    for (const report of open) {
      const context = report.withContext ? await messagesBefore(scope, report.targetId) : [];
      await scope.db
        .update(reports)
        .set({ authorId: null, kept: { ...teacher, context }, expiresAt })
        .where(eq(reports.id, report.id));
    }
    return open;
  });
}

/** The earlier messages that a complaint has kept hold its reporter's words too, and go with them. */
export async function dropKeptContext({ db }: Scope, { id }: Account): Promise<void> {
  await db
    .update(reports)
    .set({ kept: sql`jsonb_set(${reports.kept}, '{context}', '[]')` })
    .where(and(eq(reports.reporterId, id), isNotNull(reports.kept)));
}
