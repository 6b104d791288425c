import { FEATURED_WINDOW } from "@gunbegun/domain/community";
import { TRACKS } from "@gunbegun/domain/tracks";
import { and, count, eq, gt, lte, min, ne, not, or, type SQL } from "drizzle-orm";

import { isVisible } from "../access/posts";
import { comments, likes, posts, teacherScores } from "../db/schema";
import { found } from "../http/api-error";
import type { Scope } from "../scope";
import { transact } from "../writes/transaction";

// Counting every teacher's responses for each reader would grow with the community. So a score is
// kept until one of the teacher's posts changes, or its oldest response leaves the window.

type Score = typeof teacherScores.$inferSelect;

/** Stale by the clock of every process. */
const LONG_AGO = new Date(0);

export async function openScores({ db }: Scope, teacherId: string): Promise<void> {
  const scores = TRACKS.map((track) => ({ teacherId, track, staleAt: LONG_AGO }));
  await db.insert(teacherScores).values(scores).onConflictDoNothing();
}

/** Call it in the transaction that changes these posts. It does nothing for a student's. */
export async function outdateScores(
  { db }: Scope,
  changed: Pick<typeof posts.$inferSelect, "authorId" | "track">[],
) {
  if (changed.length === 0) return;
  const scores = changed.map(({ authorId, track }) => scoreOf({ teacherId: authorId, track }));
  await db
    .update(teacherScores)
    .set({ staleAt: LONG_AGO })
    .where(or(...scores));
}

export async function recountStaleScores(scope: Scope): Promise<void> {
  const isStale = lte(teacherScores.staleAt, new Date(scope.now));
  for (const score of await scope.db.select().from(teacherScores).where(isStale)) {
    await transact(scope, (scope) => recount(scope, and(scoreOf(score), isStale)));
  }
}

const scoreOf = ({ teacherId, track }: Pick<Score, "teacherId" | "track">) =>
  and(eq(teacherScores.teacherId, teacherId), eq(teacherScores.track, track));

/** Locks before it counts, so that a change is either counted or marks the score after this. */
async function recount(scope: Scope, which: SQL | undefined): Promise<void> {
  const { db } = scope;
  const [stale] = await db.select().from(teacherScores).where(which).for("no key update");
  if (!stale) return;
  const { score, oldest } = await countResponses(scope, stale);
  const staleAt = oldest && new Date(oldest.getTime() + FEATURED_WINDOW);
  await db.update(teacherScores).set({ score, staleAt }).where(scoreOf(stale));
}

/** Likes and comments from other people on the teacher's visible posts in the track, of late. */
function countResponses({ db, now }: Scope, { teacherId, track }: Score) {
  const since = new Date(now - FEATURED_WINDOW);
  const teachersPosts = and(eq(posts.authorId, teacherId), eq(posts.track, track), isVisible);
  const liked = db
    .select({ createdAt: likes.createdAt })
    .from(posts)
    .innerJoin(likes, eq(likes.postId, posts.id))
    .where(and(teachersPosts, ne(likes.userId, teacherId), gt(likes.createdAt, since)));
  const commented = db
    .select({ createdAt: comments.createdAt })
    .from(posts)
    .innerJoin(comments, and(eq(comments.postId, posts.id), not(comments.hidden)))
    .where(and(teachersPosts, ne(comments.authorId, teacherId), gt(comments.createdAt, since)));
  const responses = liked.unionAll(commented).as("responses");
  return db
    .select({ score: count(), oldest: min(responses.createdAt) })
    .from(responses)
    .then(found);
}
