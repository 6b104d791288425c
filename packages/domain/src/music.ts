import * as z from "zod/mini";

import type { MusicTrack } from "./content";

export const VOLUME = { min: 0, max: 100, step: 10 } as const;

export const musicChoiceSchema = z.object({
  /** The track that played last. */
  trackId: z.nullable(z.string()),
  loop: z.boolean(),
  volume: z.number().check(z.gte(VOLUME.min), z.lte(VOLUME.max)),
});

export type MusicChoice = z.infer<typeof musicChoiceSchema>;

export const DEFAULT_MUSIC_CHOICE: MusicChoice = { trackId: null, loop: true, volume: 70 };

export const clampVolume = (volume: number): number =>
  Math.min(VOLUME.max, Math.max(VOLUME.min, Math.round(volume)));

export type Availability = "saved" | "downloading" | "downloadable" | "unavailable" | "offline";

/** What the phone knows of its music files, by file key. */
export type MusicFiles = {
  saved: readonly string[];
  /** From 0 to 1, for each download that is under way. */
  progress: Readonly<Record<string, number>>;
  failed: readonly string[];
};

export function availabilityOf(fileKey: string, files: MusicFiles, online: boolean): Availability {
  if (files.saved.includes(fileKey)) return "saved";
  if (fileKey in files.progress) return "downloading";
  if (!online) return "offline";
  return files.failed.includes(fileKey) ? "unavailable" : "downloadable";
}

/** The first track after `current` that can be had now, going round the end of the list. */
export function nextTrack<Track extends MusicTrack & { availability: Availability }>(
  tracks: readonly Track[],
  current: MusicTrack,
): Track | undefined {
  const at = tracks.findIndex(({ id }) => id === current.id);
  return [...tracks.slice(at + 1), ...tracks.slice(0, Math.max(at, 0))].find(
    ({ availability }) => availability !== "offline" && availability !== "unavailable",
  );
}
