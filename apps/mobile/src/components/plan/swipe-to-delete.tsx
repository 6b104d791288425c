import { Fragment, useState, type ReactNode } from "react";
import { Animated, Platform, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";

import { Icon } from "@/components/ui/icon";
import { haptics } from "@/services/haptics";

type Props = {
  /** Resolves to `false` when the row has to come back. */
  onDelete: () => Promise<boolean>;
  children: ReactNode;
};

const SLOP = 12;
const DELETE_DISTANCE = 96;
const useNativeDriver = Platform.OS !== "web";

export function SwipeToDelete({ onDelete, children }: Props) {
  const [offset] = useState(() => new Animated.Value(0));
  const [isSwiped, setSwiped] = useState(false);
  const [swipes, setSwipes] = useState(0);

  async function release(isFarEnough: boolean) {
    // A mouse clicks what it has just dragged, unless that has been replaced in the meantime.
    setSwipes((count) => count + 1);
    if (isFarEnough) haptics.select();
    if (isFarEnough && (await onDelete())) return;
    Animated.timing(offset, { toValue: 0, duration: 150, useNativeDriver }).start(() =>
      setSwiped(false),
    );
  }

  const pan = usePanGesture({
    disableReanimated: true,
    activeOffsetX: -SLOP,
    failOffsetY: [-SLOP, SLOP],
    onActivate: () => setSwiped(true),
    onUpdate: ({ translationX }) => offset.setValue(Math.min(0, translationX)),
    onDeactivate: ({ translationX, canceled }) =>
      void release(!canceled && translationX < -DELETE_DISTANCE),
  });

  return (
    <View>
      {isSwiped && (
        <View className="absolute inset-0 items-end justify-center rounded-2xl bg-danger pr-6">
          <Icon name="trash-outline" color="inverse" />
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={{ transform: [{ translateX: offset }] }}>
          <Fragment key={swipes}>{children}</Fragment>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
