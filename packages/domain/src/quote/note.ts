import type { Content, EveItem, Note, NoteId } from "../content";
import { daysLeft, type Exam } from "../countdown";
import { daysBetween, partOfDay, type Day } from "../days";
import type { PaperSession } from "../papers";

export type DayNote = Note & {
  id: NoteId;
  /** What there is to tick. Empty except on the eve. */
  list: EveItem[];
};

/** By the countdown's days. */
const COUNTDOWN_NOTES: Partial<Record<number, NoteId>> = {
  100: "100-days",
  50: "50-days",
  30: "30-days",
  7: "7-days",
  6: "6-days",
  5: "5-days",
  4: "4-days",
  3: "3-days",
  2: "2-days",
  [-7]: "week-after",
};

/** The eve, the exam and the day after, whose words depend on how much is known about the date. */
function nearNotes(exam: Exam, day: Day): Partial<Record<number, NoteId>> {
  if (exam.estimated) return { [-1]: "estimated-day-after" };
  if (exam.papers.length === 0) {
    return { 1: "typed-eve", 0: "typed-day", [-1]: "typed-day-after" };
  }
  return { 1: "eve", 0: day === exam.date ? "morning" : "second-morning", [-1]: "day-after" };
}

function morningNoteId(exam: Exam, day: Day): NoteId | undefined {
  const days = daysLeft(exam, day);
  return COUNTDOWN_NOTES[days] ?? nearNotes(exam, day)[days];
}

function endHour({ startsAt, minutes }: PaperSession): number {
  const [hour = 0, minute = 0] = startsAt.split(":").map(Number);
  return hour + Math.floor((minute + minutes) / 60);
}

/** The hour in which the day's first paper ends. Nobody reads a phone before leaving the hall. */
function hourOfLeaving({ date, papers }: Exam, day: Day): number {
  const lastSessions = papers.flatMap(({ sessions }) => sessions.slice(-1));
  const todays = lastSessions.filter((session) => session.day === daysBetween(date, day));
  return Math.min(...todays.map(endHour));
}

/** On an official exam day, the morning's words would be wrong at night and after the paper. */
function noteIdAt(exam: Exam, day: Day, hour: number): NoteId | undefined {
  const id = morningNoteId(exam, day);
  if (id !== "morning" && id !== "second-morning") return id;
  if (partOfDay(hour) === "night") return "night";
  if (hour < hourOfLeaving(exam, day)) return id;
  return day < exam.lastDay ? "between" : "afterwards";
}

function find(notes: Content["notes"], { track }: Exam, id: NoteId | undefined): DayNote | null {
  const note = id && notes[track].days[id];
  if (!note) return null;
  return { ...note, id, list: id === "eve" || id === "typed-eve" ? notes[track].eveList : [] };
}

/** The note that is the day's notification. Most days have none. */
export const morningNote = (notes: Content["notes"], exam: Exam, day: Day): DayNote | null =>
  find(notes, exam, morningNoteId(exam, day));

/** The note that leads Home at an hour of the day. */
export const noteAt = (
  notes: Content["notes"],
  exam: Exam,
  day: Day,
  hour: number,
): DayNote | null => find(notes, exam, noteIdAt(exam, day, hour));
