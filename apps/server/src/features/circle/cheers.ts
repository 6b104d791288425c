import type { Cheer } from "@gunbegun/domain/api/circle";
import { type CheerKind, PAGE_SIZE } from "@gunbegun/domain/community";
import { dayAt } from "@gunbegun/domain/days";
import { desc, eq, type SQL } from "drizzle-orm";

import { personColumns, toPerson } from "../../access/person";
import type { Reader } from "../../access/relations";
import { cheers, users } from "../../db/schema";
import { ApiError, found } from "../../http/api-error";
import { notify } from "../../notify/activity";
import { announce } from "../../notify/announce";
import type { Call } from "../../scope";
import { createOnce } from "../../writes/idempotency";
import { selectFriends } from "../people/friends";

type NewCheer = { toId: string; kind: CheerKind };

export const selectCheers = ({ db }: Reader, condition: SQL | undefined) =>
  db
    .select({ cheer: cheers, from: personColumns(users) })
    .from(cheers)
    .innerJoin(users, eq(users.id, cheers.fromId))
    .where(condition)
    .orderBy(desc(cheers.seq))
    .limit(PAGE_SIZE);

type CheerRow = Awaited<ReturnType<typeof selectCheers>>[number];

export const toCheer = ({
  cheer: { id, fromId, toId, kind, createdAt },
  from,
}: CheerRow): Cheer => ({
  id,
  fromId,
  toId,
  from: toPerson(from),
  kind,
  createdAt: createdAt.toISOString(),
});

export async function sendCheer(call: Call, cheer: NewCheer): Promise<Cheer> {
  const id = await createOnce(call, (call) => insertCheer(call, cheer));
  announce(call, [cheer.toId], "circle:update");
  return toCheer(await selectCheers(call, eq(cheers.id, id)).then(found));
}

async function insertCheer(call: Call, { toId, kind }: NewCheer): Promise<string> {
  const { db, now, viewer } = call;
  await selectFriends(call, dayAt(now), eq(users.id, toId)).then(found);
  const [cheer] = await db
    .insert(cheers)
    .values({ fromId: viewer.id, toId, kind, day: dayAt(now), createdAt: new Date(now) })
    .onConflictDoNothing()
    .returning();
  if (!cheer) throw new ApiError("already_cheered");
  await notify(call, { userId: toId, kind: "cheer", actorId: viewer.id, cheer: kind });
  return cheer.id;
}
