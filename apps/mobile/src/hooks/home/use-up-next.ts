import { addDays } from "@gunbegun/domain/days";
import { upNext } from "@gunbegun/domain/home/home";
import type { Task } from "@gunbegun/domain/plan/task";

import { useTodaysQuote } from "@/hooks/use-config";
import { useStudy } from "@/hooks/use-study";
import { useClock } from "@/stores/clock-store";

import { useExam } from "./use-exam";

export function useUpNext(): Task | undefined {
  const { today, hour } = useClock();
  const exam = useExam();
  const quote = useTodaysQuote();
  const study = useStudy([addDays(today, -1), today]);
  return study && upNext({ today, hour, exam, quote, study });
}
