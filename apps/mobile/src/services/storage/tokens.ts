import { tokensSchema, type Tokens } from "@gunbegun/domain/api/account/sign-in";

import { secureStore } from "./secure-store";

const KEY = "gunbegun.tokens";

/** Stands in for a secure store that fails while the app runs. */
let lastKnown: Tokens | null = null;

/** Tokens that cannot be read or make no sense count as none, which leads to a new sign-in. */
export async function readTokens(): Promise<Tokens | null> {
  try {
    // A keystore that is busy answers the second time. One that has lost its key never does.
    const text = await secureStore.read(KEY).catch(() => secureStore.read(KEY));
    lastKnown = text === null ? null : tokensSchema.parse(JSON.parse(text));
  } catch {
    // `lastKnown` stays.
  }
  return lastKnown;
}

export async function saveTokens({ accessToken, refreshToken }: Tokens): Promise<void> {
  const write = () => secureStore.write(KEY, JSON.stringify({ accessToken, refreshToken }));
  // An entry that the store cannot read may also refuse to be replaced.
  await write().catch(() => secureStore.remove(KEY).then(write));
  lastKnown = { accessToken, refreshToken };
}

export function clearTokens(): Promise<void> {
  lastKnown = null;
  return secureStore.remove(KEY);
}
