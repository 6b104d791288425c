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
