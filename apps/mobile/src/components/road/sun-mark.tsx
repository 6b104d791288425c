import type { Sun } from "@gunbegun/domain/road/sun";
import { View } from "react-native";

import { Circle, Path, Svg } from "@/components/ui/svg";
import { useColors } from "@/hooks/use-theme";

type Props = {
  sun: Sun;
  /** A day that is not over has an empty ring, where a day of rest has a quiet dot. */
  isOpen?: boolean;
  size?: number;
};

const HALF_SUN = "M7.5 19a8.5 8.5 0 0 1 17 0z";
const HORIZON = "M5 22.5h22";
const RAYS =
  "M16 2v3M16 27v3M2 16h3M27 16h3M6.1 6.1l2.1 2.1M23.8 23.8l2.1 2.1M6.1 25.9l2.1-2.1M23.8 8.2l2.1-2.1";

/** A day's sun in small. Decoration: the control or the text beside it says the same. */
export function SunMark({ sun, isOpen, size = 32 }: Props) {
  const { accent, outline } = useColors();
  const centre = { cx: 16, cy: 16 };
  const line = { stroke: accent, strokeWidth: 2, strokeLinecap: "round" } as const;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 32 32">
        {sun === 0 && isOpen && (
          <Circle {...centre} r={7.5} fill="none" stroke={outline} strokeOpacity={0.55} />
        )}
        {sun === 0 && !isOpen && <Circle {...centre} r={2} fill={outline} />}
        {sun === 1 && <Path d={HALF_SUN} fill={accent} />}
        {sun === 1 && <Path d={HORIZON} {...line} />}
        {sun > 1 && <Circle {...centre} r={8} fill={accent} />}
        {sun === 3 && <Path d={RAYS} {...line} />}
      </Svg>
    </View>
  );
}
