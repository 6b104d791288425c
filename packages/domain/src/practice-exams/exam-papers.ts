import type { Paper, PaperTest } from "../papers";

import type { ExamPaper, Sitting, TestResult } from "./exam";

/** The kind of an exam of one subject, a "branş denemesi". Any other kind is a paper's id. */
export const SUBJECT_KIND = "subject";

/** A paper's id is its kind, then whatever else two exams must share in order to be compared. */
const paperIdOf = (...parts: (string | number)[]): string => parts.join("/");

export const kindOf = ({ paperId }: ExamPaper): string => paperId.split("/")[0] ?? paperId;

const unanswered = ({ name, questions, subjects }: PaperTest): TestResult => ({
  name,
  subject: subjects.length === 1 ? (subjects[0]?.name ?? null) : null,
  questions,
  right: 0,
  wrong: 0,
});

/** A paper as students sit it: whole, or once for each of its fields. */
export function variantsOf({
  id,
  name,
  wrongDivisor,
  sessions,
  tests,
  fields,
}: Paper): ExamPaper[] {
  const minutes = sessions.reduce((total, session) => total + session.minutes, 0);
  const common = { wrongsPerRight: wrongDivisor, minutes };
  if (!fields) return [{ ...common, paperId: id, paperName: name, tests: tests.map(unanswered) }];
  return fields.map((field) => ({
    ...common,
    paperId: paperIdOf(id, field.id),
    paperName: `${name} ${field.name}`,
    tests: tests.filter((test) => field.tests.includes(test.id)).map(unanswered),
  }));
}

export const sittingsOf = (papers: readonly Paper[]): Sitting[] =>
  papers.flatMap((each) =>
    variantsOf(each).flatMap((paper) =>
      each.sessions.map(({ name, minutes }) => ({
        name: name ? `${paper.paperName} ${name}` : paper.paperName,
        minutes,
        paper,
      })),
    ),
  );

const ofOneTest = (test: TestResult, wrongsPerRight: number): ExamPaper => ({
  // Seven questions of physics and fourteen are not the same exam.
  paperId: paperIdOf(SUBJECT_KIND, test.name, test.questions),
  paperName: test.name,
  wrongsPerRight,
  minutes: 0,
  tests: [test],
});

/** A one-subject paper with another number of questions. */
export const resized = (paper: ExamPaper, questions: number): ExamPaper =>
  paper.tests[0] ? ofOneTest({ ...paper.tests[0], questions }, paper.wrongsPerRight) : paper;

/** The first paper's tests and then every other subject, each at the size that it first has. */
export function subjectPapers(papers: readonly Paper[]): ExamPaper[] {
  const found = new Map<string, ExamPaper>();
  for (const [index, { tests, wrongDivisor }] of papers.entries()) {
    const subjects = tests
      .filter((test) => index > 0 || test.subjects.length > 1)
      .flatMap((test) => test.subjects)
      .map((subject) => ({ ...subject, id: subject.name, subjects: [subject] }));
    for (const test of index === 0 ? [...tests, ...subjects] : subjects) {
      if (!found.has(test.name)) found.set(test.name, ofOneTest(unanswered(test), wrongDivisor));
    }
  }
  return [...found.values()];
}

export const kindsOf = (papers: readonly Paper[]): string[] => [
  ...papers.map(({ id }) => id),
  SUBJECT_KIND,
];

/** What a student chooses from within one kind: a paper's fields, or the subjects. */
export const papersOfKind = (papers: readonly Paper[], kind: string): ExamPaper[] =>
  kind === SUBJECT_KIND
    ? subjectPapers(papers)
    : papers.filter(({ id }) => id === kind).flatMap(variantsOf);

/** The paper with that id, at its size. Given only a kind, the first paper of that kind. */
export function findPaper(papers: readonly Paper[], paperId: string): ExamPaper | undefined {
  const [kind = "", name, size] = paperId.split("/");
  const choices = papersOfKind(papers, kind);
  const subject = Number(size) > 0 && choices.find(({ paperName }) => paperName === name);
  if (subject) return resized(subject, Number(size));
  return choices.find((paper) => paper.paperId === paperId) ?? choices[0];
}
