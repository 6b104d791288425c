import { tokensSchema, type Tokens } from "@gunbegun/domain/api/account/sign-in";

import { secureStore } from "./secure-store";

const KEY = "gunbegun.tokens";

/** Stands in for a secure store that fails while the app runs. */
let lastKnown: string | null = null;

/** Tokens that cannot be read or make no sense count as none, which leads to a new sign-in. */
export async function readTokens(): Promise<Tokens | null> {
  // A keystore that is busy answers the second time. One that has lost its key never does.
  const read = () => secureStore.read(KEY);
  lastKnown = await read()
    .catch(read)
    .catch(() => lastKnown);
  try {
    return lastKnown === null ? null : tokensSchema.parse(JSON.parse(lastKnown));
  } catch {
    return null;
  }
}

export async function saveTokens({ accessToken, refreshToken }: Tokens): Promise<void> {
  const text = JSON.stringify({ accessToken, refreshToken });
  const write = () => secureStore.write(KEY, text);
  // An entry that the store cannot read may also refuse to be replaced.
  await write().catch(() => secureStore.remove(KEY).then(write));
  lastKnown = text;
}

export function clearTokens(): Promise<void> {
  lastKnown = null;
  return secureStore.remove(KEY);
}
