import { monthOf, type Day, type Month } from "@gunbegun/domain/days";
import type { Plan } from "@gunbegun/domain/plan/plan";
import { repeatSchema, type Repeat } from "@gunbegun/domain/plan/repeat";
import { taskSchema, type Task } from "@gunbegun/domain/plan/task";
import { totalOf, totalSchema, type StudyLog, type Total } from "@gunbegun/domain/road/study-log";
import { dayOfRound, roundSchema, type Round } from "@gunbegun/domain/timer/round";
import * as z from "zod/mini";
import { shallow } from "zustand/shallow";

import { createQueue } from "@/services/queue";

import { createShelf, type Shelf } from "./shelf";

/** The tasks and rounds of some months, and every routine. */
export type Study = Plan & StudyLog;

export const taskShelf = createShelf<readonly Task[]>({
  name: "tasks",
  schema: z.array(taskSchema),
  empty: [],
});

export const roundShelf = createShelf<readonly Round[]>({
  name: "rounds",
  schema: z.array(roundSchema),
  empty: [],
});

export const repeatShelf = createShelf<readonly Repeat[]>({
  name: "repeats",
  schema: z.array(repeatSchema),
  empty: [],
});

export const totalShelf = createShelf<Record<Month, Total>>({
  name: "totals",
  schema: z.record(z.string(), totalSchema),
  empty: {},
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

/** Totals that were lost are counted again, from every month that holds a record. */
async function monthsWithoutTotals(): Promise<Month[]> {
  const totals = await totalShelf.load();
  if (!totals || Object.keys(totals).length > 0) return [];
  return joinParts(await Promise.all([taskShelf.parts(), roundShelf.parts()])) ?? [];
}

/**
 * Reads the months of `days`, and stores what `change` makes of them, all or nothing. So does any
 * other shelf that `change` sets. Resolves to `false` when they could not be read. Call `inTurn`.
 */
export async function rewriteStudy(
  days: readonly Day[],
  change: (study: Study) => Partial<Study>,
): Promise<boolean> {
  const months = [...new Set([...monthsOf(days), ...(await monthsWithoutTotals())])];
  await Promise.all([
    repeatShelf.load(),
    ...months.flatMap((month) => [taskShelf.load(month), roundShelf.load(month)]),
  ]);
  // As they are now: while the slowest part was read, the others or the account may have changed.
  const tasks = joinParts(months.map((month) => taskShelf.peek(month)));
  const rounds = joinParts(months.map((month) => roundShelf.peek(month)));
  const [repeats, totals] = [repeatShelf.peek(), totalShelf.peek()];
  if (!tasks || !rounds || !repeats || !totals) return false;

  const study = { tasks, rounds, repeats, ...change({ tasks, rounds, repeats }) };
  repeatShelf.set(study.repeats);
  for (const month of months) {
    const log = {
      tasks: study.tasks.filter((task) => monthOf(task.date) === month),
      rounds: study.rounds.filter((round) => monthOf(dayOfRound(round)) === month),
    };
    setIfChanged(taskShelf, log.tasks, month);
    setIfChanged(roundShelf, log.rounds, month);
    const total = totalOf(log);
    if (!shallow(totals[month], total))
      void totalShelf.update((all) => ({ ...all, [month]: total }));
  }
  return true;
}

export const changeStudy: typeof rewriteStudy = (days, change) =>
  inTurn(() => rewriteStudy(days, change));
