import { getMe } from "@gunbegun/domain/api/account/profile";
import { getUnread, listActivity } from "@gunbegun/domain/api/activity";
import { getToday } from "@gunbegun/domain/api/circle";
import { getFeed } from "@gunbegun/domain/api/feed";
import {
  acceptFriendRequest,
  declineFriendRequest,
  getPerson,
  listFriendRequests,
  listFriends,
  removeFriend,
  sendFriendRequest,
  type FriendRequest,
} from "@gunbegun/domain/api/people";

import { t } from "@/locales";
import { keyOf, queryClient, refetch } from "@/queries/client";
import { useServerAction } from "@/queries/use-server";
import { isPassing } from "@/services/api/api-error";
import { showToast } from "@/services/toast";

export const refreshFriends = () => refetch(listFriends, listFriendRequests, getPerson);

/** Resolves once the buttons on screen show the new state, so that none is pressed twice. */
async function showChange(): Promise<void> {
  void refetch(getToday, getMe, getUnread, listActivity);
  void queryClient.invalidateQueries({
    queryKey: keyOf(getFeed, { query: { filter: "friends" } }),
  });
  await refreshFriends();
}

/** Two people who ask each other become friends, so a request may come back accepted. */
export function announceRequest({ state, person }: FriendRequest): Promise<void> {
  const made = t("people.friends.made", { name: person.displayName });
  showToast(state === "accepted" ? made : t("people.friends.sent"));
  return showChange();
}

/** A refusal means that the other person has acted in the meantime. */
function onFailure(error: unknown): boolean {
  if (!isPassing(error)) void refreshFriends();
  return false;
}

export function useFriendship(userId: string) {
  const ask = useServerAction(sendFriendRequest, { onDone: announceRequest, onFailure });
  const accept = useServerAction(acceptFriendRequest, { onDone: announceRequest, onFailure });
  const decline = useServerAction(declineFriendRequest, { onDone: showChange, onFailure });
  const end = useServerAction(removeFriend, { onDone: showChange, onFailure });
  return {
    ask: () => ask.run({ body: { toId: userId } }),
    accept: (id: string) => accept.run({ params: { id } }),
    decline: (id: string) => decline.run({ params: { id } }),
    /** Ends the friendship, or withdraws one's own request. */
    end: () => end.run({ params: { userId } }),
    isPending: [ask, accept, decline, end].some((action) => action.isPending),
  };
}
