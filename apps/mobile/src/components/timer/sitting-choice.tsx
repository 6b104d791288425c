import type { Sitting } from "@gunbegun/domain/practice-exams/exam";
import { sittingsOf } from "@gunbegun/domain/practice-exams/exam-papers";
import { useTranslation } from "react-i18next";

import { PaperChips } from "@/components/practice-exams/paper-chips";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { usePapers } from "@/hooks/practice-exams/use-papers";
import { sendToTimer } from "@/stores/timer-store";

/** The paper that "Deneme" times. Once it runs, it stays. */
export function SittingChoice({ chosen, isRunning }: { chosen: Sitting; isRunning: boolean }) {
  const { t } = useTranslation();
  const papers = usePapers();
  if (isRunning) {
    return (
      <Card tone="amber">
        <Text variant="strong">{t("timer.exam.name", { name: chosen.name })}</Text>
      </Card>
    );
  }
  return (
    <PaperChips
      items={sittingsOf(papers)}
      labelOf={({ name }) => name}
      isChosen={({ name }) => name === chosen.name}
      onChoose={(sitting) => sendToTimer({ type: "mode", mode: { kind: "exam", sitting } })}
    />
  );
}
