import { dayAt } from "@gunbegun/domain/days";
import { eq, lt, lte, sql } from "drizzle-orm";

import { chooseTrack } from "../../access/permissions";
import { addToTotals } from "../../counts/circle-totals";
import { placeholders, prepared } from "../../db/prepared";
import { checkIns, circleTotals, seats } from "../../db/schema";
import type { Call, Scope } from "../../scope";

const findCheckIn = prepared("find_check_in", (db) =>
  db
    .select()
    .from(checkIns)
    .where(eq(checkIns.userId, sql.placeholder("userId"))),
);

const insertCheckIn = prepared("insert_check_in", (db) =>
  db.insert(checkIns).values(placeholders("userId", "day", "track", "tookStep")),
);

async function removeCheckIn(scope: Scope, userId: string) {
  const removed = await scope.db.delete(checkIns).where(eq(checkIns.userId, userId)).returning();
  for (const row of removed)
    await addToTotals(scope, row, { checkIns: -1, steps: -Number(row.tookStep) });
}

/** Puts the viewer in today's circle. Without `tookStep`, what they said of the step stays. */
export async function setCheckIn(call: Call, tookStep?: boolean): Promise<void> {
  const { db, viewer } = call;
  const circle = { day: dayAt(call.now), track: chooseTrack(call) };
  const [earlier] = await findCheckIn(db, { userId: viewer.id });
  const isIn = earlier?.day === circle.day && earlier.track === circle.track;
  const tookBefore = isIn && earlier.tookStep;
  // Taking the step back is no way of saying "I am in".
  if (isIn ? tookBefore === (tookStep ?? tookBefore) : tookStep === false) return;
  if (earlier) await removeCheckIn(call, viewer.id);
  await insertCheckIn(db, { ...circle, userId: viewer.id, tookStep: tookStep ?? false });
  await addToTotals(call, circle, { checkIns: 1, steps: Number(tookStep ?? false) });
}

/** Takes back the check-in, and with it the step and the seat. */
export async function leaveCircle(scope: Scope, userId: string): Promise<void> {
  await scope.db.delete(seats).where(eq(seats.userId, userId));
  await removeCheckIn(scope, userId);
}

/** Kept longer, these would be a record of when a student studied. */
export async function forgetPastCircles({ db, now }: Scope): Promise<void> {
  await db.delete(seats).where(lte(seats.endsAt, new Date(now)));
  for (const table of [checkIns, circleTotals])
    await db.delete(table).where(lt(table.day, dayAt(now)));
}
