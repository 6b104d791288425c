import * as api from "@gunbegun/domain/api/people";

import type { Route } from "../../http/route";
import { member, writer } from "../auth/permissions";

import { listFriends, removeFriend } from "./friends";
import { answerFriendRequest, listFriendRequests, sendFriendRequest } from "./requests";

export function friendRoutes(route: Route): void {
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
