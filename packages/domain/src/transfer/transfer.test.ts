import { describe, expect, test } from "vitest";

import { moveTask, tasksOn } from "../plan/plan";
import { newRoutine } from "../plan/routine";
import { newTask } from "../plan/task";

import { readFile, writeFile } from "./file";
import { isEmpty, monthsIn, newsOf, withNews } from "./merge";

const NONE = { tasks: [], routines: [], rounds: [], exams: [], closings: [], savedQuotes: [] };

const task = (id, fields = {}) => ({
  ...newTask({ title: id, subject: null, pomodoroTarget: 1 }, "2027-01-06", { id, now: 0 }),
  ...fields,
});
const withTasks = (...tasks) => ({ ...NONE, tasks });

describe("merging", () => {
  const file = {
    tasks: [task("a"), task("a"), task("b", { date: "2026-11-30" })],
    routines: [{ id: "r" }],
    rounds: [{ id: "x", day: "2026-12-31" }],
    exams: [{ id: "e", day: "2027-01-03" }],
    closings: [{ day: "2027-02-01" }],
    savedQuotes: [{ day: "2027-01-05", quote: { id: 2 } }],
  };

  test("brings each record once, and nothing the second time", () => {
    const news = newsOf(file, NONE, true);
    expect(news).toEqual({ ...file, tasks: file.tasks.slice(1) });
    expect(monthsIn(news)).toEqual(["2026-11", "2026-12", "2027-01", "2027-02"]);
    const phone = { ...withNews(withNews(NONE, news), news), savedQuotes: news.savedQuotes };
    expect(phone).toEqual(news);
    expect(isEmpty(newsOf(file, phone, true))).toBe(true);
  });

  test("leaves a task that was since renamed, moved or unticked", () => {
    const earlier = withTasks(task("a"), task("b"), task("c", { done: true }));
    const phone = withTasks(
      task("a", { title: "A" }),
      task("b", { date: "2027-03-01" }),
      task("c"),
    );
    expect(newsOf(earlier, phone, false).tasks).toEqual([]);
  });

  test("takes from a later file the work on a task that the phone has not worked on", () => {
    const work = { done: true, pomodoroDone: 2, solved: { count: 30 } };
    const later = withTasks(task("a", work), task("b", work));
    const phone = withTasks(task("a", { title: "A" }), task("b", { pomodoroDone: 1 }));
    expect(newsOf(later, phone, true).tasks).toEqual([task("a", { title: "A", ...work })]);
  });

  test("counts no questions twice when the other phone has carried their task over", () => {
    const begun = task("a", { solved: { count: 28 } });
    const later = { ...NONE, ...moveTask(withTasks(begun), begun, "2027-01-07") };
    for (const held of [begun, { ...begun, done: true }]) {
      expect(newsOf(later, withTasks(held), true).tasks).toEqual([]);
    }
    expect(newsOf(later, withTasks(task("a")), true).tasks).toMatchObject([
      { solved: { count: 28 } },
    ]);
  });

  test("takes a routine's day off when the other phone has moved it", () => {
    const schedule = { from: "2027-01-04", until: null, weekdays: [3] };
    const phone = { ...NONE, routines: [newRoutine(task("a"), schedule, { id: "r", now: 0 })] };
    const later = { ...NONE, ...moveTask(phone, tasksOn(phone, "2027-01-06")[0], "2027-01-07") };
    const merged = { ...NONE, ...withNews(phone, newsOf(later, phone, true)) };
    expect(["2027-01-06", "2027-01-07"].map((day) => tasksOn(merged, day).length)).toEqual([0, 1]);
    expect(isEmpty(newsOf(later, merged, true))).toBe(true);
  });

  test("gives a step's round to the phone's own step, and keeps another quote's step", () => {
    const steps = withTasks(task("old", { quoteId: 1 }), task("moved", { quoteId: 2 }));
    const later = { ...steps, rounds: [{ id: "x", taskId: "old" }] };
    expect(newsOf(later, withTasks(task("new", { quoteId: 1 })), true)).toMatchObject({
      tasks: [{ id: "moved" }],
      rounds: [{ taskId: "new" }],
    });
  });

  test("gives a day no second step", () => {
    const phone = withTasks(task("new", { quoteId: 7 }));
    const old = withTasks(task("old", { quoteId: 7, done: true }));
    expect(newsOf(old, phone, true).tasks).toEqual([task("new", { quoteId: 7, done: true })]);
  });
});

describe("a file", () => {
  const file = { savedAt: 1799215320000, records: { tasks: { v: 1, data: [] } } };
  const text = writeFile(file);

  test("is read back, also after an editor has saved it", () => {
    expect(readFile(text)).toEqual(file);
    expect(readFile(`\uFEFF${JSON.stringify(JSON.parse(text), null, 2)}\r\n`)).toEqual(file);
  });

  test.each([
    ["cut", text.slice(0, -9)],
    ["cut", ""],
    ["foreign", "%PDF-1.7"],
    ["foreign", '{"name":"another app"}'],
    ["foreign", "null"],
    ["newer", '{"format":"gunbegun-records","v":2}'],
    ["damaged", Buffer.from(text).toString("latin1")],
    ["damaged", text.replace('"records"', '"notes"')],
  ])("is told apart as %s", (problem, spoiled) => {
    expect(readFile(spoiled)).toBe(problem);
  });
});
