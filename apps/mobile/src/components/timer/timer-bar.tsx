import type { Task } from "@gunbegun/domain/plan/task";
import { isTicking, type Run, type Timer } from "@gunbegun/domain/timer/timer";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useSecondsLeft, useTimer } from "@/hooks/timer/use-timer";
import { formatClock } from "@/locales/format";
import { sendToTimer } from "@/stores/timer-store";

function Digits({ run }: { run: Run }) {
  return (
    <Text role="timer" variant="strong" color="inverse" style={{ fontVariant: ["tabular-nums"] }}>
      {formatClock(useSecondsLeft(run, run.lengthMs))}
    </Text>
  );
}

function Bar({ timer, task }: { timer: Timer; task: Task | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { run, phase } = timer;
  const toggle = isTicking(timer) ? "pause" : "start";
  const doing = phase === "focus" && task ? task.title : t(`timer.phases.${phase}`);
  return (
    <View className="mx-3 my-2 flex-row items-center rounded-2xl bg-ink pr-1">
      <Touchable
        onPress={() => navigation.navigate("Pomodoro")}
        className="min-h-11 flex-1 flex-row items-center gap-2 pl-3"
      >
        <Icon name={run ? "timer-outline" : "checkmark-circle"} size={18} color="inverse" />
        {run && <Digits run={run} />}
        <Text color="inverse" numberOfLines={1} className="flex-1">
          {run ? doing : t("timer.finished.title")}
        </Text>
      </Touchable>
      {run ? (
        <IconButton
          icon={toggle === "start" ? "play" : "pause"}
          color="inverse"
          label={t(`timer.${toggle}`)}
          onPress={() => sendToTimer({ type: toggle })}
        />
      ) : (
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

/** Stands above the tabs while a round or a break runs, and when a round has just ended. */
export function TimerBar() {
  const state = useTimer();
  return state && (state.timer.run || state.timer.justCompleted) ? <Bar {...state} /> : null;
}
