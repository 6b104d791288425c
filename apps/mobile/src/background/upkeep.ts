import { getKnownConfig } from "@gunbegun/domain/api/open";

import { call } from "@/services/api/client";
import { defineBackgroundTask } from "@/services/background-task";
import { disk } from "@/services/storage/records";
import { sessionShelf } from "@/stores/account/session-store";
import { rememberConfig } from "@/stores/config-store";

import { reconcileReminders } from "./reminders";

/** Tops up before asking the server, so that the reminders never depend on its answer. */
async function upkeep(continueDeletion: () => Promise<void>): Promise<void> {
  const session = await sessionShelf.load();
  if (session?.status === "deleting") return continueDeletion();
  await reconcileReminders({ renew: true });

  const config =
    session?.status === "signed-in" && (await call(getKnownConfig, {}).catch(() => null));
  if (config) {
    await rememberConfig(config);
    await reconcileReminders();
  }
  // The system may end the process as soon as the task is done.
  await disk.flush();
}

/** What the app does while it is closed, whenever the system lets it. */
export const defineUpkeep = (continueDeletion: () => Promise<void>): void =>
  defineBackgroundTask(() => upkeep(continueDeletion));
