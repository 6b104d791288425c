import { getMe } from "@gunbegun/domain/api/account/profile";
import {
  getUnread,
  listActivity,
  markActivityRead,
  type ActivityKind,
  type Unread,
} from "@gunbegun/domain/api/activity";
import { getToday } from "@gunbegun/domain/api/circle";
import { MINUTE } from "@gunbegun/domain/days";
import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { call } from "@/services/api/client";

import { keyOf, queryClient, refetch } from "./client";
import { mutationOf, useAction } from "./mutation";
import { useServerList } from "./use-server-list";

const UNREAD = keyOf(getUnread, {});

/** News is the cue to read what it is about: points, an approval or a cheer. */
async function readUnread(): Promise<Unread> {
  const before = queryClient.getQueryData<Unread>(UNREAD);
  const unread = await call(getUnread, {});
  if (before && unread.activity > before.activity) void refetch(getMe, getToday);
  return unread;
}

export const useUnreadCounts = (enabled: boolean): Unread | undefined =>
  useQuery({
    queryKey: UNREAD,
    queryFn: readUnread,
    refetchInterval: MINUTE,
    enabled,
    subscribed: useIsFocused(),
  }).data;

const markReadMutation = mutationOf(markActivityRead, { stale: [getUnread] });

/** If this fails the bell stays marked, and the next visit tries again. */
export function useMarkRead(): (upToId: string, kind?: ActivityKind) => void {
  const { run } = useAction(markReadMutation, { onFailure: () => true });
  return (upToId, kind) => run({ body: { upToId, kind } });
}

/** What is shown counts as read. It keeps its "new" mark until the user leaves. */
export function useActivity() {
  const list = useServerList(listActivity, { query: {} });
  const markRead = useEffectEvent(useMarkRead());
  const newest = list.items?.find(({ read }) => !read)?.id;
  useEffect(() => {
    if (newest) markRead(newest);
  }, [newest]);
  return list;
}
