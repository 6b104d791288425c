import { HOUR, MINUTE } from "@gunbegun/domain/days";
import { and, eq, exists, gt, lt, lte, notExists, or, type SQL, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import { accounts, placeInQueue, reports, users } from "../../db/schema";
import { lastMailed, mayBeMailed, sendWaitingMails, type WaitingMail } from "../../notify/mail";
import type { Scope } from "../../scope";

import { countWaiting, waitsFor } from "./queue";

const GATHERED_FOR = HOUR;
/** So that a flood of worried readers is not a flood of mail. */
const BETWEEN_URGENT_MAILS = MINUTE;

const ahead = alias(reports, "ahead");
const applicants = alias(users, "applicants");

/** A target has entered the queue, or moved to its top, since the moderator's last mail. */
function hasNewTarget({ db }: Scope, condition?: SQL) {
  const reportAhead = db
    .select({ id: ahead.id })
    .from(ahead)
    .where(
      and(
        eq(ahead.targetId, reports.targetId),
        sql`${ahead.state} = 'open'`,
        lt(placeInQueue(ahead), placeInQueue(reports)),
      ),
    );
  const news = and(waitsFor(users.id), gt(reports.createdAt, lastMailed), condition);
  return exists(
    db
      .select({ id: reports.id })
      .from(reports)
      .where(and(news, notExists(reportAhead))),
  );
}

const hasNewApplicant = ({ db }: Scope) =>
  exists(
    db
      .select({ id: applicants.id })
      .from(applicants)
      .where(and(eq(applicants.teacherStatus, "pending"), gt(applicants.createdAt, lastMailed))),
  );

async function mailFor(scope: Scope, to: WaitingMail["to"], urgent: boolean): Promise<WaitingMail> {
  const { reports, needsSupport, teachers } = await countWaiting(scope, to.id);
  const counts = [
    ["Desteğe ihtiyacı olabilecekler", needsSupport],
    ["Diğer şikâyetler", reports - needsSupport],
    ["Öğretmen başvuruları", teachers],
  ] as const;
  return {
    to,
    subject: urgent ? "birinin desteğe ihtiyacı olabilir" : "moderasyonda bekleyenler var",
    paragraphs: [
      "Moderasyonda seni bekleyenler:",
      counts.flatMap(([label, count]) => (count > 0 ? `${label}: ${count}` : [])).join("\n"),
      "Uygulamada Topluluk sekmesinden açabilirsin.",
    ],
    quietFor: urgent ? BETWEEN_URGENT_MAILS : 0,
  };
}

/** Tells each moderator at once of someone who may need support, and hourly of the rest. */
export async function mailModerators(scope: Scope): Promise<void> {
  const urgent = hasNewTarget(scope, eq(reports.needsSupport, true));
  const gathered = and(
    lte(lastMailed, new Date(scope.now - GATHERED_FOR).toISOString()),
    or(hasNewTarget(scope), hasNewApplicant(scope)),
  );
  const due = await scope.db
    .select({ to: accounts, urgent: urgent.mapWith(Boolean) })
    .from(users)
    .innerJoin(accounts, eq(accounts.id, users.id))
    .where(
      and(
        eq(users.role, "moderator"),
        eq(users.status, "active"),
        mayBeMailed(scope),
        or(urgent, gathered),
      ),
    );
  await sendWaitingMails(
    scope,
    await Promise.all(due.map(({ to, urgent }) => mailFor(scope, to, urgent))),
  );
}
