import { View } from "react-native";

import { StepCompany } from "@/components/circle/step-company";
import { Card } from "@/components/ui/card";
import { IconChip } from "@/components/ui/icon-chip";
import { useTodaysQuote } from "@/hooks/use-config";

import { StepText } from "./step-text";

/** Today's step once it is taken, with the others who took it. */
export function DoneStep() {
  return (
    <Card bare tone="amber" className="gap-3 px-4 py-3">
      <View className="flex-row items-center gap-3">
        <IconChip icon="checkmark" tone="amber" />
        <StepText step={useTodaysQuote().step} state="done" className="flex-1" />
      </View>
      <StepCompany inset isTaken />
    </Card>
  );
}
