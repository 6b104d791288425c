import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

/** Reanimated has this hook too, but loading it for that would slow the start. */
export function useReducedMotion(): boolean {
  const [isReduced, setReduced] = useState(false);
  useEffect(() => void AccessibilityInfo.isReduceMotionEnabled().then(setReduced), []);
  return isReduced;
}
