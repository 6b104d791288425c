import { useEffect, useId, useState } from "react";
import { AccessibilityInfo, Animated, Easing, Platform } from "react-native";

import { Circle, Defs, RadialGradient, Stop, Svg } from "@/components/ui/svg";
import { useColors } from "@/hooks/use-theme";

const SUNRISE_MS = 1000;
const GLOW = 130;
const DISC = 17;
const RAYS = 24;
/** How far the sun's middle stands above the bottom of the sky, at each of its heights. */
const LIFTS = [0, 24, 40, 52];
const HEIGHTS = [0, 1, 2, 3];

export type SunPlace = {
  /** From 0, only a glow, to 3. `undefined` while the records are read. */
  sun: number | undefined;
  /** The height to rise from as it appears. Otherwise it only moves when `sun` changes. */
  risesFrom?: number;
};

type Props = { sun: number; risesFrom?: number; scale: number };

function Sun({ sun, risesFrom = sun, scale }: Props) {
  const { accent } = useColors();
  const glow = useId();
  const [height] = useState(() => new Animated.Value(risesFrom));

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isStill) =>
      Animated.timing(height, {
        toValue: sun,
        duration: isStill ? 0 : SUNRISE_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== "web",
      }).start(),
    );
    // A browser animates by the wall clock, which must not be able to leave the sun halfway.
    const arrival = setTimeout(() => height.setValue(sun), 2 * SUNRISE_MS);
    return () => clearTimeout(arrival);
  }, [height, sun]);

  const size = GLOW * scale;
  const box = { width: size, height: size, viewBox: `${-GLOW / 2} ${-GLOW / 2} ${GLOW} ${GLOW}` };
  const at = (outputRange: number[]) => height.interpolate({ inputRange: HEIGHTS, outputRange });
  // Twelve short, wide dashes of a circle's outline are the rays.
  const rayGap = (2 * Math.PI * RAYS) / 12 - 2;
  return (
    <Animated.View
      style={{
        position: "absolute",
        bottom: -size / 2,
        left: "76%",
        marginLeft: -size / 2,
        transform: [{ translateY: at(LIFTS.map((lift) => -lift * scale)) }],
      }}
    >
      <Svg {...box}>
        <Defs>
          <RadialGradient id={glow}>
            <Stop offset={0.2} stopColor={accent} stopOpacity={0.55} />
            <Stop offset={0.55} stopColor={accent} stopOpacity={0.16} />
            <Stop offset={1} stopColor={accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle r={GLOW / 2} fill={`url(#${glow})`} />
        <Circle r={DISC} fill={accent} />
      </Svg>
      <Animated.View style={{ position: "absolute", opacity: at([0, 0, 0, 1]) }}>
        <Svg {...box}>
          <Circle
            r={RAYS}
            fill="none"
            stroke={accent}
            strokeWidth={6}
            strokeDasharray={[2, rayGap]}
          />
        </Svg>
      </Animated.View>
    </Animated.View>
  );
}

/** It waits for the records, so that a sun that is already up does not rise at every start. */
export function RisingSun({ sun, ...rest }: SunPlace & { scale: number }) {
  return sun === undefined ? null : <Sun sun={sun} {...rest} />;
}
