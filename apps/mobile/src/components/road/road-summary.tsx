import type { Day } from "@gunbegun/domain/days";
import { quoteFor } from "@gunbegun/domain/quote/quote";
import { recentDays, type Road } from "@gunbegun/domain/road/road";
import { summariseDay } from "@gunbegun/domain/road/study-log";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { WeekdayNames } from "@/components/ui/calendar-day";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Spinner } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useRoad, useStretch } from "@/hooks/road/use-road";
import { useRoadTotal } from "@/hooks/road/use-totals";
import { useConfig } from "@/hooks/use-config";
import { useStudy } from "@/hooks/use-study";
import { formatNearDay } from "@/locales/format";

import { describeAmounts } from "./describe";
import { MilestoneLines } from "./milestone-lines";
import { RecordsPill } from "./records-pill";
import { RoadFigures } from "./road-figures";
import { RoadWeeks } from "./road-weeks";
import { SunMark } from "./sun-mark";

function RecentWeeks({ road }: { road: Road }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const days = recentDays(road);
  const { weeks, milestones, isRead } = useStretch(road, days);
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-4 pb-2">
        <Text variant="label">
          {days.includes(road.first) ? t("road.firstWeeks") : t("road.lastWeeks")}
        </Text>
        <MilestoneLines milestones={milestones.slice(-1)} />
      </View>
      <View className="px-2 pb-2">
        <WeekdayNames />
        <RoadWeeks weeks={weeks} isRead={isRead} />
      </View>
      <Touchable
        onPress={() => navigation.navigate("Road")}
        className="min-h-12 flex-row items-center gap-2 border-t border-line px-4 py-2"
      >
        <Icon name="trail-sign-outline" size={18} />
        <Text variant="label" className="flex-1">
          {road.today < road.exam.date ? t("road.untilExam") : t("road.wholeRoad")}
        </Text>
        <Icon name="chevron-forward" size={18} color="quiet" />
      </Touchable>
    </>
  );
}

function DayCard({ day, today }: { day: Day; today: Day }) {
  const navigation = useNavigation();
  const quote = quoteFor(useConfig().quotes, day);
  const study = useStudy([day]);
  if (!study) return null;
  const summary = summariseDay(study, day);
  return (
    <Card onPress={() => navigation.navigate("RoadDay", { day })} className="gap-1.5">
      <View className="flex-row items-center gap-2">
        <SunMark sun={summary.sun} />
        <Text variant="strong" className="flex-1">
          {formatNearDay(day, today)}
        </Text>
        <Icon name="chevron-forward" size={18} color="quiet" />
      </View>
      <Text>{`“${quote.text}”`}</Text>
      <Text variant="detail" color="quiet">
        {describeAmounts(summary)}
      </Text>
    </Card>
  );
}

function LastSun({ road }: { road: Road }) {
  const { lastSun } = useStretch(road, recentDays(road));
  return lastSun ? <DayCard day={lastSun} today={road.today} /> : null;
}

/** The totals, four weeks of suns, and the last day that had one. */
export function RoadSummary() {
  const { t } = useTranslation();
  const road = useRoad();
  const total = useRoadTotal();
  return (
    <>
      <Card bare tone="amber">
        <View className="gap-2 p-4">
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <Text role="heading" aria-level={2} variant="section">
              {t("road.title")}
            </Text>
            <RecordsPill />
          </View>
          {total ? <RoadFigures total={total} /> : <Spinner />}
        </View>
        {road && <RecentWeeks road={road} />}
      </Card>
      {road && <LastSun road={road} />}
    </>
  );
}
