import { examDateFor, ownExamDateOf } from "../account/exam-date";
import type { User } from "../api/account/profile";
import type { Content, ExamDate } from "../content";
import { addDays, daysBetween, type Day } from "../days";
import type { Paper } from "../papers";
import type { Track } from "../tracks";

/** A student's own exam. The countdown runs to `date`. */
export type Exam = ExamDate & {
  track: Track;
  /** Later than `date` only where the official exam takes two days. */
  lastDay: Day;
  /** The papers that are sat on these days. Nothing is assumed of a date that the student typed. */
  papers: readonly Paper[];
};

export function examOf(
  user: Pick<User, "track" | "examDate" | "examDateIsOfficial">,
  content: Pick<Content, "examDates" | "papers">,
): Exam {
  const { track } = user;
  const { date, estimated } = examDateFor(ownExamDateOf(user), content.examDates[track]);
  const papers = user.examDateIsOfficial ? content.papers[track] : [];
  const days = papers.flatMap(({ sessions }) => sessions.map(({ day }) => day));
  return { track, date, estimated, lastDay: addDays(date, Math.max(0, ...days)), papers };
}

type ExamDays = Pick<Exam, "date" | "lastDay">;

export type Season = "far" | "hundred" | "month" | "week" | "exam" | "passed";

/** `days` is 0 on every exam day, and counts on from the last of them: -1 is the day after. */
export type Countdown = { days: number; season: Season };

function seasonOf(days: number): Season {
  if (days < 0) return "passed";
  if (days === 0) return "exam";
  if (days <= 7) return "week";
  if (days <= 30) return "month";
  return days <= 100 ? "hundred" : "far";
}

export function countdownTo({ date, lastDay }: ExamDays, today: Day): Countdown {
  const days = today < date ? daysBetween(today, date) : Math.min(0, daysBetween(today, lastDay));
  return { days, season: seasonOf(days) };
}

const REST_DAYS = 7;

/** From the eve to a week after, the app asks for no study. */
export function nothingPresses(exam: ExamDays, today: Day): boolean {
  const { days } = countdownTo(exam, today);
  return days <= 1 && days >= -REST_DAYS;
}

/** Once the week of rest is over, it is time to ask whether there is a next exam. */
export const isRestOver = (exam: ExamDays, today: Day): boolean =>
  countdownTo(exam, today).days < -REST_DAYS;
