import type { Table } from "@gunbegun/domain/api/circle";
import { MINUTE } from "@gunbegun/domain/days";
import type { Track } from "@gunbegun/domain/tracks";
import { and, desc, eq, gt, type SQL, sql } from "drizzle-orm";

import { chooseTrack } from "../../access/permissions";
import { friendIds, type Reader } from "../../access/relations";
import { spelledOut } from "../../db/nested";
import { placeholders, prepared } from "../../db/prepared";
import { seats, users } from "../../db/schema";
import type { Call, Viewer } from "../../scope";

import { setCheckIn } from "./check-ins";

/** How many are seated, and those of them whom the viewer knows: their friends and themselves. */
export function selectTable({ db, viewer }: Reader, now: SQL, track: Track) {
  const taken = and(eq(seats.track, track), gt(seats.endsAt, now));
  const knownIds = sql`${friendIds(viewer.id)} union all select ${viewer.id}`;
  return {
    count: spelledOut(db.$count(seats, taken)).mapWith(Number),
    // A block ends a friendship, so nobody who is blocked is among these.
    known: db
      .select({ id: users.id, displayName: users.displayName, endsAt: seats.endsAt })
      .from(seats)
      .innerJoin(users, eq(users.id, seats.userId))
      // "is true" keeps the search on the few ids. The morning's plan is made on an empty table,
      // where going through every seat that is taken looks as cheap.
      .where(sql`${seats.userId} = any(array(${knownIds})) and ${taken} is true`)
      .orderBy(desc(seats.endsAt), users.id),
  };
}

type KnownSeats = Awaited<ReturnType<typeof selectTable>["known"]>;

export function toTable(viewer: Viewer, count: number, known: KnownSeats): Table {
  const friends = viewer.role === "student" ? known.filter(({ id }) => id !== viewer.id) : [];
  return {
    count,
    seated: known.some(({ id }) => id === viewer.id),
    friends: friends.map((friend) => ({ ...friend, endsAt: friend.endsAt.toISOString() })),
  };
}

const putSeat = prepared("put_seat", (db) =>
  db
    .insert(seats)
    .values(placeholders("userId", "track", "endsAt"))
    .onConflictDoUpdate({
      target: seats.userId,
      set: { track: sql`excluded.track`, endsAt: sql`excluded.ends_at` },
    }),
);

/** Takes the place of the viewer's earlier seat. Whoever sits down is in. */
export async function takeSeat(call: Call, minutes: number): Promise<void> {
  const endsAt = new Date(call.now + minutes * MINUTE);
  await putSeat(call.db, { userId: call.viewer.id, track: chooseTrack(call), endsAt });
  // Last, since it locks the track's totals until the transaction ends.
  await setCheckIn(call);
}

export const leaveSeat = ({ db, viewer }: Call) =>
  db.delete(seats).where(eq(seats.userId, viewer.id));
