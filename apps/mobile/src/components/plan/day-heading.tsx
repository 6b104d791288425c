import type { Day } from "@gunbegun/domain/days";
import { progressOf, type Task } from "@gunbegun/domain/plan/task";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Arrive } from "@/components/ui/arrive";
import { IconChip } from "@/components/ui/icon-chip";
import { ProgressRing } from "@/components/ui/progress-ring";
import { Text } from "@/components/ui/text";
import { formatNearDay } from "@/locales/format";
import { useToday } from "@/stores/clock-store";

type Props = { day: Day; tasks: readonly Task[]; action?: ReactNode };

/** The ring closes into a tick, which moves only when the day fills while it is in view. */
function ProgressMark({ percent }: { percent: number }) {
  const [wasOpen, setWasOpen] = useState(false);
  if (percent < 100 && !wasOpen) setWasOpen(true);
  if (percent < 100)
    return <ProgressRing share={percent / 100} size={22} thickness={4} tone="green" />;
  const tick = <IconChip icon="checkmark" tone="green" size={26} />;
  return wasOpen ? <Arrive from={{ scale: 2 }}>{tick}</Arrive> : tick;
}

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
        {progress && <ProgressMark key={day} percent={progress.percent} />}
        <Text variant="strong" color={progress ? "ink" : "quiet"} aria-live="polite">
          {progress ? t("plan.percent", { value: progress.percent }) : t("plan.noTasks")}
        </Text>
      </View>
      {action}
    </View>
  );
}
