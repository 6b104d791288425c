import { deleteMe } from "@gunbegun/domain/api/account/profile";
import { logout } from "@gunbegun/domain/api/account/sign-in";
import { getUnread } from "@gunbegun/domain/api/activity";
import * as api from "@gunbegun/domain/api/chat";
import { hideReported, listReports } from "@gunbegun/domain/api/moderation";
import { blockUser } from "@gunbegun/domain/api/people";
import { MINUTE, SECOND } from "@gunbegun/domain/days";
import { expect, test } from "vitest";

import { on, onUser, tally, times } from "../../../test/client";
import { connect } from "../../../test/socket";
import { onEachDatabase, SELF_HARM } from "../../../test/world";

async function talking(world) {
  const [student, teacher] = [await world.join(), await world.teacher()];
  const thread = await world.openThread(student, teacher);
  const [studentLine, teacherLine] = [await connect(world, student), await connect(world, teacher)];
  const say = (line, text, clientId?) => line.send({ requestId: thread.id, text, clientId });
  return { student, teacher, thread, studentLine, teacherLine, say };
}

onEachDatabase(() => {
  test("a message reaches the two parties and nobody else", async ({ world }) => {
    const { thread, studentLine, teacherLine, say } = await talking(world);
    const outsiders = [
      await connect(world, await world.join()),
      await connect(world, await world.moderator()),
    ];
    expect(await studentLine.join({ requestId: thread.id })).toMatchObject({
      ok: true,
      request: { id: thread.id },
    });
    for (const outsider of outsiders) {
      expect((await outsider.join({ requestId: thread.id })).code).toBe("not_found");
      expect((await say(outsider, "Selam")).code).toBe("not_found");
    }
    const {
      message: { needsSupport, ...message },
    } = await say(studentLine, SELF_HARM, "c1");
    await say(studentLine, SELF_HARM, "c1");
    expect(needsSupport).toBe(true);
    for (const line of [studentLine, teacherLine])
      expect(await line.heard("message:new")).toEqual([message]);
    for (const outsider of outsiders) expect(await outsider.heard("message:new")).toEqual([]);
  });

  test("a resend after a restart gives the first message back", async ({ world }) => {
    const { student, thread, studentLine, say } = await talking(world);
    const first = await say(studentLine, "Merhaba", "c1");
    await world.start();
    expect(await studentLine.closed).toBe("transport close");
    const line = await connect(world, student);
    expect(await say(line, "Merhaba", "c1")).toEqual(first);
    expect((await say(line, "Başka", "c1")).code).toBe("key_reused");
    expect((await student.call(api.listMessages, on(thread))).items).toEqual([first.message]);
  });

  test("bursts from both sides keep their order, without gaps, up to the limit", async ({
    world,
  }) => {
    const { student, thread, studentLine, teacherLine, say } = await talking(world);
    const burst = (line, count) =>
      times(count, async (index) => (await say(line, `${index}`)).code ?? "ok");
    expect(await tally([...burst(studentLine, 62), ...burst(teacherLine, 20)])).toEqual({
      ok: 80,
      message_limit: 2,
    });

    const latest = await student.call(api.listMessages, on(thread));
    const earlier = await student.call(api.listMessages, {
      ...on(thread),
      query: { cursor: latest.nextCursor },
    });
    const all = [...earlier.items, ...latest.items];
    expect(all.map(({ seq }) => seq)).toEqual(times(80, (index) => index + 1));
    expect(all.filter(({ senderId }) => senderId === student.id).map(({ text }) => text)).toEqual(
      times(60, String),
    );
    expect(earlier.nextCursor).toBeNull();
  });

  test("the inbox shows the latest message and counts what is unread", async ({ world }) => {
    const { teacher, thread, studentLine, teacherLine, say } = await talking(world);
    await world.ask(await world.join(), teacher);
    for (const [line, text] of [
      [studentLine, "Bir"],
      [teacherLine, "İki"],
      [studentLine, "Üç"],
    ])
      await say(line, text);
    expect((await teacher.call(api.listContactRequests)).items).toMatchObject([
      { state: "pending", unreadCount: 0, lastMessage: null },
      { id: thread.id, unreadCount: 2, lastMessage: { text: "Üç" } },
    ]);
    for (const seq of [99, 1])
      await teacher.call(api.markThreadRead, { ...on(thread), body: { seq } });
    await say(studentLine, "Dört");
    expect((await teacher.call(getUnread)).messages).toBe(1);
  });

  test("both hear of each change, and only an open thread takes messages", async ({ world }) => {
    const [student, teacher] = [await world.join(), await world.teacher()];
    const lines = [await connect(world, student), await connect(world, teacher)];
    const request = await world.ask(student, teacher);
    const send = async () => (await lines[0].send({ requestId: request.id, text: "Selam" })).code;
    expect(await send()).toBe("thread_closed");
    await teacher.call(api.acceptContactRequest, on(request));
    expect(await send()).toBeUndefined();
    await teacher.call(api.closeContactRequest, on(request));
    expect(await send()).toBe("thread_closed");
    for (const line of lines) {
      expect((await line.heard("request:update")).map(({ state }) => state)).toEqual([
        "pending",
        "accepted",
        "closed",
      ]);
    }
  });

  test("suspension, a block and contact details stop a message on an open connection", async ({
    world,
  }) => {
    const { student, teacher, studentLine, teacherLine, say } = await talking(world);
    expect((await say(teacherLine, "Numaram 0532 123 45 67")).code).toBe("contact_details");
    await teacher.call(blockUser, onUser(student));
    expect((await say(studentLine, "Selam")).code).toBe("thread_closed");
    await world.suspend(teacher);
    expect((await say(teacherLine, "Selam")).code).toBe("suspended");
  });

  test("logging out and deleting the account cut the connection", async ({ world }) => {
    const { student, teacher, studentLine, teacherLine } = await talking(world);
    await student.call(logout, { body: student.tokens });
    await teacher.call(deleteMe);
    await Promise.all([studentLine.closed, teacherLine.closed]);
    await expect(connect(world, student)).rejects.toMatchObject({ data: { code: "unauthorized" } });
    await expect(connect(world, teacher)).rejects.toMatchObject({
      data: { code: "account_deleted" },
    });
  });

  test("a connection does not outlive its token", async ({ world }) => {
    const { student, studentLine, say } = await talking(world);
    world.now += 15 * MINUTE - SECOND / 2;
    const lateLine = await connect(world, student);
    expect(await lateLine.closed).toBe("transport close");
    world.now += SECOND;
    expect((await say(studentLine, "Selam")).code).toBe("unauthorized");
  });

  test.for([
    [false, 0],
    [true, 10],
  ])(
    "with consent %s, a moderator sees %i messages before a reported one",
    async ([consent, count], { world }) => {
      const { student, teacher, thread, studentLine, teacherLine, say } = await talking(world);
      for (let index = 0; index < 12; index++) await say(studentLine, `${index}`);
      const { message } = await say(teacherLine, "Kaba bir söz");
      await say(studentLine, "Sonrası");
      await teacher.call(blockUser, onUser(student));
      await world.report(student, "message", message, consent);

      const moderator = await world.moderator();
      const [item] = (await moderator.call(listReports)).items;
      expect(item).toMatchObject({ text: "Kaba bir söz", author: { id: teacher.id } });
      expect(item.context.map(({ text }) => text)).toEqual(times(count, (index) => `${index + 2}`));
      expect(await moderator.outcome(api.listMessages, on(thread))).toBe("not_found");
    },
  );

  test("a hidden message keeps its place but not its words", async ({ world }) => {
    const { student, thread, teacherLine, say } = await talking(world);
    const { message } = await say(teacherLine, "Kaba bir söz");
    await (
      await world.moderator()
    ).call(hideReported, on(await world.report(student, "message", message)));
    expect((await student.call(api.listMessages, on(thread))).items).toEqual([
      { ...message, text: "" },
    ]);
  });
});
