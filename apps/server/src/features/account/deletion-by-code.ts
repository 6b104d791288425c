import { MINUTE } from "@gunbegun/domain/days";
import { and, eq, gt } from "drizzle-orm";

import { keyedHash } from "../../access/keyed-hash";
import { accounts, deletionReceipts } from "../../db/schema";
import { ApiError } from "../../http/api-error";
import type { Scope } from "../../scope";

import { redeemCode } from "./codes";
import { deleteAccount } from "./deletion";

const RECEIPT_LIFETIME = 10 * MINUTE;

/**
 * Deletes the account of an address, if it has one. The same code gets the same answer for a few
 * minutes, since a browser shows only the reply to the last of two taps.
 */
export async function deleteByCode(
  scope: Scope,
  { email, code }: { email: string; code: string },
  ip: string,
): Promise<{ hadAccount: boolean }> {
  const { db, now } = scope;
  const ofAddress = eq(accounts.email, email);
  const hash = await keyedHash(scope, `${email} ${code}`);

  // In the code's own transaction, so whoever finds the code gone also finds the receipt.
  async function begin({ db }: Scope) {
    const begun = await db.update(accounts).set({ deleting: true }).where(ofAddress).returning();
    const receipt = { hadAccount: begun.length > 0, expiresAt: new Date(now + RECEIPT_LIFETIME) };
    await db
      .insert(deletionReceipts)
      .values({ hash, ...receipt })
      .onConflictDoUpdate({ target: deletionReceipts.hash, set: { expiresAt: receipt.expiresAt } });
  }
  await redeemCode(scope, email, code, ip, begin).catch((error: unknown) => {
    if (!(error instanceof ApiError && error.body.code === "code_expired")) throw error;
  });

  const [receipt] = await db
    .select()
    .from(deletionReceipts)
    .where(and(eq(deletionReceipts.hash, hash), gt(deletionReceipts.expiresAt, new Date(now))));
  if (!receipt) throw new ApiError("code_expired");
  // Only one that was marked: the address may have made a new account since the first tap.
  const [account] = await db.select().from(accounts).where(ofAddress);
  if (account?.deleting) await deleteAccount(scope, account.id);
  return receipt;
}
