import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/** Runs `task` now, and each time the app comes back to the foreground. */
export function useForeground(task: () => unknown): void {
  const run = useEffectEvent(task);
  useEffect(() => {
    run();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") run();
    });
    return () => subscription.remove();
  }, []);
}
