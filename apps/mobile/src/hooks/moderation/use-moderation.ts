import { useState } from "react";

import { useDraft } from "@/hooks/use-draft";
import { t } from "@/locales";
import {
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

export function useReportDecision(id: string) {
  const hide = useAction(hideMutation, saying(t("moderation.actions.kinds.hide")));
  const dismiss = useAction(dismissMutation, saying(t("moderation.actions.kinds.dismiss")));
  const suspend = useAction(suspendMutation, saying(t("moderation.actions.kinds.suspend")));
  return {
    hide: () => hide.run({ params: { id } }),
    dismiss: () => dismiss.run({ params: { id } }),
    suspend: () => suspend.run({ params: { id } }),
    isPending: hide.isPending || dismiss.isPending || suspend.isPending,
  };
}

export function useUndoDecision(id: string) {
  const undo = useAction(undoDecisionMutation, saying(t("moderation.actions.undone")));
  return { undo: () => undo.run({ params: { id } }), isPending: undo.isPending };
}

/** Either verdict needs a note, which goes into the record. */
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
