import { describe, expect, test } from "vitest";

import PAPERS from "../../../../content/papers.json";

import { dayOfNewExam, draftOf, findUnanswered, isBoxFull, readDraft } from "./draft";
import { studyOfExam } from "./exam";
import { findPaper, kindsOf, papersOfKind, sittingsOf } from "./exam-papers";
import { netOf, netOfExam, newestFirst, trendOf, viewExams } from "./nets";
import { findReview, reviewTask, testToReview } from "./review";

const DAY = "2027-01-03";
const [TYT] = papersOfKind(PAPERS.YKS, "TYT");
const [LGS] = papersOfKind(PAPERS.LGS, "LGS");
const subjectPaper = (name) =>
  papersOfKind(PAPERS.YKS, "subject").find(({ paperName }) => paperName === name);

/** Answers are given as `{ Türkçe: "31 6" }`. */
function read(paper, typed, more) {
  const answers = Object.entries(typed).map(([name, text]) => {
    const [right, wrong] = text.split(" ");
    return [name, { right, wrong }];
  });
  return readDraft({ paper, day: DAY, answers: Object.fromEntries(answers), ...more });
}

const examOn = (day, paper, typed) => ({
  ...read(paper, typed, { day }).exam,
  id: `${paper.paperId} ${day}`,
  createdAt: `${day}T12:00:00.000Z`,
});

const WORKED = { Türkçe: "31 6", Sosyal: "13 4", Matematik: "22 4", Fen: "11 4" };

test.each([
  ["TYT", TYT, "Türkçe", "31 6", 29.5],
  ["TYT", TYT, "Türkçe", "0 5", -1.25],
  ["LGS", LGS, "Matematik", "14 4", 12.67],
])("in %s, the net of %s is worked out", (_, paper, name, typed, net) => {
  expect(netOfExam(read(paper, { [name]: typed }).exam, name)).toBe(net);
});

test("a total is rounded once", () => {
  const third = { right: 1, wrong: 1 };
  expect(netOf([third, third, third], 3)).toBe(2);
});

test("a whole exam gives its minutes once, and the questions that were answered", () => {
  expect(studyOfExam(examOn(DAY, TYT, { Türkçe: "31 6", Fen: "11 4" }))).toEqual({
    minutes: 165,
    subject: null,
    questions: 52,
  });
});

describe("the papers", () => {
  test("are timed by field, and LGS by session", () => {
    const lengths = (papers) => sittingsOf(papers).map(({ name, minutes }) => `${name} ${minutes}`);
    expect(lengths(PAPERS.LGS)).toEqual(["LGS Sözel 75", "LGS Sayısal 80"]);
    expect(lengths(PAPERS.YKS)).toEqual([
      "TYT 165",
      "AYT Sayısal 180",
      "AYT Eşit ağırlık 180",
      "AYT Sözel 180",
      "YDT 120",
    ]);
  });

  test("give a field its two tests", () => {
    const [, equalWeight] = papersOfKind(PAPERS.YKS, "AYT");
    expect(equalWeight.tests.map(({ name }) => name)).toEqual(["Edebiyat–Sosyal-1", "Matematik"]);
  });

  test("give a subject its size, and another size is another paper", () => {
    const physics = subjectPaper("Fizik");
    expect(read(physics, { Fizik: "10 2" }).exam).toBeUndefined();
    const { exam } = read(physics, { Fizik: "10 2" }, { size: "14", minutes: "20" });
    expect(exam.paperId).not.toBe(physics.paperId);
    expect(findPaper(PAPERS.YKS, exam.paperId).tests).toMatchObject([{ questions: 14, right: 0 }]);
    expect(studyOfExam(exam)).toMatchObject({ subject: "Fizik", minutes: 20 });
  });
});

