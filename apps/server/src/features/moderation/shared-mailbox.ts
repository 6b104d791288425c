import type { QueueItem } from "@gunbegun/domain/api/moderation";
import { PAGE_SIZE } from "@gunbegun/domain/community";
import { and, countDistinct, eq, inArray, sql } from "drizzle-orm";

import { personColumns, toPerson } from "../../access/person";
import { accounts, reports, users } from "../../db/schema";
import { found } from "../../http/api-error";
import type { Scope } from "../../scope";

import type { FirstReport } from "./first-reports";
import { isComplaint, isOpen } from "./reports";

/** The mailbox from which more than one of a target's complaints came, if there is one. */
export function sharedMailboxIn(firstReports: FirstReport[]): string | undefined {
  const mailboxes = firstReports.flatMap(({ mailbox }) => mailbox ?? []);
  return mailboxes.find((mailbox, index) => mailboxes.indexOf(mailbox) < index);
}

export const complaintsFrom = ({ db }: Scope, mailbox: string) =>
  and(
    isOpen,
    isComplaint,
    inArray(
      reports.reporterId,
      db.select({ id: accounts.id }).from(accounts).where(eq(accounts.mailbox, mailbox)),
    ),
  );

/** The mailbox's users who have an open complaint. */
export const selectReporters = ({ db }: Scope, mailbox: string) =>
  db
    .select({ ...personColumns(users), role: users.role })
    .from(accounts)
    .innerJoin(users, eq(users.id, accounts.id))
    .where(
      and(
        eq(accounts.mailbox, mailbox),
        sql`exists (select from ${reports} where ${reports.reporterId} = ${users.id} and ${isOpen} and ${isComplaint})`,
      ),
    )
    .orderBy(users.seq);

/** A moderator learns that the mailbox is shared, and not what it is. */
export async function describeSharedMailbox(
  scope: Scope,
  firstReports: FirstReport[],
): Promise<QueueItem["sharedMailbox"]> {
  const mailbox = sharedMailboxIn(firstReports);
  if (!mailbox) return null;
  const reporters = await selectReporters(scope, mailbox).limit(PAGE_SIZE);
  const { targetCount } = await scope.db
    .select({ targetCount: countDistinct(reports.targetId) })
    .from(reports)
    .where(complaintsFrom(scope, mailbox))
    .then(found);
  return { reporters: reporters.map(toPerson), targetCount };
}
