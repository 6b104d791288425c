import { useState } from "react";
import { AccessibilityInfo, Animated, Easing } from "react-native";

import { MOTION_MS } from "@/constants/theme";

import { AT_REST, useMoves, type ArriveProps, type Pose } from "./pose";

const PARTS = ["x", "y", "scale", "opacity"] as const;

const valuesOf = ({ x, y, scale, opacity }: Pose) => ({
  x: new Animated.Value(x),
  y: new Animated.Value(y),
  scale: new Animated.Value(scale),
  opacity: new Animated.Value(opacity),
});

/** Moves into its place, and on when that changes. Under reduced motion it is simply there. */
export function Arrive({ from, to, duration = MOTION_MS, style, children }: ArriveProps) {
  const [values] = useState(() => valuesOf({ ...AT_REST, ...from }));
  useMoves({ from, to }, async (start, end) => {
    const isStill = await AccessibilityInfo.isReduceMotionEnabled();
    for (const part of PARTS.filter((each) => start[each] !== end[each])) {
      Animated.timing(values[part], {
        toValue: end[part],
        duration: isStill ? 0 : duration,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start();
    }
  });
  const { x, y, scale, opacity } = values;
  const transform = [{ translateX: x }, { translateY: y }, { scale }];
  return <Animated.View style={[style, { transform, opacity }]}>{children}</Animated.View>;
}
