import { MINUTE } from "@gunbegun/domain/days";
import * as z from "zod/mini";

import { ERROR_SOURCES, type LoggedError } from "@/services/error-log";
import { disk } from "@/services/storage/records";
import { createShelf } from "@/stores/shelf";

const KEPT = 50;
const REPEATS_WITHIN = 10 * MINUTE;

const loggedErrorSchema = z.object({
  at: z.number(),
  source: z.enum(ERROR_SOURCES),
  what: z.string(),
  trace: z.array(z.string()),
});

/** Newest first. It names no account, and leaves the phone only when the student shares it. */
export const errorLogShelf = createShelf<LoggedError[]>({
  name: "error-log",
  schema: z.array(loggedErrorSchema),
  empty: [],
  shared: true,
  cache: true,
});

/** Repeats are left out, or a full disk would go on logging that it cannot write the log. */
export async function keepError(entry: LoggedError): Promise<void> {
  const isRepeat = ({ at, source, what, trace }: LoggedError) =>
    `${source}${what}${trace}` === `${entry.source}${entry.what}${entry.trace}` &&
    Math.abs(entry.at - at) < REPEATS_WITHIN;
  await errorLogShelf.update((log) => (log.some(isRepeat) ? log : [entry, ...log].slice(0, KEPT)));
  await disk.flush();
}
