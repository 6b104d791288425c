import "react-native-gesture-handler/jestSetup";

import { NativeModules } from "react-native";

import { killApp } from "./app";
import { NET_INFO, STAND_INS } from "./native/modules";
import { istanbul, MORNING, renewWorld } from "./world";

for (const [name, make] of Object.entries(STAND_INS)) jest.doMock(name, make);
Object.defineProperty(NativeModules, "RNCNetInfo", { value: NET_INFO });

// A restart loads every module again. React must stay the one that the renderer holds; the rest
// keep no state, and are kept to save time.
const KEPT = [
  "react",
  "react/jsx-runtime",
  "react/jsx-dev-runtime",
  "react/compiler-runtime",
  "zod/mini",
  "zod/v4/core",
  "axios",
];
for (const name of KEPT) {
  const loaded: unknown = jest.requireActual(name);
  jest.doMock(name, () => loaded);
}

beforeEach(() => {
  jest.useFakeTimers({
    now: istanbul(MORNING),
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
  });
  renewWorld();
  globalThis.fetch = jest.fn(() => Promise.reject(new Error("A test has no network.")));
});

afterEach(killApp);
