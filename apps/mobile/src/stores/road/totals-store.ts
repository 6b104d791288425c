import type { Month } from "@gunbegun/domain/days";
import type { StudyLog } from "@gunbegun/domain/road/study-log";
import {
  dayTotalSchema,
  dayTotalsOf,
  monthTotalSchema,
  withMonth,
  type DayTotal,
} from "@gunbegun/domain/road/totals";
import { replaceEqualDeep } from "@tanstack/react-query";
import * as z from "zod/mini";

import { createShelf } from "@/stores/shelf";

// Both shelves are worked out from the records, so that the road never reads years of them.

const totalsSchema = z.object({
  months: z.record(z.string(), monthTotalSchema),
  /** The months whose records are still to be counted, or `null` until they have been listed. */
  uncounted: z.nullable(z.array(z.string())),
});

const NOT_COUNTED: z.infer<typeof totalsSchema> = { months: {}, uncounted: null };

/** When the way in which a day counts changes, one more such migration has all counted again. */
export const totalShelf = createShelf({
  name: "totals",
  schema: totalsSchema,
  migrations: [() => NOT_COUNTED],
  empty: NOT_COUNTED,
  cache: true,
});

export const dayTotalShelf = createShelf<readonly DayTotal[]>({
  name: "day-totals",
  schema: z.array(dayTotalSchema),
  empty: [],
  cache: true,
});

export const loadTotals = (months: readonly Month[]) =>
  Promise.all([totalShelf.load(), ...months.map(dayTotalShelf.load)]);

export const hasTotals = (months: readonly Month[]): boolean =>
  totalShelf.peek() !== undefined && months.every((month) => dayTotalShelf.peek(month));

/** Counts one month from all of its records. What has not changed is neither written nor drawn. */
export function countMonth(month: Month, log: StudyLog): void {
  const days = dayTotalsOf(log);
  dayTotalShelf.set(replaceEqualDeep(dayTotalShelf.peek(month), days), month);
  void totalShelf.update((totals) =>
    replaceEqualDeep(totals, {
      months: withMonth(totals.months, month, days),
      uncounted: totals.uncounted?.filter((other) => other !== month) ?? null,
    }),
  );
}
