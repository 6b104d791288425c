import type { Endpoint, InputOf } from "@gunbegun/domain/api/endpoint";
import type { Page } from "@gunbegun/domain/api/fields";
import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery, type InfiniteData } from "@tanstack/react-query";
import type * as z from "zod/mini";

import { call } from "@/services/api/client";

import { keyOf, queryClient, refresh } from "./client";

type Row = { id: string };

type ListEndpoint = Omit<Endpoint, "params" | "query" | "body"> & {
  reply: z.ZodMiniType<Page<Row>>;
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

type Options = {
  /** Only this many pages at the end, where the reader of a long list is, are read again. */
  pagesReadAgain?: number;
};

/**
 * A first page that was read again, made to end where it did. New rows then lengthen the list, and
 * push none off its end, where the reader is. More than a page of them waits for a refresh.
 */
function withSameEnd(fresh: Page<Row>, before: Page<Row>): Page<Row> {
  const placeOf = (row: Row | undefined) => before.items.findIndex(({ id }) => id === row?.id);
  const end = placeOf(fresh.items.at(-1));
  if (end >= 0) return { ...before, items: [...fresh.items, ...before.items.slice(end + 1)] };
  return fresh.nextCursor && fresh.items.every((row) => placeOf(row) < 0) ? before : fresh;
}

/** A paged list, read like `useServerQuery`. Its cache entry is TanStack's infinite data. */
export function useServerList<E extends ListEndpoint>(
  endpoint: E,
  input: InputOf<E>,
  options?: Options,
): ServerList<z.output<E["reply"]>["items"][number]>;
export function useServerList(
  endpoint: ListEndpoint,
  input: { query?: object },
  { pagesReadAgain = Infinity }: Options = {},
) {
  const pages = useInfiniteQuery({
    queryKey: keyOf(endpoint, input),
    queryFn: async ({ queryKey, pageParam: cursor }) => {
      const held = queryClient.getQueryData<InfiniteData<Page<Row>>>(queryKey);
      const kept = held?.pages.slice(0, -pagesReadAgain)[held.pageParams.indexOf(cursor)];
      if (kept) return kept;
      const page = await call(endpoint, { ...input, query: { ...input.query, cursor } });
      const [first, second] = held?.pages ?? [];
      const keepsPlace = cursor === undefined && pagesReadAgain < Infinity;
      return keepsPlace && first && second ? withSameEnd(page, first) : page;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    subscribed: useIsFocused(),
  });
  return {
    items: pages.data?.pages.flatMap((page) => page.items),
    error: pages.error,
    isLoadingMore: pages.isFetchingNextPage,
    loadMore: () => {
      if (pages.hasNextPage && !pages.isFetching) void pages.fetchNextPage();
    },
    refresh: () => refresh(endpoint),
    retry: () => (pages.isFetchNextPageError ? pages.fetchNextPage() : pages.refetch()),
  };
}
