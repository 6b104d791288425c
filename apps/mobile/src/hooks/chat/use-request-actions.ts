import type { ContactRequest } from "@gunbegun/domain/api/chat";

import {
  acceptContactMutation,
  closeContactMutation,
  declineContactMutation,
} from "@/queries/chat";
import { useAction } from "@/queries/mutation";

/** Answering a contact request. `close` also takes back a student's own pending one. */
export function useRequestActions(id: string, onDone: (request: ContactRequest) => void) {
  const input = { params: { id } };
  const accept = useAction(acceptContactMutation, { onDone });
  const decline = useAction(declineContactMutation, { onDone });
  const close = useAction(closeContactMutation, { onDone });
  return {
    accept: () => accept.run(input),
    decline: () => decline.run(input),
    close: () => close.run(input),
    isPending: accept.isPending || decline.isPending || close.isPending,
  };
}
