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
  review: reviewSchema,
});

/** What `GET /config` answers: the content, and what the server's own settings add to it. */
export const configSchema = z.extend(contentSchema, {
  /** Whether each track's community is switched on. */
  community: z.record(trackSchema, z.boolean()),
  /** Who runs the server, for the privacy notice. Absent until they have named themselves. */
  operator: z.optional(z.object({ name: z.string(), contact: z.string() })),
});

export type LibraryEntry = z.infer<typeof libraryEntrySchema>;
export type MusicTrack = z.infer<typeof musicTrackSchema>;
export type GuidanceCard = z.infer<typeof guidanceCardSchema>;
export type ExamDate = z.infer<typeof examDateSchema>;
export type Content = z.infer<typeof contentSchema>;
export type Config = z.infer<typeof configSchema>;
