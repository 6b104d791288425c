import { ANSWERS_ON_HOME } from "@gunbegun/domain/community";
import type { Track } from "@gunbegun/domain/tracks";
import { and, desc, eq, lte, type SQL } from "drizzle-orm";

import { isVisible, type PostViewer, shownTo } from "../../access/posts";
import { activeTeacher } from "../../access/relations";
import type { Database } from "../../db/database";
import { posts } from "../../db/schema";
import { authors, type PostRow, selectPosts, toPost } from "../feed/post-view";

/** The latest answers to the day's question that the viewer may see: a teacher's, and anyone's. */
export function selectAnswers(
  reader: { db: Database; viewer: PostViewer },
  day: SQL,
  track: Track,
) {
  const answering = and(eq(posts.answerDay, day), eq(posts.track, track), isVisible);
  const latest = (condition: SQL | undefined, count: number) =>
    selectPosts(reader, and(answering, shownTo(reader.viewer), condition))
      .orderBy(desc(posts.seq))
      .limit(count);
  // The same for every viewer, so the walk past the students' answers is made once for a batch.
  const teachersLatest = reader.db
    .select({ seq: posts.seq })
    .from(posts)
    .innerJoin(authors, eq(authors.id, posts.authorId))
    .where(and(answering, activeTeacher(authors)))
    .orderBy(desc(posts.seq))
    .limit(1);
  return {
    teachers: latest(and(activeTeacher(authors), lte(posts.seq, teachersLatest)), 1),
    anyones: latest(undefined, ANSWERS_ON_HOME),
  };
}

/** A teacher's answer leads. */
export const toAnswers = (teachers: PostRow[], anyones: PostRow[]) =>
  [...teachers, ...anyones.filter(({ seq }) => seq !== teachers[0]?.seq)]
    .slice(0, ANSWERS_ON_HOME)
    .map(toPost);
