import { APP_NAME } from "@gunbegun/domain/brand";
import { MINUTE, SECOND } from "@gunbegun/domain/days";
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

/** How long the lock screen's controls outlast a pause made there, or by a phone call. */
const CONTROLS_LINGER = 10 * MINUTE;

/** Made outside React, since a hook's player is released when its screen closes. */
export async function openPlayer({ onPlaying, onBroken }: PlayerEvents) {
  // Android keeps playing in the background only for the lock screen's player, which cannot mix.
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    // With plain `doNotMix`, pausing the rain could set the app that played before it going.
    interruptionMode: "doNotMixPersistent",
  });
  // No screen shows the position, and changes of state are reported at once anyway.
  const player = createAudioPlayer(null, { updateInterval: 10 * SECOND });

  let title = "";
  let lingering: ReturnType<typeof setTimeout> | undefined;

  function stopLingering() {
    clearTimeout(lingering);
    lingering = undefined;
  }

  function play() {
    stopLingering();
    player.setActiveForLockScreen(true, { title, artist: APP_NAME });
    player.play();
  }

  /** Android keeps its notification and foreground service for as long as the controls are there. */
  function pause() {
    player.pause();
    player.clearLockScreenControls();
    stopLingering();
  }

  function onStatus({ playing, didJustFinish, error, isLoaded }: AudioStatus) {
    const hasEnded = didJustFinish && !player.loop;
    if (hasEnded) {
      pause();
      void player.seekTo(0);
    }
    // Each of the two is false for a moment: one while loading, the other as a loop turns.
    const isPlaying = !hasEnded && !error && (playing || player.playing);
    if (isPlaying) stopLingering();
    else lingering ??= setTimeout(() => player.playing || pause(), CONTROLS_LINGER);
    onPlaying(isPlaying);
    if (error && !isLoaded) onBroken();
  }
  const subscription = player.addListener("playbackStatusUpdate", onStatus);

  function adjust({ loop, volume }: Sound) {
    player.loop = loop;
    player.volume = volume / VOLUME.max;
  }

  return {
    adjust,
    start(source: string | number, trackTitle: string, sound: Sound) {
      title = trackTitle;
      player.replace(source);
      // In a browser, a new source forgets these.
      adjust(sound);
      play();
    },
    resume: play,
    pause,
    close() {
      subscription.remove();
      pause();
      player.remove();
      player.release();
    },
  };
}
