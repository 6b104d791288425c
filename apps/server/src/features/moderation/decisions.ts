import type { Report } from "@gunbegun/domain/api/moderation";
import type { UserStatus } from "@gunbegun/domain/community";
import { and, eq } from "drizzle-orm";

import { contactRequests, messages, moderationActions, reports, users } from "../../db/schema";
import { ApiError, found } from "../../http/api-error";
import { invalidInput } from "../../http/refusals";
import { announce, announceToFriends } from "../../notify/announce";
import type { Call } from "../../scope";
import { lockName, write } from "../../writes/transaction";
import { leaveCircle } from "../circle/check-ins";

import { type Action, canUndo, type Case, record } from "./record";
import { findReport, openOn, type ReportRow, toReport } from "./reports";
import { SET_HIDDEN } from "./visibility";

type Decision = (call: Call, about: Case, settled: ReportRow[]) => Promise<void>;

/** Open apps drop a hidden message, and a suspended friend's seat, without being asked to. */
async function announceOutcome(call: Call, { targetType, targetId, subjectId }: Case) {
  await announceToFriends(call, subjectId);
  if (targetType !== "message") return;
  const [parties] = await call.db
    .select({ student: contactRequests.studentId, teacher: contactRequests.teacherId })
    .from(messages)
    .innerJoin(contactRequests, eq(contactRequests.id, messages.requestId))
    .where(eq(messages.id, targetId));
  if (parties) announce(call, [parties.student, parties.teacher], "chat:update");
}

/** Settles every open report on the report's target, then carries out the decision. */
const settle = (state: Report["state"], decide: Decision) => async (call: Call, id: string) => {
  const report = await write(call, async (call) => {
    await lockName(call, (await findReport(call, id)).targetId);
    const report = await findReport(call, id);
    if (report.state !== "open") throw new ApiError("already_settled");
    const settled = await call.db
      .update(reports)
      .set({ state })
      .where(openOn(report.targetId))
      .returning();
    await decide(call, { ...report, subjectId: report.authorId }, settled);
    return report;
  });
  await announceOutcome(call, { ...report, subjectId: report.authorId });
  return toReport({ ...report, state });
};

async function setHidden(call: Call, about: Case, hidden: boolean): Promise<void> {
  if (about.targetType === "user") throw invalidInput("a user cannot be hidden, only suspended");
  await SET_HIDDEN[about.targetType](call, about.targetId, hidden);
  await record(call, hidden ? "hide" : "unhide", about);
}

async function setStatus(call: Call, about: Case, status: UserStatus): Promise<void> {
  if (status === "suspended") await leaveCircle(call, about.subjectId);
  await call.db.update(users).set({ status }).where(eq(users.id, about.subjectId));
  await record(call, status === "suspended" ? "suspend" : "unsuspend", about);
}

export const hideReported = settle("actioned", (call, about) => setHidden(call, about, true));

export const suspendReported = settle("actioned", async (call, about) => {
  // Nobody might be left to lift it.
  if (about.subjectId === call.viewer.id) throw new ApiError("forbidden");
  if (about.targetType !== "user") await setHidden(call, about, true);
  await setStatus(call, about, "suspended");
});

export const dismissReport = settle("dismissed", async (call, about, settled) => {
  // Having looked at a self-harm match is no verdict on reports that nobody has made yet.
  if (about.targetType === "post" && settled.some(({ automatic }) => !automatic)) {
    await SET_HIDDEN.post(call, about.targetId, false);
  }
  await record(call, "dismiss", about);
});

export async function undoAction(call: Call, id: string): Promise<void> {
  const undone = await write(call, async (call) => {
    const recorded = call.db.select().from(moderationActions).where(eq(moderationActions.id, id));
    await lockName(call, found(await recorded).targetId);
    const action = found(await recorded);
    if (!canUndo(action)) throw new ApiError("already_settled");
    await markUndone(call, action);
    await (action.kind === "hide"
      ? setHidden(call, action, false)
      : setStatus(call, action, "active"));
    return action;
  });
  await announceOutcome(call, undone);
}

/** Someone who was suspended twice is let back once, so both records stop being in force. */
const markUndone = ({ db }: Call, { kind, subjectId, targetId }: Action) =>
  db
    .update(moderationActions)
    .set({ undone: true })
    .where(
      and(
        eq(moderationActions.subjectId, subjectId),
        eq(moderationActions.kind, kind),
        kind === "hide" ? eq(moderationActions.targetId, targetId) : undefined,
      ),
    );
