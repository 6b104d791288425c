import { readFileSync } from "node:fs";

import { addDays, type Day } from "@gunbegun/domain/days";
import { quoteFor, quoteSchema, type Quote } from "@gunbegun/domain/quote/quote";

const file = new URL("../../content/quotes.json", import.meta.url);
const entries: unknown[] = JSON.parse(readFileSync(file, "utf8"));

export const QUOTES = entries.map((entry) => quoteSchema.parse(entry));

export const quoteOn = (day: Day): Quote => quoteFor(QUOTES, day);

/** The first day from `day` on whose quote suits a test, so that editing the list breaks none. */
export const dayWith = (suits: (quote: Quote) => boolean, day: Day = "2027-01-06"): Day =>
  suits(quoteOn(day)) ? day : dayWith(suits, addDays(day, 1));

export const STUDY_DAY = dayWith(({ step }) => step.kind === "study");
