import * as z from "zod/mini";

import { DEFAULT_WEEKLY_AIM } from "./road/study-log";
import { DEFAULT_TIMER_SETTINGS, timerSettingsSchema } from "./timer/settings";

/** `HH:mm` on the phone's own wall clock. */
const clockTimeSchema = z.iso.time({ precision: -1 });

export const settingsSchema = z.extend(timerSettingsSchema, {
  quoteTime: clockTimeSchema,
  /** `null` while the evening reminder is off. */
  eveningTime: z.nullable(clockTimeSchema),
  weeklyAim: z.int(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_TIMER_SETTINGS,
  quoteTime: "08:00",
  eveningTime: null,
  weeklyAim: DEFAULT_WEEKLY_AIM,
};
