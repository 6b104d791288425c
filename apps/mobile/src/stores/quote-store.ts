import { daySchema, type Day } from "@gunbegun/domain/days";
import { quoteSchema, type DatedQuote, type Quote } from "@gunbegun/domain/quote/quote";
import * as z from "zod/mini";

import { createShelf } from "./shelf";

/** Newest first, with the day of saving. The quote is copied, so it outlives a change of list. */
export const savedQuoteShelf = createShelf<readonly DatedQuote[]>({
  name: "saved-quotes",
  schema: z.array(z.object({ day: daySchema, quote: quoteSchema })),
  empty: [],
});

export const toggleSavedQuote = (quote: Quote, day: Day) =>
  savedQuoteShelf.update((saved) => {
    const others = saved.filter((entry) => entry.quote.id !== quote.id);
    return others.length < saved.length ? others : [{ day, quote }, ...others];
  });
