import type { Person } from "@gunbegun/domain/api/fields";
import type { QueueItem } from "@gunbegun/domain/api/moderation";
import { and, count, countDistinct, eq, inArray, sql } from "drizzle-orm";

import { toPerson } from "../../access/person";
import type { UserKey } from "../../access/relations";
import { comments, messages, placeInQueue, posts, reports, users } from "../../db/schema";
import { found } from "../../http/api-error";
import type { Cursor } from "../../http/paging";
import type { Call, Records, Scope } from "../../scope";

import { joinEvidence, messagesBefore } from "./evidence";
import { type FirstReport, firstReportsOn } from "./first-reports";
import { targetsInOrder } from "./queue-order";
import { isComplaint, isConcern, isListedAbuse, isOpen, type ReportRow, toReport } from "./reports";
import { describeSharedMailbox } from "./shared-mailbox";

/** A moderator neither sees nor settles a report about themself. */
export const waitsFor = (moderatorId: UserKey) =>
  and(isOpen, sql`${reports.authorId} is distinct from ${moderatorId}`);

export async function countWaiting({ db }: Records, moderatorId?: string) {
  const targets = await db
    .select({
      reports: countDistinct(reports.targetId),
      needsSupport: countDistinct(
        sql`case when ${reports.needsSupport} then ${reports.targetId} end`,
      ),
    })
    .from(reports)
    .where(moderatorId ? waitsFor(moderatorId) : isOpen)
    .then(found);
  return { ...targets, teachers: await db.$count(users, eq(users.teacherStatus, "pending")) };
}

const selectTallies = ({ db }: Scope, targetIds: string[]) =>
  db
    .select({
      targetId: reports.targetId,
      reason: reports.reason,
      all: count(),
      complaints: count(sql`case when ${isComplaint} then 1 end`),
      listed: count(sql`case when ${isListedAbuse} then 1 end`),
      concerns: count(sql`case when ${isConcern} then 1 end`),
    })
    .from(reports)
    .where(and(inArray(reports.targetId, targetIds), isOpen))
    .groupBy(reports.targetId, reports.reason)
    .orderBy(reports.reason);

const selectTargets = ({ db }: Scope, reportIds: string[]) =>
  db
    .select({
      report: reports,
      author: users,
      visibility: posts.visibility,
      hidden: sql<boolean>`coalesce(${posts.visibility} <> 'visible', ${comments.hidden}, ${messages.hidden}, false)`,
    })
    .from(reports)
    .leftJoin(users, eq(users.id, reports.authorId))
    .leftJoin(posts, eq(posts.id, reports.targetId))
    .leftJoin(comments, eq(comments.id, reports.targetId))
    .leftJoin(messages, eq(messages.id, reports.targetId))
    .where(inArray(reports.id, reportIds))
    .orderBy(placeInQueue(reports));

type Tally = Awaited<ReturnType<typeof selectTallies>>[number];
type Target = Awaited<ReturnType<typeof selectTargets>>[number];

/** Each target once, under its foremost report. */
export async function listQueue(call: Call, cursor: Cursor) {
  const waiting = waitsFor(call.viewer.id);
  const { items: targetIds, nextCursor } = await targetsInOrder(call, waiting, cursor);
  const firstReports = await firstReportsOn(call, targetIds);
  const tallies = await selectTallies(call, targetIds);
  const foremost = targetIds.flatMap(
    (id) => firstReports.find(({ targetId }) => targetId === id)?.id ?? [],
  );
  const items = (await selectTargets(call, foremost)).map((target) => {
    const onTarget = ({ targetId }: { targetId: string }) => targetId === target.report.targetId;
    return toQueueItem(call, target, firstReports.filter(onTarget), tallies.filter(onTarget));
  });
  return { items: await Promise.all(items), nextCursor };
}

const deletedAuthor = ({ id, kept }: ReportRow): Person => ({
  id,
  displayName: kept?.displayName ?? "",
  badge: "rookie",
  isTeacher: true,
  isSample: false,
});

async function toQueueItem(
  scope: Scope,
  { report, author, visibility, hidden }: Target,
  firstReports: FirstReport[],
  tallies: Tally[],
): Promise<QueueItem> {
  const withContext =
    report.targetType === "message" && firstReports.some((each) => each.withContext);
  // The abuse list's report may be the foremost, and only a reader's keeps the earlier messages.
  const kept = firstReports.find((each) => each.kept?.context.length)?.kept ?? report.kept;
  const inOrderOfArrival = firstReports.toSorted((one, other) => one.seq - other.seq);
  return {
    ...toReport(report),
    author: author ? toPerson(author) : deletedAuthor(report),
    authorStatus: author?.status ?? "deleted",
    authorIsModerator: author?.role === "moderator",
    approvalNote: report.kept?.approvalNote ?? null,
    text: joinEvidence(inOrderOfArrival.map(({ text }) => text)),
    context: kept?.context ?? (withContext ? await messagesBefore(scope, report.targetId) : []),
    reportCount: tallies.reduce((sum, { complaints }) => sum + complaints, 0),
    reasons: tallies.filter(({ complaints }) => complaints > 0).map(({ reason }) => reason),
    worriedCount: tallies.find(({ reason }) => reason === "worried")?.all ?? 0,
    listedAsAbuse: tallies.some(({ listed }) => listed > 0),
    canAcknowledge: tallies.some(({ concerns }) => concerns > 0),
    sharedMailbox: await describeSharedMailbox(scope, firstReports),
    needsSupport: report.needsSupport,
    hidden,
    underReview: visibility === "under_review",
  };
}
