import {
  addDays,
  monthOf,
  WEEKDAYS,
  type Day,
  type Month,
  type Weekday,
} from "@gunbegun/domain/days";
import { endBeforeExam, type RoutineEnd } from "@gunbegun/domain/plan/routine";
import { POMODORO_TARGET_RANGE, QUESTIONS_RANGE } from "@gunbegun/domain/plan/task";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui/chip";
import { ChipGroup } from "@/components/ui/chip-group";
import { ErrorText } from "@/components/ui/error-text";
import { MonthCalendar } from "@/components/ui/month-calendar";
import { Stepper } from "@/components/ui/stepper";
import { useExamDate } from "@/hooks/account/use-user";
import type { TaskForm } from "@/hooks/plan/use-task-form";
import { formatNearDay, weekdayName } from "@/locales/format";
import { useToday } from "@/stores/clock-store";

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

export function TargetFields({ form }: { form: TaskForm }) {
  const { t } = useTranslation();
  return (
    <>
      <Stepper
        label={t("plan.form.target")}
        range={POMODORO_TARGET_RANGE}
        value={form.values.rounds}
        onChange={(rounds) => form.change({ rounds })}
      />
      <Stepper
        label={t("plan.questions.target")}
        range={QUESTIONS_RANGE}
        value={form.values.questions}
        onChange={(questions) => form.change({ questions })}
      />
    </>
  );
}

function LastDayField({ form }: { form: TaskForm }) {
  const { t } = useTranslation();
  const today = useToday();
  const examDay = useExamDate().date;
  const [openMonth, setOpenMonth] = useState<Month | null>(null);
  const { from, lastDay, followsExam } = form.schedule;
  const ownDay = followsExam ? null : lastDay;
  function choose(end: RoutineEnd) {
    form.change({ end });
    setOpenMonth(null);
  }
  return (
    <>
      <ChipGroup label={t("plan.form.lastDay")}>
        <Chip
          label={t("plan.form.untilExam")}
          chosen={followsExam}
          onPress={() => choose(endBeforeExam(examDay, from))}
        />
        <Chip
          label={t("plan.form.noEnd")}
          chosen={!followsExam && !lastDay}
          onPress={() => choose({ lastDay: null, followsExam: false })}
        />
        <Chip
          label={ownDay ? formatNearDay(ownDay, today) : t("plan.form.chooseLastDay")}
          chosen={ownDay !== null}
          onPress={() => setOpenMonth(openMonth ? null : monthOf(ownDay ?? from))}
        />
      </ChipGroup>
      <ErrorText message={form.endsTooSoon ? t("plan.form.endsTooSoon") : null} />
      {openMonth && (
        <MonthCalendar
          month={openMonth}
          onMonthChange={setOpenMonth}
          chosen={lastDay ?? from}
          earliest={from}
          onChoose={(day) => choose({ lastDay: day, followsExam: false })}
        />
      )}
    </>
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
    <>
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
      {weekdays.length > 0 && <LastDayField form={form} />}
    </>
  );
}
