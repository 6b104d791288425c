import { useEffect, useState, type ReactNode } from "react";
import { AccessibilityInfo, Animated, Easing, type ViewStyle } from "react-native";

import { MOTION_MS } from "@/constants/theme";

export type ArriveProps = {
  /** Where it comes from, in pixels, and how large it is there. */
  from: { x?: number; y?: number; scale?: number };
  style?: ViewStyle;
  children: ReactNode;
};

/** Moves into its place when it is mounted. Under reduced motion it is simply there. */
export function Arrive({ from: { x = 0, y = 0, scale = 1 }, style, children }: ArriveProps) {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isStill) =>
      Animated.timing(progress, {
        toValue: 1,
        duration: isStill ? 0 : MOTION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start(),
    );
  }, [progress]);
  const between = (...outputRange: number[]) =>
    progress.interpolate({ inputRange: [0, 1], outputRange });
  const transform = [
    { translateX: between(x, 0) },
    { translateY: between(y, 0) },
    { scale: between(scale, 1) },
  ];
  return <Animated.View style={[style, { transform }]}>{children}</Animated.View>;
}
