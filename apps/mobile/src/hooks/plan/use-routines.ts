import { hasEnded, restsAhead } from "@gunbegun/domain/plan/routine";
import { lagsBehindExam } from "@gunbegun/domain/plan/routine-edits";
import { useEffect } from "react";

import { useExamDate } from "@/hooks/account/use-user";
import { useStored } from "@/hooks/use-stored";
import { useToday } from "@/stores/clock-store";
import { moveEndsToExam } from "@/stores/plan-store";
import { routineShelf } from "@/stores/study-store";

/** Moves the routines' last days when the student or a correction moves the exam. */
export function useRoutinesFollowExam(): void {
  const today = useToday();
  const examDay = useExamDate().date;
  const isDue = useStored(routineShelf)?.some((each) => lagsBehindExam(each, examDay, today));
  useEffect(() => {
    if (isDue) void moveEndsToExam(examDay, today);
  }, [isDue, examDay, today]);
}

export function useRests() {
  const today = useToday();
  const routines = useStored(routineShelf) ?? [];
  return {
    rests: restsAhead(routines, today),
    hasRoutines: routines.some((routine) => !hasEnded(routine, today)),
  };
}
