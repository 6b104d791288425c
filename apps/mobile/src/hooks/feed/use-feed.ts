import type { FeedFilter } from "@gunbegun/domain/api/feed";
import { PAGE_SIZE } from "@gunbegun/domain/community";
import type { Track } from "@gunbegun/domain/tracks";
import { replaceEqualDeep } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import { useForeground } from "@/hooks/use-foreground";
import { useStored } from "@/hooks/use-stored";
import { restartFeedsIfLeftLong, rewindFeeds, useFeedPages } from "@/queries/feed";
import { useOnline } from "@/queries/use-server";
import { isPassing } from "@/services/api/api-error";
import { useToday } from "@/stores/clock-store";
import { savedFeedShelf } from "@/stores/feed-store";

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
  const list = useFeedPages(track, filter);
  const saved = useStored(savedFeedShelf, track);
  const isCutOff = !useOnline() || (Boolean(list.error) && isPassing(list.error));
  useRewindAtMidnight();
  useForeground(restartFeedsIfLeftLong);

  const whole = filter ? undefined : list.items;
  useEffect(() => {
    if (!whole) return;
    void savedFeedShelf.update((old) => replaceEqualDeep(old, whole.slice(0, PAGE_SIZE)), track);
  }, [whole, track]);

  const isSaved = !filter && !list.items && isCutOff && Boolean(saved?.length);
  return { ...list, items: isSaved ? saved : list.items, isSaved };
}
