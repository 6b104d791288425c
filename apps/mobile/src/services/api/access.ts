import { refreshTokens, tokensSchema, type Tokens } from "@gunbegun/domain/api/auth";

import { ApiError, failureCode, isPassing } from "./api-error";
import { send } from "./transport";

export type SessionEnd = "session_ended" | "account_deleted";

/** The API is handed its tokens, and so never touches the phone's storage. */
export type TokenKeeper = {
  read: () => Promise<Tokens | null>;
  save: (tokens: Tokens) => Promise<void>;
  /** The server refused the session for good. A network failure never leads here. */
  onEnded: (reason: SessionEnd) => void;
};

let keeper: TokenKeeper | undefined;
let refreshing: Promise<string> | undefined;

export function connectApi(tokenKeeper: TokenKeeper): void {
  keeper = tokenKeeper;
}

function end(reason: SessionEnd): never {
  keeper?.onEnded(reason);
  throw new ApiError(reason);
}

const heldTokens = async (): Promise<Tokens> => (await keeper?.read()) ?? end("session_ended");

export const accessToken = async (): Promise<string> => (await heldTokens()).accessToken;

async function refresh(expired: string): Promise<string> {
  const held = await heldTokens();
  if (held.accessToken !== expired) return held.accessToken;
  const body = { refreshToken: held.refreshToken };
  const reply = await send(refreshTokens, { body }, {}).catch((error: unknown) => {
    if (isPassing(error)) throw error;
    return end(failureCode(error) === "account_deleted" ? "account_deleted" : "session_ended");
  });
  // Someone who signed out meanwhile must not be signed in again by this reply.
  if ((await keeper?.read())?.refreshToken !== held.refreshToken)
    throw new ApiError("unauthorized");
  const tokens = tokensSchema.parse(reply);
  await keeper?.save(tokens);
  return tokens.accessToken;
}

/** A token in place of one that the server refused. Calls that expire together share one refresh. */
export const renewAccess = (expired: string): Promise<string> =>
  (refreshing ??= refresh(expired).finally(() => {
    refreshing = undefined;
  }));

/** Runs `attempt` with the access token, and once more with a new one if that has expired. */
export async function withAccess<T>(attempt: (token: string) => Promise<T>): Promise<T> {
  const token = await accessToken();
  try {
    return await attempt(token);
  } catch (error) {
    if (failureCode(error) === "account_deleted") end("account_deleted");
    if (failureCode(error) !== "unauthorized") throw error;
    return attempt(await renewAccess(token));
  }
}
