import fc from "fast-check";
import { expect, test } from "vitest";

import { daysFrom, weekdayOf, WEEKDAYS } from "../days";

import {
  addTask,
  findTask,
  patchTask,
  plannedDays,
  removeTask,
  revertChange,
  tasksOn,
  type Plan,
} from "./plan";
import { endBeforeExam, fromNowOn, hasEnded, newRoutine, restsAhead } from "./routine";
import {
  addRest,
  addRoutine,
  cancelRest,
  changeRoutine,
  endFrom,
  followExam,
  makeRoutineOf,
  type RoutineChange,
} from "./routine-edits";
import { newTask, type Task } from "./task";

/** A day of January 2027, whose 6th is a Wednesday. */
const jan = (day: number) => `2027-01-${String(day).padStart(2, "0")}`;
const JANUARY = daysFrom(jan(1), 31);
const EMPTY: Plan = { tasks: [], routines: [] };
const STAMP = { id: "r", now: 0 };
const FIELDS = { title: "Paragraf", subject: "Türkçe", pomodoroTarget: 1, questionTarget: 40 };
const NO_END = { lastDay: null, followsExam: false };

const routineOf = (weekdays: readonly number[], end: object = NO_END) =>
  addRoutine(EMPTY, newRoutine(FIELDS, { ...NO_END, ...end, from: jan(6), weekdays }, STAMP));
const on = (day: number) => ({ id: `r:${jan(day)}`, date: jan(day) });
const from = (plan: Plan, day: number, change: RoutineChange) =>
  changeRoutine(plan, on(day), jan(day), change);
const only = (plan: Plan, day: number, patch: Partial<Task>) =>
  patchTask(plan, on(day), () => patch);
const days = (plan: Plan) => plannedDays(plan, JANUARY).map((day) => Number(day.slice(8)));
const titles = (plan: Plan) =>
  JANUARY.flatMap((day) => tasksOn(plan, day)).map(({ title }) => title);

const WEDNESDAYS = routineOf([3]);

test("a routine appears on its weekdays from its first day, and stores no task", () => {
  expect(days(routineOf([1, 3]))).toEqual([6, 11, 13, 18, 20, 25, 27]);
  expect(tasksOn(WEDNESDAYS, jan(13))).toMatchObject([FIELDS]);
  expect(WEDNESDAYS.tasks).toEqual([]);
});

test("from now on never reaches back before today", () => {
  expect(fromNowOn(jan(4), jan(6))).toBe(jan(6));
  expect(fromNowOn(jan(8), jan(6))).toBe(jan(8));
});

test("an end stays through an earlier change of the title", () => {
  const ended = from(routineOf([1, 3]), 25, { end: endFrom(jan(25)) });
  const plan = from(ended, 20, { fields: { title: "Problem" } });
  expect(days(plan)).toEqual([6, 11, 13, 18, 20]);
  expect(titles(plan).at(-1)).toBe("Problem");
});

test("a day changed by itself stays through a new weekday, and takes other fields", () => {
  const changed = only(WEDNESDAYS, 27, { title: "Deneme" });
  const plan = from(changed, 20, { weekdays: [3, 5], fields: { title: "X", questionTarget: 20 } });
  expect(days(plan)).toEqual([6, 13, 20, 22, 27, 29]);
  expect(findTask(plan, on(27))).toMatchObject({ title: "Deneme", questionTarget: 20 });
});

test("a later change stays through an earlier one", () => {
  const later = from(WEDNESDAYS, 27, { fields: { title: "Later" }, weekdays: [3, 4] });
  const plan = from(later, 20, { fields: { title: "Earlier" }, weekdays: [3, 5] });
  expect(days(plan)).toEqual([6, 13, 20, 22, 27, 28, 29]);
  expect(titles(plan).slice(1).join()).toBe("Paragraf,Earlier,Earlier,Later,Later,Later");
});

test("finished work keeps its subject, and so does work that is begun", () => {
  const worked = only(only(WEDNESDAYS, 6, { done: true, extraMinutes: 60 }), 13, {
    solved: { count: 9 },
  });
  const plan = from(worked, 6, { fields: { subject: "Fizik", title: "Optik" } });
  expect(findTask(plan, on(6))).toEqual(findTask(worked, on(6)));
  expect(findTask(plan, on(13))).toMatchObject({ subject: "Türkçe", title: "Optik" });
  expect(findTask(plan, on(20))).toMatchObject({ subject: "Fizik" });
});

test("a deleted day stays deleted through a later edit", () => {
  expect(days(from(removeTask(WEDNESDAYS, on(20)), 13, { fields: { title: "X" } }))).toEqual([
    6, 13, 27,
  ]);
});

test("ending a routine keeps its work, and can be undone after other changes", () => {
  const worked = only(only(only(WEDNESDAYS, 6, { done: true }), 13, { pomodoroDone: 1 }), 20, {
    order: 3,
  });
  const ended = from(worked, 6, { end: endFrom(jan(6)) });
  expect(days(ended)).toEqual([6, 13]);
  const undone = revertChange(worked, ended, only(ended, 13, { done: true }));
  expect(days(undone)).toEqual([6, 13, 20, 27]);
  expect([13, 20].map((day) => findTask(undone, on(day)))).toMatchObject([
    { done: true },
    { order: 3 },
  ]);
});

