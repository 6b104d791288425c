import { examOf, nothingPresses, type Exam } from "@gunbegun/domain/countdown";

import { useUser } from "@/hooks/account/use-user";
import { useConfig } from "@/hooks/use-config";
import { useToday } from "@/stores/clock-store";

export function useExam(): Exam {
  return examOf(useUser(), useConfig());
}

/** From the exam's eve to a week after, when nothing may press. */
export const useIsResting = (): boolean => nothingPresses(useExam(), useToday());
