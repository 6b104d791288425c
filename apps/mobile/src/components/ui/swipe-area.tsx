import type { ReactNode } from "react";
import { PanResponder, View } from "react-native";

type Props = {
  /** `1` for a swipe to the left, which brings what comes next. */
  onSwipe: (direction: 1 | -1) => void;
  children: ReactNode;
};

const SLOP = 16;
const DISTANCE = 48;

/** Turns a page sideways, and leaves vertical drags to the scroll view. Give it buttons as well. */
export function SwipeArea({ onSwipe, children }: Props) {
  const { panHandlers } = PanResponder.create({
    onMoveShouldSetPanResponderCapture: (_, { dx, dy }) => Math.abs(dx) > SLOP + Math.abs(dy),
    onPanResponderTerminationRequest: () => false,
    onPanResponderRelease: (_, { dx }) => {
      if (Math.abs(dx) > DISTANCE - SLOP) onSwipe(dx < 0 ? 1 : -1);
    },
  });
  return (
    <View className="select-none" {...panHandlers}>
      {children}
    </View>
  );
}
