import type { Unread } from "@gunbegun/domain/api/activity";
import { sql, type SQLWrapper } from "drizzle-orm";

import { perDatabase } from "../../db/per-database";
import { found } from "../../http/api-error";
import type { Asker, Call } from "../../scope";
import { inboxCounts } from "../chat/inbox";
import { countWaiting } from "../moderation/queue";
import { friendRequestCount } from "../people/friend-requests";

import { selectUnreadActivity } from "./activity";

/** With its constants as parameters, PostgreSQL would plan the query anew for every call. */
const spelledOut = (part: SQLWrapper) => sql`${part}`.inlineParams();

function prepare({ db, settings, viewer: { role, tracks } }: Call, name: string) {
  const viewer = { id: sql.placeholder("viewerId"), role, tracks };
  const asker: Asker = { db, settings, viewer, now: sql.placeholder("now") };
  const { messages, contactRequests } = inboxCounts(asker);
  return db
    .select({
      activity: sql<number>`count(*)::int`,
      worryId: sql<string | null>`(
        array_agg(id order by seq desc) filter (where kind = 'someone_worried')
      )[1]`,
      friendRequests: spelledOut(friendRequestCount(asker)).mapWith(Number),
      messages: spelledOut(messages).mapWith(Number),
      contactRequests: spelledOut(contactRequests).mapWith(Number),
    })
    .from(sql`${spelledOut(selectUnreadActivity(asker))} as unread`)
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
