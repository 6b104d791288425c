import type { Sunrise } from "@gunbegun/domain/home/sunrise";
import { View } from "react-native";

import { DayQuestion } from "@/components/circle/day-question";
import { StepCompany } from "@/components/circle/step-company";
import { QuestionCount } from "@/components/plan/question-count";
import { Card } from "@/components/ui/card";
import { useStep } from "@/hooks/quote/use-step";
import { useTodaysQuote } from "@/hooks/use-config";

/** The count, the others who took the step, and the day's question: whichever of them apply. */
export function SunriseCards({ sunrise: { task } }: { sunrise: Sunrise }) {
  // Yesterday's step, or one borrowed from a past quote, is not the one that the others took.
  const { state } = useStep(useTodaysQuote());
  return (
    <View className="gap-3 px-4 pt-2">
      {task?.questionTarget !== undefined && (
        <Card bare className="px-4 py-3">
          <QuestionCount task={task} />
        </Card>
      )}
      <StepCompany isTaken={state === "done"} />
      <DayQuestion />
    </View>
  );
}
