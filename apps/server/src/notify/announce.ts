import { and, eq, inArray } from "drizzle-orm";

import { friendIds } from "../access/relations";
import { users } from "../db/schema";
import type { Scope } from "../scope";

import { userRoom } from "./rooms";

/** Tells open apps to read something again. Call it once the change is committed. */
export function announce({ io }: Scope, userIds: string[], event: "circle:update" | "chat:update") {
  // To no room at all would be to everyone.
  if (userIds.length > 0) io.to(userIds.map(userRoom)).emit(event);
}

/** Teachers are left out: even the timing would tell them when a student sits down. */
export async function announceToFriends(scope: Scope, userId: string): Promise<void> {
  const friends = await scope.db
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, friendIds(userId)), eq(users.role, "student")));
  announce(
    scope,
    friends.map(({ id }) => id),
    "circle:update",
  );
}
