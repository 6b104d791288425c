import { addDays, type Day, type Instant } from "../days";
import type { Plan } from "../plan/plan";
import { newTask, type Task } from "../plan/task";

import type { PracticeExam, TestResult } from "./exam";

export const REVIEW_MINUTES = 15;
export const REVIEW_MISTAKES = 3;

/** The test with the most wrong answers, unless there were none. */
export const testToReview = ({ tests }: PracticeExam): TestResult | undefined =>
  tests.filter(({ wrong }) => wrong > 0).sort((a, b) => b.wrong - a.wrong)[0];

// The id is known beforehand, so a second tap plans no second task.
const reviewId = (exam: PracticeExam, day: Day): string => `${exam.id}:${day}`;

/** The review that is still ahead or was planned today, on whichever day it has been moved to. */
export const findReview = ({ tasks }: Plan, exam: PracticeExam, today: Day): Task | undefined =>
  tasks.find(
    ({ id, date }) =>
      id === reviewId(exam, addDays(today, 1)) || (date >= today && id.startsWith(`${exam.id}:`)),
  );

/** A return to the exam's mistakes, done in one short round. */
export function reviewTask(exam: PracticeExam, title: string, day: Day, now: Instant): Task {
  const fields = { title, subject: testToReview(exam)?.subject ?? null, pomodoroTarget: 1 };
  const task = newTask(fields, day, { id: reviewId(exam, day), now });
  return { ...task, roundMinutes: REVIEW_MINUTES };
}