describe("the form", () => {
  test.each([
    ["35 6", { box: "wrong", reason: "too-many" }],
    ["41", { box: "right", reason: "too-many" }],
    ["3,5 1", { box: "right", reason: "not-a-number" }],
    ["30 -1", { box: "wrong", reason: "not-a-number" }],
  ])("refuses %s of 40 at its box, and keeps the other tests", (typed, refused) => {
    const { tests, exam } = read(TYT, { ...WORKED, Türkçe: typed });
    expect(tests.slice(0, 2)).toMatchObject([{ refused }, { test: { right: 13, wrong: 4 } }]);
    expect(exam).toBeUndefined();
  });

  test("gives back an exam that was opened and not changed", () => {
    const exam = examOn(DAY, TYT, { ...WORKED, Fen: "" });
    expect(readDraft(draftOf(exam)).exam).toEqual(exam);
  });

  test("moves on from a box that can take no further digit", () => {
    const full = (typed) => isBoxFull(typed, { questions: 40 });
    expect(["31", "6", "0", "04"].map(full)).not.toContain(false);
    expect(["", "3", "4"].map(full)).not.toContain(true);
  });

  test("finds the timer's exam of that day, until it has its answers", () => {
    const [timed, answered] = [examOn(DAY, TYT, {}), examOn(DAY, TYT, WORKED)];
    expect(findUnanswered([answered, timed], { paper: TYT, day: DAY })).toBe(timed);
    expect(findUnanswered([timed], { paper: TYT, day: "2027-01-04" })).toBeUndefined();

    const nextDay = (exams, hour) => dayOfNewExam(exams, TYT, { today: "2027-01-04", hour });
    expect([0, 11, 12].map((hour) => nextDay([timed], hour))).toEqual([DAY, DAY, "2027-01-04"]);
    expect(nextDay([answered], 0)).toBe("2027-01-04");
    expect(nextDay([timed, { ...timed, day: "2027-01-04" }], 11)).toBe("2027-01-04");
  });
});

describe("the trend", () => {
  const exams = newestFirst([
    examOn("2026-12-20", TYT, { Türkçe: "30 0", Fen: "10 0" }),
    examOn("2027-01-03", TYT, { Türkçe: "31 6", Fen: "5 0" }),
    examOn("2026-12-27", TYT, { Türkçe: "25 0", Fen: "11 0" }),
    examOn("2026-12-28", TYT, {}),
    examOn("2026-12-29", subjectPaper("Türkçe"), { Türkçe: "40 0" }),
    examOn("2026-05-01", LGS, { Türkçe: "20 0" }),
  ]);
  const nets = ({ points }) => points.map(({ net }) => net);

  test("holds the answered exams of one paper, by their days", () => {
    const trend = trendOf(exams, exams[0]);
    expect([nets(trend), trend.average, trend.isLower]).toEqual([[40, 36, 34.5], 36.83, true]);
  });

  test("follows one test, and ends with the exam that is looked at", () => {
    expect(nets(trendOf(exams, exams[0], "Türkçe"))).toEqual([30, 25, 29.5]);
    expect(trendOf(exams, exams[3], "Fen")).toMatchObject({ average: null, isLower: false });
  });

  test("opens on the newest exam, and keeps those of another track in reach", () => {
    const view = (wanted) => viewExams(exams, kindsOf(PAPERS.YKS), wanted);
    expect(view({ exam: "deleted" })).toMatchObject({ kind: "TYT", shown: exams[0] });
    expect(view({}).history).toHaveLength(4);
    expect(view({ kind: "AYT" })).toMatchObject({ shown: undefined, history: [] });
    expect(view({ kind: "LGS" }).shown).toBe(exams[5]);
  });
});

test("the return to mistakes is for the test with the most, and is found again", () => {
  const exam = examOn(DAY, TYT, WORKED);
  const task = reviewTask(exam, "Üç yanlışına dön", "2027-01-04", 0);
  expect(task).toMatchObject({ subject: "Türkçe", roundMinutes: 15 });
  expect(findReview({ tasks: [task], routines: [] }, exam, "2027-01-04")).toBe(task);
  expect(findReview({ tasks: [task], routines: [] }, exam, "2027-01-05")).toBeUndefined();
  for (const date of ["2027-01-02", "2027-01-03", "2027-01-09"]) {
    const moved = { ...task, date };
    expect(findReview({ tasks: [moved], routines: [] }, exam, "2027-01-03")).toBe(moved);
  }
  expect(testToReview(examOn(DAY, TYT, { Türkçe: "40 0" }))).toBeUndefined();
});
