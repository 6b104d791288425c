import { and, eq, inArray, notExists, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import { moderationActions, posts, reports } from "../../db/schema";
import { ApiError, found } from "../../http/api-error";
import type { Call, Scope } from "../../scope";
import { inSteps, STEP } from "../../writes/steps";
import { lockName, write } from "../../writes/transaction";
import { setVisibility } from "../feed/posts";

import { announceDecisionOn } from "./announce";
import { canUndo, markUndone, record, type Undoable } from "./record";
import { reviewIfReportedEnough } from "./reports";
import { liftSuspension } from "./suspension";
import { reconsider, withdraw } from "./teacher-approval";
import { unhide } from "./visibility";

const newer = alias(reports, "newer");

/** Passes over a report whose reporter has made the same one again since. */
function reopenSome({ db }: Scope, actionId: string) {
  const madeAgain = db
    .select({ id: newer.id })
    .from(newer)
    .where(
      and(
        eq(newer.targetId, reports.targetId),
        eq(newer.reporterId, reports.reporterId),
        sql`${newer.state} = 'open' and (${newer.reason} = 'worried') = (${reports.reason} = 'worried')`,
      ),
    );
  const next = db
    .select({ id: reports.id })
    .from(reports)
    .where(and(eq(reports.actionId, actionId), notExists(madeAgain)))
    .limit(STEP.plain);
  return db
    .update(reports)
    .set({ state: "open", actionId: null })
    .where(inArray(reports.id, next))
    .returning({ id: reports.id });
}

/** The reports are back in the queue, and hide a post as they did before. */
async function reopen(call: Call, action: Undoable): Promise<void> {
  const { id, targetType, targetId, before } = action;
  await markUndone(call, eq(moderationActions.id, id));
  await reopenSome(call, id);
  if (before?.cleared === false)
    await setVisibility(call, eq(posts.id, targetId), { cleared: false });
  if (targetType === "post") await reviewIfReportedEnough(call, targetId);
  await record(call, "reopen", action);
}

const UNDO: Record<Undoable["kind"], (call: Call, action: Undoable) => Promise<unknown>> = {
  hide: unhide,
  suspend: liftSuspension,
  dismiss: reopen,
  acknowledge: reopen,
  approve: (call, { subjectId }) => withdraw(call, subjectId, ""),
  reject: reconsider,
};

export async function undoAction(call: Call, id: string): Promise<void> {
  const action = await write(call, async (call) => {
    const recorded = call.db.select().from(moderationActions).where(eq(moderationActions.id, id));
    await lockName(call, found(await recorded).targetId);
    const action = found(await recorded);
    if (action.subjectId === call.viewer.id) throw new ApiError("forbidden");
    if (!canUndo(call, action)) throw new ApiError("already_settled");
    await UNDO[action.kind](call, action);
    return action;
  });
  if (UNDO[action.kind] === reopen) await inSteps(call, (call) => reopenSome(call, id));
  await announceDecisionOn(call, action.subjectId);
}
