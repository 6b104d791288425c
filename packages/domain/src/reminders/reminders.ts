import type { Content } from "../content";
import { daysLeft, nothingPresses, type Exam } from "../countdown";
import {
  addDays,
  dayAt,
  daysFrom,
  HOUR,
  hourAt,
  partOfDay,
  startOfDay,
  type Day,
  type Instant,
} from "../days";
import { morningNote, type DayNote } from "../quote/note";
import { quoteFor, type Quote } from "../quote/quote";
import type { Settings } from "../settings";
import type { Timer } from "../timer/timer";

export const REMINDER_KINDS = ["quote", "evening", "round"] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** A reminder before it is put into words. A daily one keeps its id when its time is changed. */
export type Occasion = { id: string; at: Instant } & (
  | { kind: "quote"; quote: Quote; note: DayNote | null }
  | { kind: "evening" }
  | { kind: "round"; ends: "focus" | "break" | "exam" }
);

/** The instant at which the phone's own clock shows `time` on `date`. */
export type WallClock = (date: Day, time: string) => Instant;

export type ReminderFacts = {
  now: Instant;
  wallClock: WallClock;
  settings: Pick<Settings, "quoteTime" | "eveningTime">;
  quotes: readonly Quote[];
  notes: Content["notes"];
  /** `null` for a teacher, who sits none. */
  exam: Exam | null;
  closedDays: readonly Day[];
  timer: Timer;
};

/** Today and the days after it. Two a day and a round's alert stay within the 64 that iOS keeps. */
export const REMINDER_DAYS = 30;

const isAtNight = (at: Instant): boolean => partOfDay(hourAt(at)) === "night";

/** An evening reminder set for 00:30 is about the day that has just ended. */
const eveningOf = (at: Instant): Day => addDays(dayAt(at), isAtNight(at) ? -1 : 0);

export const dailyId = (kind: ReminderKind, day: Day): string => `${kind}/${day}`;

/**
 * The moments at which the wall clock shows `time`, one for each of the coming Istanbul days. The
 * phone's own date can be a day ahead or behind, and summer time can put two moments in one day.
 */
function dailyMoments({ now, wallClock }: ReminderFacts, time: string, dayOf = dayAt) {
  const days = daysFrom(dayOf(now), REMINDER_DAYS);
  const moments = daysFrom(addDays(dayAt(now), -3), REMINDER_DAYS + 5).map((date) => {
    const at = wallClock(date, time);
    return { at, day: dayOf(at) };
  });
  return days.flatMap((day) => moments.find((moment) => moment.day === day) ?? []);
}

const EXAM_MORNING_HOUR = 7;

/** An exam morning's note comes before the student leaves, and does not wake them in the night. */
function examMorningMoment(day: Day, chosen: Instant): Instant {
  const latest = startOfDay(day) + EXAM_MORNING_HOUR * HOUR;
  return isAtNight(chosen) ? latest : Math.min(chosen, latest);
}

/** A note takes the quote's place and its id, so that a morning never has two notifications. */
function mornings(facts: ReminderFacts): Occasion[] {
  const { exam, notes, quotes, settings } = facts;
  return dailyMoments(facts, settings.quoteTime).map(({ day, at }) => {
    const note = exam && morningNote(notes, exam, day);
    const isExamMorning = exam && note && daysLeft(exam, day) === 0;
    return {
      id: dailyId("quote", day),
      kind: "quote",
      at: isExamMorning ? examMorningMoment(day, at) : at,
      quote: quoteFor(quotes, day),
      note,
    };
  });
}

function evenings(facts: ReminderFacts): Occasion[] {
  const { exam, closedDays, settings } = facts;
  if (settings.eveningTime === null) return [];
  return dailyMoments(facts, settings.eveningTime, eveningOf)
    .filter(({ day }) => !closedDays.includes(day) && !(exam && nothingPresses(exam, day)))
    .map(({ day, at }) => ({ id: dailyId("evening", day), kind: "evening", at }));
}

/**
 * The timer often notices the end before the system has shown the alert. A run that ran out leaves
 * its end in `touchedAt`, so its alert stays wanted until the student does something else.
 */
function roundEnd({ mode, run, phase, touchedAt }: Timer): Occasion[] {
  const at = run ? run.endsAt : touchedAt;
  if (!at || mode.kind === "stopwatch") return [];
  // Once a run has ended, the phase is already the next one.
  const isFocus = run ? phase === "focus" : phase !== "focus";
  const ends = mode.kind === "exam" ? "exam" : isFocus ? "focus" : "break";
  return [{ id: `round/${at}`, kind: "round", at, ends }];
}

/** All that a signed-in student is to be reminded of, soonest first, with today's past ones. */
export function occasions(facts: ReminderFacts): Occasion[] {
  // With the clock set back, a finished run's end lies ahead again, and must not ring twice.
  const round = roundEnd(facts.timer).filter(({ at }) => facts.timer.run || at <= facts.now);
  return [...round, ...mornings(facts), ...evenings(facts)].sort((a, b) => a.at - b.at);
}
