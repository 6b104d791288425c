import type { Day } from "@gunbegun/domain/days";
import { sunOf, type Sun } from "@gunbegun/domain/road/sun";
import { useShallow } from "zustand/shallow";

import type { DayMark } from "@/components/ui/calendar-day";
import { useStudy } from "@/hooks/use-study";
import { useToday } from "@/stores/clock-store";

import { describeSun } from "./describe";
import { SunMark } from "./sun-mark";

const markOf = (sun: Sun): DayMark => ({
  picture: <SunMark sun={sun} size={18} />,
  label: describeSun(sun, false),
});

/** Stays the same object until a sun changes, so that most ticks draw no day again. */
function useSuns(days: readonly Day[]): Record<Day, Sun> {
  const today = useToday();
  const study = useStudy(days);
  const keepIfSame = useShallow((suns: Record<Day, Sun>) => suns);
  const past = days.filter((day) => day <= today);
  return keepIfSame(study ? Object.fromEntries(past.map((day) => [day, sunOf(study, day)])) : {});
}

/** The suns of a calendar's days. A day that has not come has none yet. */
export function useSunMarks(days: readonly Day[]): Record<Day, DayMark> {
  const suns = Object.entries(useSuns(days)).filter(([, sun]) => sun > 0);
  return Object.fromEntries(suns.map(([day, sun]) => [day, markOf(sun)]));
}
