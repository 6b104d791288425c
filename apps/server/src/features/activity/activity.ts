import type { Activity, ActivityKind } from "@gunbegun/domain/api/activity";
import { mentionsSelfHarm } from "@gunbegun/domain/safety/self-harm";
import { and, desc, eq, exists, gt, isNull, lte, ne, not, notExists, or, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import { personColumns, toPerson } from "../../access/person";
import { isVisible, readable } from "../../access/posts";
import { notBlocked } from "../../access/relations";
import { activities, comments, contactRequests, friendships, posts, users } from "../../db/schema";
import { before, type Cursor, PAGE_AND_ONE, toPage } from "../../http/paging";
import type { Asker, Call } from "../../scope";
import { isPending } from "../chat/thread";
import { likedBy } from "../feed/post-view";
import { isWaitingRequest } from "../people/waiting-request";

/** The bell has no room for a larger number. */
const UNREAD_CEILING = 99;

const later = alias(activities, "later");

/** A post's likes are one item, the latest. A request is one only while it waits for an answer. */
function isCurrent(call: Asker) {
  const { db, viewer } = call;
  const laterLike = db
    .select({ id: later.id })
    .from(later)
    .where(
      and(
        sql`${later.kind} = 'like'`,
        eq(later.postId, activities.postId),
        gt(later.seq, activities.seq),
        notBlocked(viewer.id, later.actorId),
      ),
    );
  const friendRequest = db
    .select({ id: friendships.id })
    .from(friendships)
    .where(and(eq(friendships.id, activities.friendshipId), isWaitingRequest));
  const contactRequest = db
    .select({ id: contactRequests.id })
    .from(contactRequests)
    .where(and(eq(contactRequests.id, activities.requestId), isPending(call)));
  return and(
    or(ne(activities.kind, "like"), notExists(laterLike)),
    or(ne(activities.kind, "friend_request"), exists(friendRequest)),
    or(ne(activities.kind, "contact_request"), exists(contactRequest)),
  );
}

/** Leaves out what concerns a blocked person, or something that the viewer can no longer open. */
const shown = (call: Asker) =>
  and(
    eq(activities.userId, call.viewer.id),
    or(
      isNull(activities.actorId),
      and(
        notBlocked(call.viewer.id, activities.actorId),
        sql`${comments.hidden} is not true`,
        or(isNull(activities.postId), and(readable(call), isVisible)),
        isCurrent(call),
      ),
    ),
  );

const selectActivity = (call: Call, cursor: Cursor) =>
  call.db
    .select({
      item: activities,
      seq: activities.seq,
      actor: personColumns(users),
      postText: posts.text,
      commentText: comments.text,
      likesOfOthers: sql<number>`${posts.likeCount} - (${likedBy(call.viewer.id)})::int`,
    })
    .from(activities)
    .leftJoin(users, eq(users.id, activities.actorId))
    .leftJoin(posts, eq(posts.id, activities.postId))
    .leftJoin(comments, eq(comments.id, activities.commentId))
    .where(and(shown(call), before(activities.seq, cursor)))
    .orderBy(desc(activities.seq))
    .limit(PAGE_AND_ONE);

type ActivityRow = Awaited<ReturnType<typeof selectActivity>>[number];

function toActivity({ item, actor, postText, commentText, likesOfOthers }: ActivityRow): Activity {
  const text = commentText ?? postText;
  // Without an actor, the text is the viewer's own and hidden, so they cannot read it either.
  const ownHiddenText = actor ? null : text;
  return {
    id: item.id,
    kind: item.kind,
    actor: actor && toPerson(actor),
    others: item.kind === "like" ? likesOfOthers - 1 : 0,
    postId: item.postId,
    requestId: item.requestId,
    text: actor && text,
    badge: item.badge,
    cheer: item.cheer,
    needsSupport: item.kind === "someone_worried" || mentionsSelfHarm(ownHiddenText ?? ""),
    read: item.read,
    createdAt: item.createdAt.toISOString(),
  };
}

export const listActivity = async (call: Call, cursor: Cursor) =>
  toPage(await selectActivity(call, cursor), toActivity);

export const selectUnreadActivity = (call: Asker) =>
  call.db
    .select({ id: activities.id, kind: activities.kind })
    .from(activities)
    .leftJoin(posts, eq(posts.id, activities.postId))
    .leftJoin(comments, eq(comments.id, activities.commentId))
    .where(and(shown(call), not(activities.read)))
    .orderBy(desc(activities.seq))
    .limit(UNREAD_CEILING);

export async function markActivityRead(
  { db, viewer }: Call,
  { upToId, kind }: { upToId: string; kind?: ActivityKind },
): Promise<void> {
  const own = eq(activities.userId, viewer.id);
  const newestShown = db
    .select({ seq: activities.seq })
    .from(activities)
    .where(and(own, eq(activities.id, upToId)));
  await db
    .update(activities)
    .set({ read: true })
    .where(
      and(
        own,
        kind && eq(activities.kind, kind),
        not(activities.read),
        lte(activities.seq, newestShown),
      ),
    );
}
