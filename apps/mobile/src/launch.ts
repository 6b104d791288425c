import "./locales";

import { registerRootComponent } from "expo";

import { App } from "./app";
import { openSession } from "./background/session";
import { defineUpkeep } from "./background/upkeep";

export function launch(): void {
  // The system may start the app for the background task alone, and then mounts no component.
  defineUpkeep();
  void openSession();
  registerRootComponent(App);
}
