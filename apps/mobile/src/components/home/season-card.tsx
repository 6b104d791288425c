import type { Season } from "@gunbegun/domain/home/countdown";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ExamDateSheet } from "@/components/account/exam-date-sheet";
import { Button } from "@/components/ui/button";
import { useProfileChange } from "@/hooks/account/use-profile-change";
import { useExamDate, useUser } from "@/hooks/account/use-user";

import { emphasised, PromptCard } from "./prompt-card";

function ChangeDateButton() {
  const { t } = useTranslation();
  const { track } = useUser();
  const { date } = useExamDate();
  const [isPicking, setPicking] = useState(false);
  const close = () => setPicking(false);
  const { change } = useProfileChange(close);
  return (
    <>
      <Button
        {...emphasised(false)}
        label={t("home.season.changeDate")}
        onPress={() => setPicking(true)}
      />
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

/** What the countdown has to say as the exam comes near. Far off, it says nothing. */
export function SeasonCard({ season }: { season: Season }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (season === "far") return null;
  return (
    <PromptCard icon="compass-outline" tone="blue" body={t(`home.season.${season}`)}>
      {season === "week" && (
        <Button
          {...emphasised(false)}
          label={t("home.season.dayBefore")}
          onPress={() => navigation.navigate("Support", { card: "day-before" })}
        />
      )}
      {season === "exam" && (
        <Button
          {...emphasised(false)}
          label={t("support.breathing.open")}
          onPress={() => navigation.navigate("Breathing")}
        />
      )}
      {season === "passed" && <ChangeDateButton />}
    </PromptCard>
  );
}
