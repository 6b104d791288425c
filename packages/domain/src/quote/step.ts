import type { Day } from "../days";
import { hasMetTarget, newTask, questionsOf, type Stamp, type Task } from "../plan/task";
import { isFocusing, type Timer } from "../timer/timer";

import type { Quote } from "./quote";

export type StepState = "waiting" | "planned" | "running" | "done";

export const GENTLE_START_MINUTES = 5;

/** A task that is done in one round of a length of its own. */
export const oneRoundTask = (title: string, minutes: number, day: Day, stamp: Stamp): Task => ({
  ...newTask({ title, subject: null, pomodoroTarget: 1 }, day, stamp),
  roundMinutes: minutes,
});

/** A quote's small step as a task. A care step runs no round. */
export function stepTask({ id, step }: Quote, day: Day, stamp: Stamp): Task {
  const { kind, text, minutes, subject = null, questions } = step;
  const task =
    kind === "study"
      ? oneRoundTask(text, minutes, day, stamp)
      : newTask({ title: text, subject: null, pomodoroTarget: 0 }, day, stamp);
  return { ...task, quoteId: id, subject, questionTarget: questions };
}

export const findStep = (dayTasks: readonly Task[], quote: Quote): Task | undefined =>
  dayTasks.find((task) => task.quoteId === quote.id);

export const isCareStep = (task: Task): boolean =>
  task.quoteId !== undefined && task.roundMinutes === undefined;

/** No round is left to start for it. */
export const needsOnlyTick = (task: Task): boolean => hasMetTarget(task) || isCareStep(task);

export function stepState(task: Task | undefined, timer: Timer): StepState {
  if (!task) return "waiting";
  if (task.done) return "done";
  return isFocusing(timer) && timer.task?.id === task.id ? "running" : "planned";
}

export const isStepAhead = (state: StepState): state is "waiting" | "planned" =>
  state === "waiting" || state === "planned";

/** A step that is put away stays in the plan only for the work that was done on it. */
export const holdsWork = (step: Task): boolean => questionsOf(step) + step.pomodoroDone > 0;

/** The five-minute start of a student who is back, if it is already in the day's plan. */
export const findGentleStart = (dayTasks: readonly Task[]): Task | undefined =>
  dayTasks.find((task) => task.roundMinutes === GENTLE_START_MINUTES && task.quoteId === undefined);
