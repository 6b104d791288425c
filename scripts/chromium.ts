import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";

import { chromium } from "@playwright/test";

import { findProgram } from "./programs";
import { announce, scriptOf } from "./tools";

const NAMES = ["chromium", "chromium-browser", "google-chrome", "Google Chrome", "chrome"];

/** Where Chrome lives on the systems that keep it off PATH. */
const FOLDERS = [
  "/Applications/Google Chrome.app/Contents/MacOS",
  "C:\\Program Files\\Google\\Chrome\\Application",
];

/** Chromium's path: `CHROMIUM_PATH`, else an installed one, else Playwright's, fetched if need be. */
export function findChromium(): string {
  const installed = process.env.CHROMIUM_PATH || findProgram(NAMES, FOLDERS);
  if (installed) return installed;
  if (!existsSync(chromium.executablePath())) {
    announce("Getting Chromium. To use one that you have instead, set CHROMIUM_PATH.");
    const install = [scriptOf("playwright"), "install", "--no-shell", "chromium"];
    execFileSync(process.execPath, install, { stdio: "inherit" });
  }
  return chromium.executablePath();
}
