import * as z from "zod/mini";

import { createShelf } from "@/stores/shelf";

export const THEME_CHOICES = ["system", "light", "dark"] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export const themeShelf = createShelf<ThemeChoice>({
  name: "theme",
  schema: z.enum(THEME_CHOICES),
  empty: "system",
  shared: true,
});

export const chooseTheme = (choice: ThemeChoice): Promise<boolean> =>
  themeShelf.update(() => choice);
