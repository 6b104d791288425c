import { dayAt } from "@gunbegun/domain/days";
import { badgeFor, POINTS, RANKS, withinCap } from "@gunbegun/domain/people/points";
import { and, eq, inArray, type SQL, sql, sum } from "drizzle-orm";

import { pointEntries, users } from "../db/schema";
import { found } from "../http/api-error";
import { notify } from "../notify/activity";
import type { Scope } from "../scope";

type Earning = Pick<
  typeof pointEntries.$inferInsert,
  "userId" | "kind" | "postId" | "commentId" | "otherId"
>;

type Change = { userId: string; amount: number };

export async function award(scope: Scope, ...earnings: Earning[]): Promise<void> {
  const entries = earnings.map((earning) => ({ ...earning, amount: POINTS[earning.kind] }));
  await scope.db.insert(pointEntries).values(entries);
  await applyChanges(scope, entries);
}

/** Awards what today's cap has room for. Nothing is entered for 0, so nothing is taken back. */
export async function awardCapped(scope: Scope, earning: Earning): Promise<void> {
  const { db, now } = scope;
  const cappedOn = dayAt(now);
  await db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, earning.userId))
    .for("no key update");
  const { earned } = await db
    .select({ earned: sum(pointEntries.amount) })
    .from(pointEntries)
    .where(and(eq(pointEntries.userId, earning.userId), eq(pointEntries.cappedOn, cappedOn)))
    .then(found);
  const entry = { ...earning, cappedOn, amount: withinCap(POINTS[earning.kind], Number(earned)) };
  if (entry.amount === 0) return;
  await db.insert(pointEntries).values(entry);
  await applyChanges(scope, [entry]);
}

/** Takes back for good exactly what the matching entries gave. */
export async function revoke(scope: Scope, entries: SQL | undefined): Promise<void> {
  const removed = await scope.db.delete(pointEntries).where(entries).returning();
  await applyChanges(scope, removed.filter((entry) => !entry.withheld).map(negated));
}

/** Sets the matching entries aside while a moderator hides what earned them, or restores them. */
export async function withhold(scope: Scope, entries: SQL | undefined, withheld: boolean) {
  const changed = await scope.db
    .update(pointEntries)
    .set({ withheld })
    .where(and(entries, eq(pointEntries.withheld, !withheld)))
    .returning();
  await applyChanges(scope, withheld ? changed.map(negated) : changed);
}

const negated = ({ userId, amount }: Change): Change => ({ userId, amount: -amount });

async function applyChanges(scope: Scope, changes: Change[]): Promise<void> {
  const totals = new Map<string, number>();
  for (const { userId, amount } of changes) totals.set(userId, (totals.get(userId) ?? 0) + amount);
  if (totals.size === 0) return;
  const { db } = scope;
  const affected = inArray(users.id, [...totals.keys()]);
  // By id, so that two transactions never wait for each other's users.
  if (totals.size > 1) {
    await db
      .select({ id: users.id })
      .from(users)
      .where(affected)
      .orderBy(users.id)
      .for("no key update");
  }
  const amounts = JSON.stringify(Object.fromEntries(totals));
  const changed = await db
    .update(users)
    .set({ points: sql`${users.points} + (${amounts}::text::jsonb ->> ${users.id}::text)::int` })
    .where(affected)
    .returning({ userId: users.id, points: users.points, topBadge: users.topBadge });
  for (const { userId, points, topBadge } of changed) {
    const badge = badgeFor(points);
    if (RANKS[badge] <= RANKS[topBadge]) continue;
    await db.update(users).set({ topBadge: badge }).where(eq(users.id, userId));
    await notify(scope, { userId, kind: "badge", badge });
  }
}
