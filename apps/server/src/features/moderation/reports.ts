import type { NewReport, Report } from "@gunbegun/domain/api/moderation";
import { REPORTS_TO_HIDE } from "@gunbegun/domain/community";
import { DAY } from "@gunbegun/domain/days";
import { mentionsSelfHarm } from "@gunbegun/domain/safety/self-harm";
import { and, eq, gt, not, type SQL, sql } from "drizzle-orm";

import { isVisible } from "../../access/posts";
import { notBlocked } from "../../access/relations";
import { activities, posts, reports, users } from "../../db/schema";
import { ApiError, found } from "../../http/api-error";
import { notify } from "../../notify/activity";
import type { Call, Scope } from "../../scope";
import { createOnce } from "../../writes/idempotency";
import { spend } from "../../writes/rate-limit";
import { lockName } from "../../writes/transaction";
import { setVisibility } from "../feed/posts";

import { EVIDENCE, joinEvidence } from "./evidence";

export type ReportRow = typeof reports.$inferSelect;

// Written out, so that the planner can use the indexes of open reports.
export const isOpen = sql`${reports.state} = 'open'`;

export const openOn = (targetId: string) => and(eq(reports.targetId, targetId), isOpen);

/** A person says that a rule was broken. */
export const isComplaint = sql`(not ${reports.automatic} and ${reports.reason} <> 'worried')`;

/** The abuse list says that a rule may have been broken. */
export const isListedAbuse = sql`(${reports.automatic} and ${reports.reason} = 'abuse')`;

/** The self-harm list or a worried reader says that someone may need support. */
export const isConcern = sql`(${reports.needsSupport} and not ${isComplaint})`;

export const findReport = ({ db }: Scope, id: string): Promise<ReportRow> =>
  db.select().from(reports).where(eq(reports.id, id)).then(found);

export const toReport = (report: ReportRow): Report => ({
  id: report.id,
  targetType: report.targetType,
  targetId: report.targetId,
  reporterId: report.reporterId,
  reason: report.reason,
  state: report.state,
  createdAt: report.createdAt.toISOString(),
});

export async function createReport(call: Call, report: NewReport): Promise<Report> {
  const id = await createOnce(call, (call) => insertReport(call, report));
  return toReport(await findReport(call, id));
}

async function insertReport(call: Call, report: NewReport): Promise<string> {
  const { db, now, viewer } = call;
  const { targetType, targetId } = report;
  const isWorry = report.reason === "worried";
  await lockName(call, targetId);
  const { authorId, text } = await EVIDENCE[targetType](call, targetId);
  if (authorId === viewer.id) throw new ApiError("forbidden");
  const [earlier] = await db
    .select()
    .from(reports)
    .where(
      and(
        openOn(targetId),
        eq(reports.reporterId, viewer.id),
        isWorry ? not(isComplaint) : isComplaint,
      ),
    );
  if (earlier) return addTo(call, earlier, { text, withContext: report.withContext ?? false });
  await spend(call, "report_limit", viewer.id);
  const { id } = await db
    .insert(reports)
    .values({
      ...report,
      authorId,
      text,
      reporterId: viewer.id,
      needsSupport: isWorry || mentionsSelfHarm(text),
      createdAt: new Date(now),
    })
    .returning()
    .then(found);
  if (isWorry) await offerSupport(call, authorId);
  else if (targetType === "post") await reviewIfReportedEnough(call, targetId);
  return id;
}

/** A second report is not counted, but it may bring a new note, or the consent that the first lacked. */
async function addTo(
  call: Call,
  earlier: ReportRow,
  later: Pick<ReportRow, "text" | "withContext">,
): Promise<string> {
  const text = joinEvidence([earlier.text, later.text]);
  const withContext = earlier.withContext || later.withContext;
  if (text === earlier.text && withContext === earlier.withContext) return earlier.id;
  await spend(call, "report_limit", call.viewer.id);
  // Dated anew, since moderators are mailed only of what came after their last mail.
  const urgency = { needsSupport: true, createdAt: new Date(call.now) };
  await call.db
    .update(reports)
    .set({ text, withContext, ...(!earlier.needsSupport && mentionsSelfHarm(text) && urgency) })
    .where(eq(reports.id, earlier.id));
  return earlier.id;
}

/** Who is worried stays unsaid, and once a day is enough, so that it cannot be used to pester. */
async function offerSupport(call: Call, userId: string): Promise<void> {
  const { db, now, viewer } = call;
  const reachable = and(eq(users.id, userId), notBlocked(viewer.id, users.id));
  // From someone who is blocked or suspended, only the moderators hear of it.
  if (viewer.status === "suspended" || !(await db.$count(users, reachable))) return;
  const notice = { userId, kind: "someone_worried" } as const;
  await lockName(call, `support ${userId}`);
  const today = and(
    eq(activities.userId, userId),
    eq(activities.kind, notice.kind),
    gt(activities.createdAt, new Date(now - DAY)),
  );
  if (!(await db.$count(activities, today))) await notify(call, notice);
}

/** Counts those who still have an account, or one person could report, leave and come back. */
export async function isReportedEnough(
  { db }: Scope,
  postId: string,
  among?: SQL,
): Promise<boolean> {
  const reporters = await db
    .select({ id: users.id })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.reporterId))
    .where(and(openOn(postId), isComplaint, among, eq(users.status, "active")))
    .limit(REPORTS_TO_HIDE);
  return reporters.length === REPORTS_TO_HIDE;
}

export async function reviewIfReportedEnough(scope: Scope, postId: string): Promise<void> {
  if (!(await isReportedEnough(scope, postId))) return;
  const unjudged = and(eq(posts.id, postId), isVisible, not(posts.cleared));
  const post = await setVisibility(scope, unjudged, { visibility: "under_review" });
  if (post) await notify(scope, { userId: post.authorId, kind: "post_under_review", postId });
}
