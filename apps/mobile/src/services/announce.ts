import { AccessibilityInfo } from "react-native";

/** Has a phone's screen reader say it, after what it is saying now. */
export const announce = (text: string): void =>
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
