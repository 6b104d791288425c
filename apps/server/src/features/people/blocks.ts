import { and, desc, eq, ne } from "drizzle-orm";

import { personColumns, toPerson } from "../../access/person";
import { friendshipBetween } from "../../access/relations";
import { blocks, friendships, users } from "../../db/schema";
import { ApiError, found } from "../../http/api-error";
import { before, type Cursor, PAGE_AND_ONE, toPage } from "../../http/paging";
import { announce } from "../../notify/announce";
import type { Call } from "../../scope";
import { lockPair, write } from "../../writes/transaction";
import { closeThreadsWith } from "../chat/requests";
import { announceRequest } from "../chat/thread";

import { knownUser } from "./people";

export async function block(call: Call, otherId: string): Promise<void> {
  if (otherId === call.viewer.id) throw new ApiError("forbidden");
  const closed = await write(call, async (call) => {
    const { db, viewer } = call;
    await lockPair(call, otherId);
    if (await db.$count(blocks, blockOf(call, otherId))) return [];
    await db.select({ id: users.id }).from(users).where(knownUser(call, otherId)).then(found);
    await db.insert(blocks).values({ blockerId: viewer.id, blockedId: otherId });
    // A declined request stays, or blocking and unblocking would be a way to ask again.
    await db
      .delete(friendships)
      .where(and(friendshipBetween(viewer.id, otherId), ne(friendships.state, "declined")));
    return closeThreadsWith(call, otherId);
  });
  announce(call, [otherId], "circle:update");
  for (const id of closed) await announceRequest(call, id);
}

const blockOf = ({ viewer }: Call, otherId: string) =>
  and(eq(blocks.blockerId, viewer.id), eq(blocks.blockedId, otherId));

export async function unblock(call: Call, otherId: string): Promise<void> {
  await call.db.delete(blocks).where(blockOf(call, otherId));
}

export async function listBlocked({ db, viewer }: Call, cursor: Cursor) {
  const rows = await db
    .select({ seq: blocks.seq, ...personColumns(users) })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(and(eq(blocks.blockerId, viewer.id), before(blocks.seq, cursor)))
    .orderBy(desc(blocks.seq))
    .limit(PAGE_AND_ONE);
  return toPage(rows, toPerson);
}
