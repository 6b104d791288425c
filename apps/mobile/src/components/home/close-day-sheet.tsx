import { addDays, type Day } from "@gunbegun/domain/days";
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
import { useStored } from "@/hooks/use-stored";
import { useStudy } from "@/hooks/use-study";
import { useToday } from "@/stores/clock-store";
import { diaryShelf, writeDiary } from "@/stores/diary-store";
import type { Study } from "@/stores/study-store";

import { UnfinishedTasks } from "./unfinished-tasks";

function Tally({ study, day }: { study: Study; day: Day }) {
  const { t } = useTranslation();
  const { tasksDone, minutes, questions } = summariseDay(study, day);
  const figures = [
    { value: tasksDone, label: t("home.close.tasks") },
    { value: minutes, label: t("home.close.minutes") },
    { value: questions, label: t("home.close.questions") },
  ].filter(({ value }) => value > 0);
  // The same height with and without figures, so that a tick below moves nothing.
  return (
    <View className="min-h-20 flex-row flex-wrap items-center gap-2">
      {figures.length === 0 && (
        <Text color="quiet" className="flex-1">
          {t("home.close.nothing")}
        </Text>
      )}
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

type Props = { day: Day; onDone: () => void; onClose: () => void };

/** Every part can be skipped, and each is saved as it is touched. */
export function CloseDaySheet({ day, onDone, onClose }: Props) {
  const { t } = useTranslation();
  const isToday = useToday() === day;
  const study = useStudy([day, addDays(day, 1)]);
  return (
    <Sheet
      title={t(isToday ? "home.close.today" : "home.close.yesterday")}
      onClose={onClose}
      footer={<Button label={t("home.close.done")} onPress={onDone} />}
    >
      {study && <Tally study={study} day={day} />}
      <Reflection day={day} isToday={isToday} />
      {study && <UnfinishedTasks plan={study} day={day} isToday={isToday} />}
    </Sheet>
  );
}
