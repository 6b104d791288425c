import { tracksOf } from "@gunbegun/domain/community";
import type { Instant } from "@gunbegun/domain/days";
import { and, eq, type SQL, sql } from "drizzle-orm";

import { batched } from "../db/batch";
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

/** A field of the object that a lookup was given, for use in its `extra`. */
export const asked = (field: string, type: "text" | "uuid" | "bigint" | "date" = "text") =>
  sql.raw(`(asked.fields ->> '${field}')::${type}`);

const selectIdentities = (db: Database, extra: SQL<string>) =>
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
      extra,
    })
    .from(
      sql`jsonb_array_elements(${sql.placeholder("batch")}::text::jsonb) with ordinality as asked (fields, place)`,
    )
    .leftJoin(sessions, eq(sessions.id, asked("sessionId", "uuid")))
    .leftJoin(
      accessTokens,
      and(eq(accessTokens.sessionId, sessions.id), eq(accessTokens.hash, asked("hash"))),
    )
    .leftJoin(accounts, eq(accounts.id, sessions.accountId))
    .leftJoin(users, eq(users.id, sessions.accountId))
    // Always true. Without it PostgreSQL plans for a hundred lookups, and may read whole tables.
    .where(sql`jsonb_typeof(asked.fields) = 'object'`)
    .orderBy(sql`asked.place`);

type IdentityRow = Awaited<ReturnType<typeof selectIdentities>>[number];

/**
 * Looks up access tokens. It runs on every call and is never cached, which is why suspension and
 * deletion apply at once in every process. `extra` lets a hot route ride on the same trip.
 */
export function tokenLookup<Asked extends StoredToken>(
  db: Database,
  name: string,
  extra: SQL<string> = sql`''`,
) {
  const query = selectIdentities(db, extra).prepare(name);
  return batched((batch: readonly Asked[]) => query.execute({ batch: JSON.stringify(batch) }));
}

export function toIdentity(row: IdentityRow, now: Instant): Identity {
  if (!row.sessionId) throw new ApiError("unauthorized");
  const { accountId, user } = row;
  const deleting = row.deleting ?? true;
  const expiresAt = row.expiresAt?.getTime() ?? 0;
  if (!accountId || expiresAt <= now) {
    throw new ApiError(deleting ? "account_deleted" : "unauthorized");
  }
  return { accountId, deleting, expiresAt, viewer: user && { ...user, tracks: tracksOf(user) } };
}

const lookupOf = perDatabase((db) => tokenLookup(db, "identity"));

export async function identify({ db, now }: Scope, token: StoredToken): Promise<Identity> {
  return toIdentity(await lookupOf(db)(token), now);
}

export function accessTokenIn(text: unknown): StoredToken {
  const token = typeof text === "string" && readToken("access", text);
  if (!token) throw new ApiError("unauthorized");
  return token;
}
