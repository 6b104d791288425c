import { addDays, dayAt, MINUTE, monthOf, WEEKDAYS } from "@gunbegun/domain/days";
import { tasksOn } from "@gunbegun/domain/plan/plan";
import { newRoutine } from "@gunbegun/domain/plan/routine";
import * as fc from "fast-check";

import { live, phone, wait } from "@test/app";
import { plan, readStudy, restartStores, taskOn, timer } from "@test/study";

const health = live("@/stores/storage-health");

const today = () => dayAt(Date.now());
const ids = (records) => records.map(({ id }) => id).sort();

/** Worked out from the records alone, without the app's own sums. */
function recount({ tasks, rounds }, month) {
  const ownRounds = rounds.filter((round) => monthOf(round.day) === month);
  const ticked = tasks.filter((task) => task.done && monthOf(task.date) === month);
  const days = [
    ...ownRounds.filter(({ completed }) => completed).map(({ day }) => day),
    ...ticked.map(({ date }) => date),
  ];
  const minutes = [
    ...ownRounds.map((round) => round.minutes),
    ...ticked.map((task) => task.extraMinutes ?? 0),
  ];
  return { suns: new Set(days).size, minutes: minutes.reduce((sum, each) => sum + each, 0) };
}

const number = fc.nat(999);
const offset = fc.integer({ min: -2, max: 2 });
const action = fc.oneof(
  fc.record({ type: fc.constantFrom("add", "add", "move", "routine"), pick: number, offset }),
  fc.record({ type: fc.constantFrom("toggle", "delete", "place", "prepare"), pick: number }),
  fc.record({ type: fc.constantFrom("start", "start", "start", "pause", "skip", "reset") }),
  fc.record({ type: fc.constantFrom("start", "tick") }),
);
const step = fc.record({
  action,
  /** The clock moves this many minutes before the action. */
  minutes: fc.constantFrom(0, 0, 3, 25, 25, 25, 600, -60),
  /** The phone dies after this many of the action's writes. */
  death: fc.option(fc.nat(6), { freq: 2 }),
});

function perform({ type, pick, offset = 0 }, before) {
  const day = addDays(today(), offset);
  if (type === "add") return plan.planTask(taskOn(day));
  if (type === "routine") {
    const schedule = { from: day, weekdays: WEEKDAYS, lastDay: null, followsExam: false };
    const task = taskOn(day, "Tekrar");
    return plan.planRoutine(newRoutine(task, schedule, { id: task.id, now: Date.now() }));
  }
  if (pick === undefined) return timer.sendToTimer({ type });
  const choices = [-1, 0, 1].flatMap((days) => tasksOn(before, addDays(today(), days)));
  const task = choices.sort((a, b) => (a.date + a.createdAt).localeCompare(b.date + b.createdAt))[
    pick % choices.length
  ];
  if (!task) return undefined;
  const done = {
    toggle: () => plan.editTask(task, { done: !task.done, extraMinutes: pick % 90 }),
    delete: () => plan.deleteTask(task),
    move: () => plan.rescheduleTasks([task], day),
    place: () => plan.placeTask(task, pick % 3),
    prepare: () => timer.sendToTimer({ type, task }),
  }[type]();
  return Object.assign(done, { deletes: type === "delete" && task.id });
}

function expectNothingLostOrDoubled(before, after, deleted) {
  expect(new Set(ids(after.tasks)).size).toBe(after.tasks.length);
  expect(ids(after.tasks)).toEqual(
    expect.arrayContaining(ids(before.tasks).filter((id) => id !== deleted)),
  );

  // A focus round that has left the timer is the one new session, and none appears otherwise.
  const { run, phase } = before.timer;
  const ended = phase === "focus" && run && run.id !== after.timer.run?.id ? [run] : [];
  expect(ids(after.rounds)).toEqual(ids([...before.rounds, ...ended]));
  for (const { minutes } of after.rounds) expect(minutes >= 0 && minutes <= 25).toBe(true);

  for (const task of after.tasks) {
    const own = after.rounds.filter(({ taskId, completed }) => completed && taskId === task.id);
    expect(task.pomodoroDone).toBe(own.length);
  }
  for (const month of ["2027-01", "2027-02"]) {
    expect(after.totals[month] ?? { suns: 0, minutes: 0 }).toMatchObject(recount(after, month));
  }
}

test("random actions, deaths and clock changes lose and double nothing", async () => {
  const seen = { completed: 0, counted: 0, undone: 0 };
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 20, maxLength: 30 }),
    async (steps) => {
      await restartStores("2027-01-31 18:00");
      phone.storage.data.clear();
      let before = await readStudy();
      for (const { action, minutes, death } of steps) {
        // Never the same instant twice, so that tasks have an order that does not hang on their ids.
        jest.setSystemTime(Date.now() + minutes * MINUTE + 1);
        const writes = phone.storage.writeCount;
        phone.storage.writesUntilDeath = death ?? Infinity;
        const done = perform(action, before);
        await done;
        await wait();
        const shown = death === null ? await readStudy() : undefined;
        if (death !== null) await restartStores();
        const after = await readStudy();

        expectNothingLostOrDoubled(before, after, done?.deletes);
        if (!shown && phone.storage.writeCount === writes) expect(after).toEqual(before);
        if (action.type === "add" && death !== 0)
          expect(after.tasks).toHaveLength(before.tasks.length + 1);
        expect(health.useStorageHealth.getState()).toEqual({});
        seen.undone += Number(death === 0);
        before = after;
      }
      await restartStores();
      expect(await readStudy()).toEqual(before);
      seen.completed += before.rounds.filter(({ completed }) => completed).length;
      seen.counted += before.tasks.filter(({ pomodoroDone }) => pomodoroDone > 0).length;
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 25, endOnFailure: true });
  // The walk is only worth something if it gets this far.
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(3);
});

test("changes made at once to one month all land", async () => {
  await restartStores();
  await Promise.all(["A", "B", "C"].map((title) => plan.planTask(taskOn("2027-01-06", title))));
  expect(tasksOn(await readStudy(), "2027-01-06").map(({ title }) => title)).toEqual([
    "A",
    "B",
    "C",
  ]);
});

test("a change that is still reading when its student signs out is stored for nobody", async () => {
  await restartStores();
  phone.storage.delayMs = 2000;
  const planning = plan.planTask(taskOn("2027-01-06"));
  await wait(1000);
  live("@/stores/shelf").openAccount(null);
  await wait(30_000);
  expect([await planning, [...phone.storage.data.keys()]]).toEqual([false, []]);
});
