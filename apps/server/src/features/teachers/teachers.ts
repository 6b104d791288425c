import type { Page } from "@gunbegun/domain/api/fields";
import type { Teacher, TeacherProfile } from "@gunbegun/domain/api/teachers";
import { FEATURED_TEACHERS, FEATURED_WINDOW, tracksOf } from "@gunbegun/domain/community";
import type { Track } from "@gunbegun/domain/tracks";
import { and, count, desc, eq, gt, ne, not, sql } from "drizzle-orm";

import { comments, likes, posts, users } from "../../db/schema";
import type { Call } from "../../scope";
import { chooseTrack } from "../auth/permissions";
import { isVisible } from "../feed/post-view";
import { toPerson } from "../people/person";
import { notBlocked, onTracks } from "../people/relations";

type UserRow = typeof users.$inferSelect;

export const toTeacherProfile = (user: UserRow): TeacherProfile => ({
  subjects: user.subjects,
  bio: user.bio,
  tracks: tracksOf(user),
  acceptsContact: user.acceptsContact,
});

export const toTeacher = (user: UserRow): Teacher => ({
  ...toPerson(user),
  ...toTeacherProfile(user),
});

/** The teachers whom the viewer can be shown, and can ask, on a track. */
export const availableTeacher = ({ viewer }: Call, track: Track) =>
  and(
    eq(users.teacherStatus, "approved"),
    eq(users.status, "active"),
    onTracks([track]),
    notBlocked(viewer.id, users.id),
  );

/** Likes and comments from other people on the teacher's visible posts in the track, of late. */
function recentResponses({ db, now }: Call, track: Track) {
  const since = new Date(now - FEATURED_WINDOW);
  const teachersPosts = and(eq(posts.authorId, users.id), eq(posts.track, track), isVisible);
  const liked = db
    .select({ count: count() })
    .from(posts)
    .innerJoin(likes, eq(likes.postId, posts.id))
    .where(and(teachersPosts, ne(likes.userId, users.id), gt(likes.createdAt, since)));
  const commented = db
    .select({ count: count() })
    .from(posts)
    .innerJoin(comments, and(eq(comments.postId, posts.id), not(comments.hidden)))
    .where(and(teachersPosts, ne(comments.authorId, users.id), gt(comments.createdAt, since)));
  return sql`${liked} + ${commented}`;
}

export async function listFeaturedTeachers(call: Call, wanted?: Track): Promise<Page<Teacher>> {
  const track = chooseTrack(call, wanted);
  const rows = await call.db
    .select()
    .from(users)
    .where(availableTeacher(call, track))
    .orderBy(desc(recentResponses(call, track)), users.seq)
    .limit(FEATURED_TEACHERS);
  return { items: rows.map(toTeacher), nextCursor: null };
}
