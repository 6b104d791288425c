import type { Quote } from "@gunbegun/domain/quote/quote";
import type { StepState } from "@gunbegun/domain/quote/step";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { IconChip } from "@/components/ui/icon-chip";
import { Text } from "@/components/ui/text";
import { useStart } from "@/hooks/home/use-start";
import { useStepState } from "@/hooks/quote/use-step";

type Props = {
  quote: Quote;
  /** `main` is Home's one filled button; `borrowed` lends another day's step to today. */
  emphasis: "main" | "quiet" | "borrowed";
};

function StepButtons({ quote, emphasis, state }: Props & { state: StepState }) {
  const { t } = useTranslation();
  const { startStep, tickStep } = useStart();
  const { kind, opens } = quote.step;
  const isMain = emphasis === "main";
  const look = { variant: isMain ? "primary" : "outline", small: !isMain } as const;
  // Whatever a care step opened, only the student knows whether it was done.
  const asksForTick = kind === "care" && (!opens || state === "planned");
  const startLabel = t(emphasis === "borrowed" ? "quote.step.borrow" : "home.start");
  return (
    <View className={isMain ? "gap-2" : "flex-row flex-wrap gap-2"}>
      {asksForTick && (
        <Button
          {...look}
          icon="checkmark"
          label={t("quote.step.didIt")}
          onPress={() => tickStep(quote)}
        />
      )}
      {(kind === "study" || opens) && (
        <Button
          {...look}
          {...(asksForTick && { variant: "ghost" })}
          icon="play"
          label={startLabel}
          onPress={() => startStep(quote)}
        />
      )}
    </View>
  );
}

export function QuoteStep({ quote, emphasis }: Props) {
  const { t } = useTranslation();
  const state = useStepState(quote);
  const isDone = state === "done";
  const isAhead = !isDone && state !== "running";
  return (
    <>
      <View className="flex-row items-center gap-3">
        <IconChip icon={isDone ? "checkmark" : "footsteps"} tone={isDone ? "green" : "amber"} />
        <View className="flex-1">
          <Text variant="detail" color="quiet">
            {isAhead
              ? t("quote.step.label", { minutes: quote.step.minutes })
              : t(`quote.step.${state}`)}
          </Text>
          <Text variant="label">{quote.step.text}</Text>
        </View>
      </View>
      {isAhead && <StepButtons quote={quote} emphasis={emphasis} state={state} />}
    </>
  );
}
