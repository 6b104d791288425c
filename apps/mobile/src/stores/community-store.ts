import { postSchema, type Post } from "@gunbegun/domain/api/feed";
import { badgeSchema, type Badge } from "@gunbegun/domain/points";
import * as z from "zod/mini";

import { createShelf } from "./shelf";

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
});

/** The first page of each track's feed, for reading without a connection. */
export const savedFeedShelf = createShelf<Post[]>({
  name: "saved-feed",
  schema: z.array(postSchema),
  empty: [],
});
