import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ExamDateSheet } from "@/components/account/exam-date-sheet";
import { Button } from "@/components/ui/button";
import { useProfileChange } from "@/hooks/account/use-profile-change";
import { useExam } from "@/hooks/home/use-exam";
import { markLastExam } from "@/stores/home/visits-store";

import { PromptCard } from "./prompt";

export function ChangeDateButton({ label }: { label: string }) {
  const { track, date } = useExam();
  const [isPicking, setPicking] = useState(false);
  const close = () => setPicking(false);
  const { change } = useProfileChange(close);
  return (
    <>
      <Button small variant="outline" label={label} onPress={() => setPicking(true)} />
      {isPicking && (
        <ExamDateSheet
          track={track}
          chosen={date}
          onChoose={(examDate) => change({ examDate })}
          onClose={close}
        />
      )}
    </>
  );
}

/** Asked once, when the week of rest after an exam is over. */
export function NextExamCard() {
  const { t } = useTranslation();
  const { date } = useExam();
  return (
    <PromptCard
      icon="compass-outline"
      tone="blue"
      title={t("home.nextExam.title")}
      body={t("home.nextExam.body")}
    >
      <ChangeDateButton label={t("home.nextExam.yes")} />
      <Button
        small
        variant="ghost"
        label={t("home.nextExam.no")}
        onPress={() => markLastExam(date)}
      />
    </PromptCard>
  );
}
