import {
  type ContextMessage,
  MODERATION_ACTIONS,
  REPORT_STATES,
} from "@gunbegun/domain/api/moderation";
import { REPORT_REASONS, REPORT_TARGETS } from "@gunbegun/domain/community";
import { sql, type SQLWrapper } from "drizzle-orm";
import { index, jsonb, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { users } from "./accounts";
import { CASCADE, flag, id, instant, seq, SET_NULL } from "./columns";

/** Those that may need support come first, and then the oldest: one number pages the queue. */
export const placeInQueue = (report: Record<"seq" | "needsSupport", SQLWrapper>) =>
  sql`(${report.seq} + case when ${report.needsSupport} then 0 else 100000000000000 end)`;

/** What a complaint keeps of a teacher who has deleted their account. */
export type KeptEvidence = {
  displayName: string;
  approvalNote: string;
  mailboxHash: string;
  /** The living accounts of that mailbox, which its hash cannot find. */
  accountIds?: string[];
  context: ContextMessage[];
};

/** What an action changed, for undoing it. */
export type Before = {
  displayName?: string;
  bio?: string;
  application?: string;
  cleared?: boolean;
};

export const reports = pgTable(
  "reports",
  {
    id: id(),
    seq: seq(),
    targetType: text({ enum: REPORT_TARGETS }).notNull(),
    targetId: uuid().notNull(),
    /** `null` once `kept` stands in for the author. */
    authorId: uuid().references(() => users.id, CASCADE),
    /** A copy, so that deleting a post or changing a name does not erase what was reported. */
    text: text().notNull(),
    reporterId: uuid().references(() => users.id, SET_NULL),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    /** Raised by a word list, not by a person. */
    automatic: flag(),
    needsSupport: flag(),
    withContext: flag(),
    state: text({ enum: REPORT_STATES }).notNull().default("open"),
    /** The action that settled it, and whose undoing opens it again. */
    actionId: uuid(),
    kept: jsonb().$type<KeptEvidence>(),
    createdAt: instant().notNull(),
    expiresAt: instant(),
  },
  (t) => [
    uniqueIndex("reports_open")
      .on(t.targetId, t.reporterId, sql`(${t.reason} = 'worried')`)
      .where(sql`${t.state} = 'open'`),
    index("reports_queue")
      .on(t.targetId, placeInQueue(t))
      .where(sql`${t.state} = 'open'`),
    index("reports_order")
      .on(placeInQueue(t))
      .where(sql`${t.state} = 'open'`),
    index("reports_newest")
      .on(t.createdAt)
      .where(sql`${t.state} = 'open'`),
    index("reports_action")
      .on(t.actionId)
      .where(sql`${t.actionId} is not null`),
    index("reports_expiry")
      .on(t.expiresAt)
      .where(sql`${t.expiresAt} is not null`),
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
    /** `null` for a teacher who had deleted their account. */
    subjectId: uuid().references(() => users.id, CASCADE),
    targetType: text({ enum: REPORT_TARGETS }).notNull(),
    targetId: uuid().notNull(),
    text: text().notNull(),
    before: jsonb().$type<Before>(),
    undone: flag(),
    createdAt: instant().notNull(),
  },
  (t) => [
    index("moderation_actions_order").on(t.seq),
    index("moderation_actions_subject").on(t.subjectId),
    index("moderation_actions_moderator").on(t.moderatorId),
  ],
);

/** The mailboxes of suspended accounts that were deleted, so that they come back suspended. */
export const suspendedMailboxes = pgTable(
  "suspended_mailboxes",
  { hash: text().primaryKey(), expiresAt: instant().notNull() },
  (t) => [index("suspended_mailboxes_expiry").on(t.expiresAt)],
);
