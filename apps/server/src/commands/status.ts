import { eq } from "drizzle-orm";

import type { DatabaseLocation } from "../db/database";
import { probeDatabase } from "../db/probe";
import { accounts, users } from "../db/schema";
import { countWaiting } from "../features/moderation/queue";
import { findMailProblem } from "../mailer";
import { OperatorError } from "../operator-error";
import type { Records } from "../scope";
import type { Settings } from "../settings";

/** The driver's own words, which Drizzle wraps in the text of the query. */
const reasonOf = (error: unknown): string =>
  error instanceof Error ? (error.cause ? reasonOf(error.cause) : error.message) : String(error);

export async function describeRecords(records: Records): Promise<string> {
  const { db } = records;
  await probeDatabase(db).catch((error: unknown) => {
    throw new OperatorError(`The database does not work: ${reasonOf(error)}`);
  });
  const moderators = await db
    .select({ email: accounts.email })
    .from(users)
    .innerJoin(accounts, eq(accounts.id, users.id))
    .where(eq(users.role, "moderator"))
    .orderBy(accounts.email);
  const suspended = await db.$count(users, eq(users.status, "suspended"));
  const { reports, needsSupport, teachers } = await countWaiting(records);
  return [
    `Users: ${await db.$count(users)} (suspended: ${suspended})`,
    `Moderators: ${moderators.map(({ email }) => email).join(", ") || "none"}`,
    `Waiting in the queue: ${reports} (may need support: ${needsSupport})`,
    `Waiting teachers: ${teachers}`,
  ].join("\n");
}

/** An address is left out, since it may hold a password. */
const nameOf = (location: DatabaseLocation) =>
  location.kind === "folder" ? `embedded, in ${location.dir}` : "PostgreSQL, at DATABASE_URL";

/** Tells all that it can, whichever part fails. */
export async function readStatus({ database, smtp }: Settings, records: Promise<string>) {
  const [stored, mailProblem] = await Promise.all([
    records.then(
      (text) => ({ text, works: true }),
      (error: unknown) => ({ text: reasonOf(error), works: false }),
    ),
    smtp && findMailProblem(smtp),
  ]);
  const mail = smtp ? "the mail server answers" : "not set, so codes are printed in the terminal";
  return {
    text: [`Database: ${nameOf(database)}`, stored.text, `Mail: ${mailProblem ?? mail}`].join("\n"),
    isWell: stored.works && !mailProblem,
  };
}
