import { addMonths, monthOf, type Day, type Month } from "@gunbegun/domain/days";
import { useTranslation } from "react-i18next";
import Calendar from "react-native-calendars/src/calendar";
import type { DayProps } from "react-native-calendars/src/calendar/day";
import type { DateData, MarkedDates, Theme } from "react-native-calendars/src/types";

import { monthName } from "@/locales/format";

import { CalendarDay, WeekdayNames } from "./calendar-day";
import { Pager } from "./pager";

type Props = {
  month: Month;
  onMonthChange: (month: Month) => void;
  chosen: Day;
  onChoose: (day: Day) => void;
  dotted?: readonly Day[];
  earliest?: Day;
  latest?: Day;
};

type CellProps = Pick<DayProps, "marking" | "state" | "onPress"> & { date?: DateData };

// The library reads its theme once, so it only lays out the grid; the colours are the days' own.
const THEME: Theme = { calendarBackground: "transparent", weekVerticalMargin: 0 };
const GRID = { paddingLeft: 0, paddingRight: 0 };

function Cell({ date, marking, state, onPress }: CellProps) {
  if (!date) return null;
  return (
    <CalendarDay
      day={date.dateString}
      chosen={marking?.selected}
      dotted={marking?.marked}
      disabled={state === "disabled"}
      onPress={() => onPress?.(date)}
    />
  );
}

export function MonthCalendar(props: Props) {
  const { month, onMonthChange, chosen, onChoose, dotted = [], earliest, latest } = props;
  const { t } = useTranslation();
  const marks: MarkedDates = Object.fromEntries(dotted.map((day) => [day, { marked: true }]));
  return (
    <Pager
      title={`${monthName(Number(month.slice(5)))} ${month.slice(0, 4)}`}
      previousLabel={t("common.calendar.previous")}
      nextLabel={t("common.calendar.next")}
      isLast={latest !== undefined && month >= monthOf(latest)}
      onTurn={(direction) => onMonthChange(addMonths(month, direction))}
    >
      <Calendar
        key={month}
        current={`${month}-01`}
        firstDay={1}
        hideExtraDays
        minDate={earliest}
        maxDate={latest}
        theme={THEME}
        style={GRID}
        customHeader={WeekdayNames}
        dayComponent={Cell}
        markedDates={{ ...marks, [chosen]: { ...marks[chosen], selected: true } }}
        onDayPress={({ dateString }) => onChoose(dateString)}
      />
    </Pager>
  );
}
