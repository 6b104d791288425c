import { dayAt } from "@gunbegun/domain/days";
import { eq, lt, lte, sql } from "drizzle-orm";

import { chooseTrack } from "../../access/permissions";
import { addToTotals } from "../../counts/circle-totals";
import { placeholders, prepared } from "../../db/prepared";
import { checkIns, circleTotals, seats, users } from "../../db/schema";
import { ApiError, found } from "../../http/api-error";
import type { Call, Scope } from "../../scope";

const lockMember = prepared("lock_member", (db) =>
  db
    .select({ status: users.status, track: users.track, earlier: checkIns })
    .from(users)
    .leftJoin(checkIns, eq(checkIns.userId, users.id))
    .where(eq(users.id, sql.placeholder("userId")))
    .for("share", { of: users }),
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
  // A suspension or a change of track may have come since the call was let in.
  const { earlier, status, track } = found(await lockMember(db, { userId: viewer.id }));
  if (status === "suspended" && tookStep !== false) throw new ApiError("suspended");
  if (track !== circle.track) throw new ApiError("not_found");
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
