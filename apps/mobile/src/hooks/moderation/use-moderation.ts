import type { QueueItem } from "@gunbegun/domain/api/moderation";

import { useDraft } from "@/hooks/use-draft";
import { useFieldError } from "@/hooks/use-field-error";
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
import { showToast } from "@/services/toast";

export type Verdict = keyof typeof verdictMutations;

const saying = (result: string) => ({ onDone: () => showToast(result) });

export function useReportDecision({ id, targetType, reportCount, listedAsAbuse }: QueueItem) {
  const hidden = targetType === "user" ? "nameRemoved" : "kinds.hide";
  const seen = reportCount > 0 || listedAsAbuse ? "reports.stillOpen" : "actions.kinds.acknowledge";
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
  const { error, report } = useFieldError(text);
  const mutation = verdictMutations[verdict];

  function read() {
    const input = { params: { id }, body: { note: text } };
    const problem = mutation.check(input);
    report(problem);
    return problem ? undefined : input;
  }

  const { submit: send, isPending } = useSubmit(mutation, read, {
    onDone: () => {
      onDecided();
      setText("");
      showToast(t(`moderation.actions.kinds.${verdict}`));
    },
  });

  return {
    field: { value: text, onChangeText: setText, editable: isReady, error },
    send,
    isPending,
  };
}
