import { randomUUID } from "node:crypto";

import type { Message, NewMessage } from "@gunbegun/domain/api/chat";
import type { Page } from "@gunbegun/domain/api/fields";
import { MESSAGE_PAGE_SIZE } from "@gunbegun/domain/community";
import { and, desc, eq, sql } from "drizzle-orm";

import { activeTeacher } from "../../access/relations";
import { placeholders, prepared } from "../../db/prepared";
import { contactRequests, messages, users } from "../../db/schema";
import { ApiError, found } from "../../http/api-error";
import { before, type Cursor, toPage } from "../../http/paging";
import { toUsers } from "../../notify/announce";
import { queueIfNeeded } from "../../notify/moderators";
import type { Call } from "../../scope";
import { spend } from "../../writes/rate-limit";
import { write } from "../../writes/transaction";
import { supportFor } from "../feed/post-view";

import { lockThread, ownThread, toMessage } from "./thread";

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
  const sending = { requestId, text, clientId, senderId: call.viewer.id };
  const { message, audience } = await write(call, async (call) => {
    const thread = await lockThread(call, requestId);
    const [earlier] = await findSent(call.db, sending);
    if (earlier && earlier.text !== text) throw new ApiError("key_reused");
    if (earlier) return { message: toMessage(earlier), audience: [] };
    const saved = await append(call, sending);
    await queueIfNeeded(
      call,
      { targetType: "message", targetId: saved.id, text },
      { inThread: true },
    );
    return { message: toMessage(saved), audience: [thread.studentId, thread.teacherId] };
  });
  toUsers(call, audience)?.emit("message:new", message);
  return { ...message, ...supportFor(text) };
}

const findSent = prepared("find_sent", (db) => {
  const { senderId, requestId, clientId } = placeholders("senderId", "requestId", "clientId");
  return db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.senderId, senderId),
        eq(messages.requestId, requestId),
        eq(messages.clientId, clientId),
      ),
    );
});

/** Takes the thread's next number and moves it to the top, if its teacher can still be written to. */
const advanceThread = prepared("advance_thread", (db) =>
  db
    .update(contactRequests)
    .set({ lastMessageSeq: sql`${contactRequests.lastMessageSeq} + 1`, seq: sql`default` })
    .from(users)
    .where(
      and(
        eq(contactRequests.id, sql.placeholder("requestId")),
        eq(contactRequests.state, "accepted"),
        eq(users.id, contactRequests.teacherId),
        activeTeacher(),
      ),
    )
    .returning({ seq: contactRequests.lastMessageSeq }),
);

const insertMessage = prepared("insert_message", (db) =>
  db
    .insert(messages)
    .values(placeholders("requestId", "seq", "senderId", "clientId", "text", "createdAt"))
    .returning(),
);

async function append(call: Call, message: Required<NewMessage> & { senderId: string }) {
  const [place] = await advanceThread(call.db, message);
  if (!place) throw new ApiError("thread_closed");
  await spend(call, "message_limit", call.viewer.id);
  const createdAt = new Date(call.now);
  return insertMessage(call.db, { ...message, ...place, createdAt }).then(found);
}
