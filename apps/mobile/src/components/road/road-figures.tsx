import type { Total } from "@gunbegun/domain/road/totals";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/text";

import { formatCount } from "./describe";

/** Below this, whole hours would hide too much of the work. */
const LEAST_HOURS = 2;

function Figure({ value, unit }: { value: number; unit: string }) {
  return (
    <View accessible role="img" aria-label={`${formatCount(value)} ${unit}`} className="min-w-16">
      <Text variant="title">{formatCount(value)}</Text>
      <Text variant="detail" color="quiet">
        {unit}
      </Text>
    </View>
  );
}

/** The road's totals. A student who never counts questions sees nothing of them. */
export function RoadFigures({ total: { suns, minutes, questions } }: { total: Total }) {
  const { t } = useTranslation();
  const hours = Math.floor(minutes / 60);
  if (suns + minutes + questions === 0) return <Text color="quiet">{t("road.noSunYet")}</Text>;
  return (
    <View className="flex-row flex-wrap gap-x-5 gap-y-2">
      {suns > 0 && <Figure value={suns} unit={t("road.units.suns")} />}
      {hours >= LEAST_HOURS && <Figure value={hours} unit={t("road.units.hours")} />}
      {hours < LEAST_HOURS && minutes > 0 && (
        <Figure value={minutes} unit={t("road.units.minutes")} />
      )}
      {questions > 0 && <Figure value={questions} unit={t("road.units.questions")} />}
    </View>
  );
}
