import { MINUTE } from "@gunbegun/domain/days";
import { timeLeft } from "@gunbegun/domain/timer/timer";

import { live, phone, setClock, wait } from "@test/app";
import { plan, readStudy, restartStores, study, taskOn, timer } from "@test/study";

async function send(type) {
  await timer.sendToTimer({ type });
  await wait();
}

const minutesLeft = () => timeLeft(timer.timerShelf.peek().run, Date.now()) / MINUTE;

async function startRound(at) {
  await restartStores(at);
  const task = taskOn(at.slice(0, 10));
  await plan.planTask(task);
  await timer.sendToTimer({ type: "prepare", task });
  await send("start");
  return task;
}

async function reopen(at) {
  await restartStores(at);
  await send("tick");
}

test("killed at minute 5 and opened at minute 10, the round has 15 left", async () => {
  await startRound("2027-01-06 09:00");
  setClock("2027-01-06 09:05");
  await send("tick");
  await reopen("2027-01-06 09:10");
  expect(minutesLeft()).toBe(15);
});

test("opened twice the next morning, it is one session on the day and month that it began", async () => {
  const task = await startRound("2027-01-31 23:50");
  await reopen("2027-02-01 07:00");
  await reopen("2027-02-01 07:01");
  expect(await readStudy()).toMatchObject({
    rounds: [
      { taskId: task.id, startedAt: "2027-01-31T20:50:00.000Z", minutes: 25, completed: true },
    ],
    tasks: [{ pomodoroDone: 1 }],
    timer: { run: null },
  });
  expect((await readStudy()).totals).toMatchObject({ "2027-01": { suns: 1, minutes: 25 } });
});

test.each([0, 1, 2, 3, 4, 5, 6])(
  "a death after %d writes of a round's end counts it once",
  async (writes) => {
    await startRound("2027-01-06 09:00");
    setClock("2027-01-06 09:25");
    phone.storage.writesUntilDeath = writes;
    await send("tick");
    await reopen("2027-01-06 09:30");
    expect(await readStudy()).toMatchObject({
      rounds: [{ minutes: 25 }],
      tasks: [{ pomodoroDone: 1 }],
      totals: { "2027-01": { suns: 1, minutes: 25 } },
      timer: { roundsDone: 1 },
    });
  },
);

test("paused at 23:00 with 15 left and resumed at 01:00, it records 25 minutes", async () => {
  await startRound("2027-01-06 22:50");
  setClock("2027-01-06 23:00");
  await send("pause");
  await reopen("2027-01-07 01:00");
  expect([minutesLeft(), (await readStudy()).rounds]).toEqual([15, []]);
  await send("start");
  setClock("2027-01-07 01:15");
  await send("tick");
  expect((await readStudy()).rounds).toMatchObject([
    { startedAt: "2027-01-06T19:50:00.000Z", minutes: 25, completed: true },
  ]);
});

test("a clock set back an hour leaves no more than the round's length, and no negative minutes", async () => {
  await startRound("2027-01-06 09:00");
  setClock("2027-01-06 08:10");
  await send("tick");
  expect(minutesLeft()).toBe(25);
  setClock("2027-01-06 08:13");
  expect(minutesLeft()).toBe(22);
  setClock("2027-01-06 07:00");
  await send("skip");
  expect((await readStudy()).rounds).toMatchObject([{ minutes: 0, completed: false }]);
});

test("a round whose task is deleted goes on and is saved", async () => {
  const task = await startRound("2027-01-06 09:00");
  await plan.deleteTask(task);
  await wait();
  await reopen("2027-01-06 09:25");
  expect(await readStudy()).toMatchObject({
    tasks: [],
    rounds: [{ minutes: 25, completed: true }],
  });
});

test("a round counts for its task after the task has moved to another month", async () => {
  const task = await startRound("2027-01-31 09:00");
  await plan.rescheduleTasks([task], "2027-02-01");
  await wait();
  await reopen("2027-01-31 09:25");
  expect((await readStudy()).tasks).toMatchObject([{ date: "2027-02-01", pomodoroDone: 1 }]);
});

