import { hasMetTarget, type Task } from "@gunbegun/domain/plan/task";
import { isCareStep } from "@gunbegun/domain/quote/step";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Checkbox } from "@/components/ui/checkbox";
import { Text } from "@/components/ui/text";
import { subjectTone } from "@/constants/subjects";
import { useStart } from "@/hooks/home/use-start";
import { useToday } from "@/stores/clock-store";
import { editTask } from "@/stores/plan-store";

import { emphasised } from "./prompt-card";

function TaskLine({ task, heading }: { task: Task; heading?: string }) {
  const { t } = useTranslation();
  const { pomodoroDone: done, pomodoroTarget: target } = task;
  const about = [heading, task.subject, target > 0 && t("home.next.rounds", { done, target })];
  return (
    <View className="-ml-2.5 flex-row items-center gap-1">
      <Checkbox
        label={task.title}
        checked={task.done}
        onChange={(done) => editTask(task, { done })}
      />
      <View className="flex-1">
        <Text variant="detail" color="quiet">
          {about.filter(Boolean).join(" · ")}
        </Text>
        <Text variant="strong">{task.title}</Text>
      </View>
    </View>
  );
}

type Props = { task: Task; lateTasks: Task[]; isMain: boolean };

/** The next task, and under it what else is open from a day that has run past midnight. */
export function UpNext({ task, lateTasks, isMain }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const { startTask } = useStart();
  const needsOnlyTick = hasMetTarget(task) || isCareStep(task);
  const action = needsOnlyTick
    ? {
        icon: "checkmark" as const,
        label: t("timer.finished.tick"),
        onPress: () => editTask(task, { done: true }),
      }
    : { icon: "play" as const, label: t("home.start"), onPress: () => startTask(task) };
  return (
    <Card tone={task.subject ? subjectTone(task.subject) : "green"} className="gap-3">
      <TaskLine task={task} heading={t(task.date < today ? "home.next.late" : "home.next.title")} />
      <Button {...emphasised(isMain)} {...action} />
      {lateTasks.map((late) => (
        <TaskLine key={late.id} task={late} heading={t("home.next.late")} />
      ))}
    </Card>
  );
}
