import { monthOf, type Day } from "@gunbegun/domain/days";
import { useState, type ReactNode } from "react";

import { MonthCalendar } from "./month-calendar";
import { Sheet } from "./sheet";

type Props = {
  title: string;
  chosen: Day;
  onChoose: (day: Day) => void;
  onClose: () => void;
  earliest?: Day;
  latest?: Day;
  /** Shortcuts, under the calendar. */
  children?: ReactNode;
};

export function DaySheet({ title, onClose, children, ...calendar }: Props) {
  const { chosen, earliest = chosen } = calendar;
  const [month, setMonth] = useState(monthOf(chosen < earliest ? earliest : chosen));
  return (
    <Sheet title={title} onClose={onClose}>
      <MonthCalendar month={month} onMonthChange={setMonth} {...calendar} />
      {children}
    </Sheet>
  );
}
