import { dayAt, hourAt, type Day } from "@gunbegun/domain/days";
import { create } from "zustand";

type Clock = { today: Day; hour: number };

function readClock(): Clock {
  const now = Date.now();
  return { today: dayAt(now), hour: hourAt(now) };
}

/** Istanbul's day and hour. Every screen reads this one value, so they all turn together. */
export const useClock = create<Clock>(readClock);

export const refreshClock = (): void => useClock.setState(readClock());

export const useToday = (): Day => useClock((clock) => clock.today);
