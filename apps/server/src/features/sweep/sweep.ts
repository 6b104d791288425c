import { lte } from "drizzle-orm";

import { accessTokens, idempotencyKeys, rateLimits, sessions, signInCodes } from "../../db/schema";
import type { Scope } from "../../scope";
import { forgetPastCircles } from "../circle/check-ins";
import { finishDeletions } from "../deletion/delete-account";
import { recountStaleScores } from "../teachers/scores";

const EXPIRING = [signInCodes, accessTokens, sessions, idempotencyKeys, rateLimits];

/** Clears what has run out and finishes interrupted deletions. Any process may run it at any time. */
export async function sweep(scope: Scope): Promise<void> {
  const { db, now } = scope;
  for (const table of EXPIRING) await db.delete(table).where(lte(table.expiresAt, new Date(now)));
  await forgetPastCircles(scope);
  await finishDeletions(scope);
  // So that the morning's first reader does not pay for the whole night.
  await recountStaleScores(scope);
}
