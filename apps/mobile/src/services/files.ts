import { pathOf } from "@gunbegun/domain/api/endpoint";
import { getMusic } from "@gunbegun/domain/api/open";
import { Directory, File, Paths } from "expo-file-system";

import { BUNDLED_TRACK } from "@/constants/bundled-track";

import { API_URL } from "./api/address";

export type Download = { onProgress: (share: number) => void; signal: AbortSignal };

const PART = ".part";

// Found anew each time: on iOS the document directory moves when the app is updated.
const folder = () => new Directory(Paths.document, "music");

function remove(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** The keys of the tracks that play offline. Call it before any download: it clears broken ones. */
export async function openTrackFiles(): Promise<string[]> {
  const files = folder().exists ? folder().list() : [];
  files.filter(({ name }) => name.endsWith(PART)).forEach(remove);
  const whole = files.map(({ name }) => name).filter((name) => !name.endsWith(PART));
  return [BUNDLED_TRACK.fileKey, ...whole];
}

/** A track gets its name only once all of it is there. */
export async function downloadTrack(fileKey: string, { onProgress, signal }: Download) {
  folder().create({ idempotent: true });
  const part = () => new File(folder(), fileKey + PART);
  try {
    const file = await File.downloadFileAsync(API_URL + pathOf(getMusic, { fileKey }), part(), {
      idempotent: true,
      signal,
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
    });
    file.rename(fileKey);
  } finally {
    remove(part());
  }
}

export const trackSource = async (fileKey: string): Promise<string | number> =>
  fileKey === BUNDLED_TRACK.fileKey ? BUNDLED_TRACK.asset : new File(folder(), fileKey).uri;

export const removeTrack = async (fileKey: string) => remove(new File(folder(), fileKey));

export const removeAllTracks = async () => remove(folder());
