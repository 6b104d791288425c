import fc from "fast-check";
import { expect, test } from "vitest";
import * as z from "zod/mini";

import { daysFrom } from "./days";
import {
  addTask,
  moveTask,
  patchTask,
  plannedDays,
  putTask,
  removeTask,
  reorderTask,
  tasksOn,
  type Plan,
} from "./plan";
import { repeatOf, repeatSchema } from "./repeat";
import { fromNowOn, repeatTask, setRoutine } from "./routine";
import { newTask, taskSchema, type Task } from "./task";

const DAYS = daysFrom("2026-12-27", 10);
const KINDS = [
  "add",
  "routine",
  "tick",
  "delete",
  "undo",
  "move",
  "reorder",
  "repeat",
  "edit",
  "end",
  "restart",
  "clock",
] as const;

const action = fc.record({
  kind: fc.constantFrom(...KINDS),
  pick: fc.nat(99),
  day: fc.constantFrom(...DAYS),
  weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
});

type Action = typeof action extends fc.Arbitrary<infer Value> ? Value : never;

const storedSchema = z.object({ tasks: z.array(taskSchema), repeats: z.array(repeatSchema) });
const shown = (plan: Plan) => DAYS.flatMap((day) => tasksOn(plan, day));
const ids = (tasks: Task[]) => tasks.map(({ id }) => id);
const without = (tasks: Task[], task: Task) => ids(tasks).filter((id) => id !== task.id);

/** Applies one action, and checks what that action promises. */
function act(plan: Plan, { kind, pick, day, weekdays }: Action, today: string, step: number): Plan {
  const stamp = { id: `id${step}`, now: pick };
  const fields = { title: `title${step}`, subject: null, pomodoroTarget: 0 };
  const before = shown(plan);
  const task = before[pick % before.length];
  const from = fromNowOn(task?.date ?? day, today);
  const repeat = task && repeatOf(plan.repeats, task, from);

  function keepingThePast(after: Plan) {
    const past = (tasks: Task[]) => tasks.filter(({ date }) => date < today);
    const ticked = (tasks: Task[]) => ids(tasks.filter(({ done }) => done)).sort();
    expect(past(shown(after))).toEqual(past(before));
    expect(ticked(shown(after))).toEqual(ticked(before));
    return after;
  }

  if (kind === "add") {
    const after = addTask(plan, newTask(fields, day, stamp));
    expect(ids(tasksOn(after, day))).toEqual([...ids(tasksOn(plan, day)), stamp.id]);
    return after;
  }
  if (kind === "routine") {
    return keepingThePast(setRoutine(plan, { ...fields, weekdays }, fromNowOn(day, today), stamp));
  }
  if (kind === "restart") {
    const after = storedSchema.parse(JSON.parse(JSON.stringify(plan)));
    expect(shown(after)).toEqual(before);
    return after;
  }
  if (!task) return plan;
  if (kind === "tick") {
    const after = patchTask(plan, task, ({ done }) => ({ done: !done }));
    expect(shown(after)).toEqual(
      before.map((each) => (each === task ? { ...task, done: !task.done } : each)),
    );
    return after;
  }
  if (kind === "delete") {
    const after = removeTask(plan, task);
    expect(ids(shown(after))).toEqual(without(before, task));
    return after;
  }
  if (kind === "undo") {
    const after = putTask(removeTask(plan, task), task);
    expect(shown(after)).toEqual(before);
    return after;
  }
  if (kind === "move") {
    const after = moveTask(plan, task, day);
    expect(ids(tasksOn(after, day))).toContain(task.id);
    expect(without(shown(after), task)).toEqual(without(before, task));
    return after;
  }
  if (kind === "reorder") {
    const position = step % tasksOn(plan, task.date).length;
    const after = reorderTask(plan, task, position);
    expect(tasksOn(after, task.date)[position]?.id).toBe(task.id);
    expect(without(shown(after), task)).toEqual(without(before, task));
    return after;
  }
  if (kind === "repeat" && !repeat) {
    const after = keepingThePast(repeatTask(plan, task, weekdays, today, stamp));
    expect(ids(tasksOn(after, task.date))).toEqual(ids(tasksOn(plan, task.date)));
    return after;
  }
  if ((kind === "edit" || kind === "end") && repeat) {
    const routine = { ...fields, weekdays: kind === "end" ? [] : weekdays };
    return keepingThePast(setRoutine(plan, routine, from, { ...stamp, id: repeat.id }));
  }
  return plan;
}

test("no run of actions, restarts and clock changes loses or doubles a task", () => {
  const run = fc.property(fc.array(action, { maxLength: 40, size: "max" }), (actions) => {
    let plan: Plan = { tasks: [], repeats: [] };
    let today = "2026-12-29";
    for (const [step, each] of actions.entries()) {
      if (each.kind === "clock") today = each.day;
      else plan = act(plan, each, today, step);
      const tasks = shown(plan);
      expect(new Set(ids(tasks)).size).toBe(tasks.length);
      expect(plannedDays(plan, DAYS)).toEqual([...new Set(tasks.map(({ date }) => date))]);
    }
  });
  fc.assert(run, { seed: 2027, numRuns: 100 });
});
