import { noteAt, type DayNote } from "@gunbegun/domain/quote/note";

import { useExam } from "@/hooks/home/use-exam";
import { useConfig } from "@/hooks/use-config";
import { useClock } from "@/stores/clock-store";

/** The note that leads a student's Home right now. Most days have none. */
export function useDayNote(): DayNote | null {
  const { today, hour } = useClock();
  return noteAt(useConfig().notes, useExam(), today, hour);
}
