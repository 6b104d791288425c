import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useState, type ReactElement, type Ref } from "react";
import { View } from "react-native";

import type { ServerList } from "@/queries/use-server-list";

import { Pending, Spinner } from "./notice";

type ListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

const PADDING = { paddingHorizontal: 16, paddingBottom: 96 };
// The lists here grow at the top when the student refreshes or posts, and should show that.
const NO_ANCHOR = { disabled: true };

const Gap = () => <View className="h-3" />;

/** A long list that mounts only the rows in view, with the screen's gutters. */
export function List<Item>(props: ListProps<Item>) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={PADDING}
      maintainVisibleContentPosition={NO_ANCHOR}
      {...props}
    />
  );
}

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
