import type { Day } from "@gunbegun/domain/days";

import {
  closingShelf,
  examShelf,
  joinParts,
  monthsOf,
  routineShelf,
  roundShelf,
  taskShelf,
  type Study,
} from "@/stores/study-store";

import { useStored, useStoredParts } from "./use-stored";

/** The records of the months that hold `days`, or `undefined` until all of them have been read. */
export function useStudy(days: readonly Day[]): Study | undefined {
  const months = monthsOf(days);
  const tasks = joinParts(useStoredParts(taskShelf, months));
  const rounds = joinParts(useStoredParts(roundShelf, months));
  const exams = joinParts(useStoredParts(examShelf, months));
  const closings = joinParts(useStoredParts(closingShelf, months));
  const routines = useStored(routineShelf);
  return (
    tasks && rounds && exams && closings && routines && { tasks, rounds, exams, closings, routines }
  );
}
