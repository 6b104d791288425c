import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { Ref } from "react";

export type ListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

export const LIST_PADDING = { paddingHorizontal: 16, paddingBottom: 96 };
// The lists here grow at the top when the student refreshes or posts, and should show that.
const NO_ANCHOR = { disabled: true };
// As on a phone. The library would draw twice as far ahead in a browser.
const DRAW_DISTANCE = 250;
// It would fill the display two rows at a time, with a layout after each pair.
const AT_ONCE = { initialDrawBatchSize: 10 };

/** A long list that mounts only the rows in view, with the screen's gutters. */
export function List<Item>(props: ListProps<Item>) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={LIST_PADDING}
      maintainVisibleContentPosition={NO_ANCHOR}
      drawDistance={DRAW_DISTANCE}
      overrideProps={AT_ONCE}
      {...props}
    />
  );
}
