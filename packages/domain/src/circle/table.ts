import type { Table } from "../api/circle";
import { MAX_SEAT_MINUTES } from "../community";
import { MINUTE, type Instant } from "../days";
import { isFocusing, isTicking, timeLeft, type Timer } from "../timer/timer";

export type SeatedFriend = {
  id: string;
  displayName: string;
  endsAt: Instant;
  minutesLeft: number;
};

/** The table without the viewer. `others` counts the friends too. */
export type Company = { friends: SeatedFriend[]; others: number };

/** A seat ends without a word from the server, so those that have ended are taken off here. */
export function companyAt({ count, seated, friends }: Table, now: Instant): Company {
  const staying = friends
    .map((friend) => ({ ...friend, endsAt: Date.parse(friend.endsAt) }))
    .filter(({ endsAt }) => endsAt > now)
    .map((friend) => ({
      ...friend,
      minutesLeft: Math.max(1, Math.round((friend.endsAt - now) / MINUTE)),
    }));
  return { friends: staying, others: count - Number(seated) - (friends.length - staying.length) };
}

/** A seat goes with a focus round that is running: not with a break, a stopwatch or a mock exam. */
export const canHaveSeat = (timer: Timer): boolean =>
  timer.mode.kind === "rounds" && isFocusing(timer) && isTicking(timer);

/** The length of a seat for the rest of the round, which is all that the server is told of it. */
export function seatMinutes(timer: Timer, now: Instant): number | null {
  const left = timer.run && canHaveSeat(timer) ? timeLeft(timer.run, now) : 0;
  return left > 0 ? Math.min(Math.ceil(left / MINUTE), MAX_SEAT_MINUTES) : null;
}

/** A timer that has not been touched for longer than any seat leaves alone another phone's seat. */
export const givesUpSeat = (timer: Timer, now: Instant): boolean =>
  !canHaveSeat(timer) && now - timer.touchedAt < MAX_SEAT_MINUTES * MINUTE;
