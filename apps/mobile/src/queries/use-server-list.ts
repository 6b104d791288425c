import type { Endpoint, InputOf } from "@gunbegun/domain/api/endpoint";
import type { Page } from "@gunbegun/domain/api/fields";
import { onlineManager, useInfiniteQuery } from "@tanstack/react-query";
import type * as z from "zod/mini";

import { call } from "@/services/api/client";

import { keyOf } from "./client";

type ListEndpoint = Omit<Endpoint, "params" | "query" | "body"> & {
  reply: z.ZodMiniType<Page<unknown>>;
};

export type ServerList<Item> = {
  /** `undefined` until the first page has come. */
  items: Item[] | undefined;
  error: unknown;
  isLoadingMore: boolean;
  loadMore: () => void;
  refresh: () => Promise<unknown>;
  /** Asks again for what failed. A later page is fetched alone, so the reader keeps their place. */
  retry: () => Promise<unknown>;
};

/** A paged list. Its cache entry is under `keyOf(endpoint, input)`, as TanStack's infinite data. */
export function useServerList<E extends ListEndpoint>(
  endpoint: E,
  input: InputOf<E>,
): ServerList<z.output<E["reply"]>["items"][number]>;
export function useServerList(endpoint: ListEndpoint, input: { query?: object }) {
  const pages = useInfiniteQuery({
    queryKey: keyOf(endpoint, input),
    queryFn: ({ pageParam: cursor }) =>
      call(endpoint, { ...input, query: { ...input.query, cursor } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
  return {
    items: pages.data?.pages.flatMap((page) => page.items),
    error: pages.error,
    isLoadingMore: pages.isFetchingNextPage,
    loadMore: () => {
      if (pages.hasNextPage && !pages.isFetching) void pages.fetchNextPage();
    },
    // Offline, a refetch would wait for the connection, and the pull's spinner with it.
    refresh: async () => onlineManager.isOnline() && pages.refetch(),
    retry: () => (pages.isFetchNextPageError ? pages.fetchNextPage() : pages.refetch()),
  };
}
