import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from "react-native";

import { PALETTES, type Palette } from "@/constants/theme";
import { useScheme } from "@/hooks/use-theme";

import { LiveText } from "./live-text";
import { typeSize } from "./type-size";

/**
 * `growth` is how far it follows the phone's text size. Large type grows less, as the system's own
 * does, so that long Turkish words stay whole.
 */
function type(size: number, line: number, fontWeight?: TextStyle["fontWeight"], growth?: number) {
  const font = { fontSize: typeSize(size, growth), lineHeight: typeSize(line, growth), fontWeight };
  return { ...StyleSheet.create({ font }), growth };
}

const VARIANTS = {
  clock: type(56, 64, "700", 1),
  title: type(30, 36, "700", 1.2),
  quote: type(22, 29, "700", 1.5),
  section: type(18, 24, "700", 1.8),
  strong: type(16, 22, "600"),
  body: type(16, 22),
  label: type(14, 19, "600"),
  detail: type(13, 18),
  caption: type(12, 16, "500"),
  /** For five or seven labels that share one line. */
  fixed: type(12, 16, "500", 1),
};

const inks = (palette: Palette) =>
  StyleSheet.create({
    ink: { color: palette.ink },
    quiet: { color: palette.quiet },
    inverse: { color: palette.inverse },
    "on-accent": { color: palette["on-accent"] },
    danger: { color: palette.danger },
    /** The colour comes through `style`. */
    none: {},
  });

const INKS = { light: inks(PALETTES.light), dark: inks(PALETTES.dark) };

export type TextColor = keyof typeof INKS.light;

type Props = TextProps & { variant?: keyof typeof VARIANTS; color?: TextColor };

/** Its type and colour are plain styles, since NativeWind works classes out anew for each element. */
export function Text({ variant = "body", color = "ink", style, ...props }: Props) {
  const { font, growth } = VARIANTS[variant];
  const ink = INKS[useScheme()][color];
  const Base = props["aria-live"] || props.role === "status" ? LiveText : NativeText;
  return (
    <Base
      aria-level={props.role === "heading" ? 1 : undefined}
      maxFontSizeMultiplier={growth}
      style={[font, ink, style]}
      {...props}
      cssInterop={props.className !== undefined}
    />
  );
}
