import { addDays, WEEKDAYS, type Day, type Weekday } from "../days";

import { findTask, patchTask, putTask, removeTask, type Plan } from "./plan";
import {
  dueOn,
  endBeforeExam,
  hasEnded,
  newRoutine,
  type Rest,
  type Routine,
  type RoutineEnd,
  type Schedule,
  type Version,
} from "./routine";
import {
  pickFields,
  TASK_FIELDS,
  type Stamp,
  type Task,
  type TaskFields,
  type TaskRef,
} from "./task";

// Each edit needs a `plan` that holds every stored task from its first day on.

/** Only what the student changed. */
export type RoutineChange = {
  fields?: Partial<TaskFields>;
  weekdays?: readonly Weekday[];
  end?: RoutineEnd;
};

type Field = keyof TaskFields;

const isBegun = (task: Task): boolean =>
  task.pomodoroDone > 0 || task.solved !== undefined || Boolean(task.extraMinutes);

/** A finished task stays as it is, and a begun one keeps the subject that its work counts for. */
const isSettled = (task: Task, field: Field): boolean =>
  task.done || (field === "subject" && isBegun(task));

/** What becomes of a stored day of a routine. Whatever the student gave to that day itself stays. */
function follow(task: Task, before: Version | undefined, after: Version | undefined): Task[] {
  if (!before) return [task];
  const isRoutines = (field: Field) => task[field] === before[field] && !isSettled(task, field);
  if (!after) return TASK_FIELDS.every(isRoutines) ? [] : [task];
  return [
    { ...task, ...pickFields(after, (field) => isRoutines(field) && after[field] !== task[field]) },
  ];
}

function revise(plan: Plan, from: Day, change: (routine: Routine) => Routine): Plan {
  const pairs = new Map(plan.routines.map((each) => [each.id, [each, change(each)] as const]));
  const tasks = plan.tasks.flatMap((task) => {
    const [before, after] = pairs.get(task.routineId ?? "") ?? [];
    if (!before || !after || before === after || task.date < from) return [task];
    return follow(task, dueOn(before, task.date), dueOn(after, task.date));
  });
  return { tasks, routines: [...pairs.values()].map(([, after]) => after) };
}

/** Each changed field and weekday holds from `from` until a later version changes it by itself. */
function changeVersions(versions: Version[], from: Day, change: RoutineChange): Version[] {
  const current = versions.findLast((version) => version.from <= from);
  if (!current) return versions;
  const { fields = {}, weekdays = current.weekdays } = change;
  const ahead = [{ ...current, from }, ...versions.filter((version) => version.from > from)];
  const changed = ahead.map((version, index) => {
    const holds = (read: (each: Version) => unknown) =>
      ahead.slice(0, index + 1).every((each) => read(each) === read(current));
    return {
      ...version,
      ...pickFields(fields, (field) => field in fields && holds((each) => each[field])),
      weekdays: WEEKDAYS.filter((day) =>
        (holds((each) => each.weekdays.includes(day)) ? weekdays : version.weekdays).includes(day),
      ),
    };
  });
  return [...versions.filter((version) => version.from < from), ...changed];
}

export const addRoutine = (plan: Plan, routine: Routine): Plan => ({
  ...plan,
  routines: [...plan.routines, routine],
});

/**
 * Changes the routine of a task from `from` on. Its end, its later changes, a day that was changed
 * by itself and finished work all stay.
 */
export function changeRoutine(plan: Plan, ref: TaskRef, from: Day, change: RoutineChange): Plan {
  const id = findTask(plan, ref)?.routineId;
  if (!plan.routines.some((routine) => routine.id === id && !hasEnded(routine, from))) return plan;
  const revised = revise(plan, from, (routine) =>
    routine.id === id
      ? { ...routine, ...change.end, versions: changeVersions(routine.versions, from, change) }
      : routine,
  );
  // The task that the change was typed on takes it, whatever that day had been given before.
  const { fields = {} } = change;
  const isStored = revised.tasks.some((task) => task.id === ref.id);
  if (!isStored || ref.date < from) return revised;
  return patchTask(revised, ref, (task) =>
    pickFields(fields, (field) => field in fields && !isSettled(task, field)),
  );
}

/** The end that makes `day` a routine's first day without it. */
export const endFrom = (day: Day): RoutineEnd => ({
  lastDay: addDays(day, -1),
  followsExam: false,
});

/** Begins a routine from a task, which keeps its place and its work, and leads to the routine. */
export function makeRoutineOf(plan: Plan, ref: TaskRef, schedule: Schedule, stamp: Stamp): Plan {
  const task = findTask(plan, ref);
  if (!task) return plan;
  // A routine that the task came from must not fill its day again.
  const begun = addRoutine(removeTask(plan, ref), newRoutine(task, schedule, stamp));
  return putTask(begun, { ...task, routineId: stamp.id });
}

/** The last day that a routine takes from the exam. One that is over stays over, and past days stay. */
function lastDayFor(routine: Routine, examDay: Day, today: Day): Day | null {
  const yesterday = addDays(today, -1);
  if (!routine.followsExam || hasEnded(routine, yesterday)) return routine.lastDay;
  const { lastDay } = endBeforeExam(examDay, routine.versions[0]?.from ?? today);
  return lastDay !== null && lastDay < yesterday ? yesterday : lastDay;
}

export const lagsBehindExam = (routine: Routine, examDay: Day, today: Day): boolean =>
  lastDayFor(routine, examDay, today) !== routine.lastDay;

export const followExam = (plan: Plan, examDay: Day, today: Day): Plan =>
  revise(plan, today, (routine) =>
    lagsBehindExam(routine, examDay, today)
      ? { ...routine, lastDay: lastDayFor(routine, examDay, today) }
      : routine,
  );

/** Rests the routines that there are now. One that is made for the holiday itself runs in it. */
export const addRest = (plan: Plan, rest: Rest): Plan =>
  revise(plan, rest.from, (routine) =>
    hasEnded(routine, rest.from) ? routine : { ...routine, rests: [...routine.rests, rest] },
  );

/** Calls a holiday off from today on. The days that were rested stay so. */
export function cancelRest(plan: Plan, { from, until }: Rest, today: Day): Plan {
  const rested = from < today ? [{ from, until: addDays(today, -1) }] : [];
  return revise(plan, today, (routine) => ({
    ...routine,
    rests: routine.rests.flatMap((rest) =>
      rest.from === from && rest.until === until ? rested : [rest],
    ),
  }));
}
