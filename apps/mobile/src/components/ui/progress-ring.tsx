import { View } from "react-native";

import type { Tone } from "@/constants/theme";
import { useColors, useTone } from "@/hooks/use-theme";

import { Circle, Svg } from "./svg";

type Props = {
  /** From 0 to 1. */
  share: number;
  size: number;
  thickness: number;
  tone: Tone;
};

/** Decoration: the figure that it draws is always written beside it. */
export function ProgressRing({ share, size, thickness, tone }: Props) {
  const { line } = useColors();
  const { fill } = useTone(tone);
  const radius = (size - thickness) / 2;
  const length = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth: thickness, fill: "none" };
  return (
    <View aria-hidden className="-rotate-90">
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={line} />
        {share > 0 && (
          <Circle
            {...circle}
            stroke={fill}
            strokeLinecap="round"
            strokeDasharray={[length * share, length]}
          />
        )}
      </Svg>
    </View>
  );
}
