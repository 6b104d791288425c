import { and, count, desc, eq } from "drizzle-orm";

import { contactRequests, messages } from "../../db/schema";
import { found } from "../../http/api-error";
import { before, type Cursor, PAGE_AND_ONE, toPage } from "../../http/paging";
import type { Call } from "../../scope";
import { write } from "../../writes/transaction";

import {
  isPending,
  lockThread,
  ownThreads,
  selectThreads,
  toContactRequest,
  unreadBy,
} from "./thread";

export async function listInbox(call: Call, cursor: Cursor) {
  const shown = and(ownThreads(call), before(contactRequests.seq, cursor));
  const rows = await selectThreads(call, call.viewer.id, shown)
    .orderBy(desc(contactRequests.seq))
    .limit(PAGE_AND_ONE);
  return toPage(rows, (row) => toContactRequest(call, row));
}

export async function countInbox(call: Call) {
  const { db, viewer } = call;
  const toAnswer = and(ownThreads(call), eq(contactRequests.teacherId, viewer.id), isPending(call));
  const { unread } = await db
    .select({ unread: count() })
    .from(contactRequests)
    .innerJoin(messages, unreadBy(viewer.id))
    .where(ownThreads(call))
    .then(found);
  return { messages: unread, contactRequests: await db.$count(contactRequests, toAnswer) };
}

/** The mark only moves forward, and never past the last message. */
export const markThreadRead = (call: Call, id: string, seq: number) =>
  write(call, async (call) => {
    const thread = await lockThread(call, id);
    const mark = thread.studentId === call.viewer.id ? "studentReadSeq" : "teacherReadSeq";
    await call.db
      .update(contactRequests)
      .set({ [mark]: Math.max(thread[mark], Math.min(seq, thread.lastMessageSeq)) })
      .where(eq(contactRequests.id, id));
  });
