import { weekOf, type Day } from "@gunbegun/domain/days";
import { tasksOn } from "@gunbegun/domain/plan/plan";
import { progressOf, questionsOf, type Task } from "@gunbegun/domain/plan/task";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Spinner } from "@/components/ui/notice";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { useStudy } from "@/hooks/use-study";
import { formatDayAndWeekday } from "@/locales/format";
import { useToday } from "@/stores/clock-store";

import type { OpenSheet } from "./plan-sheet";
import { TaskRow } from "./task-row";

type Props = { day: Day; onOpen: (sheet: OpenSheet) => void };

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

function WeekDay({ day, tasks, onOpen }: Props & { tasks: readonly Task[] }) {
  const { t } = useTranslation();
  const isToday = day === useToday();
  const date = formatDayAndWeekday(day);
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Text
            role="heading"
            aria-level={2}
            variant="strong"
            color={tasks.length > 0 ? "ink" : "quiet"}
            className="shrink"
          >
            {date}
          </Text>
          {isToday && <Pill tone="amber" label={t("common.today")} />}
        </View>
        <IconButton
          icon="add"
          color="quiet"
          label={t("plan.week.add", { date })}
          onPress={() => onOpen({ kind: "add", day })}
        />
      </View>
      {tasks.map((task) => (
        <TaskRow key={task.id} task={task} onOpen={onOpen} />
      ))}
    </View>
  );
}

/** Monday to Sunday of the week that holds `day`, in one list. */
export function WeekTasks({ day, onOpen }: Props) {
  const days = weekOf(day);
  const study = useStudy(days);
  if (!study) return <Spinner />;
  const week = days.map((each) => ({ day: each, tasks: tasksOn(study, each) }));
  return (
    <View className="gap-1">
      <Totals tasks={week.flatMap(({ tasks }) => tasks)} />
      {week.map((each) => (
        <WeekDay key={each.day} {...each} onOpen={onOpen} />
      ))}
    </View>
  );
}
