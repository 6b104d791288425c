import type { Unread } from "@gunbegun/domain/api/activity";

import { useCommunityIsOn } from "@/hooks/account/use-user";
import { useUnreadCounts } from "@/queries/activity";

import { useIsQuiet } from "./use-quiet";

const NOTHING: Unread = { activity: 0, messages: 0, friendRequests: 0, contactRequests: 0 };

/** What waits for the user. Nothing does during a focus round, or with the community off. */
export function useUnread(): Unread {
  const isQuiet = useIsQuiet();
  const enabled = useCommunityIsOn() && !isQuiet;
  const unread = useUnreadCounts(enabled);
  return (enabled && unread) || NOTHING;
}
