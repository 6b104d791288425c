import { CONTACT_STATES } from "@gunbegun/domain/api/chat";
import { TRACKS } from "@gunbegun/domain/tracks";
import { sql } from "drizzle-orm";
import { index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { userRef } from "./accounts";
import { CASCADE, counter, flag, id, instant, seq } from "./columns";

export const contactRequests = pgTable(
  "contact_requests",
  {
    id: id(),
    /** Drawn again with each message, which moves the thread to the top of the inbox. */
    seq: seq(),
    studentId: userRef(),
    teacherId: userRef(),
    /** The student's track at the time, whose community switch governs the thread. */
    track: text({ enum: TRACKS }).notNull(),
    note: text().notNull(),
    /** `lapsed` is never stored: it follows from the age of a pending request. */
    state: text({ enum: CONTACT_STATES }).notNull(),
    lastMessageSeq: counter(),
    studentReadSeq: counter(),
    teacherReadSeq: counter(),
    createdAt: instant().notNull(),
    declinedAt: instant(),
  },
  (t) => [
    index("contact_requests_student").on(t.studentId),
    index("contact_requests_teacher").on(t.teacherId),
    index("contact_requests_waiting")
      .on(t.createdAt)
      .where(sql`${t.state} = 'pending'`),
  ],
);

export const messages = pgTable(
  "messages",
  {
    id: id(),
    requestId: uuid()
      .notNull()
      .references(() => contactRequests.id, CASCADE),
    seq: integer().notNull(),
    senderId: userRef(),
    clientId: text().notNull(),
    text: text().notNull(),
    hidden: flag(),
    createdAt: instant().notNull(),
  },
  (t) => [
    uniqueIndex("messages_order").on(t.requestId, t.seq),
    uniqueIndex("messages_once").on(t.senderId, t.requestId, t.clientId),
    index("messages_newest").on(t.createdAt),
  ],
);
