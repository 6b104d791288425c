import * as api from "@gunbegun/domain/api/people";

import type { Route } from "../../http/route";
import { member } from "../auth/permissions";

import { block, listBlocked, unblock } from "./blocks";
import { readPersonCard } from "./people";

export function peopleRoutes(route: Route): void {
  route(api.getPerson, member, (call, { params }) => readPersonCard(call, params.id));
  route(api.listBlocks, member, (call, { query }) => listBlocked(call, query.cursor));
  route(api.blockUser, member, (call, { params }) => block(call, params.userId));
  route(api.unblockUser, member, (call, { params }) => unblock(call, params.userId));
}
