import { useState } from "react";
import { View } from "react-native";

import { MOTION_MS } from "@/constants/theme";

import type { ArriveProps } from "./arrive";

/** A browser animates off the main thread by itself, where `Animated` would run in JavaScript. */
export function Arrive({ from: { x = 0, y = 0, scale = 1 }, style, children }: ArriveProps) {
  const [play] = useState(() => (node: unknown) => {
    if (!(node instanceof Element)) return;
    if (matchMedia("(prefers-reduced-motion: reduce)").matches) return;
    node.animate(
      { transform: [`translate(${x}px, ${y}px) scale(${scale})`, "none"] },
      { duration: MOTION_MS, easing: "cubic-bezier(0.33, 1, 0.68, 1)" },
    );
  });
  return (
    <View ref={play} style={style}>
      {children}
    </View>
  );
}
