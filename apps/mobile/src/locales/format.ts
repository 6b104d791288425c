import type { ExamDate } from "@gunbegun/domain/content";
import {
  addDays,
  dayAt,
  HOUR,
  MINUTE,
  weekdayOf,
  type Day,
  type Instant,
  type Weekday,
} from "@gunbegun/domain/days";

import { t } from ".";

const MONTHS = "Ocak Şubat Mart Nisan Mayıs Haziran Temmuz Ağustos Eylül Ekim Kasım Aralık".split(
  " ",
);
const WEEKDAYS = {
  wide: ["Pazartesi", "Salı", "Çarşamba", "Perşembe", "Cuma", "Cumartesi", "Pazar"],
  abbreviated: ["Pzt", "Sal", "Çar", "Per", "Cum", "Cmt", "Paz"],
};

/** 1 is Ocak. */
export const monthName = (month: number): string => MONTHS[month - 1] ?? "";

export const weekdayName = (weekday: Weekday, width: keyof typeof WEEKDAYS = "wide"): string =>
  WEEKDAYS[width][weekday - 1] ?? "";

/** Pzt, Çar, Cum */
export function formatWeekdays(weekdays: readonly Weekday[]): string {
  if (weekdays.length === 7) return t("plan.everyDay");
  if (weekdays.join("") === "12345") return t("plan.schoolDays");
  return weekdays.map((weekday) => weekdayName(weekday, "abbreviated")).join(", ");
}

/** 6 Ocak */
export const formatDay = (day: Day): string =>
  `${Number(day.slice(8))} ${monthName(Number(day.slice(5, 7)))}`;

/** 6 Ocak 2027 */
export const formatFullDate = (day: Day): string => `${formatDay(day)} ${day.slice(0, 4)}`;

/** 6 Ocak Çarşamba */
export const formatDayAndWeekday = (day: Day): string =>
  `${formatDay(day)} ${weekdayName(weekdayOf(day))}`;

/** Bugün, Dün or Yarın; otherwise the date, with its year only when that is another. */
export function formatNearDay(day: Day, today: Day): string {
  if (day === today) return t("common.today");
  if (day === addDays(today, -1)) return t("common.yesterday");
  if (day === addDays(today, 1)) return t("common.tomorrow");
  return day.slice(0, 4) === today.slice(0, 4) ? formatDayAndWeekday(day) : formatFullDate(day);
}

/** 1 sa 15 dk */
export function formatMinutes(total: number): string {
  const hours = t("common.hoursShort", { value: Math.floor(total / 60) });
  const minutes = t("common.minutesShort", { value: total % 60 });
  if (total < 60) return minutes;
  return total % 60 === 0 ? hours : `${hours} ${minutes}`;
}

/** A wait, rounded up so that it is over when the student is told that it is. */
export function formatWait(seconds: number): string {
  if (seconds <= 60) return t("common.seconds", { value: seconds });
  if (seconds <= 3600) return t("common.minutes", { value: Math.ceil(seconds / 60) });
  return t("common.hours", { value: Math.ceil(seconds / 3600) });
}

/** The age of a post: az önce, 12 dk, 3 sa, then its date. */
export function formatAge(time: string, now: Instant): string {
  const age = now - Date.parse(time);
  if (age < MINUTE) return t("common.justNow");
  if (age < HOUR) return t("common.minutesShort", { value: Math.floor(age / MINUTE) });
  if (age < 24 * HOUR) return t("common.hoursShort", { value: Math.floor(age / HOUR) });
  return formatDay(dayAt(Date.parse(time)));
}

/** 13 Haziran 2027 (tahmini). Given `today`, the year is left out when it is this one. */
export function formatExamDate({ date, estimated }: ExamDate, today?: Day): string {
  const text = date.slice(0, 4) === today?.slice(0, 4) ? formatDay(date) : formatFullDate(date);
  return estimated ? t("account.entry.examDate.estimated", { date: text }) : text;
}

/** 06:24 */
export const formatClock = (seconds: number): string =>
  [Math.floor(seconds / 60), seconds % 60].map((part) => String(part).padStart(2, "0")).join(":");

/** 06:24, and from an hour on 2:45:00 */
export const formatLongClock = (seconds: number): string =>
  (seconds < 3600 ? "" : `${Math.floor(seconds / 3600)}:`) + formatClock(seconds % 3600);
