import { expect, test } from "vitest";

import { addDays } from "../days";

import { countdownTo } from "./countdown";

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
])("%i days before the exam the season is %s", (days, season) => {
  expect(countdownTo(addDays("2027-01-06", days), "2027-01-06")).toEqual({ days, season });
});
