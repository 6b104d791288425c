import { IDEMPOTENCY_HEADER } from "@gunbegun/domain/api/endpoint";
import { DAY } from "@gunbegun/domain/days";
import { and, eq } from "drizzle-orm";
import type { FastifyRequest } from "fastify";

import { idempotencyKeys } from "../db/schema";
import { sha256 } from "../hash";
import { ApiError } from "../http/api-error";
import type { Call, Idempotency } from "../scope";

import { write } from "./transaction";

/** Long enough for a draft whose reply was lost just before a week without data. */
const KEY_LIFETIME = 7 * DAY;

export function idempotencyOf({ headers, url, body }: FastifyRequest): Idempotency | undefined {
  const key = headers[IDEMPOTENCY_HEADER];
  if (!key) return undefined;
  return { keyHash: sha256(String(key)), requestHash: sha256(JSON.stringify([url, body])) };
}

/**
 * Runs `create` and gives the id that it made, if any. A retry with the same key gets that id again and
 * runs nothing, so it meets no rate limit either.
 */
export const createOnce = <Id extends string | undefined>(
  call: Call,
  create: (call: Call) => Promise<Id>,
): Promise<Id | string> =>
  write(call, async (call) => {
    const { db, now, viewer, idempotency } = call;
    if (!idempotency) return create(call);
    const [earlier] = await db
      .select()
      .from(idempotencyKeys)
      .where(
        and(
          eq(idempotencyKeys.userId, viewer.id),
          eq(idempotencyKeys.keyHash, idempotency.keyHash),
        ),
      );
    if (earlier?.requestHash === idempotency.requestHash) return earlier.createdId;
    if (earlier) throw new ApiError("key_reused");
    const createdId = await create(call);
    if (createdId === undefined) return createdId;
    const expiresAt = new Date(now + KEY_LIFETIME);
    await db
      .insert(idempotencyKeys)
      .values({ ...idempotency, userId: viewer.id, createdId, expiresAt });
    return createdId;
  });
