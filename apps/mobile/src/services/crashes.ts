import { SECOND } from "@gunbegun/domain/days";

import { logThrown } from "./error-log";

/** React Native's own handler ends the app, so it waits a moment for the log to be written. */
export function logCrashes(): void {
  const handle = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    const moment = new Promise((resolve) => setTimeout(resolve, SECOND / 2));
    void Promise.race([logThrown("crash", error), moment]).then(() => handle(error, isFatal));
  });
}
