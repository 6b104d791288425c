import { EventEmitter } from "node:events";

import { fn } from "jest-mock";
import type { AppStateStatus } from "react-native";

import { version } from "../../package.json";

import type { FakePlayer } from "./audio";
import { FakeNotifications } from "./notifications";
import { FakeStorage } from "./storage";

/** The part of the app's config that it reads as it runs. */
export const appConfig = (apiUrl: string) => ({ scheme: "gunbegun", version, extra: { apiUrl } });

/** NetInfo's native half alone, so that its JavaScript, which could probe a third party, runs. */
export const netInfoModule = (phoneNow: () => Phone) => ({
  configure: () => undefined,
  addListener: () => undefined,
  removeListeners: () => undefined,
  getCurrentState: async () => phoneNow().connection,
});

/**
 * What the system holds for the app, and keeps while the app is killed. Jest reaches it through
 * `modules.ts`, and a release bundle through `test/bundle`.
 */
export class Phone {
  readonly events = new EventEmitter().setMaxListeners(0);
  readonly storage = new FakeStorage();
  readonly keychain = new Map<string, string>();
  readonly notifications = new FakeNotifications(this.events);
  readonly players: FakePlayer[] = [];
  /** The background tasks that the app has defined, by name. */
  readonly tasks = new Map<string, () => Promise<unknown>>();
  readonly registeredTasks = new Set<string>();
  readonly wakeLocks = new Set<string>();
  readonly openUrl = fn(async (_url: string) => true);
  readonly share = fn(async (_uri: string) => undefined);
  readonly reload = fn(async () => undefined);
  fileSystem?: object;
  hasNetwork = true;
  scheme: "light" | "dark" = "light";
  appState: AppStateStatus = "active";
  /** The link that opened the app. */
  link: string | null = null;

  get connection() {
    return { type: this.hasNetwork ? "wifi" : "none", isConnected: this.hasNetwork, details: {} };
  }

  /** Lets go of the app that is running now. */
  kill(): void {
    this.storage.cutOff();
    this.events.removeAllListeners();
    this.players.length = 0;
    this.wakeLocks.clear();
  }
}
