import {
  acceptContactRequest,
  closeContactRequest,
  declineContactRequest,
  getContactRequest,
  type ContactRequest,
} from "@gunbegun/domain/api/chat";

import { requestViews } from "@/queries/chat";
import { keyOf, queryClient, refetch } from "@/queries/client";
import { useServerAction } from "@/queries/use-server";

/** Answering a contact request. `close` also takes back a student's own pending one. */
export function useContactRequest(id: string, onDone?: (request: ContactRequest) => void) {
  const input = { params: { id } };
  const options = {
    changes: requestViews(),
    onDone: (request: ContactRequest) => {
      queryClient.setQueryData(keyOf(getContactRequest, input), request);
      onDone?.(request);
    },
    // A refusal mostly means that the other side acted first, so the screen is out of date.
    onFailure: () => {
      void refetch(...requestViews());
      return false;
    },
  };
  const accept = useServerAction(acceptContactRequest, options);
  const decline = useServerAction(declineContactRequest, options);
  const close = useServerAction(closeContactRequest, options);
  return {
    accept: () => accept.run(input),
    decline: () => decline.run(input),
    close: () => close.run(input),
    isPending: accept.isPending || decline.isPending || close.isPending,
  };
}
