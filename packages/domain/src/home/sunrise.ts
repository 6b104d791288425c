import { livedDays, type Day } from "../days";
import { tasksOn } from "../plan/plan";
import type { Task } from "../plan/task";
import { isClosed, type Closable } from "../road/closing";
import { isFocusing, type Timer } from "../timer/timer";

export type SunriseFacts = {
  today: Day;
  hour: number;
  /** Must span `livedDays`. */
  study: Closable;
  timer: Timer;
  greetedOn: Day | undefined;
};

/** What a day's sun rose for: its step, or else a completed round. */
export type Sunrise = { isStep: boolean; task: Task | undefined };

export function sunriseOn(study: Closable, day: Day): Sunrise | null {
  const step = tasksOn(study, day).find((task) => task.quoteId !== undefined && task.done);
  if (step) return { isStep: true, task: step };
  const round = study.rounds.find((each) => each.day === day && each.completed);
  return round ? { isStep: false, task: study.tasks.find(({ id }) => id === round.taskId) } : null;
}

/** The day that "Gün doğdu" is due for. It comes once a day, and never breaks into a round. */
export function dayToGreet({ today, hour, study, timer, greetedOn }: SunriseFacts): Day | null {
  const day = livedDays(today, hour).findLast((each) => sunriseOn(study, each));
  if (!day || greetedOn === day || greetedOn === today) return null;
  const isBusy = isFocusing(timer) || timer.finishedExam !== null;
  return isBusy || isClosed(study, day) ? null : day;
}
