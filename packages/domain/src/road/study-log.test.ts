import { expect, test } from "vitest";

import { newTask, type Task } from "../plan/task";
import type { Round } from "../timer/round";

import { pairSubjects, roadSoFar, summariseDay, summariseWeek, totalOf } from "./study-log";

const task = (date: string, change: Partial<Task>): Task => ({
  ...newTask({ title: "Deneme", subject: null, pomodoroTarget: 0 }, date, { id: date, now: 0 }),
  ...change,
});

const round = (time: string, minutes: number, change: Partial<Round> = {}): Round => ({
  id: time,
  taskId: null,
  startedAt: new Date(`${time}+03:00`).toISOString(),
  day: time.slice(0, 10),
  minutes,
  completed: true,
  subject: null,
  ...change,
});

const LOG = {
  exams: [],
  tasks: [
    task("2026-12-22", { done: true, subject: "Kimya", extraMinutes: 20 }),
    task("2026-12-29", { done: true, subject: "Tarih", extraMinutes: 90 }),
    task("2026-12-30", { done: false, subject: "Tarih", extraMinutes: 60 }),
    task("2026-12-31", { done: true, subject: "Felsefe" }),
  ],
  rounds: [
    round("2026-12-27T23:50", 25, { subject: "Fizik" }),
    round("2026-12-28T00:10", 25, { subject: "Fizik" }),
    round("2027-01-01T10:00", 12, { completed: false }),
    round("2027-01-03T23:50", 25, { subject: "Fizik" }),
  ],
};

test("a day counts with one completed round or one ticked task", () => {
  expect(summariseDay(LOG, "2026-12-28")).toMatchObject({ rounds: 1, minutes: 25, counts: true });
  expect(summariseDay(LOG, "2026-12-31")).toMatchObject({ tasksDone: 1, minutes: 0, counts: true });
});

test("a round left early gives its minutes, and an unticked task gives none", () => {
  expect(summariseDay(LOG, "2027-01-01")).toMatchObject({ rounds: 0, minutes: 12, counts: false });
  expect(summariseDay(LOG, "2026-12-30")).toMatchObject({ minutes: 0, counts: false });
});

test("a week runs from Monday to Sunday in Istanbul, across a year's end", () => {
  const week = summariseWeek(LOG, "2027-01-01");
  expect(week.days.map(({ minutes }) => minutes)).toEqual([25, 90, 0, 0, 12, 0, 25]);
  expect(week).toMatchObject({ daysStudied: 4, minutes: 152 });
  expect(week.subjects).toEqual([
    { subject: "Tarih", minutes: 90 },
    { subject: "Fizik", minutes: 50 },
    { subject: null, minutes: 12 },
  ]);
});

test("a subject of either week stands beside its minutes in the other", () => {
  expect(pairSubjects(summariseWeek(LOG, "2026-12-28"), summariseWeek(LOG, "2026-12-21"))).toEqual([
    { subject: "Tarih", minutes: 90, before: 0 },
    { subject: "Fizik", minutes: 50, before: 25 },
    { subject: null, minutes: 12, before: 0 },
    { subject: "Kimya", minutes: 0, before: 20 },
  ]);
});

test("the road so far is the sum of the months", () => {
  const total = totalOf(LOG);
  expect(total).toEqual({ days: 6, minutes: 197 });
  expect(roadSoFar({ a: total, b: { days: 1, minutes: 3 } })).toEqual({ days: 7, minutes: 200 });
});
