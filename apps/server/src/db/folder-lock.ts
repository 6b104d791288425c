import { closeSync, openSync } from "node:fs";
import { join } from "node:path";

import { OperatorError } from "../operator-error";

export class FolderInUseError extends OperatorError {}

/**
 * Two processes on one embedded database lose commits. The operating system holds this lock, so
 * it ends with its process, however that ends. Returns the function that lets go of it.
 */
export async function lockFolder(dir: string): Promise<() => void> {
  // Loaded here so that a server on PostgreSQL needs no native code.
  const { tryLock } = await import("fs-native-extensions");
  const descriptor = openSync(join(dir, "lock"), "a");
  const unlock = () => closeSync(descriptor);
  if (tryLock(descriptor)) return unlock;
  unlock();
  throw new FolderInUseError(
    `Another process is using the database in ${dir}. Stop it first, or choose another DATA_DIR.`,
  );
}
