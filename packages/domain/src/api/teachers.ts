import * as z from "zod/mini";

import { TEXT_LIMITS } from "../text";
import { trackSchema } from "../tracks";

import { endpoint } from "./endpoint";
import { pageOf, personSchema, staffTextOrEmpty, trackQuery } from "./fields";

export const teacherProfileSchema = z.object({
  subjects: z.array(z.string()),
  bio: z.string(),
  tracks: z.array(trackSchema),
  acceptsContact: z.boolean(),
});

export const teacherSchema = z.extend(personSchema, teacherProfileSchema.shape);

/** What no student sees of a teacher. */
export const teacherSettingsSchema = z.object({
  /** Their school and a way to reach them, by which a moderator verifies them. */
  application: z.string(),
  /** A mail, at most once a day, when a request or a message waits. */
  wantsMail: z.boolean(),
});

export const teacherSettingsChangeSchema = z.partial(
  z.object({
    application: staffTextOrEmpty(TEXT_LIMITS.teacherApplication),
    wantsMail: z.boolean(),
  }),
);

export type TeacherSettings = z.infer<typeof teacherSettingsSchema>;
export type TeacherProfile = z.infer<typeof teacherProfileSchema>;
export type Teacher = z.infer<typeof teacherSchema>;

/** The track's featured teachers, best first, on one page. `getPerson` opens one of them. */
export const listTeachers = endpoint({
  method: "GET",
  path: "/teachers",
  query: trackQuery,
  reply: pageOf(teacherSchema),
});

export const getTeacherSettings = endpoint({
  method: "GET",
  path: "/me/teacher",
  reply: teacherSettingsSchema,
});

export const updateTeacherSettings = endpoint({
  method: "PATCH",
  path: "/me/teacher",
  body: teacherSettingsChangeSchema,
  reply: teacherSettingsSchema,
});
