import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { Ref } from "react";

export type ListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

const PADDING = { paddingHorizontal: 16, paddingBottom: 96 };
// The lists here grow at the top when the student refreshes or posts, and should show that.
const NO_ANCHOR = { disabled: true };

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
