import "./global.css";
import "./locales";

import { registerRootComponent } from "expo";

import { App } from "./app";
import { openSession } from "./background/session";
import { defineUpkeep } from "./background/upkeep";

// The system may start this file for the background task alone, and then mounts no component.
defineUpkeep();
void openSession();
registerRootComponent(App);
