import * as z from "zod/mini";

import { daySchema, type Day } from "../days";
import { tasksOn, type Plan } from "../plan/plan";
import { isOpen } from "../plan/task";

import { summariseDay, type StudyLog } from "./study-log";

/** A day that was closed, and how it stood then. The record stays when the day opens again. */
export const closingSchema = z.object({
  day: daySchema,
  /** Ticked tasks, completed rounds and mock exams. */
  finished: z.int(),
  openTaskIds: z.array(z.string()),
});

export type Closing = z.infer<typeof closingSchema>;

export type Closable = Plan & StudyLog & { closings: readonly Closing[] };

function standingOf(study: Closable, day: Day): Closing {
  const { tasksDone, rounds, exams } = summariseDay(study, day);
  const open = tasksOn(study, day).filter(isOpen);
  return { day, finished: tasksDone + rounds + exams, openTaskIds: open.map(({ id }) => id) };
}

const closingOf = ({ closings }: Closable, day: Day): Closing | undefined =>
  closings.find((closing) => closing.day === day);

export const wasEverClosed = (study: Closable, day: Day): boolean =>
  closingOf(study, day) !== undefined;

export const closeDay = (study: Closable, day: Day): Closing[] => [
  ...study.closings.filter((closing) => closing.day !== day),
  standingOf(study, day),
];

/** A closed day opens again when study goes on: with a new task, or with more finished. */
export function isClosed(study: Closable, day: Day): boolean {
  const then = closingOf(study, day);
  if (!then) return false;
  const now = standingOf(study, day);
  return (
    now.finished <= then.finished && now.openTaskIds.every((id) => then.openTaskIds.includes(id))
  );
}
