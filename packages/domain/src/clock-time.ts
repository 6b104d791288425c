import * as z from "zod/mini";

import { parseInRange, type Range } from "./range";

/** `HH:mm`. Times compare and sort as plain strings. */
export const clockTimeSchema = z.iso.time({ precision: -1 });

export const HOUR_RANGE: Range = { min: 0, max: 23, step: 1 };
export const MINUTE_RANGE: Range = { min: 0, max: 59, step: 5 };

/** `HH:mm` from an hour and a minute as they were typed, or `null` when either is not one. */
export function clockTime(hour: string, minute: string): string | null {
  const parts = [parseInRange(hour, HOUR_RANGE), parseInRange(minute, MINUTE_RANGE)];
  return parts.includes(null) ? null : parts.map((part) => `${part}`.padStart(2, "0")).join(":");
}
