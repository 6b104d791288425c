import fc from "fast-check";
import { expect, test } from "vitest";
import * as z from "zod/mini";

import { daysFrom } from "../days";

import {
  addTask,
  findTask,
  moveTask,
  patchTask,
  plannedDays,
  putTask,
  removeTask,
  reorderTask,
  tasksOn,
  type Plan,
} from "./plan";
import { fromNowOn, routineSchema, versionOn } from "./routine";
import { changeRoutine, endFrom, makeRoutineOf } from "./routine-edits";
import { newTask, taskSchema, type Task } from "./task";

const DAYS = daysFrom("2026-12-27", 10);
const storedSchema = z.object({ tasks: z.array(taskSchema), routines: z.array(routineSchema) });

/** What an action works with; `task` is one that the plan shows. */
type Scene = {
  plan: Plan;
  today: string;
  day: string;
  weekdays: number[];
  step: number;
  task: Task;
};

const shown = (plan: Plan) => DAYS.flatMap((day) => tasksOn(plan, day));
const ids = (tasks: Task[]) => tasks.map(({ id }) => id);
const others = (plan: Plan, task: Task) => ids(shown(plan)).filter((id) => id !== task.id);
const stampOf = (step: number) => ({ id: `id${step}`, now: (step * 7) % 11 });
const fieldsOf = (step: number) => ({ title: `title${step}`, subject: null, pomodoroTarget: 0 });

function keepingThePast({ plan, today }: Scene, after: Plan): Plan {
  const past = (each: Plan) =>
    shown(each)
      .filter(({ date }) => date < today)
      .map((task) => ({ ...task, routineId: undefined }));
  const ticked = (each: Plan) => ids(shown(each).filter(({ done }) => done)).sort();
  expect(past(after)).toEqual(past(plan));
  expect(ticked(after)).toEqual(ticked(plan));
  return after;
}

/** Changes the routine of the scene's task from now on, or makes one of it. */
function reroutine(scene: Scene): Plan {
  const { plan, today, weekdays, step, task } = scene;
  const from = fromNowOn(task.date, today);
  const routine = plan.routines.find(({ id }) => id === task.routineId);
  if (routine && versionOn(routine, from)) {
    const change =
      weekdays.length > 0 ? { fields: fieldsOf(step), weekdays } : { end: endFrom(from) };
    return keepingThePast(scene, changeRoutine(plan, task, from, change));
  }
  if (weekdays.length === 0) return plan;
  const schedule = { from, weekdays, lastDay: null, followsExam: false };
  const after = keepingThePast(scene, makeRoutineOf(plan, task, schedule, stampOf(step)));
  expect(ids(tasksOn(after, task.date))).toEqual(ids(tasksOn(plan, task.date)));
  return after;
}

/** Each action checks what it promises, and returns the new plan. */
const ACTIONS: Record<string, (scene: Scene) => Plan> = {
  add({ plan, day, step }) {
    const after = addTask(plan, newTask(fieldsOf(step), day, stampOf(step)));
    expect(ids(tasksOn(after, day))).toEqual([...ids(tasksOn(plan, day)), stampOf(step).id]);
    return after;
  },
  tick({ plan, task }) {
    const after = patchTask(plan, task, ({ done }) => ({ done: !done }));
    expect(findTask(after, task)?.done).toBe(!task.done);
    expect(ids(shown(after))).toEqual(ids(shown(plan)));
    return after;
  },
  delete({ plan, task }) {
    const after = removeTask(plan, task);
    expect(ids(shown(after))).toEqual(others(plan, task));
    return after;
  },
  deleteAndUndo({ plan, task }) {
    const after = putTask(removeTask(plan, task), task);
    expect(shown(after)).toEqual(shown(plan));
    return after;
  },
  move({ plan, task, day }) {
    const after = moveTask(plan, task, day);
    expect(ids(tasksOn(after, day))).toContain(task.id);
    expect(others(after, task)).toEqual(others(plan, task));
    return after;
  },
  reorder({ plan, task, step }) {
    const position = step % tasksOn(plan, task.date).length;
    const after = reorderTask(plan, task, position);
    expect(tasksOn(after, task.date)[position]?.id).toBe(task.id);
    expect(others(after, task)).toEqual(others(plan, task));
    return after;
  },
  routine: reroutine,
  endRoutine: (scene) => reroutine({ ...scene, weekdays: [] }),
  restart({ plan }) {
    const after = storedSchema.parse(JSON.parse(JSON.stringify(plan)));
    expect(shown(after)).toEqual(shown(plan));
    return after;
  },
};

const action = fc.record({
  kind: fc.constantFrom(...Object.keys(ACTIONS)),
  pick: fc.nat(99),
  day: fc.constantFrom(...DAYS),
  // The clock jumps either way between any two actions.
  today: fc.constantFrom(...DAYS),
  weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
});

test("no run of actions, restarts and clock changes loses or doubles a task", () => {
  const run = fc.property(fc.array(action, { maxLength: 40, size: "max" }), (actions) => {
    let plan: Plan = { tasks: [], routines: [] };
    for (const [step, { kind, pick, ...chosen }] of actions.entries()) {
      const before = shown(plan);
      const task = before[pick % before.length];
      plan = ACTIONS[task ? kind : "add"]!({ ...chosen, plan, step, task: task! });
      const after = shown(plan);
      expect(new Set(ids(after)).size).toBe(after.length);
      expect(plannedDays(plan, DAYS)).toEqual([...new Set(after.map(({ date }) => date))]);
    }
  });
  fc.assert(run, { seed: 2027, numRuns: 50 });
});
