import { deleteMe, listMyPosts, updateMe } from "@gunbegun/domain/api/account/profile";
import { listActivity } from "@gunbegun/domain/api/activity";
import { getToday } from "@gunbegun/domain/api/circle";
import { createPost, deletePost, getPost, likePost, listComments } from "@gunbegun/domain/api/feed";
import * as api from "@gunbegun/domain/api/moderation";
import { expect, test } from "vitest";

import { on, tally, times } from "../../../test/client";
import { connect } from "../../../test/socket";
import { onEachDatabase, SELF_HARM } from "../../../test/world";

async function reported(world, draft?) {
  const [author, ...readers] = await world.crowd(7);
  const post = await world.post(author, draft);
  const reportBy = (users) => Promise.all(users.map((user) => world.report(user, "post", post)));
  return { author, readers, post, reportBy, moderator: await world.moderator() };
}

const queue = async (moderator) => (await moderator.call(api.listReports)).items;
const record = async (moderator) => (await moderator.call(api.listModerationActions)).items;

onEachDatabase(() => {
  test("it takes three different people to hide a post", async ({ world }) => {
    const {
      author,
      readers: [one, two, three],
      post,
      reportBy,
    } = await reported(world, { text: SELF_HARM });
    const repeated = await reportBy([one, one, one, two]);
    expect(new Set(repeated.map(({ id }) => id)).size).toBe(2);
    await expect(reportBy([author])).rejects.toThrow("forbidden");
    expect(await world.feedIds(three)).toEqual([post.id]);
    await reportBy([three]);
    expect(await world.feedIds(three)).toEqual([]);
  });

  test("reports from accounts that are gone do not add up", async ({ world }) => {
    const { author, readers, post, reportBy } = await reported(world);
    for (const reader of readers.slice(0, 3)) {
      await reportBy([reader]);
      await reader.call(deleteMe);
    }
    expect(await world.feedIds(author)).toEqual([post.id]);
  });

  test("a post under review is hidden from all but moderators, and its author is told once", async ({
    world,
  }) => {
    const { author, readers, post, reportBy, moderator } = await reported(world, {
      text: SELF_HARM,
      quoteId: world.todaysQuoteId(),
    });
    await reportBy(readers);
    for (const user of [author, readers[0]]) {
      expect(await world.feedIds(user)).toEqual([]);
      expect(await user.call(getToday)).toMatchObject({ answers: [], answerCount: 0 });
      for (const call of [getPost, likePost, listComments])
        expect(await user.outcome(call, on(post))).toBe("not_found");
    }
    expect(await moderator.call(getPost, on(post))).toMatchObject({
      hidden: true,
      text: SELF_HARM,
    });
    expect((await author.call(listMyPosts)).items).toMatchObject([
      { underReview: true, text: "", needsSupport: true },
    ]);
    expect((await author.call(listActivity)).items).toMatchObject([
      { kind: "post_under_review", text: null, needsSupport: true },
    ]);
    expect(await queue(moderator)).toMatchObject([
      { targetId: post.id, reportCount: 6, reasons: ["abuse"], hidden: true },
    ]);
  });

  test("once dismissed, a post is back and reports do not hide it again", async ({ world }) => {
    const { author, readers, post, reportBy, moderator } = await reported(world);
    const reports = await reportBy(readers.slice(0, 3));
    expect(
      await tally(reports.map((report) => moderator.outcome(api.dismissReport, on(report)))),
    ).toEqual({ ok: 1, already_settled: 2 });
    await reportBy(readers);
    expect(await world.feedIds(author)).toEqual([post.id]);
    expect((await author.call(listActivity)).items).toEqual([]);
    expect(await queue(moderator)).toMatchObject([{ reportCount: 6, hidden: false }]);
  });

  test("a self-harm match heads the queue, and dismissing it shields nothing", async ({
    world,
  }) => {
    const { readers, post, reportBy, moderator } = await reported(world);
    await reportBy([readers[0]]);
    const comment = await world.comment(readers[1], post, SELF_HARM);
    const worrying = await world.post(readers[2], { text: SELF_HARM });
    const items = await queue(moderator);
    expect(comment.needsSupport).toBe(true);
    expect(items).toMatchObject([
      { targetId: comment.id, needsSupport: true, reportCount: 0, reasons: [], reporterId: null },
      { targetId: worrying.id, needsSupport: true },
      { targetId: post.id, needsSupport: false },
    ]);
    await moderator.call(api.dismissReport, on(items[1]));
    for (const reader of readers.slice(3)) await world.report(reader, "post", worrying);
    expect(await world.feedIds(readers[0])).toEqual([post.id]);
  });

  test("hiding a post takes its points, and undoing gives them back", async ({ world }) => {
    const {
      author,
      readers: [reader],
      post,
      reportBy,
      moderator,
    } = await reported(world);
    await reader.call(likePost, on(post));
    await world.comment(reader, post);
    await moderator.call(api.hideReported, on((await reportBy([reader]))[0]));
    expect([await author.points(), await reader.points()]).toEqual([0, 2]);
    expect((await author.call(listMyPosts)).items).toMatchObject([
      { hidden: true, underReview: false, text: "" },
    ]);

    const [hide] = await record(moderator);
    expect(
      await tally(times(3, () => moderator.outcome(api.undoModerationAction, on(hide)))),
    ).toEqual({ ok: 1, already_settled: 2 });
    expect(await author.points()).toBe(6);
    expect(await world.feedIds(reader)).toEqual([post.id]);
    expect(await record(moderator)).toMatchObject([
      { kind: "unhide", moderator: { id: moderator.id } },
      { kind: "hide", canUndo: false },
    ]);
  });

  test("a hidden comment leaves the list, the count and the bell", async ({ world }) => {
    const {
      author,
      readers: [rude],
      post,
      moderator,
    } = await reported(world);
    const comment = await world.comment(rude, post);
    await moderator.call(api.hideReported, on(await world.report(author, "comment", comment)));
    expect((await author.call(listComments, on(post))).items).toEqual([]);
    expect((await author.call(listActivity)).items).toEqual([]);
    expect([(await author.call(getPost, on(post))).commentCount, await rude.points()]).toEqual([
      0, 0,
    ]);
    expect((await moderator.call(listComments, on(post))).items).toMatchObject([{ hidden: true }]);
  });

  test("a suspension applies at once, also after the post is deleted, and can be lifted", async ({
    world,
  }) => {
    const {
      author,
      readers: [reader],
      post,
      reportBy,
      moderator,
    } = await reported(world);
    const [report] = await reportBy([reader]);
    await author.call(deletePost, on(post));
    expect(await queue(moderator)).toMatchObject([{ text: post.text }]);
    await moderator.call(api.suspendReported, on(report));
    expect(await author.outcome(createPost, { body: { text: "Selam" } })).toBe("suspended");
    await moderator.call(api.undoModerationAction, on((await record(moderator))[0]));
    expect((await world.post(author)).authorId).toBe(author.id);
  });

  test("a report of a user keeps the name and note as they were", async ({ world }) => {
    const [student, teacher, moderator] = [
      await world.join({ displayName: "Kaba ad" }),
      await world.teacher(),
      await world.moderator(),
    ];
    await world.ask(student, teacher, "Kaba not");
    await world.report(teacher, "user", student);
    await student.call(updateMe, { body: { displayName: "Uslu ad" } });
    expect(await queue(moderator)).toMatchObject([{ text: "Kaba ad\n\nKaba not" }]);
  });

  test("the moderator sees each reporter's note, and what came after a first report", async ({
    world,
  }) => {
    const [student, classmate] = await world.crowd(2);
    const [teacher, moderator] = [await world.teacher(), await world.moderator()];
    await world.report(classmate, "user", student);
    await world.ask(student, teacher, SELF_HARM);
    await world.report(teacher, "user", student);
    await student.call(updateMe, { body: { displayName: "Kaba ad" } });
    await world.report(classmate, "user", student);
    expect(await queue(moderator)).toMatchObject([
      { text: `Ayşe\n\nKaba ad\n\n${SELF_HARM}`, reportCount: 2, needsSupport: true },
    ]);
  });

  test("a reporter who at first kept the earlier messages back can still show them", async ({
    world,
  }) => {
    const [student, teacher] = [await world.join(), await world.teacher()];
    const moderator = await world.moderator();
    const { id: requestId } = await world.openThread(student, teacher);
    const { send } = await connect(world, teacher);
    await send({ requestId, text: "Önceki" });
    const { message } = await send({ requestId, text: "Kaba söz" });
    await world.report(student, "message", message, false);
    expect(await queue(moderator)).toMatchObject([{ context: [] }]);
    await world.report(student, "message", message, true);
    expect(await queue(moderator)).toMatchObject([
      { context: [{ text: "Önceki" }], reportCount: 1 },
    ]);
  });

  test("reports meet their limit exactly, and a long queue pages with support first", async ({
    world,
  }) => {
    const [reporter, ...users] = await world.crowd(19);
    const reports = users.map(({ id }) =>
      reporter.outcome(api.createReport, {
        body: { targetType: "user", targetId: id, reason: "spam" },
      }),
    );
    expect(await tally(reports)).toEqual({ ok: 15, report_limit: 3 });
    for (const user of users.slice(0, 8)) await world.post(user, { text: SELF_HARM });

    const moderator = await world.moderator();
    const first = await moderator.call(api.listReports);
    const second = await moderator.call(api.listReports, { query: { cursor: first.nextCursor } });
    expect([...first.items, ...second.items].map(({ needsSupport }) => needsSupport)).toEqual(
      times(23, (index) => index < 8),
    );
  });
});
