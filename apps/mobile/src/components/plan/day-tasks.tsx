import type { Day } from "@gunbegun/domain/days";
import { isInRest } from "@gunbegun/domain/plan/routine";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Notice, Spinner } from "@/components/ui/notice";
import { useLeftovers, useTasksOn } from "@/hooks/plan/use-plan";
import { useRests } from "@/hooks/plan/use-routines";
import { useToday } from "@/stores/clock-store";

import { DayHeading } from "./day-heading";
import { LeftoversCard } from "./leftovers-card";
import type { OpenSheet } from "./plan-sheet";
import { RestCard } from "./rests";
import { StarterWeekCard } from "./starter-week-card";
import { TaskRow } from "./task-row";

type Props = { day: Day; onOpen: (sheet: OpenSheet) => void; onSort: () => void };

export function DayTasks({ day, onOpen, onSort }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const tasks = useTasksOn(day);
  const leftovers = useLeftovers(today);
  const rest = useRests().rests.find((each) => isInRest(each, day));
  if (!tasks) return <Spinner />;
  const tense = day === today ? "today" : day < today ? "past" : "future";
  const offered = tense === "today" ? leftovers : [];
  const sortButton = tasks.length > 1 && (
    <IconButton icon="swap-vertical-outline" label={t("plan.sort.begin")} onPress={onSort} />
  );
  const empty = tasks.length + offered.length === 0 && !rest && (
    <Notice
      icon="leaf-outline"
      title={t(`plan.empty.${tense}.title`)}
      body={t(`plan.empty.${tense}.body`)}
    />
  );
  return (
    <>
      <View className="gap-2">
        <DayHeading day={day} tasks={tasks} action={sortButton} />
        {rest && <RestCard rest={rest} />}
        {tasks.map((task) => (
          <TaskRow key={task.id} task={task} onOpen={onOpen} onSort={onSort} />
        ))}
        {tense === "today" ? <StarterWeekCard otherwise={empty} /> : empty}
      </View>
      <LeftoversCard tasks={offered} />
    </>
  );
}
