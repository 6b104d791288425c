import { tokensSchema, type Tokens } from "@gunbegun/domain/api/account/sign-in";

import { secureStore } from "./secure-store";

const KEY = "gunbegun.tokens";

/** Tokens that make no sense count as none, which leads to a new sign-in. */
export async function readTokens(): Promise<Tokens | null> {
  const text = await secureStore.read(KEY);
  try {
    return text === null ? null : tokensSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export const saveTokens = ({ accessToken, refreshToken }: Tokens): Promise<void> =>
  secureStore.write(KEY, JSON.stringify({ accessToken, refreshToken }));

export const clearTokens = (): Promise<void> => secureStore.remove(KEY);
