import type { Task } from "@gunbegun/domain/plan/task";
import { needsOnlyTick } from "@gunbegun/domain/quote/step";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Checkbox } from "@/components/ui/checkbox";
import { Text } from "@/components/ui/text";
import { useStart } from "@/hooks/home/use-start";
import { useToday } from "@/stores/clock-store";
import { tickTask } from "@/stores/plan-store";

function TaskLine({ task }: { task: Task }) {
  const { t } = useTranslation();
  const today = useToday();
  const { pomodoroDone: done, pomodoroTarget: target } = task;
  const about = [
    t(task.date < today ? "home.next.late" : "home.next.title"),
    task.subject,
    target > 0 && t("home.next.rounds", { done, target }),
  ];
  return (
    <View className="-ml-2.5 flex-row items-center gap-1">
      <Checkbox
        label={task.title}
        checked={task.done}
        onChange={(isDone) => tickTask(task, isDone)}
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

/** The next task as Home's main action. */
export function NextTask({ task }: { task: Task }) {
  const { t } = useTranslation();
  const { startTask } = useStart();
  return (
    <>
      <TaskLine key={task.id} task={task} />
      {needsOnlyTick(task) ? (
        <Button icon="checkmark" label={t("home.next.tick")} onPress={() => tickTask(task)} />
      ) : (
        <Button icon="play" label={t("home.start")} onPress={() => startTask(task)} />
      )}
    </>
  );
}

/** What else is open from a day that has run past midnight. */
export function LateTasks({ tasks }: { tasks: Task[] }) {
  return (
    <Card tone="green" className="gap-2">
      {tasks.map((task) => (
        <TaskLine key={task.id} task={task} />
      ))}
    </Card>
  );
}
