import { MODERATION_ACTIONS, REPORT_STATES } from "@gunbegun/domain/api/moderation";
import { REPORT_REASONS, REPORT_TARGETS } from "@gunbegun/domain/community";
import { sql, type SQLWrapper } from "drizzle-orm";
import { index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { userRef, users } from "./accounts";
import { flag, id, instant, seq, SET_NULL } from "./columns";

/** Those that may need support come first, and then the oldest: one number pages the queue. */
export const placeInQueue = (report: Record<"seq" | "needsSupport", SQLWrapper>) =>
  sql`(${report.seq} + case when ${report.needsSupport} then 0 else 100000000000000 end)`;

export const reports = pgTable(
  "reports",
  {
    id: id(),
    seq: seq(),
    targetType: text({ enum: REPORT_TARGETS }).notNull(),
    targetId: uuid().notNull(),
    authorId: userRef(),
    /** A copy, so that deleting a post or changing a name does not erase what was reported. */
    text: text().notNull(),
    reporterId: uuid().references(() => users.id, SET_NULL),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    /** Raised by the self-harm list, not by a person. */
    automatic: flag(),
    needsSupport: flag(),
    withContext: flag(),
    state: text({ enum: REPORT_STATES }).notNull().default("open"),
    createdAt: instant().notNull(),
  },
  (t) => [
    uniqueIndex("reports_open")
      .on(t.targetId, t.reporterId)
      .where(sql`${t.state} = 'open'`),
    index("reports_queue")
      .on(placeInQueue(t))
      .where(sql`${t.state} = 'open'`),
    index("reports_author").on(t.authorId),
    index("reports_reporter").on(t.reporterId),
  ],
);

export const moderationActions = pgTable(
  "moderation_actions",
  {
    id: id(),
    seq: seq(),
    kind: text({ enum: MODERATION_ACTIONS }).notNull(),
    moderatorId: uuid().references(() => users.id, SET_NULL),
    subjectId: userRef(),
    targetType: text({ enum: REPORT_TARGETS }).notNull(),
    targetId: uuid().notNull(),
    text: text().notNull(),
    undone: flag(),
    createdAt: instant().notNull(),
  },
  (t) => [
    index("moderation_actions_order").on(t.seq),
    index("moderation_actions_subject").on(t.subjectId),
    index("moderation_actions_moderator").on(t.moderatorId),
  ],
);
