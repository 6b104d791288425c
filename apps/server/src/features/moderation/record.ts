import {
  isUndoable,
  type ModerationAction,
  type UndoableKind,
} from "@gunbegun/domain/api/moderation";
import { and, desc, eq, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import { personColumns, toPerson } from "../../access/person";
import { type Before, moderationActions, users } from "../../db/schema";
import { found } from "../../http/api-error";
import { before, type Cursor, PAGE_AND_ONE, toPage } from "../../http/paging";
import type { Call, Records } from "../../scope";

export type Action = typeof moderationActions.$inferSelect;

type About = Pick<Action, "subjectId" | "targetType" | "targetId" | "text">;

/** What an action is about, and whose it is. */
export type Case = About & { subjectId: string };

export const aboutUser = (id: string, text = ""): Case => ({
  subjectId: id,
  targetType: "user",
  targetId: id,
  text,
});

const moderators = alias(users, "moderators");

export type Undoable = Action & Case & { kind: UndoableKind };

/** Nobody undoes what was done about themself. A dismissal without `before` names no reports. */
export const canUndo = ({ viewer }: Call, action: Action): action is Undoable =>
  isUndoable(action.kind) &&
  !action.undone &&
  action.subjectId !== null &&
  action.subjectId !== viewer.id &&
  (action.kind !== "dismiss" || action.before !== null);

/** Gives the action's id. Without a viewer, it is the server's own. */
export async function record(
  { db, now, viewer }: Records & Partial<Call>,
  kind: Action["kind"],
  { subjectId, targetType, targetId, text }: About,
  before?: Before,
): Promise<string> {
  const values = { kind, moderatorId: viewer?.id, subjectId, targetType, targetId, text, before };
  const { id } = await db
    .insert(moderationActions)
    .values({ ...values, createdAt: new Date(now) })
    .returning()
    .then(found);
  return id;
}

export const actionsOn = (subjectId: string, kind: Action["kind"]) =>
  and(eq(moderationActions.subjectId, subjectId), eq(moderationActions.kind, kind));

export const markUndone = ({ db }: Records, actions: SQL | undefined) =>
  db.update(moderationActions).set({ undone: true }).where(actions);

export async function listActions(call: Call, cursor: Cursor) {
  const rows = await call.db
    .select({
      action: moderationActions,
      seq: moderationActions.seq,
      subject: personColumns(users),
      moderator: personColumns(moderators),
    })
    .from(moderationActions)
    .leftJoin(users, eq(users.id, moderationActions.subjectId))
    .leftJoin(moderators, eq(moderators.id, moderationActions.moderatorId))
    .where(before(moderationActions.seq, cursor))
    .orderBy(desc(moderationActions.seq))
    .limit(PAGE_AND_ONE);
  return toPage(rows, ({ action, subject, moderator }): ModerationAction => ({
    id: action.id,
    kind: action.kind,
    moderator: moderator && toPerson(moderator),
    subject: subject && toPerson(subject),
    targetType: action.targetType,
    targetId: action.targetId,
    text: action.text,
    canUndo: canUndo(call, action),
    createdAt: action.createdAt.toISOString(),
  }));
}
