import { getUnread } from "@gunbegun/domain/api/activity";
import type { InputOf } from "@gunbegun/domain/api/endpoint";
import { getPost, listComments } from "@gunbegun/domain/api/feed";
import {
  acknowledgeReport,
  approveTeacher,
  createReport,
  dismissReport,
  dismissSharedMailbox,
  hideReported,
  listModerationActions,
  listPendingTeachers,
  listReports,
  rejectTeacher,
  suspendReported,
  undoModerationAction,
  withdrawApproval,
} from "@gunbegun/domain/api/moderation";

import { refresh } from "./client";
import { mutationOf, type Mutation } from "./mutation";
import { useServerList } from "./use-server-list";

const QUEUES = [listReports, listPendingTeachers, listModerationActions];

export const useReports = () => useServerList(listReports, { query: {} });
export const useTeachers = (status: "pending" | "approved") =>
  useServerList(listPendingTeachers, { query: { status } });
export const useModerationActions = () => useServerList(listModerationActions, { query: {} });

export const refreshQueues = () => refresh(...QUEUES);

/** This report may be the one that hides the post. */
export const reportMutation = mutationOf(createReport, { stale: [getPost, listComments] });

const decision = { shown: QUEUES, stale: [getUnread] };

export const hideMutation = mutationOf(hideReported, decision);
export const dismissMutation = mutationOf(dismissReport, decision);
export const acknowledgeMutation = mutationOf(acknowledgeReport, decision);
export const dismissMailboxMutation = mutationOf(dismissSharedMailbox, decision);
export const suspendMutation = mutationOf(suspendReported, decision);
export const undoDecisionMutation = mutationOf(undoModerationAction, decision);

type Verdict = Mutation<InputOf<typeof rejectTeacher>, unknown>;

export const verdictMutations: Record<"approve" | "reject" | "withdraw", Verdict> = {
  approve: mutationOf(approveTeacher, decision),
  reject: mutationOf(rejectTeacher, decision),
  withdraw: mutationOf(withdrawApproval, decision),
};
