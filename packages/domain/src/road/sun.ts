import type { Day } from "../days";
import { isOffered, type Task } from "../plan/task";
import { isDoneByRounds, type Round } from "../timer/round";

import type { StudyLog } from "./study-log";

/** The height of a day's sun. At 0 there is only a glow. */
export const SUNS = [0, 1, 2, 3] as const;
export type Sun = (typeof SUNS)[number];

export const FULL_SUN = 3;

/** A step and its round are one piece of work, so the round rises for both. */
function rises(task: Task, completed: readonly Round[]): boolean {
  if (!isOffered(task)) return task.done;
  return (task.done || isDoneByRounds(task)) && !completed.some(({ taskId }) => taskId === task.id);
}

/**
 * The sun rises once for the step, for each completed round, ticked task and mock exam, and for
 * closing a day that had any of them. Minutes and open tasks never move it.
 */
export function sunOf({ tasks, rounds, exams, closings }: StudyLog, day: Day): Sun {
  const completed = rounds.filter((round) => round.day === day && round.completed);
  const work =
    completed.length +
    tasks.filter((task) => task.date === day && rises(task, completed)).length +
    exams.filter((exam) => exam.day === day).length;
  const closing = work > 0 && closings.some((closed) => closed.day === day) ? 1 : 0;
  return SUNS[work + closing] ?? FULL_SUN;
}
