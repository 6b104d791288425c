import { HOUR, livedDays, startOfDay } from "@gunbegun/domain/days";
import { studyDay } from "@gunbegun/domain/road/recording";
import { logOf, summariseDay } from "@gunbegun/domain/road/study-log";
import { summariseWeek } from "@gunbegun/domain/road/week";
import { useTranslation } from "react-i18next";

import { describeAmounts } from "@/components/road/describe";
import { SubjectChart } from "@/components/road/subject-chart";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useStudy } from "@/hooks/use-study";
import { useClock } from "@/stores/clock-store";

/** What has been studied on the day that a round would now count for. */
export function TodaysStudy() {
  const { t } = useTranslation();
  const { today, hour } = useClock();
  const study = useStudy(livedDays(today, hour));
  if (!study) return null;
  const day = studyDay(study, startOfDay(today) + hour * HOUR);
  const own = logOf(study, (other) => other === day);
  const amounts = describeAmounts(summariseDay(own, day));
  const { topics } = summariseWeek(own, day, day);
  return (
    <Section
      title={t(day === today ? "timer.today.title" : "timer.today.lastNight")}
      aside={
        <Text variant="detail" color="quiet" className="shrink">
          {amounts}
        </Text>
      }
    >
      {topics.length > 0 ? (
        <SubjectChart topics={topics.map((topic) => ({ ...topic, before: 0 }))} />
      ) : (
        <Card>
          <Text color="quiet">{t(amounts ? "timer.today.untimed" : "timer.today.empty")}</Text>
        </Card>
      )}
    </Section>
  );
}
