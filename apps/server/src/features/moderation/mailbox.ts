import { eq, inArray } from "drizzle-orm";

import { keyedHash } from "../../access/keyed-hash";
import { accounts, users } from "../../db/schema";
import { found } from "../../http/api-error";
import type { Records } from "../../scope";
import { lockName } from "../../writes/transaction";

const mailboxOf = ({ db }: Records, accountId: string) =>
  db.select({ mailbox: accounts.mailbox }).from(accounts).where(eq(accounts.id, accountId));

/** Every user whose mail arrives where this account's does, its own among them. */
export const usersSharingMailbox = (scope: Records, accountId: string) =>
  scope.db
    .select({ id: users.id, role: users.role, status: users.status })
    .from(accounts)
    .innerJoin(users, eq(users.id, accounts.id))
    .where(inArray(accounts.mailbox, mailboxOf(scope, accountId)));

/** So that nobody signs up unseen while their mailbox is being suspended. */
export const lockMailbox = (scope: Records, hash: string) => lockName(scope, `mailbox ${hash}`);

/** Gives the mailbox's hash. */
export async function lockMailboxOf(scope: Records, accountId: string): Promise<string> {
  const { mailbox } = await mailboxOf(scope, accountId).then(found);
  const hash = await keyedHash(scope, mailbox);
  await lockMailbox(scope, hash);
  return hash;
}
