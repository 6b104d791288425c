import { tasksOn } from "@gunbegun/domain/plan/plan";
import type { Task } from "@gunbegun/domain/plan/task";
import type { Quote } from "@gunbegun/domain/quote/quote";
import { findStep, holdsWork, stepState } from "@gunbegun/domain/quote/step";
import { useTranslation } from "react-i18next";

import { useStart } from "@/hooks/home/use-start";
import { useStored } from "@/hooks/use-stored";
import { useStudy } from "@/hooks/use-study";
import { haptics } from "@/services/haptics";
import { offerUndo } from "@/services/undo";
import { useToday } from "@/stores/clock-store";
import { putStepAway } from "@/stores/home/visits-store";
import { deleteTask, editTask, planStep, restoreTask, tickTask } from "@/stores/plan-store";
import { timerShelf } from "@/stores/timer-store";

/** Where a quote's step stands in today's plan, and what can be done with it. */
export function useStep(quote: Quote) {
  const { t } = useTranslation();
  const today = useToday();
  const study = useStudy([today]);
  const timer = useStored(timerShelf);
  const { startTask } = useStart();
  const task = study && findStep(tasksOn(study, today), quote);
  const state = timer ? stepState(task, timer) : "waiting";
  const { kind, opens, subject = null } = quote.step;

  async function withTask(act: (planned: Task) => unknown) {
    const planned = await planStep(quote, today);
    if (planned) await act(planned);
  }

  /** A step that was only planned leaves the plan too, so that it holds no percentage down. */
  async function putAway() {
    if (task) await (holdsWork(task) ? editTask(task, { letGo: true }) : deleteTask(task));
    await putStepAway(today);
    offerUndo(t("quote.step.putAway"), () =>
      Promise.all([putStepAway(undefined), task && restoreTask(task)]),
    );
  }

  return {
    state,
    subject: task ? task.subject : subject,
    // Whatever a care step opened, only the student knows whether it was done.
    needsTick: kind === "care" && (!opens || state === "planned"),
    start: () => withTask(startTask),
    tick() {
      haptics.success();
      return withTask(tickTask);
    },
    chooseSubject: (chosen: string | null) =>
      withTask((planned) => editTask(planned, { subject: chosen })),
    putAway,
  };
}
