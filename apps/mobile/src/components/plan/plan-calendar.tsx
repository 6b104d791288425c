import { addDays, daysOfMonth, monthOf, weekOf, type Day } from "@gunbegun/domain/days";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useSunMarks } from "@/components/road/use-sun-marks";
import { weekTitle } from "@/components/road/week-title";
import { CalendarDay, WeekdayNames } from "@/components/ui/calendar-day";
import { MonthCalendar } from "@/components/ui/month-calendar";
import { Pager } from "@/components/ui/pager";
import { usePlannedDays } from "@/hooks/plan/use-plan";
import { useToday } from "@/stores/clock-store";

type Props = {
  /** A day of the month or the week that is shown. */
  page: Day;
  onTurn: (page: Day) => void;
  chosen: Day;
  onChoose: (day: Day) => void;
};

export function PlanMonth({ page, onTurn, chosen, onChoose }: Props) {
  const month = monthOf(page);
  const dotted = usePlannedDays(daysOfMonth(month));
  const suns = useSunMarks(daysOfMonth(month));
  return (
    <MonthCalendar
      month={month}
      onMonthChange={(next) => onTurn(`${next}-01`)}
      chosen={chosen}
      onChoose={onChoose}
      dotted={dotted}
      marks={suns}
    />
  );
}

/** One line of the calendar, which leaves a small phone's display to the tasks. */
export function PlanWeek({ page, onTurn, chosen, onChoose }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const dotted = usePlannedDays(weekOf(page));
  const suns = useSunMarks(weekOf(page));
  return (
    <Pager
      title={weekTitle(page, today)}
      previousLabel={t("road.week.previous")}
      nextLabel={t("road.week.next")}
      onTurn={(direction) => onTurn(addDays(page, 7 * direction))}
    >
      <WeekdayNames />
      <View className="flex-row">
        {weekOf(page).map((day) => (
          <View key={day} className="flex-1 items-center">
            <CalendarDay
              day={day}
              chosen={day === chosen}
              dotted={dotted.includes(day)}
              mark={suns[day]}
              onPress={() => onChoose(day)}
            />
          </View>
        ))}
      </View>
    </Pager>
  );
}
