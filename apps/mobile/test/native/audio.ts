import { EventEmitter } from "node:events";

import { subscribe } from "./events";

/** An expo-audio player that makes no sound. */
export class FakePlayer {
  playing = false;
  loop = false;
  volume = 1;
  currentTime = 0;
  isLoaded = true;
  /** What the lock screen's controls show, while they are there. */
  lockScreen: object | null = null;
  private readonly events = new EventEmitter();

  constructor(public source: unknown) {}

  play = () => this.report({ playing: true });
  pause = () => this.report({ playing: false });
  remove = () => this.pause();
  release = () => this.pause();
  setActiveForLockScreen = (_isActive: true, shown: object) => void (this.lockScreen = shown);
  clearLockScreenControls = () => void (this.lockScreen = null);
  seekTo = async (seconds: number) => void (this.currentTime = seconds);
  addListener = (name: string, listener: () => void) => subscribe(this.events, name, listener);

  // On the prototype, where expo-audio wraps it.
  replace(source: unknown): void {
    this.source = source;
  }

  /** Also how a test plays the system: the lock screen's pause, or a track's end. */
  report(status: { playing: boolean; didJustFinish?: boolean; error?: string }): void {
    this.playing = status.playing;
    const { isLoaded, loop, currentTime } = this;
    const rest = {
      isLoaded,
      loop,
      currentTime,
      isBuffering: false,
      didJustFinish: false,
      error: null,
    };
    this.events.emit("playbackStatusUpdate", { ...rest, ...status });
  }
}
