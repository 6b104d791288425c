import type { Day } from "../days";

import { hasAnswers, type ExamPaper, type PracticeExam, type TestResult } from "./exam";
import { kindOf } from "./exam-papers";

const TREND_LENGTH = 6;
const AVERAGE_OF = 3;

const toHundredths = (value: number): number => Math.round(value * 100) / 100;

/** Rounded once, so that a total is not the sum of rounded parts. It can be negative. */
export const netOf = (
  tests: readonly Pick<TestResult, "right" | "wrong">[],
  wrongsPerRight: number,
): number =>
  toHundredths(tests.reduce((net, { right, wrong }) => net + right - wrong / wrongsPerRight, 0));

/** The net of the whole exam, or of its test with that name. */
export const netOfExam = ({ tests, wrongsPerRight }: ExamPaper, testName?: string): number =>
  netOf(
    tests.filter(({ name }) => testName === undefined || name === testName),
    wrongsPerRight,
  );

export const newestFirst = (exams: readonly PracticeExam[]): PracticeExam[] =>
  [...exams].sort((a, b) => (a.day + a.createdAt < b.day + b.createdAt ? 1 : -1));

export type Trend = {
  /** Oldest first, ending with the exam that was asked about. */
  points: { id: string; day: Day; net: number }[];
  /** Of the last three, once there are as many. */
  average: number | null;
  isLower: boolean;
};

/** An exam beside the student's own earlier ones of that paper. `exams` are newest first. */
export function trendOf(
  exams: readonly PracticeExam[],
  exam: PracticeExam,
  testName?: string,
): Trend {
  const points = exams
    .slice(exams.indexOf(exam))
    .filter((each) => each.paperId === exam.paperId && hasAnswers(each))
    .slice(0, TREND_LENGTH)
    .map((each) => ({ id: each.id, day: each.day, net: netOfExam(each, testName) }))
    .reverse();
  const recent = points.slice(-AVERAGE_OF);
  const sum = recent.reduce((total, { net }) => total + net, 0);
  const [last, before] = [points.at(-1), points.at(-2)];
  return {
    points,
    average: recent.length === AVERAGE_OF ? toHundredths(sum / AVERAGE_OF) : null,
    isLower: last !== undefined && before !== undefined && last.net < before.net,
  };
}

export type ExamsView = {
  kind: string;
  /** The track's kinds, then those of exams from before a change of track. */
  kinds: string[];
  /** The exam that was asked for, or else the newest of its kind. */
  shown: PracticeExam | undefined;
  /** The newest exam of each paper of this kind. */
  latest: PracticeExam[];
  /** Every exam of the shown one's paper. */
  history: PracticeExam[];
};

/** `exams` are newest first. */
export function viewExams(
  exams: readonly PracticeExam[],
  trackKinds: readonly string[],
  wanted: { kind?: string; exam?: string },
): ExamsView {
  const kinds = [...new Set([...trackKinds, ...exams.map(kindOf)])];
  const asked = exams.find(({ id }) => id === wanted.exam);
  const preferred = [asked && kindOf(asked), wanted.kind, exams[0] && kindOf(exams[0]), kinds[0]];
  const kind = preferred.find((each) => each !== undefined && kinds.includes(each)) ?? "";
  const ofKind = exams.filter((exam) => kindOf(exam) === kind);
  const shown = asked ?? ofKind[0];
  const paperIds = [...new Set(ofKind.map(({ paperId }) => paperId))].sort();
  return {
    kind,
    kinds,
    shown,
    latest: paperIds.flatMap((id) => ofKind.find(({ paperId }) => paperId === id) ?? []),
    history: ofKind.filter(({ paperId }) => paperId === shown?.paperId),
  };
}
