import { updateMe } from "@gunbegun/domain/api/account/profile";
import { getUnread } from "@gunbegun/domain/api/activity";
import {
  acceptContactRequest,
  closeContactRequest,
  declineContactRequest,
  getContactRequest,
  listContactRequests,
  listMessages,
  markThreadRead,
  sendContactRequest,
} from "@gunbegun/domain/api/chat";
import { getPerson } from "@gunbegun/domain/api/people";
import { listTeachers } from "@gunbegun/domain/api/teachers";
import { MESSAGE_PAGE_SIZE } from "@gunbegun/domain/community";
import { expect, test } from "vitest";

import { ACCESS_LIFETIME } from "../server/accounts";

import { on, onBothSides, pass } from "./sides";

const ask = (student, teacher) =>
  student.call(sendContactRequest, { body: { teacherId: teacher.id, note: "Bir sorum var." } });

async function openThread(api) {
  const [student, teacher] = [await api.student(), await api.teacher()];
  const thread = await teacher.call(acceptContactRequest, on(await ask(student, teacher)));
  return { student, teacher, thread, requestId: thread.id };
}

onBothSides(() => {
  test("a student finds a teacher, asks once, and is answered once", async ({ api }) => {
    const [student, teacher] = [await api.student(), await api.teacher()];
    expect((await student.call(listTeachers)).items).toMatchObject([
      { id: teacher.id, isTeacher: true },
    ]);
    const request = await ask(student, teacher);
    expect(request).toMatchObject({ state: "pending", lastMessage: null, unreadCount: 0 });
    expect(await ask(student, teacher)).toBe("contact_exists");
    expect(await student.call(getPerson, on(teacher))).toMatchObject({
      contactRequestId: request.id,
    });
    expect(await teacher.call(getUnread)).toMatchObject({ contactRequests: 1 });
    expect(await teacher.call(declineContactRequest, on(request))).toMatchObject({
      state: "declined",
    });
    expect(await teacher.call(acceptContactRequest, on(request))).toBe("already_settled");
    expect((await student.call(listContactRequests)).items).toMatchObject([{ state: "declined" }]);
  });

  test("a fourth pending request is refused, and so is a teacher who takes none", async ({
    api,
  }) => {
    const student = await api.student();
    const first = await ask(student, await api.teacher());
    await ask(student, await api.teacher());
    await ask(student, await api.teacher());
    const fourth = await api.teacher();
    expect(await ask(student, fourth)).toBe("contact_limit");
    expect(await student.call(closeContactRequest, on(first))).toMatchObject({
      state: "cancelled",
    });
    await fourth.call(updateMe, { body: { acceptsContact: false } });
    expect(await ask(student, fourth)).toBe("contact_not_accepted");
  });

  test("a message is acknowledged, announced to both, and kept once", async ({ api }) => {
    const { student, teacher, thread, requestId } = await openThread(api);
    const [mine, theirs] = [await api.connect(student), await api.connect(teacher)];
    expect(await mine.ask("thread:join", { requestId })).toMatchObject({
      ok: true,
      request: { id: requestId },
    });
    const input = { requestId, text: "Merhaba hocam", clientId: "c1" };
    const { message } = await mine.ask("message:send", input);
    expect(message).toMatchObject({ ...input, seq: 1, senderId: student.id });
    expect(await mine.ask("message:send", input)).toEqual({ ok: true, message });
    expect(await mine.ask("message:send", { ...input, text: "Başka" })).toMatchObject({
      code: "key_reused",
    });
    expect(await mine.ask("message:send", { requestId, text: " " })).toMatchObject({
      code: "text_empty",
    });
    for (const { heard } of [mine, theirs]) {
      await expect.poll(() => heard["message:new"][0]).toMatchObject({ id: message.id });
    }
    expect(await teacher.call(getUnread)).toMatchObject({ messages: 1 });
    await teacher.call(markThreadRead, { ...on(thread), body: { seq: 1 } });
    expect(await teacher.call(getContactRequest, on(thread))).toMatchObject({
      unreadCount: 0,
      lastMessage: { id: message.id },
    });
  });

  test("history gives the latest page first, oldest first within it", async ({ api }) => {
    const { student, thread, requestId } = await openThread(api);
    const socket = await api.connect(student);
    for (let count = 0; count <= MESSAGE_PAGE_SIZE; count++)
      await socket.ask("message:send", { requestId, text: "Soru" });
    const latest = await student.call(listMessages, on(thread));
    const earlier = await student.call(listMessages, {
      ...on(thread),
      query: { cursor: latest.nextCursor },
    });
    expect([latest.items[0].seq, latest.items.at(-1).seq]).toEqual([2, MESSAGE_PAGE_SIZE + 1]);
    expect(earlier).toMatchObject({ items: [{ seq: 1 }], nextCursor: null });
  });

  test("closing a thread is announced, and ends its messages", async ({ api }) => {
    const { student, teacher, thread, requestId } = await openThread(api);
    const socket = await api.connect(student);
    await teacher.call(closeContactRequest, on(thread));
    await expect.poll(() => socket.heard["request:update"]).toMatchObject([{ state: "closed" }]);
    expect(await socket.ask("message:send", { requestId, text: "Hocam?" })).toMatchObject({
      ok: false,
      code: "thread_closed",
    });
  });

  test("a third person cannot join, and an expired token cannot connect", async ({ api }) => {
    const { student, thread, requestId } = await openThread(api);
    const stranger = await api.student();
    const socket = await api.connect(stranger);
    expect(await socket.ask("thread:join", { requestId })).toMatchObject({
      ok: false,
      code: "not_found",
    });
    expect(await stranger.call(listMessages, on(thread))).toBe("not_found");
    pass(ACCESS_LIFETIME);
    expect(await api.connect(student)).toBe("unauthorized");
  });
});
