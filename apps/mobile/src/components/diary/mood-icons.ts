import type { Mood } from "@gunbegun/domain/diary";

import type { IconName } from "@/components/ui/icon";

/** Weather rather than faces: it passes, and it is nobody's fault. */
export const MOOD_ICONS: Record<Mood, IconName> = {
  bad: "thunderstorm-outline",
  low: "rainy-outline",
  ok: "cloud-outline",
  good: "partly-sunny-outline",
  great: "sunny-outline",
};
