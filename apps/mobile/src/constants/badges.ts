import type { Badge } from "@gunbegun/domain/people/points";

import type { Tone } from "./theme";

/** Each rank's own mark. */
export const BADGE_MARKS = {
  rookie: { icon: "leaf", tone: "grey" },
  learner: { icon: "book", tone: "green" },
  hardworking: { icon: "flame", tone: "orange" },
  expert: { icon: "bulb", tone: "cyan" },
  master: { icon: "ribbon", tone: "violet" },
  legend: { icon: "trophy", tone: "pink" },
} as const satisfies Record<Badge, { icon: string; tone: Tone }>;
