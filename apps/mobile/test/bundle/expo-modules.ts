import { randomUUID } from "node:crypto";
import { EventEmitter as NodeEmitter } from "node:events";

import type { NotificationRequestInput } from "expo-notifications";

import { FakePlayer } from "../native/audio";
import { subscribe } from "../native/events";
import { appConfig, type Phone } from "../native/phone";

import { lenient, type Runtime } from "./runtime";

type Listener = (...args: unknown[]) => void;
type Request = NotificationRequestInput;

/** What only Expo Go, a development client or an update service would bring. */
const ABSENT =
  /^(ExpoGo|ExpoUpdates|ExpoDevLauncher|EXDevLauncher|ExpoObserve|NativeModulesProxy)$/;

const TASK_EVENT = "TaskManager.executeTask";
const TASK_IS_AVAILABLE = 2;

class EventEmitter {
  private readonly events = new NodeEmitter().setMaxListeners(0);

  constructor(module?: unknown) {
    // Expo's own constructor hands a native module back as it is.
    if (module instanceof EventEmitter) return module;
  }

  addListener = (name: string, listener: Listener) => subscribe(this.events, name, listener);
  removeListener = (name: string, listener: Listener) => void this.events.off(name, listener);
  removeAllListeners = (name: string) => void this.events.removeAllListeners(name);
  listenerCount = (name: string) => this.events.listenerCount(name);
  emit = (name: string, ...args: unknown[]) => void this.events.emit(name, ...args);
}

class SharedObject extends EventEmitter {
  release() {}
}

/** Libraries patch and extend their native classes, so each is one of its own. */
const emptyClasses = (...names: string[]) =>
  Object.fromEntries(names.map((name) => [name, class extends SharedObject {}]));

/** A file or folder that is never there. */
const missingEntry = () =>
  class extends SharedObject {
    readonly exists = false;
    constructor(readonly uri: string) {
      super();
    }
    validatePath() {}
    create() {}
    write() {}
    delete() {}
  };

function notificationModules({ reply }: Runtime, { notifications }: Phone) {
  const centre = notifications.open();
  return {
    ExpoNotificationChannelManager: centre,
    ExpoNotificationPermissionsModule: centre,
    ExpoNotificationScheduler: {
      cancelScheduledNotificationAsync: centre.cancelScheduledNotificationAsync,
      getAllScheduledNotificationsAsync: () => reply(centre.getAllScheduledNotificationsAsync()),
      scheduleNotificationAsync: (
        identifier: string,
        content: Request["content"],
        trigger: Request["trigger"],
      ) => reply(centre.scheduleNotificationAsync({ identifier, content, trigger })),
    },
    ExpoNotificationsEmitter: centre,
  };
}

/** What the app has asked of the system in one run. */
export type Requests = {
  fonts: string[];
  splash: "automatic" | "held" | "hidden";
  /** Runs the background task, and its result lands in `taskResults`. */
  runTask: (name: string) => void;
  taskResults: unknown[];
};

/** The native halves of Expo's packages, over the same phone that Jest's stand-ins use. */
export function installExpoModules(runtime: Runtime, phone: Phone, server: string): Requests {
  const { reply } = runtime;
  const emit = (module: string, name: string, event: unknown) =>
    runtime.guard(() => moduleOf(module).emit(name, event));
  const requests: Requests = {
    fonts: [],
    splash: "automatic",
    runTask: (taskName) =>
      emit("ExpoTaskManager", TASK_EVENT, { executionInfo: { taskName, eventId: randomUUID() } }),
    taskResults: [],
  };

  const known: Record<string, object> = {
    ...notificationModules(runtime, phone),
    ExpoAsset: { downloadAsync: (uri: string) => reply(`file:///cache/${uri}`) },
    ExpoAudio: {
      ...emptyClasses("AudioRecorder", "AudioPlaylist", "AudioStream"),
      AudioPlayer: class extends FakePlayer {
        constructor(source: unknown) {
          super(source);
          phone.players.push(this);
        }
      },
    },
    ExpoBackgroundTask: {
      getStatusAsync: () => reply(TASK_IS_AVAILABLE),
      registerTaskAsync: (name: string) => reply(phone.registeredTasks.add(name)),
    },
    ExpoCrypto: { randomUUID },
    ExpoCryptoAES: emptyClasses("EncryptionKey", "SealedData"),
    ExpoFetchModule: emptyClasses("NativeRequest", "NativeResponse"),
    ExpoFontLoader: {
      getLoadedFonts: () => requests.fonts,
      loadAsync: (name: string) => reply(requests.fonts.push(name)),
    },
    ExpoKeepAwake: {
      activate: (tag: string) => reply(phone.wakeLocks.add(tag)),
      deactivate: (tag: string) => reply(phone.wakeLocks.delete(tag)),
    },
    ExponentConstants: {
      manifest: JSON.stringify(appConfig(server)),
      executionEnvironment: "bare",
    },
    ExpoSecureStore: {
      getValueWithKeyAsync: (key: string) => reply(phone.keychain.get(key) ?? null),
      setValueWithKeyAsync: (text: string, key: string) => reply(phone.keychain.set(key, text)),
      deleteValueWithKeyAsync: (key: string) => reply(phone.keychain.delete(key)),
    },
    ExpoSplashScreen: {
      preventAutoHideAsync: () => reply((requests.splash = "held")),
      hide: () => (requests.splash = "hidden"),
    },
    ExpoTaskManager: {
      EVENT_NAME: TASK_EVENT,
      notifyTaskFinishedAsync: (_name: string, { result }: { result: unknown }) =>
        reply(requests.taskResults.push(result)),
    },
    FileSystem: {
      ...emptyClasses("FileSystemUploadTask", "FileSystemDownloadTask", "FileSystemWatcher"),
      FileSystemFile: missingEntry(),
      FileSystemDirectory: missingEntry(),
      documentDirectory: "file:///documents/",
      cacheDirectory: "file:///cache/",
    },
  };

  const made: Record<string, EventEmitter> = {};
  const moduleOf = (name: string) =>
    (made[name] ??= lenient(
      runtime,
      Object.assign(new EventEmitter(), { __expo_module_name__: name }, known[name]),
    ));

  runtime.global.expo = {
    EventEmitter,
    NativeModule: EventEmitter,
    SharedObject,
    SharedRef: SharedObject,
    uuidv4: randomUUID,
    reloadAppAsync: phone.reload,
    getViewConfig: () => ({ validAttributes: { colors: true }, directEventTypes: {} }),
    modules: new Proxy(made, {
      get: (_, name: string) => (ABSENT.test(name) ? undefined : moduleOf(name)),
    }),
  };
  phone.events.on("notification", (response) =>
    emit("ExpoNotificationsEmitter", "onDidReceiveNotificationResponse", response),
  );
  return requests;
}
