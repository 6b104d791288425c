import * as z from "zod/mini";

import { addDays, daysBetween, daySchema, daysFrom, type Day } from "./days";
import { TEXT_LIMITS, textLength } from "./text";

/** From the hardest day to the best. */
export const MOODS = ["bad", "low", "ok", "good", "great"] as const;

export const diaryEntrySchema = z.object({
  id: z.string(),
  date: daySchema,
  mood: z.nullable(z.enum(MOODS)),
  text: z.string(),
  updatedAt: z.string(),
});

export type Mood = (typeof MOODS)[number];
export type DiaryEntry = z.infer<typeof diaryEntrySchema>;

/** An entry without a mood, or over the length limit, is kept whole as a draft. */
export const isDraft = ({ mood, text }: DiaryEntry): boolean =>
  mood === null || textLength(text) > TEXT_LIMITS.diary;

/** The day to write about when `asked` was requested: today, unless it names a day gone by. */
export const diaryDay = (asked: Day | undefined, today: Day): Day =>
  asked !== undefined && asked < today ? asked : today;

const LOW_WINDOW_DAYS = 5;
const LOW_DAYS_TO_NOTICE = 3;
const QUIET_DAYS_AFTER_DISMISSAL = 7;

/** The days whose moods decide whether Home shows its quiet card. */
export const moodWindow = (today: Day): Day[] =>
  daysFrom(addDays(today, 1 - LOW_WINDOW_DAYS), LOW_WINDOW_DAYS);

export function hasLowStretch(
  moods: readonly Mood[],
  dismissedOn: Day | null,
  today: Day,
): boolean {
  if (dismissedOn && daysBetween(dismissedOn, today) < QUIET_DAYS_AFTER_DISMISSAL) return false;
  return moods.filter((mood) => mood === "low" || mood === "bad").length >= LOW_DAYS_TO_NOTICE;
}
