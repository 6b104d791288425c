import type { Day, Weekday } from "@gunbegun/domain/days";
import {
  addTask,
  moveTask,
  patchTask,
  putTask,
  removeTask,
  reorderTask,
  tasksOn,
  type Plan,
  type TaskPatch,
} from "@gunbegun/domain/plan/plan";
import { repeatTask, setRoutine, type Routine } from "@gunbegun/domain/plan/routine";
import type { Task, TaskRef } from "@gunbegun/domain/plan/task";
import type { Quote } from "@gunbegun/domain/quote/quote";
import { findStep, stepTask } from "@gunbegun/domain/quote/step";

import { stamp } from "@/services/stamp";

import { changeStudy, inTurn, rewriteStudy, taskShelf } from "./study-store";
import { timerShelf } from "./timer-store";

// Each action resolves to `false` when the plan could not be read; a form then stays open.

export const planTask = (task: Task) => changeStudy([task.date], (plan) => addTask(plan, task));

export const editTasks = (refs: readonly TaskRef[], patch: TaskPatch) =>
  changeStudy(
    refs.map((ref) => ref.date),
    (study) => refs.reduce<Plan>((plan, ref) => patchTask(plan, ref, () => patch), study),
  );

export const editTask = (ref: TaskRef, patch: TaskPatch) => editTasks([ref], patch);

/** The one way in which any screen ticks a task, or takes its tick back. */
export const tickTask = (ref: TaskRef, done = true) => editTask(ref, { done });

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

/** Begins a routine, or changes the one with `id` from that day on. No weekdays ends it. */
export const saveRoutine = (routine: Routine, from: Day, id?: string) =>
  inTurn(async () => {
    const months = await taskShelf.parts();
    if (!months) return false;
    const later = months.map((month) => `${month}-01`).filter((day) => day > from);
    const at = stamp();
    return rewriteStudy([from, ...later], (plan) =>
      setRoutine(plan, routine, from, { ...at, id: id ?? at.id }),
    );
  });

export const makeRoutine = (ref: TaskRef, weekdays: Weekday[], today: Day) =>
  changeStudy([ref.date], (plan) => repeatTask(plan, ref, weekdays, today, stamp()));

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
