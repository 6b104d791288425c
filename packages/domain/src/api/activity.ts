import * as z from "zod/mini";

import { CHEER_KINDS } from "../community";
import { badgeSchema } from "../people/points";

import { endpoint } from "./endpoint";
import { idSchema, pageOf, pageQuery, personSchema } from "./fields";

export const ACTIVITY_KINDS = [
  "comment",
  "reply",
  "like",
  "friend_request",
  "friend_accepted",
  "cheer",
  "contact_request",
  "contact_accepted",
  "contact_declined",
  "badge",
  "post_under_review",
  "post_hidden",
  "comment_hidden",
  "message_hidden",
  "name_removed",
  "shown_again",
  "suspended",
  "unsuspended",
  "someone_worried",
  "teacher_approved",
  "teacher_rejected",
  "teacher_withdrawn",
] as const;

export const activitySchema = z.object({
  id: z.string(),
  kind: z.enum(ACTIVITY_KINDS),
  /** `null` for a badge, a review, a worried reader and a moderator's decision. */
  actor: z.nullable(personSchema),
  /** For a like: how many more people have liked the post, which gets one item. */
  others: z.int(),
  postId: z.nullable(z.string()),
  /** The contact request, for the three `contact_` kinds. */
  requestId: z.nullable(z.string()),
  /** The comment, or the post that was liked. */
  text: z.nullable(z.string()),
  badge: z.nullable(badgeSchema),
  cheer: z.nullable(z.enum(CHEER_KINDS)),
  /** A reader is worried, or what was hidden matched the self-harm list: tell it with care and the help numbers. */
  needsSupport: z.boolean(),
  read: z.boolean(),
  createdAt: z.string(),
});

/** What waits for the user. The two kinds of request count those that the user has to answer. */
export const unreadSchema = z.object({
  activity: z.int(),
  messages: z.int(),
  friendRequests: z.int(),
  contactRequests: z.int(),
  /** The unread item that says a reader is worried about the user, if there is one. */
  worryId: z.optional(z.string()),
  /** Only for a moderator. `needsSupport` counts a part of `reports`. */
  moderation: z.optional(z.object({ reports: z.int(), needsSupport: z.int(), teachers: z.int() })),
});

export type Activity = z.infer<typeof activitySchema>;
export type ActivityKind = Activity["kind"];
export type Unread = z.infer<typeof unreadSchema>;

export const listActivity = endpoint({
  method: "GET",
  path: "/me/activity",
  query: pageQuery,
  reply: pageOf(activitySchema),
});

/** Marks `upToId`, the newest item that was shown, and all before it: with `kind`, of that kind alone. */
export const markActivityRead = endpoint({
  method: "POST",
  path: "/me/activity/read",
  body: z.object({ upToId: idSchema, kind: z.optional(z.enum(ACTIVITY_KINDS)) }),
});

export const getUnread = endpoint({ method: "GET", path: "/me/unread", reply: unreadSchema });
