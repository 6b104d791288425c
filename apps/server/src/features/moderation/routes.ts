import * as api from "@gunbegun/domain/api/moderation";

import { member, moderator } from "../../access/permissions";
import type { Route } from "../../http/route";

import { dismissReport, hideReported, suspendReported, undoAction } from "./decisions";
import { listQueue } from "./queue";
import { listActions } from "./record";
import { createReport } from "./reports";
import { approveTeacher, listPendingTeachers, rejectTeacher } from "./teacher-approval";

export function moderationRoutes(route: Route): void {
  route(api.createReport, member, (call, { body }) => createReport(call, body));
  route(api.listReports, moderator, (call, { query }) => listQueue(call, query.cursor));
  route(api.hideReported, moderator, (call, { params }) => hideReported(call, params.id));
  route(api.dismissReport, moderator, (call, { params }) => dismissReport(call, params.id));
  route(api.suspendReported, moderator, (call, { params }) => suspendReported(call, params.id));
  route(api.listModerationActions, moderator, (call, { query }) => listActions(call, query.cursor));
  route(api.undoModerationAction, moderator, (call, { params }) => undoAction(call, params.id));
  route(api.listPendingTeachers, moderator, (call, { query }) =>
    listPendingTeachers(call, query.cursor),
  );
  route(api.approveTeacher, moderator, (call, { params, body }) =>
    approveTeacher(call, params.id, body.note),
  );
  route(api.rejectTeacher, moderator, (call, { params, body }) =>
    rejectTeacher(call, params.id, body.note),
  );
}
