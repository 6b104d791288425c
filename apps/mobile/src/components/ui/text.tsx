import { Text as NativeText, type TextProps } from "react-native";

import { LiveText } from "./live-text";

/**
 * Each variant's classes, and how far it follows the phone's text size. Large type grows less, as
 * the system's own does, so that long Turkish words stay whole. The `web:` sizes say the same.
 */
const VARIANTS = {
  clock: ["text-[56px] font-bold leading-[64px]", 1],
  title: ["text-title font-bold web:text-[min(1.875rem,36px)] web:leading-[1.2]", 1.2],
  quote: ["text-quote font-bold web:text-[min(1.375rem,33px)] web:leading-[1.32]", 1.5],
  section: ["text-section font-bold web:text-[min(1.125rem,32px)] web:leading-[1.33]", 1.8],
  strong: ["text-body font-semibold"],
  body: ["text-body"],
  label: ["text-label font-semibold"],
  detail: ["text-detail"],
  caption: ["text-caption font-medium"],
  /** For five or seven labels that share one line. */
  fixed: ["text-[12px] font-medium leading-[16px]", 1],
} as const;

const COLORS = {
  ink: "text-ink",
  quiet: "text-quiet",
  inverse: "text-inverse",
  "on-accent": "text-on-accent",
  danger: "text-danger",
  /** The colour comes through `style`. */
  none: "",
};

export type TextColor = keyof typeof COLORS;

type Props = TextProps & { variant?: keyof typeof VARIANTS; color?: TextColor };

export function Text({ variant = "body", color = "ink", className = "", ...props }: Props) {
  const [classes, growth] = VARIANTS[variant];
  const Base = props["aria-live"] || props.role === "status" ? LiveText : NativeText;
  return (
    <Base
      aria-level={props.role === "heading" ? 1 : undefined}
      maxFontSizeMultiplier={growth}
      className={`${classes} ${COLORS[color]} ${className}`}
      {...props}
    />
  );
}
