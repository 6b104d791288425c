import { weekdayOf, type Day, type Weekday } from "../days";

import { findTask, putTask, type Plan } from "./plan";
import { endRepeat } from "./repeat";
import type { Stamp, Task, TaskFields, TaskRef } from "./task";

export type Routine = TaskFields & { weekdays: Weekday[] };

const hasRecord = (task: Task): boolean =>
  task.done || task.pomodoroDone > 0 || Boolean(task.extraMinutes);

/** "From now on" never reaches back before today, whichever day is being looked at. */
export const fromNowOn = (day: Day, today: Day): Day => (day > today ? day : today);

/**
 * Begins a routine on `from`, or changes the one with this id from that day on; no weekdays ends
 * it. `plan` must hold every stored task from that day on. Work already done is always kept.
 */
export function setRoutine(plan: Plan, routine: Routine, from: Day, { id, now }: Stamp): Plan {
  const { weekdays, ...fields } = routine;
  const stretches = plan.repeats.filter((repeat) => repeat.id === id);
  const skipped = new Set(stretches.flatMap((stretch) => stretch.skipped));
  const repeats = endRepeat(plan.repeats, id, from);
  if (weekdays.length > 0) {
    repeats.push({
      ...routine,
      id,
      from,
      until: null,
      skipped: [...skipped].filter((day) => day >= from),
      createdAt: stretches[0]?.createdAt ?? new Date(now).toISOString(),
    });
  }
  const tasks = plan.tasks.flatMap((task) => {
    if (task.repeatId !== id || task.date < from) return [task];
    if (weekdays.includes(weekdayOf(task.date))) return [{ ...task, ...fields }];
    return hasRecord(task) ? [task] : [];
  });
  return { tasks, repeats };
}

/** Begins a routine from a task, which keeps its place and its work and is not doubled. */
export function repeatTask(
  plan: Plan,
  ref: TaskRef,
  weekdays: Weekday[],
  today: Day,
  stamp: Stamp,
): Plan {
  const task = findTask(plan, ref);
  if (!task) return plan;
  const { title, subject, pomodoroTarget, date } = task;
  const from = fromNowOn(date, today);
  const begun = setRoutine(plan, { title, subject, pomodoroTarget, weekdays }, from, stamp);
  const isFirstDay = date === from && weekdays.includes(weekdayOf(date));
  return isFirstDay ? putTask(begun, { ...task, repeatId: stamp.id }) : begun;
}
