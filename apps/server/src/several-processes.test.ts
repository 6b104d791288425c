import { deleteMe, getMe } from "@gunbegun/domain/api/account/profile";
import { requestCode } from "@gunbegun/domain/api/account/sign-in";
import type { Message } from "@gunbegun/domain/api/chat";
import { getToday, leaveSeat, takeSeat } from "@gunbegun/domain/api/circle";
import { createPost, getFeed } from "@gunbegun/domain/api/feed";
import { createReport, suspendReported } from "@gunbegun/domain/api/moderation";
import { acceptFriendRequest, sendFriendRequest } from "@gunbegun/domain/api/people";
import { RATE_LIMITS } from "@gunbegun/domain/community";
import { TEXT_LIMITS } from "@gunbegun/domain/text";
import { describe, expect, onTestFinished, test } from "vitest";

import { cutConnections, emptyPostgres, hasPostgres } from "./testing/empty-database";
import { appointModerator, openThread, sendMessage } from "./testing/stories";
import { allowSlowTests, testSite } from "./testing/test-site";
import { signUp, Visitor } from "./testing/visitor";

allowSlowTests();

async function twoProcesses() {
  const databaseUrl = await emptyPostgres();
  const site = await testSite({ DATABASE_URL: databaseUrl });
  const [one, two] = await Promise.all([site.start(), site.start()]);
  return { site, databaseUrl, one: one.url, two: two.url };
}

async function listenAs(visitor: Visitor) {
  const socket = visitor.connect();
  onTestFinished(() => void socket.close());
  const connected = () => new Promise<void>((resolve) => socket.once("connect", resolve));
  await connected();
  return {
    socket,
    connected,
    nextMessage: () => new Promise<Message>((resolve) => socket.once("message:new", resolve)),
  };
}

describe.runIf(hasPostgres)("two processes on one PostgreSQL", () => {
  test("share their limits and their idempotency keys", async () => {
    const { site, one, two } = await twoProcesses();
    const urls = Array.from({ length: 30 }, (_, index) => (index % 2 ? one : two));
    async function accepted<Reply>(call: (url: string) => Promise<Reply>) {
      const results = await Promise.allSettled(urls.map(call));
      return results.flatMap((result) => (result.status === "fulfilled" ? [result.value] : []));
    }

    const body = { email: "ayse@example.org" };
    const codes = await accepted((url) => new Visitor(url).call(requestCode, { body }));
    expect(codes).toHaveLength(RATE_LIMITS.code_address_limit.max);

    const post = { body: { text: "Bir kez." } };
    const hasty = await signUp(one, site.mailbox);
    expect(await accepted((url) => hasty.at(url).call(createPost, post))).toHaveLength(1);

    const patient = await signUp(one, site.mailbox);
    const key = crypto.randomUUID();
    const replies = await accepted((url) => patient.at(url).call(createPost, { ...post, key }));
    expect(replies).toEqual(urls.map(() => replies[0]));
    expect((await patient.call(getFeed)).items).toHaveLength(2);
  });

  test("obey a suspension and a deletion at once", async () => {
    const { site, one, two } = await twoProcesses();
    const moderator = await appointModerator(site, one);
    const { student, teacher, requestId } = await openThread(site, moderator);
    const post = await student.call(createPost, { body: { text: "Kaldırılacak." } });
    const { socket } = await listenAs(student.at(two));
    expect((await teacher.at(two).call(getFeed)).items).toHaveLength(1);

    const report = await teacher.call(createReport, {
      body: { targetType: "post", targetId: post.id, reason: "spam" },
    });
    await moderator.send(suspendReported, { params: { id: report.id } });
    expect((await teacher.at(two).call(getFeed)).items).toEqual([]);
    const message = { requestId, text: "Merhaba" };
    expect(await socket.emitWithAck("message:send", message)).toMatchObject({ code: "suspended" });

    await student.send(deleteMe);
    await expect(student.at(two).call(getMe)).rejects.toThrow("account_deleted");
  });

  test("tell a friend on the other one of a seat that is taken and given up", async () => {
    const { site, one, two } = await twoProcesses();
    const [sitter, friend] = [await signUp(one, site.mailbox), await signUp(two, site.mailbox)];
    const { id } = await sitter.call(sendFriendRequest, { body: { toId: friend.id } });
    await friend.send(acceptFriendRequest, { params: { id } });
    const { socket } = await listenAs(friend);
    async function tableAfter(change: () => Promise<unknown>) {
      const news = new Promise<void>((resolve) => socket.once("circle:update", resolve));
      await Promise.all([news, change()]);
      return (await friend.call(getToday)).table;
    }

    expect(await tableAfter(() => sitter.send(takeSeat, { body: { minutes: 25 } }))).toMatchObject({
      count: 1,
      friends: [{ id: sitter.id }],
    });
    expect(await tableAfter(() => sitter.send(leaveSeat))).toMatchObject({ count: 0, friends: [] });
  });

  test("carry a chat between them, also after losing the database", async () => {
    const { site, databaseUrl, one, two } = await twoProcesses();
    const { student, teacher, requestId } = await openThread(
      site,
      await appointModerator(site, one),
    );
    const listener = await listenAs(teacher.at(two));
    async function expectDelivery(text: string) {
      const arrival = listener.nextMessage();
      expect(await sendMessage(student, { requestId, text })).toMatchObject({ ok: true });
      expect(await arrival).toMatchObject({ text });
    }

    await expectDelivery("Merhaba");
    await expectDelivery("📚".repeat(TEXT_LIMITS.message));

    // The process makes its clients connect again, which is their cue to read what they missed.
    const reconnected = listener.connected();
    await cutConnections(databaseUrl);
    await reconnected;
    await expectDelivery("Orada mısınız?");
  });
});
