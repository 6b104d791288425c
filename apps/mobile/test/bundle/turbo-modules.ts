import { netInfoModule, type Phone } from "../native/phone";

import { lenient, type Runtime } from "./runtime";
import { DISPLAY, NATIVE_DOM } from "./views";

export type Platform = "android" | "ios";

type Done = (...results: unknown[]) => void;

/** Modules that the app needs to be there, and whose work no test can see. */
const SILENT = [
  "AccessibilityManager",
  "DeviceEventManager",
  "FileReaderModule",
  "HeadlessJsTaskSupport",
  "ImageLoader",
  "KeyboardController",
  "KeyboardObserver",
  "ModalManager",
  "NativeAnimatedModule",
  "NativeAnimatedTurboModule",
  "NativeReactNativeFeatureFlagsCxx",
  "RNSModule",
  "RNSVGRenderableModule",
  "RNSVGSvgViewModule",
  "SoundManager",
  "StatusBarManagerCompat",
];

const withConstants = (constants: object, methods?: object) => ({
  getConstants: () => constants,
  ...constants,
  ...methods,
});

function asyncStorage(runtime: Runtime, phone: Phone) {
  const storage = phone.storage.open();
  const answer = (work: Promise<unknown>, done: Done) =>
    runtime.reply(work).then(
      (result) => runtime.guard(() => done(null, result)),
      (error: unknown) => runtime.guard(() => done([error])),
    );
  const each =
    <Item>(act: (item: Item) => Promise<unknown>) =>
    (items: Item[], done: Done) =>
      answer(Promise.all(items.map(act)), done);
  return {
    multiGet: each(async (key: string) => [key, await storage.getItem(key)]),
    multiSet: each(([key, text]: [string, string]) => storage.setItem(key, text)),
    multiRemove: each(storage.removeItem),
    getAllKeys: (done: Done) => answer(storage.getAllKeys(), done),
  };
}

/** Worklets are handed over and never run, since there is no UI thread. */
const WORKLETS = new Proxy(Object.create(null), {
  get: (_, name: string) => (given?: { value: unknown }) => {
    if (name.startsWith("create")) return { value: given };
    if (name.startsWith("synchronizableGet")) return given?.value;
    return name.includes("Flag") ? false : undefined;
  },
});

/** The native halves of React Native and of the libraries that are not Expo's. */
export function installTurboModules(
  runtime: Runtime,
  phone: Phone,
  platform: Platform,
  network: Record<string, object>,
): void {
  const { global, later, reply } = runtime;
  const installing = (name: string, proxy: object) => ({
    installTurboModule: () => Boolean((global[name] = proxy)),
  });
  const links = { getInitialURL: () => reply(phone.link), openURL: phone.openUrl };

  const modules: Record<string, object> = {
    ...Object.fromEntries(SILENT.map((name) => [name, {}])),
    ...network,
    AccessibilityInfo: {
      isReduceMotionEnabled: (done: Done) => done(false),
      isTouchExplorationEnabled: (done: Done) => done(false),
    },
    Appearance: { getColorScheme: () => phone.scheme },
    AppState: withConstants(
      { initialAppState: phone.appState },
      { getCurrentAppState: (done: Done) => later(() => done({ app_state: phone.appState })) },
    ),
    BlobModule: withConstants({ BLOB_URI_SCHEME: "blob" }),
    DeviceInfo: withConstants({
      Dimensions: { window: DISPLAY, screen: DISPLAY },
      isEdgeToEdge: true,
    }),
    ExceptionsManager: { reportException: (error: unknown) => runtime.errors.push(error) },
    I18nManager: withConstants({ isRTL: false, localeIdentifier: "tr_TR" }),
    IntentAndroid: links,
    LinkingManager: links,
    NativeDOMCxx: { ...NATIVE_DOM },
    NativeIdleCallbacksCxx: {
      requestIdleCallback: (task: Done) =>
        later(() => task({ didTimeout: false, timeRemaining: () => 50 })),
      cancelIdleCallback: global.clearTimeout,
    },
    NativeMicrotasksCxx: {
      queueMicrotask: (task: Done) => queueMicrotask(() => runtime.guard(task)),
    },
    NativePerformanceCxx: {
      now: global.nativePerformanceNow,
      timeOrigin: () => runtime.startedAt,
      getSupportedPerformanceEntryTypes: () => [],
    },
    PlatformConstants: withConstants({
      reactNativeVersion: { major: 0, minor: 88, patch: 2 },
      ...(platform === "ios"
        ? { osVersion: "26.0", systemName: "iOS", interfaceIdiom: "phone" }
        : { Version: 35, uiMode: "normal" }),
    }),
    ReanimatedModule: installing("__reanimatedModuleProxy", lenient(runtime, {})),
    RNCAsyncStorage: asyncStorage(runtime, phone),
    RNCNetInfo: netInfoModule(() => phone),
    RNCSafeAreaContext: withConstants({
      initialWindowMetrics: {
        frame: { x: 0, y: 0, ...DISPLAY },
        insets: { top: 24, left: 0, right: 0, bottom: 16 },
      },
    }),
    RNGestureHandlerModule: { install: () => true, installUIRuntimeBindings: () => true },
    RNViewShot: { captureRef: () => reply("file:///cache/picture.png") },
    ShareModule: { share: () => reply({ action: "sharedAction" }) },
    SourceCode: withConstants({
      scriptURL:
        platform === "ios" ? "file:///App.app/main.jsbundle" : "assets://index.android.bundle",
    }),
    StatusBarManager: withConstants({ HEIGHT: 24, DEFAULT_BACKGROUND_COLOR: 0 }),
    WorkletsModule: installing("__workletsModuleProxy", WORKLETS),
  };

  global.nativeModuleProxy = Object.fromEntries(
    Object.entries(modules).map(([name, module]) => [name, lenient(runtime, module)]),
  );
  phone.events.on("url", (event) => runtime.emit("url", event));
  phone.events.on("change", (state) => runtime.emit("appStateDidChange", { app_state: state }));
}
