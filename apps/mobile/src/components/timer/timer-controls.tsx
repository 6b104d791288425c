import { isTicking, type Timer } from "@gunbegun/domain/timer/timer";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { haptics } from "@/services/haptics";
import { sendToTimer } from "@/stores/timer-store";

export function TimerControls({ timer }: { timer: Timer }) {
  const { t } = useTranslation();
  const { run, mode } = timer;
  const toggle = isTicking(timer) ? "pause" : "start";
  const button = (type: "start" | "pause" | "skip" | "reset" | "finish") => ({
    label: t(`timer.${type}`),
    onPress: () => {
      haptics.select();
      void sendToTimer({ type });
    },
  });
  return (
    <View className="flex-row flex-wrap gap-2">
      {mode.kind !== "stopwatch" && (
        <Button {...button("reset")} variant="outline" disabled={!run} className="grow" />
      )}
      <Button
        {...button(toggle)}
        icon={toggle === "start" ? "play" : "pause"}
        className="grow-[3]"
      />
      {mode.kind === "rounds" ? (
        <Button {...button("skip")} variant="outline" className="grow" />
      ) : (
        <Button {...button("finish")} variant="outline" disabled={!run} className="grow" />
      )}
    </View>
  );
}
