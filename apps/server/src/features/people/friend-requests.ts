import type { FriendRequest, NewFriendRequest } from "@gunbegun/domain/api/people";
import { DECLINED_WAIT, mayAskToBeFriends } from "@gunbegun/domain/community";
import { and, desc, eq, type SQL } from "drizzle-orm";

import { openTracks } from "../../access/permissions";
import { personColumns, toPerson } from "../../access/person";
import { friendshipBetween, notBlocked, onTracks } from "../../access/relations";
import { award } from "../../counts/points";
import { friendships, pointEntries, users } from "../../db/schema";
import { ApiError, found } from "../../http/api-error";
import { before, type Cursor, PAGE_AND_ONE, toPage } from "../../http/paging";
import { notify } from "../../notify/activity";
import type { Asker, Call } from "../../scope";
import { createOnce } from "../../writes/idempotency";
import { spend } from "../../writes/rate-limit";
import { lockPair, write } from "../../writes/transaction";

import { involvesViewer, otherSide } from "./friends";
import { isWaitingRequest } from "./waiting-request";

type Friendship = typeof friendships.$inferSelect;

const selectRequests = (call: Call, condition: SQL | undefined) =>
  call.db
    .select({ request: friendships, seq: friendships.seq, person: personColumns(users) })
    .from(friendships)
    .innerJoin(users, otherSide(call))
    .where(and(involvesViewer(call), condition));

type RequestRow = Awaited<ReturnType<typeof selectRequests>>[number];

const toRequest = ({ request, person }: RequestRow): FriendRequest => ({
  id: request.id,
  fromId: request.fromId,
  toId: request.toId,
  person: toPerson(person),
  state: request.state,
  createdAt: request.createdAt.toISOString(),
});

const readRequest = async (call: Call, id: string) =>
  toRequest(await selectRequests(call, eq(friendships.id, id)).then(found));

export async function listFriendRequests(call: Call, cursor: Cursor) {
  const rows = await selectRequests(call, and(isWaitingRequest, before(friendships.seq, cursor)))
    .orderBy(desc(friendships.seq))
    .limit(PAGE_AND_ONE);
  return toPage(rows, toRequest);
}

export const friendRequestCount = ({ db, viewer }: Asker) =>
  db.$count(friendships, and(eq(friendships.toId, viewer.id), isWaitingRequest));

export async function sendFriendRequest(call: Call, to: NewFriendRequest): Promise<FriendRequest> {
  const id = await createOnce(call, async (call) => {
    await spend(call, "friend_request_limit", call.viewer.id);
    const otherId = await findRecipient(call, to);
    return otherId && ask(call, otherId);
  });
  if (!id) throw new ApiError("code" in to ? "friend_code_unknown" : "not_found");
  return readRequest(call, id);
}

/** A miss is returned, not thrown, so that a wrong guess at a code counts towards the limit. */
async function findRecipient(call: Call, to: NewFriendRequest): Promise<string | undefined> {
  const { db, viewer } = call;
  const named = "code" in to ? eq(users.friendCode, to.code) : eq(users.id, to.toId);
  const reachable = and(named, onTracks(openTracks(call)), notBlocked(viewer.id, users.id));
  const [recipient] = await db.select({ id: users.id }).from(users).where(reachable);
  if (!recipient) return undefined;
  if (recipient.id === viewer.id) throw new ApiError("own_friend_code");
  await lockPair(call, recipient.id);
  // Once more, since a block may have come in while this waited for the lock.
  return (await db.$count(users, reachable)) ? recipient.id : undefined;
}

async function ask(call: Call, toId: string): Promise<string> {
  const { db, now, viewer } = call;
  const [earlier] = await db.select().from(friendships).where(friendshipBetween(viewer.id, toId));
  if (earlier?.state === "accepted") throw new ApiError("already_friends");
  if (earlier?.state === "pending" && earlier.toId === viewer.id) {
    await accept(call, earlier);
    return earlier.id;
  }
  const other = await db
    .select(personColumns(users))
    .from(users)
    .where(eq(users.id, toId))
    .then(found);
  if (!mayAskToBeFriends(viewer, toPerson(other))) throw new ApiError("student_asks_first");
  if (earlier?.state === "pending") return earlier.id;
  if (earlier) await forgetDecline(call, earlier);
  const { id } = await db
    .insert(friendships)
    .values({ fromId: viewer.id, toId, state: "pending", createdAt: new Date(now) })
    .returning()
    .then(found);
  await notify(call, {
    userId: toId,
    kind: "friend_request",
    actorId: viewer.id,
    friendshipId: id,
  });
  return id;
}

/** The one who declined may change their mind at once. The one who asked has to wait. */
async function forgetDecline({ db, now, viewer }: Call, { id, fromId, answeredAt }: Friendship) {
  const recent = answeredAt !== null && now - answeredAt.getTime() < DECLINED_WAIT;
  if (recent && fromId === viewer.id) throw new ApiError("recently_declined");
  await db.delete(friendships).where(eq(friendships.id, id));
}

export const answerFriendRequest = (call: Call, id: string, answer: "accepted" | "declined") =>
  write(call, async (call) => {
    const received = call.db
      .select()
      .from(friendships)
      .where(and(eq(friendships.id, id), eq(friendships.toId, call.viewer.id)));
    await lockPair(call, found(await received).fromId);
    const request = found(await received);
    if (request.state === "pending")
      await (answer === "accepted" ? acceptIfAllowed : decline)(call, request);
    else if (request.state !== answer) throw new ApiError("already_settled");
    return readRequest(call, id);
  });

const settle = ({ db, now }: Call, id: string, state: Friendship["state"]) =>
  db
    .update(friendships)
    .set({ state, answeredAt: new Date(now) })
    .where(eq(friendships.id, id));

const decline = (call: Call, { id }: Friendship) => settle(call, id, "declined");

async function acceptIfAllowed(call: Call, request: Friendship): Promise<void> {
  const waiting = and(eq(friendships.id, request.id), isWaitingRequest);
  if (!(await call.db.$count(friendships, waiting))) throw new ApiError("student_asks_first");
  await accept(call, request);
}

async function accept(call: Call, { id, fromId, toId }: Friendship): Promise<void> {
  const kind = "friendship";
  await settle(call, id, "accepted");
  await notify(call, { userId: fromId, kind: "friend_accepted", actorId: toId, friendshipId: id });
  const rewarded = await call.db.$count(
    pointEntries,
    and(
      eq(pointEntries.otherId, toId),
      eq(pointEntries.userId, fromId),
      eq(pointEntries.kind, kind),
    ),
  );
  if (rewarded) return;
  await award(
    call,
    { kind, userId: fromId, otherId: toId },
    { kind, userId: toId, otherId: fromId },
  );
}
