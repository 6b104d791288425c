import type { Task } from "@gunbegun/domain/plan/task";
import { isTicking, type Timer } from "@gunbegun/domain/timer/timer";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useDigits, useTimer } from "@/hooks/timer/use-timer";
import { t } from "@/locales";
import { sendToTimer } from "@/stores/timer-store";

function Digits({ timer, lengthMs }: { timer: Timer; lengthMs: number }) {
  return (
    <Text role="timer" variant="strong" color="inverse" style={{ fontVariant: ["tabular-nums"] }}>
      {useDigits(timer, lengthMs).digits}
    </Text>
  );
}

function wordsOf(timer: Timer, task: Task | undefined): string | null {
  const { run, mode, phase } = timer;
  if (!run) {
    if (timer.forgotten) return t("timer.forgotten.title");
    if (timer.finishedExam) return t("timer.exam.finished");
    return (
      timer.justCompleted &&
      t(`timer.finished.title.${mode.kind === "rounds" ? "round" : "stopwatch"}`)
    );
  }
  if (mode.kind === "exam") return t("timer.exam.name", { name: mode.sitting.name });
  if (phase === "focus" && task) return task.title;
  return t(mode.kind === "rounds" ? `timer.phases.${phase}` : "timer.modes.stopwatch");
}

function Bar({ timer, words }: { timer: Timer; words: string }) {
  const navigation = useNavigation();
  const { run, forgotten } = timer;
  const toggle = isTicking(timer) ? "pause" : "start";
  return (
    <View className="mx-4 my-2 flex-row items-center rounded-2xl bg-ink pr-1">
      <Touchable
        onPress={() => navigation.navigate("Pomodoro")}
        className="min-h-11 flex-1 flex-row items-center gap-2 pl-3"
      >
        <Icon
          name={run || forgotten ? "timer-outline" : "checkmark-circle"}
          size={18}
          color="inverse"
        />
        {run && <Digits timer={timer} lengthMs={run.lengthMs} />}
        <Text color="inverse" numberOfLines={1} className="flex-1">
          {words}
        </Text>
      </Touchable>
      {run && (
        <IconButton
          icon={toggle === "start" ? "play" : "pause"}
          color="inverse"
          label={t(`timer.${toggle}`)}
          onPress={() => sendToTimer({ type: toggle })}
        />
      )}
      {!run && !forgotten && (
        <IconButton
          icon="close"
          color="inverse"
          label={t("timer.finished.dismiss")}
          onPress={() => sendToTimer({ type: "dismiss" })}
        />
      )}
    </View>
  );
}

/** Stands above the tabs while the timer runs, and when it has news or a question. */
export function TimerBar() {
  const state = useTimer();
  const words = state && wordsOf(state.timer, state.task);
  return words ? <Bar timer={state.timer} words={words} /> : null;
}
