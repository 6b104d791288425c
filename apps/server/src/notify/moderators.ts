import { mentionsSelfHarm } from "@gunbegun/domain/safety/self-harm";

import { reports } from "../db/schema";
import type { Call } from "../scope";

/** Puts a text that matches the self-harm list at the top of the queue. It hides nothing. */
export async function flagForSupport(
  { db, now, viewer }: Call,
  targetType: "post" | "comment",
  targetId: string,
  text: string,
): Promise<void> {
  if (!mentionsSelfHarm(text)) return;
  await db.insert(reports).values({
    targetType,
    targetId,
    authorId: viewer.id,
    text,
    reason: "harmful",
    automatic: true,
    needsSupport: true,
    createdAt: new Date(now),
  });
}
