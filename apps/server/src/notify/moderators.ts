import { judgeAbuse } from "@gunbegun/domain/safety/abuse";
import { mentionsSelfHarm } from "@gunbegun/domain/safety/self-harm";

import { reports } from "../db/schema";
import type { Call } from "../scope";

type Report = typeof reports.$inferInsert;

type Written = Pick<Report, "targetType" | "targetId" | "text">;

type Verdict = Pick<Report, "reason" | "needsSupport">;

/**
 * Why a moderator should look at a text that nobody has reported. No list tells swearing in distress
 * from abuse behind words of distress, so such a text waits as both, and support comes first.
 */
function verdictsOn({ targetType, text }: Written, isConfided: boolean): Verdict[] {
  const isRude = judgeAbuse(text, { isConfided }) !== "pass";
  // What a student confides to a teacher stays between them.
  const isInFeed = targetType === "post" || targetType === "comment";
  const verdicts: Verdict[] = [];
  if ((isInFeed || isRude) && mentionsSelfHarm(text))
    verdicts.push({ reason: "harmful", needsSupport: true });
  if (isRude) verdicts.push({ reason: "abuse" });
  return verdicts;
}

/**
 * Queues a text that the viewer has just written, if the word lists ask for that. It hides nothing,
 * and is not one of the three reports. What needs support leads the queue and is mailed at once.
 */
export async function queueIfNeeded(
  { db, now, viewer }: Call,
  written: Written,
  { inThread = false } = {},
): Promise<void> {
  const verdicts = verdictsOn(written, inThread && viewer.role === "student");
  if (verdicts.length === 0) return;
  const report = { ...written, authorId: viewer.id, automatic: true, createdAt: new Date(now) };
  await db.insert(reports).values(verdicts.map((verdict) => ({ ...report, ...verdict })));
}
