import { lte } from "drizzle-orm";

import { recountStaleScores } from "./counts/teacher-scores";
import {
  accessTokens,
  deletionReceipts,
  idempotencyKeys,
  rateLimits,
  reports,
  suspendedMailboxes,
  sessions,
  signInCodes,
} from "./db/schema";
import { finishDeletions } from "./features/account/deletion";
import { forgetPastCircles } from "./features/circle/check-ins";
import type { Scope } from "./scope";

const EXPIRING = [
  signInCodes,
  accessTokens,
  sessions,
  idempotencyKeys,
  rateLimits,
  reports,
  suspendedMailboxes,
  deletionReceipts,
];

/** Clears what has run out and finishes interrupted deletions. Any process may run it at any time. */
export async function sweep(scope: Scope): Promise<void> {
  const { db, now } = scope;
  for (const table of EXPIRING) await db.delete(table).where(lte(table.expiresAt, new Date(now)));
  await forgetPastCircles(scope);
  await finishDeletions(scope);
  // So that the morning's first reader does not pay for the whole night.
  await recountStaleScores(scope);
}
