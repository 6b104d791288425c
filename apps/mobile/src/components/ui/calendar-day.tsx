import { WEEKDAYS, type Day } from "@gunbegun/domain/days";
import { use, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatFullDate, weekdayName } from "@/locales/format";

import { Text } from "./text";
import { TodayContext } from "./today";
import { Touchable } from "./touchable";

/** A small picture under a day's number, and what it says. It takes the place of the dot. */
export type DayMark = { picture: ReactNode; label: string };

type Props = {
  day: Day;
  chosen?: boolean;
  dotted?: boolean;
  mark?: DayMark;
  disabled?: boolean;
  onPress: () => void;
};

export function CalendarDay({ day, chosen, dotted, mark, disabled, onPress }: Props) {
  const { t } = useTranslation();
  const ring = day === use(TodayContext) ? "border-ink" : "border-transparent";
  const label = [
    formatFullDate(day),
    dotted && t("common.calendar.hasTasks"),
    mark?.label,
    chosen && t("common.calendar.chosen"),
  ];
  return (
    <Touchable
      aria-label={label.filter(Boolean).join(", ")}
      disabled={disabled}
      onPress={onPress}
      className={`h-11 w-full max-w-11 items-center justify-center rounded-xl border ${ring} ${chosen ? "bg-ink" : "bg-transparent"}`}
    >
      <Text variant="label" color={chosen ? "inverse" : "ink"} maxFontSizeMultiplier={1.6}>
        {Number(day.slice(8))}
      </Text>
      {mark && <View className="absolute -bottom-0.5">{mark.picture}</View>}
      {dotted && !mark && <View className="absolute bottom-1 h-1.5 w-1.5 rounded-full bg-accent" />}
    </Touchable>
  );
}

/** The heads of seven columns of days. */
export function WeekdayNames() {
  return (
    <View aria-hidden className="flex-row pb-1">
      {WEEKDAYS.map((weekday) => (
        <Text key={weekday} variant="fixed" color="quiet" className="flex-1 text-center">
          {weekdayName(weekday, "abbreviated")}
        </Text>
      ))}
    </View>
  );
}
