import { addDays, dayAt, daysBetween, type Day } from "../days";

import type { Plan } from "./plan";

/** For how long after signing up a student counts as new. */
export const NEW_FOR_DAYS = 14;

export const isNewStudent = (createdAt: string, today: Day): boolean =>
  daysBetween(dayAt(Date.parse(createdAt)), today) < NEW_FOR_DAYS;

/** Nothing is planned beside the quotes' steps, and the week would be over before the exam's eve. */
export const suitsStarterWeek = (plan: Plan, examDay: Day, today: Day): boolean =>
  examDay > addDays(today, 7) &&
  plan.routines.length === 0 &&
  plan.tasks.every((task) => task.quoteId !== undefined);
