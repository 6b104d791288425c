import { MINUTE, SECOND } from "@gunbegun/domain/days";
import { isTicking } from "@gunbegun/domain/timer/timer";
import { useEffect } from "react";

import { refreshClock, useClock } from "@/stores/clock-store";
import { sendToTimer, timerShelf } from "@/stores/timer-store";

import { useForeground } from "./use-foreground";
import { useStored } from "./use-stored";

/** Turns the day on the stroke of midnight, and on return from the background. */
export function useClockKeeping(): void {
  useForeground(refreshClock);
  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;
    const tick = () => {
      refreshClock();
      timeout = setTimeout(tick, MINUTE - (Date.now() % MINUTE));
    };
    tick();
    return () => clearTimeout(timeout);
  }, []);
}

const tickTimer = () => void sendToTimer({ type: "tick" });

/** Ends a round when its time has come, on whichever screen, and after a restart. */
export function useTimerKeeping(): void {
  const timer = useStored(timerShelf);
  // A paused round ends too, after some hours.
  const pace = timer?.run && (isTicking(timer) ? SECOND / 2 : MINUTE);
  const hour = useClock((clock) => clock.hour);
  useForeground(tickTimer);
  useEffect(tickTimer, [hour]);
  useEffect(() => {
    if (!pace) return;
    const interval = setInterval(tickTimer, pace);
    return () => clearInterval(interval);
  }, [pace]);
}
