import { isLeftWork, questionsOf, type Task } from "@gunbegun/domain/plan/task";

import { t } from "./.";
import { formatMinutes } from "./format";

function describeRounds({ pomodoroDone: value, pomodoroTarget: target }: Task): string | null {
  if (value > 0 && target > 0) return t("plan.task.roundsOfTarget", { value, target });
  return value + target > 0 ? t("plan.task.rounds", { value: value + target }) : null;
}

function describeQuestions(task: Task): string {
  const { wrong, blank } = task.solved ?? {};
  const count = questionsOf(task);
  return [
    count > 0 && t("plan.questions.count", { value: count }),
    wrong && t("plan.questions.wrongCount", { value: wrong }),
    blank && t("plan.questions.blankCount", { value: blank }),
  ]
    .filter(Boolean)
    .join(", ");
}

/** The line under a title: Matematik · 1 / 2 tur · 45 dk */
export const taskDetails = (task: Task): string =>
  [
    task.quoteId !== undefined && t("plan.task.step"),
    task.subject !== task.title && task.subject,
    describeQuestions(task),
    describeRounds(task),
    task.done && task.extraMinutes && formatMinutes(task.extraMinutes),
    task.routineId && t("plan.task.repeats"),
    task.letGo && !task.done && t(isLeftWork(task) ? "plan.task.movedOn" : "plan.task.letGo"),
  ]
    .filter(Boolean)
    .join(" · ");
