import { tasksOn } from "@gunbegun/domain/plan/plan";
import type { Quote } from "@gunbegun/domain/quote/quote";
import { findStep, stepState, type StepState } from "@gunbegun/domain/quote/step";

import { useStored } from "@/hooks/use-stored";
import { useStudy } from "@/hooks/use-study";
import { useToday } from "@/stores/clock-store";
import { timerShelf } from "@/stores/timer-store";

/** Where a quote's step stands in today's plan. */
export function useStepState(quote: Quote): StepState {
  const today = useToday();
  const study = useStudy([today]);
  const timer = useStored(timerShelf);
  return study && timer ? stepState(findStep(tasksOn(study, today), quote), timer) : "waiting";
}
