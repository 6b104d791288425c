import type { QueueItem } from "@gunbegun/domain/api/moderation";
import { useState } from "react";

import { useDraft } from "@/hooks/use-draft";
import { t } from "@/locales";
import {
  acknowledgeMutation,
  dismissMailboxMutation,
  dismissMutation,
  hideMutation,
  suspendMutation,
  undoDecisionMutation,
  verdictMutations,
} from "@/queries/moderation";
import { useAction, useSubmit } from "@/queries/mutation";
import { describeProblem } from "@/services/failure";
import { showToast } from "@/services/toast";

export type Verdict = keyof typeof verdictMutations;

const saying = (result: string) => ({ onDone: () => showToast(result) });

export function useReportDecision({ id, targetType, reportCount }: QueueItem) {
  const hidden = targetType === "user" ? "nameRemoved" : "kinds.hide";
  const seen = reportCount > 0 ? "reports.stillOpen" : "actions.kinds.acknowledge";
  const hide = useAction(hideMutation, saying(t(`moderation.actions.${hidden}`)));
  const dismiss = useAction(dismissMutation, saying(t("moderation.actions.kinds.dismiss")));
  const acknowledge = useAction(acknowledgeMutation, saying(t(`moderation.${seen}`)));
  const suspend = useAction(suspendMutation, saying(t("moderation.actions.kinds.suspend")));
  const params = { id };
  return {
    hide: () => hide.run({ params }),
    dismiss: () => dismiss.run({ params }),
    acknowledge: () => acknowledge.run({ params }),
    suspend: (removeName: boolean) =>
      suspend.run({ params, query: removeName ? { removeName: "true" } : {} }),
    isPending: [hide, dismiss, acknowledge, suspend].some(({ isPending }) => isPending),
  };
}

export function useDismissMailbox(id: string) {
  const { run, isPending } = useAction(
    dismissMailboxMutation,
    saying(t("moderation.mailbox.done")),
  );
  return { dismiss: (suspend: boolean) => run({ params: { id }, body: { suspend } }), isPending };
}

export function useUndoDecision(id: string) {
  const undo = useAction(undoDecisionMutation, saying(t("moderation.actions.undone")));
  return { undo: () => undo.run({ params: { id } }), isPending: undo.isPending };
}

/** Each verdict needs a note, which goes into the record. */
export function useTeacherVerdict(id: string, verdict: Verdict, onDecided: () => void) {
  const { text, isReady, setText } = useDraft(`${verdict}-${id}`);
  const [error, setError] = useState<string | null>(null);
  const mutation = verdictMutations[verdict];

  function read() {
    const input = { params: { id }, body: { note: text } };
    const problem = mutation.check(input);
    setError(problem ? describeProblem(problem) : null);
    return problem ? undefined : input;
  }

  const { submit: send, isPending } = useSubmit(mutation, read, {
    onDone: () => {
      onDecided();
      setText("");
      showToast(t(`moderation.actions.kinds.${verdict}`));
    },
  });

  function onChangeText(typed: string) {
    setError(null);
    setText(typed);
  }

  return { field: { value: text, onChangeText, editable: isReady, error }, send, isPending };
}
