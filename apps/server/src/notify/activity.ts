import { activities } from "../db/schema";
import type { Scope } from "../scope";

type Notice = Omit<typeof activities.$inferInsert, "createdAt">;

/** Nobody is told of what they did themselves. */
export async function notify({ db, now }: Scope, notice: Notice): Promise<void> {
  if (notice.userId === notice.actorId) return;
  await db.insert(activities).values({ ...notice, createdAt: new Date(now) });
}
