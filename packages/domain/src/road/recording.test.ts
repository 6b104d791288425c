import { describe, expect, test } from "vitest";

import { MINUTE } from "../days";
import { newTask } from "../plan/task";
import { addRound, changeRound, removeRound, roundByHand } from "../timer/round";
import { DEFAULT_TIMER_SETTINGS } from "../timer/settings";
import { advance, IDLE_TIMER, withoutClosedTask } from "../timer/timer";

import { linkableTasks, recordRun, studyDay } from "./recording";

const [YESTERDAY, TODAY] = ["2027-01-05", "2027-01-06"];
const at = (time) => Date.parse(`${TODAY}T${time}+03:00`);
const task = (date, more) => ({
  ...newTask({ title: "Paragraf", subject: "Türkçe", pomodoroTarget: 1 }, date, {
    id: date,
    now: 0,
  }),
  ...more,
});
const roundOn = (day) => roundByHand(day, day, { minutes: 25, subject: null });
const recordsOf = (more) => ({
  tasks: [],
  routines: [],
  rounds: [],
  exams: [],
  closings: [],
  ...more,
});

/** Sends events from 09:00 on; a number lets that many minutes pass. */
function play(records, ...events) {
  let state = { records, timer: IDLE_TIMER };
  let now = at("09:00");
  for (const [index, event] of events.entries()) {
    const isWait = typeof event === "number";
    if (isWait) now += event * MINUTE;
    const stamp = { id: `run${index}`, now };
    const outcome = advance(
      state.timer,
      isWait ? { type: "tick" } : event,
      DEFAULT_TIMER_SETTINGS,
      stamp,
    );
    state = outcome.ended ? recordRun(state.records, outcome) : { ...state, timer: outcome.timer };
  }
  return state;
}

test.each([
  ["yesterday's task", "00:20", task(YESTERDAY), [TODAY], YESTERDAY],
  ["today's task", "00:20", task(TODAY), [YESTERDAY], TODAY],
  ["an older task, after a day of study", "03:59", task("2027-01-02"), [YESTERDAY], YESTERDAY],
  ["no task, after a day of study", "00:20", null, [YESTERDAY], YESTERDAY],
  ["no task, after a day of rest", "00:20", null, [], TODAY],
  ["no task, once today has begun", "02:00", null, [YESTERDAY, TODAY], TODAY],
  ["yesterday's task, in the morning", "04:00", task(YESTERDAY), [YESTERDAY], TODAY],
])("the day of a round for %s", (_, time, linked, studied, day) => {
  expect(studyDay(recordsOf({ rounds: studied.map(roundOn) }), at(time), linked)).toBe(day);
});

test("yesterday's open tasks can be linked until the night ends", () => {
  const ticked = task(YESTERDAY, { id: "ticked", done: true });
  const plan = recordsOf({ tasks: [task(TODAY), task(YESTERDAY), ticked] });
  const idsAt = (hour) => linkableTasks(plan, TODAY, hour).map(({ id }) => id);
  expect([idsAt(3), idsAt(4)]).toEqual([[YESTERDAY, TODAY], [TODAY]]);
});

describe("a step", () => {
  const step = task(TODAY, { quoteId: 1, roundMinutes: 10 });
  const begin = [recordsOf({ tasks: [step] }), { type: "focus", task: step }];

  test("is ticked by its completed round, and the timer lets go of it", () => {
    const { records, timer } = play(...begin, 10);
    expect(records.tasks).toMatchObject([{ done: true, pomodoroDone: 1 }]);
    expect(withoutClosedTask(timer, records).task).toBeNull();
  });

  test("stays open after a round that was given up", () => {
    const { records } = play(...begin, 9, { type: "reset" });
    expect(records.tasks).toMatchObject([{ done: false, pomodoroDone: 0 }]);
  });
});

test("an ordinary task waits for its tick", () => {
  const own = task(TODAY);
  const { records } = play(recordsOf({ tasks: [own] }), { type: "focus", task: own }, 25);
  expect(records.tasks).toMatchObject([{ done: false, pomodoroDone: 1 }]);
});

test("a round is corrected, removed and brought back, and its task's count follows", () => {
  const own = task(TODAY);
  const { records } = play(recordsOf({ tasks: [own] }), { type: "focus", task: own }, 25);
  const changed = changeRound(records, "run0", { minutes: 10, subject: "Fizik" });
  const [round] = changed.rounds;
  expect(round).toMatchObject({ minutes: 10, subject: "Fizik", completed: true, day: TODAY });

  const removed = removeRound(removeRound(changed, "run0"), "run0");
  expect(removed).toMatchObject({ rounds: [], tasks: [{ pomodoroDone: 0 }] });
  expect(addRound(addRound(removed, round), round)).toEqual(changed);
});

describe("a mock exam on the timer", () => {
  const paper = { paperId: "LGS", paperName: "LGS", wrongsPerRight: 3, minutes: 155, tests: [] };
  const sit = (minutes) => [
    { type: "mode", mode: { kind: "exam", sitting: { name: "LGS", minutes, paper } } },
    { type: "start" },
  ];

  test("is kept as an exam and not as a round, and waits for its form overnight", () => {
    const { records, timer } = play(recordsOf(), ...sit(155), 24 * 60, 1);
    expect(records).toMatchObject({ rounds: [], exams: [{ day: TODAY, minutes: 155 }] });
    expect(timer.finishedExam).toEqual({ id: "run1", day: TODAY });
  });

  test("in two sessions is one exam, of the minutes really spent", () => {
    const { records } = play(recordsOf(), ...sit(75), 60, { type: "finish" }, ...sit(80), 80);
    expect(records.exams).toMatchObject([{ minutes: 140 }]);
  });

  test("whose first session is sat twice is two exams", () => {
    const { records } = play(recordsOf(), ...sit(75), 75, ...sit(75), 75);
    expect(records.exams).toMatchObject([{ minutes: 75 }, { minutes: 75 }]);
  });

  test("that is finished within a minute is none", () => {
    const { records, timer } = play(recordsOf(), ...sit(155), { type: "finish" });
    expect(records).toMatchObject({ exams: [], rounds: [] });
    expect(timer).toMatchObject({ run: null, finishedExam: null });
  });

  test("that is given up leaves its minutes, and no exam", () => {
    const { records } = play(recordsOf(), ...sit(155), 30, { type: "reset" });
    expect(records).toMatchObject({ exams: [], rounds: [{ minutes: 30, completed: false }] });
  });
});
