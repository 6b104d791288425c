import { Text as NativeText, type TextProps } from "react-native";

const VARIANTS = {
  /** The timer's digits, which are large already. */
  clock: "text-[56px] font-bold leading-[64px]",
  title: "text-title font-bold",
  quote: "text-quote font-bold",
  section: "text-section font-bold",
  strong: "text-body font-semibold",
  body: "text-body",
  label: "text-label font-semibold",
  detail: "text-detail",
  caption: "text-caption font-medium",
  /** For five or seven labels that share one line, and so cannot follow the text size. */
  fixed: "text-[12px] font-medium leading-[16px]",
};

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
  return (
    <NativeText
      allowFontScaling={variant !== "fixed" && variant !== "clock"}
      className={`${VARIANTS[variant]} ${COLORS[color]} ${className}`}
      {...props}
    />
  );
}
