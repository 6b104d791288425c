import { expect, test } from "vitest";

import { daysFrom } from "../days";

import { addTask, moveTask, patchTask, plannedDays, removeTask, tasksOn, type Plan } from "./plan";
import { repeatOf } from "./repeat";
import { fromNowOn, repeatTask, setRoutine } from "./routine";
import { newTask, progressOf } from "./task";

const [MON, TUE, WED, FRI, NEXT_MON] = [
  "2027-01-04",
  "2027-01-05",
  "2027-01-06",
  "2027-01-08",
  "2027-01-11",
];
const FORTNIGHT = daysFrom(MON, 14);
const EMPTY: Plan = { tasks: [], repeats: [] };
const STAMP = { id: "r", now: 0 };
const FIELDS = { title: "Paragraf", subject: "Türkçe", pomodoroTarget: 1 };

const change = (plan: Plan, from: string, weekdays: number[], title = FIELDS.title) =>
  setRoutine(plan, { ...FIELDS, title, weekdays }, from, STAMP);
const on = (date: string) => ({ id: `r:${date}`, date });
const tick = (plan: Plan, date: string) => patchTask(plan, on(date), () => ({ done: true }));
const titles = (plan: Plan, day: string) => tasksOn(plan, day).map(({ title }) => title);

const PLAN = change(EMPTY, MON, [1, 3, 5]);

test("a routine appears on its weekdays from its first day, and stores no task", () => {
  const plan = change(EMPTY, TUE, [1, 3]);
  expect(plannedDays(plan, FORTNIGHT)).toEqual([WED, NEXT_MON, "2027-01-13"]);
  expect(plan.tasks).toEqual([]);
});

test("an edit from now on leaves past days their titles, ticks and percentages", () => {
  const before = tick(PLAN, MON);
  const after = change(before, FRI, [2, 5], "Problem");
  for (const day of daysFrom(MON, 4)) expect(tasksOn(after, day)).toEqual(tasksOn(before, day));
  expect(progressOf(tasksOn(after, MON))?.percent).toBe(100);
  expect(titles(after, FRI)).toEqual(["Problem"]);
  expect(titles(after, NEXT_MON)).toEqual([]);
});

test("from now on never reaches back before today", () => {
  expect(fromNowOn(MON, WED)).toBe(WED);
  expect(fromNowOn(FRI, WED)).toBe(FRI);
});

test("an edit of one day leaves the others", () => {
  const plan = patchTask(PLAN, on(WED), () => ({ title: "Deneme" }));
  expect([MON, WED, FRI].map((day) => titles(plan, day))).toEqual([
    ["Paragraf"],
    ["Deneme"],
    ["Paragraf"],
  ]);
});

test("a deleted day stays deleted through a later edit", () => {
  const plan = change(removeTask(PLAN, on(FRI)), WED, [1, 3, 5], "Problem");
  expect(titles(plan, FRI)).toEqual([]);
});

test("ending a routine keeps the work already done", () => {
  const plan = change(tick(PLAN, WED), WED, []);
  expect(plannedDays(plan, FORTNIGHT)).toEqual([MON, WED]);
  expect(tasksOn(plan, WED)).toMatchObject([{ done: true }]);
  expect(repeatOf(plan.repeats, tasksOn(plan, WED)[0]!)).toBeUndefined();
});

test("a day that was moved away is not made again when its routine is ended and resumed", () => {
  const moved = moveTask(change(PLAN, WED, [1, 3, 5]), on(FRI), TUE);
  const resumed = change(change(moved, WED, []), MON, [1, 3, 5]);
  expect(titles(resumed, TUE)).toEqual(["Paragraf"]);
  expect(titles(resumed, FRI)).toEqual([]);
});

test("a task that becomes a routine keeps its tick and is not doubled", () => {
  const task = { ...newTask(FIELDS, WED, { id: "t", now: 0 }), done: true };
  const plan = repeatTask(addTask(EMPTY, task), task, [3, 5], WED, STAMP);
  expect(tasksOn(plan, WED)).toMatchObject([{ id: "t", done: true, repeatId: "r" }]);
  expect(titles(plan, FRI)).toEqual(["Paragraf"]);
});

test("a routine made from a past task begins today", () => {
  const task = newTask(FIELDS, MON, { id: "t", now: 0 });
  const plan = repeatTask(addTask(EMPTY, task), task, [1, 2, 3], WED, STAMP);
  expect(plannedDays(plan, daysFrom(MON, 7))).toEqual([MON, WED]);
  expect(tasksOn(plan, MON)).toEqual([task]);
});
