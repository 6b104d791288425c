import { RATE_LIMITS, type RateLimit, type RateLimitName } from "@gunbegun/domain/community";
import { addDays, dayAt, type Instant, SECOND, startOfDay } from "@gunbegun/domain/days";
import { and, eq, gt, gte, lte, sql } from "drizzle-orm";

import { placeholders, prepared } from "../db/prepared";
import { rateLimits } from "../db/schema";
import { ApiError, found } from "../http/api-error";
import type { Scope } from "../scope";

/** Whose uses are counted, and from which network if the limit gives each a share. */
type Use = [name: RateLimitName, subject: string, network?: string];

const windowEnd = ({ per }: RateLimit, now: Instant) =>
  new Date(per === "day" ? startOfDay(addDays(dayAt(now), 1)) : now + per);

/** Always in this order, in which their rows are locked too. */
function countersOf(...[name, subject, network]: Use) {
  const { max, fromOneNetwork }: RateLimit = RATE_LIMITS[name];
  const whole = { subject, name, max };
  if (!network || !fromOneNetwork) return [whole];
  return [{ subject, name: `${name} ${network}`, max: fromOneNetwork }, whole];
}

const rowOf = ({ subject, name }: { subject: string; name: string }) =>
  and(eq(rateLimits.subject, subject), eq(rateLimits.name, name));

const refusal = (name: RateLimitName, until: Date, now: Instant) =>
  new ApiError(name, { retryAfter: Math.ceil((until.getTime() - now) / SECOND) });

const countUse = prepared("count_use", (db) => {
  const over = lte(rateLimits.expiresAt, sql.placeholder("now"));
  return db
    .insert(rateLimits)
    .values({ ...placeholders("subject", "name", "expiresAt"), count: 1 })
    .onConflictDoUpdate({
      target: [rateLimits.subject, rateLimits.name],
      set: {
        count: sql`case when ${over} then 1 else ${rateLimits.count} + 1 end`,
        expiresAt: sql`case when ${over} then excluded.expires_at else ${rateLimits.expiresAt} end`,
      },
    })
    .returning();
});

/** Counts one use or refuses it. In a transaction, a use that fails later is not counted. */
export async function spend({ db, now }: Scope, ...use: Use) {
  const [name] = use;
  const window = { now: new Date(now), expiresAt: windowEnd(RATE_LIMITS[name], now) };
  for (const { max, ...key } of countersOf(...use)) {
    const { count, expiresAt } = found(await countUse(db, { ...key, ...window }));
    if (count > max) throw refusal(name, expiresAt, now);
  }
}

/** Refuses as `spend` would, and counts nothing. */
export async function refuseIfSpent({ db, now }: Scope, ...use: Use) {
  const current = gt(rateLimits.expiresAt, new Date(now));
  for (const counter of countersOf(...use)) {
    const [spent] = await db
      .select()
      .from(rateLimits)
      .where(and(rowOf(counter), current, gte(rateLimits.count, counter.max)));
    if (spent) throw refusal(use[0], spent.expiresAt, now);
  }
}

export async function refund({ db }: Scope, ...use: Use) {
  const oneLess = { count: sql`greatest(${rateLimits.count} - 1, 0)` };
  for (const counter of countersOf(...use)) {
    await db.update(rateLimits).set(oneLess).where(rowOf(counter));
  }
}

export async function reset({ db }: Scope, ...use: Use) {
  for (const counter of countersOf(...use)) await db.delete(rateLimits).where(rowOf(counter));
}
