import { SECOND } from "@gunbegun/domain/days";
import { findTask } from "@gunbegun/domain/plan/plan";
import type { Task } from "@gunbegun/domain/plan/task";
import { timeLeft, withoutClosedTask, type Timer } from "@gunbegun/domain/timer/timer";
import { useSyncExternalStore } from "react";

import { useStored } from "@/hooks/use-stored";
import { useStudy } from "@/hooks/use-study";
import { formatClock, formatLongClock } from "@/locales/format";
import { every, never } from "@/services/ticks";
import { timerShelf } from "@/stores/timer-store";

/** The timer as it will act, and the task that it counts for. `undefined` until it has been read. */
export function useTimer(): { timer: Timer; task: Task | undefined } | undefined {
  const stored = useStored(timerShelf);
  const study = useStudy(stored?.task ? [stored.task.date] : []);
  if (!stored || !study) return stored && { timer: stored, task: undefined };
  const timer = withoutClosedTask(stored, study);
  return { timer, task: timer.task ? findTask(study, timer.task) : undefined };
}

const everyQuarterSecond = every(SECOND / 4);

/**
 * The time left, or the time gone on a stopwatch. Renders its caller once a second while the run
 * ticks, so call it from the digits alone.
 */
export function useDigits({ run, mode }: Timer, lengthMs: number) {
  const left = useSyncExternalStore(run?.endsAt ? everyQuarterSecond : never, () =>
    Math.ceil((run ? timeLeft(run, Date.now()) : lengthMs) / SECOND),
  );
  const seconds = mode.kind === "stopwatch" ? lengthMs / SECOND - left : left;
  // A round is set in minutes, so 90 of them stay 90:00.
  return { seconds, digits: (mode.kind === "rounds" ? formatClock : formatLongClock)(seconds) };
}
