import * as z from "zod/mini";

import { daySchema } from "../days";
import { findTask, patchTask, type Plan } from "../plan/plan";
import type { TaskRef } from "../plan/task";

/** A focus round that is over: the data model's PomodoroSession. */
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
export type EndedRound = Omit<Round, "subject">;

type Records = Plan & { rounds: readonly Round[] };

/** Keeps a round and, if it was completed, counts it for its task. The task may be gone by now. */
export function recordRound(records: Records, ended: EndedRound, link: TaskRef | null): Records {
  const task = link && findTask(records, link);
  const plan =
    task && ended.completed
      ? patchTask(records, task, ({ pomodoroDone }) => ({ pomodoroDone: pomodoroDone + 1 }))
      : records;
  return { ...plan, rounds: [...records.rounds, { ...ended, subject: task?.subject ?? null }] };
}
