import { othersWhoTookStep } from "@gunbegun/domain/circle/others";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { useOwnCircle } from "@/hooks/circle/use-circle";

import { CircleRow } from "./circle-row";
import { SayButton } from "./say-button";

/**
 * Who else took today's step, with "Ben de attım" for a student whose own step `isTaken`.
 * `inset` is for the inside of another card. Offline or with the community off it draws nothing.
 */
export function StepCompany({ inset, isTaken }: { inset?: boolean; isTaken: boolean }) {
  const { t } = useTranslation();
  const circle = useOwnCircle();
  if (!circle) return null;
  const { tookStep, stepFriendCount } = circle;
  const others = othersWhoTookStep(circle);
  if (!isTaken && others === 0) return null;
  const alone = t(tookStep ? "circle.step.onlyYou" : "circle.step.nobody");
  const hint = t(tookStep ? "circle.step.counted" : "circle.step.whatIsSent");
  const row = (
    <CircleRow
      title={
        others > 0
          ? t(isTaken ? "circle.step.others" : "circle.step.othersOnly", { value: others })
          : alone
      }
      detail={
        stepFriendCount > 0
          ? t("circle.step.friends", { value: stepFriendCount })
          : isTaken
            ? hint
            : undefined
      }
    >
      {isTaken && <SayButton what="step" isSaid={tookStep} />}
    </CircleRow>
  );
  if (inset) return <View className="border-t border-line pt-3">{row}</View>;
  return (
    <Card bare tone="violet" className="px-4 py-3">
      {row}
    </Card>
  );
}
