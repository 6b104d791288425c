import * as z from "zod/mini";

import { daySchema, type Day, type Instant } from "../days";
import type { Range } from "../range";

export const POMODORO_TARGET_RANGE: Range = { min: 0, max: 12, step: 1 };
export const QUESTIONS_RANGE: Range = { min: 0, max: 999, step: 5 };
export const EXTRA_MINUTES_RANGE: Range = { min: 0, max: 720, step: 15 };

/** What the student types about a task, whether it happens once or repeats. */
export const taskFieldsSchema = z.object({
  title: z.string(),
  subject: z.nullable(z.string()),
  pomodoroTarget: z.int(),
  /** How many questions the student means to solve. */
  questionTarget: z.optional(z.int()),
});

/** The questions that were really solved. The wrong and the blank ones are among the count. */
const solvedSchema = z.object({
  count: z.int(),
  wrong: z.optional(z.int()),
  blank: z.optional(z.int()),
});

export const taskSchema = z.extend(taskFieldsSchema, {
  id: z.string(),
  date: daySchema,
  done: z.boolean(),
  order: z.int(),
  pomodoroDone: z.int(),
  createdAt: z.string(),
  solved: z.optional(solvedSchema),
  /** Minutes studied away from the timer. They count while the task is ticked. */
  extraMinutes: z.optional(z.int()),
  /** Left unfinished on purpose, so it is no longer offered. */
  letGo: z.optional(z.boolean()),
  /** The routine that this task is one day of. */
  routineId: z.optional(z.string()),
  /** The quote whose small step this task is. */
  quoteId: z.optional(z.int()),
  /** The length of its first round, where that is not the usual focus length. */
  roundMinutes: z.optional(z.int()),
});

export type TaskFields = z.infer<typeof taskFieldsSchema>;
export type Solved = z.infer<typeof solvedSchema>;
export type Task = z.infer<typeof taskSchema>;
/** Enough to find a task: its date says where it is kept. */
export type TaskRef = Pick<Task, "id" | "date">;
/** What a pure function needs from outside in order to create a record. */
export type Stamp = { id: string; now: Instant };

export const TASK_FIELDS = ["title", "subject", "pomodoroTarget", "questionTarget"] as const;

export const pickFields = (
  fields: Partial<TaskFields>,
  isWanted: (field: keyof TaskFields) => boolean,
): Partial<TaskFields> =>
  Object.fromEntries(TASK_FIELDS.filter(isWanted).map((field) => [field, fields[field]]));

export const fieldsOf = ({
  title,
  subject,
  pomodoroTarget,
  questionTarget,
}: TaskFields): TaskFields => ({
  title,
  subject,
  pomodoroTarget,
  questionTarget,
});

export const changedFields = (before: TaskFields, after: TaskFields): Partial<TaskFields> =>
  pickFields(after, (field) => after[field] !== before[field]);

export const newTask = (fields: TaskFields, date: Day, { id, now }: Stamp): Task => ({
  ...fields,
  id,
  date,
  done: false,
  order: 0,
  pomodoroDone: 0,
  createdAt: new Date(now).toISOString(),
});

export const isOpen = (task: Task): boolean => !task.done && !task.letGo;

/** A step, a gentle start or a return to mistakes: the app wrote it, and its round ticks it. */
export const isOffered = (task: Task): boolean =>
  task.quoteId !== undefined || task.roundMinutes !== undefined;

/** The questions that a task left on its day when it moved on: see `left-work.ts`. */
export const isLeftWork = ({ id, date, done, letGo }: Task): boolean =>
  letGo === true && !done && id.includes(`@${date}`);

/** The count that the student gave, or else the target once the task is ticked. */
export const questionsOf = ({ solved, done, questionTarget = 0 }: Task): number =>
  solved?.count ?? (done ? questionTarget : 0);

export const hasQuestions = (task: Task): boolean =>
  task.questionTarget !== undefined || task.solved !== undefined;

export const addsUp = ({ count, wrong = 0, blank = 0 }: Solved): boolean => wrong + blank <= count;

export const hasMetTarget = (task: Task): boolean =>
  task.pomodoroTarget > 0 && task.pomodoroDone >= task.pomodoroTarget;

/** The first open task that still needs a round, or else the first that only needs its tick. */
export function nextTask(tasks: readonly Task[]): Task | undefined {
  const open = tasks.filter(isOpen);
  return open.find((task) => !hasMetTarget(task)) ?? open[0];
}

export type Progress = { done: number; total: number; percent: number };

/** A task that has moved is no longer its old day's. A day without tasks has no progress, not 0%. */
export function progressOf(rows: readonly Task[]): Progress | null {
  const tasks = rows.filter((row) => !isLeftWork(row));
  if (tasks.length === 0) return null;
  const done = tasks.filter((task) => task.done).length;
  return { done, total: tasks.length, percent: Math.round((100 * done) / tasks.length) };
}

export const isAllDone = (rows: readonly Task[]): boolean =>
  rows.every((row) => row.done || isLeftWork(row));
