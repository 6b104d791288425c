import { View, type GestureResponderEvent } from "react-native";
import { create } from "zustand";

/** Longer than a double tap, and shorter than reading what has come under the finger. */
const SHIELD_MS = 500;
const SIZE = 48;

type Spot = { left: number; top: number };

const useSpot = create<Spot | null>(() => null);

/** Covers the place of a press for a moment. A key or a screen reader presses at no place. */
export function shieldTap(event: GestureResponderEvent | undefined): void {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  if (!pageX || !pageY) return;
  const spot = { left: pageX - SIZE / 2, top: pageY - SIZE / 2 };
  useSpot.setState(spot, true);
  setTimeout(() => useSpot.setState((last) => (last === spot ? null : last), true), SHIELD_MS);
}

/**
 * Takes the second tap of a double tap, which would otherwise press the row that has slid under
 * the finger, or what a sheet has uncovered. It is the last child of a view that fills the display.
 */
export function TapShield() {
  const spot = useSpot();
  if (!spot) return null;
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      className="absolute select-none web:fixed"
      style={{ ...spot, width: SIZE, height: SIZE }}
    />
  );
}
