import { expect, test } from "vitest";

import {
  hasMetTarget,
  newTask,
  nextTask,
  progressOf,
  questionsOf,
  taskSchema,
  type Task,
} from "./task";

const task = (id: string, change: Partial<Task> = {}): Task => ({
  ...newTask({ title: id, subject: null, pomodoroTarget: 0 }, "2027-01-06", { id, now: 0 }),
  ...change,
});

test.for([
  [1, 4, 25],
  [0, 3, 0],
  [1, 3, 33],
  [2, 3, 67],
  [1, 8, 13],
  [5, 5, 100],
] as const)("%i of %i tasks is %i percent", ([done, total, percent]) => {
  const tasks = Array.from({ length: total }, (_, index) =>
    task(`${index}`, { done: index < done }),
  );
  expect(progressOf(tasks)).toEqual({ done, total, percent });
});

test("a day without tasks has no percentage", () => {
  expect(progressOf([])).toBeNull();
});

test("a task without a target never meets one", () => {
  expect(hasMetTarget(task("A", { pomodoroDone: 3 }))).toBe(false);
  expect(hasMetTarget(task("A", { pomodoroTarget: 2, pomodoroDone: 1 }))).toBe(false);
  expect(hasMetTarget(task("A", { pomodoroTarget: 2, pomodoroDone: 2 }))).toBe(true);
});

test("the next task is one that needs a round, before one that only needs its tick", () => {
  const closed = [task("A", { done: true }), task("B", { letGo: true })];
  const met = task("C", { pomodoroTarget: 1, pomodoroDone: 1 });
  expect(nextTask([...closed, met, task("D")])?.id).toBe("D");
  expect(nextTask([...closed, met])?.id).toBe("C");
  expect(nextTask(closed)).toBeUndefined();
});

test("a task is read back as it was stored", () => {
  const full = task("A", {
    extraMinutes: 45,
    letGo: true,
    routineId: "r",
    quoteId: 1,
    roundMinutes: 5,
  });
  expect(taskSchema.parse(JSON.parse(JSON.stringify(full)))).toEqual(full);
});

test.for([
  [{}, 0],
  [{ done: true }, 0],
  [{ questionTarget: 40 }, 0],
  [{ questionTarget: 40, done: true }, 40],
  [{ questionTarget: 40, solved: { count: 28 } }, 28],
  [{ questionTarget: 40, done: true, solved: { count: 0 } }, 0],
] as const)("%j counts %i questions", ([change, count]) => {
  expect(questionsOf(task("a", change))).toBe(count);
});
