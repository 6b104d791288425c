import { FRIENDSHIP_STATES } from "@gunbegun/domain/api/people";
import { CHEER_KINDS } from "@gunbegun/domain/community";
import { TRACKS } from "@gunbegun/domain/tracks";
import { sql } from "drizzle-orm";
import { date, index, pgTable, primaryKey, text, uniqueIndex } from "drizzle-orm/pg-core";

import { userRef } from "./accounts";
import { counter, flag, id, instant, seq } from "./columns";

export const friendships = pgTable(
  "friendships",
  {
    id: id(),
    seq: seq(),
    fromId: userRef(),
    toId: userRef(),
    state: text({ enum: FRIENDSHIP_STATES }).notNull(),
    createdAt: instant().notNull(),
    answeredAt: instant(),
  },
  (t) => [
    uniqueIndex("friendships_pair").on(
      sql`least(${t.fromId}, ${t.toId})`,
      sql`greatest(${t.fromId}, ${t.toId})`,
    ),
    index("friendships_from").on(t.fromId, t.toId),
    index("friendships_to").on(t.toId),
  ],
);

export const blocks = pgTable(
  "blocks",
  { blockerId: userRef(), blockedId: userRef(), seq: seq() },
  (t) => [
    primaryKey({ columns: [t.blockerId, t.blockedId] }),
    index("blocks_blocked").on(t.blockedId),
  ],
);

export const checkIns = pgTable(
  "check_ins",
  {
    userId: userRef(),
    day: date().notNull(),
    track: text({ enum: TRACKS }).notNull(),
    tookStep: flag(),
  },
  (t) => [primaryKey({ columns: [t.userId, t.day] }), index("check_ins_day").on(t.day)],
);

/** Who sits at a track's table. A row goes when it ends, and no backup holds one. */
export const seats = pgTable(
  "seats",
  {
    userId: userRef().primaryKey(),
    track: text({ enum: TRACKS }).notNull(),
    endsAt: instant().notNull(),
  },
  (t) => [index("seats_taken").on(t.track, t.endsAt)],
);

/** The day's check-ins, steps and visible answers on a track, which every Home shows. */
export const circleTotals = pgTable(
  "circle_totals",
  {
    day: date().notNull(),
    track: text({ enum: TRACKS }).notNull(),
    checkIns: counter(),
    steps: counter(),
    answers: counter(),
  },
  (t) => [primaryKey({ columns: [t.day, t.track] })],
);

export const cheers = pgTable(
  "cheers",
  {
    id: id(),
    seq: seq(),
    fromId: userRef(),
    toId: userRef(),
    kind: text({ enum: CHEER_KINDS }).notNull(),
    day: date().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [
    uniqueIndex("cheers_once_a_day").on(t.toId, t.day, t.fromId),
    index("cheers_from").on(t.fromId, t.day),
  ],
);
