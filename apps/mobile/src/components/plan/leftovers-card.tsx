import type { Task } from "@gunbegun/domain/plan/task";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { formatNearDay } from "@/locales/format";
import { offerUndo } from "@/services/undo";
import { useToday } from "@/stores/clock-store";
import { editTasks, rescheduleTasks } from "@/stores/plan-store";

// A long list of undone work is what this card is there to avoid.
const SHOWN_AT_FIRST = 2;

/** Offers the past week's unfinished tasks for today. With none, it draws nothing. */
export function LeftoversCard({ tasks }: { tasks: readonly Task[] }) {
  const { t } = useTranslation();
  const today = useToday();
  const [showsAll, setShowsAll] = useState(false);
  if (tasks.length === 0) return null;

  const shown = showsAll ? tasks : tasks.slice(0, SHOWN_AT_FIRST);
  const take = (chosen: readonly Task[]) => void rescheduleTasks(chosen, today);
  async function letGo(chosen: readonly Task[]) {
    if (!(await editTasks(chosen, { letGo: true }))) return;
    offerUndo(t(chosen.length > 1 ? "plan.leftovers.wereLetGo" : "plan.leftovers.wasLetGo"), () =>
      editTasks(chosen, { letGo: undefined }),
    );
  }

  return (
    <Card tone="violet" className="gap-3">
      <View>
        <Text role="heading" aria-level={2} variant="strong">
          {t("plan.leftovers.title")}
        </Text>
        <Text variant="detail" color="quiet">
          {t("plan.leftovers.body")}
        </Text>
      </View>
      {shown.map((task) => (
        <View key={task.id} className="flex-row flex-wrap items-center justify-end gap-x-2">
          <View className="grow basis-[6rem]">
            <Text variant="label">{task.title}</Text>
            <Text variant="detail" color="quiet">
              {formatNearDay(task.date, today)}
            </Text>
          </View>
          <View className="-mr-2 max-w-full flex-row items-center">
            <Button
              small
              variant="outline"
              label={t("plan.leftovers.take")}
              aria-label={t("plan.leftovers.takeOne", { title: task.title })}
              onPress={() => take([task])}
              className="shrink"
            />
            <IconButton
              icon="close"
              color="quiet"
              label={t("plan.leftovers.letGoOne", { title: task.title })}
              onPress={() => letGo([task])}
            />
          </View>
        </View>
      ))}
      {shown.length < tasks.length && (
        <Button
          small
          variant="ghost"
          icon="chevron-down"
          label={t("plan.leftovers.more", { value: tasks.length - shown.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
      {tasks.length > 1 && (
        <View className="flex-row flex-wrap gap-x-1">
          <Button
            small
            variant="outline"
            label={t("plan.leftovers.takeAll")}
            onPress={() => take(tasks)}
          />
          <Button
            small
            variant="ghost"
            label={t("plan.leftovers.letGoAll")}
            onPress={() => letGo(tasks)}
          />
        </View>
      )}
    </Card>
  );
}
