import { updateMe } from "@gunbegun/domain/api/account/profile";
import * as api from "@gunbegun/domain/api/chat";
import { getPerson } from "@gunbegun/domain/api/people";
import { updateTeacherSettings } from "@gunbegun/domain/api/teachers";
import { PAGE_SIZE } from "@gunbegun/domain/community";
import { DAY, HOUR, MINUTE, SECOND } from "@gunbegun/domain/days";
import { expect, test } from "vitest";

import { on } from "../../../test/client";
import { connect } from "../../../test/socket";
import { onEachDatabase } from "../../../test/world";
import { makeModerator } from "../moderation/make-moderator";

import { mailTeachers } from "./mail";

async function mailsAfter(world, time) {
  world.now += time;
  await Promise.all([mailTeachers(world.app.scope()), mailTeachers(world.app.scope())]);
  world.now += SECOND;
  return world.mails.splice(0);
}

onEachDatabase(() => {
  test("requests that wait lead a teacher's inbox, through its pages", async ({ world }) => {
    const [early, ...students] = await world.crowd(PAGE_SIZE + 1);
    const teacher = await world.teacher();
    const ids = [(await world.ask(early, teacher)).id];
    for (const student of students) ids.splice(1, 0, (await world.openThread(student, teacher)).id);
    const first = await teacher.call(api.listContactRequests);
    const second = await teacher.call(api.listContactRequests, {
      query: { cursor: first.nextCursor },
    });
    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
  });

  test("a teacher who is made a moderator leaves no thread open", async ({ world }) => {
    const [[one, other], teacher] = [await world.crowd(2), await world.teacher()];
    await world.openThread(one, teacher);
    await world.ask(other, teacher);
    await makeModerator(world, teacher.email);
    for (const student of [one, other]) {
      expect((await student.call(api.listContactRequests)).items).toMatchObject([
        { state: "closed" },
      ]);
    }
  });

  test("a thread on a track that was switched off does not bar a new one", async ({ world }) => {
    const [student, teacher] = [await world.join({ track: "LGS" }), await world.teacher()];
    await teacher.call(updateMe, { body: { tracks: ["YKS", "LGS"] } });
    await world.openThread(student, teacher);
    await world.start({}, { community: { YKS: true, LGS: false } });
    await student.call(updateMe, { body: { track: "YKS" } });
    expect((await student.call(getPerson, on(teacher))).contactRequestId).toBeNull();
    expect((await world.ask(student, teacher)).state).toBe("pending");
  });

  test("a declined student waits a week for that teacher, and for no other", async ({ world }) => {
    const [student, teacher] = [await world.join(), await world.teacher()];
    const request = await world.ask(student, teacher);
    world.now += 10 * DAY;
    await teacher.call(api.declineContactRequest, on(request));
    expect(await student.news()).toEqual(["contact_declined"]);
    world.now += 6 * DAY;
    await expect(world.ask(student, teacher)).rejects.toThrow("recently_declined");
    await world.ask(student, await world.teacher());
    world.now += DAY;
    expect((await world.ask(student, teacher)).state).toBe("pending");
  });

  test("a teacher gets at most one mail a day, with no name or text, and can turn it off", async ({
    world,
  }) => {
    const [students, teacher] = [await world.crowd(3), await world.teacher()];
    await world.ask(students[0], teacher, "Gizli soru");
    const mails = await mailsAfter(world, 0);
    expect(mails).toMatchObject([{ to: teacher.email }]);
    expect(JSON.stringify(mails)).not.toMatch(/Gizli|Ayşe/);
    await world.ask(students[1], teacher);
    expect(await mailsAfter(world, 23 * HOUR)).toEqual([]);
    expect(await mailsAfter(world, HOUR)).toHaveLength(1);
    expect(await mailsAfter(world, DAY)).toEqual([]);
    await teacher.call(updateTeacherSettings, { body: { wantsMail: false } });
    await world.ask(students[2], teacher);
    expect(await mailsAfter(world, DAY)).toEqual([]);
  });

  test("a message is mailed only once it has stayed unread", async ({ world }) => {
    const [student, teacher] = [await world.join(), await world.teacher()];
    const thread = await world.openThread(student, teacher);
    const { send } = await connect(world, student);
    await send({ requestId: thread.id, text: "Hocam?" });
    expect(await mailsAfter(world, MINUTE)).toEqual([]);
    await teacher.call(api.markThreadRead, { ...on(thread), body: { seq: 1 } });
    await send({ requestId: thread.id, text: "Bir sorum daha var." });
    expect(await mailsAfter(world, 9 * MINUTE + 30 * SECOND)).toEqual([]);
    expect(await mailsAfter(world, MINUTE)).toHaveLength(1);
  });
});
