import type { Friend } from "@gunbegun/domain/api/people";
import { type Day, dayAt } from "@gunbegun/domain/days";
import { and, eq, or, type SQL, sql } from "drizzle-orm";

import { personColumns, toPerson } from "../../access/person";
import { friendshipBetween, type Reader } from "../../access/relations";
import { checkIns, cheers, friendships, users } from "../../db/schema";
import { after, type Cursor, PAGE_AND_ONE, toPage } from "../../http/paging";
import { announce } from "../../notify/announce";
import type { Call } from "../../scope";
import { lockPair, write } from "../../writes/transaction";

/** The viewer's side of `friendships`. */
export const involvesViewer = ({ viewer }: Reader) =>
  or(eq(friendships.fromId, viewer.id), eq(friendships.toId, viewer.id));

/** Joins `users` to whichever side of a friendship is not the viewer. */
export const otherSide = ({ viewer }: Reader) =>
  eq(
    users.id,
    sql`case when ${friendships.fromId} = ${viewer.id} then ${friendships.toId} else ${friendships.fromId} end`,
  );

export function selectFriends(reader: Reader, today: Day | SQL, condition: SQL | undefined) {
  const { db, viewer } = reader;
  return db
    .select({
      seq: friendships.seq,
      person: personColumns(users),
      checkInDay: checkIns.day,
      tookStep: checkIns.tookStep,
      cheerId: cheers.id,
    })
    .from(friendships)
    .innerJoin(users, otherSide(reader))
    .leftJoin(checkIns, and(eq(checkIns.userId, users.id), eq(checkIns.day, today)))
    .leftJoin(
      cheers,
      and(eq(cheers.toId, users.id), eq(cheers.day, today), eq(cheers.fromId, viewer.id)),
    )
    .where(and(involvesViewer(reader), eq(friendships.state, "accepted"), condition))
    .orderBy(friendships.seq);
}

type FriendRow = Awaited<ReturnType<typeof selectFriends>>[number];

export const toFriend = ({ person, checkInDay, cheerId }: FriendRow): Friend => ({
  ...toPerson(person),
  checkedIn: checkInDay !== null,
  cheered: cheerId !== null,
});

export const listFriends = async (call: Call, cursor: Cursor) =>
  toPage(
    await selectFriends(call, dayAt(call.now), after(friendships.seq, cursor)).limit(PAGE_AND_ONE),
    toFriend,
  );

export async function removeFriend(call: Call, otherId: string): Promise<void> {
  const ended = await write(call, async (call) => {
    const { db, viewer } = call;
    const ownRequest = and(eq(friendships.state, "pending"), eq(friendships.fromId, viewer.id));
    await lockPair(call, otherId);
    return db
      .delete(friendships)
      .where(
        and(
          friendshipBetween(viewer.id, otherId),
          or(eq(friendships.state, "accepted"), ownRequest),
        ),
      )
      .returning();
  });
  if (ended.length > 0) announce(call, [otherId], "circle:update");
}
