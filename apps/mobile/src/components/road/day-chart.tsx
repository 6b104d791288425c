import { weekdayOf } from "@gunbegun/domain/days";
import type { DaySummary } from "@gunbegun/domain/road/study-log";
import type { WeekSummary } from "@gunbegun/domain/road/week";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { weekdayName } from "@/locales/format";
import { useToday } from "@/stores/clock-store";

import { describeBars, describeSun } from "./describe";
import { SunMark } from "./sun-mark";

const HEIGHT = 96;
const SHORTEST_BAR = 4;
// With a floor under the scale, five minutes do not tower like five hours.
const SMALLEST_SCALE = 60;

const bar = (minutes: number, scale: number) => ({
  height: minutes === 0 ? 0 : Math.max(SHORTEST_BAR, (HEIGHT * minutes) / scale),
});

/** Without a scale, a week has no minutes and only its suns are drawn. */
type ColumnProps = { summary: DaySummary; before: number; scale: number | undefined };

function Column({ summary: { day, sun, minutes, questions }, before, scale }: ColumnProps) {
  const isOpen = day >= useToday();
  const bars = describeBars(weekdayName(weekdayOf(day)), { minutes, questions }, before);
  return (
    <View
      accessible
      role="img"
      aria-label={sun > 0 ? `${bars}. ${describeSun(sun, isOpen)}` : bars}
      className="flex-1 items-center gap-1"
    >
      <SunMark sun={sun} isOpen={isOpen} />
      {scale !== undefined && (
        <View
          className="w-full flex-row items-end justify-center gap-0.5 border-b border-line"
          style={{ height: HEIGHT + 1 }}
        >
          <View className="w-[7px] rounded-[3px] bg-outline" style={bar(before, scale)} />
          <View className="w-[15px] rounded-[3px] bg-accent" style={bar(minutes, scale)} />
        </View>
      )}
      <Text variant="fixed" color="quiet">
        {weekdayName(weekdayOf(day), "abbreviated")}
      </Text>
      {minutes > 0 && <Text variant="fixed">{minutes}</Text>}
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
  const hasMinutes = week.minutes > 0;
  const longest = Math.max(...[...week.days, ...before.days].map(({ minutes }) => minutes));
  return (
    <Card className="gap-3">
      <View className="flex-row">
        {week.days.map((summary, index) => (
          <Column
            key={summary.day}
            summary={summary}
            before={before.days[index]?.minutes ?? 0}
            scale={hasMinutes ? Math.max(SMALLEST_SCALE, longest) : undefined}
          />
        ))}
      </View>
      {hasMinutes && before.minutes > 0 && (
        <View aria-hidden className="flex-row flex-wrap gap-x-4">
          <Key label={t("road.week.current")} className="bg-accent" />
          <Key label={t("road.week.previous")} className="bg-outline" />
        </View>
      )}
      {!hasMinutes && (
        <Text variant="detail" color="quiet">
          {t("road.week.addMinutes")}
        </Text>
      )}
    </Card>
  );
}
