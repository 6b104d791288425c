import { SECOND } from "@gunbegun/domain/days";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { Circle, Svg } from "@/components/ui/svg";
import { Text } from "@/components/ui/text";
import { useTone } from "@/hooks/use-theme";
import { haptics } from "@/services/haptics";

const SIZE = 260;
const RINGS = [130, 108, 86];
// The counts that the breathing card teaches.
const HALVES = {
  in: { duration: 4 * SECOND, scale: 1 },
  out: { duration: 6 * SECOND, scale: 0.6 },
};

export function BreathingCircle() {
  const { t } = useTranslation();
  const { tint } = useTone("green");
  const isStill = useReducedMotion();
  const [turn, setTurn] = useState(0);
  const half = turn % 2 === 0 ? "in" : "out";
  const scale = useSharedValue(HALVES.out.scale);
  const swell = useAnimatedStyle(() => ({ transform: [{ scale: isStill ? 1 : scale.get() }] }));

  useEffect(() => {
    const { duration, scale: target } = HALVES[half];
    haptics.select();
    scale.set(withTiming(target, { duration, easing: Easing.inOut(Easing.sin) }));
    const timeout = setTimeout(() => setTurn((count) => count + 1), duration);
    return () => clearTimeout(timeout);
  }, [half, scale]);

  return (
    <View className="items-center justify-center" style={{ width: SIZE, height: SIZE }}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, swell]}>
        <Svg width={SIZE} height={SIZE}>
          {RINGS.map((radius) => (
            <Circle key={radius} cx={SIZE / 2} cy={SIZE / 2} r={radius} fill={tint} />
          ))}
        </Svg>
      </Animated.View>
      <Text variant="section" aria-live="polite">
        {t(`support.breathing.${half}`)}
      </Text>
      <Text variant="detail">
        {t("support.breathing.count", { value: Math.floor(turn / 2) + 1 })}
      </Text>
    </View>
  );
}
