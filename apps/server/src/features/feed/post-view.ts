import type { Post } from "@gunbegun/domain/api/feed";
import { mentionsSelfHarm } from "@gunbegun/domain/safety/self-harm";
import { and, eq, inArray, type SQL, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import { likes, posts, users } from "../../db/schema";
import { found } from "../../http/api-error";
import type { Call, Scope } from "../../scope";
import { openTracks } from "../auth/permissions";
import { personColumns, toPerson } from "../people/person";
import { notBlocked, type Reader, type UserKey } from "../people/relations";
import { outdateScores } from "../teachers/scores";

export const authors = alias(users, "authors");

// Not EXISTS, which PostgreSQL may answer by first reading every like that the viewer ever gave.
export const likedBy = (viewer: UserKey) => sql<boolean>`(
  select true from ${likes} where ${likes.userId} = ${viewer} and ${likes.postId} = ${posts.id}
) is not null`;

export const isVisible = eq(posts.visibility, "visible");

/** On one of the viewer's tracks, by someone they may see. Hidden or not. */
export const inReach = (call: Call) =>
  and(inArray(posts.track, openTracks(call)), notBlocked(call.viewer.id, posts.authorId));

export const readable = (call: Call) =>
  and(inReach(call), call.viewer.role === "moderator" ? undefined : isVisible);

export const selectPosts = ({ db, viewer }: Reader, condition: SQL | undefined) =>
  db
    .select({
      post: posts,
      seq: posts.seq,
      author: personColumns(authors),
      liked: likedBy(viewer.id),
    })
    .from(posts)
    .innerJoin(authors, eq(authors.id, posts.authorId))
    .where(condition);

type PostRow = Awaited<ReturnType<typeof selectPosts>>[number];

export const toPost = ({ post, author, liked }: Omit<PostRow, "seq">): Post => ({
  id: post.id,
  authorId: post.authorId,
  author: toPerson(author),
  track: post.track,
  text: post.text,
  quoteId: post.quoteId,
  likeCount: post.likeCount,
  commentCount: post.commentCount,
  liked,
  hidden: post.visibility !== "visible",
  underReview: post.visibility === "under_review",
  createdAt: post.createdAt.toISOString(),
});

/** For its author, who learns that a post is hidden but cannot read it either. */
export function toOwnPost(row: PostRow): Post {
  const post = toPost(row);
  return { ...post, text: post.hidden ? "" : post.text, ...supportFor(post.text) };
}

/** Spread into what goes back to a text's own author. */
export const supportFor = (text: string) => (mentionsSelfHarm(text) ? { needsSupport: true } : {});

/** Whatever changes a post, or its likes, comments or points, begins here. */
export async function lockPosts(scope: Scope, condition: SQL | undefined) {
  const locked = await scope.db.select().from(posts).where(condition).for("no key update");
  await outdateScores(scope, locked);
  return locked;
}

/** A post that the viewer may like or comment on. */
export const lockOpenPost = (call: Call, id: string) =>
  lockPosts(call, and(eq(posts.id, id), inReach(call), isVisible)).then(found);
