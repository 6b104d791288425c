import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { HOUR, MINUTE, startOfDay } from "../days";

import { DEFAULT_TIMER_SETTINGS } from "./settings";
import { advance, dueBreak, IDLE_TIMER, phaseLength, timeLeft, timerSchema } from "./timer";

const STEP = { id: "step", date: "2027-01-06", pomodoroDone: 0, roundMinutes: 10 };

/** A timer that is restarted, through its stored form, after every event. */
function timerAt(hour, change = {}) {
  const settings = { ...DEFAULT_TIMER_SETTINGS, ...change };
  let ids = 0;
  const it = {
    now: startOfDay("2027-01-06") + hour * HOUR,
    timer: IDLE_TIMER,
    rounds: [],
    send(type, more) {
      const { timer, ended } = advance(it.timer, { type, ...more }, settings, {
        id: `r${++ids}`,
        now: it.now,
      });
      it.timer = timerSchema.parse(JSON.parse(JSON.stringify(timer)));
      if (ended) it.rounds.push(ended);
      return it;
    },
    wait(minutes) {
      it.now += minutes * MINUTE;
      return it.send("tick");
    },
    left: () =>
      (it.timer.run ? timeLeft(it.timer.run, it.now) : phaseLength(it.timer, settings)) / MINUTE,
  };
  return it;
}

test("the time left comes from the clock, however seldom the timer is looked at", () => {
  expect(timerAt(9).send("start").wait(10).left()).toBe(15);
});

test("a round that ended overnight is saved once, and none is invented after it", () => {
  const { rounds, timer } = timerAt(23.9)
    .send("start")
    .wait(8 * 60)
    .wait(1);
  expect(rounds).toMatchObject([
    { startedAt: Date.parse("2027-01-06T20:54Z"), minutes: 25, completed: true },
  ]);
  expect(timer).toEqual(IDLE_TIMER);
});

test("after a pause of four hours the round ends with its minutes, and a new step can start", () => {
  const it = timerAt(20).send("start").wait(10).send("pause").wait(200);
  it.send("prepare", { task: STEP }).send("link", { task: null });
  it.now += 40 * MINUTE;
  it.send("prepare", { task: STEP });
  expect(it.rounds).toMatchObject([{ minutes: 10, completed: false }]);
  expect(it.timer).toMatchObject({ run: null, task: { id: "step" } });
});

test("a round that is paused for less records its own length", () => {
  const it = timerAt(22.8).send("start").wait(10).send("pause").wait(239);
  expect([it.left(), it.timer.run.endsAt]).toEqual([15, null]);
  expect(it.send("start").wait(15).rounds).toMatchObject([{ minutes: 25, completed: true }]);
});

test("with the clock set back, the round neither grows nor stands still", () => {
  const it = timerAt(9).send("start").wait(10).wait(-60);
  expect(it.left()).toBe(25);
  expect(it.wait(5).send("reset").rounds).toMatchObject([{ minutes: 5, completed: false }]);
});

test("the break is long after every second completed round, and a skipped one is not counted", () => {
  const it = timerAt(9, { focusMin: 1, roundsBeforeLong: 2 });
  const breakAfter = (end) => {
    const { phase } = end(it.send("start")).timer;
    it.send("skip");
    return phase;
  };
  const complete = (timer) => timer.wait(1);
  const skip = (timer) => timer.send("skip");
  expect([complete, skip, complete, complete, complete].map(breakAfter)).toEqual([
    "short",
    "short",
    "long",
    "short",
    "long",
  ]);
  expect(it.rounds.map(({ completed }) => completed)).toEqual([true, false, true, true, true]);
});

test("a step sets the length of its own round alone", () => {
  const it = timerAt(9).send("prepare", { task: STEP });
  expect(it.left()).toBe(10);
  expect(it.send("start").wait(10).send("skip").left()).toBe(25);
  expect(it.rounds).toMatchObject([{ task: { id: "step" }, minutes: 10 }]);
});

test("a focus length that the student sets goes before a step's own", () => {
  const it = timerAt(9, { focusMin: 40 }).send("prepare", { task: STEP }).send("use-settings");
  expect([it.left(), it.timer.task.id]).toEqual([40, "step"]);
});

