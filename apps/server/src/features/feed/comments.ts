import type { Comment } from "@gunbegun/domain/api/feed";
import { and, eq, inArray, not, type SQL, sql } from "drizzle-orm";

import { personColumns, toPerson } from "../../access/person";
import { notBlocked } from "../../access/relations";
import { award, awardCapped, revoke, withhold } from "../../counts/points";
import { comments, pointEntries, posts, users } from "../../db/schema";
import { ApiError, found } from "../../http/api-error";
import { after, type Cursor, PAGE_AND_ONE, toPage } from "../../http/paging";
import { notify } from "../../notify/activity";
import { flagForSupport } from "../../notify/moderators";
import type { Call, Scope } from "../../scope";
import { createOnce } from "../../writes/idempotency";
import { spend } from "../../writes/rate-limit";
import { write } from "../../writes/transaction";

import { lockOpenPost, lockPosts, supportFor } from "./post-view";
import { readPost } from "./posts";

const selectComments = ({ db }: Scope, condition: SQL | undefined) =>
  db
    .select({ comment: comments, seq: comments.seq, author: personColumns(users) })
    .from(comments)
    .innerJoin(users, eq(users.id, comments.authorId))
    .where(condition);

type CommentRow = Awaited<ReturnType<typeof selectComments>>[number];

const toComment = ({ comment, author }: CommentRow): Comment => ({
  id: comment.id,
  postId: comment.postId,
  authorId: comment.authorId,
  author: toPerson(author),
  text: comment.text,
  hidden: comment.hidden,
  createdAt: comment.createdAt.toISOString(),
});

const readableComment = ({ viewer }: Call) =>
  and(
    notBlocked(viewer.id, comments.authorId),
    viewer.role === "moderator" ? undefined : not(comments.hidden),
  );

export async function listComments(call: Call, postId: string, cursor: Cursor) {
  await readPost(call, postId);
  const rows = await selectComments(
    call,
    and(eq(comments.postId, postId), readableComment(call), after(comments.seq, cursor)),
  )
    .orderBy(comments.seq)
    .limit(PAGE_AND_ONE);
  return toPage(rows, toComment);
}

export async function readComment(call: Call, id: string): Promise<Comment> {
  const row = await selectComments(call, and(eq(comments.id, id), readableComment(call))).then(
    found,
  );
  await readPost(call, row.comment.postId);
  return toComment(row);
}

export async function createComment(call: Call, postId: string, text: string): Promise<Comment> {
  const id = await createOnce(call, (call) => insertComment(call, postId, text));
  const row = await selectComments(call, eq(comments.id, id)).then(found);
  return { ...toComment(row), ...supportFor(text) };
}

async function insertComment(call: Call, postId: string, text: string): Promise<string> {
  const { db, now, viewer } = call;
  const post = await lockOpenPost(call, postId);
  await spend(call, "comment_limit", viewer.id);
  const { id } = await db
    .insert(comments)
    .values({ postId, authorId: viewer.id, text, createdAt: new Date(now) })
    .returning()
    .then(found);
  const about = { kind: "comment", postId, commentId: id } as const;
  await countComments(call, postId, 1);
  await notify(call, { ...about, userId: post.authorId, actorId: viewer.id });
  await (post.authorId === viewer.id ? awardCapped : award)(call, { ...about, userId: viewer.id });
  await flagForSupport(call, "comment", id, text);
  return id;
}

export const deleteOwnComment = (call: Call, id: string) =>
  write(call, async (call) => {
    const own = and(eq(comments.id, id), eq(comments.authorId, call.viewer.id));
    if (await call.db.$count(comments, own)) return removeComment(call, id);
    await readComment(call, id);
    throw new ApiError("forbidden");
  });

export async function removeComment(scope: Scope, id: string): Promise<void> {
  await lockPostOf(scope, id);
  await revoke(scope, eq(pointEntries.commentId, id));
  const [removed] = await scope.db.delete(comments).where(eq(comments.id, id)).returning();
  if (removed && !removed.hidden) await countComments(scope, removed.postId, -1);
}

export async function setCommentHidden(scope: Scope, id: string, hidden: boolean): Promise<void> {
  await lockPostOf(scope, id);
  const [changed] = await scope.db
    .update(comments)
    .set({ hidden })
    .where(and(eq(comments.id, id), eq(comments.hidden, !hidden)))
    .returning();
  if (!changed) return;
  await countComments(scope, changed.postId, hidden ? -1 : 1);
  await withhold(scope, eq(pointEntries.commentId, id), hidden);
}

function lockPostOf(scope: Scope, commentId: string) {
  const postId = scope.db
    .select({ id: comments.postId })
    .from(comments)
    .where(eq(comments.id, commentId));
  return lockPosts(scope, inArray(posts.id, postId));
}

const countComments = ({ db }: Scope, postId: string, change: number) =>
  db
    .update(posts)
    .set({ commentCount: sql`${posts.commentCount} + ${change}` })
    .where(eq(posts.id, postId));
