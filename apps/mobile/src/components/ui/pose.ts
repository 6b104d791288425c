import { useEffectEvent, useLayoutEffect, useRef, type ReactNode } from "react";
import type { ViewStyle } from "react-native";
import { shallow } from "zustand/shallow";

/** Where something stands, in pixels from its place, and how large and how solid it is there. */
export type Pose = { x: number; y: number; scale: number; opacity: number };

export const AT_REST: Pose = { x: 0, y: 0, scale: 1, opacity: 1 };

export type ArriveProps = {
  /** Read once, when it is mounted. */
  from: Partial<Pose>;
  to?: Partial<Pose>;
  duration?: number;
  style?: ViewStyle;
  children: ReactNode;
};

/** Calls `move` for the way from `from` to `to`, and again whenever `to` changes. */
export function useMoves(
  { from, to }: Pick<ArriveProps, "from" | "to">,
  move: (start: Pose, end: Pose) => void,
): void {
  const last = useRef({ ...AT_REST, ...from });
  const { x, y, scale, opacity } = { ...AT_REST, ...to };
  const play = useEffectEvent(move);
  useLayoutEffect(() => {
    const end = { x, y, scale, opacity };
    if (!shallow(last.current, end)) play(last.current, end);
    last.current = end;
  }, [x, y, scale, opacity]);
}
