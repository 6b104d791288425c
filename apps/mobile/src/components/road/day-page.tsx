import type { Day } from "@gunbegun/domain/days";
import { tasksOn } from "@gunbegun/domain/plan/plan";
import { quoteFor } from "@gunbegun/domain/quote/quote";
import type { Road } from "@gunbegun/domain/road/road";
import { logOf, summariseDay, type DaySummary } from "@gunbegun/domain/road/study-log";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Sky } from "@/components/quote/sky";
import { Card } from "@/components/ui/card";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { useRoad, useStretch } from "@/hooks/road/use-road";
import { useConfig } from "@/hooks/use-config";
import { useStudy } from "@/hooks/use-study";
import { useToday } from "@/stores/clock-store";

import { DayExams, DayTasks } from "./day-records";
import { DayRounds } from "./day-rounds";
import { describeAmounts, SUN_NAMES } from "./describe";
import { MilestoneLines } from "./milestone-lines";

function Standing({ summary }: { summary: DaySummary }) {
  const { t } = useTranslation();
  const { day, sun } = summary;
  const sunless = day === useToday() ? "open" : "rest";
  return (
    <>
      <Text role="heading" aria-level={2} variant="strong">
        {sun === 0 ? t(`road.day.${sunless}`) : t(`road.day.heading.${SUN_NAMES[sun]}`)}
      </Text>
      <Text variant="detail" color="quiet">
        {describeAmounts(summary) || t(`road.day.${sunless}Body`)}
      </Text>
    </>
  );
}

function DayMilestones({ road, day }: { road: Road; day: Day }) {
  return <MilestoneLines milestones={useStretch(road, [day]).milestones} />;
}

/** What a day left behind. It knows nothing of the diary or of moods. */
export function DayPage({ day }: { day: Day }) {
  const { t } = useTranslation();
  const quote = quoteFor(useConfig().quotes, day);
  const road = useRoad();
  const study = useStudy([day]);
  const log = study && logOf(study, (other) => other === day);
  const summary = log && summariseDay(log, day);
  return (
    <View className="gap-3 pt-2">
      <Card bare>
        <Sky part="morning" ground="card" sun={summary?.sun} risesFrom={0}>
          <View className="items-start gap-3 px-4 pb-2 pt-4">
            <Pill tone="amber" label={t("road.day.quote")} />
            <Text variant="quote">{quote.text}</Text>
            {quote.author ? <Text color="quiet">{quote.author}</Text> : null}
          </View>
        </Sky>
        <View className="gap-1 px-4 pb-4 pt-1">
          {summary && <Standing summary={summary} />}
          {road && <DayMilestones road={road} day={day} />}
        </View>
      </Card>
      {study && log && (
        <>
          <DayExams exams={log.exams} />
          <DayTasks tasks={tasksOn(study, day)} />
          <DayRounds day={day} log={log} />
        </>
      )}
    </View>
  );
}
