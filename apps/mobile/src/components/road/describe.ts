import type { RoadDay } from "@gunbegun/domain/road/road";
import type { DaySummary } from "@gunbegun/domain/road/study-log";
import type { Sun } from "@gunbegun/domain/road/sun";
import type { Topic, WeekSummary } from "@gunbegun/domain/road/week";

import { t } from "@/locales";
import { formatFullDate, formatMinutes } from "@/locales/format";

export const SUN_NAMES = ["none", "low", "high", "full"] as const;

/** 2.140 */
export const formatCount = (count: number): string =>
  String(count).replace(/\B(?=(\d{3})+$)/g, ".");

type Amounts = Partial<Omit<DaySummary, "day" | "sun">> & { suns?: number; days?: number };

/** 3 tur · 1 sa 15 dk · 90 soru, without whatever is zero. */
export function describeAmounts(amounts: Amounts): string {
  const { suns, days, tasksDone, rounds, exams, minutes, questions } = amounts;
  const parts = [
    suns && t("road.suns", { value: suns }),
    days && t("road.week.days", { value: days }),
    tasksDone && t("road.tasks", { value: tasksDone }),
    rounds && t("road.rounds", { value: rounds }),
    exams && t("road.exams", { value: exams }),
    minutes && formatMinutes(minutes),
    questions && t("road.questions", { value: formatCount(questions) }),
  ];
  return parts.filter(Boolean).join(" · ");
}

export function describeSun(sun: Sun, isOpen: boolean): string {
  if (sun !== 0) return t(`road.sun.${SUN_NAMES[sun]}`);
  return isOpen ? t("road.openDay") : t("road.restDay");
}

/** What a day of the road says to a screen reader. */
export function describeRoadDay(
  { day, sun, isExam, hasMilestone }: RoadDay,
  isOpen: boolean,
): string {
  const parts = [
    formatFullDate(day),
    isExam && t("road.examDay"),
    (sun > 0 || !isExam) && describeSun(sun, isOpen),
    hasMilestone && t("road.milestone.here"),
  ];
  return parts.filter(Boolean).join(", ");
}

export const topicName = ({ kind, name }: Topic): string =>
  kind === "subject" || kind === "task" ? name : t(`road.topics.${kind}`, { name });

/** What a pair of bars says to a screen reader. */
export function describeBars(name: string, amounts: Amounts, minutesBefore: number): string {
  const own = `${name}: ${describeAmounts(amounts) || t("road.week.noMinutes")}`;
  if (minutesBefore === 0) return own;
  return `${own}. ${t("road.week.beforeWas", { value: formatMinutes(minutesBefore) })}`;
}

/** The days studied in a week, against its aim while it has one. */
export function describeDays(value: number, aim: number | undefined): string {
  if (aim === undefined) return describeAmounts({ days: value });
  if (value === 0) return t("road.rhythm.aim", { aim });
  return value <= aim ? t("road.week.daysOfAim", { value, aim }) : describeAmounts({ days: value });
}

export const describeWeek = ({ daysStudied, minutes, questions }: WeekSummary): string =>
  describeAmounts({ days: daysStudied, minutes, questions });
