import { openTracksOf } from "@gunbegun/domain/community";
import { DAY, MINUTE } from "@gunbegun/domain/days";
import { TRACKS } from "@gunbegun/domain/tracks";
import { and, eq, exists, gt, inArray, lte, or } from "drizzle-orm";

import { activeTeacher } from "../../access/relations";
import { accounts, contactRequests, messages, users } from "../../db/schema";
import { lastMailed, mayBeMailed, sendWaitingMails } from "../../notify/mail";
import type { Scope } from "../../scope";

import { isPending, unreadBy } from "./thread";

/** A teacher who is in the conversation reads a message sooner than this, and needs no mail. */
const MESSAGE_PATIENCE = 10 * MINUTE;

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
  const newRequest = and(isPending(scope), gt(contactRequests.createdAt, lastMailed));
  const newMessage = db
    .select({ id: messages.id })
    .from(messages)
    .where(
      and(
        unreadBy(users.id),
        gt(messages.createdAt, lastMailed),
        lte(messages.createdAt, new Date(now - MESSAGE_PATIENCE)),
      ),
    );
  const waiting = db
    .select({ id: contactRequests.id })
    .from(contactRequests)
    .where(
      and(
        eq(contactRequests.teacherId, users.id),
        inArray(contactRequests.track, openTracksOf(TRACKS, settings.community)),
        or(newRequest, and(eq(contactRequests.state, "accepted"), exists(newMessage))),
      ),
    );
  const due = await db
    .select({ to: accounts })
    .from(users)
    .innerJoin(accounts, eq(accounts.id, users.id))
    .where(and(activeTeacher(), eq(users.wantsMail, true), mayBeMailed(scope), exists(waiting)));
  await sendWaitingMails(
    scope,
    due.map(({ to }) => ({ to, ...MAIL })),
  );
}
