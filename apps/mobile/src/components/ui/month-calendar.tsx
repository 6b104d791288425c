import { addMonths, monthOf, type Day, type Month } from "@gunbegun/domain/days";
import { createContext, use } from "react";
import { useTranslation } from "react-i18next";
import Calendar from "react-native-calendars/src/calendar";
import type { DayProps } from "react-native-calendars/src/calendar/day";
import type { DateData, MarkedDates, Theme } from "react-native-calendars/src/types";

import { monthName } from "@/locales/format";

import { CalendarDay, WeekdayNames, type DayMark } from "./calendar-day";
import { Pager } from "./pager";

type Marks = Readonly<Record<Day, DayMark | undefined>>;

type Props = {
  month: Month;
  onMonthChange: (month: Month) => void;
  chosen: Day;
  onChoose: (day: Day) => void;
  dotted?: readonly Day[];
  marks?: Marks;
  earliest?: Day;
  latest?: Day;
};

type CellProps = Pick<DayProps, "marking" | "state" | "onPress"> & { date?: DateData };

// The library reads its theme once, so it only lays out the grid; the colours are the days' own.
const THEME: Theme = { calendarBackground: "transparent", weekVerticalMargin: 0 };
const GRID = { paddingLeft: 0, paddingRight: 0 };

// The library compares a day's props deeply, so pictures reach the days another way.
const MarksContext = createContext<Marks | undefined>(undefined);

function Cell({ date, marking, state, onPress }: CellProps) {
  const marks = use(MarksContext);
  if (!date) return null;
  return (
    <CalendarDay
      day={date.dateString}
      chosen={marking?.selected}
      dotted={marking?.marked}
      mark={marks?.[date.dateString]}
      disabled={state === "disabled"}
      onPress={() => onPress?.(date)}
    />
  );
}

export function MonthCalendar(props: Props) {
  const { month, onMonthChange, chosen, onChoose, dotted = [], marks, earliest, latest } = props;
  const { t } = useTranslation();
  const dots: MarkedDates = Object.fromEntries(dotted.map((day) => [day, { marked: true }]));
  return (
    <Pager
      title={`${monthName(Number(month.slice(5)))} ${month.slice(0, 4)}`}
      previousLabel={t("common.calendar.previous")}
      nextLabel={t("common.calendar.next")}
      isLast={latest !== undefined && month >= monthOf(latest)}
      onTurn={(direction) => onMonthChange(addMonths(month, direction))}
    >
      <MarksContext value={marks}>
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
          markedDates={{ ...dots, [chosen]: { ...dots[chosen], selected: true } }}
          onDayPress={({ dateString }) => onChoose(dateString)}
        />
      </MarksContext>
    </Pager>
  );
}
