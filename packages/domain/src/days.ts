import * as z from "zod/mini";

/** A calendar day as `YYYY-MM-DD`. Days compare and sort as plain strings. */
export type Day = string;
/** A calendar month as `YYYY-MM`. */
export type Month = string;
/** Milliseconds since the Unix epoch. */
export type Instant = number;
/** 1 is Monday and 7 is Sunday. */
export type Weekday = number;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Türkiye keeps UTC+3 all year, so an offset does the job of a time zone database.
const ISTANBUL_OFFSET = 3 * HOUR;

export const WEEKDAYS: readonly Weekday[] = [1, 2, 3, 4, 5, 6, 7];

export const daySchema = z.iso.date();

/** Days since 1 January 1970. */
export const dayNumber = (day: Day): number => Date.parse(day) / DAY;

const fromDayNumber = (number: number): Day => new Date(number * DAY).toISOString().slice(0, 10);

/** The day in Istanbul: the only "today" that the product knows, wherever the phone is. */
export const dayAt = (now: Instant): Day =>
  fromDayNumber(Math.floor((now + ISTANBUL_OFFSET) / DAY));

/** The instant of the Istanbul midnight that opens `day`. */
export const startOfDay = (day: Day): Instant => dayNumber(day) * DAY - ISTANBUL_OFFSET;

/** The hour in Istanbul, 0 to 23. */
export const hourAt = (now: Instant): number => Math.floor(((now + ISTANBUL_OFFSET) % DAY) / HOUR);

export type PartOfDay = "night" | "morning" | "day" | "evening";

/** At night, a student may still be living yesterday. */
export function partOfDay(hour: number): PartOfDay {
  if (hour < 4) return "night";
  if (hour < 12) return "morning";
  return hour < 19 ? "day" : "evening";
}

/** The days that a student may be living at this hour, oldest first. */
export const livedDays = (today: Day, hour: number): Day[] =>
  partOfDay(hour) === "night" ? [addDays(today, -1), today] : [today];

export const addDays = (day: Day, count: number): Day => fromDayNumber(dayNumber(day) + count);

export const daysBetween = (from: Day, to: Day): number => dayNumber(to) - dayNumber(from);

/** `count` consecutive days, beginning with `first`. */
export const daysFrom = (first: Day, count: number): Day[] =>
  Array.from({ length: count }, (_, index) => addDays(first, index));

export const weekdayOf = (day: Day): Weekday => new Date(day).getUTCDay() || 7;

export const mondayOf = (day: Day): Day => addDays(day, 1 - weekdayOf(day));

/** Monday to Sunday of the week that holds `day`. */
export const weekOf = (day: Day): Day[] => daysFrom(mondayOf(day), 7);

export const monthOf = (day: Day): Month => day.slice(0, 7);

export function addMonths(month: Month, count: number): Month {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + count);
  return monthOf(date.toISOString());
}

export function daysOfMonth(month: Month): Day[] {
  const first = `${month}-01`;
  return daysFrom(first, daysBetween(first, `${addMonths(month, 1)}-01`));
}
