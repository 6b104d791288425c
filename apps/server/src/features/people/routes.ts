import * as api from "@gunbegun/domain/api/people";

import { member, writer } from "../../access/permissions";
import type { Route } from "../../http/route";

import { block, listBlocked, unblock } from "./blocks";
import { answerFriendRequest, listFriendRequests, sendFriendRequest } from "./friend-requests";
import { listFriends, removeFriend } from "./friends";
import { readPersonCard } from "./people";

export function peopleRoutes(route: Route): void {
  route(api.getPerson, member, (call, { params }) => readPersonCard(call, params.id));
  route(api.listBlocks, member, (call, { query }) => listBlocked(call, query.cursor));
  route(api.blockUser, member, (call, { params }) => block(call, params.userId));
  route(api.unblockUser, member, (call, { params }) => unblock(call, params.userId));

  route(api.listFriends, member, (call, { query }) => listFriends(call, query.cursor));
  route(api.removeFriend, member, (call, { params }) => removeFriend(call, params.userId));
  route(api.listFriendRequests, member, (call, { query }) =>
    listFriendRequests(call, query.cursor),
  );
  route(api.sendFriendRequest, writer, (call, { body }) => sendFriendRequest(call, body));
  route(api.acceptFriendRequest, writer, (call, { params }) =>
    answerFriendRequest(call, params.id, "accepted"),
  );
  route(api.declineFriendRequest, member, (call, { params }) =>
    answerFriendRequest(call, params.id, "declined"),
  );
}
