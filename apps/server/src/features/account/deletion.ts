import { and, eq, inArray, or, type SQL } from "drizzle-orm";

import {
  accessTokens,
  accounts,
  comments,
  contactRequests,
  friendships,
  likes,
  posts,
  rateLimits,
  refreshTokens,
  sessions,
  signInCodes,
} from "../../db/schema";
import { sha256 } from "../../hash";
import { announce, announceToFriends } from "../../notify/announce";
import { userRoom } from "../../notify/rooms";
import type { Scope } from "../../scope";
import { transact } from "../../writes/transaction";
import { leaveCircle } from "../circle/check-ins";
import { removeComment } from "../feed/comments";
import { removeLike } from "../feed/likes";
import { removePost } from "../feed/posts";

type Account = typeof accounts.$inferSelect;
type Step = (scope: Scope, account: Account) => Promise<unknown>;

/** The marker comes first. From then on the account can write nothing, and the sweep finishes. */
export async function deleteAccount(scope: Scope, accountId: string): Promise<void> {
  const account = eq(accounts.id, accountId);
  await scope.db.update(accounts).set({ deleting: true }).where(account);
  scope.io.in(userRoom(accountId)).disconnectSockets(true);
  await finishDeletions(scope, account);
}

/** Finishes the deletions that have begun. Each step can be run again, also by two processes. */
export async function finishDeletions(scope: Scope, among?: SQL): Promise<void> {
  const begun = await scope.db
    .select()
    .from(accounts)
    .where(and(eq(accounts.deleting, true), among));
  for (const account of begun) {
    for (const step of STEPS) await step(scope, account);
  }
}

/** A short transaction for each, so that no busy post stays locked for the whole deletion. */
async function oneByOne(
  scope: Scope,
  rows: PromiseLike<{ id: string }[]>,
  remove: (scope: Scope, id: string) => Promise<unknown>,
): Promise<void> {
  for (const { id } of await rows) await transact(scope, (scope) => remove(scope, id));
}

const deletePosts: Step = (scope, { id }) =>
  oneByOne(
    scope,
    scope.db.select({ id: posts.id }).from(posts).where(eq(posts.authorId, id)),
    removePost,
  );

const deleteComments: Step = (scope, { id }) =>
  oneByOne(
    scope,
    scope.db.select({ id: comments.id }).from(comments).where(eq(comments.authorId, id)),
    removeComment,
  );

const deleteLikes: Step = (scope, { id }) =>
  oneByOne(
    scope,
    scope.db.select({ id: likes.postId }).from(likes).where(eq(likes.userId, id)),
    (scope, postId) => removeLike(scope, postId, id),
  );

/** A friend keeps the points that the friendship gave, as after any other parting. */
const deleteFriendships: Step = ({ db }, { id }) =>
  db.delete(friendships).where(or(eq(friendships.fromId, id), eq(friendships.toId, id)));

/** With both sides' messages. */
const deleteThreads: Step = async (scope, { id }) => {
  const threads = await scope.db
    .delete(contactRequests)
    .where(or(eq(contactRequests.studentId, id), eq(contactRequests.teacherId, id)))
    .returning();
  const parties = threads.flatMap(({ studentId, teacherId }) => [studentId, teacherId]);
  announce(scope, parties, "chat:update");
};

/** First, while there are still friends to tell. */
const leaveToday: Step = async (scope, { id }) => {
  await transact(scope, (scope) => leaveCircle(scope, id));
  await announceToFriends(scope, id);
};

/** The profile and all else that points at it go by cascade. */
const deleteSignIn: Step = (scope, { id, email }) =>
  transact(scope, async ({ db }) => {
    const own = db.select({ id: sessions.id }).from(sessions).where(eq(sessions.accountId, id));
    await db.delete(accessTokens).where(inArray(accessTokens.sessionId, own));
    await db.delete(refreshTokens).where(inArray(refreshTokens.sessionId, own));
    await db.delete(signInCodes).where(eq(signInCodes.addressHash, sha256(email)));
    await db.delete(rateLimits).where(inArray(rateLimits.subject, [id, sha256(email)]));
    await db.delete(accounts).where(eq(accounts.id, id));
  });

const STEPS = [
  leaveToday,
  deletePosts,
  deleteComments,
  deleteLikes,
  deleteFriendships,
  deleteThreads,
  deleteSignIn,
];
