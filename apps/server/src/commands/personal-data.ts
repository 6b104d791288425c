import { and, eq, getTableColumns, getTableName, notInArray, or, type SQL } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";

import * as tables from "../db/schema";
import type { Records } from "../scope";

import { findPerson } from "./people";

type Part = { table: PgTable; where: SQL | undefined; without: string[] };

const part = <Table extends PgTable>(
  table: Table,
  where: SQL | undefined,
  ...without: (keyof Table["_"]["columns"] & string)[]
): Part => ({ table, where, without });

/** These would show that somebody had reported the person, and often who. */
const UNTOLD_ACTIONS = ["dismiss", "acknowledge", "reopen"] as const;

/** What is the person's own. Other people appear as ids, and their words are left out. */
function partsOf(id: string): Part[] {
  const { accounts, activities, blocks, checkIns, cheers, comments, contactRequests } = tables;
  const { friendships, likes, messages, moderationActions, pointEntries, posts } = tables;
  const { reports, seats, sessions, teacherScores, users } = tables;
  const isTold = notInArray(moderationActions.kind, [...UNTOLD_ACTIONS]);
  return [
    part(accounts, eq(accounts.id, id)),
    part(users, eq(users.id, id)),
    part(sessions, eq(sessions.accountId, id), "id"),
    part(posts, eq(posts.authorId, id), "cleared"),
    part(comments, eq(comments.authorId, id)),
    part(likes, eq(likes.userId, id)),
    part(pointEntries, eq(pointEntries.userId, id)),
    part(teacherScores, eq(teacherScores.teacherId, id)),
    part(checkIns, eq(checkIns.userId, id)),
    part(seats, eq(seats.userId, id)),
    part(cheers, or(eq(cheers.fromId, id), eq(cheers.toId, id))),
    part(friendships, or(eq(friendships.fromId, id), eq(friendships.toId, id))),
    part(blocks, eq(blocks.blockerId, id)),
    part(contactRequests, eq(contactRequests.studentId, id), "teacherReadSeq"),
    part(contactRequests, eq(contactRequests.teacherId, id), "studentReadSeq", "note"),
    part(messages, eq(messages.senderId, id)),
    part(activities, eq(activities.userId, id)),
    part(reports, eq(reports.reporterId, id), "text", "kept", "state", "actionId", "needsSupport"),
    part(
      moderationActions,
      and(eq(moderationActions.subjectId, id), isTold),
      "moderatorId",
      "text",
    ),
  ];
}

async function readParts({ db }: Records, id: string) {
  const data: Record<string, unknown[]> = {};
  for (const { table, where, without } of partsOf(id)) {
    const columns = Object.entries(getTableColumns(table)).filter(
      ([name]) => !without.includes(name),
    );
    const rows = await db.select(Object.fromEntries(columns)).from(table).where(where);
    const name = getTableName(table);
    data[name] = [...(data[name] ?? []), ...rows];
  }
  return data;
}

/** One person's rows as JSON, by table. */
export async function exportPerson(records: Records, email: string): Promise<string> {
  const { id } = await findPerson(records, email);
  const exportedAt = new Date(records.now).toISOString();
  return `${JSON.stringify({ exportedAt, ...(await readParts(records, id)) }, null, 2)}\n`;
}
