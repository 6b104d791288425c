import { expect, test } from "vitest";

import { newTask } from "../plan/task";

import { closeDay, isClosed, wasEverClosed } from "./closing";

const DAY = "2027-01-06";

const task = (id, more = {}) => ({
  ...newTask({ title: id, subject: null, pomodoroTarget: 0 }, DAY, { id, now: 0 }),
  ...more,
});
const round = { day: DAY, startedAt: `${DAY}T12:00:00Z`, minutes: 25, completed: true };
const studyOf = (tasks) => ({ tasks, rounds: [], exams: [], routines: [], closings: [] });
const close = (study, day = DAY) => ({ ...study, closings: closeDay(study, day) });

const [open, done] = [task("open"), task("done", { done: true })];

test.each([
  ["nothing changes", {}, true],
  ["a task is let go", { tasks: [done, { ...open, letGo: true }] }, true],
  ["a task moves to tomorrow", { tasks: [done, { ...open, date: "2027-01-07" }] }, true],
  ["a task is added", { tasks: [done, open, task("new")] }, false],
  ["a task is added and ticked", { tasks: [done, open, task("new", { done: true })] }, false],
  ["an open task is ticked", { tasks: [done, { ...open, done: true }] }, false],
  ["a round is completed", { rounds: [round] }, false],
  ["a mock exam is sat", { exams: [{ day: DAY, minutes: 165, tests: [] }] }, false],
])("when %s after closing, the day is closed: %j → %s", (_, change, expected) => {
  const study = { ...close(studyOf([done, open])), ...change };
  expect(isClosed(study, DAY)).toBe(expected);
  expect(wasEverClosed(study, DAY)).toBe(true);
  expect(isClosed(close(study), DAY)).toBe(true);
});

test("days stay closed in whatever order they are closed", () => {
  const days = ["2027-01-06", "2027-01-05", "2027-01-07"];
  const study = days.reduce((each, day) => close(each, day), studyOf([]));
  expect(days.map((day) => isClosed(study, day))).toEqual([true, true, true]);
});
