import type { FriendRequest } from "@gunbegun/domain/api/people";

import { t } from "@/locales";
import { useAction } from "@/queries/mutation";
import {
  acceptFriendMutation,
  askFriendMutation,
  declineFriendMutation,
  removeFriendMutation,
} from "@/queries/people";
import { showToast } from "@/services/toast";

/** Two people who ask each other become friends, and a retried request may be answered already. */
export function announceRequest({ state, person }: FriendRequest): void {
  if (state === "accepted") showToast(t("people.friends.made", { name: person.displayName }));
  else showToast(t(state === "pending" ? "people.friends.sent" : "errors.already_settled"));
}

export function useFriendship(userId: string) {
  const ask = useAction(askFriendMutation, { onDone: announceRequest });
  const accept = useAction(acceptFriendMutation, { onDone: announceRequest });
  const decline = useAction(declineFriendMutation);
  const end = useAction(removeFriendMutation);
  return {
    ask: () => ask.run({ body: { toId: userId } }),
    accept: (id: string) => accept.run({ params: { id } }),
    decline: (id: string) => decline.run({ params: { id } }),
    /** Ends the friendship, or withdraws one's own request. */
    end: () => end.run({ params: { userId } }),
    isPending: [ask, accept, decline, end].some((action) => action.isPending),
  };
}
