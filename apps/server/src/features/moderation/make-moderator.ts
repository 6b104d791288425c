import { cleanEmail } from "@gunbegun/domain/api/account/sign-in";
import { eq, inArray } from "drizzle-orm";

import type { Database } from "../../db/database";
import { accounts, users } from "../../db/schema";
import { OperatorError } from "../../operator-error";

/** The only way to become a moderator: no call of the API grants the role. */
export async function makeModerator(db: Database, email: string): Promise<void> {
  const account = db
    .select({ id: accounts.id })
    .from(accounts)
    .where(eq(accounts.email, cleanEmail(email)));
  const [promoted] = await db
    .update(users)
    .set({ role: "moderator", teacherStatus: "none", acceptsContact: false })
    .where(inArray(users.id, account))
    .returning();
  if (!promoted) {
    throw new OperatorError(
      `No user has the address ${email}. They have to sign in and finish onboarding first.`,
    );
  }
}
