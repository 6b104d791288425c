import { ERROR_STATUS, type ErrorBody, type ErrorCode } from "@gunbegun/domain/api/errors";

import { ERROR_MESSAGES } from "./error-messages";

/** A refusal that the caller is meant to see. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(code: ErrorCode, details: Partial<Omit<ErrorBody, "code">> = {}, cause?: unknown) {
    super(code, { cause });
    this.status = ERROR_STATUS[code];
    this.body = { code, message: ERROR_MESSAGES[code], ...details };
  }
}

/** The first row. What is missing and what the caller may not see get the same answer. */
export function found<Row>([row]: Row[]): Row {
  if (row === undefined) throw new ApiError("not_found");
  return row;
}
