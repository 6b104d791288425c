import { mentionsSelfHarm } from "@gunbegun/domain/safety/self-harm";

import { reports } from "../db/schema";
import type { Call } from "../scope";

type Report = typeof reports.$inferInsert;

/** Why a moderator should look at a text that nobody has reported, if one should. */
function verdictOn(text: string): Pick<Report, "reason" | "needsSupport"> | undefined {
  return mentionsSelfHarm(text) ? { reason: "harmful", needsSupport: true } : undefined;
}

/**
 * Queues a text that the viewer has just written, if the word lists ask for that. It hides nothing,
 * and is not one of the three reports. What needs support leads the queue and is mailed at once.
 */
export async function queueIfNeeded(
  { db, now, viewer }: Call,
  written: Pick<Report, "targetType" | "targetId" | "text">,
): Promise<void> {
  const verdict = verdictOn(written.text);
  if (!verdict) return;
  await db.insert(reports).values({
    ...written,
    ...verdict,
    authorId: viewer.id,
    automatic: true,
    createdAt: new Date(now),
  });
}
