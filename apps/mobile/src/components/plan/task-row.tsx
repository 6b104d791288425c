import {
  hasQuestions,
  isLeftWork,
  isOpen,
  questionsOf,
  type Task,
} from "@gunbegun/domain/plan/task";
import { isCareStep } from "@gunbegun/domain/quote/step";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { shallow } from "zustand/shallow";

import { Card } from "@/components/ui/card";
import { Checkbox } from "@/components/ui/checkbox";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { SwipeToDelete } from "@/components/ui/swipe-to-delete";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { subjectTone } from "@/constants/subjects";
import { useStart } from "@/hooks/home/use-start";
import { taskDetails } from "@/locales/task-details";
import { useToday } from "@/stores/clock-store";
import { tickTask } from "@/stores/plan-store";

import { deleteWithUndo } from "./delete-with-undo";
import type { OpenSheet } from "./plan-sheet";

type Props = { task: Task; onOpen: (sheet: OpenSheet) => void; onSort?: () => void };

function StartButton({ task }: { task: Task }) {
  const { t } = useTranslation();
  const { startTask } = useStart();
  const label = t("plan.task.start", { title: task.title });
  return <IconButton icon="play-circle-outline" label={label} onPress={() => startTask(task)} />;
}

/** A counted task shows its count. Any other offers its minutes once it is ticked. */
function WorkButton({ task, onPress }: { task: Task; onPress: () => void }) {
  const { t } = useTranslation();
  const { title, questionTarget } = task;
  if (!hasQuestions(task)) {
    const label = t("plan.task.minutes", { title });
    return (
      task.done && <IconButton icon="time-outline" color="quiet" label={label} onPress={onPress} />
    );
  }
  const count = [questionsOf(task), ...(questionTarget ? [questionTarget] : [])].join("/");
  return (
    <Touchable
      aria-label={t("plan.task.questions", { title, solved: count })}
      onPress={onPress}
      className="min-h-11 min-w-11 items-center justify-center px-1"
    >
      <View className="rounded-full border border-outline px-2 py-1">
        <Text variant="fixed">{count}</Text>
      </View>
    </Touchable>
  );
}

function Row({ task, onOpen, onSort }: Props) {
  const { t } = useTranslation();
  const isToday = task.date === useToday();
  const { title, done } = task;
  const details = taskDetails(task);
  return (
    <SwipeToDelete onDelete={() => deleteWithUndo(task)}>
      <Card bare tone={subjectTone(task.subject)} className="flex-row items-center px-1">
        {isLeftWork(task) ? (
          <View className="w-11 items-center">
            <Icon name="arrow-forward" color="quiet" />
          </View>
        ) : (
          <Checkbox label={title} checked={done} onChange={(value) => void tickTask(task, value)} />
        )}
        <Touchable
          aria-label={[t("plan.task.edit", { title }), details].filter(Boolean).join(", ")}
          accessibilityActions={[{ name: "delete", label: t("common.delete") }]}
          onAccessibilityAction={() => void deleteWithUndo(task)}
          onPress={() => onOpen({ kind: "edit", task })}
          onLongPress={onSort}
          className="min-h-14 flex-1 justify-center py-2 pr-1"
        >
          <Text
            variant="strong"
            color={isOpen(task) ? "ink" : "quiet"}
            className={done ? "line-through" : "no-underline"}
          >
            {title}
          </Text>
          {details ? (
            <Text variant="detail" color="quiet">
              {details}
            </Text>
          ) : null}
        </Touchable>
        <WorkButton task={task} onPress={() => onOpen({ kind: "work", task })} />
        {isToday && isOpen(task) && !isCareStep(task) && <StartButton task={task} />}
      </Card>
    </SwipeToDelete>
  );
}

/** A routine's task is built anew with each list, so rows compare by value: a tick draws one row. */
export const TaskRow = memo(
  Row,
  ({ task: before, ...handlersBefore }, { task, ...handlers }) =>
    shallow(before, task) && shallow(handlersBefore, handlers),
);
