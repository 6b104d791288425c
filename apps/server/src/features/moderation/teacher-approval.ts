import type { PendingTeacher } from "@gunbegun/domain/api/moderation";
import type { Teacher } from "@gunbegun/domain/api/teachers";
import { and, eq } from "drizzle-orm";

import { openScores } from "../../counts/teacher-scores";
import { users } from "../../db/schema";
import { ApiError, found } from "../../http/api-error";
import { after, type Cursor, PAGE_AND_ONE, toPage } from "../../http/paging";
import { notify } from "../../notify/activity";
import type { Call, Scope } from "../../scope";
import { write } from "../../writes/transaction";
import { toTeacher } from "../teachers/teachers";

import { record } from "./record";

const isPending = eq(users.teacherStatus, "pending");

const OUTCOMES = {
  approve: { notice: "teacher_approved", change: { teacherStatus: "approved" } },
  reject: {
    notice: "teacher_rejected",
    change: { role: "student", teacherStatus: "none", acceptsContact: false, bio: "" },
  },
} as const;

export async function listPendingTeachers({ db }: Scope, cursor: Cursor) {
  const rows = await db
    .select()
    .from(users)
    .where(and(isPending, after(users.seq, cursor)))
    .orderBy(users.seq)
    .limit(PAGE_AND_ONE);
  return toPage(rows, (user): PendingTeacher => ({
    ...toTeacher(user),
    createdAt: user.createdAt.toISOString(),
  }));
}

const decide = (call: Call, id: string, verdict: keyof typeof OUTCOMES, note: string) =>
  write(call, async (call) => {
    const { db } = call;
    const { notice, change } = OUTCOMES[verdict];
    await db.select({ id: users.id }).from(users).where(eq(users.id, id)).then(found);
    const [user] = await db
      .update(users)
      .set(change)
      .where(and(eq(users.id, id), isPending))
      .returning();
    if (!user) throw new ApiError("already_settled");
    if (verdict === "approve") await openScores(call, id);
    await record(call, verdict, { subjectId: id, targetType: "user", targetId: id, text: note });
    await notify(call, { userId: id, kind: notice });
    return user;
  });

export const approveTeacher = async (call: Call, id: string, note: string): Promise<Teacher> =>
  toTeacher(await decide(call, id, "approve", note));

export async function rejectTeacher(call: Call, id: string, note: string): Promise<void> {
  await decide(call, id, "reject", note);
}
