import type { BrowserContextOptions } from "@playwright/test";

/** The browser that stands in for a phone in Türkiye. */
export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: "tr-TR",
  timezoneId: "Europe/Istanbul",
} satisfies BrowserContextOptions;

/** An instant from Istanbul's wall clock, as in `istanbul("2027-01-06 08:00")`. */
export const istanbul = (time: string): Date => new Date(`${time.replace(" ", "T")}+03:00`);
