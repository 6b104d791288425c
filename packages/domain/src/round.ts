import * as z from "zod/mini";

import { dayAt, type Day } from "./days";

/** A focus round that is over: the data model's PomodoroSession. */
export const roundSchema = z.object({
  id: z.string(),
  taskId: z.nullable(z.string()),
  startedAt: z.string(),
  minutes: z.int(),
  completed: z.boolean(),
  /** Copied from the task, so that the week's picture outlives the task's deletion. */
  subject: z.nullable(z.string()),
});

export type Round = z.infer<typeof roundSchema>;

/** A round belongs to the day on which it began. */
export const dayOfRound = (round: Round): Day => dayAt(Date.parse(round.startedAt));
