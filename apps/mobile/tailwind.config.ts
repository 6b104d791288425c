import type { Config } from "tailwindcss";

import { PALETTES } from "./src/constants/theme";

const steps = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 16, 20, 24, 32,
];

export default {
  content: ["./src/**/*.tsx"],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships no types
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: {
      transparent: "transparent",
      ...Object.fromEntries(Object.keys(PALETTES.light).map((role) => [role, `var(--${role})`])),
    },
    // Space is in pixels and type in rem, so that large text grows alone, as it does on a phone.
    spacing: { px: "1px", ...Object.fromEntries(steps.map((step) => [step, `${step * 4}px`])) },
    borderRadius: {
      none: "0",
      lg: "8px",
      xl: "12px",
      "2xl": "16px",
      "3xl": "24px",
      full: "9999px",
    },
    // For fields. The sizes of all other text are in `components/ui/text.tsx`.
    fontSize: { body: ["1rem", "1.375rem"] },
    extend: { maxWidth: { phone: "480px" } },
  },
} satisfies Config;
