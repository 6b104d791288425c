import { TRACKS } from "@gunbegun/domain/tracks";

export const TRACK_OPTIONS = TRACKS.map((track) => ({ value: track, label: track }));
