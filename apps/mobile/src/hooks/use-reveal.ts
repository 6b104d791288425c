import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";

import type { ServerList } from "@/queries/use-server-list";

/** Brings an item into view once the list holds it, reading on through the pages before it. */
export function useReveal<Item extends { id: string }>({
  items,
  error,
  loadMore,
}: ServerList<Item>) {
  const ref = useRef<FlashListRef<Item>>(null);
  const [wanted, reveal] = useState<string>();
  const revealed = useRef<string>(undefined);

  useEffect(() => {
    if (!items || wanted === revealed.current) return;
    const index = items.findIndex(({ id }) => id === wanted);
    if (index === -1) return error ? undefined : loadMore();
    revealed.current = wanted;
    void ref.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }, [wanted, items, error, loadMore]);

  return { ref, reveal };
}
