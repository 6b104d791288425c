import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { sendToTimer, timerShelf } from "@/stores/timer-store";

/** Whoever leaves the timer has seen that the round ended, so the bar above the tabs lets it go. */
export function useNewsSeen(): void {
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener("beforeRemove", () => {
        if (timerShelf.peek()?.justCompleted) void sendToTimer({ type: "dismiss" });
      }),
    [navigation],
  );
}
