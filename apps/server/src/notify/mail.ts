import { APP_NAME } from "@gunbegun/domain/brand";
import { MINUTE } from "@gunbegun/domain/days";
import { and, eq, isNull, lte, not, or, sql } from "drizzle-orm";

import { accounts } from "../db/schema";
import type { Scope } from "../scope";

/** It says that something waits, and never who wrote it or what. */
export interface WaitingMail {
  to: Pick<typeof accounts.$inferSelect, "id" | "email" | "mailedAt">;
  subject: string;
  paragraphs: string[];
  /** How long the recipient then gets no other. */
  quietFor: number;
}

const RETRY_AFTER = 2 * MINUTE;

/** A condition on `accounts`. */
export const mayBeMailed = ({ now }: Scope) =>
  and(
    not(accounts.deleting),
    or(isNull(accounts.nextMailAt), lte(accounts.nextMailAt, new Date(now))),
  );

/** What is newer than this is news to the row of `accounts`. */
export const lastMailed = sql`coalesce(${accounts.mailedAt}, '-infinity')`;

/** The update lets one process send it, and has it tried again after a failure or a crash. */
async function send(scope: Scope, { to, subject, paragraphs, quietFor }: WaitingMail) {
  const { db, now, mailer, settings } = scope;
  const account = eq(accounts.id, to.id);
  const notSince = to.mailedAt ? eq(accounts.mailedAt, to.mailedAt) : isNull(accounts.mailedAt);
  const [claimed] = await db
    .update(accounts)
    .set({ nextMailAt: new Date(now + RETRY_AFTER) })
    .where(and(account, notSince, mayBeMailed(scope)))
    .returning({ id: accounts.id });
  if (!claimed) return;
  const link = settings.publicUrl ? [`${settings.publicUrl}/app/`] : [];
  await mailer.send(to.email, {
    subject: `${APP_NAME}: ${subject}`,
    text: ["Merhaba,", ...paragraphs, ...link].join("\n\n"),
  });
  await db
    .update(accounts)
    .set({ mailedAt: new Date(now), nextMailAt: new Date(now + quietFor) })
    .where(account);
}

/** One address that fails does not keep the others waiting. */
export async function sendWaitingMails(scope: Scope, mails: WaitingMail[]): Promise<void> {
  const failures: unknown[] = [];
  for (const mail of mails) await send(scope, mail).catch((error: unknown) => failures.push(error));
  if (failures.length > 0) throw failures[0];
}
