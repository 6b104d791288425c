import { refreshTokens, tokensSchema, type Tokens } from "@gunbegun/domain/api/auth";

import { ApiError, failureCode, isPassing } from "./api-error";
import { send } from "./transport";

export type SessionEnd = "session_ended" | "account_deleted";

/** The API is handed its tokens, and so never touches the phone's storage. */
export type TokenKeeper = {
  read: () => Promise<Tokens | null>;
  save: (tokens: Tokens) => Promise<void>;
  /** The id of the account that the tokens are for. */
  whose?: () => string | undefined;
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
    return error;
  });
  // Whoever signed out or in meanwhile is neither signed in nor out by this reply.
  const current = await keeper?.read();
  if (!current) throw new ApiError("unauthorized");
  if (current.refreshToken !== held.refreshToken) return current.accessToken;
  if (reply instanceof ApiError)
    end(reply.code === "account_deleted" ? reply.code : "session_ended");
  const tokens = tokensSchema.parse(reply);
  await keeper?.save(tokens);
  return tokens.accessToken;
}

/** A token in place of one that the server refused. Calls that expire together share one refresh. */
const renewAccess = (expired: string): Promise<string> =>
  (refreshing ??= refresh(expired).finally(() => {
    refreshing = undefined;
  }));

/** Runs `attempt` with the access token, and once more with a new one if that has expired. */
export async function withAccess<T>(attempt: (token: string) => Promise<T>): Promise<T> {
  const caller = keeper?.whose?.();
  // A slow call can outlive its session, and must not act for the next person on the phone.
  const isStillTheirs = () => keeper?.whose?.() === caller;
  const tryWith = (token: string) =>
    attempt(token).catch((error: unknown) => {
      if (failureCode(error) === "account_deleted" && isStillTheirs()) end("account_deleted");
      throw error;
    });

  const token = await accessToken();
  try {
    return await tryWith(token);
  } catch (error) {
    if (failureCode(error) !== "unauthorized" || !isStillTheirs()) throw error;
    const renewed = await renewAccess(token);
    if (!isStillTheirs()) throw error;
    return tryWith(renewed);
  }
}
