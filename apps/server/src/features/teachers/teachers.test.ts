import { deleteMe, getMe, updateMe } from "@gunbegun/domain/api/account/profile";
import { getUnread, listActivity } from "@gunbegun/domain/api/activity";
import * as chat from "@gunbegun/domain/api/chat";
import { deleteComment, deletePost, likePost, unlikePost } from "@gunbegun/domain/api/feed";
import {
  approveTeacher,
  dismissReport,
  hideReported,
  listModerationActions,
  listPendingTeachers,
  rejectTeacher,
} from "@gunbegun/domain/api/moderation";
import { getPerson } from "@gunbegun/domain/api/people";
import { listTeachers } from "@gunbegun/domain/api/teachers";
import { DAY } from "@gunbegun/domain/days";
import { describe, expect, test } from "vitest";

import { on, tally, times } from "../../../test/client";
import { onEachDatabase, SELF_HARM } from "../../../test/world";

const featured = async (user) => (await user.call(listTeachers)).items.map(({ id }) => id);
const ask = (student, { id }) =>
  student.outcome(chat.sendContactRequest, { body: { teacherId: id, note: "Hocam?" } });

onEachDatabase(() => {
  describe("approval", () => {
    test("a pending teacher has no mark and cannot be asked until a moderator approves", async ({
      world,
    }) => {
      const [student, moderator] = [await world.join(), await world.moderator()];
      const teacher = await world.join({ role: "teacher" });
      await teacher.call(updateMe, { body: { acceptsContact: true } });
      expect(await student.call(getPerson, on(teacher))).toMatchObject({
        isTeacher: false,
        teacher: null,
      });
      expect([await featured(student), await ask(student, teacher)]).toEqual([[], "not_found"]);
      expect((await moderator.call(listPendingTeachers)).items).toMatchObject([{ id: teacher.id }]);

      const approve = (note) =>
        moderator.outcome(approveTeacher, { ...on(teacher), body: { note } });
      expect([await approve(" "), await approve("Okulu arandı."), await approve("Yine")]).toEqual([
        "text_empty",
        "ok",
        "already_settled",
      ]);
      expect([await featured(student), await ask(student, teacher)]).toEqual([[teacher.id], "ok"]);
      expect((await moderator.call(listModerationActions)).items).toMatchObject([
        { kind: "approve", text: "Okulu arandı." },
      ]);
    });

    test("a rejected teacher is told, and goes on as a student", async ({ world }) => {
      const teacher = await world.join({ role: "teacher" });
      await (
        await world.moderator()
      ).call(rejectTeacher, { ...on(teacher), body: { note: "Belge yok." } });
      expect(await teacher.call(getMe)).toMatchObject({ role: "student", teacherStatus: "none" });
      expect((await teacher.call(listActivity)).items).toMatchObject([
        { kind: "teacher_rejected" },
      ]);
    });
  });

  describe("featured", () => {
    test("ranks by others' likes and comments on visible posts of the last 30 days", async ({
      world,
    }) => {
      const [old, vain, hidden, helpful] = [
        await world.teacher(),
        await world.teacher(),
        await world.teacher(),
        await world.teacher(),
      ];
      const student = await world.join();
      const respond = async (user, post) => {
        await user.call(likePost, on(post));
        await world.comment(user, post);
        return post;
      };
      await respond(student, await world.post(old));
      world.now += 30 * DAY;
      await respond(vain, await world.post(vain));
      const report = await world.report(
        student,
        "post",
        await respond(student, await world.post(hidden)),
      );
      await world.comment(student, await world.post(helpful));
      expect(await featured(student)).toEqual([hidden.id, helpful.id, old.id, vain.id]);
      await (await world.moderator()).call(hideReported, on(report));
      expect((await featured(student))[0]).toBe(helpful.id);
    });

    test("the order follows each change, and the passing of time, at once", async ({ world }) => {
      const [senior, junior] = [await world.teacher(), await world.teacher()];
      const [reader, ...students] = await world.crowd(4);
      const [student] = students;
      const post = await world.post(junior);
      const moderator = await world.moderator();
      const leaders = [];
      const after = async (change) => {
        const made = await change;
        leaders.push((await featured(reader))[0]);
        return made;
      };
      await after(student.call(likePost, on(post)));
      await after(student.call(unlikePost, on(post)));
      const comment = await after(world.comment(student, post));
      await after(student.call(deleteComment, on(comment)));
      await after(students[1].call(likePost, on(post)));
      const [report] = await after(
        Promise.all(students.map((one) => world.report(one, "post", post))),
      );
      await after(moderator.call(dismissReport, on(report)));
      await after(students[1].call(deleteMe));
      await after(student.call(likePost, on(post)));
      await after((world.now += 30 * DAY));
      await after(world.comment(student, post));
      await after(junior.call(deletePost, on(post)));
      expect(leaders).toEqual(times(6, () => [junior.id, senior.id]).flat());
    });

    test("no like is missed when the order is read while they come in", async ({ world }) => {
      const [senior, junior] = [await world.teacher(), await world.teacher()];
      const [seniors, juniors] = [await world.post(senior), await world.post(junior)];
      const students = await world.crowd(10);
      for (const student of students.slice(1)) await student.call(likePost, on(seniors));
      await Promise.all(
        students.flatMap((one) => [one.call(likePost, on(juniors)), featured(one)]),
      );
      expect(await featured(students[0])).toEqual([junior.id, senior.id]);
    });

    test("shows ten of the track, and none who is suspended", async ({ world }) => {
      const [suspended, lgs] = [await world.teacher(), await world.teacher("LGS")];
      await Promise.all(times(11, () => world.teacher()));
      await world.suspend(suspended);
      const shown = await featured(await world.join());
      expect(shown).toHaveLength(10);
      expect(shown.filter((id) => id === suspended.id || id === lgs.id)).toEqual([]);
    });
  });

  describe("contact requests", () => {
    test("three can be pending, also when six are sent at one instant", async ({ world }) => {
      const student = await world.join();
      const teachers = await Promise.all(times(6, () => world.teacher()));
      expect(await tally(teachers.map((teacher) => ask(student, teacher)))).toEqual({
        ok: 3,
        contact_limit: 3,
      });
      const { items } = await student.call(chat.listContactRequests);
      expect(items).toHaveLength(3);
      expect((await student.call(chat.closeContactRequest, on(items[0]))).state).toBe("cancelled");
      expect(await ask(student, { id: items[0].teacherId })).toBe("ok");
    });

    test("only a student asks, once, and only a teacher who wants it", async ({ world }) => {
      const [student, teacher, closed] = [
        await world.join(),
        await world.teacher(),
        await world.teacher(),
      ];
      await closed.call(updateMe, { body: { acceptsContact: false } });
      expect(await ask(student, closed)).toBe("contact_not_accepted");
      expect(await ask(closed, teacher)).toBe("forbidden");
      expect(await ask(teacher, student)).toBe("forbidden");
      const request = await world.ask(student, teacher, SELF_HARM);
      expect(request.needsSupport).toBe(true);
      expect(await teacher.call(chat.getContactRequest, on(request))).not.toHaveProperty(
        "needsSupport",
      );
      expect(await ask(student, teacher)).toBe("contact_exists");
      expect((await student.call(getPerson, on(teacher))).contactRequestId).toBe(request.id);
      expect(await student.outcome(chat.acceptContactRequest, on(request))).toBe("forbidden");
    });

    test("a request lapses after 14 days", async ({ world }) => {
      const [student, teacher] = [await world.join(), await world.teacher()];
      const request = await world.ask(student, teacher);
      expect((await teacher.call(getUnread)).contactRequests).toBe(1);
      world.now += 14 * DAY;
      expect((await teacher.call(getUnread)).contactRequests).toBe(0);
      expect((await student.call(chat.getContactRequest, on(request))).state).toBe("lapsed");
      expect(await teacher.outcome(chat.acceptContactRequest, on(request))).toBe("already_settled");
      expect(await ask(student, teacher)).toBe("ok");
    });

    test("asking again and again after cancelling meets a limit", async ({ world }) => {
      const [student, teacher] = [await world.join(), await world.teacher()];
      for (let count = 0; count < 10; count++)
        await student.call(chat.closeContactRequest, on(await world.ask(student, teacher)));
      expect(await ask(student, teacher)).toBe("contact_request_limit");
    });
  });
});
