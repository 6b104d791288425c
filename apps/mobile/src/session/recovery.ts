import type { User } from "@gunbegun/domain/api/account/profile";

import { t } from "@/locales";
import { disk, moveRecords, ownerPrefix } from "@/services/storage/records";
import { showToast } from "@/services/toast";
import {
  absentAccountShelf,
  forgetAbsent,
  knownAs,
  noteAbsent,
  type AbsentAccount,
} from "@/stores/account/absent-accounts-store";
import { sessionShelf, setSession } from "@/stores/account/session-store";
import { eraseAccount } from "@/stores/shelf";

// A server that was restored from a backup, or started empty, gives a known address a new id.
// The records of the earlier id are the student's only copy, so they are offered back.

/** Rejects when the list cannot be read, since going on without it would strand records. */
export async function loadAbsent(): Promise<readonly AbsentAccount[]> {
  const absent = await absentAccountShelf.load();
  if (!absent) throw new Error("The phone's accounts could not be read");
  return absent;
}

export async function eraseAbsent(accounts: readonly AbsentAccount[]): Promise<void> {
  for (const { id } of accounts) {
    await eraseAccount(id);
    await forgetAbsent(id);
  }
}

const earlierAccountsOf = async (user: User): Promise<AbsentAccount[]> =>
  knownAs(await loadAbsent(), user.email).filter(({ id }) => id !== user.id);

/** Opens the account, unless its address has earlier records to be asked about. */
export async function enter(user: User): Promise<void> {
  const hasEarlier = (await earlierAccountsOf(user)).length > 0;
  await (hasEarlier
    ? setSession({ status: "recovering", user, moving: false })
    : Promise.all([forgetAbsent(user.id), setSession({ status: "signed-in", user })]));
}

function recoveringUser(): User | undefined {
  const session = sessionShelf.peek();
  return session?.status === "recovering" ? session.user : undefined;
}

/** Rejects when it has to be run again, and then goes on from where it stopped. */
export async function takeBackRecords(): Promise<void> {
  const user = recoveringUser();
  if (!user) return;
  const earlier = await earlierAccountsOf(user);
  // While records lie under both ids, the phone knows both by the address.
  await Promise.all([
    noteAbsent({ ...user, deletion: null }),
    setSession({ status: "recovering", user, moving: true }),
  ]);
  await disk.flush();
  for (const { id } of earlier) {
    await moveRecords(ownerPrefix(id), ownerPrefix(user.id));
    await forgetAbsent(id);
  }
  await enter(user);
  showToast(t("account.recovery.done"));
}

export async function eraseEarlierRecords(): Promise<void> {
  const user = recoveringUser();
  if (!user) return;
  await eraseAbsent(await earlierAccountsOf(user));
  await enter(user);
}
