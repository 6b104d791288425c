import * as api from "@gunbegun/domain/api/teachers";

import { member, teacher } from "../../access/permissions";
import type { Route } from "../../http/route";

import { changeTeacherSettings, readTeacherSettings } from "./settings";
import { listFeaturedTeachers } from "./teachers";

export function teacherRoutes(route: Route): void {
  route(api.listTeachers, member, (call, { query }) => listFeaturedTeachers(call, query.track));
  route(api.getTeacherSettings, teacher, readTeacherSettings);
  route(api.updateTeacherSettings, teacher, (call, { body }) => changeTeacherSettings(call, body));
}
