import fc from "fast-check";
import { expect, test } from "vitest";

import { HOUR, MINUTE, startOfDay } from "../days";

import { DEFAULT_TIMER_SETTINGS } from "./settings";
import { advance, IDLE_TIMER, phaseLength, timeLeft, timerSchema } from "./timer";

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
    { startedAt: "2027-01-06T20:54:00.000Z", minutes: 25, completed: true },
  ]);
  expect(timer).toEqual(IDLE_TIMER);
});

test("a round paused overnight records its own length", () => {
  const it = timerAt(22.8)
    .send("start")
    .wait(10)
    .send("pause")
    .wait(8 * 60);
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
  expect(it.rounds).toMatchObject([{ taskId: "step", minutes: 10 }]);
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
  const event = fc.constantFrom("start", "start", "pause", "skip", "reset", "prepare");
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
