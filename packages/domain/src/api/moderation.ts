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
  "approve",
  "reject",
] as const;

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
  /** `null` when the self-harm list raised it. */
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
  authorStatus: z.enum(USER_STATUSES),
  /** The text as it was when reported. For a user: the name, bio and notes to the reporters. */
  text: z.string(),
  context: z.array(contextMessageSchema),
  /** How many people reported it, and why. Both are empty for a self-harm match alone. */
  reportCount: z.int(),
  reasons: z.array(reasonSchema),
  /** "May need support": these come first. */
  needsSupport: z.boolean(),
  hidden: z.boolean(),
});

export const pendingTeacherSchema = z.extend(teacherSchema, { createdAt: z.string() });

export const moderationActionSchema = z.object({
  id: z.string(),
  kind: z.enum(MODERATION_ACTIONS),
  /** `null` once the moderator's account is deleted. */
  moderator: z.nullable(personSchema),
  subject: personSchema,
  targetType: targetTypeSchema,
  targetId: z.string(),
  /** The reported text, or the moderator's note on a teacher. */
  text: z.string(),
  /** A `hide` or `suspend` that is still in force. */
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

/** For a post, comment or message. A reported user can only be suspended or dismissed. */
export const hideReported = endpoint({
  method: "POST",
  path: "/moderation/reports/:id/hide",
  params: idParams,
  reply: reportSchema,
});

export const dismissReport = endpoint({
  method: "POST",
  path: "/moderation/reports/:id/dismiss",
  params: idParams,
  reply: reportSchema,
});

/** Suspends the author and hides what was reported. Each of the two can be undone by itself. */
export const suspendReported = endpoint({
  method: "POST",
  path: "/moderation/reports/:id/suspend",
  params: idParams,
  reply: reportSchema,
});

/** The record of what moderators did, newest first. */
export const listModerationActions = endpoint({
  method: "GET",
  path: "/moderation/actions",
  query: pageQuery,
  reply: pageOf(moderationActionSchema),
});

/** Unhides, or lifts a suspension. */
export const undoModerationAction = endpoint({
  method: "POST",
  path: "/moderation/actions/:id/undo",
  params: idParams,
});

export const listPendingTeachers = endpoint({
  method: "GET",
  path: "/moderation/teachers",
  query: pageQuery,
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
