import "./global.css";
import "./locales";

import { registerRootComponent } from "expo";

import { App } from "./app";
import { defineUpkeep } from "./background/upkeep";
import { logCrashes } from "./services/crashes";
import { connectErrorLog } from "./services/error-log";
import { holdSplash } from "./services/splash";
import { continueDeletion } from "./session/deletion";
import { openSession } from "./session/session";
import { keepError } from "./stores/settings/error-log-store";

connectErrorLog((entry) => keepError(entry));
logCrashes();
holdSplash();
// The system may start the app for the background task alone, and then mounts no component.
defineUpkeep(continueDeletion);
void openSession();
registerRootComponent(App);
