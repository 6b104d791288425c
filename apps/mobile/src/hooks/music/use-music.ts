import type { MusicTrack } from "@gunbegun/domain/content";
import { availabilityOf, nextTrack, type Availability } from "@gunbegun/domain/music";
import { useEffect } from "react";

import { useConfig } from "@/hooks/use-config";
import { useStored } from "@/hooks/use-stored";
import { useOnline } from "@/queries/use-server";
import { findSavedTracks } from "@/stores/music/files";
import { musicShelf, useMusicFiles, usePlayback } from "@/stores/music/music-store";
import { pauseTrack, playTrack } from "@/stores/music/player";

export type ListedTrack = MusicTrack & {
  availability: Availability;
  /** Of its download, in percent. */
  progress: number;
  isPlaying: boolean;
  /** Plays or pauses the track; during its download, gives that up. */
  toggle: () => void;
};

export function useMusic() {
  useEffect(() => void findSavedTracks(), []);
  const files = useMusicFiles();
  const { loaded, awaited, isPlaying } = usePlayback();
  const choice = useStored(musicShelf);
  const isOnline = useOnline();

  const tracks = useConfig().music.map((track): ListedTrack => {
    const availability = availabilityOf(track.fileKey, files, isOnline);
    const isHeard = isPlaying && loaded === track.fileKey;
    return {
      ...track,
      availability,
      progress: Math.round((files.progress[track.fileKey] ?? 0) * 100),
      isPlaying: isHeard,
      toggle: () =>
        isHeard || availability === "downloading" ? pauseTrack(track) : void playTrack(track),
    };
  });
  const current =
    tracks.find(({ fileKey }) => fileKey === (awaited ?? loaded)) ??
    tracks.find(({ id, availability }) => id === choice?.trackId && availability === "saved") ??
    tracks[0];
  const next = current && nextTrack(tracks, current);
  return { tracks, choice, current, playNext: next && (() => void playTrack(next)) };
}
