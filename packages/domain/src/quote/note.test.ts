import { expect, test } from "vitest";

import notes from "../../../../content/notes.json";
import papers from "../../../../content/papers.json";
import { examOf } from "../countdown";
import { addDays, daysBetween, daysFrom } from "../days";

import { morningNote, noteAt } from "./note";

const DATE = "2027-06-19";
const exam = (track, { typed = false, estimated = false } = {}) =>
  examOf(
    { track, examDate: DATE, examDateIsOfficial: !typed },
    { papers, examDates: { [track]: { date: DATE, estimated } } },
  );

/** The mornings that have a note, by their days after the exam date. */
const mornings = (exam) =>
  daysFrom(addDays(DATE, -400), 800).flatMap((day) => {
    const note = morningNote(notes, exam, day);
    return note ? [[daysBetween(DATE, day), note.id]] : [];
  });

const COUNTDOWN = [100, 50, 30, 7, 6, 5, 4, 3, 2].map((days) => [-days, `${days}-days`]);
const from = (first, ids) => ids.map((id, index) => [first + index, id]);

test.each([
  ["the official YKS", exam("YKS"), from(-1, ["eve", "morning", "second-morning", "day-after"]), 8],
  ["the official LGS", exam("LGS"), from(-1, ["eve", "morning", "day-after"]), 7],
  ...["YKS", "LGS"].map((track) => [
    `a typed ${track} date`,
    exam(track, { typed: true }),
    from(-1, ["typed-eve", "typed-day", "typed-day-after"]),
    7,
  ]),
  ["an estimated YKS", exam("YKS", { estimated: true }), [[2, "estimated-day-after"]], 8],
  ["an estimated LGS", exam("LGS", { estimated: true }), [[1, "estimated-day-after"]], 7],
])("the mornings around %s", (_, exam, near, weekAfter) => {
  expect(mornings(exam)).toEqual([...COUNTDOWN, ...near, [weekAfter, "week-after"]]);
});

/** The hours of a day at which Home's note changes. */
const changes = (exam, day) =>
  Array.from({ length: 24 }, (_, hour) => [hour, noteAt(notes, exam, day, hour)?.id]).filter(
    ([, id], hour, all) => id !== all[hour - 1]?.[1],
  );

test.each([
  ["TYT's day", exam("YKS"), DATE, { 0: "night", 4: "morning", 13: "between" }],
  ["AYT's day", exam("YKS"), "2027-06-20", { 0: "night", 4: "second-morning", 13: "afterwards" }],
  ["LGS's day", exam("LGS"), DATE, { 0: "night", 4: "morning", 12: "afterwards" }],
  ["the eve", exam("YKS"), "2027-06-18", { 0: "eve" }],
  ["a typed date", exam("YKS", { typed: true }), DATE, { 0: "typed-day" }],
  ["an estimated date", exam("YKS", { estimated: true }), DATE, {}],
])("Home's note through %s", (_, exam, day, expected) => {
  expect(Object.fromEntries(changes(exam, day))).toEqual(expected);
});

test("only the eve has a list", () => {
  const withList = (exam) =>
    daysFrom("2027-06-01", 30).filter((day) => noteAt(notes, exam, day, 9)?.list.length > 0);
  expect(withList(exam("YKS"))).toEqual(["2027-06-18"]);
  expect(withList(exam("LGS", { typed: true }))).toEqual(["2027-06-18"]);
});

test("a note that an operator has left out is not shown", () => {
  const none = { ...notes, YKS: { days: {}, eveList: [] } };
  expect(noteAt(none, exam("YKS"), DATE, 9)).toBeNull();
});
