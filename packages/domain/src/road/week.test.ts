import { expect, test } from "vitest";

import { exam, log, round, task } from "./records.test-data";
import { pairTopics, summariseWeek, topicsToShare, weekToLookBackOn } from "./week";

const LATER = "2027-02-01";

const LOG = log({
  tasks: [
    task("2026-12-22", { subject: "Kimya", extraMinutes: 20 }),
    task("2026-12-23", { title: "Etüt", extraMinutes: 20 }),
    task("2026-12-29", { subject: "Tarih", extraMinutes: 90 }),
    task("2026-12-30", { subject: "Tarih", extraMinutes: 60, done: false }),
    task("2026-12-31", { subject: "Felsefe" }),
  ],
  rounds: [
    round("2026-12-27", 25, { subject: "Fizik" }),
    round("2026-12-28", 25, { subject: "Fizik" }),
    round("2027-01-01", 12, { completed: false }),
    round("2027-01-03", 25, { subject: "Fizik" }),
  ],
});

const lines = (topics) =>
  topics.map(({ kind, name, minutes, questions }) => [name || kind, minutes, questions]);

test("a week runs from Monday to Sunday, across a year's end", () => {
  const week = summariseWeek(LOG, "2027-01-01", LATER);
  expect(week.days.map(({ minutes }) => minutes)).toEqual([25, 90, 0, 0, 12, 0, 25]);
  expect(week).toMatchObject({ daysStudied: 4, minutes: 152 });
});

test("a Saturday that is ticked on Wednesday counts from Saturday", () => {
  const early = log({ tasks: [task("2027-01-09", { extraMinutes: 120, questionTarget: 40 })] });
  const on = (today) => summariseWeek(early, "2027-01-04", today);
  expect(on("2027-01-06")).toMatchObject({ daysStudied: 0, minutes: 0, questions: 0, topics: [] });
  expect(on("2027-01-09")).toMatchObject({ daysStudied: 1, minutes: 120, questions: 40 });
});

test("a week that is shared names no task", () => {
  const tasks = [
    task("2027-01-04", { title: "Kaygı listesi", extraMinutes: 20 }),
    task("2027-01-05", { title: "Mektup", extraMinutes: 10 }),
    task("2027-01-05", { subject: "Kimya", extraMinutes: 40 }),
  ];
  expect(lines(topicsToShare(summariseWeek(log({ tasks }), "2027-01-04", LATER)))).toEqual([
    ["Kimya", 40, 0],
    ["other", 30, 0],
  ]);
});

test("study without a subject goes by its own name", () => {
  const study = log({
    tasks: [
      task("2027-01-04", { title: "DERSHANE", extraMinutes: 120 }),
      task("2027-01-05", { title: "Dershane", extraMinutes: 60 }),
      task("2027-01-06", { quoteId: 1, questionTarget: 3 }),
      task("2027-01-07", { subject: "Türkçe", questionTarget: 40 }),
    ],
    rounds: [
      round("2027-01-05", 25, { taskId: "2027-01-05" }),
      round("2027-01-06", 10, { taskId: "2027-01-06" }),
      round("2027-01-08", 15),
    ],
    exams: [exam("2027-01-10")],
  });
  const week = summariseWeek(study, "2027-01-04", LATER);
  expect(lines(week.topics)).toEqual([
    ["Dershane", 205, 0],
    ["TYT", 165, 52],
    ["other", 15, 0],
    ["step", 10, 3],
    ["Türkçe", 0, 40],
  ]);
  expect(week).toMatchObject({ minutes: 395, questions: 95 });
});

test("mock exams and tasks of that kind are one line, within a week and beside the one before", () => {
  const study = log({
    tasks: [
      task("2027-01-05", { subject: "Deneme", extraMinutes: 60 }),
      task("2027-01-12", { subject: "Deneme" }),
    ],
    exams: [exam("2027-01-10"), exam("2027-01-17")],
  });
  const [first, second] = ["2027-01-04", "2027-01-11"].map((day) =>
    summariseWeek(study, day, LATER),
  );
  expect(lines(first.topics)).toEqual([["Deneme", 225, 52]]);
  expect(pairTopics(second, first)).toMatchObject([{ name: "TYT", minutes: 165, before: 225 }]);
});

test("beyond five titles, the smaller ones share a line", () => {
  const tasks = [..."ABCDEFG"].map((title, index) =>
    task("2027-01-04", { title, extraMinutes: 70 - 10 * index }),
  );
  const { topics } = summariseWeek(log({ tasks }), "2027-01-04", LATER);
  expect(topics.map(({ name }) => name).join("")).toBe("ABCDE");
  expect(topics.find(({ kind }) => kind === "other")?.minutes).toBe(30);
});

test("a subject of either week stands beside its minutes in the other", () => {
  const [week, before] = ["2026-12-28", "2026-12-21"].map((day) => summariseWeek(LOG, day, LATER));
  expect(
    pairTopics(week, before).map(({ name, minutes, before }) => [name, minutes, before]),
  ).toEqual([
    ["Tarih", 90, 0],
    ["Fizik", 50, 25],
    ["", 12, 0],
    ["Kimya", 0, 20],
  ]);
});

test.each([
  ["2027-01-10", 17, null],
  ["2027-01-10", 18, "2027-01-04"],
  ["2027-01-11", 23, "2027-01-04"],
  ["2027-01-12", 0, null],
])("on %s at %i the week to look back on is %s", (today, hour, monday) => {
  expect(weekToLookBackOn(today, hour)).toBe(monday);
});
