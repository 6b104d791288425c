import type { Sun } from "@gunbegun/domain/road/sun";
import { View } from "react-native";

import { Path, Svg } from "@/components/ui/svg";
import { useColors } from "@/hooks/use-theme";

type Props = {
  sun: Sun;
  /** A day that is not over has an empty ring, where a day of rest has a quiet dot. */
  isOpen?: boolean;
  size?: number;
};

/** The drawings are made for a square of this size. */
const BOX = 32;

// Each is one path, filled and outlined, since a phone makes a view of every shape.
const HALF_SUN = "M8.57 18a7.5 7.5 0 0 1 14.86 0zM5 22.5h22";
const RAYED_SUN =
  "M9 16a7 7 0 0 1 14 0a7 7 0 0 1-14 0zM16 2v3M16 27v3M2 16h3M27 16h3M6.1 6.1l2.1 2.1M23.8 23.8l2.1 2.1M6.1 25.9l2.1-2.1M23.8 8.2l2.1-2.1";

/** A day's sun in small. Decoration: the control or the text beside it says the same. */
export function SunMark({ sun, isOpen, size = BOX }: Props) {
  const { accent, outline } = useColors();
  if (sun === 1 || sun === 3) {
    return (
      <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${BOX} ${BOX}`}>
        <Path
          d={sun === 1 ? HALF_SUN : RAYED_SUN}
          fill={accent}
          stroke={accent}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
    );
  }
  const width = sun === 0 && !isOpen ? size / 8 : size / 2;
  const circle = { width, height: width, borderRadius: width, margin: (size - width) / 2 };
  const paint =
    sun === 0 && isOpen
      ? { borderWidth: 1, borderColor: outline, opacity: 0.55 }
      : { backgroundColor: sun === 0 ? outline : accent };
  return <View style={[circle, paint]} cssInterop={false} />;
}
