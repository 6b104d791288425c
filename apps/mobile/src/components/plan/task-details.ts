import type { Task } from "@gunbegun/domain/plan/task";

import { t } from "@/locales";
import { formatMinutes } from "@/locales/format";

function describeRounds({ pomodoroDone: value, pomodoroTarget: target }: Task): string | null {
  if (value > 0 && target > 0) return t("plan.task.roundsOfTarget", { value, target });
  return value + target > 0 ? t("plan.task.rounds", { value: value + target }) : null;
}

/** The line under a title: Matematik · 1 / 2 tur · 45 dk */
export const taskDetails = (task: Task): string =>
  [
    task.quoteId !== undefined && t("plan.task.step"),
    task.subject,
    describeRounds(task),
    task.done && task.extraMinutes && formatMinutes(task.extraMinutes),
    task.repeatId && t("plan.task.repeats"),
    task.letGo && !task.done && t("plan.task.letGo"),
  ]
    .filter(Boolean)
    .join(" · ");
