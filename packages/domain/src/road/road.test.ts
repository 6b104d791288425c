import { expect, test } from "vitest";

import { daysFrom, daysOfMonth, monthOf } from "../days";

import { milestonesOnShow, sayMilestones, unsaidMilestones } from "./milestones";
import { exam, log, round, task } from "./records.test-data";
import { monthsOfRoad, recentDays, roadOf, stretchOf } from "./road";
import { sampleDays, withoutSample, withSample } from "./sample";
import { logOf } from "./study-log";
import { sunOf } from "./sun";
import { daysSoFar, dayTotalsOf, totalSoFar, withMonth } from "./totals";

const TODAY = "2027-01-06";
const EXAM = { date: "2027-06-19", lastDay: "2027-06-20" };

// Six days of 100 minutes to the year's end, a mock exam, a day of counting, and two early ticks.
const LOG = log({
  rounds: daysFrom("2026-12-26", 6).map((day) => round(day, 100)),
  exams: [exam("2027-01-03")],
  tasks: [
    task("2027-01-05", { done: false, solved: { count: 50 } }),
    task("2027-01-09", { extraMinutes: 120, questionTarget: 400 }),
    task("2027-02-01"),
  ],
});

const daysOf = (month) => dayTotalsOf(logOf(LOG, (day) => monthOf(day) === month));
const MONTHS = ["2026-11", "2026-12", "2027-01", "2027-02"].reduce(
  (months, month) => withMonth(months, month, daysOf(month)),
  {},
);
const totalOn = (today) => totalSoFar(MONTHS, daysOf(monthOf(today)), today);
const january = (today) =>
  stretchOf(
    roadOf(MONTHS, "2027-01-01", EXAM, today),
    daysOfMonth("2027-01"),
    daysSoFar(daysOf("2027-01"), today),
  );

test("a day that has not come counts in no total and passes no milestone until it comes", () => {
  expect(totalOn(TODAY)).toEqual({ suns: 7, minutes: 765, questions: 102 });
  expect(totalOn("2027-01-09")).toEqual({ suns: 8, minutes: 885, questions: 502 });
  expect(totalOn("2027-02-01").suns).toBe(9);
  expect(january(TODAY).milestones).toEqual([
    { kind: "suns", value: 7, day: "2027-01-03" },
    { kind: "questions", value: 100, day: "2027-01-05" },
  ]);
  expect(january("2027-01-09").milestones.at(-1)).toMatchObject({ value: 500, day: "2027-01-09" });
});

test("a month is laid out in weeks from Monday", () => {
  const { weeks, lastSun } = january(TODAY);
  expect(weeks.map((week) => week.map((day) => day?.sun ?? "-").join(""))).toEqual([
    "----001",
    ...Array(4).fill("0000000"),
  ]);
  expect(lastSun).toBe("2027-01-03");
});

test("the road runs from the first record or the day of joining to the exam, and stays after it", () => {
  const road = roadOf(MONTHS, "2027-01-01", EXAM, TODAY);
  expect(road).toMatchObject({ first: "2026-12-26", last: "2027-06-20" });
  expect(monthsOfRoad(road)).toHaveLength(7);
  expect(roadOf(MONTHS, "2026-11-15", EXAM, "2027-08-01")).toMatchObject({
    first: "2026-11-15",
    last: "2027-08-01",
  });
  const marked = stretchOf(road, daysOfMonth("2027-06"), []).weeks.flat();
  expect(marked.filter((day) => day?.isExam).map(({ day }) => day)).toEqual(Object.values(EXAM));
});

test("a new student sees the first four weeks, and anyone else the last four", () => {
  expect(recentDays(roadOf({}, TODAY, EXAM, TODAY))[0]).toBe("2027-01-04");
  expect(recentDays(roadOf({}, "2026-09-01", EXAM, TODAY))[0]).toBe("2026-12-14");
});

test("the highest milestone of each kind is said on one day, and never again", () => {
  const total = totalOn(TODAY);
  const said = sayMilestones([], total, TODAY);
  const shown = (now, today) => milestonesOnShow(said, now, today).map(({ value }) => value);
  expect(shown(total, TODAY)).toEqual([7, 10, 100]);
  expect(shown({ ...total, suns: 6 }, TODAY)).toEqual([10, 100]);
  expect(shown(total, "2027-01-07")).toEqual([]);
  expect(unsaidMilestones(said, total)).toEqual([]);
  expect(unsaidMilestones(said, { ...total, suns: 6 })).toEqual([]);
  expect(unsaidMilestones(said, totalOn("2027-01-09"))).toEqual([
    { kind: "questions", value: 500 },
  ]);
});

test("the demo's sample goes in once, shows every height of the sun, and leaves no trace", () => {
  const own = { ...LOG, routines: [], closings: [{ day: "2026-12-28" }] };
  const source = { subjects: ["Türkçe", "Fizik"], paper: undefined };
  const filled = withSample(own, TODAY, source);
  expect(withSample(filled, TODAY, source)).toEqual(filled);
  expect(new Set(sampleDays(TODAY).map((day) => sunOf(filled, day))).size).toBe(4);
  expect(sunOf(filled, TODAY)).toBe(0);
  expect(withoutSample(filled)).toEqual(own);
});
