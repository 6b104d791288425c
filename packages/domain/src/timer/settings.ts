import * as z from "zod/mini";

import type { Range } from "../range";

export const timerSettingsSchema = z.object({
  focusMin: z.int(),
  shortMin: z.int(),
  longMin: z.int(),
  roundsBeforeLong: z.int(),
});

export type TimerSettings = z.infer<typeof timerSettingsSchema>;

export const DEFAULT_TIMER_SETTINGS: TimerSettings = {
  focusMin: 25,
  shortMin: 5,
  longMin: 15,
  roundsBeforeLong: 4,
};

export const TIMER_RANGES: Record<keyof TimerSettings, Range> = {
  focusMin: { min: 5, max: 90, step: 5, typedMin: 1 },
  shortMin: { min: 1, max: 30, step: 1 },
  longMin: { min: 5, max: 60, step: 5 },
  roundsBeforeLong: { min: 2, max: 8, step: 1 },
};
