import { createContext, use } from "react";

import { PALETTES, toneColors, type Palette, type Scheme, type Tone } from "@/constants/theme";

export const SchemeContext = createContext<Scheme>("light");

export const useScheme = (): Scheme => use(SchemeContext);

/** For what a class cannot colour: icons, SVG and other libraries' props. */
export const useColors = (): Palette => PALETTES[useScheme()];

export const useTone = (tone: Tone) => toneColors(tone, useScheme());
