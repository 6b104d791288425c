import * as z from "zod/mini";

import { dayAt, type Instant } from "../days";

/** Ten years of nine tasks and nine rounds a day take about half of this. */
export const MAX_FILE_BYTES = 32 * 1024 * 1024;

export type FileProblem = "foreign" | "cut" | "damaged" | "newer" | "too-large";

const FORMAT = "gunbegun-records";
const VERSION = 1;
/** A file that was saved again in another encoding has these spoiled, and every title with them. */
const LETTERS = "çğıöşü";

const headSchema = z.object({ format: z.literal(FORMAT), v: z.int() });

const fileSchema = z.object({
  letters: z.literal(LETTERS),
  savedAt: z.iso.datetime(),
  /** Each kind as the phone stores it, with a version of its own. */
  records: z.record(z.string(), z.unknown()),
});

export type RecordsFile = { savedAt: Instant; records: Record<string, unknown> };

export const fileNameAt = (now: Instant): string => `gunbegun-${dayAt(now)}.json`;

export const writeFile = ({ savedAt, records }: RecordsFile): string =>
  JSON.stringify({
    format: FORMAT,
    v: VERSION,
    letters: LETTERS,
    savedAt: new Date(savedAt).toISOString(),
    records,
  });

export function readFile(text: string): RecordsFile | FileProblem {
  let json: unknown;
  try {
    // Trimming also takes off a byte order mark.
    json = JSON.parse(text.trim());
  } catch {
    return text.trim() === "" || text.slice(0, 200).includes(FORMAT) ? "cut" : "foreign";
  }
  const head = headSchema.safeParse(json).data;
  if (!head) return "foreign";
  if (head.v > VERSION) return "newer";
  const file = fileSchema.safeParse(json).data;
  return file ? { savedAt: Date.parse(file.savedAt), records: file.records } : "damaged";
}
