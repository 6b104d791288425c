import type { Day } from "../days";

import type { Task } from "./task";

// Questions stay on the day that they were solved. A task that moves on unfinished leaves them there
// in a let-go record, and the two share its target.

const idPrefix = (task: Task, day: Day): string => `${task.id}@${day}`;
const sum = (a = 0, b = 0): number | undefined => a + b || undefined;

/** What stays of a task that leaves its day, and what goes on. The record's id is none of `others`'. */
export function splitWork(task: Task, others: readonly Task[]): { left?: Task; rest: Task } {
  const { title, subject, date, order, createdAt, solved, questionTarget = 0 } = task;
  if (task.done || !solved?.count) return { rest: task };
  const taken = new Set(others.map((other) => other.id));
  let id = idPrefix(task, date);
  while (taken.has(id)) id += "+";
  const met = Math.min(questionTarget, solved.count);
  return {
    left: {
      id,
      title,
      subject,
      date,
      order,
      createdAt,
      solved,
      questionTarget: met || undefined,
      pomodoroTarget: 0,
      pomodoroDone: 0,
      done: false,
      letGo: true,
    },
    rest: { ...task, solved: undefined, questionTarget: questionTarget - met || undefined },
  };
}

/** A ticked task or record stands by itself. */
export const isLeftBy = (record: Task, task: Task): boolean =>
  record.id.startsWith(idPrefix(task, record.date)) && !record.done && !task.done;

/** The task as it was before it left the record behind. */
export const rejoinWork = (task: Task, left: Task): Task => ({
  ...task,
  order: left.order,
  solved: left.solved,
  questionTarget: sum(task.questionTarget, left.questionTarget),
});
