import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet, Text } from "react-native";
import { create } from "zustand";

import { PALETTES, toneColors, type ColorRole, type Tone } from "@/constants/theme";
import { useScheme } from "@/hooks/use-theme";
import { hasPainted } from "@/services/first-paint";

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorRole; tone?: Tone };

const useHasFont = create(() => false);

// A browser gives up waiting for a slow font, and still draws it when it comes.
const loadFont = () => void Ionicons.loadFont().finally(() => useHasFont.setState(true));

// An icon is blank until its font has loaded, so the first paint need not wait for its code.
if (hasPainted.getState()) loadFont();
else hasPainted.subscribe(loadFont);

const { letter } = StyleSheet.create({
  letter: { flexShrink: 0, textAlign: "center" },
});

/**
 * Decoration only: the control around it carries the label. It is one letter of the icons' font,
 * without the two components and the box that the library's own would need.
 */
export function Icon({ name, size = 22, color = "ink", tone }: Props) {
  const scheme = useScheme();
  const hasFont = useHasFont();
  const look = hasFont && {
    fontFamily: Ionicons.getFontFamily(),
    fontSize: size,
    color: tone ? toneColors(tone, scheme).ink : PALETTES[scheme][color],
  };
  return (
    <Text
      aria-hidden
      accessible={false}
      allowFontScaling={false}
      selectable={false}
      style={[letter, { width: size, height: size, lineHeight: size }, look]}
      cssInterop={false}
    >
      {hasFont && String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}
