import type { NewPost, Post } from "@gunbegun/domain/api/feed";
import { dayAt } from "@gunbegun/domain/days";
import { quoteFor } from "@gunbegun/domain/quote/quote";
import { and, desc, eq, inArray, type SQL } from "drizzle-orm";

import { chooseTrack } from "../../access/permissions";
import { readable } from "../../access/posts";
import { countAnswer } from "../../counts/circle-totals";
import { award, revoke } from "../../counts/points";
import { pointEntries, posts } from "../../db/schema";
import { ApiError, found } from "../../http/api-error";
import { before, type Cursor, PAGE_AND_ONE, toPage } from "../../http/paging";
import { invalidInput } from "../../http/refusals";
import { queueIfNeeded } from "../../notify/moderators";
import type { Call, Scope } from "../../scope";
import { createOnce } from "../../writes/idempotency";
import { spend } from "../../writes/rate-limit";
import { write } from "../../writes/transaction";

import { lockPosts, selectPosts, toOwnPost, toPost } from "./post-view";

export async function createPost(call: Call, draft: NewPost): Promise<Post> {
  const id = await createOnce(call, (call) => insertPost(call, draft));
  return toOwnPost(await selectPosts(call, eq(posts.id, id)).then(found));
}

async function insertPost(call: Call, { text, quoteId, track }: NewPost): Promise<string> {
  const { db, now, viewer } = call;
  const values = {
    authorId: viewer.id,
    track: chooseTrack(call, track),
    text,
    quoteId,
    answerDay: answerDay(call, quoteId ?? null),
    createdAt: new Date(now),
  };
  // The longer wait first, so that someone at both limits is not told to wait 30 seconds.
  await spend(call, "post_daily_limit", viewer.id);
  await spend(call, "post_too_soon", viewer.id);
  const post = await db.insert(posts).values(values).returning().then(found);
  const { id } = post;
  await countAnswer(call, post, 1);
  await award(call, { userId: viewer.id, kind: "post", postId: id });
  await queueIfNeeded(call, { targetType: "post", targetId: id, text });
  return id;
}

/** An answer that is sent after midnight keeps its quote, but is not one of the new day's. */
function answerDay({ content, now }: Scope, quoteId: number | null) {
  if (quoteId === null) return null;
  if (!content.quotes.some(({ id }) => id === quoteId)) {
    throw invalidInput("no quote has this id", "quoteId");
  }
  const today = dayAt(now);
  return quoteFor(content.quotes, today).id === quoteId ? today : null;
}

export const readPost = async (call: Call, id: string): Promise<Post> =>
  toPost(await selectPosts(call, and(eq(posts.id, id), readable(call))).then(found));

export async function listOwnPosts(call: Call, cursor: Cursor) {
  const rows = await selectPosts(
    call,
    and(eq(posts.authorId, call.viewer.id), before(posts.seq, cursor)),
  )
    .orderBy(desc(posts.seq))
    .limit(PAGE_AND_ONE);
  return toPage(rows, toOwnPost);
}

/** One's own post can go wherever it is: hidden, or on a track that one has left. */
export const deleteOwnPost = (call: Call, id: string) =>
  write(call, async (call) => {
    const own = await call.db.$count(
      posts,
      and(eq(posts.id, id), eq(posts.authorId, call.viewer.id)),
    );
    if (own) return removePosts(call, [id]);
    await readPost(call, id);
    throw new ApiError("forbidden");
  });

/** Their likes and comments go with them, and so does every point that any of them gave. */
export async function removePosts(scope: Scope, ids: string[]): Promise<void> {
  for (const post of await lockPosts(scope, inArray(posts.id, ids)))
    await countAnswer(scope, post, -1);
  await revoke(scope, inArray(pointEntries.postId, ids));
  await scope.db.delete(posts).where(inArray(posts.id, ids));
}

type Visibility = Pick<typeof posts.$inferInsert, "visibility" | "cleared">;

/** Gives the post back, if there is one that meets the condition. */
export async function setVisibility(scope: Scope, condition: SQL | undefined, change: Visibility) {
  const [post] = await lockPosts(scope, condition);
  if (!post) return undefined;
  await scope.db.update(posts).set(change).where(eq(posts.id, post.id));
  await countAnswer(scope, post, -1);
  await countAnswer(scope, { ...post, ...change }, 1);
  return post;
}
