import type { Road } from "@gunbegun/domain/road/road";
import { FULL_SUN } from "@gunbegun/domain/road/sun";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Sky } from "@/components/quote/sky";
import { Card } from "@/components/ui/card";
import { IconChip } from "@/components/ui/icon-chip";
import { Text } from "@/components/ui/text";
import { useExamDate, useUser } from "@/hooks/account/use-user";
import { useRoadTotal } from "@/hooks/road/use-totals";
import { formatExamDate, formatFullDate } from "@/locales/format";

import { RoadFigures } from "./road-figures";

export function RoadStart({ road }: { road: Road }) {
  const { t } = useTranslation();
  const total = useRoadTotal();
  return (
    <Card bare>
      <Sky part="morning" ground="card" sun={total && Math.min(1, total.suns)}>
        <View className="px-4 pt-4">{total && <RoadFigures total={total} />}</View>
      </Sky>
      <Text variant="label" className="px-4 pb-4 pt-1">
        {t("road.start", { day: formatFullDate(road.first) })}
      </Text>
    </Card>
  );
}

export function RoadEnd({ road }: { road: Road }) {
  const { t } = useTranslation();
  const { track } = useUser();
  const date = formatExamDate(useExamDate());
  return (
    <Card bare>
      <Sky part="day" ground="card" sun={FULL_SUN}>
        <Text variant="quote" className="px-4 pb-3 pt-4">
          {road.today > road.exam.lastDay ? t("road.end.behind") : t("road.end.ahead")}
        </Text>
      </Sky>
      <View className="flex-row items-center gap-3 px-4 pb-4 pt-1">
        <IconChip icon="school" tone="blue" />
        <Text variant="label" className="flex-1">{`${track} · ${date}`}</Text>
      </View>
    </Card>
  );
}
