import { dayAt, monthOf, type Day, type Month } from "@gunbegun/domain/days";
import { routineSchema, type Routine } from "@gunbegun/domain/plan/routine";
import { taskSchema, type Task } from "@gunbegun/domain/plan/task";
import { practiceExamSchema, type PracticeExam } from "@gunbegun/domain/practice-exams/exam";
import { closingSchema, type Closable, type Closing } from "@gunbegun/domain/road/closing";
import { logOf, type StudyLog } from "@gunbegun/domain/road/study-log";
import { roundSchema, type Round } from "@gunbegun/domain/timer/round";
import * as z from "zod/mini";
import { shallow } from "zustand/shallow";

import { createQueue } from "@/services/queue";
import { migration } from "@/services/storage/records";

import { fromFirstRoutines, fromFirstTasks } from "./plan-migrations";
import { countMonth, hasTotals, loadTotals } from "./road/totals-store";
import { createShelf, type Shelf } from "./shelf";

/** The records of some months, and every routine. */
export type Study = Closable;

export const taskShelf = createShelf<readonly Task[]>({
  name: "tasks",
  schema: z.array(taskSchema),
  migrations: [fromFirstTasks],
  empty: [],
});

export const roundShelf = createShelf<readonly Round[]>({
  name: "rounds",
  schema: z.array(roundSchema),
  migrations: [
    migration(z.array(z.looseObject({ startedAt: z.string() })), (rounds) =>
      rounds.map((round) => ({ ...round, day: dayAt(Date.parse(round.startedAt)) })),
    ),
  ],
  empty: [],
});

export const examShelf = createShelf<readonly PracticeExam[]>({
  name: "exams",
  schema: z.array(practiceExamSchema),
  empty: [],
});

export const closingShelf = createShelf<readonly Closing[]>({
  name: "closings",
  schema: z.array(closingSchema),
  empty: [],
});

export const routineShelf = createShelf<readonly Routine[]>({
  name: "repeats",
  schema: z.array(routineSchema),
  migrations: [fromFirstRoutines],
  empty: [],
});

export const monthsOf = (days: readonly Day[]): Month[] => [...new Set(days.map(monthOf))];

/** The parts as one list, or `undefined` while any of them is unread. */
export const joinParts = <T>(parts: readonly (readonly T[] | undefined)[]): T[] | undefined =>
  parts.includes(undefined) ? undefined : parts.flatMap((part) => part ?? []);

/** Runs one change at a time, so that none acts on what another is about to replace. */
export const inTurn = createQueue();

function setIfChanged<T>(shelf: Shelf<readonly T[]>, items: readonly T[], month: Month) {
  if (!shallow(shelf.peek(month), items)) shelf.set(items, month);
}

const loadMonths = (months: readonly Month[]) =>
  Promise.all([
    routineShelf.load(),
    ...[taskShelf, roundShelf, examShelf, closingShelf].flatMap((shelf) =>
      months.map((month) => shelf.load(month)),
    ),
  ]);

/** The records of the months that hold `days`, or `undefined` while any of them is unread. */
export function peekStudy(days: readonly Day[]): Study | undefined {
  const months = monthsOf(days);
  const tasks = joinParts(months.map((month) => taskShelf.peek(month)));
  const rounds = joinParts(months.map((month) => roundShelf.peek(month)));
  const exams = joinParts(months.map((month) => examShelf.peek(month)));
  const closings = joinParts(months.map((month) => closingShelf.peek(month)));
  const routines = routineShelf.peek();
  return (
    tasks && rounds && exams && closings && routines && { tasks, rounds, exams, closings, routines }
  );
}

/** The records of the months that hold `days`, or `undefined` when they could not be read. */
export async function loadStudy(days: readonly Day[]): Promise<Study | undefined> {
  await loadMonths(monthsOf(days));
  return peekStudy(days);
}

/** Every month that holds a task, a round or a mock exam, in order. */
export async function studiedMonths(): Promise<Month[] | undefined> {
  const lists = await Promise.all([taskShelf, roundShelf, examShelf].map(({ parts }) => parts()));
  const months = joinParts(lists);
  return months && [...new Set(months)].sort();
}

/** One month's records, which are not kept in memory. */
export async function glanceAtMonth(month: Month): Promise<StudyLog | undefined> {
  const [tasks, rounds, exams, closings] = await Promise.all([
    taskShelf.glance(month),
    roundShelf.glance(month),
    examShelf.glance(month),
    closingShelf.glance(month),
  ]);
  return tasks && rounds && exams && closings && { tasks, rounds, exams, closings };
}

/**
 * Reads the months of `days`, and stores what `change` makes of them, all or nothing. So does any
 * other shelf that `change` sets. Resolves to `false` when they could not be read. Call `inTurn`.
 */
export async function rewriteStudy(
  days: readonly Day[],
  change: (study: Study) => Partial<Study>,
): Promise<boolean> {
  const months = monthsOf(days);
  await Promise.all([loadMonths(months), loadTotals(months)]);
  // As they are now: while the slowest part was read, the others or the account may have changed.
  const before = peekStudy(days);
  if (!before || !hasTotals(months)) return false;

  const study = { ...before, ...change(before) };
  routineShelf.set(study.routines);
  for (const month of months) {
    const log = logOf(study, (day) => monthOf(day) === month);
    setIfChanged(taskShelf, log.tasks, month);
    setIfChanged(roundShelf, log.rounds, month);
    setIfChanged(examShelf, log.exams, month);
    setIfChanged(closingShelf, log.closings, month);
    countMonth(month, log);
  }
  return true;
}

export const changeStudy: typeof rewriteStudy = (days, change) =>
  inTurn(() => rewriteStudy(days, change));
