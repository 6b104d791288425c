import type { PendingTeacher } from "@gunbegun/domain/api/moderation";
import type { Teacher } from "@gunbegun/domain/api/teachers";
import type { TeacherStatus } from "@gunbegun/domain/community";
import { and, eq } from "drizzle-orm";

import { openScores } from "../../counts/teacher-scores";
import { accounts, activities, users } from "../../db/schema";
import { ApiError, found } from "../../http/api-error";
import { after, type Cursor, PAGE_AND_ONE, toPage } from "../../http/paging";
import { notify } from "../../notify/activity";
import type { Call, Scope } from "../../scope";
import { write } from "../../writes/transaction";
import { closeTeachersThreads } from "../chat/requests";
import { leaveCircle } from "../circle/check-ins";
import { toTeacher } from "../teachers/teachers";

import { announceDecisionOn } from "./announce";
import { aboutUser, actionsOn, markUndone, record, type Undoable } from "./record";

type User = typeof users.$inferSelect;

export async function listApplicants(
  { db }: Scope,
  { status = "pending", cursor }: { status?: TeacherStatus; cursor?: Cursor },
) {
  const rows = await db
    .select({ user: users, seq: users.seq, email: accounts.email })
    .from(users)
    .innerJoin(accounts, eq(accounts.id, users.id))
    .where(and(eq(users.teacherStatus, status), after(users.seq, cursor)))
    .orderBy(users.seq)
    .limit(PAGE_AND_ONE);
  return toPage(rows, ({ user, email }): PendingTeacher => ({
    ...toTeacher(user),
    email,
    application: user.application,
    createdAt: user.createdAt.toISOString(),
  }));
}

/** Changes a user who still has the status `from`, and gives them as they were. */
async function move({ db }: Scope, id: string, from: TeacherStatus, change: Partial<User>) {
  const user = await db
    .select()
    .from(users)
    .where(eq(users.id, id))
    .for("no key update")
    .then(found);
  if (user.teacherStatus !== from || user.role === "moderator")
    throw new ApiError("already_settled");
  await db.update(users).set(change).where(eq(users.id, id));
  return user;
}

export const approveTeacher = (call: Call, id: string, note: string): Promise<Teacher> =>
  write(call, async (call) => {
    const change = { teacherStatus: "approved" } as const;
    const user = await move(call, id, "pending", change);
    await openScores(call, id);
    await record(call, "approve", aboutUser(id, note));
    await notify(call, { userId: id, kind: "teacher_approved" });
    return toTeacher({ ...user, ...change });
  });

export const rejectTeacher = (call: Call, id: string, note: string): Promise<void> =>
  write(call, async (call) => {
    const { bio, application } = await move(call, id, "pending", {
      role: "student",
      teacherStatus: "none",
      acceptsContact: false,
      bio: "",
      application: "",
    });
    await record(call, "reject", aboutUser(id, note), { bio, application });
    await notify(call, { userId: id, kind: "teacher_rejected" });
  });

/** Undoes a rejection. */
export async function reconsider(call: Call, { subjectId: id, before }: Undoable): Promise<void> {
  await leaveCircle(call, id);
  await move(call, id, "none", { role: "teacher", teacherStatus: "pending", ...before });
  await markUndone(call, actionsOn(id, "reject"));
  await call.db
    .delete(activities)
    .where(and(eq(activities.userId, id), eq(activities.kind, "teacher_rejected")));
  await record(call, "reconsider", aboutUser(id));
}

/** Undoes an approval. */
export async function withdraw(call: Call, id: string, note: string): Promise<void> {
  await move(call, id, "approved", { teacherStatus: "pending", acceptsContact: false });
  await closeTeachersThreads(call, id);
  await markUndone(call, actionsOn(id, "approve"));
  await record(call, "withdraw", aboutUser(id, note));
  await notify(call, { userId: id, kind: "teacher_withdrawn" });
}

export async function withdrawApproval(call: Call, id: string, note: string): Promise<void> {
  await write(call, (call) => withdraw(call, id, note));
  await announceDecisionOn(call, id);
}
