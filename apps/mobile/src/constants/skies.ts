import type { PartOfDay } from "@gunbegun/domain/days";

import type { Scheme } from "./theme";

export type SkyColors = { top: string; horizon: string; hill: string };

/** The accent's tints through the day. Both text colours keep 4.5:1 on `top` and on `horizon`. */
export const SKIES: Record<Scheme, Record<PartOfDay, SkyColors>> = {
  light: {
    morning: { top: "#FFF9EC", horizon: "#FFE6AE", hill: "#F3D799" },
    day: { top: "#FFFCF4", horizon: "#FFEFC4", hill: "#F4E0AC" },
    evening: { top: "#FFF3DF", horizon: "#FFD497", hill: "#EDC283" },
    night: { top: "#F4F1EA", horizon: "#EADDC2", hill: "#DACAA6" },
  },
  dark: {
    morning: { top: "#0F0B03", horizon: "#402C05", hill: "#231904" },
    day: { top: "#141006", horizon: "#41310A", hill: "#261D07" },
    evening: { top: "#100803", horizon: "#4A2605", hill: "#281504" },
    night: { top: "#050505", horizon: "#241B08", hill: "#151108" },
  },
};
