import type { User } from "@gunbegun/domain/api/account/profile";
import { logout, type SignIn } from "@gunbegun/domain/api/account/sign-in";
import type { Settings } from "@gunbegun/domain/settings";

import { clearReminders, keepReminders } from "@/background/reminders";
import { t } from "@/locales";
import { queryClient } from "@/queries/client";
import { connectApi, type SessionEnd } from "@/services/api/access";
import { call } from "@/services/api/client";
import { askNotificationPermission } from "@/services/notifications";
import { disk } from "@/services/storage/records";
import { clearTokens, readTokens, saveTokens } from "@/services/storage/tokens";
import { showToast } from "@/services/toast";
import { absentAccountShelf, knownAs, noteAbsent } from "@/stores/account/absent-accounts-store";
import { currentUser, sessionShelf, setSession } from "@/stores/account/session-store";
import { configShelf } from "@/stores/config-store";
import { stopMusic } from "@/stores/music/player";
import { changeSettings } from "@/stores/settings/settings-store";
import { themeShelf } from "@/stores/settings/theme-store";
import { watchWrite } from "@/stores/storage-health";
import { dismissOffer } from "@/stores/transfer/transfer-store";

import { beginDeletion, showEntry } from "./deletion";
import { enter, eraseAbsent, loadAbsent } from "./recovery";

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
  if (session?.status !== "signed-out") return;
  // The app may have died in the middle of signing out, or in the last write of a deletion.
  void keepReminders();
  void watchWrite(disk.flush());
}

export async function signIn(
  { user, deletedIds = [], ...tokens }: SignIn,
  { body }: { body: { email: string } },
): Promise<void> {
  const absent = await loadAbsent();
  const known = knownAs(absent, body.email);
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

  // Only the student's own deletion, or the server's word of one, erases.
  await eraseAbsent(known.filter(({ id, deletion }) => deletion || deletedIds.includes(id)));
  if (!user) return void (await setSession({ status: "onboarding", email: body.email }));
  await enter(user);
  // Onboarding asks a new student. This one may be on a new phone.
  void askNotificationPermission().then(() => keepReminders());
}

/** Opens a new profile's account. Earlier records that are offered back bring their own settings. */
export async function finishOnboarding(user: User, settings: Partial<Settings>): Promise<void> {
  await askNotificationPermission();
  await enter(user);
  // An account that was made just now has no old phone to ask about.
  if (currentUser()) await Promise.all([changeSettings(settings), dismissOffer()]);
}

/** Works offline too: the server then never hears of it, and the token that is gone expires. */
export async function signOut(): Promise<void> {
  const tokens = await readTokens();
  await leave();
  if (tokens) call(logout, { body: { refreshToken: tokens.refreshToken } }).catch(ignore);
}
