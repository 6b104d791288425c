import type { Role } from "@gunbegun/domain/community";
import { and, eq, inArray, or, type SQL, sql, type SQLWrapper } from "drizzle-orm";

import { posts } from "../db/schema";
import type { Call } from "../scope";

import { openTracks } from "./permissions";
import { notBlocked, type UserKey } from "./relations";

/** A call's viewer or, in a prepared query, what stands for one. */
type PostViewer = { id: UserKey; role: Role | SQLWrapper };

export const isVisible = eq(posts.visibility, "visible");

/**
 * Who may see a post, on a track that is theirs. Every query that shows posts asks here.
 * A moderator sees them all: neither hiding nor a block keeps a post from one.
 */
export const shownTo = ({ id, role }: PostViewer, state: SQL = isVisible) =>
  or(sql`${role} = 'moderator'`, and(state, notBlocked(id, posts.authorId)));

/** The posts that the viewer may open. */
export const readable = (call: Call, state?: SQL) =>
  and(inArray(posts.track, openTracks(call)), shownTo(call.viewer, state));
