import * as z from "zod/mini";

import { daySchema } from "./days";
import { paperSchema } from "./papers";
import { quoteSchema } from "./quote/quote";
import { trackSchema } from "./tracks";

export const libraryEntrySchema = z.object({
  id: z.string(),
  track: trackSchema,
  subject: z.string(),
  channelName: z.string(),
  url: z.string(),
  /** Empty where there is nothing true to add to the name and the subject. */
  description: z.string(),
  topics: z.array(z.string()),
});

export const musicTrackSchema = z.object({
  id: z.string(),
  title: z.string(),
  durationSec: z.int(),
  fileKey: z.string(),
});

export const supportContactSchema = z.object({
  label: z.string(),
  number: z.string(),
  note: z.string(),
});

export const guidanceCardSchema = z.object({
  id: z.enum(["breathing", "sleep", "day-before", "thoughts"]),
  title: z.string(),
  summary: z.string(),
  tips: z.array(z.string()),
});

export const examDateSchema = z.object({ date: daySchema, estimated: z.boolean() });

/** The moments that can have a note. `quote/note.ts` says when each of them is. */
export const NOTE_IDS = [
  "100-days",
  "50-days",
  "30-days",
  "7-days",
  "6-days",
  "5-days",
  "4-days",
  "3-days",
  "2-days",
  "eve",
  "night",
  "morning",
  "between",
  "second-morning",
  "afterwards",
  "day-after",
  "week-after",
  "typed-eve",
  "typed-day",
  "typed-day-after",
  "estimated-day-after",
] as const;

export const noteSchema = z.object({
  title: z.string(),
  body: z.string(),
  /** The breathing exercise, or another of Support's cards. */
  opens: z.optional(guidanceCardSchema.shape.id),
});

export const eveItemSchema = z.object({ id: z.string(), text: z.string() });

export const trackNotesSchema = z.object({
  days: z.partialRecord(z.enum(NOTE_IDS), noteSchema),
  eveList: z.array(eveItemSchema),
});

/** A counsellor's review of the content, named only when one has really taken place. */
export const reviewSchema = z.nullable(
  z.object({ name: z.string(), title: z.string(), date: daySchema }),
);

/** One field for each file of `content/`. */
export const contentSchema = z.object({
  quotes: z.array(quoteSchema),
  library: z.array(libraryEntrySchema),
  music: z.array(musicTrackSchema),
  supportContacts: z.array(supportContactSchema),
  guidance: z.array(guidanceCardSchema),
  examDates: z.record(trackSchema, examDateSchema),
  papers: z.record(trackSchema, z.array(paperSchema)),
  notes: z.record(trackSchema, trackNotesSchema),
  review: reviewSchema,
});

/** What `GET /config` answers: the content, and what the server's own settings add to it. */
export const configSchema = z.extend(contentSchema, {
  /** Whether each track's community is switched on. */
  community: z.record(trackSchema, z.boolean()),
  /** Who runs the server, for the privacy notice. Absent until they have named themselves. */
  operator: z.optional(z.object({ name: z.string(), contact: z.string() })),
  /** An app older than this version asks for an update, and stays out of the community. */
  oldestApp: z.optional(z.string()),
  /** Only the demo sends it. The app then offers some weeks of sample study. */
  demo: z.optional(z.boolean()),
});

export type LibraryEntry = z.infer<typeof libraryEntrySchema>;
export type MusicTrack = z.infer<typeof musicTrackSchema>;
export type GuidanceCard = z.infer<typeof guidanceCardSchema>;
export type ExamDate = z.infer<typeof examDateSchema>;
export type NoteId = (typeof NOTE_IDS)[number];
export type Note = z.infer<typeof noteSchema>;
export type EveItem = z.infer<typeof eveItemSchema>;
export type Content = z.infer<typeof contentSchema>;
export type Config = z.infer<typeof configSchema>;
