import { and, eq, inArray, or, type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

import { perDatabase } from "../../db/per-database";
import {
  accessTokens,
  accounts,
  activities,
  comments,
  contactRequests,
  friendships,
  likes,
  messages,
  pointEntries,
  posts,
  rateLimits,
  refreshTokens,
  reports,
  sessions,
  signInCodes,
} from "../../db/schema";
import { sha256 } from "../../hash";
import { announce, announceToFriends } from "../../notify/announce";
import { userRoom } from "../../notify/rooms";
import type { Scope } from "../../scope";
import { deleteInSteps, inSteps, STEP } from "../../writes/steps";
import { transact } from "../../writes/transaction";
import { isParty } from "../chat/thread";
import { leaveCircle } from "../circle/check-ins";
import { removeComments } from "../feed/comments";
import { removeLikes } from "../feed/likes";
import { removePosts } from "../feed/posts";
import {
  dropKeptContext,
  keepEvidence,
  leaveKeptEvidence,
  rememberSuspension,
} from "../moderation/after-deletion";

import { rememberDeletion } from "./deleted-ids";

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
  const running = runningOn(scope.db);
  for (const account of begun) {
    const { id } = account;
    if (!running.has(id))
      running.set(
        id,
        runSteps(scope, account).finally(() => running.delete(id)),
      );
    await running.get(id);
  }
}

/** A retry, or the sweep, waits for a long deletion in this process and does not double its load. */
const runningOn = perDatabase(() => new Map<string, Promise<void>>());

async function runSteps(scope: Scope, account: Account): Promise<void> {
  for (const step of STEPS) await step(scope, account);
}

/** The next few of a column's values. Counts and points follow each, so a step takes few. */
async function nextIds({ db }: Scope, column: PgColumn, condition: SQL): Promise<string[]> {
  const rows = await db
    .select({ id: sql<string>`${column}` })
    .from(column.table)
    .where(condition)
    .limit(STEP.counted);
  return rows.map(({ id }) => id);
}

const removeInSteps = (
  scope: Scope,
  column: PgColumn,
  condition: SQL,
  remove: (scope: Scope, ids: string[]) => Promise<unknown>,
) =>
  inSteps(scope, async (scope) => {
    const ids = await nextIds(scope, column, condition);
    if (ids.length > 0) await remove(scope, ids);
    return ids;
  });

/** What hangs on a post goes before it, since a cascade would take it all in one long step. */
const deletePosts: Step = async (scope, { id }) => {
  const next = () => nextIds(scope, posts.id, eq(posts.authorId, id));
  await deleteInSteps(scope, pointEntries, eq(pointEntries.userId, id));
  await deleteInSteps(scope, activities, eq(activities.userId, id));
  for (let ids = await next(); ids.length > 0; ids = await next()) {
    await deleteInSteps(scope, likes, inArray(likes.postId, ids));
    await deleteInSteps(scope, activities, inArray(activities.postId, ids));
    await removeInSteps(scope, comments.id, inArray(comments.postId, ids), removeComments);
    await removeInSteps(scope, posts.id, inArray(posts.id, ids), removePosts);
  }
};

const deleteComments: Step = (scope, { id }) =>
  removeInSteps(scope, comments.id, eq(comments.authorId, id), removeComments);

const deleteLikes: Step = (scope, { id }) =>
  removeInSteps(scope, likes.postId, eq(likes.userId, id), (scope, postIds) =>
    removeLikes(scope, id, postIds),
  );

const deleteReports: Step = (scope, { id }) =>
  deleteInSteps(scope, reports, eq(reports.authorId, id));

/** A friend keeps the points that the friendship gave, as after any other parting. */
const deleteFriendships: Step = ({ db }, { id }) =>
  db.delete(friendships).where(or(eq(friendships.fromId, id), eq(friendships.toId, id)));

/** With both sides' messages. */
const deleteThreads: Step = async (scope, { id }) => {
  const own = isParty(id);
  for (const thread of await scope.db.select().from(contactRequests).where(own)) {
    await deleteInSteps(scope, messages, eq(messages.requestId, thread.id));
  }
  const threads = await scope.db.delete(contactRequests).where(own).returning();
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
  keepEvidence,
  dropKeptContext,
  deleteThreads,
  deleteReports,
  leaveKeptEvidence,
  rememberSuspension,
  rememberDeletion,
  deleteSignIn,
];
