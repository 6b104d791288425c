import { addMonths, type Day, type Month } from "@gunbegun/domain/days";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Calendar from "react-native-calendars/src/calendar";
import type { MarkedDates, Theme } from "react-native-calendars/src/types";

import { monthName, weekdayName } from "@/locales/format";

import { CalendarDay } from "./calendar-day";
import { IconButton } from "./icon-button";
import { SwipeArea } from "./swipe-area";
import { Text } from "./text";

type Props = {
  month: Month;
  onMonthChange: (month: Month) => void;
  chosen: Day;
  onChoose: (day: Day) => void;
  dotted?: readonly Day[];
  earliest?: Day;
  latest?: Day;
};

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
// The library reads its theme once, so it only lays out the grid; the colours are the days' own.
const THEME: Theme = { calendarBackground: "transparent", weekVerticalMargin: 0 };
const GRID = { paddingLeft: 0, paddingRight: 0 };
const NoHeader = () => null;

export function MonthCalendar(props: Props) {
  const { month, onMonthChange, chosen, onChoose, dotted = [], earliest, latest } = props;
  const { t } = useTranslation();
  const turn = (direction: number) => onMonthChange(addMonths(month, direction));
  const marks: MarkedDates = Object.fromEntries(dotted.map((day) => [day, { marked: true }]));
  return (
    <SwipeArea onSwipe={turn}>
      <View className="flex-row items-center">
        <IconButton
          icon="chevron-back"
          label={t("common.calendar.previous")}
          onPress={() => turn(-1)}
        />
        <Text variant="strong" aria-live="polite" className="flex-1 text-center">
          {monthName(Number(month.slice(5)))} {month.slice(0, 4)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t("common.calendar.next")}
          onPress={() => turn(1)}
        />
      </View>
      <View aria-hidden className="flex-row pb-1">
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} variant="fixed" color="quiet" className="flex-1 text-center">
            {weekdayName(weekday, "abbreviated")}
          </Text>
        ))}
      </View>
      <Calendar
        key={month}
        current={`${month}-01`}
        firstDay={1}
        hideExtraDays
        minDate={earliest}
        maxDate={latest}
        theme={THEME}
        style={GRID}
        customHeader={NoHeader}
        dayComponent={CalendarDay}
        markedDates={{ ...marks, [chosen]: { ...marks[chosen], selected: true } }}
        onDayPress={({ dateString }) => onChoose(dateString)}
      />
    </SwipeArea>
  );
}
