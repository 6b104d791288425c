import { logout, type SignIn } from "@gunbegun/domain/api/auth";

import { t } from "@/locales";
import { connectApi, type SessionEnd } from "@/services/api/access";
import { call } from "@/services/api/client";
import { queryClient } from "@/services/api/queries";
import { clearTokens, readTokens, saveTokens } from "@/services/storage/tokens";
import { showToast } from "@/services/toast";
import { configShelf } from "@/stores/config-store";
import { sessionShelf, setSession } from "@/stores/session-store";
import { themeShelf } from "@/stores/theme-store";

/** Leaves every local record where it is, for the account's next sign-in. */
async function leave(): Promise<void> {
  await setSession({ status: "signed-out" });
  queryClient.clear();
  await clearTokens();
}

function onEnded(reason: SessionEnd): void {
  if (sessionShelf.peek()?.status === "signed-out") return;
  showToast(t(`errors.${reason}`));
  void leave();
}

/** Reads what the first screen needs. It waits for no request. */
export async function openSession(): Promise<void> {
  connectApi({ read: readTokens, save: saveTokens, onEnded });
  const [session] = await Promise.all([sessionShelf.load(), configShelf.load(), themeShelf.load()]);
  // The iOS keychain outlives an uninstall, and may hold the tokens of the phone's last owner.
  if (session?.status === "first-launch") await leave();
}

export async function signIn({ user, ...tokens }: SignIn): Promise<void> {
  await saveTokens(tokens);
  await setSession(user ? { status: "signed-in", user } : { status: "onboarding" });
}

/** Works offline too: the server then never hears of it, and the token that is gone expires. */
export async function signOut(): Promise<void> {
  const tokens = await readTokens();
  await leave();
  if (tokens) call(logout, { body: { refreshToken: tokens.refreshToken } }).catch(() => undefined);
}
