import { weekdayOf } from "@gunbegun/domain/days";
import type { DaySummary, WeekSummary } from "@gunbegun/domain/road/study-log";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useColors } from "@/hooks/use-theme";
import { weekdayName } from "@/locales/format";

import { describeMinutes } from "./describe-minutes";

const HEIGHT = 120;
const SHORTEST_BAR = 4;
// With a floor under the scale, five minutes do not tower like five hours.
const SMALLEST_SCALE = 60;

function bar(minutes: number, scale: number) {
  const height = minutes === 0 ? 0 : Math.max(SHORTEST_BAR, (HEIGHT * minutes) / scale);
  return { y: HEIGHT - height, height, rx: 3 };
}

function Column({ day, before, scale }: { day: DaySummary; before: number; scale: number }) {
  const { t } = useTranslation();
  const colors = useColors();
  const weekday = weekdayOf(day.day);
  const label = describeMinutes(weekdayName(weekday), day.minutes, before);
  const isTicksOnly = day.counts && day.minutes === 0;
  return (
    <View
      accessible
      role="img"
      aria-label={isTicksOnly ? `${label}. ${t("road.week.counted")}` : label}
      className="flex-1 items-center gap-1"
    >
      <View className="w-full items-center border-b border-line">
        <Svg width={24} height={HEIGHT}>
          <Rect x={0} width={7} fill={colors.outline} {...bar(before, scale)} />
          <Rect x={9} width={15} fill={colors.accent} {...bar(day.minutes, scale)} />
        </Svg>
      </View>
      <Text variant="fixed" color="quiet">
        {weekdayName(weekday, "abbreviated")}
      </Text>
      {day.minutes > 0 && <Text variant="fixed">{day.minutes}</Text>}
      {isTicksOnly && <Icon name="checkmark" size={16} />}
    </View>
  );
}

function Key({ label, className }: { label: string; className: string }) {
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <View className={`h-2 w-2 rounded-full ${className}`} />
      <Text variant="caption" color="quiet" className="shrink">
        {label}
      </Text>
    </View>
  );
}

export function DayChart({ week, before }: { week: WeekSummary; before: WeekSummary }) {
  const { t } = useTranslation();
  const scale = Math.max(
    SMALLEST_SCALE,
    ...[...week.days, ...before.days].map(({ minutes }) => minutes),
  );
  return (
    <Card className="gap-3">
      <View className="flex-row">
        {week.days.map((day, index) => (
          <Column key={day.day} day={day} before={before.days[index]?.minutes ?? 0} scale={scale} />
        ))}
      </View>
      <View aria-hidden className="flex-row flex-wrap gap-x-4">
        <Key label={t("road.week.current")} className="bg-accent" />
        {before.minutes > 0 && <Key label={t("road.week.previous")} className="bg-outline" />}
      </View>
    </Card>
  );
}
