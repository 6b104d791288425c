import type { Track } from "@gunbegun/domain/tracks";
import {
  and,
  arrayOverlaps,
  type Column,
  eq,
  inArray,
  or,
  type SQL,
  sql,
  type SQLWrapper,
} from "drizzle-orm";

import type { Database } from "../db/database";
import { blocks, friendships, users } from "../db/schema";

/** A user's id, or the column, placeholder or expression that holds one. */
export type UserKey = string | SQLWrapper;

/** Whom a query is built for: a call's viewer or, in a prepared query, what stands for one. */
export type Reader = { db: Database; viewer: { id: UserKey } };

/** A subquery of those whom the viewer has blocked, and those who have blocked the viewer. */
export const blockedIds = (viewer: UserKey): SQL => sql`(
  select ${blocks.blockedId} from ${blocks} where ${blocks.blockerId} = ${viewer}
  union all
  select ${blocks.blockerId} from ${blocks} where ${blocks.blockedId} = ${viewer}
)`;

export const notBlocked = (viewer: UserKey, other: Column): SQL =>
  sql`${other} not in ${blockedIds(viewer)}`;

/** A subquery of the user's friends' ids. */
export const friendIds = (user: UserKey): SQL => sql`(
  select ${friendships.toId} from ${friendships}
  where ${friendships.fromId} = ${user} and ${friendships.state} = 'accepted'
  union all
  select ${friendships.fromId} from ${friendships}
  where ${friendships.toId} = ${user} and ${friendships.state} = 'accepted'
)`;

/** The two columns hold the two users, in either order. */
export const between = (left: Column, right: Column, one: UserKey, other: UserKey) =>
  or(and(eq(left, one), eq(right, other)), and(eq(left, other), eq(right, one)));

export const friendshipBetween = (one: UserKey, other: UserKey) =>
  between(friendships.fromId, friendships.toId, one, other);

/** `tracksOf` as a condition on `users`: the user takes part in one of these tracks. */
export const onTracks = (tracks: Track[]) =>
  or(
    inArray(users.track, tracks),
    eq(users.role, "moderator"),
    and(eq(users.teacherStatus, "approved"), arrayOverlaps(users.teacherTracks, tracks)),
  );

/** `isActiveTeacher` as a condition on `users`, or an alias of it. */
export const activeTeacher = (user: Record<"teacherStatus" | "status", Column> = users) =>
  and(eq(user.teacherStatus, "approved"), eq(user.status, "active"));
