import { getUnread } from "@gunbegun/domain/api/activity";
import { getContactRequest, listMessages, markThreadRead } from "@gunbegun/domain/api/chat";
import { MESSAGE_PAGE_SIZE } from "@gunbegun/domain/community";
import { expect, test } from "vitest";

import { ACCESS_LIFETIME } from "../server/accounts";

import { on, onBothSides, pass } from "./sides";

async function openThread(api) {
  const [student, teacher] = [await api.student(), await api.teacher()];
  const thread = await api.addThread(student, teacher);
  return { student, teacher, thread, requestId: thread.id };
}

onBothSides(() => {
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
