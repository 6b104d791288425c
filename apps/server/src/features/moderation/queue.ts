import type { ContextMessage, QueueItem } from "@gunbegun/domain/api/moderation";
import { REPORT_CONTEXT_MESSAGES, type ReportReason } from "@gunbegun/domain/community";
import { and, desc, eq, lt, min, sql } from "drizzle-orm";

import { comments, messages, posts, reports, users } from "../../db/schema";
import { after, type Cursor, PAGE_AND_ONE, toPage } from "../../http/paging";
import type { Scope } from "../../scope";
import { toPerson } from "../people/person";

import { toReport } from "./reports";

/** Added to the place of every target that needs no support, so that one number pages the queue. */
const AFTER_SUPPORT = sql.raw("100000000000000");

/** The open reports, gathered by target. */
function openTargets({ db }: Scope) {
  const byPeople = sql`filter (where not ${reports.automatic})`;
  const needsSupport = sql<boolean>`bool_or(${reports.needsSupport})`;
  return db
    .select({
      firstId: sql<string>`(array_agg(${reports.id} order by ${reports.seq}))[1]`.as("first_id"),
      place: sql`${min(reports.seq)} + case when ${needsSupport} then 0 else ${AFTER_SUPPORT} end`
        .mapWith(Number)
        .as("place"),
      needsSupport: needsSupport.as("any_needs_support"),
      reportCount: sql`count(*) ${byPeople}`.mapWith(Number).as("report_count"),
      reasons: sql<ReportReason[] | null>`array_agg(distinct ${reports.reason}) ${byPeople}`.as(
        "reasons",
      ),
    })
    .from(reports)
    .where(eq(reports.state, "open"))
    .groupBy(reports.targetId)
    .as("targets");
}

function selectQueue(scope: Scope, cursor: Cursor) {
  const targets = openTargets(scope);
  return scope.db
    .select({
      seq: targets.place,
      needsSupport: targets.needsSupport,
      reportCount: targets.reportCount,
      reasons: targets.reasons,
      report: reports,
      author: users,
      message: messages,
      hidden: sql<boolean>`coalesce(${posts.visibility} <> 'visible', ${comments.hidden}, ${messages.hidden}, false)`,
    })
    .from(targets)
    .innerJoin(reports, eq(reports.id, targets.firstId))
    .innerJoin(users, eq(users.id, reports.authorId))
    .leftJoin(posts, eq(posts.id, reports.targetId))
    .leftJoin(comments, eq(comments.id, reports.targetId))
    .leftJoin(messages, eq(messages.id, reports.targetId))
    .where(after(targets.place, cursor))
    .orderBy(targets.place)
    .limit(PAGE_AND_ONE);
}

type QueueRow = Awaited<ReturnType<typeof selectQueue>>[number];

export async function listQueue(scope: Scope, cursor: Cursor) {
  const page = toPage(await selectQueue(scope, cursor), (row) => toQueueItem(scope, row));
  return { ...page, items: await Promise.all(page.items) };
}

const toQueueItem = async (
  scope: Scope,
  { report, author, message, ...row }: QueueRow,
): Promise<QueueItem> => ({
  ...toReport(report),
  author: toPerson(author),
  authorStatus: author.status,
  text: report.text,
  context: message && report.withContext ? await messagesBefore(scope, message) : [],
  reportCount: row.reportCount,
  reasons: row.reasons ?? [],
  needsSupport: row.needsSupport,
  hidden: row.hidden,
});

/** Read live and never copied, so that they go when either party deletes their account. */
async function messagesBefore(
  { db }: Scope,
  reported: typeof messages.$inferSelect,
): Promise<ContextMessage[]> {
  const earlier = await db
    .select()
    .from(messages)
    .where(and(eq(messages.requestId, reported.requestId), lt(messages.seq, reported.seq)))
    .orderBy(desc(messages.seq))
    .limit(REPORT_CONTEXT_MESSAGES);
  return earlier.toReversed().map(({ senderId, text, createdAt }) => ({
    fromAuthor: senderId === reported.senderId,
    text,
    createdAt: createdAt.toISOString(),
  }));
}
