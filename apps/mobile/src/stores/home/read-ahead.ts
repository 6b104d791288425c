import { moodWindow } from "@gunbegun/domain/diary";
import { daysBehindHome } from "@gunbegun/domain/home/home";

import { useClock } from "@/stores/clock-store";
import { diaryShelf } from "@/stores/diary-store";
import { savedQuoteShelf } from "@/stores/quote-store";
import { loadStudy } from "@/stores/study-store";
import { timerShelf } from "@/stores/timer-store";

import { visitsShelf } from "./visits-store";

/**
 * Begins the reads that Home is about to ask for, so that it is usually drawn once, in its final
 * order. Nothing waits for them.
 */
export function readAheadForHome(): void {
  const { today } = useClock.getState();
  for (const shelf of [timerShelf, visitsShelf, savedQuoteShelf]) void shelf.load();
  void loadStudy(daysBehindHome(today));
  for (const day of moodWindow(today)) void diaryShelf.load(day);
}