test("a round that ends while its month cannot be read is saved by the next tick", async () => {
  await startRound("2027-01-06 09:00");
  await restartStores("2027-01-06 09:25");
  phone.storage.throwOnce("read", "rounds/");
  expect(await timer.sendToTimer({ type: "tick" })).toBe(false);
  await send("tick");
  expect(await readStudy()).toMatchObject({
    tasks: [{ pomodoroDone: 1 }],
    rounds: [{ minutes: 25 }],
  });
});

test("ticks that pile up behind a slow disk end the round once", async () => {
  await startRound("2027-01-06 09:00");
  await restartStores("2027-01-06 09:25");
  phone.storage.delayMs = 2000;
  for (let tick = 0; tick < 60; tick++) {
    void timer.sendToTimer({ type: "tick" });
    await wait(500);
  }
  phone.storage.delayMs = 0;
  await restartStores();
  expect(await readStudy()).toMatchObject({
    tasks: [{ pomodoroDone: 1 }],
    rounds: [{ minutes: 25 }],
  });
});

test("a round of the first release keeps the day on which it began, after midnight too", async () => {
  const old = { id: "a", taskId: null, minutes: 25, completed: true, subject: "Türkçe" };
  const data = [
    { ...old, startedAt: "2026-12-30T15:00:00.000Z" },
    { ...old, id: "b", startedAt: "2026-12-30T21:20:00.000Z" },
  ];
  phone.storage.data.set("gunbegun/ece/rounds/2026-12", JSON.stringify({ v: 1, data }));
  await restartStores();
  expect((await readStudy()).rounds).toEqual([
    { ...data[0], day: "2026-12-30" },
    { ...data[1], day: "2026-12-31" },
  ]);
});

test("a round paused under the first release goes on as an ordinary round", async () => {
  const run = { id: "a", startedAt: 1799215320000, lengthMs: 600000, leftMs: 540000, endsAt: null };
  const data = { phase: "focus", roundsDone: 0, task: null, ownMinutes: 10, run };
  const record = { v: 1, data: { ...data, justCompleted: null, touchedAt: 1799215380000 } };
  phone.storage.data.set("gunbegun/ece/timer/", JSON.stringify(record));
  await reopen("2027-01-06 09:30");
  expect(timer.timerShelf.peek()).toMatchObject({ ...data, mode: { kind: "rounds" } });
});

test("a round begun at 00:20 on the 1st, for yesterday's task, is kept in the month before", async () => {
  await restartStores("2027-02-01 00:20");
  const task = taskOn("2027-01-31");
  await plan.planTask(task);
  await timer.sendToTimer({ type: "focus", task });
  await wait();
  await reopen("2027-02-01 00:50");
  expect(await study.roundShelf.load("2027-01")).toMatchObject([{ day: "2027-01-31" }]);
  expect(timer.timerShelf.peek().justCompleted).toBe("2027-01-31");
});

test("the round after a task was ticked is not for that task", async () => {
  const task = await startRound("2027-01-06 09:00");
  await plan.tickTask(task);
  await wait();
  await reopen("2027-01-06 09:25");
  await send("focus");
  await reopen("2027-01-06 09:50");
  expect((await readStudy()).rounds).toMatchObject([{ taskId: task.id }, { taskId: null }]);
});

test("a removed round leaves its task's count, also in the month to which the task moved", async () => {
  const rounds = live("@/stores/round-store");
  const task = await startRound("2027-01-31 09:00");
  await reopen("2027-01-31 09:25");
  await plan.rescheduleTasks([task], "2027-03-15");
  const [round] = (await readStudy()).rounds;
  await rounds.deleteRound(round);
  expect(await readStudy()).toMatchObject({ rounds: [], tasks: [{ pomodoroDone: 0 }] });
  await rounds.restoreRound(round);
  expect(await readStudy()).toMatchObject({ rounds: [round], tasks: [{ pomodoroDone: 1 }] });
});

test("a step of the first release whose round was done is ticked, and no other task is", async () => {
  const own = { ...taskOn("2027-01-06"), pomodoroTarget: 1, pomodoroDone: 1 };
  const step = { ...own, id: "step", roundMinutes: 10, quoteId: 1 };
  const data = [own, step, { ...step, id: "waiting", pomodoroDone: 0 }];
  phone.storage.data.set("gunbegun/ece/tasks/2027-01", JSON.stringify({ v: 1, data }));
  await restartStores();
  expect((await readStudy()).tasks).toEqual([own, { ...step, done: true }, data[2]]);
});
