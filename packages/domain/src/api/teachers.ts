import * as z from "zod/mini";

import { trackSchema } from "../tracks";

import { endpoint } from "./endpoint";
import { pageOf, personSchema, trackQuery } from "./fields";

export const teacherProfileSchema = z.object({
  subjects: z.array(z.string()),
  bio: z.string(),
  tracks: z.array(trackSchema),
  acceptsContact: z.boolean(),
});

export const teacherSchema = z.extend(personSchema, teacherProfileSchema.shape);

export type TeacherProfile = z.infer<typeof teacherProfileSchema>;
export type Teacher = z.infer<typeof teacherSchema>;

/** The track's featured teachers, best first, on one page. `getPerson` opens one of them. */
export const listTeachers = endpoint({
  method: "GET",
  path: "/teachers",
  query: trackQuery,
  reply: pageOf(teacherSchema),
});
