import "./global.css";
import "./locales";

import { registerRootComponent } from "expo";

import { App } from "./app";
import { openSession } from "./background/session";

void openSession();
registerRootComponent(App);
