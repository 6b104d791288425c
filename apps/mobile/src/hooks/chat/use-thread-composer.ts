import type { Message } from "@gunbegun/domain/api/chat";
import { useEffect } from "react";

import { useDraftSending } from "@/hooks/use-draft-sending";
import { messageMutation } from "@/queries/chat";
import { clearSentDraft } from "@/stores/draft-store";

/** Text leaves the composer only once the server has it. */
export function useThreadComposer(requestId: string, messages: readonly Message[] = []) {
  const place = `message-${requestId}`;
  const { draft, field, send, isPending } = useDraftSending(messageMutation, {
    place,
    inputOf: (text) => ({ requestId, text }),
  });

  // The acknowledgement can be lost although the message was saved. The history then shows it.
  const arrived = messages.find(({ clientId }) => clientId === draft?.key);
  useEffect(() => {
    if (arrived) void clearSentDraft(place, { key: arrived.clientId, text: arrived.text });
  }, [arrived, place]);

  return { ...field, busy: isPending, onSend: send };
}
