import * as api from "@gunbegun/domain/api/teachers";

import type { Route } from "../../http/route";
import { member } from "../auth/permissions";

import { listFeaturedTeachers } from "./teachers";

export function teacherRoutes(route: Route): void {
  route(api.listTeachers, member, (call, { query }) => listFeaturedTeachers(call, query.track));
}
