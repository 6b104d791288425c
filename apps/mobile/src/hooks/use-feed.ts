import { getToday } from "@gunbegun/domain/api/circle";
import { getFeed, type FeedFilter } from "@gunbegun/domain/api/feed";
import { getUnread } from "@gunbegun/domain/api/me";
import { listTeachers } from "@gunbegun/domain/api/teachers";
import { PAGE_SIZE } from "@gunbegun/domain/community";
import type { Track } from "@gunbegun/domain/tracks";
import { replaceEqualDeep } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import { rewindFeeds } from "@/background/post-cache";
import { isPassing } from "@/services/api/api-error";
import { refetch } from "@/services/api/queries";
import { useToday } from "@/stores/clock-store";
import { savedFeedShelf } from "@/stores/community-store";

import { useOnline } from "./use-server";
import { useServerList } from "./use-server-list";
import { useStored } from "./use-stored";

const refresh = () => Promise.all([rewindFeeds(), refetch(getToday, listTeachers, getUnread)]);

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

  const whole = filter ? undefined : list.items;
  useEffect(() => {
    if (!whole) return;
    void savedFeedShelf.update((old) => replaceEqualDeep(old, whole.slice(0, PAGE_SIZE)), track);
  }, [whole, track]);

  const isSaved = !filter && !list.items && isCutOff && Boolean(saved?.length);
  return { ...list, items: isSaved ? saved : list.items, isSaved, refresh };
}
