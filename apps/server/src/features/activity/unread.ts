import type { Unread } from "@gunbegun/domain/api/activity";
import { sql } from "drizzle-orm";

import { perDatabase } from "../../db/per-database";
import { found } from "../../http/api-error";
import type { Asker, Call } from "../../scope";
import { inboxCounts } from "../chat/inbox";
import { countWaiting } from "../moderation/queue";
import { friendRequestCount } from "../people/friend-requests";

import { selectUnreadActivity } from "./activity";

function prepare({ db, settings, viewer: { role, tracks } }: Call, name: string) {
  const viewer = { id: sql.placeholder("viewerId"), role, tracks };
  const asker: Asker = { db, settings, viewer, now: sql.placeholder("now") };
  const unread = selectUnreadActivity(asker).as("unread");
  return db
    .select({
      activity: sql<number>`count(*)::int`,
      worryId: sql<string | null>`(
        array_agg(${unread.id} order by ${unread.seq} desc) filter (where ${unread.kind} = 'someone_worried')
      )[1]`,
      friendRequests: friendRequestCount(asker),
      ...inboxCounts(asker),
    })
    .from(unread)
    .prepare(name);
}

/** Every Home asks this, so it is one query, built and planned once for each kind of viewer. */
const queriesOf = perDatabase(() => new Map<string, ReturnType<typeof prepare>>());

export async function countUnread(call: Call): Promise<Unread> {
  const { db, now, settings, viewer } = call;
  const name = [
    "unread",
    viewer.role,
    ...viewer.tracks,
    ...Object.values(settings.community),
  ].join();
  const query = queriesOf(db).get(name) ?? prepare(call, name);
  queriesOf(db).set(name, query);
  const { worryId, ...counts } = found(await query.execute({ viewerId: viewer.id, now }));
  return {
    ...counts,
    worryId: worryId ?? undefined,
    ...(viewer.role === "moderator" && { moderation: await countWaiting(call, viewer.id) }),
  };
}
