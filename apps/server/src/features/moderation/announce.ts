import { contactRequests } from "../../db/schema";
import { announce, announceToFriends } from "../../notify/announce";
import type { Scope } from "../../scope";
import { isParty } from "../chat/thread";

import { usersSharingMailbox } from "./mailbox";

/** A decision may reach every account of the user's mailbox. */
export async function announceDecisionOn(scope: Scope, userId: string): Promise<void> {
  for (const { id } of await usersSharingMailbox(scope, userId)) await announceChangeOf(scope, id);
}

/** Open apps drop a hidden message, a closed thread and a suspended friend's seat unasked. */
async function announceChangeOf(scope: Scope, userId: string): Promise<void> {
  const { studentId, teacherId } = contactRequests;
  const threads = await scope.db
    .select({ studentId, teacherId })
    .from(contactRequests)
    .where(isParty(userId));
  announce(scope, [...new Set(threads.flatMap(Object.values<string>))], "chat:update");
  await announceToFriends(scope, userId);
}
