import type { Unread } from "@gunbegun/domain/api/activity";

import { asked, batchedSelect } from "../../db/batch";
import { rowsOf, spelledOut } from "../../db/nested";
import { perDatabase } from "../../db/per-database";
import type { Asker, Call } from "../../scope";
import { inboxCounts } from "../chat/inbox";
import { countWaiting } from "../moderation/queue";
import { friendRequestCount } from "../people/friend-requests";

import { selectUnreadActivity } from "./activity";

function prepare({ db, settings, viewer: { role, tracks } }: Call, name: string) {
  const viewer = { id: asked("id", "uuid"), role, tracks };
  const asker: Asker = { db, settings, viewer, now: asked("now", "bigint") };
  const { messages, contactRequests } = inboxCounts(asker);
  return batchedSelect(db, name, {
    activity: rowsOf(selectUnreadActivity(asker)),
    friendRequests: spelledOut(friendRequestCount(asker)).mapWith(Number),
    messages: spelledOut(messages).mapWith(Number),
    contactRequests: spelledOut(contactRequests).mapWith(Number),
  });
}

/** Every Home asks this, so it is one query, built and planned once for each kind of viewer. */
const lookupsOf = perDatabase(() => new Map<string, ReturnType<typeof prepare>>());

export async function countUnread(call: Call): Promise<Unread> {
  const { db, now, settings, viewer } = call;
  const name = [
    "unread",
    viewer.role,
    ...viewer.tracks,
    ...Object.values(settings.community),
  ].join();
  const lookup = lookupsOf(db).get(name) ?? prepare(call, name);
  lookupsOf(db).set(name, lookup);
  const { activity, ...counts } = await lookup({ id: viewer.id, now });
  return {
    ...counts,
    activity: activity.length,
    worryId: activity.find(({ kind }) => kind === "someone_worried")?.id,
    ...(viewer.role === "moderator" && { moderation: await countWaiting(call, viewer.id) }),
  };
}
