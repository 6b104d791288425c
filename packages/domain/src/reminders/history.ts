import * as z from "zod/mini";

import { addDays, dayAt, daysFrom, SECOND, type Instant } from "../days";

import { dailyId, type ReminderKind } from "./reminders";

/** A notification as the system holds it. */
export type Pending = { id: string; at: Instant; body: string };
export type Reminder = Pending & { kind: ReminderKind; title: string };

/**
 * The system does not say what it has shown, so the history works that out: a reminder that was
 * armed and is no longer pending is spent. Unlike a look at the time, that survives a clock change.
 */
export const reminderHistorySchema = z.object({
  armed: z.array(z.string()),
  spent: z.array(z.string()),
});

export type ReminderHistory = z.infer<typeof reminderHistorySchema>;

export const EMPTY_HISTORY: ReminderHistory = { armed: [], spent: [] };

type State = {
  now: Instant;
  wanted: readonly Reminder[];
  pending: readonly Pending[];
  history: ReminderHistory;
  /** Schedules again even what looks right. */
  renew: boolean;
};

/** Scheduling replaces the pending notification with the same id. */
export type Changes = { cancel: string[]; schedule: Reminder[]; spent: string[] };

// Nearer than this, a notification may fire while it is being replaced, and iOS refuses the date.
const TOO_NEAR = 2 * SECOND;

/** A later day can only be spent by a clock that was wrong, and must get its reminder after all. */
const recentIds = (now: Instant): string[] =>
  daysFrom(addDays(dayAt(now), -2), 4).flatMap((day) => [
    dailyId("quote", day),
    dailyId("evening", day),
  ]);

/** What turns the pending notifications into the wanted ones, with no day reminded twice. */
export function reminderChanges({ now, wanted, pending, history, renew }: State): Changes {
  const held = new Map(pending.map((one) => [one.id, one]));
  const isDue = (one: Pending | undefined) => one !== undefined && one.at <= now + TOO_NEAR;
  const hasFired = (id: string) => history.armed.includes(id) && !held.has(id);
  const spent = recentIds(now).filter(
    (id) => history.spent.includes(id) || hasFired(id) || isDue(held.get(id)),
  );

  const keep: string[] = [];
  const schedule: Reminder[] = [];
  for (const reminder of wanted) {
    const old = held.get(reminder.id);
    // One that is due and still pending is on its way: Android may deliver it minutes late.
    const isRight = old?.body === reminder.body && (isDue(old) || old.at === reminder.at);
    const canSchedule = !isDue(reminder) && !spent.includes(reminder.id);
    if (canSchedule && (renew || !isRight)) schedule.push(reminder);
    else if (isRight) keep.push(reminder.id);
  }

  const staying = new Set([...keep, ...schedule.map(({ id }) => id)]);
  return { cancel: [...held.keys()].filter((id) => !staying.has(id)), schedule, spent };
}
