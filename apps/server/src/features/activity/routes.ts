import * as api from "@gunbegun/domain/api/activity";

import { member } from "../../access/permissions";
import type { Route } from "../../http/route";
import type { Call } from "../../scope";
import { countInbox } from "../chat/inbox";
import { countWaiting } from "../moderation/queue";
import { countFriendRequests } from "../people/friend-requests";

import { countUnreadActivity, listActivity, markActivityRead } from "./activity";

const countUnread = async (call: Call): Promise<api.Unread> => ({
  ...(await countUnreadActivity(call)),
  friendRequests: await countFriendRequests(call),
  ...(await countInbox(call)),
  ...(call.viewer.role === "moderator" && { moderation: await countWaiting(call, call.viewer.id) }),
});

export function activityRoutes(route: Route): void {
  route(api.listActivity, member, (call, { query }) => listActivity(call, query.cursor));
  route(api.markActivityRead, member, (call, { body }) => markActivityRead(call, body.upToId));
  route(api.getUnread, member, countUnread);
}
