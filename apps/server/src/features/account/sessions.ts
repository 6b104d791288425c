import type { Tokens } from "@gunbegun/domain/api/account/sign-in";
import { DAY, MINUTE } from "@gunbegun/domain/days";
import { and, eq, gt, ne } from "drizzle-orm";

import { mintToken, readToken, type StoredToken } from "../../access/tokens";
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

async function issueTokens({ db, now }: Scope, sessionId: string): Promise<Tokens> {
  const access = mintToken("access", sessionId);
  const refresh = mintToken("refresh", sessionId);
  const expiresAt = new Date(now + ACCESS_LIFETIME);
  await db.insert(accessTokens).values({ ...access.stored, expiresAt });
  await db.insert(refreshTokens).values(refresh.stored);
  return { accessToken: access.text, refreshToken: refresh.text };
}

export async function refreshSession(scope: Scope, refreshToken: string): Promise<Tokens> {
  const token = readToken("refresh", refreshToken);
  const tokens = token && (await transact(scope, (scope) => exchange(scope, token)));
  if (tokens) return tokens;
  // A token that was left behind has come back, so someone else may hold the family.
  await endSession(scope, refreshToken);
  throw new ApiError("session_ended");
}

/**
 * A token's first use retires its parent and siblings, while it stays good itself: the reply may
 * be lost, and then the phone has nothing else to ask with.
 */
async function exchange(scope: Scope, { sessionId, hash }: StoredToken) {
  const { db } = scope;
  await prolong(scope, sessionId);
  const ofSession = eq(refreshTokens.sessionId, sessionId);
  const presented = and(ofSession, eq(refreshTokens.hash, hash));
  const [token] = await db.select().from(refreshTokens).where(presented);
  if (!token) return undefined;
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

export async function endSession({ db, io }: Scope, refreshToken: string): Promise<void> {
  const token = readToken("refresh", refreshToken);
  if (!token) return;
  await db.delete(sessions).where(eq(sessions.id, token.sessionId));
  io.in(sessionRoom(token.sessionId)).disconnectSockets(true);
}
