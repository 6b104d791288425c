import * as z from "zod/mini";

import { ROLES, TEACHER_STATUSES, USER_STATUSES } from "../../community";
import { daySchema } from "../../days";
import { passesForStaff } from "../../people/names";
import { badgeSchema } from "../../people/points";
import { TEXT_LIMITS } from "../../text";
import { ALL_SUBJECTS, TRACKS, trackSchema } from "../../tracks";
import { endpoint } from "../endpoint";
import { postSchema } from "../feed";
import { pageOf, pageQuery, publicLine, publicTextOrEmpty } from "../fields";

/** The signed-in user, as only they see themselves. */
export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  role: z.enum(ROLES),
  track: trackSchema,
  /** The feeds that the user can read and write in. It always holds `track`. */
  tracks: z.array(trackSchema),
  /** The date in effect: the track's official one, or the one that the user typed. */
  examDate: z.string(),
  /** The user kept the official date, and so follows its corrections. */
  examDateIsOfficial: z.boolean(),
  teacherStatus: z.enum(TEACHER_STATUSES),
  acceptsContact: z.boolean(),
  subjects: z.array(z.string()),
  bio: z.string(),
  points: z.int(),
  badge: badgeSchema,
  /** A rank that was reached and is not yet celebrated. `markBadgeSeen` clears it. */
  newBadge: z.nullable(badgeSchema),
  status: z.enum(USER_STATUSES),
  friendCode: z.string(),
  isSample: z.boolean(),
  createdAt: z.string(),
});

export const displayNameSchema = publicLine(TEXT_LIMITS.displayName).check(
  z.refine((name) => !passesForStaff(name), { error: "name_not_allowed" }),
);

/** `null`, or the track's official date itself, follows the official date from then on. */
const examDateChoice = z.nullable(daySchema.check(z.regex(/^20/)));

export const onboardingSchema = z.object({
  displayName: displayNameSchema,
  role: z.enum(["student", "teacher"]),
  track: trackSchema,
  examDate: examDateChoice,
});

/** The last four are for teachers. Two `tracks` take effect once the teacher is approved. */
export const profileChangeSchema = z.partial(
  z.object({
    displayName: displayNameSchema,
    track: trackSchema,
    examDate: examDateChoice,
    acceptsContact: z.boolean(),
    subjects: z.array(z.enum(ALL_SUBJECTS)).check(z.maxLength(ALL_SUBJECTS.length)),
    bio: publicTextOrEmpty(TEXT_LIMITS.teacherBio),
    tracks: z.array(trackSchema).check(z.minLength(1), z.maxLength(TRACKS.length)),
  }),
);

export type User = z.infer<typeof userSchema>;
export type Onboarding = z.infer<typeof onboardingSchema>;
export type ProfileChange = z.infer<typeof profileChangeSchema>;

/** Safe to repeat. It never changes the role of a user who exists. */
export const onboard = endpoint({
  method: "PUT",
  path: "/me",
  body: onboardingSchema,
  reply: userSchema,
});

export const getMe = endpoint({ method: "GET", path: "/me", reply: userSchema });

export const updateMe = endpoint({
  method: "PATCH",
  path: "/me",
  body: profileChangeSchema,
  reply: userSchema,
});

export const deleteMe = endpoint({ method: "DELETE", path: "/me" });

export const renewFriendCode = endpoint({
  method: "POST",
  path: "/me/friend-code",
  reply: userSchema,
});

export const markBadgeSeen = endpoint({
  method: "POST",
  path: "/me/badge/seen",
  reply: userSchema,
});

/** Newest first. A hidden post is listed without its text. */
export const listMyPosts = endpoint({
  method: "GET",
  path: "/me/posts",
  query: pageQuery,
  reply: pageOf(postSchema),
});
