import type { Page } from "@gunbegun/domain/api/fields";
import type { Teacher, TeacherProfile } from "@gunbegun/domain/api/teachers";
import { FEATURED_TEACHERS, tracksOf } from "@gunbegun/domain/community";
import type { Track } from "@gunbegun/domain/tracks";
import { and, desc, eq } from "drizzle-orm";

import { teacherScores, users } from "../../db/schema";
import type { Call } from "../../scope";
import { chooseTrack } from "../auth/permissions";
import { toPerson } from "../people/person";
import { notBlocked, onTracks } from "../people/relations";

import { recountStaleScores } from "./scores";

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

export async function listFeaturedTeachers(call: Call, wanted?: Track): Promise<Page<Teacher>> {
  const track = chooseTrack(call, wanted);
  await recountStaleScores(call);
  const rows = await call.db
    .select({ user: users })
    .from(teacherScores)
    .innerJoin(users, eq(users.id, teacherScores.teacherId))
    .where(and(eq(teacherScores.track, track), availableTeacher(call, track)))
    .orderBy(desc(teacherScores.score), users.seq)
    .limit(FEATURED_TEACHERS);
  return { items: rows.map(({ user }) => toTeacher(user)), nextCursor: null };
}
