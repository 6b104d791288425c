import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const NAME = "upkeep";
/** A minimum. The system picks the moment, and may let days pass. */
const INTERVAL_MINUTES = 6 * 60;

/** Must run while the bundle loads: a task that is asked for and not defined is unregistered. */
export function defineBackgroundTask(work: () => Promise<void>): void {
  defineTask(NAME, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

/** Does nothing when the task is registered already. */
export const registerBackgroundTask = (): Promise<void> =>
  registerTaskAsync(NAME, { minimumInterval: INTERVAL_MINUTES });
