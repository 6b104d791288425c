import { SECOND } from "@gunbegun/domain/days";
import { findTask } from "@gunbegun/domain/plan/plan";
import type { Task } from "@gunbegun/domain/plan/task";
import { timeLeft, type Run, type Timer } from "@gunbegun/domain/timer/timer";
import { useSyncExternalStore } from "react";

import { useStudy } from "@/hooks/use-study";

/** The task that the timer is linked to, unless it has been deleted. */
export function useLinkedTask({ task }: Timer): Task | undefined {
  const study = useStudy(task ? [task.date] : []);
  return task && study ? findTask(study, task) : undefined;
}

function everyQuarterSecond(listener: () => void) {
  const interval = setInterval(listener, SECOND / 4);
  return () => clearInterval(interval);
}

const never = () => () => undefined;

/** Renders its caller once a second while the run ticks, so call it from the digits alone. */
export const useSecondsLeft = (run: Run | null, lengthMs: number): number =>
  useSyncExternalStore(run?.endsAt ? everyQuarterSecond : never, () =>
    Math.ceil((run ? timeLeft(run, Date.now()) : lengthMs) / SECOND),
  );
