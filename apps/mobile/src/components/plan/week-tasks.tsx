import { weekOf, type Day } from "@gunbegun/domain/days";
import { tasksOn } from "@gunbegun/domain/plan/plan";
import { progressOf, questionsOf, type Task } from "@gunbegun/domain/plan/task";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { List } from "@/components/ui/list";
import { Spinner } from "@/components/ui/notice";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { useStudy } from "@/hooks/use-study";
import { formatDayAndWeekday } from "@/locales/format";
import { useToday } from "@/stores/clock-store";

import type { OpenSheet } from "./plan-sheet";
import { TaskRow } from "./task-row";

type Props = { day: Day; head: ReactNode; onOpen: (sheet: OpenSheet) => void };

function Totals({ tasks }: { tasks: readonly Task[] }) {
  const { t } = useTranslation();
  const progress = progressOf(tasks);
  const solved = tasks.reduce((sum, task) => sum + questionsOf(task), 0);
  const target = tasks.reduce((sum, task) => sum + (task.questionTarget ?? 0), 0);
  if (!progress) return null;
  return (
    <View className="flex-row flex-wrap justify-center gap-1.5">
      <Pill tone="green" label={t("plan.week.tasks", progress)} />
      {target > 0 && <Pill label={t("plan.questions.ofTarget", { value: solved, target })} />}
    </View>
  );
}

function DayLine({ day, hasTasks, onAdd }: { day: Day; hasTasks: boolean; onAdd: () => void }) {
  const { t } = useTranslation();
  const isToday = day === useToday();
  const date = formatDayAndWeekday(day);
  return (
    <View className="flex-row items-center gap-2 pt-1">
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <Text
          role="heading"
          aria-level={2}
          variant="strong"
          color={hasTasks ? "ink" : "quiet"}
          className="shrink"
        >
          {date}
        </Text>
        {isToday && <Pill tone="amber" label={t("common.today")} />}
      </View>
      <IconButton icon="add" color="quiet" label={t("plan.week.add", { date })} onPress={onAdd} />
    </View>
  );
}

type Line = Task | { id: string; day: Day; hasTasks: boolean };

const linesOf = (day: Day, tasks: readonly Task[]): Line[] => [
  { id: day, day, hasTasks: tasks.length > 0 },
  ...tasks,
];

/** Monday to Sunday of the week that holds `day`, in one list under `head`. */
export function WeekTasks({ day, head, onOpen }: Props) {
  const days = weekOf(day);
  const study = useStudy(days);
  const lines = study ? days.flatMap((each) => linesOf(each, tasksOn(study, each))) : [];
  const renderItem = ({ item }: { item: Line }) =>
    "day" in item ? (
      <DayLine {...item} onAdd={() => onOpen({ kind: "add", day: item.day })} />
    ) : (
      // With its key, a row that was swiped away is not used again for another task.
      <View key={item.id} className="pt-1.5">
        <TaskRow task={item} onOpen={onOpen} />
      </View>
    );
  return (
    <List
      tabIndex={0}
      data={lines}
      keyExtractor={({ id }) => id}
      getItemType={(line) => ("day" in line ? "day" : "task")}
      renderItem={renderItem}
      ListEmptyComponent={Spinner}
      ListHeaderComponent={
        <View className="gap-3">
          {head}
          <Totals tasks={lines.filter((line) => "title" in line)} />
        </View>
      }
    />
  );
}
