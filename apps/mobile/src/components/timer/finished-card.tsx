import type { Day } from "@gunbegun/domain/days";
import { hasMetTarget, type Task } from "@gunbegun/domain/plan/task";
import { summariseDay } from "@gunbegun/domain/road/study-log";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useStudy } from "@/hooks/use-study";
import { formatDay } from "@/locales/format";
import { haptics } from "@/services/haptics";
import { useToday } from "@/stores/clock-store";
import { tickTask } from "@/stores/plan-store";

type Props = { day: Day; task: Task | undefined; isRound: boolean };

/** How a finished round answers back. */
export function FinishedCard({ day, task, isRound }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const study = useStudy([day]);
  if (!study) return null;
  const { rounds, minutes } = summariseDay(study, day);
  return (
    <Card tone="green" washed className="gap-1">
      <Text variant="strong" aria-live="polite">
        {t(`timer.finished.title.${isRound ? "round" : "stopwatch"}`)}
      </Text>
      <Text color="quiet">
        {t(day === today ? "timer.finished.today" : "timer.finished.earlier", {
          rounds,
          minutes,
          day: formatDay(day),
        })}
      </Text>
      {task && hasMetTarget(task) && (
        <Button
          small
          variant="outline"
          icon="checkmark"
          label={t("timer.finished.tick")}
          className="mt-2 self-start"
          onPress={() => {
            haptics.success();
            void tickTask(task);
          }}
        />
      )}
    </Card>
  );
}
