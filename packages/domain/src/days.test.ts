import fc from "fast-check";
import { expect, test } from "vitest";

import {
  addDays,
  addMonths,
  DAY,
  dayAt,
  daysBetween,
  daysOfMonth,
  hourAt,
  startOfDay,
  weekOf,
} from "./days";

test.each([
  ["2027-01-05T20:59:59.999Z", "2027-01-05", 23],
  ["2027-01-05T21:00:00.000Z", "2027-01-06", 0],
  ["2027-01-05T23:30:00.000Z", "2027-01-06", 2],
  ["2027-07-01T21:00:00.000Z", "2027-07-02", 0],
])("at %s it is %s in Istanbul, hour %i", (time, day, hour) => {
  expect([dayAt(Date.parse(time)), hourAt(Date.parse(time))]).toEqual([day, hour]);
});

test("the day agrees with the time zone database", () => {
  const istanbul = new Intl.DateTimeFormat("sv", { timeZone: "Europe/Istanbul" });
  const instants = fc.integer({ min: Date.UTC(2017, 0), max: Date.UTC(2045, 0) });
  fc.assert(
    fc.property(instants, (now) => {
      expect(dayAt(now)).toBe(istanbul.format(now));
      expect(now - startOfDay(dayAt(now))).toBeGreaterThanOrEqual(0);
      expect(now - startOfDay(dayAt(now))).toBeLessThan(DAY);
    }),
    { seed: 1 },
  );
});

test("arithmetic crosses months, years and leap days", () => {
  expect(addDays("2028-02-28", 2)).toBe("2028-03-01");
  expect(daysBetween("2027-01-06", "2027-06-19")).toBe(164);
  expect(addMonths("2027-01", -1)).toBe("2026-12");
  expect(daysOfMonth("2028-02")).toHaveLength(29);
});

test("a week runs from Monday to Sunday", () => {
  expect(weekOf("2027-01-03")).toEqual(weekOf("2026-12-28"));
  expect(weekOf("2027-01-03")[0]).toBe("2026-12-28");
});
