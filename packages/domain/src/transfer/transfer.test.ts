import { describe, expect, test } from "vitest";

import { moveTask } from "../plan/plan";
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
