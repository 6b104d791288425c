import type { Table } from "@gunbegun/domain/api/circle";
import { MINUTE } from "@gunbegun/domain/days";
import type { Track } from "@gunbegun/domain/tracks";
import { and, count, desc, eq, gt, sql } from "drizzle-orm";

import { chooseTrack } from "../../access/permissions";
import { friendIds } from "../../access/relations";
import { perDatabase } from "../../db/per-database";
import { seats, users } from "../../db/schema";
import type { Call } from "../../scope";

import { setCheckIn } from "./check-ins";

const queriesOf = perDatabase((db) => {
  const viewerId = sql.placeholder("viewerId");
  const taken = and(
    eq(seats.track, sql.placeholder("track")),
    gt(seats.endsAt, sql`${sql.placeholder("now")}::timestamptz`),
  );
  return {
    count: db.select({ count: count() }).from(seats).where(taken).prepare("table_count"),
    // A block ends a friendship, so nobody who is blocked is among these.
    known: db
      .select({ id: users.id, displayName: users.displayName, endsAt: seats.endsAt })
      .from(seats)
      .innerJoin(users, eq(users.id, seats.userId))
      .where(
        and(taken, sql`${seats.userId} = any(array${friendIds(viewerId)} || ${viewerId}::uuid)`),
      )
      .orderBy(desc(seats.endsAt), users.id)
      .prepare("table_known"),
  };
});

export async function readTable({ db, now, viewer }: Call, track: Track): Promise<Table> {
  const queries = queriesOf(db);
  const values = { viewerId: viewer.id, track, now: new Date(now).toISOString() };
  const [[taken], known] = await Promise.all([
    queries.count.execute(values),
    queries.known.execute(values),
  ]);
  const friends = viewer.role === "student" ? known.filter(({ id }) => id !== viewer.id) : [];
  return {
    // The two are read apart, and someone may have sat down in between.
    count: Math.max(taken?.count ?? 0, known.length),
    seated: known.some(({ id }) => id === viewer.id),
    friends: friends.map((friend) => ({ ...friend, endsAt: friend.endsAt.toISOString() })),
  };
}

/** Takes the place of the viewer's earlier seat. Whoever sits down is in. */
export async function takeSeat(call: Call, minutes: number): Promise<void> {
  const seat = { track: chooseTrack(call), endsAt: new Date(call.now + minutes * MINUTE) };
  await call.db
    .insert(seats)
    .values({ ...seat, userId: call.viewer.id })
    .onConflictDoUpdate({ target: seats.userId, set: seat });
  // Last, since it locks the track's totals until the transaction ends.
  await setCheckIn(call);
}

export const leaveSeat = ({ db, viewer }: Call) =>
  db.delete(seats).where(eq(seats.userId, viewer.id));
