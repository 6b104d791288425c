import type { Day } from "@gunbegun/domain/days";
import { progressOf, type Task } from "@gunbegun/domain/plan/task";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProgressRing } from "@/components/ui/progress-ring";
import { Text } from "@/components/ui/text";
import { formatNearDay } from "@/locales/format";
import { useToday } from "@/stores/clock-store";

type Props = { day: Day; tasks: readonly Task[]; action?: ReactNode };

export function DayHeading({ day, tasks, action }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const progress = progressOf(tasks);
  return (
    <View className="min-h-11 flex-row flex-wrap items-center gap-x-3">
      <Text role="heading" aria-level={2} variant="section" className="shrink grow">
        {formatNearDay(day, today)}
      </Text>
      <View className="flex-row items-center gap-2">
        {progress && (
          <ProgressRing share={progress.percent / 100} size={22} thickness={4} tone="green" />
        )}
        <Text variant="strong" color={progress ? "ink" : "quiet"} aria-live="polite">
          {progress ? t("plan.percent", { value: progress.percent }) : t("plan.noTasks")}
        </Text>
      </View>
      {action}
    </View>
  );
}
