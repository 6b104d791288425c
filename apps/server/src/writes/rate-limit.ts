import { RATE_LIMITS, type RateLimit, type RateLimitName } from "@gunbegun/domain/community";
import { addDays, dayAt, type Instant, SECOND, startOfDay } from "@gunbegun/domain/days";
import { and, eq, lte, sql } from "drizzle-orm";

import { rateLimits } from "../db/schema";
import { ApiError, found } from "../http/api-error";
import type { Scope } from "../scope";

const windowEnd = ({ per }: RateLimit, now: Instant) =>
  new Date(per === "day" ? startOfDay(addDays(dayAt(now), 1)) : now + per);

const counterOf = (name: RateLimitName, subject: string) =>
  and(eq(rateLimits.subject, subject), eq(rateLimits.name, name));

/** Counts one use or refuses it. In a transaction, a use that fails later is not counted. */
export async function spend({ db, now }: Scope, name: RateLimitName, subject: string) {
  const limit = RATE_LIMITS[name];
  const over = lte(rateLimits.expiresAt, new Date(now));
  const { count, expiresAt } = await db
    .insert(rateLimits)
    .values({ subject, name, count: 1, expiresAt: windowEnd(limit, now) })
    .onConflictDoUpdate({
      target: [rateLimits.subject, rateLimits.name],
      set: {
        count: sql`case when ${over} then 1 else ${rateLimits.count} + 1 end`,
        expiresAt: sql`case when ${over} then excluded.expires_at else ${rateLimits.expiresAt} end`,
      },
    })
    .returning()
    .then(found);
  if (count > limit.max) {
    throw new ApiError(name, { retryAfter: Math.ceil((expiresAt.getTime() - now) / SECOND) });
  }
}

export async function refund({ db }: Scope, name: RateLimitName, subject: string) {
  await db
    .update(rateLimits)
    .set({ count: sql`greatest(${rateLimits.count} - 1, 0)` })
    .where(counterOf(name, subject));
}

export async function reset({ db }: Scope, name: RateLimitName, subject: string) {
  await db.delete(rateLimits).where(counterOf(name, subject));
}
