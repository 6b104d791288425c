import { expect, test } from "vitest";

import { newTask } from "../plan/task";
import { IDLE_TIMER } from "../timer/timer";

import { dayToGreet, sunriseOn } from "./sunrise";

const [YESTERDAY, TODAY] = ["2027-01-05", "2027-01-06"];

const task = (id, more = {}) => ({
  ...newTask({ title: id, subject: null, pomodoroTarget: 0 }, TODAY, { id, now: 0 }),
  ...more,
});
const round = (day, more = {}) => ({ day, minutes: 25, completed: true, taskId: null, ...more });
const studyOf = (records) => ({
  tasks: [],
  rounds: [],
  exams: [],
  routines: [],
  closings: [],
  ...records,
});
const step = task("step", { quoteId: 1, done: true });
const rounds = [round(TODAY)];

test.each([
  ["nothing yet", {}, {}, null],
  ["a completed round", { rounds }, {}, TODAY],
  ["a done step", { tasks: [step] }, {}, TODAY],
  ["a planned step", { tasks: [{ ...step, done: false }] }, {}, null],
  ["a plain tick", { tasks: [task("a", { done: true })] }, {}, null],
  ["a round that was cut short", { rounds: [round(TODAY, { completed: false })] }, {}, null],
  ["a second round", { rounds: [...rounds, ...rounds] }, { greetedOn: TODAY }, null],
  ["the next day's round", { rounds }, { greetedOn: YESTERDAY }, TODAY],
  ["a round under way", { rounds }, { timer: { ...IDLE_TIMER, run: { endsAt: 1 } } }, null],
  ["a closed day", { rounds, closings: [{ day: TODAY, finished: 1, openTaskIds: [] }] }, {}, null],
  ["yesterday's first round, at 00:40", { rounds: [round(YESTERDAY)] }, { hour: 0 }, YESTERDAY],
  [
    "the same, already greeted",
    { rounds: [round(YESTERDAY)] },
    { hour: 0, greetedOn: YESTERDAY },
    null,
  ],
  [
    "both days, at 00:40",
    { rounds: [round(YESTERDAY), ...rounds] },
    { hour: 0, greetedOn: TODAY },
    null,
  ],
  [
    "today's step unticked, at 00:40",
    { rounds: [round(YESTERDAY)] },
    { hour: 0, greetedOn: TODAY },
    null,
  ],
  ["yesterday's round, in the morning", { rounds: [round(YESTERDAY)] }, {}, null],
])("the day to greet after %s", (_, records, facts, expected) => {
  const study = studyOf(records);
  expect(dayToGreet({ today: TODAY, hour: 9, timer: IDLE_TIMER, study, ...facts })).toBe(expected);
});

test("a sunrise names the step, or else the task of its round", () => {
  const own = task("a");
  const records = { tasks: [own], rounds: [round(TODAY, { taskId: "a" })] };
  expect(sunriseOn(studyOf(records), TODAY)).toEqual({ isStep: false, task: own });
  expect(sunriseOn(studyOf({ ...records, tasks: [own, step] }), TODAY)).toEqual({
    isStep: true,
    task: step,
  });
});
