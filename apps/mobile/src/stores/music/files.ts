import { downloadTrack, openTrackFiles, removeAllTracks, removeTrack } from "@/services/files";

import { NO_FILES, useMusicFiles } from "./music-store";

const downloads = new Map<string, { stop: AbortController; ended: Promise<void> }>();
let opening: Promise<void> | undefined;

const without = (keys: readonly string[], fileKey: string) => keys.filter((key) => key !== fileKey);

const isSaved = (fileKey: string) => useMusicFiles.getState().saved.includes(fileKey);

/** Finds the tracks that are on the phone. A look that fails is tried again the next time. */
export const findSavedTracks = (): Promise<void> =>
  (opening ??= openTrackFiles().then(
    (saved) => useMusicFiles.setState({ saved }),
    () => (opening = undefined),
  ));

function setProgress(fileKey: string, share: number | null): void {
  useMusicFiles.setState(({ progress: { [fileKey]: _, ...others } }) => ({
    progress: share === null ? others : { ...others, [fileKey]: share },
  }));
}

const mark = (fileKey: string, as: "saved" | "failed") =>
  useMusicFiles.setState((files) => ({
    saved: without(files.saved, fileKey),
    failed: without(files.failed, fileKey),
    [as]: [...without(files[as], fileKey), fileKey],
  }));

async function download(fileKey: string, signal: AbortSignal): Promise<void> {
  setProgress(fileKey, 0);
  try {
    await downloadTrack(fileKey, { signal, onProgress: (share) => setProgress(fileKey, share) });
    mark(fileKey, "saved");
  } catch {
    if (!signal.aborted) mark(fileKey, "failed");
  }
  downloads.delete(fileKey);
  setProgress(fileKey, null);
}

/** Downloads the track unless it is there, and tells whether it is there now. */
export async function obtainTrack(fileKey: string): Promise<boolean> {
  await findSavedTracks();
  if (!isSaved(fileKey) && !downloads.has(fileKey)) {
    const stop = new AbortController();
    downloads.set(fileKey, { stop, ended: download(fileKey, stop.signal) });
  }
  await downloads.get(fileKey)?.ended;
  return isSaved(fileKey);
}

export const cancelDownload = (fileKey: string): void => downloads.get(fileKey)?.stop.abort();

/** For a file that will not play, such as a Wi-Fi network's sign-in page saved under its name. */
export async function discardTrack(fileKey: string): Promise<void> {
  mark(fileKey, "failed");
  // One that stays is found again at the next start, and discarded again.
  await removeTrack(fileKey).catch(() => undefined);
}

export async function eraseTracks(): Promise<void> {
  await opening;
  for (const fileKey of downloads.keys()) cancelDownload(fileKey);
  await Promise.all([...downloads.values()].map(({ ended }) => ended));
  await removeAllTracks();
  opening = undefined;
  useMusicFiles.setState(NO_FILES);
}
