import { APP_NAME } from "@gunbegun/domain/brand";
import { SECOND } from "@gunbegun/domain/days";
import { VOLUME, type MusicChoice } from "@gunbegun/domain/music";
import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from "expo-audio";

type Sound = Pick<MusicChoice, "loop" | "volume">;

export type PlayerEvents = {
  /** Also follows the lock screen's buttons, a phone call and the end of the track. */
  onPlaying: (isPlaying: boolean) => void;
  /** The file is not sound that the phone can read. */
  onBroken: () => void;
};

export type Player = Awaited<ReturnType<typeof openPlayer>>;

/** Made outside React, since a hook's player is released when its screen closes. */
export async function openPlayer({ onPlaying, onBroken }: PlayerEvents) {
  // Android keeps playing in the background only for the lock screen's player, which cannot mix.
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: "doNotMix",
  });
  // No screen shows the position, and changes of state are reported at once anyway.
  const player = createAudioPlayer(null, { updateInterval: 10 * SECOND });

  function onStatus({ playing, didJustFinish, error, isLoaded }: AudioStatus) {
    const hasEnded = didJustFinish && !player.loop;
    if (hasEnded) {
      player.pause();
      void player.seekTo(0);
    }
    // Each of the two is false for a moment: one while loading, the other as a loop turns.
    onPlaying(!hasEnded && !error && (playing || player.playing));
    if (error && !isLoaded) onBroken();
  }
  const subscription = player.addListener("playbackStatusUpdate", onStatus);

  function adjust({ loop, volume }: Sound) {
    player.loop = loop;
    player.volume = volume / VOLUME.max;
  }

  return {
    adjust,
    start(source: string | number, title: string, sound: Sound) {
      player.replace(source);
      // In a browser, a new source forgets these.
      adjust(sound);
      player.setActiveForLockScreen(true, { title, artist: APP_NAME });
      player.play();
    },
    resume: () => player.play(),
    pause: () => player.pause(),
    close() {
      subscription.remove();
      player.pause();
      player.clearLockScreenControls();
      player.remove();
      player.release();
    },
  };
}
