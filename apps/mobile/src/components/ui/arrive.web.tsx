import { useRef, type ComponentRef } from "react";
import { View } from "react-native";

import { MOTION_MS } from "@/constants/theme";

import { AT_REST, useMoves, type ArriveProps, type Pose } from "./pose";

const EASING = "cubic-bezier(0.33, 1, 0.68, 1)";

const styleOf = ({ x, y, scale, opacity }: Pose) => ({
  transform: `translate(${x}px, ${y}px) scale(${scale})`,
  opacity,
});

/** A browser animates off the main thread by itself, where `Animated` would run in JavaScript. */
export function Arrive({ from, to, duration = MOTION_MS, style, children }: ArriveProps) {
  const view = useRef<ComponentRef<typeof View>>(null);
  useMoves({ from, to }, (start, end) => {
    if (!(view.current instanceof Element)) return;
    if (matchMedia("(prefers-reduced-motion: reduce)").matches) return;
    view.current.animate([styleOf(start), styleOf(end)], { duration, easing: EASING });
  });
  return (
    <View ref={view} style={[style, to && styleOf({ ...AT_REST, ...to })]}>
      {children}
    </View>
  );
}
