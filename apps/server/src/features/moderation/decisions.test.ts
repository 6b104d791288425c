import { randomUUID } from "node:crypto";

import { getMe, updateMe } from "@gunbegun/domain/api/account/profile";
import { getUnread, listActivity, markActivityRead } from "@gunbegun/domain/api/activity";
import { likePost } from "@gunbegun/domain/api/feed";
import * as api from "@gunbegun/domain/api/moderation";
import { blockUser, getPerson } from "@gunbegun/domain/api/people";
import { getTeacherSettings, updateTeacherSettings } from "@gunbegun/domain/api/teachers";
import { PAGE_SIZE } from "@gunbegun/domain/community";
import { DAY } from "@gunbegun/domain/days";
import { describe, expect, test } from "vitest";

import { on, onUser, times } from "../../../test/client";
import { onEachDatabase, SELF_HARM } from "../../../test/world";
import { reports } from "../../db/schema";
import { STEP } from "../../writes/steps";

const APPLICATION = "Örnek Lisesi, 0212 555 00 00";
const note = { body: { note: "Okulu arandı." } };

async function posted(world, draft?) {
  const [author, ...readers] = await world.crowd(4);
  const post = await world.post(author, draft);
  const reportByAll = async () => {
    for (const reader of readers) await world.report(reader, "post", post);
  };
  return { author, readers, post, reportByAll, moderator: await world.moderator() };
}

