import { LogController, type FastifyReply, type FastifyRequest } from "fastify";

import type { Settings } from "../settings";

type LoggedError = { type: string; message: string; stack: string; causes?: unknown[] };

/** Fields that say what went wrong without quoting any data. */
const SAFE_FIELDS = ["code", "syscall", "table", "constraint", "command", "responseCode"];

const safeFields = (error: Error) =>
  Object.fromEntries(Object.entries(error).filter(([field]) => SAFE_FIELDS.includes(field)));

function causesOf({ cause }: Error): unknown[] {
  if (!(cause instanceof Error)) return [];
  return [{ type: cause.constructor.name, ...safeFields(cause) }, ...causesOf(cause)];
}

/**
 * An error's message may quote a query's parameters or a mail's recipient, so the log gets the
 * error's kind, its codes and where it was thrown, and never its words.
 */
export function describeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error, message: "", stack: "" };
  const { stack = "", message } = error;
  const start = stack.indexOf(message);
  return {
    ...safeFields(error),
    type: error.constructor.name,
    message: "",
    stack: start < 0 ? "" : stack.slice(start + message.length).replace(/^.*\n/, ""),
    causes: causesOf(error),
  };
}

/** Logs hold no token, e-mail or IP address, and nothing that a user wrote. */
export const loggerOptions = ({ logLevel }: Settings) => ({
  level: logLevel,
  serializers: {
    // The route's pattern, since the address itself holds ids and whatever the caller put there.
    req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),
    err: describeError,
  },
  hooks: {
    // Fastify and pino both repeat an error's message as the line's own text.
    logMethod(this: unknown, [first, ...rest]: unknown[], write: (...parts: unknown[]) => void) {
      const fields = first instanceof Error ? { err: first } : first;
      const error = fields instanceof Object && "err" in fields ? fields.err : undefined;
      const repeats = error instanceof Error && (rest[0] ?? error.message) === error.message;
      write.apply(this, repeats ? [fields, "failed"] : [first, ...rest]);
    },
  },
});

/** Fastify writes one line as a call comes in and another as it ends. One says it all. */
export class OneLinePerCall extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    req: FastifyRequest,
    res: FastifyReply,
  ): void {
    const call = { req, res, responseTime: res.elapsedTime };
    if (error) res.log.error({ ...call, err: error }, "request errored");
    else res.log.info(call, "request completed");
  }
}
