import { dayAt } from "@gunbegun/domain/days";
import { lt, lte } from "drizzle-orm";

import {
  accessTokens,
  checkIns,
  idempotencyKeys,
  rateLimits,
  sessions,
  signInCodes,
} from "../../db/schema";
import type { Scope } from "../../scope";
import { finishDeletions } from "../deletion/delete-account";

const EXPIRING = [signInCodes, accessTokens, sessions, idempotencyKeys, rateLimits];

/** Clears what has run out and finishes interrupted deletions. Any process may run it at any time. */
export async function sweep(scope: Scope): Promise<void> {
  const { db, now } = scope;
  for (const table of EXPIRING) await db.delete(table).where(lte(table.expiresAt, new Date(now)));
  // Kept longer, they would be a record of the days on which a student studied.
  await db.delete(checkIns).where(lt(checkIns.day, dayAt(now)));
  await finishDeletions(scope);
}
