import * as z from "zod/mini";

import { daySchema, startOfDay, type Day } from "../days";
import { patchTask, type Plan } from "../plan/plan";
import { isOffered, type Task } from "../plan/task";
import type { Range } from "../range";

/** Timed study that is over: the data model's PomodoroSession. */
export const roundSchema = z.object({
  id: z.string(),
  taskId: z.nullable(z.string()),
  startedAt: z.string(),
  /** The day that it counts for, which after midnight can be the day before it began. */
  day: daySchema,
  minutes: z.int(),
  completed: z.boolean(),
  /** Copied from the task, so that the week's picture outlives the task's deletion. */
  subject: z.nullable(z.string()),
});

export type Round = z.infer<typeof roundSchema>;

/** The minutes of a round that is written down or corrected by hand. */
export const ROUND_MINUTES_RANGE: Range = { min: 5, max: 360, step: 5, typedMin: 1 };

type Records = Plan & { rounds: readonly Round[] };

/** A step, and any other task with a round of its own length, needs no tick beside that round. */
export const isDoneByRounds = (task: Task): boolean =>
  isOffered(task) && task.pomodoroDone >= Math.max(1, task.pomodoroTarget);

function countFor(task: Task, change: 1 | -1): Partial<Task> {
  const pomodoroDone = Math.max(0, task.pomodoroDone + change);
  const ticks = change === 1 && isDoneByRounds({ ...task, pomodoroDone });
  return ticks ? { pomodoroDone, done: true } : { pomodoroDone };
}

/**
 * Keeps a round and, if it was completed, counts it for its task. That also undoes a removal.
 * A routine's task that was never touched is not among the stored ones, and has to be given.
 */
export function addRound(
  records: Records,
  round: Round,
  task = records.tasks.find(({ id }) => id === round.taskId),
): Records {
  if (records.rounds.some(({ id }) => id === round.id)) return records;
  const plan =
    task && round.completed ? patchTask(records, task, (it) => countFor(it, 1)) : records;
  return { ...plan, rounds: [...records.rounds, round] };
}

/** The task loses the round from its count, and keeps a tick that it has. */
export function removeRound(records: Records, id: string): Records {
  const round = records.rounds.find((each) => each.id === id);
  const task = round?.completed && records.tasks.find((each) => each.id === round.taskId);
  const plan = task ? patchTask(records, task, (it) => countFor(it, -1)) : records;
  return { ...plan, rounds: records.rounds.filter((each) => each !== round) };
}

export type RoundChange = Partial<Pick<Round, "minutes" | "subject">>;

/** Shortens a round or gives it a subject. A completed round stays completed. */
export const changeRound = (records: Records, id: string, change: RoundChange): Records => ({
  ...records,
  rounds: records.rounds.map((round) => (round.id === id ? { ...round, ...change } : round)),
});

/** A round that was studied away from the timer. Its hour is not known, so it opens its day. */
export const roundByHand = (
  id: string,
  day: Day,
  { minutes, subject }: Required<RoundChange>,
): Round => ({
  id,
  taskId: null,
  startedAt: new Date(startOfDay(day)).toISOString(),
  day,
  minutes,
  completed: true,
  subject,
});