onEachDatabase(() => {
  describe("a worried reader", () => {
    test("is marked as read without the news before it", async ({ world }) => {
      const { author, readers, post } = await posted(world);
      await readers[0].call(likePost, { params: { id: post.id } });
      await world.worry(readers[0], "post", post);
      const { worryId } = await author.call(getUnread);
      await author.call(markActivityRead, { body: { upToId: worryId, kind: "someone_worried" } });
      const unread = await author.call(getUnread);
      expect(unread.activity).toBe(1);
      expect(unread.worryId).toBeFalsy();
    });

    test("brings the author Support once a day, leads the queue and hides nothing", async ({
      world,
    }) => {
      const { author, readers, post } = await posted(world);
      await world.report(author, "user", readers[0]);
      for (const reader of [...readers, readers[0]]) await world.worry(reader, "post", post);
      expect(await world.feedIds(readers[0])).toEqual([post.id]);
      expect(await author.call(getUnread)).toMatchObject({
        activity: 1,
        worryId: expect.any(String),
      });
      expect((await author.call(listActivity)).items).toMatchObject([
        { kind: "someone_worried", actor: null, needsSupport: true },
      ]);
      expect(await world.queue()).toMatchObject([
        { targetId: post.id, needsSupport: true, worriedCount: 3, reportCount: 0, reasons: [] },
        { needsSupport: false, canAcknowledge: false },
      ]);
      world.now += DAY;
      await world.worry(readers[0], "user", author);
      expect(await author.news()).toEqual(["someone_worried", "someone_worried"]);
    });

    test("who is blocked or suspended reaches only the moderators", async ({ world }) => {
      const [user, blocked, suspended] = await world.crowd(3);
      await user.call(blockUser, onUser(blocked));
      await world.suspend(suspended);
      for (const reader of [blocked, suspended]) await world.worry(reader, "user", user);
      expect(await user.news()).toEqual([]);
      expect(await world.queue()).toMatchObject([{ targetId: user.id, worriedCount: 2 }]);
    });

    test("can complain too, and only the complaint counts", async ({ world }) => {
      const { readers, post, reportByAll } = await posted(world);
      await world.worry(readers[0], "post", post);
      await reportByAll();
      expect(await world.queue()).toMatchObject([
        { worriedCount: 1, reportCount: 3, underReview: true },
      ]);
    });
  });

  test("having seen a post in distress publishes nothing, and leaves the complaints open", async ({
    world,
  }) => {
    const { readers, reportByAll, moderator } = await posted(world, { text: SELF_HARM });
    const [seenBeforeTheReports] = await world.queue();
    await reportByAll();
    await moderator.call(api.acknowledgeReport, on(seenBeforeTheReports));
    expect(await world.feedIds(readers[0])).toEqual([]);
    const [item] = await world.queue();
    expect(item).toMatchObject({ reportCount: 3, needsSupport: true, canAcknowledge: false });
    expect(await moderator.outcome(api.acknowledgeReport, on(item))).toBe("already_settled");
    await world.undo("acknowledge");
    expect(await world.queue()).toMatchObject([{ canAcknowledge: true, underReview: true }]);
  });

  test("undoing a dismissal brings the reports back, and they hide the post again", async ({
    world,
  }) => {
    const { author, readers, post, reportByAll, moderator } = await posted(world);
    await reportByAll();
    await moderator.call(api.dismissReport, on((await world.queue())[0]));
    await world.report(readers[0], "post", post);
    expect(await world.feedIds(author)).toEqual([post.id]);
    await world.undo("dismiss");
    expect(await world.feedIds(author)).toEqual([]);
    expect(await world.queue()).toMatchObject([{ reportCount: 3, underReview: true }]);
    await expect(world.undo("dismiss")).rejects.toThrow("already_settled");
  });

  test("more reports than one step takes are counted, settled and reopened whole", async ({
    world,
  }) => {
    const { author, post, moderator } = await posted(world);
    const count = 2 * STEP.plain + 1;
    const report = { targetType: "post", targetId: post.id, authorId: author.id, text: post.text };
    await world.db
      .insert(reports)
      .values(times(count, () => ({ ...report, reason: "spam", createdAt: new Date(world.now) })));
    await moderator.call(api.dismissReport, on((await world.queue())[0]));
    expect(await world.queue()).toEqual([]);
    await world.undo("dismiss");
    expect(await world.queue()).toMatchObject([{ reportCount: count }]);
  });

  test("a target with many reports stands once in the queue, and hides no other", async ({
    world,
  }) => {
    const { author, moderator } = await posted(world);
    const [crowded, ...rest] = times(PAGE_SIZE + 6, () => randomUUID());
    const inOrder = [...times(150, () => crowded), ...rest, ...times(150, () => crowded), rest[0]];
    const report = { targetType: "post", authorId: author.id, text: "Metin", reason: "spam" };
    await world.db
      .insert(reports)
      .values(inOrder.map((targetId) => ({ ...report, targetId, createdAt: new Date(world.now) })));
    const first = await moderator.call(api.listReports);
    const second = await moderator.call(api.listReports, { query: { cursor: first.nextCursor } });
    const listed = [...first.items, ...second.items].map(({ targetId }) => targetId);
    expect(listed).toEqual([crowded, ...rest]);
    expect(second.nextCursor).toBeNull();
  });

  test("a user is told of a hidden post or comment, a suspension, and their undoing", async ({
    world,
  }) => {
    const { author, readers, post, moderator } = await posted(world, { text: SELF_HARM });
    const comment = await world.comment(author, post);
    await moderator.call(api.hideReported, on(await world.report(readers[0], "comment", comment)));
    await moderator.call(api.suspendReported, on(await world.report(readers[0], "post", post)));
    expect((await author.call(listActivity)).items).toMatchObject([
      { kind: "suspended", actor: null },
      { kind: "post_hidden", text: null, needsSupport: true },
      { kind: "comment_hidden", text: null, needsSupport: false },
    ]);
    await world.undo("suspend");
    await world.undo("hide");
    expect(await author.news()).toEqual([
      "shown_again",
      "unsuspended",
      "suspended",
      "comment_hidden",
    ]);
  });

  describe("a teacher's application", () => {
    async function applied(world) {
      const teacher = await world.join({ role: "teacher" });
      await teacher.call(updateTeacherSettings, { body: { application: APPLICATION } });
      await teacher.call(updateMe, { body: { bio: "Fizik anlatırım." } });
      const moderator = await world.moderator();
      const listed = async (status?) =>
        (await moderator.call(api.listPendingTeachers, { query: status && { status } })).items;
      return { teacher, moderator, listed };
    }

    test("shows moderators the school and the address, and nobody else", async ({ world }) => {
      const { teacher, moderator, listed } = await applied(world);
      expect(await listed()).toMatchObject([{ application: APPLICATION, email: teacher.email }]);
      await moderator.call(api.approveTeacher, { ...on(teacher), ...note });
      const card = await (await world.join()).call(getPerson, on(teacher));
      expect(JSON.stringify(card)).not.toMatch(/Lisesi|example/);
      expect(await teacher.call(updateTeacherSettings, { body: {} })).toEqual({
        application: APPLICATION,
        wantsMail: true,
      });
    });

    test("waits again once its approval is undone", async ({ world }) => {
      const { teacher, moderator, listed } = await applied(world);
      await moderator.call(api.approveTeacher, { ...on(teacher), ...note });
      expect([await listed(), await listed("approved")]).toMatchObject([[], [{ id: teacher.id }]]);
      await world.undo("approve");
      expect([await listed(), await listed("approved")]).toMatchObject([[{ id: teacher.id }], []]);
      expect(await teacher.news()).toEqual(["teacher_withdrawn", "teacher_approved"]);
    });

    test("waits again, whole, once its rejection is undone", async ({ world }) => {
      const { teacher, moderator, listed } = await applied(world);
      await moderator.call(api.rejectTeacher, { ...on(teacher), ...note });
      expect(await teacher.outcome(getTeacherSettings)).toBe("forbidden");
      await world.undo("reject");
      expect(await listed()).toMatchObject([{ application: APPLICATION, bio: "Fizik anlatırım." }]);
      expect(await teacher.call(getMe)).toMatchObject({
        role: "teacher",
        teacherStatus: "pending",
      });
      expect(await teacher.news()).toEqual([]);
    });
  });
});
