import type { IconName } from "@/components/ui/icon";
import type { ListedTrack } from "@/hooks/music/use-music";
import { t } from "@/locales";

type Control = { icon: IconName; label: string; disabled: boolean; onPress: () => void };

const ICONS = { play: "play", pause: "pause", cancel: "close" } as const;

/** The track's one button: what it shows, says and does. */
export function trackControl({ title, availability, isPlaying, toggle }: ListedTrack): Control {
  const action = isPlaying ? "pause" : availability === "downloading" ? "cancel" : "play";
  return {
    icon: ICONS[action],
    label: t(`music.${action}`, { title }),
    disabled: availability === "offline",
    onPress: toggle,
  };
}

export const trackStatus = ({ availability, isPlaying, progress }: ListedTrack): string =>
  isPlaying ? t("music.playing") : t(`music.availability.${availability}`, { progress });
