import * as z from "zod/mini";

import { TEXT_LIMITS } from "../text";
import { trackSchema } from "../tracks";

import { endpoint } from "./endpoint";
import {
  cursorSchema,
  idParams,
  needsSupportSchema,
  pageOf,
  pageQuery,
  personSchema,
  publicText,
} from "./fields";

export const FEED_FILTERS = ["today", "friends"] as const;

export const postSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  author: personSchema,
  track: trackSchema,
  text: z.string(),
  /** The quote whose question the post answers. */
  quoteId: z.nullable(z.int()),
  likeCount: z.int(),
  commentCount: z.int(),
  liked: z.boolean(),
  /** Only moderators get a hidden post, and its author in their own list, with an empty `text`. */
  hidden: z.boolean(),
  /** Hidden by three reports, and waiting for a moderator. */
  underReview: z.boolean(),
  createdAt: z.string(),
  needsSupport: needsSupportSchema,
});

export const commentSchema = z.object({
  id: z.string(),
  postId: z.string(),
  authorId: z.string(),
  author: personSchema,
  text: z.string(),
  /** Only moderators get a hidden comment. */
  hidden: z.boolean(),
  createdAt: z.string(),
  needsSupport: needsSupportSchema,
});

export const likeStateSchema = z.object({ liked: z.boolean(), likeCount: z.int() });

export const newPostSchema = z.object({
  text: publicText(TEXT_LIMITS.post),
  track: z.optional(trackSchema),
  quoteId: z.optional(z.nullable(z.int32())),
});

export const newCommentSchema = z.object({ text: publicText(TEXT_LIMITS.comment) });

export type FeedFilter = (typeof FEED_FILTERS)[number];
export type Post = z.infer<typeof postSchema>;
export type Comment = z.infer<typeof commentSchema>;
export type LikeState = z.infer<typeof likeStateSchema>;
export type NewPost = z.infer<typeof newPostSchema>;

/** Newest first. `today` keeps the answers to today's question; `friends` keeps friends' posts. */
export const getFeed = endpoint({
  method: "GET",
  path: "/feed",
  query: z.object({
    track: z.optional(trackSchema),
    filter: z.optional(z.enum(FEED_FILTERS)),
    cursor: cursorSchema,
  }),
  reply: pageOf(postSchema),
});

export const createPost = endpoint({
  method: "POST",
  path: "/posts",
  body: newPostSchema,
  reply: postSchema,
  status: 201,
});

export const getPost = endpoint({
  method: "GET",
  path: "/posts/:id",
  params: idParams,
  reply: postSchema,
});

export const deletePost = endpoint({ method: "DELETE", path: "/posts/:id", params: idParams });

/** Oldest first. */
export const listComments = endpoint({
  method: "GET",
  path: "/posts/:id/comments",
  params: idParams,
  query: pageQuery,
  reply: pageOf(commentSchema),
});

export const createComment = endpoint({
  method: "POST",
  path: "/posts/:id/comments",
  params: idParams,
  body: newCommentSchema,
  reply: commentSchema,
  status: 201,
});

/** One's own comment, or anyone's on one's own post. */
export const deleteComment = endpoint({
  method: "DELETE",
  path: "/comments/:id",
  params: idParams,
});

export const likePost = endpoint({
  method: "PUT",
  path: "/posts/:id/like",
  params: idParams,
  reply: likeStateSchema,
});

export const unlikePost = endpoint({
  method: "DELETE",
  path: "/posts/:id/like",
  params: idParams,
  reply: likeStateSchema,
});
