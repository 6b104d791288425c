import { DEFAULT_MUSIC_CHOICE, musicChoiceSchema, type MusicFiles } from "@gunbegun/domain/music";
import { create } from "zustand";

import { createShelf } from "@/stores/shelf";

type Playback = {
  /** The file that is in the player. */
  loaded: string | null;
  /** The file that starts as soon as it is ready. */
  awaited: string | null;
  isPlaying: boolean;
};

export const musicShelf = createShelf({
  name: "music",
  schema: musicChoiceSchema,
  empty: DEFAULT_MUSIC_CHOICE,
});

export const SILENCE: Playback = { loaded: null, awaited: null, isPlaying: false };
export const NO_FILES: MusicFiles = { saved: [], progress: {}, failed: [] };

export const usePlayback = create<Playback>(() => SILENCE);
export const useMusicFiles = create<MusicFiles>(() => NO_FILES);
