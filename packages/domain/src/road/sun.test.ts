import { expect, test } from "vitest";

import { exam, log, round, task } from "./records.test-data";
import { summariseDay } from "./study-log";
import { sunOf } from "./sun";

const DAY = "2027-01-06";

const careStep = task(DAY, { id: "step", quoteId: 1 });
const step = { ...careStep, roundMinutes: 10, pomodoroTarget: 1, pomodoroDone: 1 };
const stepRound = round(DAY, 10, { taskId: "step" });
const closings = [{ day: DAY }];

test.each([
  ["nothing", {}, 0],
  ["an open task", { tasks: [task(DAY, { done: false, extraMinutes: 60 })] }, 0],
  ["a round left early", { rounds: [round(DAY, 80, { completed: false })] }, 0],
  ["closing an empty day", { closings }, 0],
  ["another day's study", { tasks: [task("2027-01-05")], rounds: [round("2027-01-07")] }, 0],
  ["a care step", { tasks: [careStep] }, 1],
  ["the step with its round", { tasks: [step], rounds: [stepRound] }, 1],
  ["a step that the first release left unticked", { tasks: [{ ...step, done: false }] }, 1],
  ["the round of a deleted step", { rounds: [stepRound] }, 1],
  ["a task of twelve hours", { tasks: [task(DAY, { extraMinutes: 720 })] }, 1],
  ["a mock exam", { exams: [exam(DAY)] }, 1],
  ["the step and a second round on it", { tasks: [step], rounds: [stepRound, stepRound] }, 2],
  ["a task and its round", { tasks: [task(DAY)], rounds: [round(DAY, 25, { taskId: DAY })] }, 2],
  ["a round and closing", { rounds: [round(DAY)], closings }, 2],
  ["the step, a task and closing", { tasks: [careStep, task(DAY)], closings }, 3],
  ["nine rounds", { rounds: Array(9).fill(round(DAY)) }, 3],
])("the sun of %s", (_, records, height) => {
  const study = log(records);
  expect(sunOf(study, DAY)).toBe(height);
  expect(sunOf({ ...study, tasks: [...study.tasks, task(DAY, { done: false })] }, DAY)).toBe(
    height,
  );
});

test("a day's minutes and questions come once from each record", () => {
  const study = log({
    tasks: [
      task(DAY, { questionTarget: 40, extraMinutes: 30 }),
      task(DAY, { questionTarget: 40, solved: { count: 28 }, done: false, extraMinutes: 60 }),
      task(DAY, { questionTarget: 40, done: false }),
    ],
    rounds: [round(DAY), round(DAY, 12, { completed: false })],
    exams: [exam(DAY)],
  });
  expect(summariseDay(study, DAY)).toEqual({
    day: DAY,
    sun: 3,
    tasksDone: 1,
    rounds: 1,
    exams: 1,
    minutes: 30 + 25 + 12 + 165,
    questions: 40 + 28 + 52,
  });
});
