import * as z from "zod/mini";

import { weekOf, type Day, type Month } from "../days";
import type { Task } from "../plan/task";
import type { PracticeExam } from "../practice-exams/exam";
import type { Range } from "../range";
import type { Round } from "../timer/round";

/** The stored tasks, rounds and mock exams of some months. */
export type StudyLog = {
  tasks: readonly Task[];
  rounds: readonly Round[];
  exams: readonly PracticeExam[];
};

export type DaySummary = {
  day: Day;
  tasksDone: number;
  /** Completed rounds. */
  rounds: number;
  minutes: number;
  /** One completed round or one ticked task makes a day count. */
  counts: boolean;
};

export const WEEKLY_AIM_RANGE: Range = { min: 1, max: 7, step: 1 };
export const DEFAULT_WEEKLY_AIM = 4;

/** One piece of study, from a round or from a ticked task. */
type Effort = { day: Day; subject: string | null; minutes: number; rounds: number; ticks: number };

const effortsOf = ({ tasks, rounds }: StudyLog): Effort[] => [
  ...rounds.map((round) => ({
    day: round.day,
    subject: round.subject,
    minutes: round.minutes,
    rounds: Number(round.completed),
    ticks: 0,
  })),
  ...tasks
    .filter((task) => task.done)
    .map(({ date, subject, extraMinutes = 0 }) => ({
      day: date,
      subject,
      minutes: extraMinutes,
      rounds: 0,
      ticks: 1,
    })),
];

const sum = <T>(items: readonly T[], amount: (item: T) => number): number =>
  items.reduce((total, item) => total + amount(item), 0);

function summarise(efforts: readonly Effort[], day: Day): DaySummary {
  const own = efforts.filter((effort) => effort.day === day);
  const tasksDone = sum(own, (effort) => effort.ticks);
  const rounds = sum(own, (effort) => effort.rounds);
  const minutes = sum(own, (effort) => effort.minutes);
  return { day, tasksDone, rounds, minutes, counts: tasksDone + rounds > 0 };
}

export const summariseDay = (log: StudyLog, day: Day): DaySummary => summarise(effortsOf(log), day);

export const totalSchema = z.object({ days: z.int(), minutes: z.int() });
export type Total = z.infer<typeof totalSchema>;

export function totalOf(log: StudyLog): Total {
  const efforts = effortsOf(log);
  const counted = efforts.filter(({ ticks, rounds }) => ticks + rounds > 0);
  return {
    days: new Set(counted.map(({ day }) => day)).size,
    minutes: sum(efforts, (effort) => effort.minutes),
  };
}

/** The road already walked, from a total for each month, so that no start reads years of records. */
export const roadSoFar = (totals: Record<Month, Total>): Total => ({
  days: sum(Object.values(totals), (total) => total.days),
  minutes: sum(Object.values(totals), (total) => total.minutes),
});

export type WeekSummary = {
  days: DaySummary[];
  daysStudied: number;
  minutes: number;
  /** Most minutes first; study without a subject is under `null`. */
  subjects: { subject: string | null; minutes: number }[];
};

/** Monday to Sunday of the week that holds `day`. */
export function summariseWeek(log: StudyLog, day: Day): WeekSummary {
  const week = weekOf(day);
  const efforts = effortsOf(log).filter((effort) => week.includes(effort.day));
  const days = week.map((each) => summarise(efforts, each));
  const subjects = [...new Set(efforts.map(({ subject }) => subject))]
    .map((subject) => ({
      subject,
      minutes: sum(efforts, (effort) => (effort.subject === subject ? effort.minutes : 0)),
    }))
    .filter(({ minutes }) => minutes > 0)
    .sort((a, b) => b.minutes - a.minutes);
  return {
    days,
    subjects,
    daysStudied: days.filter(({ counts }) => counts).length,
    minutes: sum(days, ({ minutes }) => minutes),
  };
}

export type SubjectPair = { subject: string | null; minutes: number; before: number };

/** Each subject of either week with its minutes in both, this week's first. */
export function pairSubjects(week: WeekSummary, before: WeekSummary): SubjectPair[] {
  const minutesIn = ({ subjects }: WeekSummary, wanted: string | null) =>
    subjects.find(({ subject }) => subject === wanted)?.minutes ?? 0;
  const subjects = new Set([...week.subjects, ...before.subjects].map(({ subject }) => subject));
  return [...subjects].map((subject) => ({
    subject,
    minutes: minutesIn(week, subject),
    before: minutesIn(before, subject),
  }));
}
