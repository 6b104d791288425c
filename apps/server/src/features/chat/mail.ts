import { openTracksOf } from "@gunbegun/domain/community";
import { DAY, MINUTE } from "@gunbegun/domain/days";
import { TRACKS } from "@gunbegun/domain/tracks";
import { and, between, eq, gt, inArray } from "drizzle-orm";

import { activeTeacher } from "../../access/relations";
import { accounts, contactRequests, messages, users } from "../../db/schema";
import { lastMailed, mayBeMailed, sendWaitingMails } from "../../notify/mail";
import type { Scope } from "../../scope";

import { isPending, unreadBy } from "./thread";

/** A teacher who is in the conversation reads a message sooner than this, and needs no mail. */
const MESSAGE_PATIENCE = 10 * MINUTE;
/** A mail is due within a day, so older messages need not be looked through every minute. */
const STALE_AFTER = 3 * DAY;

const MAIL = {
  subject: "bir öğrenci yanıtını bekliyor",
  paragraphs: [
    "Gelen kutunda yanıt bekleyen bir istek ya da mesaj var. Uygulamada Topluluk sekmesinden açabilirsin.",
    "Bu e-postayı günde en fazla bir kez göndeririz. Öğretmen profilinden kapatabilirsin.",
  ],
  quietFor: DAY,
};

/** Tells each teacher of a request or a message that waits and that no mail has told of yet. */
export async function mailTeachers(scope: Scope): Promise<void> {
  const { db, now, settings } = scope;
  const { teacherId, track } = contactRequests;
  const requests = db
    .select({ teacherId, track, since: contactRequests.createdAt })
    .from(contactRequests)
    .where(isPending(scope));
  const unread = db
    .select({ teacherId, track, since: messages.createdAt })
    .from(messages)
    .innerJoin(contactRequests, and(unreadBy(teacherId), eq(contactRequests.state, "accepted")))
    .where(
      between(messages.createdAt, new Date(now - STALE_AFTER), new Date(now - MESSAGE_PATIENCE)),
    );
  const waiting = requests.unionAll(unread).as("waiting");
  const due = await db
    .selectDistinctOn([accounts.id], { to: accounts })
    .from(waiting)
    .innerJoin(users, eq(users.id, waiting.teacherId))
    .innerJoin(accounts, eq(accounts.id, users.id))
    .where(
      and(
        inArray(waiting.track, openTracksOf(TRACKS, settings.community)),
        gt(waiting.since, lastMailed),
        activeTeacher(),
        eq(users.wantsMail, true),
        mayBeMailed(scope),
      ),
    );
  await sendWaitingMails(
    scope,
    due.map(({ to }) => ({ to, ...MAIL })),
  );
}
