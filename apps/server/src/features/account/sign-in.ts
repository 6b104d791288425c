import type { SignIn, verifyCode } from "@gunbegun/domain/api/account/sign-in";
import type { ParsedOf } from "@gunbegun/domain/api/endpoint";
import { eq } from "drizzle-orm";

import { accounts } from "../../db/schema";
import { found } from "../../http/api-error";
import type { Scope } from "../../scope";
import { transact } from "../../writes/transaction";

import { redeemCode } from "./codes";
import { deletedAmong } from "./deleted-ids";
import { finishDeletions } from "./deletion";
import { findProfile } from "./profile";
import { startSession } from "./sessions";

export async function signIn(
  scope: Scope,
  { email, code, heldIds }: ParsedOf<typeof verifyCode>["body"],
  ip: string,
): Promise<SignIn> {
  await redeemCode(scope, email, code, ip);
  // Someone who comes back during an interrupted deletion starts afresh, not in its remains.
  await finishDeletions(scope, eq(accounts.email, email));
  const deletedIds = heldIds && (await deletedAmong(scope, heldIds));
  return transact(scope, async (scope) => {
    const accountId = await openAccount(scope, email);
    const tokens = await startSession(scope, accountId);
    return { ...tokens, user: await findProfile(scope, accountId), deletedIds };
  });
}

/** The address's account, made if it has none. */
export async function openAccount({ db }: Scope, email: string): Promise<string> {
  await db.insert(accounts).values({ email }).onConflictDoNothing();
  const { id } = await db.select().from(accounts).where(eq(accounts.email, email)).then(found);
  return id;
}
