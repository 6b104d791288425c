import * as z from "zod/mini";

import { clockTimeSchema } from "./clock-time";
import { DEFAULT_WEEKLY_AIM } from "./road/week";
import { DEFAULT_TIMER_SETTINGS, timerSettingsSchema } from "./timer/settings";

export const settingsSchema = z.extend(timerSettingsSchema, {
  /** Both times are on the phone's own wall clock. */
  quoteTime: clockTimeSchema,
  /** `null` while the evening reminder is off. */
  eveningTime: z.nullable(clockTimeSchema),
  /** The time that it had when it was last turned off. */
  lastEveningTime: z.optional(clockTimeSchema),
  weeklyAim: z.int(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_TIMER_SETTINGS,
  quoteTime: "08:00",
  eveningTime: null,
  weeklyAim: DEFAULT_WEEKLY_AIM,
};

const SUGGESTED_EVENING_TIME = "21:00";

export function switchEveningReminder(settings: Settings, isOn: boolean): Settings {
  const time = settings.eveningTime ?? settings.lastEveningTime ?? SUGGESTED_EVENING_TIME;
  return { ...settings, eveningTime: isOn ? time : null, lastEveningTime: time };
}
