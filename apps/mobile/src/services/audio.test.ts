import { HOUR, MINUTE } from "@gunbegun/domain/days";
import { setAudioModeAsync } from "expo-audio";

import { phone } from "@test/world";

import { openPlayer } from "./audio";

async function play(loop = true) {
  const events = { onPlaying: jest.fn(), onBroken: jest.fn() };
  const player = await openPlayer(events);
  player.start("file:///music/waves.m4a", "Dalgalar", { loop, volume: 40 });
  return { ...events, player, native: phone.players[0] };
}

test("a track plays in the background and in silent mode, with lock-screen controls", async () => {
  const { native } = await play();
  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: "doNotMixPersistent",
  });
  expect(native).toMatchObject({
    source: "file:///music/waves.m4a",
    playing: true,
    loop: true,
    volume: 0.4,
  });
  expect(native.lockScreen).toEqual({ title: "Dalgalar", artist: "Günbegün" });
});

test("a pause from the lock screen is passed on", async () => {
  const { native, onPlaying } = await play();
  native.report({ playing: false });
  expect(onPlaying.mock.calls).toEqual([[true], [false]]);
});

test("a pause in the app takes the controls away, and playing brings them back", async () => {
  const { native, player } = await play();
  player.pause();
  expect(native.lockScreen).toBeNull();
  player.resume();
  jest.advanceTimersByTime(HOUR);
  expect(native).toMatchObject({ playing: true, lockScreen: { title: "Dalgalar" } });
});

test("after a call or a pause on the lock screen, the controls stay for ten minutes", async () => {
  const { native } = await play();
  native.report({ playing: false });
  jest.advanceTimersByTime(9 * MINUTE);
  native.report({ playing: true });
  native.report({ playing: false });
  jest.advanceTimersByTime(9 * MINUTE);
  expect(native.lockScreen).not.toBeNull();
  jest.advanceTimersByTime(MINUTE);
  expect(native.lockScreen).toBeNull();
});

test("a track that ends is wound back, unless it loops", async () => {
  const { native, player, onPlaying } = await play();
  native.currentTime = 96;
  native.report({ playing: true, didJustFinish: true });
  expect(native.playing).toBe(true);

  player.adjust({ loop: false, volume: 40 });
  native.report({ playing: false, didJustFinish: true });
  expect(native).toMatchObject({ playing: false, currentTime: 0, lockScreen: null });
  expect(onPlaying).toHaveBeenLastCalledWith(false);
});

test("only a file that does not load counts as broken", async () => {
  const { native, onBroken } = await play();
  native.report({ playing: false, error: "Not allowed to play" });
  expect(onBroken).not.toHaveBeenCalled();
  native.isLoaded = false;
  native.report({ playing: false, error: "Source error" });
  expect(onBroken).toHaveBeenCalledTimes(1);
});

test("closing silences the player and clears the lock screen", async () => {
  const { native, player } = await play();
  player.close();
  expect(native.playing).toBe(false);
  expect(native.lockScreen).toBeNull();
});
