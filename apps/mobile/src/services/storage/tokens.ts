import { tokensSchema, type Tokens } from "@gunbegun/domain/api/auth";

import { secureStore } from "./secure-store";

const KEY = "gunbegun.tokens";

export async function readTokens(): Promise<Tokens | null> {
  const text = await secureStore.read(KEY);
  return text === null ? null : tokensSchema.parse(JSON.parse(text));
}

export const saveTokens = ({ accessToken, refreshToken }: Tokens): Promise<void> =>
  secureStore.write(KEY, JSON.stringify({ accessToken, refreshToken }));

export const clearTokens = (): Promise<void> => secureStore.remove(KEY);
