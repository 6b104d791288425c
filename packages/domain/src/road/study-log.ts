import type { Day } from "../days";
import { questionsOf, type Task } from "../plan/task";
import { studyOfExam, type PracticeExam } from "../practice-exams/exam";
import type { Round } from "../timer/round";

import type { Closing } from "./closing";
import { sunOf, type Sun } from "./sun";

/** The stored records of some months. */
export type StudyLog = {
  tasks: readonly Task[];
  rounds: readonly Round[];
  exams: readonly PracticeExam[];
  /** One for each day that was ever closed. */
  closings: readonly Closing[];
};

export type DaySummary = {
  day: Day;
  sun: Sun;
  tasksDone: number;
  /** Completed rounds. */
  rounds: number;
  exams: number;
  minutes: number;
  questions: number;
};

/** The minutes and questions that one record adds, and what they were spent on. */
export type Effort = {
  subject: string | null;
  /** The task or the mock exam behind it, which names study that has no subject. */
  source: Task | PracticeExam | undefined;
  minutes: number;
  questions: number;
};

export const sum = <T>(items: readonly T[], amount: (item: T) => number): number =>
  items.reduce((total, item) => total + amount(item), 0);

/** The records of the days that pass `isWanted`. */
export const logOf = (log: StudyLog, isWanted: (day: Day) => boolean): StudyLog => ({
  tasks: log.tasks.filter(({ date }) => isWanted(date)),
  rounds: log.rounds.filter(({ day }) => isWanted(day)),
  exams: log.exams.filter(({ day }) => isWanted(day)),
  closings: log.closings.filter(({ day }) => isWanted(day)),
});

export const effortsOf = ({ tasks, rounds, exams }: StudyLog): Effort[] => [
  ...rounds.map(({ subject, taskId, minutes }) => ({
    subject,
    source: tasks.find(({ id }) => id === taskId),
    minutes,
    questions: 0,
  })),
  ...tasks.map((task) => ({
    subject: task.subject,
    source: task,
    minutes: task.done ? (task.extraMinutes ?? 0) : 0,
    questions: questionsOf(task),
  })),
  ...exams.map((exam) => ({ ...studyOfExam(exam), source: exam })),
];

export function summariseDay(log: StudyLog, day: Day): DaySummary {
  const own = logOf(log, (other) => other === day);
  const efforts = effortsOf(own);
  return {
    day,
    sun: sunOf(own, day),
    tasksDone: own.tasks.filter(({ done }) => done).length,
    rounds: own.rounds.filter(({ completed }) => completed).length,
    exams: own.exams.length,
    minutes: sum(efforts, ({ minutes }) => minutes),
    questions: sum(efforts, ({ questions }) => questions),
  };
}

export const hasStudy = ({ sun, minutes }: DaySummary): boolean => sun > 0 || minutes > 0;
