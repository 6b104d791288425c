import { expect, test } from "vitest";

import papers from "../../../../content/papers.json";
import { addDays, daysFrom } from "../days";

import { countdownTo, examOf, isRestOver, nothingPresses } from "./countdown";

const DATE = "2027-06-19";
const exam = (track, examDateIsOfficial) =>
  examOf(
    { track, examDate: DATE, examDateIsOfficial },
    { papers, examDates: { [track]: { date: DATE, estimated: false } } },
  );

test.each([
  [101, "far"],
  [100, "hundred"],
  [31, "hundred"],
  [30, "month"],
  [8, "month"],
  [7, "week"],
  [1, "week"],
  [0, "exam"],
  [-1, "passed"],
])("%i days before a typed date the season is %s", (days, season) => {
  expect(countdownTo(exam("YKS", false), addDays(DATE, -days))).toEqual({ days, season });
});

test("the official YKS is two exam days, and the countdown runs to the first", () => {
  expect(daysFrom("2027-06-18", 4).map((day) => countdownTo(exam("YKS", true), day))).toEqual([
    { days: 1, season: "week" },
    { days: 0, season: "exam" },
    { days: 0, season: "exam" },
    { days: -1, season: "passed" },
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
