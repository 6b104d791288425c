import { expect, test } from "vitest";

import { addDays, HOUR, startOfDay } from "../days";
import { newTask } from "../plan/task";
import { stepTask } from "../quote/step";
import { IDLE_TIMER } from "../timer/timer";

import { afterClosing, viewHome } from "./home";
import { NO_VISITS } from "./visits";

const TODAY = "2027-01-06";
const ago = (days) => addDays(TODAY, -days);
const QUOTE = { id: 1, step: { kind: "study", text: "Üç soru çöz", minutes: 10 } };

const task = (id, more = {}) => ({
  ...newTask({ title: id, subject: null, pomodoroTarget: 0 }, TODAY, { id, now: 0 }),
  ...more,
});
const step = (more) => ({ ...stepTask(QUOTE, TODAY, { id: "step", now: 0 }), ...more });
const round = (day) => ({
  startedAt: new Date(startOfDay(day) + 22 * HOUR).toISOString(),
  day,
  minutes: 25,
  completed: true,
});
const running = (phase) => ({ ...IDLE_TIMER, phase, run: { endsAt: 1 } });

const examOn = (date) => ({ date, lastDay: date });

const view = ({ tasks = [], rounds = [], closings = [], visits, ...facts }) =>
  viewHome({
    today: TODAY,
    hour: 9,
    exam: examOn("2027-06-19"),
    quote: QUOTE,
    study: { tasks, rounds, exams: [], routines: [], closings },
    timer: IDLE_TIMER,
    visits: { ...NO_VISITS, ...visits },
    moods: [],
    ...facts,
  });

const late = task("late", { date: ago(1) });
const A = task("a");
const done = task("done", { done: true });

