import { livedDays } from "@gunbegun/domain/days";
import type { Task } from "@gunbegun/domain/plan/task";
import { linkableTasks } from "@gunbegun/domain/road/recording";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Pill } from "@/components/ui/pill";
import { Row, RowGroup } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { subjectTone } from "@/constants/subjects";
import { useStudy } from "@/hooks/use-study";
import { useClock } from "@/stores/clock-store";
import { sendToTimer } from "@/stores/timer-store";

function TaskPicker({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { today, hour } = useClock();
  const study = useStudy(livedDays(today, hour));
  const tasks = study ? linkableTasks(study, today, hour) : [];
  const detailOf = ({ date, subject }: Task) =>
    [date < today && t("timer.task.yesterday"), subject].filter(Boolean).join(" · ");
  const link = (task: Task | null) => sendToTimer({ type: "link", task }).then(onClose);
  return (
    <Sheet title={t("timer.task.pick")} onClose={onClose}>
      {tasks.length === 0 ? (
        <Text color="quiet">{t("timer.task.empty")}</Text>
      ) : (
        <RowGroup>
          {tasks.map((task) => (
            <Row
              key={task.id}
              label={task.title}
              detail={detailOf(task)}
              onPress={() => link(task)}
            />
          ))}
        </RowGroup>
      )}
      <Button variant="outline" label={t("timer.task.none")} onPress={() => link(null)} />
    </Sheet>
  );
}

function RoundCount({ task: { done, pomodoroDone, pomodoroTarget } }: { task: Task }) {
  const { t } = useTranslation();
  if (done) return <Pill tone="green" icon="checkmark" label={t("timer.task.done")} />;
  if (pomodoroTarget > 0)
    return (
      <Pill
        tone="amber"
        label={t("plan.task.roundsOfTarget", { value: pomodoroDone, target: pomodoroTarget })}
      />
    );
  return (
    pomodoroDone > 0 && <Pill tone="amber" label={t("timer.task.rounds", { done: pomodoroDone })} />
  );
}

/** The task that the rounds count for, and the way to choose another. */
export function TaskLink({ task }: { task: Task | undefined }) {
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);
  return (
    <>
      <Card
        tone={task?.subject ? subjectTone(task.subject) : "amber"}
        onPress={() => setPicking(true)}
        className="flex-row flex-wrap items-center gap-2"
      >
        <Text
          variant="strong"
          color={task ? "ink" : "quiet"}
          className="min-w-0 shrink grow basis-[10rem]"
        >
          {task?.title ?? t("timer.task.link")}
        </Text>
        {task ? <RoundCount task={task} /> : <Icon name="link-outline" color="quiet" />}
      </Card>
      {isPicking && <TaskPicker onClose={() => setPicking(false)} />}
    </>
  );
}
