import type { Weekday } from "@gunbegun/domain/days";

import { t } from "@/locales";
import { weekdayName } from "@/locales/format";

/** Pzt, Çar, Cum */
export function formatWeekdays(weekdays: readonly Weekday[]): string {
  if (weekdays.length === 7) return t("plan.everyDay");
  if (weekdays.join("") === "12345") return t("plan.schoolDays");
  return weekdays.map((weekday) => weekdayName(weekday, "abbreviated")).join(", ");
}
