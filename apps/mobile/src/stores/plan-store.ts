import type { Day } from "@gunbegun/domain/days";
import {
  addTask,
  moveTask,
  patchTask,
  putTask,
  removeTask,
  reorderTask,
  revertChange,
  tasksOn,
  type Plan,
  type TaskPatch,
} from "@gunbegun/domain/plan/plan";
import { addProgramme, daysOf, type Entry, type Placing } from "@gunbegun/domain/plan/programme";
import type { Rest, Routine, Schedule } from "@gunbegun/domain/plan/routine";
import {
  addRest,
  addRoutine,
  cancelRest,
  changeRoutine,
  followExam,
  makeRoutineOf,
  type RoutineChange,
} from "@gunbegun/domain/plan/routine-edits";
import { isAllDone, type Task, type TaskRef } from "@gunbegun/domain/plan/task";
import type { Quote } from "@gunbegun/domain/quote/quote";
import { findStep, stepTask } from "@gunbegun/domain/quote/step";
import * as z from "zod/mini";

import { haptics } from "@/services/haptics";
import { stamp } from "@/services/stamp";

import { createShelf } from "./shelf";
import { changeStudy, inTurn, rewriteStudy, taskShelf } from "./study-store";
import { timerShelf } from "./timer-store";

export const starterWeekShelf = createShelf({
  name: "starter-week",
  schema: z.object({ isDeclined: z.boolean() }),
  empty: { isDeclined: false },
});

// Each action resolves to `false` or `null` when the plan could not be read; a form then stays open.

export const planTask = (task: Task) => changeStudy([task.date], (plan) => addTask(plan, task));

export const editTasks = (refs: readonly TaskRef[], patch: TaskPatch) =>
  changeStudy(
    refs.map((ref) => ref.date),
    (study) => refs.reduce<Plan>((plan, ref) => patchTask(plan, ref, () => patch), study),
  );

export const editTask = (ref: TaskRef, patch: TaskPatch) => editTasks([ref], patch);

/** The one way in which any screen ticks a task, or takes its tick back. */
export const tickTask = (ref: TaskRef, done = true) =>
  changeStudy([ref.date], (plan) => {
    const ticked = patchTask(plan, ref, () => ({ done }));
    if (done && isAllDone(tasksOn(ticked, ref.date))) haptics.success();
    return ticked;
  });

export const deleteTask = (ref: TaskRef) =>
  changeStudy([ref.date], (plan) => removeTask(plan, ref));

export const restoreTask = (task: Task) => changeStudy([task.date], (plan) => putTask(plan, task));

export const placeTask = (ref: TaskRef, position: number) =>
  changeStudy([ref.date], (plan) => reorderTask(plan, ref, position));

/** The timer follows its task, so that a round still counts for a task that has moved. */
export const rescheduleTasks = (refs: readonly TaskRef[], date: Day) =>
  inTurn(async () => {
    const timer = await timerShelf.load();
    if (!timer) return false;
    return rewriteStudy([date, ...refs.map((ref) => ref.date)], (study) => {
      const linked = refs.find(({ id }) => id === timer.task?.id);
      if (linked) timerShelf.set({ ...timer, task: { id: linked.id, date } });
      return refs.reduce<Plan>((plan, ref) => moveTask(plan, ref, date), study);
    });
  });

type Undo = () => Promise<boolean>;

/** Resolves to what undoes the change. Call `inTurn`. */
async function rewritePlan(days: readonly Day[], change: (plan: Plan) => Plan) {
  let undo: Undo | undefined;
  await rewriteStudy(days, (before) => {
    const after = change(before);
    undo = () => changeStudy(days, (now) => revertChange(before, after, now));
    return after;
  });
  return undo ?? null;
}

/** A change of routines reaches every stored task from its first day on. */
const changeFrom = (from: Day, change: (plan: Plan) => Plan, alsoOn: Day = from) =>
  inTurn(async () => {
    const firstDays = (await taskShelf.parts())?.map((month) => `${month}-01`);
    if (!firstDays) return null;
    return rewritePlan([alsoOn, from, ...firstDays.filter((day) => day > from)], change);
  });

export const planRoutine = (routine: Routine) =>
  changeStudy([], (plan) => addRoutine(plan, routine));

export const makeRoutine = (ref: TaskRef, schedule: Schedule) =>
  changeStudy([ref.date], (plan) => makeRoutineOf(plan, ref, schedule, stamp()));

export const editRoutine = (ref: TaskRef, from: Day, change: RoutineChange) =>
  changeFrom(from, (plan) => changeRoutine(plan, ref, from, change), ref.date);

export const moveEndsToExam = (examDay: Day, today: Day) =>
  changeFrom(today, (plan) => followExam(plan, examDay, today));

export const restRoutines = (rest: Rest) => changeFrom(rest.from, (plan) => addRest(plan, rest));

export const endRest = (rest: Rest, today: Day) =>
  changeFrom(today, (plan) => cancelRest(plan, rest, today));

export const planProgramme = (entries: readonly Entry[], placing: Placing) =>
  inTurn(() =>
    rewritePlan(
      entries.flatMap((entry) => daysOf(entry, placing)),
      (plan) => addProgramme(plan, entries, placing, stamp),
    ),
  );

/** Adds a quote's step to a day, once, and resolves to its task. */
export async function planStep(quote: Quote, day: Day): Promise<Task | undefined> {
  let task: Task | undefined;
  await changeStudy([day], (plan) => {
    const planned = findStep(tasksOn(plan, day), quote);
    task = planned ?? stepTask(quote, day, stamp());
    return planned ? plan : addTask(plan, task);
  });
  return task;
}
