import type { ReactNode } from "react";
import { View } from "react-native";
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from "react-native-gesture-handler";

import { IconButton } from "./icon-button";
import { Text } from "./text";

type Props = {
  /** `1` for a swipe to the left, which brings what comes next. */
  onSwipe: (direction: 1 | -1) => void;
  children: ReactNode;
};

const SLOP = 16;
const DISTANCE = 32;
const AS_TALL_AS_ITS_CONTENT = { flexGrow: 0 };

/** Turns a page sideways, and leaves vertical drags to the scroll view. */
function SwipeArea({ onSwipe, children }: Props) {
  const pan = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled && Math.abs(translationX) > DISTANCE) onSwipe(translationX < 0 ? 1 : -1);
    },
  });
  // With a root of its own, it also works in a sheet, which is another window.
  return (
    <GestureHandlerRootView style={AS_TALL_AS_ITS_CONTENT}>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <View collapsable={false} className="select-none">
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

type PagerProps = {
  title: string;
  previousLabel: string;
  nextLabel: string;
  /** There is no next page. */
  isLast?: boolean;
  onTurn: Props["onSwipe"];
  children?: ReactNode;
};

/** A page that is turned by a swipe, or by the arrows beside its title. */
export function Pager({ title, previousLabel, nextLabel, isLast, onTurn, children }: PagerProps) {
  const turn = (direction: 1 | -1) => {
    if (direction === -1 || !isLast) onTurn(direction);
  };
  return (
    <SwipeArea onSwipe={turn}>
      <View className="flex-row items-center">
        <IconButton rapid icon="chevron-back" label={previousLabel} onPress={() => turn(-1)} />
        <Text variant="strong" aria-live="polite" className="flex-1 text-center">
          {title}
        </Text>
        <IconButton
          rapid
          icon="chevron-forward"
          label={nextLabel}
          disabled={isLast}
          onPress={() => turn(1)}
        />
      </View>
      {children}
    </SwipeArea>
  );
}
