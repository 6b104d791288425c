import { and, eq, sql } from "drizzle-orm";

import { accounts, placeInQueue, reports } from "../../db/schema";
import type { Scope } from "../../scope";

import { isComplaint, isOpen } from "./reports";

/** The queue reads only these of a target's reports, and counts the rest. */
const FIRST_REPORTS = 30;

/** Each target's foremost open reports, in the queue's order. */
export function firstReportsOn({ db }: Scope, targetIds: string[]) {
  const first = db
    .select({
      id: reports.id,
      seq: reports.seq,
      targetId: reports.targetId,
      text: reports.text,
      withContext: reports.withContext,
      kept: reports.kept,
      needsSupport: reports.needsSupport,
      complainantId: sql`case when ${isComplaint} then ${reports.reporterId} end`.as(
        "complainant_id",
      ),
    })
    .from(reports)
    .where(and(eq(reports.targetId, sql`target.id::uuid`), isOpen))
    .orderBy(placeInQueue(reports))
    .limit(FIRST_REPORTS)
    .as("first");
  const { id, seq, targetId, text, withContext, kept } = first;
  return db
    .select({ id, seq, targetId, text, withContext, kept, mailbox: accounts.mailbox })
    .from(sql`jsonb_array_elements_text(${JSON.stringify(targetIds)}::text::jsonb) as target (id)`)
    .crossJoinLateral(first)
    .leftJoin(accounts, eq(accounts.id, first.complainantId))
    .orderBy(placeInQueue(first));
}

export type FirstReport = Awaited<ReturnType<typeof firstReportsOn>>[number];
