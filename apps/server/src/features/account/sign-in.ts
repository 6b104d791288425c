import type { SignIn } from "@gunbegun/domain/api/account/sign-in";
import { eq } from "drizzle-orm";

import { accounts } from "../../db/schema";
import { found } from "../../http/api-error";
import type { Scope } from "../../scope";
import { transact } from "../../writes/transaction";

import { redeemCode } from "./codes";
import { finishDeletions } from "./deletion";
import { findProfile } from "./profile";
import { startSession } from "./sessions";

export async function signIn(
  scope: Scope,
  { email, code }: { email: string; code: string },
  ip: string,
): Promise<SignIn> {
  await redeemCode(scope, email, code, ip);
  // Someone who comes back during an interrupted deletion starts afresh, not in its remains.
  await finishDeletions(scope, eq(accounts.email, email));
  return transact(scope, async (scope) => {
    const accountId = await openAccount(scope, email);
    const tokens = await startSession(scope, accountId);
    return { ...tokens, user: await findProfile(scope, accountId) };
  });
}

/** The address's account, made if it has none. */
export async function openAccount({ db }: Scope, email: string): Promise<string> {
  await db.insert(accounts).values({ email }).onConflictDoNothing();
  const { id } = await db.select().from(accounts).where(eq(accounts.email, email)).then(found);
  return id;
}
