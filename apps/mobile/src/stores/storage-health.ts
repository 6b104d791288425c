import { create } from "zustand";

import { logError } from "@/services/error-log";
import { disk } from "@/services/storage/records";

export type StorageTrouble = "write" | "read" | "newer" | "set-aside";

type Problem = { trouble: StorageTrouble; retry?: () => Promise<unknown> };

/** What is wrong with the storage right now, by the key that it concerns. */
export const useStorageHealth = create<Record<string, Problem>>(() => ({}));

export function reportTrouble(key: string, problem: Problem): void {
  useStorageHealth.setState({ [key]: problem });
  // Of `gunbegun/<account>/<kind>/<part>`, only the kind is logged.
  const [, , kind = ""] = key.split("/");
  void logError("storage", `${problem.trouble} ${kind}`.trim());
}

export function clearTrouble(key: string): void {
  const { [key]: cleared, ...rest } = useStorageHealth.getState();
  if (cleared) useStorageHealth.setState(rest, true);
}

/** One account's troubles are no concern of the next. */
export function clearTroublesUnder(prefix: string): void {
  for (const key of Object.keys(useStorageHealth.getState())) {
    if (key.startsWith(prefix)) clearTrouble(key);
  }
}

/** A write that fails is kept in memory and shown, until a later one carries it to the disk. */
export const watchWrite = (write: Promise<void>): Promise<void> =>
  write.then(
    () => clearTrouble("write"),
    () => reportTrouble("write", { trouble: "write", retry: () => watchWrite(disk.flush()) }),
  );

export async function retryStorage(): Promise<void> {
  await Promise.all(Object.values(useStorageHealth.getState()).map(({ retry }) => retry?.()));
}

/** Dismisses the notices that trying again cannot change. */
export function dismissNotices(): void {
  for (const [key, { retry }] of Object.entries(useStorageHealth.getState())) {
    if (!retry) clearTrouble(key);
  }
}
