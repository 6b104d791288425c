import type { PersonCard } from "@gunbegun/domain/api/people";
import { isActiveTeacher } from "@gunbegun/domain/community";
import { and, eq, exists, inArray, or } from "drizzle-orm";

import { openTracks } from "../../access/permissions";
import { toPerson } from "../../access/person";
import { friendshipBetween, notBlocked, onTracks } from "../../access/relations";
import { comments, contactRequests, friendships, posts, users } from "../../db/schema";
import { found } from "../../http/api-error";
import type { Call } from "../../scope";
import { liveThreadWith, threadsWith } from "../chat/thread";
import { toTeacherProfile } from "../teachers/teachers";

import { isWaitingRequest } from "./waiting-request";

/** Someone on the viewer's tracks, or who has left but whose name the viewer can still meet. */
export function knownUser(call: Call, id: string) {
  const { db, viewer } = call;
  const tracks = openTracks(call);
  const onViewersFeed = inArray(posts.track, tracks);
  return and(
    eq(users.id, id),
    or(
      onTracks(tracks),
      exists(db.select().from(friendships).where(friendshipBetween(viewer.id, id))),
      exists(db.select().from(contactRequests).where(threadsWith(call, id))),
      exists(
        db
          .select()
          .from(posts)
          .where(and(eq(posts.authorId, id), onViewersFeed)),
      ),
      exists(
        db
          .select({ id: comments.id })
          .from(comments)
          .innerJoin(posts, eq(posts.id, comments.postId))
          .where(and(eq(comments.authorId, id), onViewersFeed)),
      ),
    ),
  );
}

export async function readPersonCard(call: Call, id: string): Promise<PersonCard> {
  const { db, viewer } = call;
  const row = await db
    .select({ user: users, friendship: friendships, contactRequestId: contactRequests.id })
    .from(users)
    .leftJoin(
      friendships,
      and(
        friendshipBetween(viewer.id, id),
        or(eq(friendships.state, "accepted"), isWaitingRequest),
      ),
    )
    .leftJoin(contactRequests, liveThreadWith(call, id))
    .where(
      and(
        knownUser(call, id),
        viewer.role === "moderator" ? undefined : notBlocked(viewer.id, users.id),
      ),
    )
    .then(found);
  const { user, friendship, contactRequestId } = row;
  return {
    ...toPerson(user),
    relation: user.id === viewer.id ? "self" : relationOf(viewer.id, friendship),
    friendRequestId: friendship?.state === "pending" ? friendship.id : null,
    teacher: isActiveTeacher(user) ? toTeacherProfile(user) : null,
    contactRequestId,
  };
}

function relationOf(viewerId: string, friendship: typeof friendships.$inferSelect | null) {
  if (friendship?.state === "accepted") return "friend";
  if (friendship?.state !== "pending") return "none";
  return friendship.fromId === viewerId ? "sent" : "received";
}
