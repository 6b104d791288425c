import { eq } from "drizzle-orm";

import { accounts, users } from "../db/schema";
import { aboutUser } from "../features/moderation/record";
import { liftSuspension } from "../features/moderation/suspension";
import { OperatorError } from "../operator-error";
import type { Records } from "../scope";
import { lockName, transact } from "../writes/transaction";

/** `user` is `null` before onboarding. */
export async function findPerson({ db }: Records, email: string) {
  const [person] = await db
    .select({ id: accounts.id, user: users })
    .from(accounts)
    .leftJoin(users, eq(users.id, accounts.id))
    .where(eq(accounts.email, email));
  if (!person) throw new OperatorError(`No account has the address ${email}.`);
  return person;
}

export async function demote(records: Records, email: string): Promise<string> {
  const { id, user } = await findPerson(records, email);
  if (user?.role !== "moderator") {
    const hint = " A moderator withdraws a teacher's approval in the app.";
    throw new OperatorError(`${email} is not a moderator.${user?.role === "teacher" ? hint : ""}`);
  }
  await records.db.update(users).set({ role: "student" }).where(eq(users.id, id));
  const left = await records.db.$count(users, eq(users.role, "moderator"));
  return `${email} is now a student. Moderators left: ${left}.`;
}

/** The same as a moderator's undoing: the user is told, and the record shows it. */
export async function unsuspend(records: Records, email: string): Promise<string> {
  await transact(records, async (records) => {
    await lockName(records, (await findPerson(records, email)).id);
    const { id, user } = await findPerson(records, email);
    if (user?.status !== "suspended") throw new OperatorError(`${email} is not suspended.`);
    await liftSuspension(records, aboutUser(id));
  });
  return `${email} is no longer suspended.`;
}
