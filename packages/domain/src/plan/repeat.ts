import * as z from "zod/mini";

import { addDays, daySchema, weekdayOf, type Day } from "../days";

import { taskFieldsSchema, type Task } from "./task";

/**
 * One stretch of a weekly routine. Editing "from now on" ends a stretch and begins another with
 * the same id, which is how past days keep what they showed.
 */
export const repeatSchema = z.extend(taskFieldsSchema, {
  id: z.string(),
  weekdays: z.array(z.int()),
  from: daySchema,
  until: z.nullable(daySchema),
  /** Days on which the task was deleted or moved away. */
  skipped: z.array(daySchema),
  createdAt: z.string(),
});

export type Repeat = z.infer<typeof repeatSchema>;

const covers = (repeat: Repeat, day: Day): boolean =>
  repeat.from <= day && day <= (repeat.until ?? day);

export const occursOn = (repeat: Repeat, day: Day): boolean =>
  covers(repeat, day) && repeat.weekdays.includes(weekdayOf(day)) && !repeat.skipped.includes(day);

/** The task that a routine puts on a day. It is stored only once the student touches it. */
export const occurrence = (repeat: Repeat, date: Day): Task => ({
  id: `${repeat.id}:${date}`,
  date,
  title: repeat.title,
  subject: repeat.subject,
  pomodoroTarget: repeat.pomodoroTarget,
  questionTarget: repeat.questionTarget,
  pomodoroDone: 0,
  done: false,
  order: -1,
  createdAt: repeat.createdAt,
  repeatId: repeat.id,
});

/** The stretch of a task's routine that applies on `day`. */
export const repeatOf = (repeats: readonly Repeat[], task: Task, day = task.date) =>
  repeats.find((repeat) => repeat.id === task.repeatId && covers(repeat, day));

/** Earlier stretches remember it too, since a later one may be ended and the routine resumed. */
export const skipOccurrence = (repeats: readonly Repeat[], task: Task): Repeat[] =>
  repeats.map((repeat) =>
    repeat.id === task.repeatId && repeat.from <= task.date
      ? { ...repeat, skipped: [...repeat.skipped, task.date] }
      : repeat,
  );

/** Ends a routine so that `day` is its first day without it. */
export const endRepeat = (repeats: readonly Repeat[], id: string, day: Day): Repeat[] =>
  repeats.flatMap((repeat) => {
    if (repeat.id !== id || (repeat.until ?? day) < day) return [repeat];
    return repeat.from < day ? [{ ...repeat, until: addDays(day, -1) }] : [];
  });
