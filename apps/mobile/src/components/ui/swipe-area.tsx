import type { ReactNode } from "react";
import { PanResponder, View } from "react-native";

import { IconButton } from "./icon-button";
import { Text } from "./text";

type Props = {
  /** `1` for a swipe to the left, which brings what comes next. */
  onSwipe: (direction: 1 | -1) => void;
  children: ReactNode;
};

const SLOP = 16;
const DISTANCE = 48;

/** Turns a page sideways, and leaves vertical drags to the scroll view. */
function SwipeArea({ onSwipe, children }: Props) {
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

type PagerProps = {
  title: string;
  previousLabel: string;
  nextLabel: string;
  /** There is no next page. */
  isLast?: boolean;
  onTurn: Props["onSwipe"];
  children: ReactNode;
};

/** A page that is turned by a swipe, or by the arrows beside its title. */
export function Pager({ title, previousLabel, nextLabel, isLast, onTurn, children }: PagerProps) {
  const turn = (direction: 1 | -1) => {
    if (direction === -1 || !isLast) onTurn(direction);
  };
  return (
    <SwipeArea onSwipe={turn}>
      <View className="flex-row items-center">
        <IconButton icon="chevron-back" label={previousLabel} onPress={() => turn(-1)} />
        <Text variant="strong" aria-live="polite" className="flex-1 text-center">
          {title}
        </Text>
        <IconButton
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
