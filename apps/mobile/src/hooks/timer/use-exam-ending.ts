import type { Timer } from "@gunbegun/domain/timer/timer";
import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { sendToTimer } from "@/stores/timer-store";

/** A mock exam ends in its form, once. Its nets can also be entered later, in "Denemeler". */
export function useExamEnding({ finishedExam, run }: Timer): void {
  const navigation = useNavigation();
  const due = useIsFocused() && !run ? finishedExam : null;
  useEffect(() => {
    if (!due) return;
    void sendToTimer({ type: "dismiss" });
    navigation.navigate("PracticeExamForm", due);
  }, [due, navigation]);
}
