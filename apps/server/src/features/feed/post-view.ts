import type { Post } from "@gunbegun/domain/api/feed";
import { mentionsSelfHarm } from "@gunbegun/domain/safety/self-harm";
import { and, eq, type SQL, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import { personColumns, toPerson } from "../../access/person";
import { isVisible, readable } from "../../access/posts";
import { notBlocked, type Reader, type UserKey } from "../../access/relations";
import { outdateScores } from "../../counts/teacher-scores";
import { likes, posts, users } from "../../db/schema";
import { found } from "../../http/api-error";
import type { Call, Scope } from "../../scope";

export const authors = alias(users, "authors");

// Not EXISTS, which PostgreSQL may answer by first reading every like that the viewer ever gave.
export const likedBy = (viewer: UserKey) => sql<boolean>`(
  select true from ${likes} where ${likes.userId} = ${viewer} and ${likes.postId} = ${posts.id}
) is not null`;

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

export type PostRow = Awaited<ReturnType<typeof selectPosts>>[number];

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
  const locked = await scope.db
    .select()
    .from(posts)
    .where(condition)
    .orderBy(posts.id)
    .for("no key update");
  await outdateScores(scope, locked);
  return locked;
}

/** A post that the viewer may like or comment on. That is contact, so a block stops a moderator too. */
export const lockOpenPost = (call: Call, id: string) =>
  lockPosts(
    call,
    and(eq(posts.id, id), readable(call), isVisible, notBlocked(call.viewer.id, posts.authorId)),
  ).then(found);
