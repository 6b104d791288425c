import type { LikeState } from "@gunbegun/domain/api/feed";
import { and, eq, inArray, sql } from "drizzle-orm";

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
    await countLikes(call, [postId], 1);
    await notify(call, { userId: authorId, kind: "like", actorId: viewer.id, postId });
    if (authorId !== viewer.id) {
      await awardCapped(call, { userId: authorId, kind: "like", postId, otherId: viewer.id });
    }
    return { liked: true, likeCount: likeCount + 1 };
  });

export const unlike = (call: Call, postId: string): Promise<LikeState> =>
  write(call, async (call) => {
    const { likeCount } = await lockOpenPost(call, postId);
    const removed = await removeLikes(call, call.viewer.id, [postId]);
    return { liked: false, likeCount: likeCount - removed };
  });

/** Takes back the user's likes of these posts, and says how many there were. */
export async function removeLikes(scope: Scope, userId: string, postIds: string[]) {
  const { db } = scope;
  await lockPosts(scope, inArray(posts.id, postIds));
  const removed = await db
    .delete(likes)
    .where(and(eq(likes.userId, userId), inArray(likes.postId, postIds)))
    .returning({ postId: likes.postId });
  const ids = removed.map(({ postId }) => postId);
  if (ids.length === 0) return 0;
  await countLikes(scope, ids, -1);
  await db
    .delete(activities)
    .where(
      and(
        inArray(activities.postId, ids),
        eq(activities.actorId, userId),
        eq(activities.kind, "like"),
      ),
    );
  await revoke(scope, and(inArray(pointEntries.postId, ids), eq(pointEntries.otherId, userId)));
  return ids.length;
}

const countLikes = ({ db }: Scope, postIds: string[], change: number) =>
  db
    .update(posts)
    .set({ likeCount: sql`${posts.likeCount} + ${change}` })
    .where(inArray(posts.id, postIds));
