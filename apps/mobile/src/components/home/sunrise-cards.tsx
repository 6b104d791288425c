import type { Sunrise } from "@gunbegun/domain/home/sunrise";
import { View } from "react-native";

import { DayQuestion } from "@/components/circle/day-question";
import { StepCompany } from "@/components/circle/step-company";
import { QuestionCount } from "@/components/plan/question-count";
import { Card } from "@/components/ui/card";

/** The count, the others who took the step, and the day's question: whichever of them apply. */
export function SunriseCards({ sunrise: { task, isStep } }: { sunrise: Sunrise }) {
  return (
    <View className="gap-3 px-4 pt-2">
      {task?.questionTarget !== undefined && (
        <Card bare className="px-4 py-3">
          <QuestionCount task={task} />
        </Card>
      )}
      <StepCompany isTaken={isStep} />
      <DayQuestion />
    </View>
  );
}
