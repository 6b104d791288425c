import { addDays, mondayOf, type Day } from "@gunbegun/domain/days";
import { isEmptyWeek, pairTopics } from "@gunbegun/domain/road/week";
import { useTranslation } from "react-i18next";

import { Notice, Spinner } from "@/components/ui/notice";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useWeek } from "@/hooks/road/use-week";
import { useWeeklyAim } from "@/hooks/road/use-weekly-aim";
import { useToday } from "@/stores/clock-store";

import { DayChart } from "./day-chart";
import { ShareWeek } from "./share-week";
import { SubjectChart } from "./subject-chart";
import { WeekTotals } from "./week-totals";

export function WeekPicture({ monday }: { monday: Day }) {
  const { t } = useTranslation();
  const isRunning = monday === mondayOf(useToday());
  const aim = useWeeklyAim();
  const week = useWeek(monday);
  const before = useWeek(addDays(monday, -7));
  if (!week || !before) return <Spinner />;

  // An empty week is not set beside a full one.
  if (isEmptyWeek(week)) {
    const kind = isRunning ? "fresh" : "quiet";
    return (
      <Notice
        icon="leaf-outline"
        title={t(`road.week.${kind}Title`)}
        body={t(`road.week.${kind}Body`)}
      />
    );
  }
  return (
    <>
      <WeekTotals week={week} before={before} aim={isRunning ? aim : undefined} />
      <ShareWeek monday={monday} week={week} />
      <Section
        title={t("road.week.byDay")}
        aside={
          week.minutes > 0 && (
            <Text variant="detail" color="quiet">
              {t("road.week.unit")}
            </Text>
          )
        }
      >
        <DayChart week={week} before={before} />
      </Section>
      {week.topics.length > 0 && (
        <Section title={t("road.week.bySubject")}>
          <SubjectChart topics={pairTopics(week, before)} />
        </Section>
      )}
    </>
  );
}
