import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SubjectChips } from "@/components/app/subject-chips";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Sheet } from "@/components/ui/sheet";
import { useStep } from "@/hooks/quote/use-step";
import { useTodaysQuote } from "@/hooks/use-config";

import { StepText } from "./step-text";

/** The step as Home's main action. */
export function LeadingStep() {
  const { t } = useTranslation();
  const quote = useTodaysQuote();
  const { state, subject, needsTick, start, tick, chooseSubject, putAway } = useStep(quote);
  const [isChoosing, setChoosing] = useState(false);
  const { kind, opens } = quote.step;
  return (
    <>
      <StepText leads step={quote.step} state={state} />
      {needsTick ? (
        <Button icon="checkmark" label={t("quote.step.didIt")} onPress={tick} />
      ) : (
        <Button icon="play" label={t("home.start")} onPress={start} />
      )}
      <View className="-mx-4 -mb-3.5 -mt-2.5 flex-row flex-wrap justify-between">
        <Button small variant="ghost" label={t("quote.step.notToday")} onPress={putAway} />
        {kind === "study" && (
          <Button
            small
            variant="ghost"
            label={subject ? t("quote.step.subjectIs", { subject }) : t("quote.step.subject")}
            onPress={() => setChoosing(true)}
          />
        )}
        {needsTick && opens && (
          <Button small variant="ghost" label={t("quote.step.again")} onPress={start} />
        )}
      </View>
      {isChoosing && (
        <Sheet title={t("quote.step.whichSubject")} onClose={() => setChoosing(false)}>
          <SubjectChips
            chosen={subject}
            onChoose={(chosen) => {
              void chooseSubject(chosen);
              setChoosing(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

/** The step in one line, while it waits under another main action. */
export function WaitingStep() {
  const { t } = useTranslation();
  const quote = useTodaysQuote();
  const { state, needsTick, start, tick, putAway } = useStep(quote);
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 border-t border-line pt-3">
      <StepText step={quote.step} state={state} className="shrink grow basis-[8rem]" />
      <View className="-mr-2.5 flex-row">
        {needsTick ? (
          <IconButton icon="checkmark" label={t("quote.step.didIt")} onPress={tick} />
        ) : (
          <IconButton icon="play" label={t("quote.step.start")} onPress={start} />
        )}
        <IconButton icon="close" color="quiet" label={t("quote.step.notToday")} onPress={putAway} />
      </View>
    </View>
  );
}
