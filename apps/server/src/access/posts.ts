import { and, eq, inArray } from "drizzle-orm";

import { posts } from "../db/schema";
import type { Call } from "../scope";

import { openTracks } from "./permissions";
import { notBlocked } from "./relations";

export const isVisible = eq(posts.visibility, "visible");

/** On one of the viewer's tracks, by someone they may see. Hidden or not. */
export const inReach = (call: Call) =>
  and(inArray(posts.track, openTracks(call)), notBlocked(call.viewer.id, posts.authorId));

export const readable = (call: Call) =>
  and(inReach(call), call.viewer.role === "moderator" ? undefined : isVisible);