test.each([
  ["a fresh morning", {}, { main: "step", sun: 0, progress: null, dayToClose: null }],
  ["tasks, but no study yet", { tasks: [A] }, { main: "step", next: A }],
  ["the step planned but not begun", { tasks: [step()] }, { main: "step", next: undefined }],
  ["a round under way", { timer: running("focus"), tasks: [A] }, { main: "round", step: null }],
  ["a break under way", { timer: running("short"), tasks: [A, done] }, { main: "task" }],
  ["study begun", { tasks: [A], rounds: [round(TODAY)] }, { main: "task", next: A }],
  [
    "study begun, and only the step left",
    { tasks: [step(), done] },
    { main: "step", next: undefined },
  ],
  [
    "the step's round done, and a task waiting",
    { tasks: [step({ pomodoroDone: 1, done: true }), A], rounds: [round(TODAY)] },
    { main: "task", next: A, step: "done" },
  ],
  [
    "only the step done, by day",
    { tasks: [step({ done: true })] },
    { main: "rest", dayToClose: null },
  ],
  [
    "only the step done, at 19:00",
    { tasks: [step({ done: true })], hour: 19 },
    { main: "close", dayToClose: TODAY },
  ],
  ["the whole plan done, by day", { tasks: [done] }, { main: "close", progress: { percent: 100 } }],
  [
    "a task left in the evening",
    { tasks: [done, A], hour: 21 },
    { main: "task", dayToClose: TODAY },
  ],
  [
    "a closed day",
    { tasks: [A], hour: 21, closings: [{ day: TODAY, finished: 0, openTaskIds: ["a"] }] },
    { main: "rest", rest: "closed", step: null, dayToClose: null },
  ],
  [
    "still studying at 00:40",
    { tasks: [late, A], rounds: [round(ago(1))], hour: 0 },
    { main: "task", next: late, dayToClose: ago(1), leftovers: [] },
  ],
  [
    "nothing left at 00:40",
    { tasks: [A], rounds: [round(ago(1))], hour: 0 },
    { main: "close", dayToClose: ago(1) },
  ],
  [
    "yesterday closed at 00:40",
    { tasks: [late], hour: 0, closings: [{ day: ago(1), finished: 0, openTaskIds: ["late"] }] },
    { main: "rest", next: undefined },
  ],
  [
    "04:00 after a late night",
    { tasks: [late], rounds: [round(ago(1))], hour: 4 },
    { main: "step", dayToClose: ago(1), leftovers: [late] },
  ],
  ["noon after a late night", { tasks: [late], hour: 12 }, { dayToClose: null, leftovers: [late] }],
  ["two days away", { visits: { lastQuoteDate: ago(3) } }, { main: "step" }],
  [
    "three days away",
    { tasks: [task("old", { date: ago(4) })], visits: { lastQuoteDate: ago(4) } },
    { main: "return", leftovers: [] },
  ],
  [
    "back, and reopened",
    { visits: { lastQuoteDate: TODAY, returnedOn: TODAY } },
    { main: "return" },
  ],
  ["back, and begun", { tasks: [done, A], visits: { lastQuoteDate: ago(9) } }, { main: "task" }],
  [
    "back when the exam is over, with nothing to catch up on",
    { exam: examOn(ago(9)), visits: { lastQuoteDate: ago(9) } },
    { main: "step" },
  ],
  ["the exam's eve", { exam: examOn(ago(-1)) }, { main: "rest" }],
  [
    "exam day",
    { exam: examOn(TODAY), tasks: [late, A], hour: 20 },
    { main: "rest", next: undefined, dayToClose: null, leftovers: [] },
  ],
  [
    "study begun with the step still waiting",
    { tasks: [A, done] },
    { main: "task", step: "waiting", sun: 1 },
  ],
  ["a round done and nothing planned", { rounds: [round(TODAY)] }, { main: "step" }],
  [
    "the step put away",
    { tasks: [A], visits: { stepPutAwayOn: TODAY } },
    { main: "task", step: null },
  ],
  [
    "the step put away, and no task",
    { visits: { stepPutAwayOn: TODAY } },
    { main: "rest", rest: "free" },
  ],
  ["the step put away yesterday", { visits: { stepPutAwayOn: ago(1) } }, { main: "step" }],
  [
    "yesterday's step left undone, at 00:40",
    { tasks: [step({ date: ago(1), quoteId: 9 })], rounds: [round(ago(1))], hour: 0 },
    { next: undefined, lateTasks: [] },
  ],
  [
    "a task added after closing at 10:00",
    { tasks: [done, A], hour: 10, closings: [{ day: TODAY, finished: 1, openTaskIds: [] }] },
    { main: "task", next: A, dayToClose: TODAY, sun: 2 },
  ],
  [
    "yesterday closed in the morning",
    { tasks: [late], closings: [{ day: ago(1), finished: 0, openTaskIds: ["late"] }] },
    { main: "step", dayToClose: null },
  ],
  [
    "yesterday corrected after it was closed",
    {
      tasks: [{ ...late, done: true }],
      closings: [{ day: ago(1), finished: 0, openTaskIds: ["late"] }],
    },
    { dayToClose: null },
  ],
  ["two low days", { moods: ["low", "ok", "bad"] }, { showsQuietCard: false }],
  ["three low days", { moods: ["low", "low", "bad"] }, { showsQuietCard: true }],
  [
    "three low days, dismissed six days ago",
    { moods: ["low", "low", "bad"], visits: { quietCardDismissedOn: ago(6) } },
    { showsQuietCard: false },
  ],
  [
    "three low days, dismissed a week ago",
    { moods: ["low", "low", "bad"], visits: { quietCardDismissedOn: ago(7) } },
    { showsQuietCard: true },
  ],
])("Home with %s", (_, facts, expected) => {
  expect(view(facts)).toMatchObject(expected);
});

test("from the eve to a week after nothing presses, and then Home asks once for a next exam", () => {
  const busy = { tasks: [late, A], hour: 20 };
  const after = (days, visits) =>
    view({ ...busy, visits, exam: { date: ago(days), lastDay: ago(days) } });
  expect(after(-2)).toMatchObject({ main: "step", next: A, asksForNextExam: false });
  for (let days = -1; days <= 7; days++) {
    expect(after(days)).toMatchObject({
      main: "rest",
      rest: "exam",
      step: null,
      next: undefined,
      leftovers: [],
      dayToClose: null,
      asksForNextExam: false,
    });
  }
  expect(after(8).asksForNextExam).toBe(true);
  expect(after(9, { lastExam: ago(9) }).asksForNextExam).toBe(false);
  expect(after(9, { lastExam: ago(374) }).asksForNextExam).toBe(true);
});

test.each([
  [true, "good", true, "share"],
  [true, null, true, "share"],
  [true, "bad", true, "support"],
  [false, "bad", false, "support"],
  [false, "good", true, null],
  [true, "good", false, null],
])("after closing (studied %s, mood %s, community %s) comes %s", (counts, mood, isOn, offer) => {
  expect(afterClosing({ sun: Number(counts) }, mood, isOn)).toBe(offer);
});

test("a return to a mock exam's mistakes is not taken for the five-minute start", () => {
  const [review, gentle] = [15, 5].map((roundMinutes) => task(`${roundMinutes}`, { roundMinutes }));
  expect(view({ tasks: [review, gentle] }).gentleStart).toBe(gentle);
});
