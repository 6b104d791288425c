import { DEFAULT_SETTINGS, settingsSchema, type Settings } from "@gunbegun/domain/settings";

import { createShelf } from "@/stores/shelf";

export const settingsShelf = createShelf({
  name: "settings",
  schema: settingsSchema,
  empty: DEFAULT_SETTINGS,
});

export const changeSettings = (change: Partial<Settings>): Promise<boolean> =>
  settingsShelf.update((settings) => ({ ...settings, ...change }));
