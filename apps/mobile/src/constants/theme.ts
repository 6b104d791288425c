export type Scheme = "light" | "dark";

const light = {
  page: "#FFFFFF",
  card: "#F5F5F5",
  sheet: "#FFFFFF",
  line: "#E5E5E5",
  /** The edge of a control, which has to be seen against the page. */
  outline: "#8A8A8A",
  ink: "#171717",
  quiet: "#525252",
  /** Text on a fill of `ink`. */
  inverse: "#FFFFFF",
  accent: "#FFAB00",
  "on-accent": "#171717",
  danger: "#B91C1C",
  scrim: "#00000080",
};

export type ColorRole = keyof typeof light;
export type Palette = Record<ColorRole, string>;

const dark: Palette = {
  page: "#000000",
  card: "#0A0A0A",
  sheet: "#171717",
  line: "#262626",
  outline: "#6B6B6B",
  ink: "#FAFAFA",
  quiet: "#A3A3A3",
  inverse: "#0A0A0A",
  accent: "#FFAB00",
  "on-accent": "#171717",
  danger: "#F87171",
  scrim: "#000000B3",
};

export const PALETTES: Record<Scheme, Palette> = { light, dark };

/** Each hue as a fill, and as text that keeps 4.5:1 on its own tint in either scheme. */
const HUES = {
  amber: { fill: light.accent, light: "#7A4A00", dark: "#FFC24D" },
  blue: { fill: "#60A5FA", light: "#1E40AF", dark: "#93C5FD" },
  green: { fill: "#34D399", light: "#065F46", dark: "#6EE7B7" },
  violet: { fill: "#A78BFA", light: "#5B21B6", dark: "#C4B5FD" },
  cyan: { fill: "#22D3EE", light: "#155E75", dark: "#67E8F9" },
  pink: { fill: "#F472B6", light: "#9D174D", dark: "#F9A8D4" },
  orange: { fill: "#FB923C", light: "#8A3210", dark: "#FDBA74" },
  lime: { fill: "#A3E635", light: "#3F6212", dark: "#BEF264" },
  grey: { fill: "#A3A3A3", light: "#404040", dark: "#D4D4D4" },
};

/** Colour carries meaning: amber belongs to the quote and the rhythm. */
export type Tone = keyof typeof HUES;
export type ToneColors = { fill: string; tint: string; ink: string };

export function toneColors(tone: Tone, scheme: Scheme): ToneColors {
  const { fill, [scheme]: ink } = HUES[tone];
  return { fill, ink, tint: `${fill}33` };
}

const PASTELS = ["orange", "pink", "blue", "cyan", "violet", "lime", "green", "amber"] as const;

export const pastelAt = (index: number): Tone => PASTELS[index % PASTELS.length] ?? "grey";

/** How long a sheet, a pill or a tick takes to arrive. */
export const MOTION_MS = 220;
