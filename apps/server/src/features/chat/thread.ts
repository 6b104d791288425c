import type { ContactRequest, ContactState, Message } from "@gunbegun/domain/api/chat";
import { CONTACT_REQUEST_LIFETIME, openTracksOf } from "@gunbegun/domain/community";
import { TRACKS } from "@gunbegun/domain/tracks";
import { and, eq, gt, ne, not, or, type Placeholder, type SQL, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import { personColumns, toPerson } from "../../access/person";
import { between, type UserKey } from "../../access/relations";
import { placeholders, prepared } from "../../db/prepared";
import { contactRequests, messages, users } from "../../db/schema";
import { found } from "../../http/api-error";
import { userRoom } from "../../notify/rooms";
import type { Asker, Call, Records, Scope } from "../../scope";

export type Thread = typeof contactRequests.$inferSelect;

const students = alias(users, "students");
const teachers = alias(users, "teachers");
const lastMessages = alias(messages, "last_messages");

export const stateOf = ({ now }: Scope, { state, createdAt }: Thread): ContactState =>
  state === "pending" && createdAt.getTime() <= now - CONTACT_REQUEST_LIFETIME ? "lapsed" : state;

export const isPending = ({ now }: Pick<Asker, "now">) =>
  and(
    eq(contactRequests.state, "pending"),
    gt(
      contactRequests.createdAt,
      sql`to_timestamp((${now}::float8 - ${CONTACT_REQUEST_LIFETIME}::float8) / 1000)`,
    ),
  );

/** Waiting for an answer, or open. */
export const isLive = (scope: Records) =>
  or(isPending(scope), eq(contactRequests.state, "accepted"));

export const threadsWith = ({ viewer }: Call, otherId: string) =>
  between(contactRequests.studentId, contactRequests.teacherId, viewer.id, otherId);

export const isParty = (userId: UserKey) =>
  or(eq(contactRequests.studentId, userId), eq(contactRequests.teacherId, userId));

/** As one text, so that a prepared query can take them. */
const openTracksIn = ({ settings }: Asker) => openTracksOf(TRACKS, settings.community).join();

const threadsOf = (userId: UserKey, tracks: string | Placeholder) =>
  and(isParty(userId), sql`${contactRequests.track} = any(string_to_array(${tracks}, ','))`);

/**
 * The threads that the viewer may open. A block only closes one, so that it can still be read and
 * reported. A moderator has no more of them than anyone else.
 */
export const ownThreads = (call: Asker) => threadsOf(call.viewer.id, openTracksIn(call));

export const ownThread = (call: Call, id: string) =>
  and(eq(contactRequests.id, id), ownThreads(call));

/** One that the community switch has put out of reach stands in the way of no new one. */
export const liveThreadWith = (call: Call, otherId: string) =>
  and(threadsWith(call, otherId), isLive(call), ownThreads(call));

const lockOwnThread = prepared("lock_thread", (db) => {
  const { id, viewerId, tracks } = placeholders("id", "viewerId", "tracks");
  return db
    .select()
    .from(contactRequests)
    .where(and(eq(contactRequests.id, id), threadsOf(viewerId, tracks)))
    .for("no key update");
});

/** Whatever changes a thread or adds to it holds this lock. */
export const lockThread = (call: Call, id: string): Promise<Thread> =>
  lockOwnThread(call.db, { id, viewerId: call.viewer.id, tracks: openTracksIn(call) }).then(found);

/** Relates `messages` to `contactRequests`: what the other side wrote and the reader has not seen. */
export const unreadBy = (readerId: UserKey) =>
  and(
    eq(messages.requestId, contactRequests.id),
    ne(messages.senderId, readerId),
    not(messages.hidden),
    gt(
      messages.seq,
      sql`case when ${contactRequests.studentId} = ${readerId}
        then ${contactRequests.studentReadSeq} else ${contactRequests.teacherReadSeq} end`,
    ),
  );

export const selectThreads = ({ db }: Scope, readerId: string, condition: SQL | undefined) =>
  db
    .select({
      thread: contactRequests,
      student: personColumns(students),
      teacher: personColumns(teachers),
      lastMessage: lastMessages,
      unreadCount: db.$count(messages, unreadBy(readerId)),
    })
    .from(contactRequests)
    .innerJoin(students, eq(students.id, contactRequests.studentId))
    .innerJoin(teachers, eq(teachers.id, contactRequests.teacherId))
    .leftJoin(
      lastMessages,
      and(
        eq(lastMessages.requestId, contactRequests.id),
        eq(lastMessages.seq, contactRequests.lastMessageSeq),
      ),
    )
    .where(condition);

type ThreadRow = Awaited<ReturnType<typeof selectThreads>>[number];

export const toMessage = (message: typeof messages.$inferSelect): Message => ({
  id: message.id,
  requestId: message.requestId,
  senderId: message.senderId,
  clientId: message.clientId,
  seq: message.seq,
  text: message.hidden ? "" : message.text,
  createdAt: message.createdAt.toISOString(),
});

export const toContactRequest = (scope: Scope, { thread, ...row }: ThreadRow): ContactRequest => ({
  id: thread.id,
  studentId: thread.studentId,
  teacherId: thread.teacherId,
  student: toPerson(row.student),
  teacher: toPerson(row.teacher),
  note: thread.note,
  state: stateOf(scope, thread),
  lastMessage: row.lastMessage && toMessage(row.lastMessage),
  unreadCount: row.unreadCount,
  createdAt: thread.createdAt.toISOString(),
});

export const readThread = async (call: Call, id: string): Promise<ContactRequest> =>
  toContactRequest(
    call,
    await selectThreads(call, call.viewer.id, ownThread(call, id)).then(found),
  );

/** Tells both parties how the request stands now. Call it after the change is committed. */
export async function announceRequest(scope: Scope, id: string): Promise<void> {
  const request = eq(contactRequests.id, id);
  const [thread] = await scope.db.select().from(contactRequests).where(request);
  for (const partyId of thread ? [thread.studentId, thread.teacherId] : []) {
    const [row] = await selectThreads(scope, partyId, request);
    if (row) scope.io.to(userRoom(partyId)).emit("request:update", toContactRequest(scope, row));
  }
}
