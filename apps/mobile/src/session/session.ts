import { logout, type SignIn } from "@gunbegun/domain/api/account/sign-in";

import { clearReminders, keepReminders } from "@/background/reminders";
import { t } from "@/locales";
import { queryClient } from "@/queries/client";
import { connectApi, type SessionEnd } from "@/services/api/access";
import { call } from "@/services/api/client";
import { askNotificationPermission } from "@/services/notifications";
import { disk } from "@/services/storage/records";
import { clearTokens, readTokens, saveTokens } from "@/services/storage/tokens";
import { showToast } from "@/services/toast";
import {
  absentAccountShelf,
  forgetAbsent,
  noteAbsent,
  type AbsentAccount,
} from "@/stores/account/absent-accounts-store";
import { currentUser, sessionShelf, setSession } from "@/stores/account/session-store";
import { configShelf } from "@/stores/config-store";
import { readAheadForHome } from "@/stores/home/read-ahead";
import { stopMusic } from "@/stores/music/player";
import { themeShelf } from "@/stores/settings/theme-store";
import { eraseAccount } from "@/stores/shelf";
import { watchWrite } from "@/stores/storage-health";

import { beginDeletion, showEntry } from "./deletion";

const ignore = () => undefined;

/** Leaves every local record where it is, for the account's next sign-in. */
async function leave(): Promise<void> {
  const user = currentUser();
  await absentAccountShelf.load();
  await Promise.all([user && noteAbsent({ ...user, deletion: null }), showEntry()]);
  queryClient.clear();
  await Promise.allSettled([clearTokens(), clearReminders(), stopMusic()]);
}

async function onEnded(reason: SessionEnd): Promise<void> {
  const status = sessionShelf.peek()?.status;
  // A deletion draws its own conclusions from a refusal.
  if (status === "signed-out" || status === "deleting") return;
  if (reason === "account_deleted" && (await beginDeletion("confirmed"))) return;
  showToast(t(`errors.${reason}`));
  await leave();
}

/** The iOS keychain outlives an uninstall, and may hold the tokens of the phone's last owner. */
function greetFirstLaunch(): void {
  if (sessionShelf.peek()?.status !== "first-launch") return;
  void setSession({ status: "signed-out" });
  clearTokens().catch(ignore);
}

/** Reads what the first screen needs. It waits for no request. */
export async function openSession(): Promise<void> {
  connectApi({ read: readTokens, save: saveTokens, onEnded: (reason) => void onEnded(reason) });
  // Followed instead of read once, since a read that fails now can be tried again later.
  sessionShelf.store.subscribe(greetFirstLaunch);
  const [session] = await Promise.all([sessionShelf.load(), configShelf.load(), themeShelf.load()]);
  if (session?.status === "signed-in") readAheadForHome();
  if (session?.status !== "signed-out") return;
  // The app may have died in the middle of signing out, or in the last write of a deletion.
  void keepReminders();
  void watchWrite(disk.flush());
}

/** An address has one account at a time, so another that the phone knew by it has been deleted. */
async function welcomeBack(known: AbsentAccount, id: string | undefined): Promise<void> {
  if (known.id !== id) await eraseAccount(known.id);
  await forgetAbsent(known.id);
}

export async function signIn(
  { user, ...tokens }: SignIn,
  { body }: { body: { email: string } },
): Promise<void> {
  const absent = (await absentAccountShelf.load()) ?? [];
  const known = absent.filter(({ email }) => email === body.email);
  // With no user, the account is gone, and this very sign-in has left the address on the server.
  const deleting = known.find(({ id, deletion }) => deletion && (!user || user.id === id));

  // No marker may still say `asked` on the disk once the tokens can be someone else's.
  if (absent.some(({ deletion }) => deletion)) await disk.flush();
  await saveTokens(tokens);
  if (deleting) {
    const marker = { ...deleting, deletion: "asked" } as const;
    await Promise.all([noteAbsent(marker), setSession({ status: "deleting" })]);
    return;
  }

  await Promise.all(known.map((account) => welcomeBack(account, user?.id).catch(ignore)));
  await setSession(user ? { status: "signed-in", user } : { status: "onboarding" });
  // Onboarding asks a new student. This one may be on a new phone.
  if (user) void askNotificationPermission().then(() => keepReminders());
}

/** Works offline too: the server then never hears of it, and the token that is gone expires. */
export async function signOut(): Promise<void> {
  const tokens = await readTokens();
  await leave();
  if (tokens) call(logout, { body: { refreshToken: tokens.refreshToken } }).catch(ignore);
}
