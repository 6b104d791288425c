import * as api from "@gunbegun/domain/api/teachers";

import { member } from "../../access/permissions";
import type { Route } from "../../http/route";

import { listFeaturedTeachers } from "./teachers";

export function teacherRoutes(route: Route): void {
  route(api.listTeachers, member, (call, { query }) => listFeaturedTeachers(call, query.track));
}
