import { addDays, type Day } from "@gunbegun/domain/days";
import { canCarryOver, tasksOn } from "@gunbegun/domain/plan/plan";
import type { Task } from "@gunbegun/domain/plan/task";
import { summariseDay } from "@gunbegun/domain/road/study-log";
import { TEXT_LIMITS } from "@gunbegun/domain/text";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MoodPicker } from "@/components/diary/mood-picker";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Field } from "@/components/ui/field";
import { Pill } from "@/components/ui/pill";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { subjectTone } from "@/constants/subjects";
import { useStored } from "@/hooks/use-stored";
import { useStudy } from "@/hooks/use-study";
import { useToday } from "@/stores/clock-store";
import { diaryShelf, writeDiary } from "@/stores/diary-store";
import { editTask, rescheduleTasks } from "@/stores/plan-store";
import type { Study } from "@/stores/study-store";

function Tally({ study, day }: { study: Study; day: Day }) {
  const { t } = useTranslation();
  const { tasksDone, minutes } = summariseDay(study, day);
  const steps = tasksOn(study, day).filter((task) => task.quoteId !== undefined && task.done);
  const figures = [
    { value: tasksDone, label: t("home.close.tasks") },
    { value: minutes, label: t("home.close.minutes") },
    { value: steps.length, label: t("home.close.step") },
  ].filter(({ value }) => value > 0);
  if (figures.length === 0) return <Text color="quiet">{t("home.close.nothing")}</Text>;
  return (
    <View className="flex-row flex-wrap gap-2">
      {figures.map(({ value, label }) => (
        <Card key={label} bare className="grow basis-[5.5rem] items-center p-3">
          <Text variant="quote">{value}</Text>
          <Text variant="detail" color="quiet">
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

/** The day's own diary entry, with whatever is in it already. */
function Reflection({ day, isToday }: { day: Day; isToday: boolean }) {
  const { t } = useTranslation();
  const entry = useStored(diaryShelf, day);
  if (entry === undefined) return null;
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="strong">
          {t(isToday ? "home.close.moodToday" : "home.close.moodYesterday")}
        </Text>
        <Pill icon="lock-closed-outline" label={t("common.privateNote")} />
      </View>
      <MoodPicker value={entry?.mood ?? null} onChange={(mood) => writeDiary(day, { mood })} />
      <Field
        multiline
        hideLabel
        label={t("home.close.line")}
        placeholder={t("home.close.line")}
        limit={TEXT_LIMITS.diary}
        value={entry?.text ?? ""}
        onChangeText={(text) => writeDiary(day, { text })}
        className="max-h-32 min-h-20"
      />
    </View>
  );
}

function Unfinished({ task, isToday }: { task: Task; isToday: boolean }) {
  const { t } = useTranslation();
  return (
    <Card
      bare
      tone={subjectTone(task.subject)}
      className="flex-row flex-wrap items-center justify-end gap-x-1 gap-y-2 p-3"
    >
      <Text variant="label" className="min-w-0 shrink grow basis-[7rem]">
        {task.title}
      </Text>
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
        onPress={() => rescheduleTasks([task], addDays(task.date, 1))}
      />
    </Card>
  );
}

type Props = { day: Day; onDone: () => void; onClose: () => void };

/** Every part can be skipped, and each is saved as it is touched. */
export function CloseDaySheet({ day, onDone, onClose }: Props) {
  const { t } = useTranslation();
  const isToday = useToday() === day;
  const study = useStudy([day]);
  const unfinished = study ? tasksOn(study, day).filter(canCarryOver) : [];
  return (
    <Sheet
      title={t(isToday ? "home.close.today" : "home.close.yesterday")}
      onClose={onClose}
      footer={<Button label={t("home.close.done")} onPress={onDone} />}
    >
      {study && <Tally study={study} day={day} />}
      <Reflection day={day} isToday={isToday} />
      {unfinished.map((task) => (
        <Unfinished key={task.id} task={task} isToday={isToday} />
      ))}
    </Sheet>
  );
}
