import * as z from "zod/mini";

import { daySchema } from "../days";

const testResultSchema = z.object({
  name: z.string(),
  /** `null` for a test that mixes subjects, such as TYT's Fen. */
  subject: z.nullable(z.string()),
  questions: z.int(),
  right: z.int(),
  wrong: z.int(),
});

/** A mock exam. It keeps a copy of its paper's figures, so a corrected paper changes no old net. */
export const practiceExamSchema = z.object({
  id: z.string(),
  day: daySchema,
  createdAt: z.string(),
  /** Exams of one paper are compared with each other. */
  paperId: z.string(),
  paperName: z.string(),
  /** This many wrong answers cancel a right one. */
  wrongsPerRight: z.int(),
  /** The only record of the time spent: the timer stores no round beside an exam. */
  minutes: z.int(),
  tests: z.array(testResultSchema),
});

export type TestResult = z.infer<typeof testResultSchema>;
export type PracticeExam = z.infer<typeof practiceExamSchema>;

export type ExamStudy = {
  minutes: number;
  /** Whose minutes they are: `null` unless the exam is of one subject. */
  subject: string | null;
  /** The questions that were answered, for each test that has any. */
  questions: { subject: string | null; count: number }[];
};

/** What an exam adds to its day. */
export const studyOfExam = ({ minutes, tests }: PracticeExam): ExamStudy => ({
  minutes,
  subject: tests.length === 1 ? (tests[0]?.subject ?? null) : null,
  questions: tests
    .map(({ subject, right, wrong }) => ({ subject, count: right + wrong }))
    .filter(({ count }) => count > 0),
});
