import type { Day } from "@gunbegun/domain/days";
import { sunOf, SUNS } from "@gunbegun/domain/road/sun";
import { useShallow } from "zustand/shallow";

import type { DayMark } from "@/components/ui/calendar-day";
import { useStudy } from "@/hooks/use-study";
import { useToday } from "@/stores/clock-store";

import { describeSun } from "./describe";
import { SunMark } from "./sun-mark";

type Marks = Record<Day, DayMark | undefined>;

/** One for each height, so that a day is drawn again only when its own sun moves. */
const MARKS = SUNS.map((sun): DayMark | undefined =>
  sun === 0
    ? undefined
    : { picture: <SunMark sun={sun} size={18} />, label: describeSun(sun, false) },
);

/** The suns of a calendar's days that have come. It stays the same object until one changes. */
export function useSunMarks(days: readonly Day[]): Marks {
  const today = useToday();
  const study = useStudy(days);
  const keepIfSame = useShallow((marks: Marks) => marks);
  const past = days.filter((day) => day <= today);
  return keepIfSame(
    study ? Object.fromEntries(past.map((day) => [day, MARKS[sunOf(study, day)]])) : {},
  );
}
