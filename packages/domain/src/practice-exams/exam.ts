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

/** What an exam copies from its paper, so that a corrected paper changes no old net. */
export const examPaperSchema = z.object({
  /** Exams of one paper are compared with each other. */
  paperId: z.string(),
  paperName: z.string(),
  /** This many wrong answers cancel a right one. */
  wrongsPerRight: z.int(),
  /** The only record of the time spent: the timer stores no round beside an exam. */
  minutes: z.int(),
  tests: z.array(testResultSchema),
});

export const practiceExamSchema = z.extend(examPaperSchema, {
  id: z.string(),
  day: daySchema,
  createdAt: z.string(),
});

/** What the timer runs in one go: a whole paper, or one session of a paper that has several. */
export const sittingSchema = z.object({
  name: z.string(),
  minutes: z.int(),
  paper: examPaperSchema,
});

export type ExamPaper = z.infer<typeof examPaperSchema>;
export type Sitting = z.infer<typeof sittingSchema>;
export type TestResult = z.infer<typeof testResultSchema>;
export type PracticeExam = z.infer<typeof practiceExamSchema>;

/** Enough to find an exam: its day says where it is kept. */
export type ExamRef = Pick<PracticeExam, "id" | "day">;

export const putExam = (exams: readonly PracticeExam[], exam: PracticeExam): PracticeExam[] => [
  ...exams.filter(({ id }) => id !== exam.id),
  exam,
];

/** An exam that the timer ran has no answers until the student enters them. */
export const hasAnswers = ({ tests }: ExamPaper): boolean =>
  tests.some(({ right, wrong }) => right + wrong > 0);

export type ExamStudy = {
  minutes: number;
  /** Whose study it is: `null` unless the exam is of one subject. */
  subject: string | null;
  /** The questions that were answered. */
  questions: number;
};

/** What an exam adds to its day. */
export const studyOfExam = ({ minutes, tests }: PracticeExam): ExamStudy => ({
  minutes,
  subject: tests.length === 1 ? (tests[0]?.subject ?? null) : null,
  questions: tests.reduce((count, { right, wrong }) => count + right + wrong, 0),
});
