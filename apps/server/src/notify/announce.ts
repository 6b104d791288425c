import { eq, sql } from "drizzle-orm";

import { friendIds } from "../access/relations";
import { spelledOut } from "../db/nested";
import { prepared } from "../db/prepared";
import { users } from "../db/schema";
import type { Scope } from "../scope";

import { userRoom } from "./rooms";

/** Nobody for an empty list, which Socket.IO would take for everyone. */
export const toUsers = ({ io }: Scope, userIds: string[]) =>
  userIds.length > 0 ? io.to(userIds.map(userRoom)) : undefined;

/** Tells open apps to read something again. Call it once the change is committed. */
export function announce(scope: Scope, userIds: string[], event: "circle:update" | "chat:update") {
  toUsers(scope, userIds)?.emit(event);
}

const findStudentFriends = prepared("student_friends", (db) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(
      spelledOut(
        sql`${users.id} = any(array${friendIds(sql.placeholder("userId"))}) and ${eq(users.role, "student")}`,
      ),
    ),
);

/** Teachers are left out: even the timing would tell them when a student sits down. */
export async function announceToFriends(scope: Scope, userId: string): Promise<void> {
  const friends = await findStudentFriends(scope.db, { userId });
  announce(
    scope,
    friends.map(({ id }) => id),
    "circle:update",
  );
}
