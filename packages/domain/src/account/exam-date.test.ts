import { expect, test } from "vitest";

import { examDateFor, guessNextYear, sameYearOn } from "./exam-date";

const YKS = { date: "2027-06-19", estimated: false };
const LGS = { date: "2027-06-13", estimated: true };

test("the official date is as sure as it was announced, and a date of this year is the student's word", () => {
  expect(examDateFor(null, LGS)).toEqual(LGS);
  expect(examDateFor("2027-06-20", LGS)).toEqual({ date: "2027-06-20", estimated: false });
});

test("next year's guess is an estimate, on the same weekday", () => {
  expect(examDateFor(guessNextYear(YKS), YKS)).toEqual({ date: "2028-06-17", estimated: true });
});

test("another track offers its exam of the year that the student prepares for", () => {
  expect(sameYearOn(LGS, "2027-06-20")).toBeNull();
  expect(sameYearOn(LGS, "2028-06-17")).toBe("2028-06-11");
});
