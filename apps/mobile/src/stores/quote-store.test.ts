import quotes from "@content/quotes.json";
import { quoteFor } from "@gunbegun/domain/quote/quote";

import { live, phone } from "@test/app";
import { restartStores } from "@test/study";

const store = live("@/stores/quote-store");

test("a quote that the first release saved gets its own day, where the list still tells it", async () => {
  const [older, newer] = ["2026-12-20", "2027-01-03"].map((day) => quoteFor(quotes, day));
  const unknown = { ...older, id: 90_001 };
  const data = [older, unknown, newer].map((quote) => ({ day: "2027-01-05", quote }));
  phone.storage.data.set("gunbegun/ece/saved-quotes/", JSON.stringify({ v: 1, data }));
  await restartStores();
  expect(await store.savedQuoteShelf.load()).toEqual([
    { day: "2027-01-05", quote: unknown },
    { day: "2027-01-03", quote: newer },
    { day: "2026-12-20", quote: older },
  ]);
});
