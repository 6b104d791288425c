import { addDays, monthOf, type Day, type Month, type Weekday } from "@gunbegun/domain/days";
import { POMODORO_TARGET_RANGE } from "@gunbegun/domain/plan/task";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { WEEKDAYS } from "@/components/ui/calendar-day";
import { Chip } from "@/components/ui/chip";
import { MonthCalendar } from "@/components/ui/month-calendar";
import { Stepper } from "@/components/ui/stepper";
import type { TaskForm } from "@/hooks/plan/use-task-form";
import { formatNearDay, weekdayName } from "@/locales/format";
import { useToday } from "@/stores/clock-store";

import { ChipGroup } from "./chip-group";

export function DayField({ form }: { form: TaskForm }) {
  const { t } = useTranslation();
  const today = useToday();
  const [openMonth, setOpenMonth] = useState<Month | null>(null);
  const { date } = form.values;
  const days = [...new Set([today, addDays(today, 1), date])].sort();
  function choose(day: Day) {
    form.change({ date: day });
    setOpenMonth(null);
  }
  return (
    <>
      <ChipGroup label={t("plan.form.day")}>
        {days.map((day) => (
          <Chip
            key={day}
            label={formatNearDay(day, today)}
            chosen={day === date}
            onPress={() => choose(day)}
          />
        ))}
        <Chip
          label={t("plan.form.otherDay")}
          onPress={() => setOpenMonth(openMonth ? null : monthOf(date))}
        />
      </ChipGroup>
      {openMonth && (
        <MonthCalendar
          month={openMonth}
          onMonthChange={setOpenMonth}
          chosen={date}
          onChoose={choose}
        />
      )}
    </>
  );
}

export function TargetField({ form }: { form: TaskForm }) {
  const { t } = useTranslation();
  return (
    <Stepper
      label={t("plan.form.target")}
      range={POMODORO_TARGET_RANGE}
      value={form.values.target}
      onChange={(target) => form.change({ target })}
    />
  );
}

export function WeekdaysField({ form }: { form: TaskForm }) {
  const { t } = useTranslation();
  const { weekdays } = form.values;
  const toggle = (pressed: Weekday) =>
    form.change({
      weekdays: WEEKDAYS.filter((each) => weekdays.includes(each) !== (each === pressed)),
    });
  return (
    <ChipGroup label={t("plan.form.weekdays")}>
      {WEEKDAYS.map((weekday) => (
        <Chip
          key={weekday}
          label={weekdayName(weekday)}
          chosen={weekdays.includes(weekday)}
          onPress={() => toggle(weekday)}
        />
      ))}
    </ChipGroup>
  );
}
