import { addDays, dayNumber, daysFrom, HOUR, startOfDay, weekdayOf, type Day } from "../days";
import type { Paper } from "../papers";
import { newTask, type Task } from "../plan/task";
import type { PracticeExam } from "../practice-exams/exam";
import { variantsOf } from "../practice-exams/exam-papers";
import type { Round } from "../timer/round";

import { closeDay, wasEverClosed, type Closable } from "./closing";
import { sunOf } from "./sun";

// Made-up study for the demo, so that the road can be seen without ten weeks of waiting.

const SAMPLE_DAYS = 70;
const MARK = "sample:";

/** How many tasks each day has. Seventeen days, so that no two weeks look alike. */
const LOADS = [2, 3, 1, 4, 0, 2, 4, 1, 3, 2, 0, 3, 2, 2, 4, 1, 3];
const SUNDAY = 7;

export type SampleSource = { subjects: readonly string[]; paper: Paper | undefined };

export const sampleDays = (today: Day): Day[] =>
  daysFrom(addDays(today, -SAMPLE_DAYS), SAMPLE_DAYS);

const isSample = ({ id }: { id: string }): boolean => id.startsWith(MARK);

const pick = <T>(items: readonly T[], number: number): T | undefined =>
  items[number % items.length];

/** A day's first two tasks are ticked without the timer, so that a light day has a lower sun. */
function workOf(day: Day, order: number, { subjects }: SampleSource) {
  const seed = dayNumber(day) * 3 + order * 5;
  const subject = pick(subjects.slice(0, 7), seed) ?? null;
  const questionTarget = 10 + 5 * (seed % 5);
  const stamp = { id: `${MARK}${day}:${order}`, now: startOfDay(day) + (16 + order) * HOUR };
  const fields = { title: `Örnek: ${subject} testi`, subject, pomodoroTarget: 0, questionTarget };
  const task: Task = { ...newTask(fields, day, stamp), order, done: true };
  if (order < 2) return { task: { ...task, extraMinutes: 30 + 10 * (seed % 4) }, rounds: [] };
  const round: Round = {
    id: task.id,
    taskId: task.id,
    startedAt: task.createdAt,
    day,
    minutes: 25,
    completed: true,
    subject,
  };
  return { task: { ...task, pomodoroDone: 1 }, rounds: [round] };
}

/** Nets that rise slowly, with a dip now and then. */
function examOf(day: Day, week: number, paper: Paper): PracticeExam[] {
  const share = 0.52 + 0.018 * week - (week % 3 === 1 ? 0.04 : 0);
  return variantsOf(paper)
    .slice(0, 1)
    .map((variant) => ({
      ...variant,
      id: `${MARK}${day}`,
      day,
      createdAt: new Date(startOfDay(day) + 13 * HOUR).toISOString(),
      tests: variant.tests.map((test) => ({
        ...test,
        right: Math.round(test.questions * share),
        wrong: Math.round(test.questions * 0.15),
      })),
    }));
}

/** Takes the sample out, and leaves all that the student recorded. */
export function withoutSample(study: Closable): Closable {
  const own = {
    ...study,
    tasks: study.tasks.filter((task) => !isSample(task)),
    rounds: study.rounds.filter((round) => !isSample(round)),
    exams: study.exams.filter((exam) => !isSample(exam)),
  };
  const wasOnlySample = (day: Day) => sunOf(study, day) > 0 && sunOf(own, day) === 0;
  return { ...own, closings: study.closings.filter(({ day }) => !wasOnlySample(day)) };
}

/** Adds ten weeks up to yesterday. `study` must span `sampleDays`. */
export function withSample(study: Closable, today: Day, source: SampleSource): Closable {
  const own = withoutSample(study);
  const days = sampleDays(today);
  const sundays = days.filter((day) => weekdayOf(day) === SUNDAY);
  const work = days
    .filter((day) => !sundays.includes(day))
    .flatMap((day) =>
      Array.from({ length: pick(LOADS, dayNumber(day)) ?? 0 }, (_, order) =>
        workOf(day, order, source),
      ),
    );
  const { paper } = source;
  const filled = {
    ...own,
    tasks: [...own.tasks, ...work.map(({ task }) => task)],
    rounds: [...own.rounds, ...work.flatMap(({ rounds }) => rounds)],
    exams: [
      ...own.exams,
      ...sundays.flatMap((day, week) => (paper ? examOf(day, week, paper) : [])),
    ],
  };
  // Otherwise Home would ask the student to close a day that they never lived.
  const yesterday = addDays(today, -1);
  const isOpen = sunOf(own, yesterday) === 0 && sunOf(filled, yesterday) > 0;
  return isOpen && !wasEverClosed(own, yesterday)
    ? { ...filled, closings: closeDay(filled, yesterday) }
    : filled;
}
