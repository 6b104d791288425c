import type { Day } from "@gunbegun/domain/days";
import { diaryEntrySchema, type DiaryEntry } from "@gunbegun/domain/diary";
import { isBlank } from "@gunbegun/domain/text";
import * as z from "zod/mini";

import { stamp } from "@/services/stamp";

import { createShelf } from "./shelf";

/** One part for each date, which is what allows only one entry a day. */
export const diaryShelf = createShelf<DiaryEntry | null>({
  name: "diary",
  schema: z.nullable(diaryEntrySchema),
  empty: null,
});

/** Changes the mood or the text and keeps the other. An entry left with neither is removed. */
export const writeDiary = (date: Day, change: Partial<Pick<DiaryEntry, "mood" | "text">>) =>
  diaryShelf.update((before) => {
    const { id, now } = stamp();
    const updatedAt = new Date(now).toISOString();
    const entry = { id, date, mood: null, text: "", ...before, ...change, updatedAt };
    return entry.mood === null && isBlank(entry.text) ? null : entry;
  }, date);

export const deleteDiaryEntry = (date: Day) => diaryShelf.update(() => null, date);
