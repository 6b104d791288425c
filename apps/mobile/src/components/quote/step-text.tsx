import type { Step } from "@gunbegun/domain/quote/quote";
import { isStepAhead, type StepState } from "@gunbegun/domain/quote/step";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/text";

type Props = { step: Step; state: StepState; leads?: boolean; className?: string };

export function StepText({ step, state, leads, className }: Props) {
  const { t } = useTranslation();
  const isAhead = isStepAhead(state);
  return (
    <View className={className}>
      <Text variant="detail" color="quiet">
        {isAhead ? t("quote.step.label", { minutes: step.minutes }) : t(`quote.step.${state}`)}
      </Text>
      <Text variant={leads ? "strong" : "label"}>{step.text}</Text>
    </View>
  );
}
