import { expect, test } from "vitest";

import { parseInRange, stepInRange } from "./range";

const FOCUS = { min: 5, max: 90, step: 5, typedMin: 1 };

test.for([
  ["25", 25],
  [" 025 ", 25],
  ["1", 1],
  ["90", 90],
  ["0", null],
  ["91", null],
  ["", null],
  ["-5", null],
  ["2,5", null],
  ["2.5", null],
  ["1e1", null],
  ["0x10", null],
  ["yirmi", null],
] as const)("%j is read as %j", ([typed, value]) => {
  expect(parseInRange(typed, FOCUS)).toBe(value);
});

test.for([
  [25, 1, 30],
  [25, -1, 20],
  [7, 1, 10],
  [7, -1, 5],
  [1, 1, 5],
  [5, -1, 5],
  [90, 1, 90],
] as const)("a step from %i in direction %i gives %i", ([value, direction, next]) => {
  expect(stepInRange(value, direction, FOCUS)).toBe(next);
});
