import { addDays, dayAt, daysFrom, hourAt, type Day, type Instant } from "../days";
import { partOfDay } from "../home/home";
import { quoteFor, type Quote } from "../quote/quote";
import type { Settings } from "../settings";
import type { Timer } from "../timer/timer";

export const REMINDER_KINDS = ["quote", "evening", "round"] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** A reminder before it is put into words. A daily one keeps its id when its time is changed. */
export type Occasion = { id: string; at: Instant } & (
  { kind: "quote"; quote: Quote } | { kind: "evening" } | { kind: "round"; ends: "focus" | "break" }
);

/** The instant at which the phone's own clock shows `time` on `date`. */
export type WallClock = (date: Day, time: string) => Instant;

export type ReminderFacts = {
  now: Instant;
  wallClock: WallClock;
  settings: Pick<Settings, "quoteTime" | "eveningTime">;
  quotes: readonly Quote[];
  closedDays: readonly Day[];
  timer: Timer;
};

/** Today and the days after it. Two a day and a round's alert stay within the 64 that iOS keeps. */
export const REMINDER_DAYS = 30;

export const SUGGESTED_EVENING_TIME = "21:00";

/** An evening reminder set for 00:30 is about the day that has just ended. */
const eveningOf = (at: Instant): Day =>
  addDays(dayAt(at), partOfDay(hourAt(at)) === "night" ? -1 : 0);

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

const mornings = (facts: ReminderFacts): Occasion[] =>
  dailyMoments(facts, facts.settings.quoteTime).map(({ day, at }) => ({
    id: dailyId("quote", day),
    kind: "quote",
    at,
    quote: quoteFor(facts.quotes, day),
  }));

function evenings(facts: ReminderFacts): Occasion[] {
  const { eveningTime } = facts.settings;
  if (eveningTime === null) return [];
  return dailyMoments(facts, eveningTime, eveningOf)
    .filter(({ day }) => !facts.closedDays.includes(day))
    .map(({ day, at }) => ({ id: dailyId("evening", day), kind: "evening", at }));
}

/**
 * The timer often notices the end before the system has shown the alert. A run that ran out leaves
 * its end in `touchedAt`, so its alert stays wanted until the student does something else.
 */
function roundEnd({ run, phase, touchedAt, justCompleted }: Timer): Occasion[] {
  const at = run ? run.endsAt : touchedAt;
  if (!at) return [];
  const isFocus = run ? phase === "focus" : justCompleted !== null;
  return [{ id: `round/${at}`, kind: "round", at, ends: isFocus ? "focus" : "break" }];
}

/** All that a signed-in student is to be reminded of, soonest first, with today's past ones. */
export function occasions(facts: ReminderFacts): Occasion[] {
  // With the clock set back, a finished run's end lies ahead again, and must not ring twice.
  const round = roundEnd(facts.timer).filter(({ at }) => facts.timer.run || at <= facts.now);
  return [...round, ...mornings(facts), ...evenings(facts)].sort((a, b) => a.at - b.at);
}
