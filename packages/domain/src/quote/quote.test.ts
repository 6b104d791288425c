import { expect, test } from "vitest";

import { daysFrom } from "../days";

import { quoteFor, quoteHistory } from "./quote";

const quote = (id, more = {}) => ({ id, text: `Söz ${id}`, ...more });
const QUOTES = [1, 2, 3, 4, 5, 6, 7].map((id) => quote(id));
const idsOn = (quotes, days) => days.map((day) => quoteFor(quotes, day).id);

test("the quote is the day's number modulo the list", () => {
  // 6 January 2027 is day 20,824, and 20,824 mod 7 is 6.
  expect(idsOn(QUOTES, daysFrom("2027-01-06", 3))).toEqual([7, 1, 2]);
});

test("adding and withdrawing quotes leaves earlier days as they were", () => {
  const changed = [
    quote(8, { from: "2027-02-01" }),
    quote(1, { until: "2027-02-09" }),
    ...QUOTES.slice(1),
  ];
  const january = daysFrom("2027-01-01", 31);
  expect(idsOn(changed, january)).toEqual(idsOn(QUOTES, january));
  expect(idsOn(changed, daysFrom("2027-02-01", 8)).sort()).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  expect(idsOn(changed, daysFrom("2027-02-10", 30))).not.toContain(1);
});

test("the history is 90 days, newest first, and never tomorrow", () => {
  const days = quoteHistory(QUOTES, "2027-01-06").map(({ day }) => day);
  expect([days.length, days[0], days.at(-1)]).toEqual([90, "2027-01-06", "2026-10-09"]);
});