test.for([[[3, 5]], [[5]]])(
  "a task given the weekdays %j leads to its one routine",
  ([weekdays]) => {
    const task = { ...newTask(FIELDS, jan(6), { id: "t", now: 0 }), done: true };
    const schedule = { ...NO_END, from: jan(6), weekdays: weekdays! };
    const begun = makeRoutineOf(addTask(EMPTY, task), task, schedule, STAMP);
    const plan = changeRoutine(begun, task, jan(6), { weekdays: [5, 7] });
    expect(tasksOn(plan, jan(6))).toMatchObject([{ id: "t", done: true }]);
    expect([8, 10].map((day) => tasksOn(plan, jan(day)).length)).toEqual([1, 1]);
  },
);

test("a day of an ended routine that begins a new one is listed once, and can be deleted", () => {
  const work = { done: true, solved: { count: 35 } };
  const ended = only(routineOf([3], { lastDay: jan(6) }), 6, work);
  const schedule = { ...NO_END, from: jan(7), weekdays: [5] };
  const plan = makeRoutineOf(ended, on(6), schedule, { id: "new", now: 0 });
  expect(tasksOn(plan, jan(6))).toMatchObject([work]);
  expect(days(removeTask(plan, on(6)))).toEqual([8, 15, 22, 29]);
  const storedEarlier = only(ended, 6, { routineId: "new" });
  expect(tasksOn(storedEarlier, jan(6))).toMatchObject([work]);
});

test("a new routine ends before the exam and follows its date, but never in the past", () => {
  const plan = routineOf([3], endBeforeExam(jan(20), jan(6)));
  expect(days(plan)).toEqual([6, 13]);
  expect(days(followExam(plan, jan(28), jan(10)))).toEqual([6, 13, 20, 27]);
  expect(days(followExam(plan, jan(8), jan(15)))).toEqual([6, 13]);
  expect(followExam(plan, "2028-06-17", jan(25))).toEqual(plan);
  expect(followExam(WEDNESDAYS, jan(8), jan(6))).toEqual(WEDNESDAYS);
});

test("a routine begun after the exam runs until the next one", () => {
  const plan = routineOf([3], endBeforeExam(jan(2), jan(6)));
  expect(days(followExam(plan, jan(2), jan(10)))).toEqual([6, 13, 20, 27]);
  expect(days(followExam(plan, jan(21), jan(10)))).toEqual([6, 13, 20]);
});

test("a holiday rests the routines, and calling it off leaves the rested days so", () => {
  const rest = { from: jan(10), until: jan(24) };
  const plan = addRest(only(WEDNESDAYS, 20, { order: 2 }), rest);
  expect(days(plan)).toEqual([6, 27]);
  expect(restsAhead(plan.routines, jan(24))).toEqual([rest]);
  const resumed = cancelRest(plan, rest, jan(15));
  expect(days(resumed)).toEqual([6, 20, 27]);
  expect(restsAhead(resumed.routines, jan(15))).toEqual([]);
});

const edit = fc.record({
  kind: fc.constantFrom("ahead", "ahead", "weekday", "alone", "tick", "delete", "end"),
  pick: fc.nat(99),
  field: fc.constantFrom("title", "subject", "pomodoroTarget", "questionTarget"),
  weekday: fc.constantFrom(...WEEKDAYS),
});

test("any order of edits changes only the fields and the days that were named", () => {
  const shown = (plan: Plan) => JANUARY.flatMap((day) => tasksOn(plan, day));
  const run = fc.property(fc.array(edit, { maxLength: 12, size: "max" }), (edits) => {
    let plan = routineOf([1, 3, 5]);
    /** The fields that a day was given by itself. */
    const own = new Set<string>();
    for (const [step, { kind, pick, field, weekday }] of edits.entries()) {
      const before = shown(plan);
      const task = before[pick % before.length];
      if (!task || hasEnded(plan.routines[0]!, task.date)) continue;
      const day = Number(task.date.slice(8));
      const fields = { [field]: field.endsWith("Target") ? step + 100 : `value ${step}` };
      const { weekdays } = plan.routines[0]!.versions.findLast((each) => each.from <= task.date)!;
      const toggled = WEEKDAYS.filter((each) => weekdays.includes(each) !== (each === weekday));
      plan = {
        ahead: () => from(plan, day, { fields }),
        weekday: () => from(plan, day, { weekdays: toggled }),
        alone: () => only(plan, day, fields),
        tick: () => only(plan, day, { done: true }),
        delete: () => removeTask(plan, task),
        end: () => from(plan, day, { end: endFrom(task.date) }),
      }[kind]();

      const isNamed = (date: string) =>
        ["alone", "tick", "delete"].includes(kind)
          ? date === task.date
          : date >= task.date && (kind !== "weekday" || weekdayOf(date) === weekday);
      const after = shown(plan);
      const unnamed = (tasks: Task[]) => tasks.filter(({ date }) => !isNamed(date));
      expect(unnamed(after)).toEqual(unnamed(before));
      if (kind === "alone") own.add(task.date + field);
      if (kind === "end") expect(after.length).toBeLessThanOrEqual(before.length);
      if (kind === "ahead") expect(after).toHaveLength(before.length);
      if (kind === "ahead" && !task.done) expect(findTask(plan, task)).toMatchObject(fields);
      if (!["ahead", "weekday", "end"].includes(kind)) continue;
      if (kind === "ahead" && !task.done) own.delete(task.date + field);
      for (const old of before) {
        const now = after.find(({ id }) => id === old.id);
        const isKept = old.done || (kind === "ahead" && own.has(old.date + field));
        if (isKept || (now && kind !== "ahead")) expect(now).toEqual(old);
        else if (now) expect({ ...now, ...fields }).toEqual({ ...old, ...fields });
      }
    }
  });
  fc.assert(run, { seed: 2027, numRuns: 60 });
});
