import { tasksOn } from "@gunbegun/domain/plan";
import type { Quote } from "@gunbegun/domain/quote";
import { findStep, stepState, type StepState } from "@gunbegun/domain/step";

import { useStudy } from "@/hooks/study/use-study";
import { useStored } from "@/hooks/use-stored";
import { useToday } from "@/stores/clock-store";
import { timerShelf } from "@/stores/timer-store";

/** Where a quote's step stands in today's plan. */
export function useStepState(quote: Quote): StepState {
  const today = useToday();
  const study = useStudy([today]);
  const timer = useStored(timerShelf);
  return study && timer ? stepState(findStep(tasksOn(study, today), quote), timer) : "waiting";
}
