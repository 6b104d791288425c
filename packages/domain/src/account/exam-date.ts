import type { ExamDate } from "../content";
import { addDays, type Day } from "../days";

const isInLaterYear = (day: Day, than: Day): boolean => day.slice(0, 4) > than.slice(0, 4);

/** Whole weeks later, so that the guess falls on the same day of the week. */
export const guessNextYear = (official: ExamDate): Day => addDays(official.date, 52 * 7);

/** The date that the user chose, or `null` if they follow the official one and its corrections. */
export const ownExamDateOf = (user: { examDate: Day; examDateIsOfficial: boolean }): Day | null =>
  user.examDateIsOfficial ? null : user.examDate;

/** No date is announced for a year after the official one, so a date there is an estimate. */
export const examDateFor = (own: Day | null, official: ExamDate): ExamDate =>
  own === null ? official : { date: own, estimated: isInLaterYear(own, official.date) };

/** What takes the place of a chosen date on another track: its exam in the same year. */
export const sameYearOn = (official: ExamDate, own: Day): Day | null =>
  isInLaterYear(own, official.date) ? guessNextYear(official) : null;
