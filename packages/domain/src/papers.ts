import * as z from "zod/mini";

import { clockTimeSchema } from "./clock-time";

/** One sitting of a paper. LGS has two, with a break between them. */
export const sessionSchema = z.object({
  /** Only where a paper has several. */
  name: z.optional(z.string()),
  /** Days after the track's exam date, so that a corrected date moves every paper. */
  day: z.int(),
  /** In Istanbul. */
  startsAt: clockTimeSchema,
  minutes: z.int(),
});

/** One of the track's subjects, with its share of a test's questions. */
export const paperSubjectSchema = z.object({ name: z.string(), questions: z.int() });

/** The part of a paper that has a net of its own. */
export const paperTestSchema = z.object({
  id: z.string(),
  name: z.string(),
  questions: z.int(),
  subjects: z.array(paperSubjectSchema),
});

/** The ids of the tests that a student of one field sits. */
export const paperFieldSchema = z.object({
  id: z.string(),
  name: z.string(),
  tests: z.array(z.string()),
});

export const paperSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** This many wrong answers cancel one right answer. */
  wrongDivisor: z.int(),
  sessions: z.array(sessionSchema),
  tests: z.array(paperTestSchema),
  /** Absent where everyone sits every test. */
  fields: z.optional(z.array(paperFieldSchema)),
});

export type PaperSession = z.infer<typeof sessionSchema>;
export type PaperTest = z.infer<typeof paperTestSchema>;
export type PaperField = z.infer<typeof paperFieldSchema>;
export type Paper = z.infer<typeof paperSchema>;
