import * as z from "zod/mini";

import { REPORT_REASONS, REPORT_TARGETS, USER_STATUSES } from "../community";
import { TEXT_LIMITS } from "../text";

import { endpoint } from "./endpoint";
import { idParams, idSchema, pageOf, pageQuery, personSchema, staffText } from "./fields";
import { teacherSchema } from "./teachers";

export const REPORT_STATES = ["open", "actioned", "dismissed"] as const;

export const MODERATION_ACTIONS = [
  "hide",
  "unhide",
  "suspend",
  "unsuspend",
  "dismiss",
  "acknowledge",
  "reopen",
  "approve",
  "withdraw",
  "reject",
  "reconsider",
] as const;

const UNDOABLE = ["hide", "suspend", "dismiss", "acknowledge", "approve", "reject"] as const;

export type UndoableKind = (typeof UNDOABLE)[number];

export const isUndoable = (kind: string): kind is UndoableKind =>
  UNDOABLE.some((each) => each === kind);

const targetTypeSchema = z.enum(REPORT_TARGETS);
const reasonSchema = z.enum(REPORT_REASONS);

export const newReportSchema = z.object({
  targetType: targetTypeSchema,
  targetId: idSchema,
  reason: reasonSchema,
  /** For a message: the reporter agrees that a moderator also sees the ten before it. */
  withContext: z.optional(z.boolean()),
});

export const reportSchema = z.object({
  id: z.string(),
  targetType: targetTypeSchema,
  targetId: z.string(),
  /** `null` when the self-harm or the abuse list raised it. */
  reporterId: z.nullable(z.string()),
  reason: reasonSchema,
  state: z.enum(REPORT_STATES),
  createdAt: z.string(),
});

export const contextMessageSchema = z.object({
  /** Written by the reported person, not by the reporter. */
  fromAuthor: z.boolean(),
  text: z.string(),
  createdAt: z.string(),
});

/** One target in the queue, under its foremost open report. An action settles all its reports. */
export const queueItemSchema = z.extend(reportSchema, {
  author: personSchema,
  /** `deleted` only for a teacher, whose open reports outlive the account. */
  authorStatus: z.enum([...USER_STATUSES, "deleted"]),
  /** Cannot be suspended. */
  authorIsModerator: z.boolean(),
  /** How a deleted teacher had been verified. */
  approvalNote: z.nullable(z.string()),
  /** The text as it was when reported. For a user: the name, bio and notes to the reporters. */
  text: z.string(),
  context: z.array(contextMessageSchema),
  /** How many people complained, and why. Neither counts the word lists or worried readers. */
  reportCount: z.int(),
  reasons: z.array(reasonSchema),
  worriedCount: z.int(),
  /** The abuse list raised it, which `acknowledgeReport` leaves open. */
  listedAsAbuse: z.boolean(),
  /** The self-harm list or a worried reader raised it, which `acknowledgeReport` answers. */
  canAcknowledge: z.boolean(),
  /** Reporters who share one mailbox, and how many things in the queue they have reported. */
  sharedMailbox: z.nullable(z.object({ reporters: z.array(personSchema), targetCount: z.int() })),
  /** "May need support": these come first. */
  needsSupport: z.boolean(),
  hidden: z.boolean(),
  underReview: z.boolean(),
});

export const pendingTeacherSchema = z.extend(teacherSchema, {
  email: z.string(),
  /** The school and a way to reach them, as the teacher wrote it. */
  application: z.string(),
  createdAt: z.string(),
});

export const moderationActionSchema = z.object({
  id: z.string(),
  kind: z.enum(MODERATION_ACTIONS),
  /** `null` once their account is deleted, and for a suspension that came with the mailbox. */
  moderator: z.nullable(personSchema),
  /** `null` for a teacher who had deleted their account. */
  subject: z.nullable(personSchema),
  targetType: targetTypeSchema,
  targetId: z.string(),
  /** The reported text, or the moderator's note on a teacher. */
  text: z.string(),
  /** It still stands, is of a kind that can be undone, and is not about the caller. */
  canUndo: z.boolean(),
  createdAt: z.string(),
});