test.each([
  [17.6, 18],
  [5, 5],
  [4.9, 25],
  [-1, 25],
  [600, 25],
])("joining a friend who has %d minutes left makes a full round of %d", (left, minutes) => {
  const it = timerAt(9).send("skip").send("start");
  it.send("focus", { endsAt: it.now + left * MINUTE }).wait(25);
  expect(it.rounds).toMatchObject([{ minutes, completed: true }]);
  expect(it.timer).toMatchObject({ phase: "short", roundsDone: 1 });
});

test("the break and the next task's round can be started from elsewhere, but over no round", () => {
  const it = timerAt(9).send("break");
  expect([it.timer.run, dueBreak(it.timer, DEFAULT_TIMER_SETTINGS)]).toEqual([null, null]);
  it.send("focus").wait(5).send("focus", { task: STEP }).send("break").wait(20);
  expect(dueBreak(it.timer, DEFAULT_TIMER_SETTINGS)).toBe(5);
  expect(it.send("break").wait(1).left()).toBe(4);
  expect(it.send("focus", { task: STEP }).wait(1).left()).toBe(9);
  expect(it.rounds).toMatchObject([{ minutes: 25, task: null }]);
});

describe("the stopwatch", () => {
  const started = () =>
    timerAt(9)
      .send("mode", { mode: { kind: "stopwatch" } })
      .send("start");

  test("counts what was not paused, and brings no break nearer", () => {
    const it = started().wait(40).send("pause").wait(30).send("start").wait(7.5).send("finish");
    expect(it.rounds).toMatchObject([{ minutes: 47, completed: true }]);
    expect(it.timer).toMatchObject({ phase: "focus", roundsDone: 0, run: null });
  });

  test("keeps nothing of less than a minute", () => {
    expect(started().wait(0.9).send("finish").rounds).toEqual([]);
  });

  test("left paused, counts its minutes", () => {
    const it = started().wait(50).send("pause").wait(240);
    expect(it.rounds).toMatchObject([{ minutes: 50, completed: true }]);
  });

  test("asks after three hours, and counts only what the student says, once", () => {
    const it = started().wait(200).send("finish").send("start");
    expect([it.rounds, it.timer.forgotten.minutes, it.timer.run]).toEqual([[], 200, null]);
    it.send("confirm", { minutes: 45 }).send("confirm", { minutes: 45 });
    expect(it.rounds).toMatchObject([{ minutes: 45, completed: true }]);
  });

  test("stops itself when forgotten, and still asks days later", () => {
    const it = started()
      .wait(24 * 60)
      .wait(48 * 60);
    expect(it.timer).toMatchObject({ run: null, forgotten: { minutes: 360 } });
    expect(it.send("confirm", { minutes: 0 })).toMatchObject({ rounds: [], timer: IDLE_TIMER });
  });
});

test("preparing a task ends a break but never a round", () => {
  const resting = timerAt(9).send("skip").send("start").send("prepare", { task: STEP });
  expect(resting.timer).toMatchObject({ phase: "focus", run: null, task: { id: "step" } });
  const working = timerAt(9).send("start").wait(5).send("prepare", { task: STEP });
  expect([working.left(), working.timer.task]).toEqual([20, null]);
});

test("a Skip that comes just after the round's end does not take its break", () => {
  const it = timerAt(9).send("start");
  it.now += 25 * MINUTE;
  expect(it.send("skip")).toMatchObject({
    timer: { phase: "short" },
    rounds: [{ completed: true }],
  });
});

test("through any events and clock changes, every round that began ends exactly once", () => {
  const event = fc.constantFrom(
    "start",
    "start",
    "pause",
    "skip",
    "reset",
    "prepare",
    "focus",
    "break",
  );
  const actions = fc.array(fc.oneof(event, fc.integer({ min: -90, max: 400 })), {
    maxLength: 80,
    size: "max",
  });
  fc.assert(
    fc.property(actions, (run) => {
      const it = timerAt(9);
      const begun = new Set();
      for (const action of [...run, "reset"]) {
        if (typeof action === "number") it.wait(action);
        else it.send(action, { task: STEP });
        if (it.timer.run && it.timer.phase === "focus") begun.add(it.timer.run.id);
        expect(it.left()).toBeGreaterThan(0);
        expect(it.left()).toBeLessThanOrEqual(25);
      }
      expect(it.rounds.map(({ id }) => id)).toEqual([...begun]);
      expect(it.rounds.filter(({ minutes }) => minutes < 0 || minutes > 25)).toEqual([]);
    }),
    { seed: 4 },
  );
});
