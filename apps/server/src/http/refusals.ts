import { isErrorCode } from "@gunbegun/domain/api/errors";
import { DrizzleQueryError } from "drizzle-orm";
import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from "fastify";

import { errorCodeOf } from "../db/error-code";

import { ApiError } from "./api-error";

/** Lost connections, a server that is starting or stopping, and one with no room left. */
const DATABASE_DOWN = /^(08|53|57P|ECONN|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)/;

/** A transaction that gets no connection from the pool fails with these words and no code. */
const NO_CONNECTION = /^(timeout exceeded when trying to connect|Connection terminated)/;

/** A rule with an error code of its own carries that code as its message. */
export function invalidInput(problem = "", field?: string): ApiError {
  if (isErrorCode(problem)) return new ApiError(problem, { field });
  return new ApiError("invalid_request", { field, message: `${field ?? "Input"}: ${problem}` });
}

function isDatabaseDown(error: unknown): boolean {
  if (error instanceof Error && NO_CONNECTION.test(error.message)) return true;
  const code = errorCodeOf(error);
  // The driver gives a connection that ends in mid-query no code at all.
  return DATABASE_DOWN.test(code) || (error instanceof DrizzleQueryError && code === "");
}

/** A failure's cause goes to the log, and the caller gets only a code. */
export function toRefusal(error: unknown, log: FastifyBaseLogger): ApiError {
  const refusal =
    error instanceof ApiError
      ? error
      : new ApiError(isDatabaseDown(error) ? "unavailable" : "internal", {}, error);
  if (refusal.status >= 500) log.error({ err: refusal.cause }, refusal.body.code);
  return refusal;
}

function fromFastify(error: FastifyError, log: FastifyBaseLogger): ApiError {
  const { statusCode = 500, validation, validationContext } = error;
  if (statusCode === 404 || validationContext === "params") return new ApiError("not_found");
  if (statusCode === 413) return new ApiError("body_too_large");
  const issue = validation?.[0];
  if (issue) return invalidInput(issue.message, issue.instancePath.split("/")[1] || undefined);
  return statusCode < 500 ? new ApiError("invalid_request") : toRefusal(error, log);
}

export function sendRefusal(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { status, body } = fromFastify(error, request.log);
  if (body.retryAfter !== undefined) reply.header("retry-after", body.retryAfter);
  reply.status(status).send(body);
}
