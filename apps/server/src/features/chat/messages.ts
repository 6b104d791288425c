import { randomUUID } from "node:crypto";

import type { Message, NewMessage } from "@gunbegun/domain/api/chat";
import type { Page } from "@gunbegun/domain/api/fields";
import { MESSAGE_PAGE_SIZE } from "@gunbegun/domain/community";
import { and, desc, eq, sql } from "drizzle-orm";

import { activeTeacher } from "../../access/relations";
import { contactRequests, messages, users } from "../../db/schema";
import { ApiError, found } from "../../http/api-error";
import { before, type Cursor, toPage } from "../../http/paging";
import { queueIfNeeded } from "../../notify/moderators";
import { userRoom } from "../../notify/rooms";
import type { Call } from "../../scope";
import { spend } from "../../writes/rate-limit";
import { write } from "../../writes/transaction";
import { supportFor } from "../feed/post-view";

import { lockThread, ownThread, type Thread, toMessage } from "./thread";

export async function listMessages(
  call: Call,
  requestId: string,
  cursor: Cursor,
): Promise<Page<Message>> {
  await call.db.select().from(contactRequests).where(ownThread(call, requestId)).then(found);
  const rows = await call.db
    .select()
    .from(messages)
    .where(and(eq(messages.requestId, requestId), before(messages.seq, cursor)))
    .orderBy(desc(messages.seq))
    .limit(MESSAGE_PAGE_SIZE + 1);
  const { items, nextCursor } = toPage(rows, toMessage, MESSAGE_PAGE_SIZE);
  return { items: items.toReversed(), nextCursor };
}

/** Saved first and announced after, so what was acknowledged or announced is never lost. */
export async function sendMessage(call: Call, draft: NewMessage): Promise<Message> {
  const { requestId, text, clientId = randomUUID() } = draft;
  const { message, audience } = await write(call, async (call) => {
    const thread = await lockThread(call, requestId);
    const earlier = await findSent(call, requestId, clientId);
    if (earlier && earlier.text !== text) throw new ApiError("key_reused");
    if (earlier) return { message: toMessage(earlier), audience: [] };
    const saved = await append(call, thread, clientId, text);
    await queueIfNeeded(
      call,
      { targetType: "message", targetId: saved.id, text },
      { inThread: true },
    );
    return { message: toMessage(saved), audience: [thread.studentId, thread.teacherId] };
  });
  // With no room named, Socket.IO would send to everyone.
  if (audience.length > 0) call.io.to(audience.map(userRoom)).emit("message:new", message);
  return { ...message, ...supportFor(text) };
}

async function findSent({ db, viewer }: Call, requestId: string, clientId: string) {
  const [message] = await db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.senderId, viewer.id),
        eq(messages.requestId, requestId),
        eq(messages.clientId, clientId),
      ),
    );
  return message;
}

async function append(call: Call, thread: Thread, clientId: string, text: string) {
  const { db, now, viewer } = call;
  const isOpen =
    thread.state === "accepted" &&
    (await db.$count(users, and(eq(users.id, thread.teacherId), activeTeacher()))) > 0;
  if (!isOpen) throw new ApiError("thread_closed");
  await spend(call, "message_limit", viewer.id);
  const seq = thread.lastMessageSeq + 1;
  await db
    .update(contactRequests)
    .set({ lastMessageSeq: seq, seq: sql`default` })
    .where(eq(contactRequests.id, thread.id));
  return db
    .insert(messages)
    .values({
      requestId: thread.id,
      seq,
      senderId: viewer.id,
      clientId,
      text,
      createdAt: new Date(now),
    })
    .returning()
    .then(found);
}
