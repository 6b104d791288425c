import { daySchema } from "@gunbegun/domain/days";
import { lastDayOf, THEMES, type DatedQuote, type Quote } from "@gunbegun/domain/quote/quote";
import * as z from "zod/mini";

import { BUNDLED_CONFIG } from "@/constants/bundled-config";
import { migration } from "@/services/storage/records";

import { createShelf } from "./shelf";

/** Not the content's schema, since a field added there would make every saved quote unreadable. */
const savedQuoteSchema = z.object({
  id: z.int(),
  text: z.string(),
  author: z.optional(z.string()),
  from: z.optional(daySchema),
  until: z.optional(daySchema),
  theme: z.enum(THEMES),
  step: z.object({
    kind: z.enum(["study", "care"]),
    text: z.string(),
    minutes: z.int(),
    questions: z.optional(z.int()),
    subject: z.optional(z.string()),
    opens: z.optional(z.enum(["breathing", "diary"])),
  }),
  question: z.string(),
});

const savedSchema = z.array(z.object({ day: daySchema, quote: savedQuoteSchema }));

const newestFirst = (saved: readonly DatedQuote[]): DatedQuote[] =>
  [...saved].sort((a, b) => Date.parse(b.day) - Date.parse(a.day));

/** Each with the day on which it was the quote. It is a copy, so it outlives a change of list. */
export const savedQuoteShelf = createShelf<readonly DatedQuote[]>({
  name: "saved-quotes",
  schema: savedSchema,
  migrations: [
    // Version 1 kept the day of saving.
    migration(savedSchema, (saved) =>
      newestFirst(
        saved.map(({ day, quote }) => ({
          quote,
          day: lastDayOf(BUNDLED_CONFIG.quotes, quote, day) ?? day,
        })),
      ),
    ),
  ],
  empty: [],
});

const without = (saved: readonly DatedQuote[], { id }: Quote) =>
  saved.filter(({ quote }) => quote.id !== id);

export const saveQuote = (entry: DatedQuote) =>
  savedQuoteShelf.update((saved) => newestFirst([entry, ...without(saved, entry.quote)]));

export const unsaveQuote = (quote: Quote) =>
  savedQuoteShelf.update((saved) => without(saved, quote));
