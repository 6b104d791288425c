import type { LikeState } from "@gunbegun/domain/api/feed";
import { and, eq, sql } from "drizzle-orm";

import { awardCapped, revoke } from "../../counts/points";
import { activities, likes, pointEntries, posts } from "../../db/schema";
import { notify } from "../../notify/activity";
import type { Call, Scope } from "../../scope";
import { spend } from "../../writes/rate-limit";
import { write } from "../../writes/transaction";

import { lockOpenPost, lockPosts } from "./post-view";

export const like = (call: Call, id: string): Promise<LikeState> =>
  write(call, async (call) => {
    const { db, now, viewer } = call;
    const { id: postId, authorId, likeCount } = await lockOpenPost(call, id);
    const [added] = await db
      .insert(likes)
      .values({ userId: viewer.id, postId, createdAt: new Date(now) })
      .onConflictDoNothing()
      .returning();
    if (!added) return { liked: true, likeCount };
    await spend(call, "like_limit", viewer.id);
    await countLikes(call, postId, 1);
    await notify(call, { userId: authorId, kind: "like", actorId: viewer.id, postId });
    if (authorId !== viewer.id) {
      await awardCapped(call, { userId: authorId, kind: "like", postId, otherId: viewer.id });
    }
    return { liked: true, likeCount: likeCount + 1 };
  });

export const unlike = (call: Call, postId: string): Promise<LikeState> =>
  write(call, async (call) => {
    const { likeCount } = await lockOpenPost(call, postId);
    const removed = await removeLike(call, postId, call.viewer.id);
    return { liked: false, likeCount: removed ? likeCount - 1 : likeCount };
  });

/** Says whether there was a like to remove. */
export async function removeLike(scope: Scope, postId: string, userId: string): Promise<boolean> {
  const { db } = scope;
  await lockPosts(scope, eq(posts.id, postId));
  const [removed] = await db
    .delete(likes)
    .where(and(eq(likes.userId, userId), eq(likes.postId, postId)))
    .returning();
  if (!removed) return false;
  await countLikes(scope, postId, -1);
  await db
    .delete(activities)
    .where(
      and(
        eq(activities.postId, postId),
        eq(activities.actorId, userId),
        eq(activities.kind, "like"),
      ),
    );
  await revoke(scope, and(eq(pointEntries.postId, postId), eq(pointEntries.otherId, userId)));
  return true;
}

const countLikes = ({ db }: Scope, postId: string, change: number) =>
  db
    .update(posts)
    .set({ likeCount: sql`${posts.likeCount} + ${change}` })
    .where(eq(posts.id, postId));
