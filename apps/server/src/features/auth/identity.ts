import { tracksOf } from "@gunbegun/domain/community";
import type { Instant } from "@gunbegun/domain/days";
import { and, eq, type SQL, sql } from "drizzle-orm";

import type { Database } from "../../db/database";
import { perDatabase } from "../../db/per-database";
import { accessTokens, accounts, sessions, users } from "../../db/schema";
import { ApiError } from "../../http/api-error";
import type { Scope, Viewer } from "../../scope";

import { readToken, type StoredToken } from "./tokens";

export interface Identity {
  accountId: string;
  deleting: boolean;
  /** When the access token runs out. */
  expiresAt: Instant;
  /** `null` before onboarding. */
  viewer: Viewer | null;
}

/**
 * Looks up an access token. It runs on every call and is never cached, which is why suspension
 * and deletion apply at once in every process. `extra` lets a hot route ride on the same trip.
 */
export const selectIdentity = (db: Database, extra: SQL<string> = sql`''`) =>
  db
    .select({
      accountId: sessions.accountId,
      deleting: accounts.deleting,
      expiresAt: accessTokens.expiresAt,
      user: {
        id: users.id,
        role: users.role,
        status: users.status,
        track: users.track,
        teacherStatus: users.teacherStatus,
        teacherTracks: users.teacherTracks,
      },
      extra,
    })
    .from(sessions)
    .leftJoin(
      accessTokens,
      and(eq(accessTokens.sessionId, sessions.id), eq(accessTokens.hash, sql.placeholder("hash"))),
    )
    .leftJoin(accounts, eq(accounts.id, sessions.accountId))
    .leftJoin(users, eq(users.id, sessions.accountId))
    .where(eq(sessions.id, sql.placeholder("sessionId")));

type IdentityRow = Awaited<ReturnType<typeof selectIdentity>>[number];

export function toIdentity(row: IdentityRow | undefined, now: Instant): Identity {
  if (!row) throw new ApiError("unauthorized");
  const { accountId, user } = row;
  const deleting = row.deleting ?? true;
  const expiresAt = row.expiresAt?.getTime() ?? 0;
  if (!accountId || expiresAt <= now) {
    throw new ApiError(deleting ? "account_deleted" : "unauthorized");
  }
  return { accountId, deleting, expiresAt, viewer: user && { ...user, tracks: tracksOf(user) } };
}

const identityQuery = perDatabase((db) => selectIdentity(db).prepare("identity"));

export async function identify({ db, now }: Scope, token: StoredToken): Promise<Identity> {
  const [row] = await identityQuery(db).execute({ ...token });
  return toIdentity(row, now);
}

export function accessTokenIn(text: unknown): StoredToken {
  const token = typeof text === "string" && readToken("access", text);
  if (!token) throw new ApiError("unauthorized");
  return token;
}
