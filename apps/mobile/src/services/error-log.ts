export const ERROR_SOURCES = ["crash", "screen", "server", "storage"] as const;

export type LoggedError = {
  at: number;
  source: (typeof ERROR_SOURCES)[number];
  /** Made of the code's own words: an error's name, a call's path pattern, a kind of record. */
  what: string;
  trace: string[];
};

const TRACE_LINES = 6;

let keep: ((entry: LoggedError) => Promise<unknown>) | undefined;

/** The log is handed its storage, so that what talks to the server can write to it. */
export function connectErrorLog(keeper: NonNullable<typeof keep>): void {
  keep = keeper;
}

export async function logError(source: LoggedError["source"], what: string, trace: string[] = []) {
  await keep?.({ at: Date.now(), source, what, trace }).catch(() => undefined);
}

/** An error's message can quote what the student wrote, so only its name and frames are kept. */
export function logThrown(source: LoggedError["source"], error: unknown): Promise<void> {
  if (!(error instanceof Error)) return logError(source, typeof error);
  const trace = (error.stack ?? "")
    .replace(error.message, "")
    .split("\n")
    .filter((line) => /:\d+:\d+\)?$/.test(line))
    .slice(0, TRACE_LINES)
    .map((line) => line.trim().replace(/[^\s(@]*\//, ""));
  return logError(source, error.name, trace);
}
