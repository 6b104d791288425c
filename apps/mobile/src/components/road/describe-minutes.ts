import { t } from "@/locales";
import { formatMinutes } from "@/locales/format";

/** What a pair of bars says to a screen reader. */
export function describeMinutes(name: string, minutes: number, before: number): string {
  const own = `${name}: ${minutes > 0 ? formatMinutes(minutes) : t("road.week.noMinutes")}`;
  return before > 0 ? `${own}. ${t("road.week.beforeWas", { value: formatMinutes(before) })}` : own;
}
