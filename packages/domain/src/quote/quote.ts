import * as z from "zod/mini";

import { addDays, dayNumber, daySchema, daysFrom, type Day } from "../days";

export const THEMES = [
  "starting",
  "focus",
  "mistakes",
  "patience",
  "rest",
  "anxiety",
  "self-trust",
  "friendship",
] as const;

export const stepSchema = z.object({
  kind: z.enum(["study", "care"]),
  text: z.string(),
  minutes: z.int(),
  /** How many questions the step asks for, where it names a number. */
  questions: z.optional(z.int()),
  /** The subject that the step names. It is one that both tracks have. */
  subject: z.optional(z.string()),
  /** The screen that a care step names. A care step without one is simply ticked. */
  opens: z.optional(z.enum(["breathing", "diary"])),
});

export const quoteSchema = z.object({
  id: z.int(),
  text: z.string(),
  author: z.optional(z.string()),
  /** The first day on which the quote is in the rotation. */
  from: z.optional(daySchema),
  /** The last day on which the quote is in the rotation. */
  until: z.optional(daySchema),
  theme: z.enum(THEMES),
  step: stepSchema,
  question: z.string(),
});

export type Theme = (typeof THEMES)[number];
export type Step = z.infer<typeof stepSchema>;
export type Quote = z.infer<typeof quoteSchema>;
export type DatedQuote = { day: Day; quote: Quote };

export const HISTORY_DAYS = 90;

export const inEffect = (quote: Quote, day: Day): boolean =>
  (quote.from ?? day) <= day && day <= (quote.until ?? day);

/** The day number modulo the quotes in effect, so a later change of the list leaves the past alone. */
export function quoteFor(quotes: readonly Quote[], day: Day): Quote {
  const rotation = quotes.filter((quote) => inEffect(quote, day));
  const quote = rotation.at(dayNumber(day) % rotation.length);
  if (!quote) throw new Error(`No quote is in effect on ${day}`);
  return quote;
}

const historyDays = (today: Day): Day[] =>
  daysFrom(addDays(today, 1 - HISTORY_DAYS), HISTORY_DAYS).reverse();

/** Today's quote and those before it, newest first. */
export const quoteHistory = (quotes: readonly Quote[], today: Day): DatedQuote[] =>
  historyDays(today).map((day) => ({ day, quote: quoteFor(quotes, day) }));

/** The latest day of the history up to `today` on which this was the quote. */
export const lastDayOf = (quotes: readonly Quote[], { id }: Quote, today: Day): Day | undefined =>
  historyDays(today).find((day) => quoteFor(quotes, day).id === id);
