import { HOUR, SECOND } from "@gunbegun/domain/days";
import type { TimerSettings } from "@gunbegun/domain/timer/settings";
import { isTicking, phaseLength, type Timer } from "@gunbegun/domain/timer/timer";
import { useWindowDimensions, View } from "react-native";

import { ProgressRing } from "@/components/ui/progress-ring";
import { Text } from "@/components/ui/text";
import { useDigits } from "@/hooks/timer/use-timer";
import { t } from "@/locales";

type Props = { timer: Timer; settings: TimerSettings };

const DIGITS = { fontVariant: ["tabular-nums" as const] };
/** 2:45:00 has to fit the ring too. */
const LONG_DIGITS = { ...DIGITS, fontSize: 44 };

function captionOf(timer: Timer, { roundsBeforeLong: rounds }: TimerSettings): string {
  const { run, mode, phase, roundsDone } = timer;
  if (run && !isTicking(timer)) return t("timer.paused");
  if (mode.kind === "exam") return t("timer.exam.length", { minutes: mode.sitting.minutes });
  if (mode.kind === "stopwatch") return t("timer.stopwatch");
  if (phase !== "focus") return t("timer.resting");
  return t("timer.round", { round: Math.min(roundsDone + 1, rounds), rounds });
}

export function TimerDial({ timer, settings }: Props) {
  const length = phaseLength(timer, settings);
  const { seconds, digits } = useDigits(timer, length);
  // A short phone gives up some of the ring, so that Start stays in view.
  const size = useWindowDimensions().height < 700 ? 208 : 256;
  const shown = seconds * SECOND;
  return (
    <View className="items-center py-2">
      <ProgressRing
        share={timer.mode.kind === "stopwatch" ? (shown % HOUR) / HOUR : shown / length}
        size={size}
        thickness={10}
        tone={timer.phase === "focus" ? "amber" : "green"}
      />
      <View className="absolute inset-0 items-center justify-center">
        <Text role="timer" variant="clock" style={digits.length > 5 ? LONG_DIGITS : DIGITS}>
          {digits}
        </Text>
        <Text variant="fixed" color="quiet">
          {captionOf(timer, settings)}
        </Text>
      </View>
    </View>
  );
}
