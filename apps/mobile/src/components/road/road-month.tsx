import { daysOfMonth, type Month } from "@gunbegun/domain/days";
import type { Road } from "@gunbegun/domain/road/road";
import { View } from "react-native";

import { WeekdayNames } from "@/components/ui/calendar-day";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useStretch } from "@/hooks/road/use-road";
import { monthName } from "@/locales/format";

import { describeAmounts } from "./describe";
import { MilestoneLines } from "./milestone-lines";
import { RoadWeeks } from "./road-weeks";

export function RoadMonth({ road, month }: { road: Road; month: Month }) {
  const { weeks, milestones, total, isRead } = useStretch(road, daysOfMonth(month));
  return (
    <Card bare className="gap-2 px-2 pb-2 pt-4">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-2">
        <Text role="heading" aria-level={2} variant="section">
          {`${monthName(Number(month.slice(5)))} ${month.slice(0, 4)}`}
        </Text>
        <Text variant="detail" color="quiet" className="shrink">
          {describeAmounts(total)}
        </Text>
      </View>
      <View>
        <WeekdayNames />
        <RoadWeeks weeks={weeks} isRead={isRead} isNumbered />
      </View>
      {milestones.length > 0 && (
        <View className="px-2 pb-2">
          <MilestoneLines milestones={milestones} />
        </View>
      )}
    </Card>
  );
}
