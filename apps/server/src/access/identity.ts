import { tracksOf } from "@gunbegun/domain/community";
import type { Instant } from "@gunbegun/domain/days";
import { and, eq } from "drizzle-orm";

import { asked, batched, LOOKUPS } from "../db/batch";
import type { Database } from "../db/database";
import { perDatabase } from "../db/per-database";
import { accessTokens, accounts, sessions, users } from "../db/schema";
import { ApiError } from "../http/api-error";
import type { Scope, Viewer } from "../scope";

import { readToken, type StoredToken } from "./tokens";

export interface Identity {
  accountId: string;
  deleting: boolean;
  /** When the access token runs out. */
  expiresAt: Instant;
  /** `null` before onboarding. */
  viewer: Viewer | null;
}

const selectIdentities = (db: Database) =>
  db
    .select({
      sessionId: sessions.id,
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
    })
    .from(LOOKUPS.table)
    .leftJoin(sessions, eq(sessions.id, asked("sessionId", "uuid")))
    .leftJoin(
      accessTokens,
      and(eq(accessTokens.sessionId, sessions.id), eq(accessTokens.hash, asked("hash"))),
    )
    .leftJoin(accounts, eq(accounts.id, sessions.accountId))
    .leftJoin(users, eq(users.id, sessions.accountId))
    .where(LOOKUPS.few)
    .orderBy(LOOKUPS.order);

const lookupOf = perDatabase((db) => batched(selectIdentities(db).prepare("identity")));

/** Never cached, which is why suspension and deletion apply at once in every process. */
export async function identify({ db, now }: Scope, token: StoredToken): Promise<Identity> {
  const row = await lookupOf(db)(token);
  if (!row.sessionId) throw new ApiError("unauthorized");
  const { accountId, user } = row;
  const deleting = row.deleting ?? true;
  const expiresAt = row.expiresAt?.getTime() ?? 0;
  if (!accountId || expiresAt <= now) {
    throw new ApiError(deleting ? "account_deleted" : "unauthorized");
  }
  return { accountId, deleting, expiresAt, viewer: user && { ...user, tracks: tracksOf(user) } };
}

export function accessTokenIn(text: unknown): StoredToken {
  const token = typeof text === "string" && readToken("access", text);
  if (!token) throw new ApiError("unauthorized");
  return token;
}
