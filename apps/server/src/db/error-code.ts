/** The SQLSTATE or system code behind a failed query. Drizzle wraps the driver's error. */
export function errorCodeOf(error: unknown): string {
  if (!(error instanceof Error)) return "";
  return "code" in error && typeof error.code === "string" ? error.code : errorCodeOf(error.cause);
}

export const DEADLOCK = "40P01";
export const FOREIGN_KEY_VIOLATION = "23503";
