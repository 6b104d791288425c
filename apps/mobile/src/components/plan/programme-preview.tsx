import { TEXT_LIMITS } from "@gunbegun/domain/text";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Checkbox } from "@/components/ui/checkbox";
import { Choice } from "@/components/ui/choice";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { subjectTone } from "@/constants/subjects";
import type { Programme } from "@/hooks/plan/use-programme";
import { formatNearDay, formatWeekdays } from "@/locales/format";
import { useToday } from "@/stores/clock-store";

function Line({ line }: { line: Programme["lines"][number] }) {
  const { t } = useTranslation();
  const today = useToday();
  const { entry, days, doubt, isWanted } = line;
  const { title, subject, questionTarget } = entry.fields;
  const [day] = days;
  const when =
    day && days.length === 1 ? formatNearDay(day, today) : formatWeekdays(entry.weekdays);
  return (
    <View className="flex-row items-center pl-1 pr-3">
      <Checkbox label={title} checked={isWanted} onChange={line.setWanted} />
      <View className="flex-1 gap-1 py-2">
        <Text variant="label" color={isWanted ? "ink" : "quiet"} numberOfLines={4}>
          {title}
        </Text>
        {isWanted && (
          <View className="flex-row flex-wrap gap-1">
            <Pill icon={day ? "calendar-outline" : "repeat"} label={when} />
            {subject && <Pill tone={subjectTone(subject)} label={subject} />}
            {questionTarget && (
              <Pill label={t("plan.questions.count", { value: questionTarget })} />
            )}
          </View>
        )}
        {doubt && (
          <Text variant="detail" color={doubt === "too_long" && isWanted ? "danger" : "quiet"}>
            {t(`plan.programme.doubt.${doubt}`, { limit: TEXT_LIMITS.taskTitle })}
          </Text>
        )}
      </View>
    </View>
  );
}

/** What each pasted line will become. A line that seems to be no task is listed too, unticked. */
export function ProgrammePreview({ programme }: { programme: Programme }) {
  const { t } = useTranslation();
  const { lines, isWeekly } = programme;
  if (lines.length === 0) {
    return (
      <Text variant="detail" color="quiet">
        {t("plan.programme.hint")}
      </Text>
    );
  }
  return (
    <>
      {lines.some(({ entry }) => entry.weekdays.length > 0) && (
        <Choice
          label={t("plan.programme.scope")}
          hint={t(isWeekly ? "plan.programme.weeklyHint" : "plan.programme.onceHint")}
          options={[
            { value: true, label: t("plan.programme.weekly") },
            { value: false, label: t("plan.programme.once") },
          ]}
          value={isWeekly}
          onChange={programme.setWeekly}
        />
      )}
      <View className="gap-1.5">
        <Text variant="label" aria-live="polite">
          {t("plan.programme.understood", { value: programme.wantedCount })}
        </Text>
        <Card bare className="py-1">
          {lines.map((line) => (
            <Line key={line.key} line={line} />
          ))}
        </Card>
      </View>
    </>
  );
}
