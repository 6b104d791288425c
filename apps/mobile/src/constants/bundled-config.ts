import examDates from "@content/exam-dates.json";
import guidance from "@content/guidance.json";
import library from "@content/library.json";
import music from "@content/music.json";
import notes from "@content/notes.json";
import papers from "@content/papers.json";
import quotes from "@content/quotes.json";
import review from "@content/review.json";
import supportContacts from "@content/support-contacts.json";
import type { Config } from "@gunbegun/domain/content";

/**
 * What the app shows until it first hears from the server. JSON imports widen enums to strings;
 * the files themselves are checked against the schema in CI, so no start pays for that again.
 */
export const BUNDLED_CONFIG = {
  quotes,
  library,
  music,
  supportContacts,
  guidance,
  examDates,
  papers,
  notes,
  review,
  community: { YKS: true, LGS: true },
} as Config;
