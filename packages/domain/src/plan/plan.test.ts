import { expect, test } from "vitest";

import {
  addTask,
  findTask,
  leftovers,
  moveTask,
  patchTask,
  putTask,
  removeTask,
  reorderTask,
  suggestTasks,
  tasksOn,
  type Plan,
} from "./plan";
import { newTask, progressOf, questionsOf, type Task } from "./task";

const TODAY = "2027-01-06";

const task = (title: string, change: Partial<Task> = {}): Task => ({
  ...newTask({ title, subject: null, pomodoroTarget: 0 }, TODAY, { id: title, now: 0 }),
  ...change,
});
const planOf = (...tasks: Task[]) => tasks.reduce<Plan>(addTask, { tasks: [], routines: [] });
const titles = (tasks: Task[]) => tasks.map(({ title }) => title);

const [A, B, C, D] = [task("A"), task("B"), task("C"), task("D")];

test("with B ticked and D dragged above C, the order is A, B, D, C", () => {
  const ticked = patchTask(planOf(A, B, C, D), B, () => ({ done: true }));
  expect(titles(tasksOn(reorderTask(ticked, D, 2), TODAY))).toEqual(["A", "B", "D", "C"]);
});

test("a position past either end means that end", () => {
  expect(titles(tasksOn(reorderTask(planOf(A, B, C), B, -1), TODAY))).toEqual(["B", "A", "C"]);
  expect(titles(tasksOn(reorderTask(planOf(A, B, C), B, 9), TODAY))).toEqual(["A", "C", "B"]);
});

test("undoing a deletion puts the task back in its place", () => {
  const plan = planOf(C, B, A);
  const deleted = findTask(plan, B)!;
  expect(tasksOn(putTask(removeTask(plan, B), deleted), TODAY)).toEqual(tasksOn(plan, TODAY));
});

test("a task that has gone is not brought back by a late change", () => {
  const plan = removeTask(planOf(A), A);
  expect(patchTask(plan, A, () => ({ done: true })).tasks).toEqual([]);
  expect(moveTask(plan, A, "2027-01-07").tasks).toEqual([]);
  expect(reorderTask(plan, A, 0).tasks).toEqual([]);
});

test("a moved task ends its new day's list, keeps its rounds, and is open again", () => {
  const old = task("old", { date: "2026-12-31", pomodoroDone: 2, letGo: true });
  const plan = moveTask(planOf(old, A), old, TODAY);
  expect(tasksOn(plan, "2026-12-31")).toEqual([]);
  expect(tasksOn(plan, TODAY)).toMatchObject([A, { id: "old", pomodoroDone: 2, letGo: undefined }]);
});

const TOMORROW = "2027-01-07";
const BEGUN = task("40 paragraf", {
  questionTarget: 40,
  solved: { count: 28, wrong: 3 },
  pomodoroDone: 1,
});
const CARRIED = { id: BEGUN.id, date: TOMORROW };
const questionsByDay = (plan: Plan) =>
  [TODAY, TOMORROW].map((day) => tasksOn(plan, day).map(questionsOf));

test("a task that is carried over leaves its questions on their day, and keeps the rest to do", () => {
  const plan = moveTask(planOf(BEGUN), BEGUN, TOMORROW);
  expect(questionsByDay(plan)).toEqual([[28], [0]]);
  expect(tasksOn(plan, TODAY)).toMatchObject([{ solved: BEGUN.solved, pomodoroDone: 0 }]);
  expect(leftovers(plan, TOMORROW)).toEqual([]);
  expect(questionsByDay(patchTask(plan, CARRIED, () => ({ done: true })))).toEqual([[28], [12]]);
});

test("the day that a task has left has the same percentage, with or without its questions", () => {
  const percentAfterMoving = (moved: Task, ...others: Task[]) =>
    progressOf(tasksOn(moveTask(planOf(moved, ...others), moved, TOMORROW), TODAY))?.percent;
  for (const moved of [BEGUN, { ...BEGUN, solved: undefined }]) {
    expect(percentAfterMoving(moved, { ...A, done: true })).toBe(100);
    expect(percentAfterMoving(moved, { ...A, done: true }, { ...B, letGo: true })).toBe(50);
    expect(percentAfterMoving(moved)).toBeUndefined();
  }
});

test.for([40, 28, 20, undefined])("moving back is exact with a target of %s", (questionTarget) => {
  const plan = planOf(A, { ...BEGUN, questionTarget }, B);
  const back = moveTask(moveTask(plan, BEGUN, TOMORROW), CARRIED, TODAY);
  expect(tasksOn(back, TODAY)).toEqual(tasksOn(plan, TODAY));
  expect(tasksOn(back, TOMORROW)).toEqual([]);
});

test("questions of the second day stay there when the task moves back", () => {
  const moved = moveTask(planOf(BEGUN), BEGUN, TOMORROW);
  const plan = moveTask(
    patchTask(moved, CARRIED, () => ({ solved: { count: 5 } })),
    CARRIED,
    TODAY,
  );
  expect(questionsByDay(plan)).toEqual([[28], [5]]);
  expect(findTask(plan, BEGUN)?.questionTarget).toBe(35);
});

test("a record that was ticked is neither taken back nor overwritten", () => {
  const moved = moveTask(planOf(BEGUN), BEGUN, TOMORROW);
  const ticked = patchTask(moved, tasksOn(moved, TODAY)[0]!, () => ({ done: true }));
  const back = patchTask(moveTask(ticked, CARRIED, TODAY), BEGUN, () => ({ solved: { count: 5 } }));
  expect(questionsByDay(moveTask(back, BEGUN, TOMORROW))).toEqual([[28, 5], [0]]);
});

test("a new date for a ticked task is a correction, and moves its questions too", () => {
  const plan = moveTask(planOf({ ...BEGUN, done: true }), BEGUN, TOMORROW);
  expect(questionsByDay(plan)).toEqual([[], [28]]);
});

test("only the past week's open, one-off tasks are offered again, latest first", () => {
  const plan = planOf(
    task("too old", { date: "2026-12-29" }),
    task("a week ago", { date: "2026-12-30" }),
    task("yesterday", { date: "2027-01-05" }),
    task("done", { date: "2027-01-05", done: true }),
    task("let go", { date: "2027-01-05", letGo: true }),
    task("routine", { date: "2027-01-05", routineId: "r" }),
    task("step", { date: "2027-01-05", quoteId: 1 }),
    task("today"),
  );
  expect(titles(leftovers(plan, TODAY))).toEqual(["yesterday", "a week ago"]);
});

const RECENT = [
  task("İngilizce kelime", { createdAt: "2027-01-01" }),
  task("Işık konusu", { createdAt: "2027-01-02" }),
  task("ingilizce kelime", { createdAt: "2027-01-03" }),
  task("Küçük adım", { createdAt: "2027-01-04", quoteId: 1 }),
];

test.for([
  ["", ["ingilizce kelime", "Işık konusu"]],
  ["İNG", ["ingilizce kelime"]],
  [" isik  kon", ["Işık konusu"]],
  ["ışık konusu", []],
] as const)("typing %j suggests %j", ([typed, suggested]) => {
  expect(titles(suggestTasks(RECENT, typed, 5))).toEqual(suggested);
});

test("no more suggestions come than were asked for", () => {
  expect(titles(suggestTasks(RECENT, "", 1))).toEqual(["ingilizce kelime"]);
});
