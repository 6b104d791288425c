import Ionicons from "@expo/vector-icons/Ionicons";
import { View } from "react-native";

import type { ColorRole, Tone } from "@/constants/theme";
import { useHasPainted } from "@/hooks/use-has-painted";
import { useColors, useTone } from "@/hooks/use-theme";

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorRole; tone?: Tone };

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 22, color = "ink", tone }: Props) {
  const colors = useColors();
  const { ink } = useTone(tone ?? "grey");
  // An icon is blank until its font has loaded, so the first paint need not wait for its code.
  const hasPainted = useHasPainted();
  return (
    <View aria-hidden style={{ width: size, height: size }} className="items-center justify-center">
      {hasPainted && <Ionicons name={name} size={size} color={tone ? ink : colors[color]} />}
    </View>
  );
}
