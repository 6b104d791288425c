import { type Day, dayAt } from "@gunbegun/domain/days";
import type { Track } from "@gunbegun/domain/tracks";
import { and, eq, type SQL, sql } from "drizzle-orm";

import { isVisible } from "../access/posts";
import { blockedIds, type Reader } from "../access/relations";
import { placeholders, prepared } from "../db/prepared";
import { checkIns, circleTotals, posts } from "../db/schema";
import type { Scope } from "../scope";

type Circle = { day: Day; track: Track };

type Changes = Partial<Record<"checkIns" | "steps" | "answers", number>>;

const add = prepared("add_to_totals", (db) =>
  db
    .insert(circleTotals)
    .values(placeholders("day", "track", "checkIns", "steps", "answers"))
    .onConflictDoUpdate({
      target: [circleTotals.day, circleTotals.track],
      set: {
        checkIns: sql`${circleTotals.checkIns} + excluded.check_ins`,
        steps: sql`${circleTotals.steps} + excluded.steps`,
        answers: sql`${circleTotals.answers} + excluded.answers`,
      },
    }),
);

export async function addToTotals({ db }: Scope, { day, track }: Circle, changes: Changes) {
  await add(db, { day, track, checkIns: 0, steps: 0, answers: 0, ...changes });
}

/** Counts a post in or out, if it is a visible answer. The totals of past days are not kept. */
export async function countAnswer(
  scope: Scope,
  { answerDay: day, track, visibility }: typeof posts.$inferSelect,
  change: 1 | -1,
): Promise<void> {
  if (day === null || day < dayAt(scope.now) || visibility !== "visible") return;
  await addToTotals(scope, { day, track }, { answers: change });
}

/** With whether the viewer is in, and how many of the answers a block keeps from them. */
export function selectTotals({ db, viewer }: Reader, day: SQL, track: Track) {
  const ownCheckIn = and(
    eq(checkIns.userId, viewer.id),
    eq(checkIns.day, day),
    eq(checkIns.track, track),
  );
  const blockedAnswers = and(
    sql`${posts.authorId} = any(array${blockedIds(viewer.id)})`,
    eq(posts.answerDay, day),
    eq(posts.track, track),
    isVisible,
  );
  return db
    .select({
      totals: circleTotals,
      own: checkIns.userId,
      tookStep: checkIns.tookStep,
      blocked: db.$count(posts, blockedAnswers),
    })
    .from(circleTotals)
    .leftJoin(checkIns, ownCheckIn)
    .where(and(eq(circleTotals.day, day), eq(circleTotals.track, track)));
}
