import type { MusicTrack } from "@gunbegun/domain/content";
import { DEFAULT_MUSIC_CHOICE, type MusicChoice } from "@gunbegun/domain/music";

import { t } from "@/locales";
import { openPlayer, type Player } from "@/services/audio";
import { trackSource } from "@/services/files";
import { showToast } from "@/services/toast";

import { cancelDownload, discardTrack, eraseTracks, obtainTrack } from "./files";
import { musicShelf, SILENCE, usePlayback } from "./music-store";

/** The app's one player, from the first track until `stopMusic`. */
let opening: Promise<Player> | undefined;
let player: Player | undefined;

const chosenSound = () => musicShelf.peek() ?? DEFAULT_MUSIC_CHOICE;

const isAwaited = (fileKey: string) => usePlayback.getState().awaited === fileKey;

function onBroken(): void {
  const { loaded } = usePlayback.getState();
  if (!loaded) return;
  usePlayback.setState({ loaded: null });
  showToast(t("music.cannotPlay"));
  void discardTrack(loaded);
}

async function readyPlayer(): Promise<Player> {
  opening ??= openPlayer({
    onBroken,
    onPlaying: (isPlaying) => usePlayback.setState({ isPlaying }),
  }).finally(() => (opening = undefined));
  return (player = await opening);
}

// The student may choose another track, or sign out, during any of these waits.
async function start({ id, title, fileKey }: MusicTrack): Promise<void> {
  const isSaved = await obtainTrack(fileKey);
  if (!isAwaited(fileKey)) return;
  if (!isSaved) return showToast(t("music.downloadFailed", { title }));
  const [ready, source] = await Promise.all([player ?? readyPlayer(), trackSource(fileKey)]);
  if (!isAwaited(fileKey)) return;
  usePlayback.setState({ loaded: fileKey, isPlaying: true });
  ready.start(source, title, chosenSound());
  await changeMusic({ trackId: id });
}

/** What is playing goes on until the new track is ready. */
export async function playTrack(track: MusicTrack): Promise<void> {
  const { fileKey } = track;
  if (player && usePlayback.getState().loaded === fileKey) {
    usePlayback.setState({ awaited: null, isPlaying: true });
    return player.resume();
  }
  usePlayback.setState({ awaited: fileKey });
  await start(track).catch(() => showToast(t("music.cannotPlay")));
  if (isAwaited(fileKey)) usePlayback.setState({ awaited: null });
}

/** Pauses the track, or gives up its download. */
export function pauseTrack({ fileKey }: MusicTrack): void {
  cancelDownload(fileKey);
  if (isAwaited(fileKey)) usePlayback.setState({ awaited: null });
  if (usePlayback.getState().loaded !== fileKey) return;
  player?.pause();
  usePlayback.setState({ isPlaying: false });
}

export async function changeMusic(change: Partial<MusicChoice>): Promise<void> {
  await musicShelf.update((choice) => ({ ...choice, ...change }));
  player?.adjust(chosenSound());
}

/** For signing out: silence, and no controls left on the lock screen. */
export function stopMusic(): void {
  player?.close();
  player = undefined;
  usePlayback.setState(SILENCE);
}

/** For deleting the account. Rejects unless every downloaded track is gone. */
export async function eraseMusic(): Promise<void> {
  stopMusic();
  await eraseTracks();
}
