import type { Day } from "@gunbegun/domain/days";
import type { Task } from "@gunbegun/domain/plan/task";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ReorderableList, { useReorderableDrag } from "react-native-reorderable-list";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { subjectTone } from "@/constants/subjects";
import { useTasksOn } from "@/hooks/plan/use-plan";
import { haptics } from "@/services/haptics";
import { placeTask } from "@/stores/plan-store";

import { DayHeading } from "./day-heading";

const PADDING = { paddingHorizontal: 16, paddingBottom: 24 };

function SortRow({ task, index, isLast }: { task: Task; index: number; isLast: boolean }) {
  const { t } = useTranslation();
  const drag = useReorderableDrag();
  const { title } = task;
  const lift = () => {
    haptics.select();
    drag();
  };
  return (
    <Card bare tone={subjectTone(task.subject)} className="mb-2 flex-row items-center pr-1">
      {/* The arrows do for a screen reader or a keyboard what the handle does for a thumb. */}
      <View
        onStartShouldSetResponder={() => true}
        onResponderGrant={lift}
        className="min-h-14 w-12 items-center justify-center self-stretch"
      >
        <Icon name="reorder-three-outline" size={26} color="quiet" />
      </View>
      <Text variant="strong" color={task.done ? "quiet" : "ink"} className="min-w-0 flex-1 py-2">
        {title}
      </Text>
      <IconButton
        icon="arrow-up"
        label={t("plan.sort.up", { title })}
        disabled={index === 0}
        onPress={() => placeTask(task, index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={t("plan.sort.down", { title })}
        disabled={isLast}
        onPress={() => placeTask(task, index + 1)}
      />
    </Card>
  );
}

/** A mode of its own, so that a drag never competes with the swipes of the rows and the calendar. */
export function SortList({ day }: { day: Day }) {
  const { t } = useTranslation();
  const tasks = useTasksOn(day) ?? [];
  return (
    <>
      <View className="px-4 pb-3">
        <DayHeading day={day} tasks={tasks} />
        <Text variant="detail" color="quiet">
          {t("plan.sort.hint")}
        </Text>
      </View>
      <ReorderableList
        data={tasks}
        keyExtractor={(task) => task.id}
        contentContainerStyle={PADDING}
        renderItem={({ item, index }) => (
          <SortRow task={item} index={index} isLast={index === tasks.length - 1} />
        )}
        onReorder={({ from, to }) => {
          const task = tasks[from];
          if (task) void placeTask(task, to);
        }}
      />
    </>
  );
}
