import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { DayProps } from "react-native-calendars/src/calendar/day";
import type { DateData } from "react-native-calendars/src/types";

import { formatFullDate } from "@/locales/format";
import { useToday } from "@/stores/clock-store";

import { Text } from "./text";
import { Touchable } from "./touchable";

type Props = Pick<DayProps, "marking" | "state" | "onPress"> & { date?: DateData };

export function CalendarDay({ date, marking, state, onPress }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  if (!date) return null;
  const { selected = false, marked } = marking ?? {};
  const label = [
    formatFullDate(date.dateString),
    marked && t("common.calendar.hasTasks"),
    selected && t("common.calendar.chosen"),
  ];
  const ring = date.dateString === today ? "border-ink" : "border-transparent";
  return (
    <Touchable
      aria-label={label.filter(Boolean).join(", ")}
      disabled={state === "disabled"}
      onPress={() => onPress?.(date)}
      className={`h-11 w-full max-w-11 items-center justify-center rounded-xl border ${ring} ${selected ? "bg-ink" : "bg-transparent"}`}
    >
      <Text variant="label" color={selected ? "inverse" : "ink"} maxFontSizeMultiplier={1.6}>
        {date.day}
      </Text>
      {marked && <View className="absolute bottom-1 h-1.5 w-1.5 rounded-full bg-accent" />}
    </Touchable>
  );
}
