import type { Endpoint, InputOf, ReplyOf } from "@gunbegun/domain/api/endpoint";

import { newId } from "@/services/stamp";

import { withAccess } from "./access";
import { send, type Input } from "./transport";

/**
 * Calls the server, or rejects with an `ApiError`. A creating call always carries an idempotency
 * key; pass the same `key` when the student sends the same thing again.
 */
export function call<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  key?: string,
): Promise<ReplyOf<E>>;
export function call(endpoint: Endpoint, input: Input, givenKey?: string): Promise<unknown> {
  const key = endpoint.status === 201 ? (givenKey ?? newId()) : undefined;
  if (endpoint.open) return send(endpoint, input, { key });
  return withAccess((accessToken) => send(endpoint, input, { accessToken, key }));
}
