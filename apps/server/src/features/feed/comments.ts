import type { Comment } from "@gunbegun/domain/api/feed";
import { and, desc, eq, inArray, not, or, type SQL, sql } from "drizzle-orm";

import { personColumns, toPerson } from "../../access/person";
import { readable } from "../../access/posts";
import { notBlocked } from "../../access/relations";
import { award, awardCapped, revoke, withhold } from "../../counts/points";
import { comments, pointEntries, posts, users } from "../../db/schema";
import { ApiError, found } from "../../http/api-error";
import { after, type Cursor, PAGE_AND_ONE, toPage } from "../../http/paging";
import { notify } from "../../notify/activity";
import { queueIfNeeded } from "../../notify/moderators";
import type { Call, Scope } from "../../scope";
import { createOnce } from "../../writes/idempotency";
import { spend } from "../../writes/rate-limit";
import { write } from "../../writes/transaction";

import { lockOpenPost, lockPosts, supportFor } from "./post-view";
import { readPost } from "./posts";

/** Someone whose last comment is further back than this has left the conversation. */
const CONVERSATION_LENGTH = 30;

const selectComments = ({ db }: Scope, condition: SQL | undefined) =>
  db
    .select({ comment: comments, seq: comments.seq, author: personColumns(users) })
    .from(comments)
    .innerJoin(users, eq(users.id, comments.authorId))
    .innerJoin(posts, eq(posts.id, comments.postId))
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

/** No block hides a comment from the post's author, who has to be able to report and remove it. */
function readableComment({ viewer }: Call) {
  if (viewer.role === "moderator") return undefined;
  return and(
    not(comments.hidden),
    or(eq(posts.authorId, viewer.id), notBlocked(viewer.id, comments.authorId)),
  );
}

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
  await tellOfComment(call, post, id);
  await (post.authorId === viewer.id ? awardCapped : award)(call, { ...about, userId: viewer.id });
  await queueIfNeeded(call, { targetType: "comment", targetId: id, text });
  return id;
}

/** The post's author hears of a comment, and so do those who have commented before. */
async function tellOfComment(
  call: Call,
  post: { id: string; authorId: string },
  commentId: string,
) {
  const earlier = await call.db
    .select({ authorId: comments.authorId })
    .from(comments)
    .where(and(eq(comments.postId, post.id), not(comments.hidden)))
    .orderBy(desc(comments.seq))
    .limit(CONVERSATION_LENGTH);
  const listeners = new Set([post, ...earlier].map(({ authorId }) => authorId));
  await notify(
    call,
    ...[...listeners].map((userId) => ({
      userId,
      kind: userId === post.authorId ? ("comment" as const) : ("reply" as const),
      actorId: call.viewer.id,
      postId: post.id,
      commentId,
    })),
  );
}

export const deleteComment = (call: Call, id: string) =>
  write(call, async (call) => {
    const find = (condition: SQL | undefined) =>
      selectComments(call, and(eq(comments.id, id), condition));
    const { viewer } = call;
    const [own] = await find(or(eq(comments.authorId, viewer.id), eq(posts.authorId, viewer.id)));
    if (own) return removeComments(call, [id]);
    await find(and(readable(call), readableComment(call))).then(found);
    throw new ApiError("forbidden");
  });

export async function removeComments(scope: Scope, ids: string[]): Promise<void> {
  await lockPostsOf(scope, ids);
  await revoke(scope, inArray(pointEntries.commentId, ids));
  const removed = await scope.db.delete(comments).where(inArray(comments.id, ids)).returning();
  const counted = removed.filter(({ hidden }) => !hidden).map(({ postId }) => postId);
  for (const postId of new Set(counted)) {
    await countComments(scope, postId, -counted.filter((each) => each === postId).length);
  }
}

export async function setCommentHidden(scope: Scope, id: string, hidden: boolean): Promise<void> {
  await lockPostsOf(scope, [id]);
  const [changed] = await scope.db
    .update(comments)
    .set({ hidden })
    .where(and(eq(comments.id, id), eq(comments.hidden, !hidden)))
    .returning();
  if (!changed) return;
  await countComments(scope, changed.postId, hidden ? -1 : 1);
  await withhold(scope, eq(pointEntries.commentId, id), hidden);
}

function lockPostsOf(scope: Scope, commentIds: string[]) {
  const postIds = scope.db
    .select({ id: comments.postId })
    .from(comments)
    .where(inArray(comments.id, commentIds));
  return lockPosts(scope, inArray(posts.id, postIds));
}

const countComments = ({ db }: Scope, postId: string, change: number) =>
  db
    .update(posts)
    .set({ commentCount: sql`${posts.commentCount} + ${change}` })
    .where(eq(posts.id, postId));
