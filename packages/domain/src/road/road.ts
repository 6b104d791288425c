import type { Exam } from "../countdown";
import { addDays, addMonths, daysFrom, mondayOf, monthOf, type Day, type Month } from "../days";

import { milestonesIn, type DatedMilestone } from "./milestones";
import type { Sun } from "./sun";
import { totalBefore, totalOfDays, type DayTotal, type MonthTotals, type Total } from "./totals";

/** From the student's first day to the exam, and on to today once the exam is behind. */
export type Road = {
  first: Day;
  last: Day;
  today: Day;
  exam: Pick<Exam, "date" | "lastDay">;
  months: MonthTotals;
};

/** Study that is written down for a day before the student joined moves the first day back. */
export function roadOf(months: MonthTotals, joined: Day, exam: Road["exam"], today: Day): Road {
  const starts = [joined, ...Object.values(months).map(({ first }) => first)];
  const first = starts.reduce((earliest, day) => (day < earliest ? day : earliest), today);
  return { first, last: exam.lastDay > today ? exam.lastDay : today, today, exam, months };
}

export function monthsOfRoad({ first, last }: Road): Month[] {
  const months = [];
  for (let month = monthOf(first); month <= monthOf(last); month = addMonths(month, 1)) {
    months.push(month);
  }
  return months;
}

const RECENT_WEEKS = 4;

/** The last four weeks. A new student gets the first four, with the road ahead in them. */
export function recentDays({ first, today }: Road): Day[] {
  const from = addDays(today, -7 * (RECENT_WEEKS - 1));
  return daysFrom(mondayOf(from < first ? first : from), 7 * RECENT_WEEKS);
}

export type RoadDay = { day: Day; sun: Sun; isExam: boolean; hasMilestone: boolean };

/** Some consecutive days of the road. */
export type Stretch = {
  /** Monday to Sunday, with `null` for a day outside the stretch. */
  weeks: (RoadDay | null)[][];
  milestones: DatedMilestone[];
  total: Total;
  /** The last of its days that has a sun. */
  lastSun: Day | undefined;
};

/** `totals` are the days that have come, of every month that `days` touch. */
export function stretchOf(road: Road, days: readonly Day[], totals: readonly DayTotal[]): Stretch {
  const own = days.filter((day) => road.first <= day && day <= road.last);
  const studied = totals.filter(({ day }) => own.includes(day));
  const before = totalBefore(road.months, monthOf(days[0] ?? road.first));
  const milestones = milestonesIn(before, totals).filter(({ day }) => own.includes(day));
  const roadDay = (day: Day): RoadDay => ({
    day,
    sun: studied.find((each) => each.day === day)?.sun ?? 0,
    isExam: road.exam.date <= day && day <= road.exam.lastDay,
    hasMilestone: milestones.some((each) => each.day === day),
  });
  return {
    weeks: [...new Set(own.map(mondayOf))].map((monday) =>
      daysFrom(monday, 7).map((day) => (own.includes(day) ? roadDay(day) : null)),
    ),
    milestones,
    total: totalOfDays(studied),
    lastSun: studied.filter(({ sun }) => sun > 0).at(-1)?.day,
  };
}
