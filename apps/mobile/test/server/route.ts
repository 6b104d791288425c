import { randomUUID } from "node:crypto";

import type { User } from "@gunbegun/domain/api/account/profile";
import type { Endpoint, ParsedOf, ReplyOf } from "@gunbegun/domain/api/endpoint";
import { isErrorCode, type ErrorBody, type ErrorCode } from "@gunbegun/domain/api/errors";
import type { Page, Person } from "@gunbegun/domain/api/fields";
import { PAGE_SIZE } from "@gunbegun/domain/community";
import type * as z from "zod/mini";

export class Refusal extends Error {
  readonly body: ErrorBody;

  constructor(code: ErrorCode, retryAfter?: number) {
    super(code);
    this.body = { code, message: code, retryAfter };
  }
}

export function refuse(code: ErrorCode, retryAfter?: number): never {
  throw new Refusal(code, retryAfter);
}

/** Who is calling. `user` refuses when read before onboarding. */
export type Caller = { email: string; readonly user: User };

export type Handler<E extends Endpoint> = (input: ParsedOf<E>, caller: Caller) => ReplyOf<E>;
export type Route = { endpoint: Endpoint; handle: (input: never, caller: Caller) => unknown };

export const route = <E extends Endpoint>(endpoint: E, handle: Handler<E>): Route => ({
  endpoint,
  handle,
});

export const created = () => ({ id: randomUUID(), createdAt: new Date().toISOString() });

export const personOf = ({ id, displayName, badge, teacherStatus, isSample }: User): Person => ({
  id,
  displayName,
  badge,
  isTeacher: teacherStatus === "approved",
  isSample,
});

export function pageAt<Item>(items: Item[], cursor = "0", size = PAGE_SIZE): Page<Item> {
  const end = Number(cursor) + size;
  return { items: items.slice(end - size, end), nextCursor: end < items.length ? `${end}` : null };
}

export function checked<T>(schema: z.ZodMiniType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const code = result.error.issues[0]?.message ?? "";
  return refuse(isErrorCode(code) ? code : "invalid_request");
}
