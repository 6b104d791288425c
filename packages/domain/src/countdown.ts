import { examDateFor, ownExamDateOf } from "./account/exam-date";
import type { Content, ExamDate } from "./content";
import { addDays, daysBetween, type Day } from "./days";
import type { Paper } from "./papers";
import type { Track } from "./tracks";

/** A student's own exam. The countdown runs to `date`. */
export type Exam = ExamDate & {
  track: Track;
  /** Later than `date` only where the official exam takes two days. */
  lastDay: Day;
  /** The papers that are sat on these days. Nothing is assumed of a date that the student typed. */
  papers: readonly Paper[];
};

export function examOf(
  user: { track: Track; examDate: Day; examDateIsOfficial: boolean },
  content: Pick<Content, "examDates" | "papers">,
): Exam {
  const { track } = user;
  const { date, estimated } = examDateFor(ownExamDateOf(user), content.examDates[track]);
  const papers = user.examDateIsOfficial ? content.papers[track] : [];
  const days = papers.flatMap(({ sessions }) => sessions.map(({ day }) => day));
  return { track, date, estimated, lastDay: addDays(date, Math.max(0, ...days)), papers };
}

type ExamDays = Pick<Exam, "date" | "lastDay">;

/** 0 on every exam day. Afterwards it counts on from the last of them: -1 is the day after. */
export const daysLeft = ({ date, lastDay }: ExamDays, today: Day): number =>
  today < date ? daysBetween(today, date) : Math.min(0, daysBetween(today, lastDay));

const REST_DAYS = 7;

/** From the eve to a week after, the app asks for no study. */
export function nothingPresses(exam: ExamDays, today: Day): boolean {
  const days = daysLeft(exam, today);
  return days <= 1 && days >= -REST_DAYS;
}

/** Once the week of rest is over, it is time to ask whether there is a next exam. */
export const isRestOver = (exam: ExamDays, today: Day): boolean =>
  daysLeft(exam, today) < -REST_DAYS;
