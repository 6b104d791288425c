import type { Tokens } from "@gunbegun/domain/api/account/sign-in";
import { DAY, MINUTE } from "@gunbegun/domain/days";
import { and, eq, gt, ne } from "drizzle-orm";

import { isSealed, mintToken, readToken, type StoredToken } from "../../access/tokens";
import { accessTokens, accounts, refreshTokens, sessions } from "../../db/schema";
import { ApiError, found } from "../../http/api-error";
import { sessionRoom } from "../../notify/rooms";
import type { Scope } from "../../scope";
import { spend } from "../../writes/rate-limit";
import { transact } from "../../writes/transaction";

const ACCESS_LIFETIME = 15 * MINUTE;
/** Counted from the last refresh. It outlasts a summer without the app. */
const SESSION_LIFETIME = 180 * DAY;

export async function startSession(scope: Scope, accountId: string): Promise<Tokens> {
  const { id } = await scope.db
    .insert(sessions)
    .values({ accountId, expiresAt: new Date(scope.now + SESSION_LIFETIME) })
    .returning()
    .then(found);
  return issueTokens(scope, id);
}

async function issueTokens(scope: Scope, sessionId: string): Promise<Tokens> {
  const { db, now } = scope;
  const access = await mintToken(scope, "access", sessionId);
  const refresh = await mintToken(scope, "refresh", sessionId);
  const expiresAt = new Date(now + ACCESS_LIFETIME);
  await db.insert(accessTokens).values({ ...access.stored, expiresAt });
  await db.insert(refreshTokens).values(refresh.stored);
  return { accessToken: access.text, refreshToken: refresh.text };
}

const rowOf = ({ sessionId, hash }: StoredToken) =>
  and(eq(refreshTokens.sessionId, sessionId), eq(refreshTokens.hash, hash));

export async function refreshSession(scope: Scope, refreshToken: string): Promise<Tokens> {
  const token = readToken("refresh", refreshToken);
  if (!token) throw new ApiError("session_ended");
  try {
    return await transact(scope, (scope) => exchange(scope, token));
  } catch (error) {
    // If a token that was left behind has come back, someone else may hold the family.
    const isRefused = error instanceof ApiError && error.body.code === "session_ended";
    if (isRefused) await endSession(scope, refreshToken);
    throw error;
  }
}

/**
 * A token's first use retires its parent and siblings, while it stays good itself: the reply may
 * be lost, and then the phone has nothing else to ask with.
 */
async function exchange(scope: Scope, { sessionId, hash }: StoredToken) {
  const { db } = scope;
  await prolong(scope, sessionId);
  const ofSession = eq(refreshTokens.sessionId, sessionId);
  const presented = rowOf({ sessionId, hash });
  const [token] = await db.select().from(refreshTokens).where(presented);
  if (!token) throw new ApiError("session_ended");
  await spend(scope, "refresh_limit", sessionId);
  if (!token.used) {
    await db.delete(refreshTokens).where(and(ofSession, ne(refreshTokens.hash, hash)));
    await db.update(refreshTokens).set({ used: true }).where(presented);
  }
  return issueTokens(scope, sessionId);
}

/** Also locks the session, so that its refreshes take turns. */
async function prolong({ db, now }: Scope, sessionId: string): Promise<void> {
  const [session] = await db
    .update(sessions)
    .set({ expiresAt: new Date(now + SESSION_LIFETIME) })
    .where(and(eq(sessions.id, sessionId), gt(sessions.expiresAt, new Date(now))))
    .returning();
  if (!session) throw new ApiError("session_ended");
  const [account] = session.accountId
    ? await db.select().from(accounts).where(eq(accounts.id, session.accountId))
    : [];
  if (!account || account.deleting) throw new ApiError("account_deleted");
}

/** It takes a token that the session was really given. Knowing the session's id is not enough. */
export async function endSession(scope: Scope, refreshToken: string): Promise<void> {
  const { db, io } = scope;
  const token = readToken("refresh", refreshToken);
  if (!token) return;
  const isCurrent = (await db.$count(refreshTokens, rowOf(token))) > 0;
  if (!isCurrent && !(await isSealed(scope, refreshToken))) return;
  await db.delete(sessions).where(eq(sessions.id, token.sessionId));
  io.in(sessionRoom(token.sessionId)).disconnectSockets(true);
}
