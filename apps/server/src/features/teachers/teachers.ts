import type { Page } from "@gunbegun/domain/api/fields";
import type { Teacher, TeacherProfile } from "@gunbegun/domain/api/teachers";
import { FEATURED_TEACHERS, tracksOf } from "@gunbegun/domain/community";
import type { Track } from "@gunbegun/domain/tracks";
import { and, desc, eq } from "drizzle-orm";

import { chooseTrack } from "../../access/permissions";
import { toPerson } from "../../access/person";
import { activeTeacher, notBlocked, onTracks } from "../../access/relations";
import { recountStaleScores } from "../../counts/teacher-scores";
import { teacherScores, users } from "../../db/schema";
import type { Call } from "../../scope";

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
  and(activeTeacher(), onTracks([track]), notBlocked(viewer.id, users.id));

export async function listFeaturedTeachers(call: Call, wanted?: Track): Promise<Page<Teacher>> {
  const track = chooseTrack(call, wanted);
  await recountStaleScores(call);
  // With its limit it stays a lookup for each score, so only the best scores are read.
  const teacher = call.db
    .select()
    .from(users)
    .where(and(eq(users.id, teacherScores.teacherId), availableTeacher(call, track)))
    .limit(1)
    .as("teacher");
  const rows = await call.db
    .select()
    .from(teacherScores)
    .crossJoinLateral(teacher)
    .where(eq(teacherScores.track, track))
    .orderBy(desc(teacherScores.score), teacher.seq)
    .limit(FEATURED_TEACHERS);
  return { items: rows.map((row) => toTeacher(row.teacher)), nextCursor: null };
}
