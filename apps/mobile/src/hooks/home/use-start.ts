import type { Task } from "@gunbegun/domain/plan/task";
import { GENTLE_START_MINUTES, isCareStep, oneRoundTask } from "@gunbegun/domain/quote/step";
import { isFocusing } from "@gunbegun/domain/timer/timer";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useConfig } from "@/hooks/use-config";
import { stamp } from "@/services/stamp";
import { showToast } from "@/services/toast";
import { useToday } from "@/stores/clock-store";
import { planTask } from "@/stores/plan-store";
import { sendToTimer, timerShelf } from "@/stores/timer-store";

/** What "Hadi başla" does: one tap leads to where the work happens, and Start is the second. */
export function useStart() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { quotes } = useConfig();

  async function openTimer(task: Task) {
    await sendToTimer({ type: "prepare", task });
    const timer = timerShelf.peek();
    if (timer && isFocusing(timer) && timer.task?.id !== task.id) showToast(t("timer.busy"));
    navigation.navigate("Pomodoro");
  }

  async function startTask(task: Task) {
    if (!isCareStep(task)) return openTimer(task);
    const opens = quotes.find(({ id }) => id === task.quoteId)?.step.opens;
    if (opens === "breathing") navigation.navigate("Breathing");
    if (opens === "diary") navigation.navigate("DiaryEntry", { day: task.date });
  }

  async function startGently(planned: Task | undefined) {
    const task =
      planned ?? oneRoundTask(t("home.return.task"), GENTLE_START_MINUTES, today, stamp());
    if (planned || (await planTask(task))) await openTimer(task);
  }

  return { startTask, startGently };
}
