import { dayAt } from "@gunbegun/domain/days";
import type { Track } from "@gunbegun/domain/tracks";
import { eq, lt } from "drizzle-orm";

import { addToTotal } from "../../counts/circle-totals";
import { checkIns, circleTotals } from "../../db/schema";
import type { Call, Scope } from "../../scope";

/** Takes the place of the viewer's earlier check-in, which may be on the other track. */
export async function addCheckIn(call: Call, track: Track): Promise<void> {
  const circle = { day: dayAt(call.now), track };
  await removeCheckIn(call, call.viewer.id);
  await call.db.insert(checkIns).values({ ...circle, userId: call.viewer.id });
  await addToTotal(call, circle, "checkIns", 1);
}

export async function removeCheckIn(scope: Scope, userId: string): Promise<void> {
  const removed = await scope.db.delete(checkIns).where(eq(checkIns.userId, userId)).returning();
  for (const circle of removed) await addToTotal(scope, circle, "checkIns", -1);
}

/** Kept longer, check-ins would be a record of the days on which a student studied. */
export async function forgetPastCircles({ db, now }: Scope): Promise<void> {
  for (const table of [checkIns, circleTotals])
    await db.delete(table).where(lt(table.day, dayAt(now)));
}
