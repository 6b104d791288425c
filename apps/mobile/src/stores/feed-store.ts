import { postSchema, type Post } from "@gunbegun/domain/api/feed";
import { badgeSchema, type Badge } from "@gunbegun/domain/people/points";
import type { Track } from "@gunbegun/domain/tracks";
import * as z from "zod/mini";
import { create } from "zustand";

import { createShelf } from "./shelf";

/** Where the unsent post is kept among the drafts. */
export const POST_DRAFT = "post";

export const rulesReadShelf = createShelf({
  name: "rules-read",
  schema: z.boolean(),
  empty: false,
});

/** The last rank that was celebrated, in case the server could not be told. */
export const celebratedShelf = createShelf<Badge | null>({
  name: "celebrated",
  schema: z.nullable(badgeSchema),
  empty: null,
  cache: true,
});

/** The first page of each track's feed, for reading without a connection. */
export const savedFeedShelf = createShelf<Post[]>({
  name: "saved-feed",
  schema: z.array(postSchema),
  empty: [],
  cache: true,
});

/** The feed that a teacher or moderator switched to. `owner` ties it to an account and its track. */
export const useTrackChoice = create<{ owner?: string; track?: Track }>(() => ({}));
