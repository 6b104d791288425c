import { monthOf, type Day, type Month } from "@gunbegun/domain/days";
import { newestFirst } from "@gunbegun/domain/practice-exams/nets";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import { useStoredParts } from "@/hooks/use-stored";
import { examShelf, joinParts } from "@/stores/study-store";

const MONTHS_AT_ONCE = 12;

/**
 * The exams of the last twelve months that have any, newest first, so that ten years open as fast
 * as one. With `reach`, also as far back as that day.
 */
export function useExams(reach?: Day) {
  const [stored, setStored] = useState<Month[] | "failed">();
  const [wanted, setWanted] = useState(MONTHS_AT_ONCE);
  const list = useCallback(
    () => void examShelf.parts().then((parts) => setStored(parts ?? "failed")),
    [],
  );
  // The form may have saved an exam in a month that had none.
  useFocusEffect(list);

  const all = [
    ...new Set([...(Array.isArray(stored) ? stored : []), ...(reach ? [monthOf(reach)] : [])]),
  ]
    .sort()
    .reverse();
  const months = all.slice(0, wanted + (reach ? all.indexOf(monthOf(reach)) : 0));
  const parts = useStoredParts(examShelf, months);
  // Earlier months join as they are read, without emptying the screen meanwhile.
  const isReady = Array.isArray(stored) && joinParts(parts.slice(0, MONTHS_AT_ONCE)) !== undefined;
  return {
    exams: isReady ? newestFirst(parts.flatMap((part) => part ?? [])) : undefined,
    retry: stored === "failed" ? list : undefined,
    showEarlier: all.length > months.length ? () => setWanted(wanted + MONTHS_AT_ONCE) : undefined,
  };
}
