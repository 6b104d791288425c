import { moodWindow } from "@gunbegun/domain/diary";
import { daysBehindHome, viewHome, type HomeView } from "@gunbegun/domain/home/home";
import { useEffect } from "react";

import { useExam } from "@/hooks/home/use-exam";
import { useTodaysQuote } from "@/hooks/use-config";
import { useStored, useStoredParts } from "@/hooks/use-stored";
import { useStudy } from "@/hooks/use-study";
import { useClock } from "@/stores/clock-store";
import { diaryShelf } from "@/stores/diary-store";
import { noteVisit, visitsShelf } from "@/stores/home/visits-store";
import { loadStudy } from "@/stores/study-store";
import { timerShelf } from "@/stores/timer-store";

/** Has the phone read Home's records while the navigator loads, so that Home is drawn only once. */
export function readAheadForHome(): void {
  const { today } = useClock.getState();
  void loadStudy(daysBehindHome(today));
  void timerShelf.load();
  void visitsShelf.load();
  for (const day of moodWindow(today)) void diaryShelf.load(day);
}

/** `undefined` until the phone's records have been read. The quote and countdown don't wait. */
export function useHome(): HomeView | undefined {
  const today = useClock((clock) => clock.today);
  const hour = useClock((clock) => clock.hour);
  const exam = useExam();
  const quote = useTodaysQuote();
  const study = useStudy(daysBehindHome(today));
  const timer = useStored(timerShelf);
  const visits = useStored(visitsShelf);
  const moods = useStoredParts(diaryShelf, moodWindow(today)).flatMap((entry) => entry?.mood ?? []);

  useEffect(() => void noteVisit(today), [today]);

  return (
    study && timer && visits && viewHome({ today, hour, exam, quote, study, timer, visits, moods })
  );
}
