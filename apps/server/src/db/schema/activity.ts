import { ACTIVITY_KINDS } from "@gunbegun/domain/api/activity";
import { CHEER_KINDS } from "@gunbegun/domain/community";
import { BADGES } from "@gunbegun/domain/people/points";
import { sql } from "drizzle-orm";
import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { userRef, users } from "./accounts";
import { contactRequests } from "./chat";
import { CASCADE, flag, id, instant, seq } from "./columns";
import { comments, posts } from "./feed";
import { friendships } from "./people";

/** An item goes when the thing that it tells of goes. */
export const activities = pgTable(
  "activities",
  {
    id: id(),
    seq: seq(),
    userId: userRef(),
    kind: text({ enum: ACTIVITY_KINDS }).notNull(),
    actorId: uuid().references(() => users.id, CASCADE),
    postId: uuid().references(() => posts.id, CASCADE),
    commentId: uuid().references(() => comments.id, CASCADE),
    friendshipId: uuid().references(() => friendships.id, CASCADE),
    requestId: uuid().references(() => contactRequests.id, CASCADE),
    badge: text({ enum: BADGES }),
    cheer: text({ enum: CHEER_KINDS }),
    read: flag(),
    createdAt: instant().notNull(),
  },
  (t) => [
    index("activities_user").on(t.userId, t.seq),
    index("activities_unread")
      .on(t.userId, t.seq)
      .where(sql`not ${t.read}`),
    index("activities_actor").on(t.actorId),
    index("activities_post").on(t.postId, t.actorId),
    index("activities_likes")
      .on(t.postId, t.seq)
      .where(sql`${t.kind} = 'like'`),
    index("activities_comment")
      .on(t.commentId)
      .where(sql`${t.commentId} is not null`),
    index("activities_friendship")
      .on(t.friendshipId)
      .where(sql`${t.friendshipId} is not null`),
    index("activities_request")
      .on(t.requestId)
      .where(sql`${t.requestId} is not null`),
  ],
);
