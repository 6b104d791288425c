import { createHmac, randomBytes } from "node:crypto";

import { eq } from "drizzle-orm";

import { serverKeys } from "../db/schema";
import { found } from "../http/api-error";
import type { Records } from "../scope";

const NAME = "hash";

async function readKey({ db }: Records): Promise<string> {
  const stored = db.select().from(serverKeys).where(eq(serverKeys.name, NAME));
  const [existing] = await stored;
  if (existing) return existing.key;
  const key = randomBytes(32).toString("base64url");
  await db.insert(serverKeys).values({ name: NAME, key }).onConflictDoNothing();
  return found(await stored).key;
}

/** For what outlives an account. It matches nothing outside this server's database. */
export const keyedHash = async (scope: Records, text: string): Promise<string> =>
  createHmac("sha256", await readKey(scope))
    .update(text)
    .digest("base64url");
