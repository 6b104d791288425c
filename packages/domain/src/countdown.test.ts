import { expect, test } from "vitest";

import papers from "../../../content/papers.json";

import { daysLeft, examOf, isRestOver, nothingPresses } from "./countdown";
import { addDays, daysFrom } from "./days";

const DATE = "2027-06-19";
const exam = (track, examDateIsOfficial) =>
  examOf(
    { track, examDate: DATE, examDateIsOfficial },
    { papers, examDates: { [track]: { date: DATE, estimated: false } } },
  );

test.each([101, 30, 1, 0, -1])("%i days before a typed date, that many are left", (days) => {
  expect(daysLeft(exam("YKS", false), addDays(DATE, -days))).toBe(days);
});

test("the official YKS is two exam days, and the countdown runs to the first", () => {
  expect(daysFrom("2027-06-18", 4).map((day) => daysLeft(exam("YKS", true), day))).toEqual([
    1, 0, 0, -1,
  ]);
});

test.each([
  ["the official YKS", exam("YKS", true), "2027-06-27"],
  ["a typed YKS date", exam("YKS", false), "2027-06-26"],
  ["the official LGS", exam("LGS", true), "2027-06-26"],
])("around %s nothing presses from the eve to a week after", (_, exam, last) => {
  const june = daysFrom("2027-06-01", 30);
  expect(june.filter((day) => nothingPresses(exam, day))).toEqual(
    june.filter((day) => "2027-06-18" <= day && day <= last),
  );
  expect(june.find((day) => isRestOver(exam, day))).toBe(addDays(last, 1));
});
