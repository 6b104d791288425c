import * as z from "zod/mini";

import { daySchema, monthOf, type Day, type Month } from "../days";

import { sum, summariseDay, type StudyLog } from "./study-log";
import { SUNS } from "./sun";

/** What the road shows of a day, kept beside its records so that the road need not read them. */
export const dayTotalSchema = z.object({
  day: daySchema,
  sun: z.literal(SUNS),
  minutes: z.int(),
  questions: z.int(),
});

export const monthTotalSchema = z.object({
  /** The month's first day of study. */
  first: z.string(),
  /** Days with a sun of any height. */
  suns: z.int(),
  minutes: z.int(),
  questions: z.int(),
});

export type DayTotal = z.infer<typeof dayTotalSchema>;
export type MonthTotal = z.infer<typeof monthTotalSchema>;
export type Total = Omit<MonthTotal, "first">;
/** Only the months that hold any study. */
export type MonthTotals = Record<Month, MonthTotal>;

/** The days of `log` that hold any study, in order. */
export function dayTotalsOf(log: StudyLog): DayTotal[] {
  const days = new Set([
    ...log.tasks.map(({ date }) => date),
    ...[...log.rounds, ...log.exams].map(({ day }) => day),
  ]);
  return [...days]
    .sort()
    .map((day) => summariseDay(log, day))
    .map(({ day, sun, minutes, questions }) => ({ day, sun, minutes, questions }))
    .filter(({ sun, minutes, questions }) => sun + minutes + questions > 0);
}

export const addTotals = (totals: readonly Total[]): Total => ({
  suns: sum(totals, ({ suns }) => suns),
  minutes: sum(totals, ({ minutes }) => minutes),
  questions: sum(totals, ({ questions }) => questions),
});

export const totalOfDays = (days: readonly DayTotal[]): Total =>
  addTotals(days.map((day) => ({ ...day, suns: Math.sign(day.sun) })));

/** `months` with one month counted anew from its days. */
export function withMonth(
  months: MonthTotals,
  month: Month,
  days: readonly DayTotal[],
): MonthTotals {
  const others = Object.fromEntries(Object.entries(months).filter(([other]) => other !== month));
  return days[0] ? { ...others, [month]: { first: days[0].day, ...totalOfDays(days) } } : others;
}

export const totalBefore = (months: MonthTotals, month: Month): Total =>
  addTotals(Object.entries(months).flatMap(([other, total]) => (other < month ? [total] : [])));

/** A day that has not come counts in no total until it comes. */
export const daysSoFar = (days: readonly DayTotal[], today: Day): DayTotal[] =>
  days.filter(({ day }) => day <= today);

/** The whole road up to today. `days` are those of today's month. */
export const totalSoFar = (months: MonthTotals, days: readonly DayTotal[], today: Day): Total =>
  addTotals([totalBefore(months, monthOf(today)), totalOfDays(daysSoFar(days, today))]);
