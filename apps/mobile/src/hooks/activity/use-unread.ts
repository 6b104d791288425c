import { getMe } from "@gunbegun/domain/api/account/profile";
import { getUnread, listActivity, type Unread } from "@gunbegun/domain/api/activity";
import { getToday } from "@gunbegun/domain/api/circle";
import { listFriendRequests, listFriends } from "@gunbegun/domain/api/people";
import { MINUTE } from "@gunbegun/domain/days";
import { useQuery } from "@tanstack/react-query";

import { useCommunityIsOn } from "@/hooks/account/use-user";
import { keyOf, queryClient, refetch } from "@/queries/client";
import { call } from "@/services/api/client";

import { useIsQuiet } from "./use-quiet";

const NOTHING: Unread = { activity: 0, messages: 0, friendRequests: 0, contactRequests: 0 };
const KEY = keyOf(getUnread, {});

/** The one call that is polled. News in it is the cue to read what it is about. */
async function readUnread(): Promise<Unread> {
  const before = queryClient.getQueryData<Unread>(KEY);
  const unread = await call(getUnread, {});
  if (before && unread.activity > before.activity)
    void refetch(getMe, getToday, listActivity, listFriends, listFriendRequests);
  return unread;
}

/** What waits for the user. Nothing does during a focus round, or with the community off. */
export function useUnread(): Unread {
  const isQuiet = useIsQuiet();
  const enabled = useCommunityIsOn() && !isQuiet;
  const { data } = useQuery({
    queryKey: KEY,
    queryFn: readUnread,
    refetchInterval: MINUTE,
    enabled,
  });
  return (enabled && data) || NOTHING;
}
