import { sittingsOf } from "@gunbegun/domain/practice-exams/exam-papers";
import { isFocusing, MODES, type Mode, type Timer } from "@gunbegun/domain/timer/timer";
import { useTranslation } from "react-i18next";

import { Segmented } from "@/components/ui/segmented";
import { usePapers } from "@/hooks/practice-exams/use-papers";
import { sendToTimer } from "@/stores/timer-store";

export function ModeSwitch({ timer }: { timer: Timer }) {
  const { t } = useTranslation();
  const papers = usePapers();

  function choose(kind: Mode["kind"]) {
    const [sitting] = sittingsOf(papers);
    const mode = kind === "exam" ? sitting && { kind, sitting } : { kind };
    if (mode) void sendToTimer({ type: "mode", mode });
  }

  return (
    <Segmented
      label={t("timer.mode")}
      options={MODES.map((value) => ({ value, label: t(`timer.modes.${value}`) }))}
      value={timer.mode.kind}
      locked={isFocusing(timer)}
      onChange={choose}
    />
  );
}
