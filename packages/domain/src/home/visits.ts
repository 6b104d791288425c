import * as z from "zod/mini";

import { daysBetween, daySchema, type Day } from "../days";

/** What Home remembers from one day to the next. */
export const visitsSchema = z.object({
  /** The last day on which Home, and so the quote, was seen. */
  lastQuoteDate: z.nullable(daySchema),
  returnedOn: z.nullable(daySchema),
  /** The last two days that release 0.1.0 closed, until they have become closings. */
  closedDays: z.optional(z.array(daySchema)),
  quietCardDismissedOn: z.nullable(daySchema),
  /** The day of the last "Bugün değil". */
  stepPutAwayOn: z.optional(daySchema),
  /** The last day for which "Gün doğdu" opened. */
  greetedOn: z.optional(daySchema),
  /** What was ticked on an exam's eve. */
  eveList: z.optional(z.object({ day: daySchema, ids: z.array(z.string()) })),
  /** The exam after which the student said that there is no next one. */
  lastExam: z.optional(daySchema),
});

export type Visits = z.infer<typeof visitsSchema>;

export const NO_VISITS: Visits = {
  lastQuoteDate: null,
  returnedOn: null,
  quietCardDismissedOn: null,
};

const DAYS_AWAY = 3;

/** Notes today's visit, and whether it follows three or more whole days away. */
export function visit(visits: Visits, today: Day): Visits {
  const last = visits.lastQuoteDate;
  if (last === today) return visits;
  const isReturn = last !== null && daysBetween(last, today) > DAYS_AWAY;
  return { ...visits, lastQuoteDate: today, returnedOn: isReturn ? today : null };
}

export function withEveItem(visits: Visits, day: Day, id: string, isTicked: boolean): Visits {
  const others =
    visits.eveList?.day === day ? visits.eveList.ids.filter((each) => each !== id) : [];
  return { ...visits, eveList: { day, ids: isTicked ? [...others, id] : others } };
}
