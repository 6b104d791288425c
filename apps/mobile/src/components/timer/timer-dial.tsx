import { SECOND } from "@gunbegun/domain/days";
import type { TimerSettings } from "@gunbegun/domain/timer/settings";
import { isTicking, phaseLength, type Timer } from "@gunbegun/domain/timer/timer";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { ProgressRing } from "@/components/ui/progress-ring";
import { Text } from "@/components/ui/text";
import { useSecondsLeft } from "@/hooks/timer/use-timer";
import { formatClock } from "@/locales/format";

type Props = { timer: Timer; settings: TimerSettings };

export function TimerDial({ timer, settings }: Props) {
  const { t } = useTranslation();
  const length = phaseLength(timer, settings);
  const seconds = useSecondsLeft(timer.run, length);
  // A short phone gives up some of the ring, so that Start stays in view.
  const size = useWindowDimensions().height < 700 ? 208 : 256;
  const isFocus = timer.phase === "focus";
  const rounds = settings.roundsBeforeLong;
  const round = Math.min(timer.roundsDone + 1, rounds);
  const caption = isFocus ? t("timer.round", { round, rounds }) : t("timer.resting");
  return (
    <View className="items-center py-2">
      <ProgressRing
        share={(seconds * SECOND) / length}
        size={size}
        thickness={10}
        tone={isFocus ? "amber" : "green"}
      />
      <View className="absolute inset-0 items-center justify-center">
        <Text role="timer" variant="clock" style={{ fontVariant: ["tabular-nums"] }}>
          {formatClock(seconds)}
        </Text>
        <Text variant="fixed" color="quiet">
          {timer.run && !isTicking(timer) ? t("timer.paused") : caption}
        </Text>
      </View>
    </View>
  );
}
