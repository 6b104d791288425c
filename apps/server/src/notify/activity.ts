import { activities } from "../db/schema";
import type { Records } from "../scope";

type Notice = Omit<typeof activities.$inferInsert, "createdAt">;

/** Nobody is told of what they did themselves. */
export async function notify({ db, now }: Records, ...notices: Notice[]): Promise<void> {
  const toOthers = notices.filter(({ userId, actorId }) => userId !== actorId);
  if (toOthers.length === 0) return;
  const createdAt = new Date(now);
  await db.insert(activities).values(toOthers.map((notice) => ({ ...notice, createdAt })));
}
