import { SECOND } from "@gunbegun/domain/days";
import { hide, preventAutoHideAsync } from "expo-splash-screen";

/** A start that fails has a message to show, and no screen that would ever be ready. */
const LONGEST_HOLD = 3 * SECOND;

/** Left alone, the splash gives way to an empty page while the session is still being read. */
export function holdSplash(): void {
  void preventAutoHideAsync();
  setTimeout(hide, LONGEST_HOLD);
}

export const hideSplash = (): void => hide();
