import { ERROR_STATUS, errorBodySchema, type ErrorCode } from "@gunbegun/domain/api/errors";
import { safeParseReply } from "@gunbegun/domain/api/unknown-kinds";

/** The server's codes, and `offline` for a call that got no answer. */
export type FailureCode = ErrorCode | "offline";

export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    /** Seconds to wait, after a rate limit. */
    readonly retryAfter?: number,
  ) {
    super(code);
  }

  /**
   * A body that is not one of ours comes from a proxy that cannot reach the server. A code that is
   * newer than this app is a refusal, unless its status says to try again later.
   */
  static fromBody(body: unknown, status = 400): ApiError {
    const { data } =
      status < 429 ? safeParseReply(errorBodySchema, body) : errorBodySchema.safeParse(body);
    return new ApiError(data?.code ?? "unavailable", data?.retryAfter);
  }
}

export const failureCode = (error: unknown): FailureCode =>
  error instanceof ApiError ? error.code : "internal";

/** Whether the very same call may well succeed in a moment. */
export function isPassing(error: unknown): boolean {
  const code = failureCode(error);
  return code === "offline" || ERROR_STATUS[code] >= 500;
}
