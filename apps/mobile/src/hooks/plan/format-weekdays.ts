import type { Weekday } from "@gunbegun/domain/days";

import { t } from "@/locales";
import { weekdayName } from "@/locales/format";

/** Pzt, Çar, Cum */
export const formatWeekdays = (weekdays: readonly Weekday[]): string =>
  weekdays.length === 7
    ? t("plan.everyDay")
    : weekdays.map((weekday) => weekdayName(weekday, "abbreviated")).join(", ");
