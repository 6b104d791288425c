import type { WallClock } from "@gunbegun/domain/reminders/reminders";

/** A date and time without an offset are read in the phone's zone, summer time included. */
export const wallClock: WallClock = (date, time) => new Date(`${date}T${time}:00`).getTime();
