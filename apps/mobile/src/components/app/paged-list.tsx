import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { List, type ListProps } from "@/components/ui/list";
import { Spinner } from "@/components/ui/notice";
import type { ServerList } from "@/queries/use-server-list";

import { Pending } from "./pending";

const Gap = () => <View className="h-3" />;

type PagedProps<Item> = Omit<ListProps<Item>, "data"> & {
  list: ServerList<Item>;
  empty: ReactElement;
};

/** A list from the server: paged, pulled to refresh, with its loading, failed and offline states. */
export function PagedList<Item extends { id: string }>({
  list,
  empty,
  ...props
}: PagedProps<Item>) {
  const [isPulled, setPulled] = useState(false);
  const pending = <Pending error={list.error} onRetry={list.retry} />;
  const hasFailedLater = Boolean(list.error) && Boolean(list.items?.length);
  return (
    <List
      data={list.items}
      keyExtractor={(item) => item.id}
      ItemSeparatorComponent={Gap}
      ListEmptyComponent={list.items ? empty : pending}
      ListFooterComponent={list.isLoadingMore ? <Spinner /> : hasFailedLater ? pending : null}
      onEndReached={list.loadMore}
      refreshing={isPulled}
      onRefresh={() => {
        setPulled(true);
        void list.refresh().finally(() => setPulled(false));
      }}
      {...props}
    />
  );
}
