import * as z from "zod/mini";

import { addDays, daySchema, weekdayOf, type Day, type Weekday } from "../days";

import { fieldsOf, taskFieldsSchema, type Stamp, type Task, type TaskFields } from "./task";

/** What a routine is from one day on. An edit adds a version, so past days keep what they showed. */
const versionSchema = z.extend(taskFieldsSchema, { from: daySchema, weekdays: z.array(z.int()) });

const restSchema = z.object({ from: daySchema, until: daySchema });

/** A task that comes every week. */
export const routineSchema = z.object({
  id: z.string(),
  createdAt: z.string(),
  /** The earliest first. */
  versions: z.array(versionSchema),
  lastDay: z.nullable(daySchema),
  /** Its last day moves with the exam. */
  followsExam: z.boolean(),
  /** Days on which the task was deleted or moved away. */
  skipped: z.array(daySchema),
  /** Holidays. */
  rests: z.array(restSchema),
});

export type Routine = z.infer<typeof routineSchema>;
export type Version = z.infer<typeof versionSchema>;
export type Rest = z.infer<typeof restSchema>;
export type RoutineEnd = Pick<Routine, "lastDay" | "followsExam">;
export type Schedule = RoutineEnd & { from: Day; weekdays: readonly Weekday[] };

/** "From now on" never reaches back before today, whichever day is being looked at. */
export const fromNowOn = (day: Day, today: Day): Day => (day > today ? day : today);

/** A routine that begins after the exam has no end until there is a next one. */
export const endBeforeExam = (examDay: Day, from: Day): RoutineEnd => ({
  lastDay: examDay > from ? addDays(examDay, -1) : null,
  followsExam: true,
});

export const newRoutine = (
  fields: TaskFields,
  { from, weekdays, lastDay, followsExam }: Schedule,
  { id, now }: Stamp,
): Routine => ({
  id,
  createdAt: new Date(now).toISOString(),
  versions: [{ ...fieldsOf(fields), from, weekdays: [...weekdays] }],
  lastDay,
  followsExam,
  skipped: [],
  rests: [],
});

export const hasEnded = ({ lastDay }: Routine, day: Day): boolean =>
  lastDay !== null && lastDay < day;

/** `undefined` before the routine's first day and after its last. */
export const versionOn = (routine: Routine, day: Day): Version | undefined =>
  hasEnded(routine, day) ? undefined : routine.versions.findLast(({ from }) => from <= day);

export const isInRest = ({ from, until }: Rest, day: Day): boolean => from <= day && day <= until;

/** The version that plans a task for `day`, whether or not the student has deleted that task. */
export function dueOn(routine: Routine, day: Day): Version | undefined {
  const version = versionOn(routine, day);
  const isDue =
    version?.weekdays.includes(weekdayOf(day)) &&
    !routine.rests.some((rest) => isInRest(rest, day));
  return isDue ? version : undefined;
}

/** The task that a routine puts on a day. It is stored only once the student touches it. */
export function occurrence(routine: Routine, date: Day): Task | undefined {
  const version = dueOn(routine, date);
  if (!version || routine.skipped.includes(date)) return undefined;
  return {
    ...fieldsOf(version),
    id: `${routine.id}:${date}`,
    date,
    pomodoroDone: 0,
    done: false,
    order: -1,
    createdAt: routine.createdAt,
    routineId: routine.id,
  };
}

/** The holidays that are not over, the earliest first. */
export function restsAhead(routines: readonly Routine[], today: Day): Rest[] {
  const ahead = routines.flatMap(({ rests }) => rests).filter(({ until }) => until >= today);
  const distinct = new Map(ahead.map((rest) => [rest.from + rest.until, rest]));
  return [...distinct.values()].sort((a, b) => (a.from < b.from ? -1 : 1));
}
