import { randomUUID } from "node:crypto";

import { FakeSocket, type SocketOptions } from "../server/fake-socket";
import { phone, server } from "../world";

import { FakePlayer } from "./audio";
import { subscribe } from "./events";
import { appConfig } from "./phone";

const resolves = (value?: unknown) => jest.fn(async () => value);
const asDefault = (value: unknown) => ({ __esModule: true, default: value });
const actual = (name: string): object => jest.requireActual(name);

/** Stands in for each module that needs a real phone. Every run of the app gets them anew. */
export const STAND_INS: Record<string, () => unknown> = {
  "@/components/ui/keyboard-library": () => actual("react-native-keyboard-controller/jest"),
  "@/services/notifications-library": () => ({
    ...actual("expo-notifications/build/Notifications.types"),
    ...actual("expo-notifications/build/NotificationChannelManager.types"),
    ...actual("expo-notifications/build/NotificationPermissions.types"),
    ...phone.notifications.open(),
    setNotificationHandler: jest.fn(),
    dismissNotificationAsync: resolves(),
    dismissAllNotificationsAsync: resolves(),
  }),
  // The icons' font never comes, since its letters would be read as part of a button's name.
  "@expo/vector-icons/Ionicons": () => asDefault({ loadFont: () => new Promise(() => undefined) }),
  "@react-native-async-storage/async-storage": () => asDefault(phone.storage.open()),
  "@shopify/flash-list/dist/recyclerview/utils/measureLayout": () => ({
    ...actual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
  }),
  expo: () => ({
    ...actual("expo"),
    registerRootComponent: jest.fn(),
    reloadAppAsync: () => phone.reload(),
  }),
  "expo-audio": () => ({
    setAudioModeAsync: resolves(),
    createAudioPlayer(source: unknown) {
      const player = new FakePlayer(source);
      phone.players.push(player);
      return player;
    },
  }),
  "expo-background-task": () => ({
    ...actual("expo-background-task/build/BackgroundTask.types"),
    registerTaskAsync: resolves(),
    unregisterTaskAsync: resolves(),
  }),
  "expo-constants": () => ({
    ...actual("expo-constants"),
    ...asDefault({ expoConfig: appConfig("https://api.invalid") }),
  }),
  "expo-crypto": () => ({ randomUUID }),
  // Expo's own stand-in keeps files in memory. Holding on to it lets them outlive a restart.
  "expo-file-system": () => (phone.fileSystem ??= actual("expo-file-system")),
  "expo-linking": () => ({
    openURL: (url: string) => phone.openUrl(url),
    openSettings: resolves(),
  }),
  "expo-secure-store": () => ({
    getItemAsync: async (key: string) => phone.keychain.get(key) ?? null,
    setItemAsync: async (key: string, text: string) => void phone.keychain.set(key, text),
    deleteItemAsync: async (key: string) => void phone.keychain.delete(key),
  }),
  "expo-sharing": () => ({
    isAvailableAsync: resolves(true),
    shareAsync: (uri: string) => phone.share(uri),
  }),
  "expo-task-manager": () => ({
    defineTask: (name: string, task: () => Promise<unknown>) => void phone.tasks.set(name, task),
    isTaskRegisteredAsync: resolves(false),
  }),
  "expo-web-browser": () => ({ openBrowserAsync: (url: string) => phone.openUrl(url) }),
  "react-native-safe-area-context": () =>
    jest.requireActual("react-native-safe-area-context/jest/mock").default,
  "react-native-screens": () => ({ ...actual("react-native-screens"), enableScreens: jest.fn() }),
  "react-native-view-shot": () => ({
    captureRef: resolves("file:///mock/cache/picture.png"),
    releaseCapture: jest.fn(),
  }),
  "react-native-worklets": () => ({
    ...actual("react-native-worklets"),
    getUIRuntimeHolder: jest.fn(),
  }),
  "react-native/Libraries/AppState/AppState": () =>
    asDefault({
      get currentState() {
        return phone.appState;
      },
      addEventListener: (name: string, listener: () => void) =>
        subscribe(phone.events, name, listener),
    }),
  "react-native/Libraries/Linking/Linking": () =>
    asDefault({
      getInitialURL: async () => phone.link,
      addEventListener: (name: string, listener: () => void) =>
        subscribe(phone.events, name, listener),
      openURL: (url: string) => phone.openUrl(url),
      openSettings: resolves(),
    }),
  "socket.io-client": () => ({
    io: (_url: string, options: SocketOptions) => new FakeSocket(server, options),
  }),
};
