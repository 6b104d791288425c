import { dayAt, type Day } from "@gunbegun/domain/days";
import { roadOf, stretchOf, type Road, type Stretch } from "@gunbegun/domain/road/road";

import { useUser } from "@/hooks/account/use-user";
import { useExam } from "@/hooks/home/use-exam";
import { useToday } from "@/stores/clock-store";
import { monthsOf } from "@/stores/study-store";

import { useDayTotals, useMonthTotals } from "./use-totals";

/** `undefined` until the totals have been read. */
export function useRoad(): Road | undefined {
  const user = useUser();
  const exam = useExam();
  const today = useToday();
  const months = useMonthTotals();
  return months && roadOf(months, dayAt(Date.parse(user.createdAt)), exam, today);
}

/** Its weeks are there at once, so that nothing moves when the suns arrive. */
export function useStretch(road: Road, days: readonly Day[]): Stretch & { isRead: boolean } {
  const totals = useDayTotals(monthsOf(days).filter((month) => month in road.months));
  return { ...stretchOf(road, days, totals ?? []), isRead: totals !== undefined };
}
