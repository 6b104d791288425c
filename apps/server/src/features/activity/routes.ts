import * as api from "@gunbegun/domain/api/activity";

import { member } from "../../access/permissions";
import type { Route } from "../../http/route";

import { listActivity, markActivityRead } from "./activity";
import { countUnread } from "./unread";

export function activityRoutes(route: Route): void {
  route(api.listActivity, member, (call, { query }) => listActivity(call, query.cursor));
  route(api.markActivityRead, member, (call, { body }) => markActivityRead(call, body));
  route(api.getUnread, member, countUnread);
}
