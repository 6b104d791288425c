import { monthOf, type Month } from "@gunbegun/domain/days";
import {
  daysSoFar,
  totalSoFar,
  type DayTotal,
  type MonthTotals,
  type Total,
} from "@gunbegun/domain/road/totals";
import { useEffect } from "react";

import { useHasPainted } from "@/hooks/use-has-painted";
import { useStored, useStoredParts } from "@/hooks/use-stored";
import { useToday } from "@/stores/clock-store";
import { completeTotals, recountMonth } from "@/stores/road/recount";
import { dayTotalShelf, totalShelf } from "@/stores/road/totals-store";
import { useStorageHealth } from "@/stores/storage-health";
import { joinParts } from "@/stores/study-store";

/** `undefined` while they are read, or counted anew because they were lost or outdated. */
export function useMonthTotals(): MonthTotals | undefined {
  const totals = useStored(totalShelf);
  const isLacking = totals !== undefined && totals.uncounted?.length !== 0;
  const hasPainted = useHasPainted();
  const isHealthy = useStorageHealth((problems) => Object.keys(problems).length === 0);
  useEffect(() => {
    if (isLacking && hasPainted) void completeTotals();
    // A month that could not be read is tried again when the storage recovers.
  }, [isLacking, hasPainted, isHealthy]);
  return isLacking ? undefined : totals?.months;
}

/** The days of these months that hold study and have come. */
export function useDayTotals(months: readonly Month[]): DayTotal[] | undefined {
  const today = useToday();
  const totals = useMonthTotals();
  const parts = useStoredParts(dayTotalShelf, months);
  const lost = months.find((month, index) => totals?.[month] && parts[index]?.length === 0);
  useEffect(() => {
    if (lost) void recountMonth(lost);
  }, [lost]);
  const days = totals && joinParts(parts);
  return days && daysSoFar(days, today);
}

/** The suns, minutes and questions of the whole road up to today. */
export function useRoadTotal(): Total | undefined {
  const today = useToday();
  const months = useMonthTotals();
  const days = useDayTotals([monthOf(today)]);
  return months && days && totalSoFar(months, days, today);
}
