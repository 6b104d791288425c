import type { Activity } from "@gunbegun/domain/api/activity";
import { mentionsSelfHarm } from "@gunbegun/domain/safety/self-harm";
import { and, desc, eq, isNull, lte, not, or, type SQL, sql } from "drizzle-orm";

import { personColumns, toPerson } from "../../access/person";
import { isVisible, readable } from "../../access/posts";
import { notBlocked } from "../../access/relations";
import { activities, comments, posts, users } from "../../db/schema";
import { before, type Cursor, PAGE_AND_ONE, toPage } from "../../http/paging";
import type { Call } from "../../scope";

/** The bell has no room for a larger number. */
const UNREAD_CEILING = 99;

/** Leaves out what concerns a blocked person, or something that the viewer can no longer open. */
const selectActivity = (call: Call, condition: SQL | undefined) =>
  call.db
    .select({
      item: activities,
      seq: activities.seq,
      actor: personColumns(users),
      postText: posts.text,
      commentText: comments.text,
    })
    .from(activities)
    .leftJoin(users, eq(users.id, activities.actorId))
    .leftJoin(posts, eq(posts.id, activities.postId))
    .leftJoin(comments, eq(comments.id, activities.commentId))
    .where(and(eq(activities.userId, call.viewer.id), stillShown(call), condition));

const stillShown = (call: Call) =>
  or(
    isNull(activities.actorId),
    and(
      notBlocked(call.viewer.id, activities.actorId),
      sql`${comments.hidden} is not true`,
      or(isNull(activities.postId), and(readable(call), isVisible)),
    ),
  );

type ActivityRow = Awaited<ReturnType<typeof selectActivity>>[number];

function toActivity({ item, actor, postText, commentText }: ActivityRow): Activity {
  const underReview = item.kind === "post_under_review";
  return {
    id: item.id,
    kind: item.kind,
    actor: actor && toPerson(actor),
    postId: item.postId,
    requestId: item.requestId,
    text: underReview ? null : (commentText ?? postText),
    badge: item.badge,
    cheer: item.cheer,
    needsSupport: underReview && mentionsSelfHarm(postText ?? ""),
    read: item.read,
    createdAt: item.createdAt.toISOString(),
  };
}

export async function listActivity(call: Call, cursor: Cursor) {
  const rows = await selectActivity(call, before(activities.seq, cursor))
    .orderBy(desc(activities.seq))
    .limit(PAGE_AND_ONE);
  return toPage(rows, toActivity);
}

export async function countUnreadActivity(call: Call): Promise<number> {
  const unread = call.db
    .select({ id: activities.id })
    .from(activities)
    .leftJoin(posts, eq(posts.id, activities.postId))
    .leftJoin(comments, eq(comments.id, activities.commentId))
    .where(and(eq(activities.userId, call.viewer.id), not(activities.read), stillShown(call)))
    .limit(UNREAD_CEILING);
  return call.db.$count(unread.as("unread"));
}

export async function markActivityRead({ db, viewer }: Call, upToId: string): Promise<void> {
  const own = eq(activities.userId, viewer.id);
  const newestShown = db
    .select({ seq: activities.seq })
    .from(activities)
    .where(and(own, eq(activities.id, upToId)));
  await db
    .update(activities)
    .set({ read: true })
    .where(and(own, not(activities.read), lte(activities.seq, newestShown)));
}
