import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { IconChip } from "@/components/ui/icon-chip";
import { ProgressRing } from "@/components/ui/progress-ring";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { ListedTrack } from "@/hooks/music/use-music";

import { trackControl, trackStatus } from "./track-control";

const ICONS = {
  saved: "musical-notes",
  downloadable: "cloud-download-outline",
  unavailable: "alert-circle-outline",
  offline: "cloud-offline-outline",
} as const;

export function TrackRow({ track }: { track: ListedTrack }) {
  const { icon, label, ...press } = trackControl(track);
  const { title, availability, progress, isPlaying } = track;
  const status = trackStatus(track);
  return (
    <Touchable
      aria-label={`${label}. ${status}`}
      className="min-h-16 flex-row items-center gap-3 px-4 py-3"
      {...press}
    >
      {availability === "downloading" ? (
        <ProgressRing share={progress / 100} size={40} thickness={4} tone="cyan" />
      ) : (
        <IconChip
          icon={isPlaying ? "volume-high" : ICONS[availability]}
          tone={availability === "saved" ? "cyan" : "grey"}
          size={40}
        />
      )}
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        <Text variant="detail" color={availability === "unavailable" ? "danger" : "quiet"}>
          {status}
        </Text>
      </View>
      <Icon name={icon} />
    </Touchable>
  );
}
