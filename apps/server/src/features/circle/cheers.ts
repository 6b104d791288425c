import type { Cheer } from "@gunbegun/domain/api/circle";
import { type CheerKind, PAGE_SIZE } from "@gunbegun/domain/community";
import { dayAt } from "@gunbegun/domain/days";
import { and, desc, eq, type SQL } from "drizzle-orm";

import { cheers, users } from "../../db/schema";
import { ApiError, found } from "../../http/api-error";
import type { Call } from "../../scope";
import { createOnce } from "../../writes/idempotency";
import { notify } from "../activity/notify";
import { selectFriends } from "../friends/friends";
import { personColumns, toPerson } from "../people/person";
import { notBlocked } from "../people/relations";

type NewCheer = { toId: string; kind: CheerKind };

async function findCheers({ db }: Call, condition: SQL | undefined): Promise<Cheer[]> {
  const rows = await db
    .select({ cheer: cheers, from: personColumns(users) })
    .from(cheers)
    .innerJoin(users, eq(users.id, cheers.fromId))
    .where(condition)
    .orderBy(desc(cheers.seq))
    .limit(PAGE_SIZE);
  return rows.map(({ cheer: { id, fromId, toId, kind, createdAt }, from }) => ({
    id,
    fromId,
    toId,
    from: toPerson(from),
    kind,
    createdAt: createdAt.toISOString(),
  }));
}

export const todaysCheers = (call: Call) =>
  findCheers(
    call,
    and(
      eq(cheers.toId, call.viewer.id),
      eq(cheers.day, dayAt(call.now)),
      notBlocked(call.viewer.id, cheers.fromId),
    ),
  );

export async function sendCheer(call: Call, cheer: NewCheer): Promise<Cheer> {
  const id = await createOnce(call, (call) => insertCheer(call, cheer));
  return found(await findCheers(call, eq(cheers.id, id)));
}

async function insertCheer(call: Call, { toId, kind }: NewCheer): Promise<string> {
  const { db, now, viewer } = call;
  await selectFriends(call, eq(users.id, toId)).then(found);
  const [cheer] = await db
    .insert(cheers)
    .values({ fromId: viewer.id, toId, kind, day: dayAt(now), createdAt: new Date(now) })
    .onConflictDoNothing()
    .returning();
  if (!cheer) throw new ApiError("already_cheered");
  await notify(call, { userId: toId, kind: "cheer", actorId: viewer.id, cheer: kind });
  return cheer.id;
}
