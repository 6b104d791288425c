import type { Role } from "@gunbegun/domain/community";
import { and, eq, inArray, ne, or, sql, type SQLWrapper } from "drizzle-orm";

import { posts } from "../db/schema";
import type { Asker, Call } from "../scope";

import { openTracks } from "./permissions";
import { notBlocked, type UserKey } from "./relations";

/** A call's viewer or, in a prepared query, what stands for one. */
export type PostViewer = { id: UserKey; role: Role | SQLWrapper };

export const isVisible = eq(posts.visibility, "visible");

/**
 * Who may see a post, on a track that is theirs. Every query that shows posts asks here.
 * A moderator sees them all: neither hiding nor a block keeps a post from one.
 */
export const shownTo = ({ id, role }: PostViewer) =>
  or(sql`${role} = 'moderator'`, and(isVisible, notBlocked(id, posts.authorId)));

const onOpenTrack = (call: Asker) => inArray(posts.track, openTracks(call));

export const readable = (call: Asker) => and(onOpenTrack(call), shownTo(call.viewer));

/** What may still be on the viewer's screen: a block or a review does not put it out of reach. */
export const reportable = (call: Call) => and(onOpenTrack(call), ne(posts.visibility, "hidden"));
