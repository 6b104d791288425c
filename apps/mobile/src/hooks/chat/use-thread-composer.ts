import { getContactRequest, newMessageSchema, type Message } from "@gunbegun/domain/api/chat";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { useCare } from "@/hooks/support/use-care";
import { useDraft } from "@/hooks/use-draft";
import { sendMessage } from "@/queries/chat";
import { refetch } from "@/queries/client";
import { failureCode, isPassing } from "@/services/api/api-error";
import { describeFailure, describeProblem, showFailure } from "@/services/failure";
import { clearSentDraft, draftShelf, type Draft } from "@/stores/draft-store";

/** Text leaves the composer only once the server has it. A draft's key is its message's `clientId`. */
export function useThreadComposer(requestId: string, messages: readonly Message[] = []) {
  const care = useCare();
  const place = `message-${requestId}`;
  const { draft, text, isReady, setText } = useDraft(place);
  const [problem, setProblem] = useState<string>();

  // The acknowledgement can be lost although the message was saved. The history then shows it.
  const hasArrived = messages.some(({ clientId }) => clientId === draft?.key);
  useEffect(() => {
    if (draft && hasArrived) void clearSentDraft(place, draft);
  }, [draft, hasArrived, place]);

  const { mutate, isPending } = useMutation({
    mutationFn: (sent: Draft) => sendMessage({ requestId, text: sent.text, clientId: sent.key }),
    onSuccess: (_, sent) => clearSentDraft(place, sent),
    onError: (error, sent): void => {
      // It has arrived after all, or has been rewritten since.
      if (draftShelf.peek(place)?.key !== sent.key) return;
      if (isPassing(error)) return showFailure(error, () => mutate(sent));
      setProblem(describeFailure(error));
      if (failureCode(error) === "thread_closed") void refetch(getContactRequest);
    },
  });

  function onSend() {
    care(text);
    const { error } = newMessageSchema.safeParse({ requestId, text });
    setProblem(error && describeProblem(error));
    if (draft && !error) mutate(draft);
  }

  function onChangeText(typed: string) {
    setProblem(undefined);
    setText(typed);
  }

  return { value: text, editable: isReady, busy: isPending, error: problem, onChangeText, onSend };
}
