import { addDays, partOfDay, type Day } from "../days";
import { parseInRange, type Range } from "../range";

import { hasAnswers, type ExamPaper, type PracticeExam, type TestResult } from "./exam";
import { kindOf, resized, SUBJECT_KIND } from "./exam-papers";

export const EXAM_MINUTES_RANGE: Range = { min: 0, max: 360, step: 5 };
export const TEST_SIZE_RANGE: Range = { min: 1, max: 120, step: 1 };

export const BOXES = ["right", "wrong"] as const;
export type Box = (typeof BOXES)[number];
export type TypedAnswers = Partial<Record<Box, string>>;

/** The form as it is typed, so that a slip stays on screen. */
export type ExamDraft = {
  paper: ExamPaper;
  day: Day;
  /** By the test's name, so that what was typed survives a change of field. */
  answers: Record<string, TypedAnswers>;
  /** Each of these follows the paper until it is given. */
  minutes?: string;
  size?: string;
};

export const draftOf = (exam: PracticeExam): ExamDraft => ({
  paper: exam,
  day: exam.day,
  minutes: String(exam.minutes),
  answers: Object.fromEntries(
    exam.tests.map(({ name, right, wrong }) => [
      name,
      right + wrong > 0 ? { right: String(right), wrong: String(wrong) } : {},
    ]),
  ),
});

export const minutesText = ({ minutes, paper }: ExamDraft): string =>
  minutes ?? String(paper.minutes);

/** Only an exam of one subject has a size of the student's choosing. */
export const sizeText = ({ size, paper }: ExamDraft): string | undefined =>
  kindOf(paper) === SUBJECT_KIND ? (size ?? String(paper.tests[0]?.questions)) : undefined;

export type TestReading = {
  test: TestResult;
  /** The box that was refused, and why. The test then has no answers. */
  refused?: { box: Box; reason: "not-a-number" | "too-many" };
};

/** An empty box is none. */
const countOf = (typed = ""): number => (/^\d*$/.test(typed.trim()) ? Number(typed) : NaN);

export function readTest(test: TestResult, typed: TypedAnswers = {}): TestReading {
  const counts = { right: countOf(typed.right), wrong: countOf(typed.wrong) };
  const blank = { ...test, right: 0, wrong: 0 };
  const garbled = BOXES.find((box) => Number.isNaN(counts[box]));
  if (garbled) return { test: blank, refused: { box: garbled, reason: "not-a-number" } };
  if (counts.right + counts.wrong <= test.questions) return { test: { ...test, ...counts } };
  const box = counts.right > test.questions ? "right" : "wrong";
  return { test: blank, refused: { box, reason: "too-many" } };
}

/** Whether no further digit could follow, so that the keypad can move on. */
export function isBoxFull(typed: string, { questions }: TestResult): boolean {
  const count = typed.trim() === "" ? NaN : countOf(typed);
  return count === 0 || count * 10 > questions || typed.length >= String(questions).length;
}

export type DraftReading = {
  tests: TestReading[];
  hasAnswers: boolean;
  /** Absent while anything is refused. */
  exam?: ExamPaper & { day: Day };
};

export function readDraft(draft: ExamDraft): DraftReading {
  const typedSize = sizeText(draft);
  const size = typedSize === undefined ? undefined : parseInRange(typedSize, TEST_SIZE_RANGE);
  const paper = size ? resized(draft.paper, size) : draft.paper;
  const tests = paper.tests.map((test) => readTest(test, draft.answers[test.name]));
  const minutes = parseInRange(minutesText(draft) || "0", EXAM_MINUTES_RANGE);
  const answered = { ...paper, day: draft.day, tests: tests.map(({ test }) => test) };
  const isValid = size !== null && minutes !== null && !tests.some(({ refused }) => refused);
  return {
    tests,
    hasAnswers: hasAnswers(answered),
    exam: isValid ? { ...answered, minutes } : undefined,
  };
}

/**
 * The exam that the timer ran that day and that still lacks its answers. An exam that is entered
 * anew takes its place, so that the sitting counts once.
 */
export const findUnanswered = (
  exams: readonly PracticeExam[],
  { paper, day }: Pick<ExamDraft, "paper" | "day">,
): PracticeExam | undefined =>
  exams.find((exam) => exam.day === day && kindOf(exam) === kindOf(paper) && !hasAnswers(exam));

/** Until noon a new form is for last night's timed exam, if that still waits for its nets. */
export function dayOfNewExam(
  exams: readonly PracticeExam[],
  paper: ExamDraft["paper"],
  { today, hour }: { today: Day; hour: number },
): Day {
  const yesterday = addDays(today, -1);
  const waitsOn = (day: Day) => findUnanswered(exams, { paper, day }) !== undefined;
  const isEarly = ["night", "morning"].includes(partOfDay(hour));
  return isEarly && waitsOn(yesterday) && !waitsOn(today) ? yesterday : today;
}
