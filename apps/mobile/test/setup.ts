import "react-native-gesture-handler/jestSetup";

import { readdirSync } from "node:fs";
import { join } from "node:path";

import axios from "axios";
import { NativeModules } from "react-native";

import { killApp } from "./app";
import { STAND_INS } from "./native/modules";
import { netInfoModule } from "./native/phone";
import { istanbul, MORNING, phone, renewWorld, server } from "./world";

for (const [name, make] of Object.entries(STAND_INS)) jest.doMock(name, make);
Object.defineProperty(NativeModules, "RNCNetInfo", { value: netInfoModule(() => phone) });

const DOMAIN = join(__dirname, "../../../packages/domain/src");
const domainFiles = readdirSync(DOMAIN, { recursive: true, encoding: "utf8" })
  .filter((file) => /(?<!\.test)\.ts$/.test(file))
  .map((file) => join(DOMAIN, file));

function keep(name: string): void {
  let loaded: unknown;
  jest.doMock(name, () => (loaded ??= jest.requireActual(name)));
  if (!domainFiles.includes(name)) jest.requireMock(name);
}

// A restart loads every module again. React must stay the one that the renderer holds, and Expo's
// runtime would put its own `fetch` back. The rest hold no state, and are kept to save time.
["react", "react/jsx-runtime", "react/jsx-dev-runtime", "react/compiler-runtime"].forEach(keep);
["expo/src/winter", "axios", "zod/mini", "zod/v4/core", ...domainFiles].forEach(keep);

// The app's client takes its defaults from here.
axios.defaults.adapter = (config) => server.adapter(config);

beforeEach(() => {
  jest.useFakeTimers({
    now: istanbul(MORNING),
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
  });
  renewWorld();
  globalThis.fetch = jest.fn(() => Promise.reject(new Error("A test has no network.")));
});

afterEach(killApp);
