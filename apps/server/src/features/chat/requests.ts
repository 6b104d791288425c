import type { ContactRequest, ContactState, NewContactRequest } from "@gunbegun/domain/api/chat";
import { DECLINED_WAIT, MAX_PENDING_CONTACT_REQUESTS } from "@gunbegun/domain/community";
import { and, eq, gt } from "drizzle-orm";

import { contactRequests, users } from "../../db/schema";
import { ApiError, found } from "../../http/api-error";
import { notify } from "../../notify/activity";
import { queueIfNeeded } from "../../notify/moderators";
import type { Call, Records } from "../../scope";
import { createOnce } from "../../writes/idempotency";
import { spend } from "../../writes/rate-limit";
import { lockPair, write } from "../../writes/transaction";
import { supportFor } from "../feed/post-view";
import { availableTeacher } from "../teachers/teachers";

import {
  announceRequest,
  isLive,
  isPending,
  liveThreadWith,
  lockThread,
  ownThreads,
  readThread,
  stateOf,
  type Thread,
  threadsWith,
} from "./thread";

export async function sendContactRequest(
  call: Call,
  request: NewContactRequest,
): Promise<ContactRequest> {
  const id = await createOnce(call, (call) => insertRequest(call, request));
  await announceRequest(call, id);
  return { ...(await readThread(call, id)), ...supportFor(request.note) };
}

async function insertRequest(call: Call, { teacherId, note }: NewContactRequest): Promise<string> {
  const { db, now, viewer } = call;
  await lockPair(call, teacherId);
  await checkMayAsk(call, teacherId);
  await spend(call, "contact_request_limit", viewer.id);
  const { id } = await db
    .insert(contactRequests)
    .values({
      studentId: viewer.id,
      teacherId,
      track: viewer.track,
      note,
      state: "pending",
      createdAt: new Date(now),
    })
    .returning()
    .then(found);
  await notify(call, {
    userId: teacherId,
    kind: "contact_request",
    actorId: viewer.id,
    requestId: id,
  });
  await queueIfNeeded(
    call,
    { targetType: "user", targetId: viewer.id, text: note },
    { inThread: true },
  );
  return id;
}

async function checkMayAsk(call: Call, teacherId: string): Promise<void> {
  const { db, now, viewer } = call;
  if (viewer.role !== "student") throw new ApiError("forbidden");
  const teacher = await db
    .select()
    .from(users)
    .where(and(eq(users.id, teacherId), availableTeacher(call, viewer.track)))
    // So that a suspension at this moment finds the request, and closes it.
    .for("share")
    .then(found);
  if (!teacher.acceptsContact) throw new ApiError("contact_not_accepted");
  const pending = and(eq(contactRequests.studentId, viewer.id), ownThreads(call), isPending(call));
  if ((await db.$count(contactRequests, pending)) >= MAX_PENDING_CONTACT_REQUESTS) {
    throw new ApiError("contact_limit");
  }
  if (await db.$count(contactRequests, liveThreadWith(call, teacherId))) {
    throw new ApiError("contact_exists");
  }
  const declinedOfLate = gt(contactRequests.declinedAt, new Date(now - DECLINED_WAIT));
  if (await db.$count(contactRequests, and(threadsWith(call, teacherId), declinedOfLate))) {
    throw new ApiError("recently_declined");
  }
}

const setState = ({ db, now }: Call, id: string, state: ContactState) =>
  db
    .update(contactRequests)
    .set({ state, declinedAt: state === "declined" ? new Date(now) : null })
    .where(eq(contactRequests.id, id));

async function changeThread(
  call: Call,
  id: string,
  change: (call: Call, thread: Thread) => Promise<unknown>,
) {
  await write(call, async (call) => change(call, await lockThread(call, id)));
  await announceRequest(call, id);
  return readThread(call, id);
}

export const answerContactRequest = (call: Call, id: string, answer: "accepted" | "declined") =>
  changeThread(call, id, async (call, thread) => {
    const { studentId, teacherId } = thread;
    if (teacherId !== call.viewer.id) throw new ApiError("forbidden");
    if (thread.state === answer) return;
    if (stateOf(call, thread) !== "pending") throw new ApiError("already_settled");
    await setState(call, id, answer);
    await notify(call, {
      userId: studentId,
      kind: `contact_${answer}`,
      actorId: teacherId,
      requestId: id,
    });
  });

export const closeContactRequest = (call: Call, id: string) => changeThread(call, id, end);

/** Ends a thread in the way that fits its state and who ends it. One that has ended stays so. */
async function end(call: Call, thread: Thread): Promise<void> {
  const state = stateOf(call, thread);
  if (state === "accepted") await setState(call, thread.id, "closed");
  if (state === "pending") {
    await setState(call, thread.id, thread.studentId === call.viewer.id ? "cancelled" : "declined");
  }
}

/** For a block. Gives the ids to announce once the transaction is committed. */
export async function closeThreadsWith(call: Call, otherId: string): Promise<string[]> {
  const live = await call.db
    .select()
    .from(contactRequests)
    .where(and(threadsWith(call, otherId), isLive(call)))
    .for("no key update");
  for (const thread of live) await end(call, thread);
  return live.map(({ id }) => id);
}

/** For a teacher who is suspended or loses approval. Both sides keep what was written. */
export async function closeTeachersThreads(scope: Records, teacherId: string): Promise<void> {
  await scope.db
    .update(contactRequests)
    .set({ state: "closed" })
    .where(and(eq(contactRequests.teacherId, teacherId), isLive(scope)));
}
