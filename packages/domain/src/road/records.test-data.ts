import type { Day } from "../days";
import { newTask, type Task } from "../plan/task";
import type { PracticeExam } from "../practice-exams/exam";
import type { Round } from "../timer/round";

import type { StudyLog } from "./study-log";

export const task = (date: Day, change: Partial<Task> = {}): Task => ({
  ...newTask({ title: "Tekrar", subject: null, pomodoroTarget: 0 }, date, { id: date, now: 0 }),
  done: true,
  ...change,
});

export const round = (day: Day, minutes = 25, change: Partial<Round> = {}): Round => ({
  id: day,
  taskId: null,
  startedAt: `${day}T12:00:00.000Z`,
  day,
  minutes,
  completed: true,
  subject: null,
  ...change,
});

/** A TYT of 165 minutes, with 37 answers in Türkçe and 15 in Fen. */
export const exam = (day: Day): PracticeExam => ({
  id: day,
  day,
  createdAt: `${day}T12:00:00.000Z`,
  paperId: "tyt",
  paperName: "TYT",
  wrongsPerRight: 4,
  minutes: 165,
  tests: [
    { name: "Türkçe", subject: "Türkçe", questions: 40, right: 31, wrong: 6 },
    { name: "Fen", subject: null, questions: 20, right: 11, wrong: 4 },
  ],
});

export const log = (records: Partial<StudyLog>): StudyLog => ({
  tasks: [],
  rounds: [],
  exams: [],
  closings: [],
  ...records,
});
