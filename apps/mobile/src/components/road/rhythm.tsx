import { weekdayOf } from "@gunbegun/domain/days";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useWeek } from "@/hooks/road/use-week";
import { useWeeklyAim } from "@/hooks/road/use-weekly-aim";
import { weekdayName } from "@/locales/format";
import { useToday } from "@/stores/clock-store";

import { describeAmounts, describeDays } from "./describe";
import { WeekSuns } from "./week-suns";

/** Seven suns and an aim. A day of rest takes nothing away. */
export function Rhythm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const week = useWeek(useToday());
  const aim = useWeeklyAim();
  if (!week) return null;

  const names = week.days
    .filter(({ sun }) => sun > 0)
    .map(({ day }) => weekdayName(weekdayOf(day)));
  return (
    <Section
      title={t("road.rhythm.title")}
      aside={
        <View className="shrink flex-row flex-wrap gap-x-1">
          <Text variant="detail" color="quiet">
            {describeDays(week.daysStudied, aim)}
          </Text>
          {week.questions > 0 && (
            <>
              <Text aria-hidden variant="detail" color="quiet">
                ·
              </Text>
              <Text variant="detail" color="quiet">
                {describeAmounts({ questions: week.questions })}
              </Text>
            </>
          )}
        </View>
      }
    >
      <Touchable
        aria-label={t("road.rhythm.open", { days: names.join(", ") || t("road.rhythm.noDays") })}
        onPress={() => navigation.navigate("Week")}
        className="-mt-1"
      >
        <WeekSuns week={week} />
      </Touchable>
    </Section>
  );
}
