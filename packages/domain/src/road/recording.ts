import { addDays, dayAt, hourAt, livedDays, partOfDay, type Day, type Instant } from "../days";
import { findTask, tasksOn, type Plan } from "../plan/plan";
import { isOpen, type Task } from "../plan/task";
import { putExam, type PracticeExam, type Sitting } from "../practice-exams/exam";
import { addRound } from "../timer/round";
import type { EndedRun, Outcome, Timer } from "../timer/timer";

import { hasStudy, summariseDay, type StudyLog } from "./study-log";

type Records = Plan & StudyLog;

/** The day that study begun at `startedAt` counts for. Students work past midnight. */
export function studyDay(log: StudyLog, startedAt: Instant, task?: Task | null): Day {
  const today = dayAt(startedAt);
  const yesterday = addDays(today, -1);
  if (partOfDay(hourAt(startedAt)) !== "night") return today;
  if (task?.date === yesterday || task?.date === today) return task.date;
  const studied = (day: Day) => hasStudy(summariseDay(log, day));
  return studied(yesterday) && !studied(today) ? yesterday : today;
}

/** The tasks that a round can be linked to. At night, yesterday's come first. */
export function linkableTasks(plan: Plan, today: Day, hour: number): Task[] {
  const days = livedDays(today, hour);
  return days.flatMap((day) => tasksOn(plan, day)).filter(isOpen);
}

/** The days whose records `recordRun` needs. */
export function daysBehindRun({ startedAt, task }: EndedRun): Day[] {
  const day = dayAt(startedAt);
  return [addDays(day, -1), day, ...(task ? [task.date] : [])];
}

/**
 * A paper's second session joins the exam that its first began that day. An exam does not name its
 * sessions, so one of just this session's length is taken for the same session, sat before.
 */
function examOf(log: StudyLog, run: EndedRun, { paper, minutes }: Sitting): PracticeExam {
  const day = studyDay(log, run.startedAt);
  const begun = log.exams.find(
    (exam) =>
      exam.day === day &&
      exam.paperId === paper.paperId &&
      minutes < paper.minutes &&
      exam.minutes !== minutes &&
      exam.minutes + minutes <= paper.minutes,
  );
  if (begun) return { ...begun, minutes: begun.minutes + run.minutes };
  const createdAt = new Date(run.startedAt).toISOString();
  return { ...paper, id: run.id, day, createdAt, minutes: run.minutes };
}

/** Stores what ended as a mock exam or as a round, never as both, and tells the timer its day. */
export function recordRun(
  records: Records,
  { timer, ended, sitting }: Outcome & { ended: EndedRun },
): { records: Records; timer: Timer } {
  if (sitting) {
    const exam = examOf(records, ended, sitting);
    return {
      records: { ...records, exams: putExam(records.exams, exam) },
      timer: { ...timer, finishedExam: { id: exam.id, day: exam.day } },
    };
  }
  // The task may be gone by now.
  const task = ended.task ? findTask(records, ended.task) : undefined;
  const round = {
    id: ended.id,
    taskId: ended.task?.id ?? null,
    startedAt: new Date(ended.startedAt).toISOString(),
    day: studyDay(records, ended.startedAt, task),
    minutes: ended.minutes,
    completed: ended.completed,
    subject: task?.subject ?? null,
  };
  return {
    records: { ...records, ...addRound(records, round, task) },
    timer: { ...timer, justCompleted: timer.justCompleted && round.day },
  };
}
