import type { Day, Instant } from "../days";
import { findTask, type Plan } from "../plan/plan";
import { newTask, type Task } from "../plan/task";

import type { PracticeExam, TestResult } from "./exam";

export const REVIEW_MINUTES = 15;
export const REVIEW_MISTAKES = 3;

/** The test with the most wrong answers, unless there were none. */
export const testToReview = ({ tests }: PracticeExam): TestResult | undefined =>
  tests.filter(({ wrong }) => wrong > 0).sort((a, b) => b.wrong - a.wrong)[0];

// The id is known beforehand, so a second tap plans no second task.
const reviewRef = (exam: PracticeExam, date: Day) => ({ id: `${exam.id}:${date}`, date });

export const findReview = (plan: Plan, exam: PracticeExam, day: Day): Task | undefined =>
  findTask(plan, reviewRef(exam, day));

/** A return to the exam's mistakes, done in one short round. */
export function reviewTask(exam: PracticeExam, title: string, day: Day, now: Instant): Task {
  const fields = { title, subject: testToReview(exam)?.subject ?? null, pomodoroTarget: 1 };
  const task = newTask(fields, day, { id: reviewRef(exam, day).id, now });
  return { ...task, roundMinutes: REVIEW_MINUTES };
}
