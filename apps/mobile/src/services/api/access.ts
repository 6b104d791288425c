import { refreshTokens, tokensSchema, type Tokens } from "@gunbegun/domain/api/account/sign-in";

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
let renewal: { expired: string; renewed: Promise<string> } | undefined;

export function connectApi(tokenKeeper: TokenKeeper): void {
  keeper = tokenKeeper;
}

function end(reason: SessionEnd): never {
  keeper?.onEnded(reason);
  throw new ApiError(reason);
}

const heldTokens = async (): Promise<Tokens> => (await keeper?.read()) ?? end("session_ended");

export const accessToken = async (): Promise<string> => (await heldTokens()).accessToken;

/** A slow call can outlive its session, and must neither act for the next person nor sign them out. */
const isHeld = async (token: string): Promise<boolean> =>
  (await keeper?.read())?.accessToken === token;

async function refresh(expired: string): Promise<string> {
  const held = await keeper?.read();
  if (held?.accessToken !== expired) throw new ApiError("unauthorized");
  const body = { refreshToken: held.refreshToken };
  const reply = await send(refreshTokens, { body }, {}).catch((error: unknown) => {
    if (isPassing(error) || failureCode(error) === "refresh_limit") throw error;
    return error;
  });
  if (!(await isHeld(expired))) throw new ApiError("unauthorized");
  if (reply instanceof ApiError)
    end(reply.code === "account_deleted" ? reply.code : "session_ended");
  const tokens = tokensSchema.parse(reply);
  await keeper?.save(tokens);
  return tokens.accessToken;
}

/** A token in place of one that the server refused. All calls made with it share one refresh. */
function renewAccess(expired: string): Promise<string> {
  if (renewal?.expired === expired) return renewal.renewed;
  const renewed = refresh(expired).catch((error: unknown) => {
    if (renewal?.expired === expired) renewal = undefined;
    throw error;
  });
  renewal = { expired, renewed };
  return renewed;
}

/** Runs `attempt` with the access token, and once more with a new one if that has expired. */
export async function withAccess<T>(attempt: (token: string) => Promise<T>): Promise<T> {
  const tryWith = (token: string) =>
    attempt(token).catch(async (error: unknown) => {
      if (failureCode(error) === "account_deleted" && (await isHeld(token))) end("account_deleted");
      throw error;
    });

  const token = await accessToken();
  try {
    return await tryWith(token);
  } catch (error) {
    if (failureCode(error) !== "unauthorized") throw error;
    return tryWith(await renewAccess(token));
  }
}
