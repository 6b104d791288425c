import { useTranslation } from "react-i18next";

import { Segmented } from "@/components/ui/segmented";
import { TRACK_OPTIONS } from "@/constants/tracks";
import { useFeedTrack } from "@/hooks/feed/use-feed-track";

/** Only for those who belong to both feeds. */
export function TrackSwitch() {
  const { t } = useTranslation();
  const { tracks, track, choose } = useFeedTrack();
  if (!track || tracks.length < 2) return null;
  return (
    <Segmented label={t("feed.track")} options={TRACK_OPTIONS} value={track} onChange={choose} />
  );
}
