import * as api from "@gunbegun/domain/api/moderation";

import { member, moderator } from "../../access/permissions";
import type { Route } from "../../http/route";

import {
  acknowledgeReport,
  dismissReport,
  dismissSharedMailbox,
  hideReported,
  suspendReported,
} from "./decisions";
import { listQueue } from "./queue";
import { listActions } from "./record";
import { createReport } from "./reports";
import {
  approveTeacher,
  listApplicants,
  rejectTeacher,
  withdrawApproval,
} from "./teacher-approval";
import { undoAction } from "./undo";

export function moderationRoutes(route: Route): void {
  route(api.createReport, member, (call, { body }) => createReport(call, body));
  route(api.listReports, moderator, (call, { query }) => listQueue(call, query.cursor));
  route(api.hideReported, moderator, (call, { params }) => hideReported(call, params.id));
  route(api.dismissReport, moderator, (call, { params }) => dismissReport(call, params.id));
  route(api.acknowledgeReport, moderator, (call, { params }) => acknowledgeReport(call, params.id));
  route(api.dismissSharedMailbox, moderator, (call, { params, body }) =>
    dismissSharedMailbox(call, params.id, body.suspend),
  );
  route(api.suspendReported, moderator, (call, { params, query }) =>
    suspendReported(call, params.id, query),
  );
  route(api.listModerationActions, moderator, (call, { query }) => listActions(call, query.cursor));
  route(api.undoModerationAction, moderator, (call, { params }) => undoAction(call, params.id));
  route(api.listPendingTeachers, moderator, (call, { query }) => listApplicants(call, query));
  route(api.approveTeacher, moderator, (call, { params, body }) =>
    approveTeacher(call, params.id, body.note),
  );
  route(api.rejectTeacher, moderator, (call, { params, body }) =>
    rejectTeacher(call, params.id, body.note),
  );
  route(api.withdrawApproval, moderator, (call, { params, body }) =>
    withdrawApproval(call, params.id, body.note),
  );
}
