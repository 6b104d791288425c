import { ROLES, TEACHER_STATUSES, USER_STATUSES } from "@gunbegun/domain/community";
import { BADGES } from "@gunbegun/domain/people/points";
import { TRACKS } from "@gunbegun/domain/tracks";
import { sql } from "drizzle-orm";
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { CASCADE, counter, flag, id, instant, seq, SET_NULL } from "./columns";

/** The sign-in record. It has a row in `users` once onboarding is done. */
export const accounts = pgTable(
  "accounts",
  {
    id: id(),
    email: text().notNull().unique(),
    /** Where the address's mail arrives. A `+tag` makes no new mailbox, nor do dots at Gmail. */
    mailbox: text().notNull().generatedAlwaysAs(sql`case
      when split_part(email, '@', 2) in ('gmail.com', 'googlemail.com')
      then replace(regexp_replace(email, '[+@].*', ''), '.', '') || '@gmail.com'
      else regexp_replace(email, '[+][^@]*', '') end`),
    deleting: flag(),
    /** When a moderator or a teacher was last told by mail that something waits. */
    mailedAt: instant(),
    nextMailAt: instant(),
  },
  (t) => [
    index("accounts_mailbox").on(t.mailbox),
    index("accounts_deleting")
      .on(t.id)
      .where(sql`${t.deleting}`),
  ],
);

export const users = pgTable(
  "users",
  {
    id: uuid()
      .primaryKey()
      .references(() => accounts.id, CASCADE),
    seq: seq(),
    displayName: text().notNull(),
    role: text({ enum: ROLES }).notNull(),
    track: text({ enum: TRACKS }).notNull(),
    /** `null` follows the track's official date. */
    ownExamDate: date(),
    /** The date is a guess at next year's, which gives way to the official one when that comes. */
    examDateIsGuess: flag(),
    teacherStatus: text({ enum: TEACHER_STATUSES }).notNull(),
    teacherTracks: text({ enum: TRACKS }).array().notNull().default([]),
    subjects: text().array().notNull().default([]),
    bio: text().notNull().default(""),
    acceptsContact: flag(),
    /** A teacher's school and a way to reach them. Only moderators read it. */
    application: text().notNull().default(""),
    wantsMail: boolean().notNull().default(true),
    points: counter(),
    /** The highest rank ever reached, so that each is announced once. */
    topBadge: text({ enum: BADGES }).notNull().default("rookie"),
    seenBadge: text({ enum: BADGES }).notNull().default("rookie"),
    status: text({ enum: USER_STATUSES }).notNull().default("active"),
    friendCode: text().notNull().unique("users_friend_code_unique"),
    isSample: flag(),
    createdAt: instant().notNull(),
  },
  (t) => [
    index("users_moderators")
      .on(t.id)
      .where(sql`${t.role} = 'moderator'`),
    index("users_teachers")
      .on(t.teacherStatus, t.seq)
      .where(sql`${t.teacherStatus} <> 'none'`),
  ],
);

export const userRef = () =>
  uuid()
    .notNull()
    .references(() => users.id, CASCADE);

export const signInCodes = pgTable(
  "sign_in_codes",
  {
    addressHash: text().primaryKey(),
    codeHash: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (t) => [index("sign_in_codes_expiry").on(t.expiresAt)],
);

/** One sign-in on one device, with its family of tokens. */
export const sessions = pgTable(
  "sessions",
  {
    id: id(),
    /** `null` once the account is gone, which is how its tokens still get `account_deleted`. */
    accountId: uuid().references(() => accounts.id, SET_NULL),
    expiresAt: instant().notNull(),
  },
  (t) => [index("sessions_account").on(t.accountId), index("sessions_expiry").on(t.expiresAt)],
);

const sessionRef = () =>
  uuid()
    .notNull()
    .references(() => sessions.id, CASCADE);

export const accessTokens = pgTable(
  "access_tokens",
  { sessionId: sessionRef(), hash: text().notNull(), expiresAt: instant().notNull() },
  (t) => [
    primaryKey({ columns: [t.sessionId, t.hash] }),
    index("access_tokens_expiry").on(t.expiresAt),
  ],
);

/** Only the tokens that are still good: the one used last, and those it was exchanged for. */
export const refreshTokens = pgTable(
  "refresh_tokens",
  { sessionId: sessionRef(), hash: text().notNull(), used: flag() },
  (t) => [primaryKey({ columns: [t.sessionId, t.hash] })],
);

export const rateLimits = pgTable(
  "rate_limits",
  {
    /** A user's or a session's id, or the hash of an e-mail or IP address. */
    subject: text().notNull(),
    name: text().notNull(),
    count: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.subject, t.name] }),
    index("rate_limits_expiry").on(t.expiresAt),
  ],
);

export const idempotencyKeys = pgTable(
  "idempotency_keys",
  {
    userId: userRef(),
    keyHash: text().notNull(),
    requestHash: text().notNull(),
    /** The id rather than the reply, which could keep a deleted user's name or text. */
    createdId: uuid().notNull(),
    expiresAt: instant().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.userId, t.keyHash] }),
    index("idempotency_keys_expiry").on(t.expiresAt),
  ],
);

/** Random keys that the server makes on first use. They travel with the database and its backups. */
export const serverKeys = pgTable("server_keys", {
  name: text().primaryKey(),
  key: text().notNull(),
});

/** A keyed hash of each deleted account's id, so that a phone can ask about the id that it holds. */
export const deletedIds = pgTable("deleted_ids", { hash: text().primaryKey() });

/** What the deletion page answered, by a keyed hash of the address and its code. */
export const deletionReceipts = pgTable(
  "deletion_receipts",
  { hash: text().primaryKey(), hadAccount: flag(), expiresAt: instant().notNull() },
  (t) => [index("deletion_receipts_expiry").on(t.expiresAt)],
);
