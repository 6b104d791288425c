import { Fragment, useState, type ReactNode } from "react";
import { Animated, Easing, useWindowDimensions, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";

import { MOTION_MS } from "@/constants/theme";
import { haptics } from "@/services/haptics";

import { Icon } from "./icon";

type Props = {
  /** Resolves to `false` when the row has to come back. */
  onDelete: () => Promise<boolean>;
  children: ReactNode;
};

const SLOP = 10;
const DELETE_DISTANCE = 96;
/** A flick counts as far as it would go on in this many seconds. */
const TOSS = 0.05;

/**
 * A row that a swipe to the left deletes. It needs a `GestureHandlerRootView` above it. The library's
 * own `Swipeable` costs more to mount than the row, so here nothing is drawn until a swipe begins.
 */
export function SwipeToDelete({ onDelete, children }: Props) {
  const [offset] = useState(() => new Animated.Value(0));
  const [isMoved, setMoved] = useState(false);
  // A mouse clicks what it has just dragged, unless that has been replaced in the meantime.
  const [swipes, setSwipes] = useState(0);
  const { width } = useWindowDimensions();

  const slideTo = (toValue: number) =>
    Animated.timing(offset, {
      toValue,
      duration: MOTION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });

  async function release(isDeleted: boolean) {
    setSwipes((count) => count + 1);
    if (isDeleted) {
      haptics.select();
      slideTo(-width).start();
      if (await onDelete()) return;
    }
    slideTo(0).start(({ finished }) => setMoved(!finished));
  }

  const pan = usePanGesture({
    disableReanimated: true,
    activeOffsetX: -SLOP,
    onActivate: () => setMoved(true),
    onUpdate: ({ translationX }) => offset.setValue(Math.min(0, translationX)),
    onDeactivate: ({ translationX, velocityX, canceled }) =>
      void release(!canceled && translationX + TOSS * velocityX < -DELETE_DISTANCE),
  });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} className="overflow-hidden">
        {isMoved && (
          <View className="absolute inset-px items-end justify-center rounded-2xl bg-danger pr-6">
            <Icon name="trash-outline" color="inverse" />
          </View>
        )}
        <Animated.View style={{ transform: [{ translateX: offset }] }}>
          <Fragment key={swipes}>{children}</Fragment>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
