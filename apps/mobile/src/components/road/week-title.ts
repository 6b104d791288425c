import { addDays, mondayOf, monthOf, type Day } from "@gunbegun/domain/days";

import { formatDay, formatFullDate } from "@/locales/format";

/** 4 – 10 Ocak, or 28 Aralık – 3 Ocak; with the year when the week ends in another. */
export function weekTitle(day: Day, today: Day): string {
  const monday = mondayOf(day);
  const sunday = addDays(monday, 6);
  const first = monthOf(monday) === monthOf(sunday) ? Number(monday.slice(8)) : formatDay(monday);
  const last =
    sunday.slice(0, 4) === today.slice(0, 4) ? formatDay(sunday) : formatFullDate(sunday);
  return `${first} – ${last}`;
}
