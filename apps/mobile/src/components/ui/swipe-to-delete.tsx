import { Fragment, useRef, useState, type ReactNode } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { haptics } from "@/services/haptics";

import { Icon } from "./icon";

type Props = {
  /** Resolves to `false` when the row has to come back. */
  onDelete: () => Promise<boolean>;
  children: ReactNode;
};

const DELETE_DISTANCE = 96;

/** A row that a swipe to the left deletes. It needs a `GestureHandlerRootView` above it. */
export function SwipeToDelete({ onDelete, children }: Props) {
  const row = useRef<SwipeableMethods>(null);
  const [swipes, setSwipes] = useState(0);
  // A mouse clicks what it has just dragged, unless that has been replaced in the meantime.
  const release = () => setSwipes((count) => count + 1);

  async function remove() {
    release();
    haptics.select();
    if (!(await onDelete())) row.current?.close();
  }

  return (
    <Swipeable
      ref={row}
      rightThreshold={DELETE_DISTANCE}
      onSwipeableWillClose={release}
      onSwipeableWillOpen={() => void remove()}
      renderRightActions={() => (
        <View className="m-px flex-1 items-end justify-center rounded-2xl bg-danger pr-6">
          <Icon name="trash-outline" color="inverse" />
        </View>
      )}
    >
      <Fragment key={swipes}>{children}</Fragment>
    </Swipeable>
  );
}
