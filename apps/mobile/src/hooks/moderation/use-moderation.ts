import { getToday } from "@gunbegun/domain/api/circle";
import { getPost, listComments } from "@gunbegun/domain/api/feed";
import {
  approveTeacher,
  dismissReport,
  hideReported,
  listModerationActions,
  listPendingTeachers,
  listReports,
  rejectTeacher,
  suspendReported,
  undoModerationAction,
} from "@gunbegun/domain/api/moderation";
import { listTeachers } from "@gunbegun/domain/api/teachers";
import { useState } from "react";

import { useDraft } from "@/hooks/use-draft";
import { t } from "@/locales";
import { refetch } from "@/queries/client";
import { rewindFeeds } from "@/queries/feed-cache";
import { useServerAction } from "@/queries/use-server";
import { failureCode } from "@/services/api/api-error";
import { describeProblem } from "@/services/failure";
import { showToast } from "@/services/toast";

export type Verdict = "approve" | "reject";

export const refreshQueues = () => refetch(listReports, listPendingTeachers, listModerationActions);

const decided = (result: string) => ({
  changes: [getPost, listComments, getToday, listTeachers],
  onDone: () => {
    showToast(result);
    void rewindFeeds();
    return refreshQueues();
  },
  // Another moderator came first, or the author deleted it.
  onFailure: (error: unknown) => {
    if (["already_settled", "not_found"].includes(failureCode(error))) void refreshQueues();
    return false;
  },
});

export function useReportDecision(id: string) {
  const hide = useServerAction(hideReported, decided(t("moderation.actions.kinds.hide")));
  const dismiss = useServerAction(dismissReport, decided(t("moderation.actions.kinds.dismiss")));
  const suspend = useServerAction(suspendReported, decided(t("moderation.actions.kinds.suspend")));
  return {
    hide: () => hide.run({ params: { id } }),
    dismiss: () => dismiss.run({ params: { id } }),
    suspend: () => suspend.run({ params: { id } }),
    isPending: hide.isPending || dismiss.isPending || suspend.isPending,
  };
}

export function useUndoDecision(id: string) {
  const undo = useServerAction(undoModerationAction, decided(t("moderation.actions.undone")));
  return { undo: () => undo.run({ params: { id } }), isPending: undo.isPending };
}

/** Either verdict needs a note, which goes into the record. */
export function useTeacherVerdict(id: string, verdict: Verdict, onDecided: () => void) {
  const { text, isReady, setText } = useDraft(`${verdict}-${id}`);
  const [error, setError] = useState<string | null>(null);
  const endpoint = verdict === "approve" ? approveTeacher : rejectTeacher;
  const outcome = decided(t(`moderation.actions.kinds.${verdict}`));
  const { run, isPending } = useServerAction(endpoint, {
    ...outcome,
    onDone: () => {
      onDecided();
      setText("");
      return outcome.onDone();
    },
  });

  function send() {
    const { data: body, error: problem } = endpoint.body.safeParse({ note: text });
    setError(problem ? describeProblem(problem) : null);
    if (body) run({ params: { id }, body });
  }

  function onChangeText(typed: string) {
    setError(null);
    setText(typed);
  }

  return { field: { value: text, onChangeText, editable: isReady, error }, send, isPending };
}
