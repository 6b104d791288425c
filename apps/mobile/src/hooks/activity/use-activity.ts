import { getUnread, listActivity, markActivityRead } from "@gunbegun/domain/api/activity";
import { useEffect, useEffectEvent } from "react";

import { keyOf, queryClient } from "@/queries/client";
import { useServerAction } from "@/queries/use-server";
import { useServerList } from "@/queries/use-server-list";

/** What is shown counts as read. It keeps its "new" mark until the student leaves. */
export function useActivity() {
  const list = useServerList(listActivity, { query: {} });
  // If this fails the bell stays marked, and the next visit tries again.
  const { run } = useServerAction(markActivityRead, {
    changes: [getUnread],
    onFailure: () => true,
  });
  const markRead = useEffectEvent((upToId: string) => run({ body: { upToId } }));
  const newest = list.items?.find(({ read }) => !read)?.id;
  useEffect(() => {
    if (newest) markRead(newest);
  }, [newest]);
  useEffect(
    () => () =>
      void queryClient.invalidateQueries({ queryKey: keyOf(listActivity), refetchType: "none" }),
    [],
  );
  return list;
}
