import { weekdayOf } from "@gunbegun/domain/days";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useStarterWeek } from "@/hooks/plan/use-starter-week";
import { weekdayName } from "@/locales/format";

/** Offers a new student with an empty plan a small first week. Anyone else gets `otherwise`. */
export function StarterWeekCard({ otherwise = null }: { otherwise?: ReactNode }) {
  const { t } = useTranslation();
  const week = useStarterWeek();
  if (!week) return otherwise;
  return (
    <Card tone="green" className="gap-3">
      <View>
        <Text role="heading" aria-level={2} variant="strong">
          {t("plan.starter.title")}
        </Text>
        <Text variant="detail" color="quiet">
          {t("plan.starter.body")}
        </Text>
      </View>
      <View className="gap-1">
        {week.entries.map(({ date, fields }) => (
          <View key={date} className="flex-row gap-2">
            <Text variant="detail" color="quiet" className="w-[2rem]">
              {weekdayName(weekdayOf(date), "abbreviated")}
            </Text>
            <Text variant="detail" className="flex-1">
              {fields.title}
            </Text>
          </View>
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-1">
        <Button small variant="outline" label={t("plan.starter.accept")} onPress={week.accept} />
        <Button small variant="ghost" label={t("plan.starter.decline")} onPress={week.decline} />
      </View>
    </Card>
  );
}