export type NewReport = z.infer<typeof newReportSchema>;
export type Report = z.infer<typeof reportSchema>;
export type ContextMessage = z.infer<typeof contextMessageSchema>;
export type QueueItem = z.infer<typeof queueItemSchema>;
export type PendingTeacher = z.infer<typeof pendingTeacherSchema>;
export type ModerationAction = z.infer<typeof moderationActionSchema>;

/** A second report of the same target by the same person adds to the first, and gives it back. */
export const createReport = endpoint({
  method: "POST",
  path: "/reports",
  body: newReportSchema,
  reply: reportSchema,
  status: 201,
});

export const listReports = endpoint({
  method: "GET",
  path: "/moderation/reports",
  query: pageQuery,
  reply: pageOf(queueItemSchema),
});

/** Hides a post, comment or message. Of a user, it removes the name and the bio. */
export const hideReported = endpoint({
  method: "POST",
  path: "/moderation/reports/:id/hide",
  params: idParams,
  reply: reportSchema,
});

/** Finds nothing wrong, so a post that reports had hidden is published again. */
export const dismissReport = endpoint({
  method: "POST",
  path: "/moderation/reports/:id/dismiss",
  params: idParams,
  reply: reportSchema,
});

/** Has seen that someone may need support. It hides and publishes nothing, and complaints stay open. */
export const acknowledgeReport = endpoint({
  method: "POST",
  path: "/moderation/reports/:id/acknowledge",
  params: idParams,
  reply: reportSchema,
});

/** Dismisses every open complaint from the item's `sharedMailbox`, and brings back what they hid. */
export const dismissSharedMailbox = endpoint({
  method: "POST",
  path: "/moderation/reports/:id/dismiss-mailbox",
  params: idParams,
  body: z.object({ suspend: z.boolean() }),
});

/** Suspends the author's mailbox and hides what was reported. Each of the two can be undone by itself. */
export const suspendReported = endpoint({
  method: "POST",
  path: "/moderation/reports/:id/suspend",
  params: idParams,
  /** A reported user keeps their name without it, since the report may be about a note. */
  query: z.object({ removeName: z.optional(z.literal("true")) }),
  reply: reportSchema,
});

/** The record of what moderators did, newest first. */
export const listModerationActions = endpoint({
  method: "GET",
  path: "/moderation/actions",
  query: pageQuery,
  reply: pageOf(moderationActionSchema),
});

/** Unhides, lifts a suspension, reopens reports, or makes a teacher an applicant again. */
export const undoModerationAction = endpoint({
  method: "POST",
  path: "/moderation/actions/:id/undo",
  params: idParams,
});

/** Those who wait for approval or, with `status`, those who have it. */
export const listPendingTeachers = endpoint({
  method: "GET",
  path: "/moderation/teachers",
  query: z.extend(pageQuery, { status: z.optional(z.enum(["pending", "approved"])) }),
  reply: pageOf(pendingTeacherSchema),
});

const noteBody = z.object({ note: staffText(TEXT_LIMITS.moderatorNote) });

/** `note` records how the moderator verified the teacher. */
export const approveTeacher = endpoint({
  method: "POST",
  path: "/moderation/teachers/:id/approve",
  params: idParams,
  body: noteBody,
  reply: teacherSchema,
});

/** The account goes on as a student's. */
export const rejectTeacher = endpoint({
  method: "POST",
  path: "/moderation/teachers/:id/reject",
  params: idParams,
  body: noteBody,
});

/** The teacher is an applicant again, and their threads close. */
export const withdrawApproval = endpoint({
  method: "POST",
  path: "/moderation/teachers/:id/withdraw",
  params: idParams,
  body: noteBody,
});
