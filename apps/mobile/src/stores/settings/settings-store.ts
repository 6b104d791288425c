import {
  DEFAULT_SETTINGS,
  settingsSchema,
  switchEveningReminder,
  type Settings,
} from "@gunbegun/domain/settings";

import { unchanged } from "@/services/storage/records";
import { createShelf } from "@/stores/shelf";

export const settingsShelf = createShelf({
  name: "settings",
  schema: settingsSchema,
  migrations: [unchanged],
  empty: DEFAULT_SETTINGS,
});

export const changeSettings = (change: Partial<Settings>): Promise<boolean> =>
  settingsShelf.update((settings) => ({ ...settings, ...change }));

export const setEveningReminder = (isOn: boolean): Promise<boolean> =>
  settingsShelf.update((settings) => switchEveningReminder(settings, isOn));
