import { judgeAbuse } from "@gunbegun/domain/safety/abuse";
import { mentionsSelfHarm } from "@gunbegun/domain/safety/self-harm";

import { reports } from "../db/schema";
import type { Call } from "../scope";

type Report = typeof reports.$inferInsert;

type Written = Pick<Report, "targetType" | "targetId" | "text">;

/** Why a moderator should look at a text that nobody has reported, if one should. */
function verdictOn({
  targetType,
  text,
}: Written): Pick<Report, "reason" | "needsSupport"> | undefined {
  const isRude = judgeAbuse(text) !== "pass";
  // What a student confides to a teacher stays between them.
  const isInFeed = targetType === "post" || targetType === "comment";
  if ((isInFeed || isRude) && mentionsSelfHarm(text))
    return { reason: "harmful", needsSupport: true };
  return isRude ? { reason: "abuse" } : undefined;
}

/**
 * Queues a text that the viewer has just written, if the word lists ask for that. It hides nothing,
 * and is not one of the three reports. What needs support leads the queue and is mailed at once.
 */
export async function queueIfNeeded({ db, now, viewer }: Call, written: Written): Promise<void> {
  const verdict = verdictOn(written);
  if (!verdict) return;
  await db.insert(reports).values({
    ...written,
    ...verdict,
    authorId: viewer.id,
    automatic: true,
    createdAt: new Date(now),
  });
}
