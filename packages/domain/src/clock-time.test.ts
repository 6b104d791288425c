import { expect, test } from "vitest";

import { clockTime } from "./clock-time";

test.each([
  ["6", "5", "06:05"],
  [" 07", "00 ", "07:00"],
  ["0", "0", "00:00"],
  ["23", "59", "23:59"],
  ["24", "0", null],
  ["8", "60", null],
  ["", "30", null],
  ["7.30", "0", null],
])("hour %j and minute %j make %j", (hour, minute, time) => {
  expect(clockTime(hour, minute)).toBe(time);
});
