import { logThrown } from "./error-log";

export function logCrashes(): void {
  window.addEventListener("error", ({ error }) => void logThrown("crash", error));
  window.addEventListener("unhandledrejection", ({ reason }) => void logThrown("crash", reason));
}
