import { addDays, type Day } from "../days";
import { cleanLine, fold } from "../text";

import { isLeftBy, rejoinWork, splitWork } from "./left-work";
import { occurrence, type Routine } from "./routine";
import { isOffered, isOpen, type Task, type TaskRef } from "./task";

/** The stored tasks of some months, and every routine. Each change returns a new plan. */
export type Plan = { tasks: readonly Task[]; routines: readonly Routine[] };

export const CARRY_OVER_DAYS = 7;

const inPlanOrder = (a: Task, b: Task): number =>
  a.order - b.order || Date.parse(a.createdAt) - Date.parse(b.createdAt) || (a.id < b.id ? -1 : 1);

/** A day's list: routines first until the student reorders them. Ticking never moves a task. */
export function tasksOn(plan: Plan, day: Day): Task[] {
  const stored = plan.tasks.filter((task) => task.date === day);
  const untouched = plan.routines
    .filter((routine) => !stored.some((task) => task.routineId === routine.id))
    .flatMap((routine) => occurrence(routine, day) ?? [])
    .filter(({ id }) => !stored.some((task) => task.id === id));
  return [...untouched, ...stored].sort(inPlanOrder);
}

/** Those of `days` that have a task: the calendar's dots. */
export function plannedDays(plan: Plan, days: readonly Day[]): Day[] {
  const stored = new Set(plan.tasks.map((task) => task.date));
  return days.filter(
    (day) => stored.has(day) || plan.routines.some((each) => occurrence(each, day)),
  );
}

export const findTask = (plan: Plan, ref: TaskRef): Task | undefined =>
  tasksOn(plan, ref.date).find((task) => task.id === ref.id);

/** Stores a task exactly as it is, which also undoes its removal. */
export const putTask = (plan: Plan, task: Task): Plan => ({
  ...plan,
  tasks: [...plan.tasks.filter(({ id }) => id !== task.id), task],
});

/** Adds a task at the end of its day. */
export function addTask(plan: Plan, task: Task): Plan {
  const order = Math.max(-1, ...tasksOn(plan, task.date).map((other) => other.order)) + 1;
  return putTask(plan, { ...task, order });
}

export type TaskPatch = Partial<Omit<Task, "id" | "date">>;

/** A task that has gone in the meantime is left gone. */
export function patchTask(plan: Plan, ref: TaskRef, patch: (task: Task) => TaskPatch): Plan {
  const task = findTask(plan, ref);
  return task ? putTask(plan, { ...task, ...patch(task) }) : plan;
}

export function removeTask(plan: Plan, ref: TaskRef): Plan {
  const task = findTask(plan, ref);
  if (!task) return plan;
  const skip = (routine: Routine) =>
    routine.id === task.routineId
      ? { ...routine, skipped: [...routine.skipped, task.date] }
      : routine;
  return {
    tasks: plan.tasks.filter(({ id }) => id !== task.id),
    routines: task.routineId ? plan.routines.map(skip) : plan.routines,
  };
}

/**
 * An unfinished task leaves its solved questions on their day, and takes them up again if it comes
 * back. A ticked one moves whole. A day of a routine that is moved becomes a task of its own.
 */
export function moveTask(plan: Plan, ref: TaskRef, date: Day): Plan {
  const task = findTask(plan, ref);
  if (!task || date === ref.date) return plan;
  const { left, rest } = splitWork(task, plan.tasks);
  const without = removeTask(plan, ref);
  const vacated = left ? putTask(without, left) : without;
  const moved = { ...rest, date, routineId: undefined, letGo: undefined };
  const earlier = tasksOn(plan, date).find((other) => isLeftBy(other, task));
  return earlier
    ? putTask(removeTask(vacated, earlier), rejoinWork(moved, earlier))
    : addTask(vacated, moved);
}

/** Puts a task at `position` in its day's list. */
export function reorderTask(plan: Plan, ref: TaskRef, position: number): Plan {
  const task = findTask(plan, ref);
  if (!task) return plan;
  const list = tasksOn(plan, ref.date).filter(({ id }) => id !== ref.id);
  list.splice(Math.max(0, position), 0, task);
  return list.map((each, order) => ({ ...each, order })).reduce(putTask, plan);
}

/** A routine comes round by itself, and each day brings a step of its own. */
export const canCarryOver = (task: Task): boolean =>
  isOpen(task) && !task.routineId && task.quoteId === undefined;

/** The past week's unfinished tasks, to be offered for today. */
export function leftovers(plan: Plan, today: Day): Task[] {
  const first = addDays(today, -CARRY_OVER_DAYS);
  return plan.tasks
    .filter((task) => first <= task.date && task.date < today && canCarryOver(task))
    .sort((a, b) => Date.parse(b.date) - Date.parse(a.date) || inPlanOrder(a, b));
}

/** The latest tasks that the student wrote whose titles hold what has been typed, one per title. */
export function suggestTasks(tasks: readonly Task[], typed: string, count: number): Task[] {
  const wanted = fold(cleanLine(typed));
  const byTitle = new Map<string, Task>();
  for (const task of [...tasks].sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1))) {
    if (byTitle.size === count) break;
    const title = fold(task.title);
    if (!isOffered(task) && title !== wanted && title.includes(wanted) && !byTitle.has(title)) {
      byTitle.set(title, task);
    }
  }
  return [...byTitle.values()];
}

/** Takes back what changed between `before` and `after`, and keeps what has changed in `now` since. */
function revertRecords<T extends { id: string }>(
  before: readonly T[],
  after: readonly T[],
  now: readonly T[],
): T[] {
  const byId = (records: readonly T[]) => new Map(records.map((record) => [record.id, record]));
  const [old, made] = [byId(before), byId(after)];
  const reverted = byId(now);
  for (const id of new Set([...old.keys(), ...made.keys()])) {
    const record = old.get(id);
    if (record === made.get(id) || reverted.get(id) !== made.get(id)) continue;
    if (record) reverted.set(id, record);
    else reverted.delete(id);
  }
  return [...reverted.values()];
}

/** Undoes one change of the plan. A task or a routine that was touched again since is left alone. */
export const revertChange = (before: Plan, after: Plan, now: Plan): Plan => ({
  tasks: revertRecords(before.tasks, after.tasks, now.tasks),
  routines: revertRecords(before.routines, after.routines, now.routines),
});
