import { addDays, mondayOf, type Day } from "@gunbegun/domain/days";
import { pairSubjects, summariseWeek } from "@gunbegun/domain/road/study-log";
import { useTranslation } from "react-i18next";

import { Notice, Spinner } from "@/components/ui/notice";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useStored } from "@/hooks/use-stored";
import { useStudy } from "@/hooks/use-study";
import { useToday } from "@/stores/clock-store";
import { settingsShelf } from "@/stores/settings/settings-store";

import { DayChart } from "./day-chart";
import { SubjectChart } from "./subject-chart";
import { WeekTotals } from "./week-totals";

export function WeekPicture({ monday }: { monday: Day }) {
  const { t } = useTranslation();
  const isRunning = monday === mondayOf(useToday());
  const aim = useStored(settingsShelf)?.weeklyAim;
  const study = useStudy([addDays(monday, -7), addDays(monday, 6)]);
  if (!study) return <Spinner />;

  const week = summariseWeek(study, monday);
  const before = summariseWeek(study, addDays(monday, -7));
  // An empty week is not set beside a full one.
  if (week.minutes === 0 && week.daysStudied === 0) {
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
      {week.minutes === 0 ? (
        <Text variant="detail" color="quiet" className="mt-3">
          {t("road.week.addMinutes")}
        </Text>
      ) : (
        <>
          <Section
            title={t("road.week.byDay")}
            aside={
              <Text variant="detail" color="quiet">
                {t("road.week.unit")}
              </Text>
            }
          >
            <DayChart week={week} before={before} />
          </Section>
          <Section title={t("road.week.bySubject")}>
            <SubjectChart subjects={pairSubjects(week, before)} />
          </Section>
        </>
      )}
    </>
  );
}
