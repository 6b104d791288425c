import type { ContextMessage, QueueItem } from "@gunbegun/domain/api/moderation";
import { REPORT_CONTEXT_MESSAGES, type ReportReason } from "@gunbegun/domain/community";
import { and, desc, eq, lt, lte, min, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import { toPerson } from "../../access/person";
import { comments, messages, placeInQueue, posts, reports, users } from "../../db/schema";
import { after, type Cursor, PAGE_AND_ONE, toPage } from "../../http/paging";
import type { Scope } from "../../scope";

import { joinEvidence } from "./evidence";
import { toReport } from "./reports";

const siblings = alias(reports, "siblings");

/** The open reports on the target of the report in the query around it. */
function onSameTarget({ db }: Scope) {
  const byPeople = sql`filter (where not ${siblings.automatic})`;
  return db
    .select({
      firstPlace: min(placeInQueue(siblings)).as("first_place"),
      texts: sql<string[]>`array_agg(${siblings.text} order by ${siblings.seq})`.as("texts"),
      reportCount: sql`count(*) ${byPeople}`.mapWith(Number).as("report_count"),
      reasons: sql<ReportReason[] | null>`array_agg(distinct ${siblings.reason}) ${byPeople}`.as(
        "reasons",
      ),
    })
    .from(siblings)
    .where(and(eq(siblings.targetId, reports.targetId), eq(siblings.state, "open")))
    .as("target");
}

/** Each target once, under its foremost report. */
function selectQueue(scope: Scope, cursor: Cursor) {
  const target = onSameTarget(scope);
  const place = placeInQueue(reports);
  return scope.db
    .select({
      seq: placeInQueue(reports).mapWith(Number),
      texts: target.texts,
      reportCount: target.reportCount,
      reasons: target.reasons,
      report: reports,
      author: users,
      message: messages,
      hidden: sql<boolean>`coalesce(${posts.visibility} <> 'visible', ${comments.hidden}, ${messages.hidden}, false)`,
    })
    .from(reports)
    .innerJoinLateral(target, lte(place, target.firstPlace))
    .innerJoin(users, eq(users.id, reports.authorId))
    .leftJoin(posts, eq(posts.id, reports.targetId))
    .leftJoin(comments, eq(comments.id, reports.targetId))
    .leftJoin(messages, eq(messages.id, reports.targetId))
    .where(and(eq(reports.state, "open"), after(place, cursor)))
    .orderBy(place)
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
  text: joinEvidence(row.texts),
  context: message && report.withContext ? await messagesBefore(scope, message) : [],
  reportCount: row.reportCount,
  reasons: row.reasons ?? [],
  needsSupport: report.needsSupport,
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
