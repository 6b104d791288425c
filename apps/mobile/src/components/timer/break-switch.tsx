import { PHASES, type Phase } from "@gunbegun/domain/timer/timer";
import { useTranslation } from "react-i18next";

import { Segmented } from "@/components/ui/segmented";
import { sendToTimer } from "@/stores/timer-store";

/** Says which break is due, and lets the student take the other or none. */
export function BreakSwitch({ phase }: { phase: Phase }) {
  const { t } = useTranslation();
  return (
    <Segmented
      label={t("timer.phase")}
      options={PHASES.map((value) => ({ value, label: t(`timer.phases.${value}`) }))}
      value={phase}
      onChange={(next) => sendToTimer({ type: "choose", phase: next })}
    />
  );
}
