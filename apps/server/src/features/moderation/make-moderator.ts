import { cleanEmail } from "@gunbegun/domain/api/account/sign-in";
import { eq, inArray } from "drizzle-orm";

import { accounts, users } from "../../db/schema";
import { OperatorError } from "../../operator-error";
import type { Records } from "../../scope";
import { transact } from "../../writes/transaction";
import { closeTeachersThreads } from "../chat/requests";

/** The only way to become a moderator: no call of the API grants the role. */
export const makeModerator = (records: Records, email: string): Promise<void> =>
  transact(records, async (records) => {
    const account = records.db
      .select({ id: accounts.id })
      .from(accounts)
      .where(eq(accounts.email, cleanEmail(email)));
    const [promoted] = await records.db
      .update(users)
      .set({ role: "moderator", teacherStatus: "none", acceptsContact: false })
      .where(inArray(users.id, account))
      .returning();
    if (!promoted) {
      throw new OperatorError(
        `No user has the address ${email}. They have to sign in and finish onboarding first.`,
      );
    }
    await closeTeachersThreads(records, promoted.id);
  });
