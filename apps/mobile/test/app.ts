import type { User } from "@gunbegun/domain/api/account/profile";
import { act, cleanup, render, screen, userEvent } from "@testing-library/react-native";
import { createElement } from "react";
import type { AppStateStatus } from "react-native";

import { istanbul, phone, server } from "./world";

export { istanbul, phone, server } from "./world";

type Start = {
  /** Istanbul's wall clock, as in `2027-01-06 08:00`. */
  at?: string;
  /** The address of the first screen, as in `plan` or `posts/<id>`. */
  path?: string;
};

/** Who is signed in: a new YKS student with these fields, an account of `server`, or nobody. */
type Opening = Start & { user?: Partial<User> | null };

const FRAME_MS = 16;

let isRunning = false;

/**
 * A module of the app that is running now. A plain import would stay with the first one, since
 * every start loads the app's modules anew.
 */
export const live = <Module extends object = Record<string, never>>(path: string): Module =>
  new Proxy(Object.create(null), { get: (_, name) => jest.requireActual(path)[name] });

/** Lets that much time pass, and all that it sets off finish. */
export const wait = (ms = 0): Promise<void> => act(() => jest.advanceTimersByTimeAsync(ms));

/** Moves the phone's clock without running any timer, as sleep or a change of the setting does. */
export const setClock = (time: string): void => jest.setSystemTime(istanbul(time));

/** Ends the app without notice: what has not reached the storage is lost. */
export async function killApp(): Promise<void> {
  phone.storage.cutOff();
  await cleanup();
  if (isRunning) {
    // Clearing the timers also puts the clock back to where the test began.
    const now = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(now);
  }
  isRunning = false;
  phone.kill();
  server.chat.announcements.removeAllListeners();
}

/** Starts the app's stores and services afresh on what the phone holds, and draws nothing. */
export async function restartModules(at?: string): Promise<void> {
  await killApp();
  jest.resetModules();
  isRunning = true;
  if (at) setClock(at);
}

/** Kills the app if it runs, and starts it from its real entry point on what the phone holds. */
export async function restartApp({ at, path }: Start = {}): Promise<void> {
  await restartModules(at);
  phone.link = path === undefined ? null : `gunbegun://app/${path}`;
  phone.appState = "active";
  jest.requireActual("@/index");
  const [App] = jest.requireMock("expo").registerRootComponent.mock.lastCall;
  await render(createElement(App));
  await settle();
  // The navigator comes a frame after the opening.
  await wait(FRAME_MS);
  await settle();
}

/** A read that ends in a render sets off the next one, and Query batches on a timer. */
async function settle(): Promise<void> {
  for (let pass = 0; pass < 4; pass++) await wait(1);
}

/** Leaves on the phone what a sign-in leaves, and runs the stores as that user. Draws nothing. */
export async function signInAs(fields: Partial<User> = {}, at?: string): Promise<User> {
  await restartModules(at);
  const user = fields.id ? server.accounts.byId(fields.id) : server.accounts.add(fields);
  const { openSession, signIn } = jest.requireActual("@/session/session");
  await openSession();
  await signIn({ ...server.accounts.grant(user.email), user: { ...user } }, { body: user });
  await wait();
  return user;
}

/** Opens the real app, and resolves to the server's record of the user. */
export async function openApp({ user = {}, at, path }: Opening = {}): Promise<User | null> {
  const account = user && (await signInAs(user, at));
  await restartApp({ at, path });
  return account;
}

export async function openLink(path: string): Promise<void> {
  await act(async () => void phone.events.emit("url", { url: `gunbegun://app/${path}` }));
  await settle();
}

export async function setAppState(state: AppStateStatus): Promise<void> {
  phone.appState = state;
  await act(async () => void phone.events.emit("change", state));
  await settle();
}

/** Airplane mode, off or on. Turning it off also ends the faults of `server`. */
export async function setNetwork(hasNetwork: boolean): Promise<void> {
  phone.hasNetwork = hasNetwork;
  if (hasNetwork) server.recover();
  else server.fail("down");
  const { DeviceEventEmitter } = jest.requireActual("react-native");
  await act(async () =>
    DeviceEventEmitter.emit("netInfo.networkStatusDidChange", phone.connection),
  );
  await settle();
}

export async function press(name: string | RegExp, role = "button"): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

/** Replaces a field's text, as a paste does. */
export async function fill(label: string | RegExp, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
  await settle();
}
