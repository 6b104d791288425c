import { and, count, desc, eq, inArray, sql } from "drizzle-orm";

import { contactRequests, messages } from "../../db/schema";
import { before, type Cursor, PAGE_AND_ONE, toPage } from "../../http/paging";
import type { Asker, Call } from "../../scope";
import { write } from "../../writes/transaction";

import {
  isPending,
  lockThread,
  ownThreads,
  selectThreads,
  toContactRequest,
  unreadBy,
} from "./thread";

/** Lifts a request above every `seq`, and still fits a cursor. */
const AHEAD = 100_000_000_000_000;

const toAnswer = (call: Asker) =>
  and(eq(contactRequests.teacherId, call.viewer.id), isPending(call));

export async function listInbox(call: Call, cursor: Cursor) {
  const place = sql<number>`(${contactRequests.seq} + case when ${toAnswer(call)} then ${AHEAD}::bigint else 0 end)`;
  const page = await call.db
    .select({ id: contactRequests.id, seq: place.mapWith(Number) })
    .from(contactRequests)
    .where(and(ownThreads(call), before(place, cursor)))
    .orderBy(desc(place))
    .limit(PAGE_AND_ONE);
  const { items: ids, nextCursor } = toPage(page, ({ id }) => id);
  const rows = await selectThreads(call, call.viewer.id, inArray(contactRequests.id, ids)).orderBy(
    desc(place),
  );
  return { items: rows.map((row) => toContactRequest(call, row)), nextCursor };
}

/** Two subqueries: the unread messages, and the requests that the viewer has to answer. */
export function inboxCounts(asker: Asker) {
  const { db, viewer } = asker;
  const unread = db
    .select({ count: count() })
    .from(contactRequests)
    .innerJoin(messages, unreadBy(viewer.id))
    .where(ownThreads(asker));
  return {
    messages: unread,
    contactRequests: db.$count(contactRequests, and(ownThreads(asker), toAnswer(asker))),
  };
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
