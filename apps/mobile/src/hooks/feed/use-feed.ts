import { getUnread } from "@gunbegun/domain/api/activity";
import { getToday } from "@gunbegun/domain/api/circle";
import { getFeed, type FeedFilter } from "@gunbegun/domain/api/feed";
import { listTeachers } from "@gunbegun/domain/api/teachers";
import { PAGE_SIZE } from "@gunbegun/domain/community";
import { MINUTE } from "@gunbegun/domain/days";
import type { Track } from "@gunbegun/domain/tracks";
import { replaceEqualDeep, type InfiniteData, type Query } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import { useForeground } from "@/hooks/use-foreground";
import { useStored } from "@/hooks/use-stored";
import { keyOf, queryClient, refetch } from "@/queries/client";
import { restartFeeds, rewindFeeds } from "@/queries/feed-cache";
import { useOnline } from "@/queries/use-server";
import { useServerList } from "@/queries/use-server-list";
import { isPassing } from "@/services/api/api-error";
import { useToday } from "@/stores/clock-store";
import { savedFeedShelf } from "@/stores/feed-store";

const refresh = () => Promise.all([rewindFeeds(), refetch(getToday, listTeachers, getUnread)]);

/** For this long, a reader who scrolled past the first page comes back to the same place. */
const PLACE_KEPT_FOR = 30 * MINUTE;

const isScrolled = ({ queryKey }: Query): boolean =>
  (queryClient.getQueryData<InfiniteData<unknown>>(queryKey)?.pages.length ?? 0) > 1;

// A stale list is read again page by page, on each return to the app and each reconnection.
queryClient.setQueryDefaults(keyOf(getFeed), {
  refetchOnWindowFocus: (feed) => !isScrolled(feed),
  refetchOnReconnect: (feed) => !isScrolled(feed),
});

function restartIfLeftLong(): void {
  const feeds = queryClient.getQueryCache().findAll({ queryKey: keyOf(getFeed), type: "active" });
  if (feeds.some((feed) => isScrolled(feed) && feed.isStaleByTime(PLACE_KEPT_FOR)))
    void restartFeeds();
}

/** After midnight, "today's answers" are those of another question. */
function useRewindAtMidnight(): void {
  const today = useToday();
  const shown = useRef(today);
  useEffect(() => {
    if (shown.current !== today) void rewindFeeds();
    shown.current = today;
  }, [today]);
}

/** The saved page stands in only when the server cannot: a post in it may be hidden by now. */
export function useFeed(track: Track, filter: FeedFilter | undefined) {
  const list = useServerList(getFeed, { query: { track, filter } });
  const saved = useStored(savedFeedShelf, track);
  const isCutOff = !useOnline() || (Boolean(list.error) && isPassing(list.error));
  useRewindAtMidnight();
  useForeground(restartIfLeftLong);

  const whole = filter ? undefined : list.items;
  useEffect(() => {
    if (!whole) return;
    void savedFeedShelf.update((old) => replaceEqualDeep(old, whole.slice(0, PAGE_SIZE)), track);
  }, [whole, track]);

  const isSaved = !filter && !list.items && isCutOff && Boolean(saved?.length);
  return { ...list, items: isSaved ? saved : list.items, isSaved, refresh };
}
