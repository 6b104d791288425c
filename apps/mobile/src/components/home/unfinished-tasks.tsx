import { addDays, type Day } from "@gunbegun/domain/days";
import { canCarryOver, findTask, tasksOn, type Plan } from "@gunbegun/domain/plan/plan";
import { isOpen, type Task } from "@gunbegun/domain/plan/task";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Checkbox } from "@/components/ui/checkbox";
import { Text } from "@/components/ui/text";
import { subjectTone } from "@/constants/subjects";
import { editTask, rescheduleTasks, tickTask } from "@/stores/plan-store";

type RowProps = { task: Task; day: Day; isToday: boolean };

function Choices({ task, day, isToday }: RowProps) {
  const { t } = useTranslation();
  const isMoved = task.date !== day;
  if (isMoved || task.letGo) {
    const moved = isToday ? "home.close.movedToTomorrow" : "home.close.movedToToday";
    return (
      <>
        <Button
          small
          variant="ghost"
          label={t("common.undo")}
          onPress={() =>
            isMoved ? rescheduleTasks([task], day) : editTask(task, { letGo: undefined })
          }
        />
        <Text variant="detail" color="quiet" className="pr-2">
          {t(isMoved ? moved : "home.close.wasLetGo")}
        </Text>
      </>
    );
  }
  if (!canCarryOver(task)) return null;
  return (
    <>
      <Button
        small
        variant="ghost"
        label={t("home.close.letGo")}
        onPress={() => editTask(task, { letGo: true })}
      />
      <Button
        small
        variant="outline"
        label={t(isToday ? "home.close.toTomorrow" : "home.close.toToday")}
        onPress={() => rescheduleTasks([task], addDays(day, 1))}
      />
    </>
  );
}

function TaskRow(props: RowProps) {
  const { task, day } = props;
  return (
    <Card
      bare
      tone={subjectTone(task.subject)}
      className="flex-row flex-wrap items-center justify-end gap-x-1 p-1.5 pl-0.5"
    >
      <View className="min-h-11 shrink grow basis-[9rem] flex-row items-center">
        {task.date === day && !task.letGo ? (
          <Checkbox
            label={task.title}
            checked={task.done}
            onChange={(done) => tickTask(task, done)}
          />
        ) : (
          <View className="w-11" />
        )}
        <Text variant="label" className="min-w-0 flex-1">
          {task.title}
        </Text>
      </View>
      <Choices {...props} />
    </Card>
  );
}

/** The tasks that were open when the sheet came up. Each keeps its row, whatever becomes of it. */
export function UnfinishedTasks({
  plan,
  day,
  isToday,
}: {
  plan: Plan;
  day: Day;
  isToday: boolean;
}) {
  const { t } = useTranslation();
  const [ids] = useState(() =>
    tasksOn(plan, day)
      .filter(isOpen)
      .map(({ id }) => id),
  );
  if (ids.length === 0) return null;
  const rows = ids.map((id) => {
    const task = findTask(plan, { id, date: day }) ?? findTask(plan, { id, date: addDays(day, 1) });
    return task && <TaskRow key={id} task={task} day={day} isToday={isToday} />;
  });
  return (
    <View className="gap-2">
      <Text variant="label">{t("home.close.stillOpen")}</Text>
      {rows}
    </View>
  );
}
