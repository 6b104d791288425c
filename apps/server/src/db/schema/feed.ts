import { TRACKS } from "@gunbegun/domain/tracks";
import { sql } from "drizzle-orm";
import { date, index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { userRef, users } from "./accounts";
import { CASCADE, counter, flag, id, instant, seq, SET_NULL } from "./columns";

export const posts = pgTable(
  "posts",
  {
    id: id(),
    seq: seq(),
    authorId: userRef(),
    track: text({ enum: TRACKS }).notNull(),
    text: text().notNull(),
    quoteId: integer(),
    /** Set when the post answered the question of the day on which it was written. */
    answerDay: date(),
    likeCount: counter(),
    /** Without hidden comments. */
    commentCount: counter(),
    visibility: text({ enum: ["visible", "under_review", "hidden"] })
      .notNull()
      .default("visible"),
    /** A moderator let it stand, so reports no longer hide it. */
    cleared: flag(),
    createdAt: instant().notNull(),
  },
  (t) => [
    index("posts_feed").on(t.track, t.seq),
    // With all that the friends' feed asks of a post, so that it reads only those that it shows.
    index("posts_author").on(t.authorId, t.seq, t.track, t.visibility),
    index("posts_answers")
      .on(t.answerDay, t.track, t.seq)
      .where(sql`${t.answerDay} is not null`),
    index("posts_own_answers")
      .on(t.authorId, t.answerDay)
      .where(sql`${t.answerDay} is not null`),
  ],
);

export const comments = pgTable(
  "comments",
  {
    id: id(),
    seq: seq(),
    postId: uuid()
      .notNull()
      .references(() => posts.id, CASCADE),
    authorId: userRef(),
    text: text().notNull(),
    hidden: flag(),
    createdAt: instant().notNull(),
  },
  (t) => [index("comments_post").on(t.postId, t.seq), index("comments_author").on(t.authorId)],
);

export const likes = pgTable(
  "likes",
  {
    userId: userRef(),
    postId: uuid()
      .notNull()
      .references(() => posts.id, CASCADE),
    createdAt: instant().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.userId, t.postId] }),
    index("likes_post").on(t.postId, t.createdAt),
  ],
);

/** `users.points` is the sum of a user's entries that are not withheld. */
export const pointEntries = pgTable(
  "point_entries",
  {
    id: id(),
    userId: userRef(),
    kind: text({ enum: ["post", "comment", "like", "friendship"] }).notNull(),
    amount: integer().notNull(),
    // These two don't cascade: a post or comment cannot go until its points are taken back.
    postId: uuid().references(() => posts.id),
    commentId: uuid().references(() => comments.id),
    /** Who liked, or the friend. */
    otherId: uuid().references(() => users.id, SET_NULL),
    /** The day whose cap the entry counts towards, if it counts towards one. */
    cappedOn: date(),
    /** While a moderator hides what earned it. */
    withheld: flag(),
  },
  (t) => [
    index("point_entries_user").on(t.userId, t.cappedOn),
    index("point_entries_post").on(t.postId, t.otherId),
    index("point_entries_comment")
      .on(t.commentId)
      .where(sql`${t.commentId} is not null`),
    index("point_entries_other")
      .on(t.otherId, t.userId)
      .where(sql`${t.otherId} is not null`),
  ],
);

/** What ranks an approved teacher on a track, as it was last counted. */
export const teacherScores = pgTable(
  "teacher_scores",
  {
    teacherId: userRef(),
    track: text({ enum: TRACKS }).notNull(),
    score: counter(),
    /** From then on the score has to be counted again before it is used. */
    staleAt: instant(),
  },
  (t) => [
    primaryKey({ columns: [t.teacherId, t.track] }),
    index("teacher_scores_rank").on(t.track, t.score),
    index("teacher_scores_stale").on(t.staleAt),
  ],
);
