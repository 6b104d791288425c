import { deleteMe } from "@gunbegun/domain/api/account/profile";

import { clearReminders } from "@/background/reminders";
import { t } from "@/locales";
import { queryClient } from "@/queries/client";
import { failureCode } from "@/services/api/api-error";
import { call } from "@/services/api/client";
import { removeSharedFiles } from "@/services/documents";
import { disk, eraseRecords } from "@/services/storage/records";
import { clearTokens } from "@/services/storage/tokens";
import { showToast } from "@/services/toast";
import {
  absentAccountShelf,
  forgetAbsent,
  noteAbsent,
  runningDeletion,
  stalledDeletion,
  type AbsentAccount,
} from "@/stores/account/absent-accounts-store";
import { currentUser, sessionShelf, setSession } from "@/stores/account/session-store";
import { eraseMusic } from "@/stores/music/player";
import { eraseAccount } from "@/stores/shelf";

type Stage = NonNullable<AbsentAccount["deletion"]>;

/**
 * Writes the marker, and with it the session that leads to "Deletion pending", whose screen then
 * calls `continueDeletion`. `confirmed` is for an account that the server has deleted already.
 * Resolves to `false`, with nothing changed, when the markers could not be read.
 */
export async function beginDeletion(stage: "asked" | "confirmed"): Promise<boolean> {
  const user = currentUser();
  if (!user || !(await absentAccountShelf.load())) return false;
  await Promise.all([noteAbsent({ ...user, deletion: stage }), setSession({ status: "deleting" })]);
  return true;
}

/** Shows Welcome, or else the deletion that still waits for its owner to sign in. */
export function showEntry(): Promise<boolean> {
  const isStalled = stalledDeletion(absentAccountShelf.peek() ?? []) !== undefined;
  return setSession({ status: isStalled ? "deleting" : "signed-out" });
}

async function eraseFromPhone(id: string): Promise<void> {
  queryClient.clear();
  await eraseAccount(id);
  // A session that was once set aside as unreadable still holds the profile.
  await eraseRecords(`${sessionShelf.keyOf()}#`);
  await clearReminders();
  await eraseMusic();
  removeSharedFiles();
}

/** Rejects for as long as asking again can help. */
async function deleteFromServer(): Promise<Stage> {
  try {
    await call(deleteMe, {});
    return "confirmed";
  } catch (error) {
    const code = failureCode(error);
    if (code === "account_deleted") return "confirmed";
    if (code === "session_ended" || code === "unauthorized") return "needs-sign-in";
    throw error;
  }
}

/** Each step can be run again, and none runs before the disk holds the marker that leads back to it. */
async function runSteps(account: AbsentAccount): Promise<void> {
  await disk.flush();
  await eraseFromPhone(account.id);
  const stage = account.deletion === "asked" ? await deleteFromServer() : "confirmed";
  await noteAbsent({ ...account, deletion: stage });
  await disk.flush();
  await clearTokens();
  if (stage !== "confirmed") return;
  await Promise.all([forgetAbsent(account.id), showEntry()]);
  showToast(t("account.deletion.done"));
}

async function resume(): Promise<void> {
  const accounts = await absentAccountShelf.load();
  if (!accounts) throw new Error("The deletion marker could not be read");
  if (sessionShelf.peek()?.status !== "deleting") return;
  const account = runningDeletion(accounts);
  await (account ? runSteps(account) : showEntry());
  await disk.flush();
}

let attempt: Promise<void> | undefined;

/** Takes a deletion on from wherever it stopped. Rejects when it has to be tried again. */
export const continueDeletion = (): Promise<void> =>
  (attempt ??= resume().finally(() => {
    attempt = undefined;
  }));
