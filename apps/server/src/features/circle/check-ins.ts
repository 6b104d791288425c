import { dayAt } from "@gunbegun/domain/days";
import type { Track } from "@gunbegun/domain/tracks";
import { and, eq, lt, sql } from "drizzle-orm";

import { checkInCounts, checkIns } from "../../db/schema";
import type { Call, Scope } from "../../scope";

type Circle = { day: string; track: Track };

const countOf = ({ day, track }: Circle) =>
  and(eq(checkInCounts.day, day), eq(checkInCounts.track, track));

export async function readCheckIns({ db, viewer }: Call, circle: Circle) {
  const own = and(
    eq(checkIns.userId, viewer.id),
    eq(checkIns.day, circle.day),
    eq(checkIns.track, circle.track),
  );
  const [row] = await db
    .select({ count: checkInCounts.count, userId: checkIns.userId })
    .from(checkInCounts)
    .leftJoin(checkIns, own)
    .where(countOf(circle));
  return { checkInCount: row?.count ?? 0, checkedIn: Boolean(row?.userId) };
}

/** Takes the place of the viewer's earlier check-in, which may be on the other track. */
export async function addCheckIn(call: Call, track: Track): Promise<void> {
  const { db, now, viewer } = call;
  const circle = { day: dayAt(now), track };
  await removeCheckIn(call, viewer.id);
  await db.insert(checkIns).values({ ...circle, userId: viewer.id });
  await db
    .insert(checkInCounts)
    .values({ ...circle, count: 1 })
    .onConflictDoUpdate({
      target: [checkInCounts.day, checkInCounts.track],
      set: { count: sql`${checkInCounts.count} + 1` },
    });
}

export async function removeCheckIn({ db }: Scope, userId: string): Promise<void> {
  for (const circle of await db.delete(checkIns).where(eq(checkIns.userId, userId)).returning()) {
    await db
      .update(checkInCounts)
      .set({ count: sql`${checkInCounts.count} - 1` })
      .where(countOf(circle));
  }
}

/** Kept longer, they would be a record of the days on which a student studied. */
export async function forgetPastCheckIns({ db, now }: Scope): Promise<void> {
  for (const table of [checkIns, checkInCounts])
    await db.delete(table).where(lt(table.day, dayAt(now)));
}
