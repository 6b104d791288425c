import { EventEmitter } from "node:events";

import type { AppStateStatus } from "react-native";

import type { FakePlayer } from "./audio";
import { FakeNotifications } from "./notifications";
import { FakeStorage } from "./storage";

/** What the system holds for the app, and keeps while the app is killed. */
export class Phone {
  readonly events = new EventEmitter().setMaxListeners(0);
  readonly storage = new FakeStorage();
  readonly keychain = new Map<string, string>();
  readonly notifications = new FakeNotifications(this.events);
  readonly players: FakePlayer[] = [];
  /** The background tasks that the app has defined, by name. */
  readonly tasks = new Map<string, () => Promise<unknown>>();
  readonly openUrl = jest.fn(async (_url: string) => true);
  readonly share = jest.fn(async (_uri: string) => undefined);
  readonly reload = jest.fn(async () => undefined);
  fileSystem?: object;
  hasNetwork = true;
  appState: AppStateStatus = "active";
  /** The link that opened the app. */
  link: string | null = null;
}
