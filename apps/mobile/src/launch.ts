import "./locales";

import { registerRootComponent } from "expo";

import { openSession } from "@/session/session";

import { App } from "./app";
import { defineUpkeep } from "./background/upkeep";
import { continueDeletion } from "./session/deletion";

export function launch(): void {
  // The system may start the app for the background task alone, and then mounts no component.
  defineUpkeep(continueDeletion);
  void openSession();
  registerRootComponent(App);
}
