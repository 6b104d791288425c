import type { ModerationAction } from "@gunbegun/domain/api/moderation";
import { desc, eq } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import { personColumns, toPerson } from "../../access/person";
import { moderationActions, users } from "../../db/schema";
import { before, type Cursor, PAGE_AND_ONE, toPage } from "../../http/paging";
import type { Call, Scope } from "../../scope";

export type Action = typeof moderationActions.$inferSelect;

/** What an action is about, and whose it is. */
export type Case = Pick<Action, "subjectId" | "targetType" | "targetId" | "text">;

const moderators = alias(users, "moderators");

export const canUndo = ({ kind, undone }: Action) =>
  (kind === "hide" || kind === "suspend") && !undone;

export async function record({ db, now, viewer }: Call, kind: Action["kind"], about: Case) {
  const { subjectId, targetType, targetId, text } = about;
  await db.insert(moderationActions).values({
    kind,
    moderatorId: viewer.id,
    subjectId,
    targetType,
    targetId,
    text,
    createdAt: new Date(now),
  });
}

export async function listActions({ db }: Scope, cursor: Cursor) {
  const rows = await db
    .select({
      action: moderationActions,
      seq: moderationActions.seq,
      subject: personColumns(users),
      moderator: personColumns(moderators),
    })
    .from(moderationActions)
    .innerJoin(users, eq(users.id, moderationActions.subjectId))
    .leftJoin(moderators, eq(moderators.id, moderationActions.moderatorId))
    .where(before(moderationActions.seq, cursor))
    .orderBy(desc(moderationActions.seq))
    .limit(PAGE_AND_ONE);
  return toPage(rows, ({ action, subject, moderator }): ModerationAction => ({
    id: action.id,
    kind: action.kind,
    moderator: moderator && toPerson(moderator),
    subject: toPerson(subject),
    targetType: action.targetType,
    targetId: action.targetId,
    text: action.text,
    canUndo: canUndo(action),
    createdAt: action.createdAt.toISOString(),
  }));
}
