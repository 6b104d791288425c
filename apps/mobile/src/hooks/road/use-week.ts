import { weekOf, type Day } from "@gunbegun/domain/days";
import { summariseWeek, type WeekSummary } from "@gunbegun/domain/road/week";

import { useStudy } from "@/hooks/use-study";
import { useToday } from "@/stores/clock-store";

/** The week that holds `day`, or `undefined` until it has been read. */
export function useWeek(day: Day): WeekSummary | undefined {
  const today = useToday();
  const study = useStudy(weekOf(day));
  return study && summariseWeek(study, day, today);
}
