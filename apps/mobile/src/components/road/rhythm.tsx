import { weekdayOf, weekOf } from "@gunbegun/domain/days";
import { summariseWeek, type DaySummary } from "@gunbegun/domain/road/study-log";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useStored } from "@/hooks/use-stored";
import { useStudy } from "@/hooks/use-study";
import { weekdayName } from "@/locales/format";
import { useToday } from "@/stores/clock-store";
import { settingsShelf } from "@/stores/settings/settings-store";

function Dot({ day, counts, isToday }: Pick<DaySummary, "day" | "counts"> & { isToday: boolean }) {
  const resting = isToday ? "border-2 border-ink bg-card" : "border border-line bg-card";
  return (
    <View className="items-center gap-1">
      <View
        className={`h-8 w-8 items-center justify-center rounded-full ${counts ? "bg-accent" : resting}`}
      >
        {counts && <Icon name="checkmark" size={16} color="on-accent" />}
      </View>
      <Text variant="fixed" color={isToday ? "ink" : "quiet"}>
        {weekdayName(weekdayOf(day), "abbreviated")}
      </Text>
    </View>
  );
}

/** Seven dots and an aim. A day of rest looks like a day still to come: nothing is ever lost. */
export function Rhythm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const study = useStudy(weekOf(today));
  const aim = useStored(settingsShelf)?.weeklyAim;
  if (!study || !aim) return null;

  const week = summariseWeek(study, today);
  const days = week.daysStudied;
  const standing = days === 0 ? "aim" : days < aim ? "progress" : "reached";
  const names = week.days
    .filter(({ counts }) => counts)
    .map(({ day }) => weekdayName(weekdayOf(day)));
  return (
    <Section
      title={t("home.rhythm.title")}
      aside={
        <Text variant="detail" color="quiet">
          {t(`home.rhythm.${standing}`, { days, aim })}
        </Text>
      }
    >
      <Touchable
        aria-label={t("home.rhythm.open", { days: names.join(", ") || t("home.rhythm.noDays") })}
        onPress={() => navigation.navigate("Week")}
        className="flex-row justify-between"
      >
        {week.days.map(({ day, counts }) => (
          <Dot key={day} day={day} counts={counts} isToday={day === today} />
        ))}
      </Touchable>
    </Section>
  );
}
