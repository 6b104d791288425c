import { getUnread, listActivity } from "@gunbegun/domain/api/activity";
import { deleteComment, likePost, unlikePost } from "@gunbegun/domain/api/feed";
import { blockUser } from "@gunbegun/domain/api/people";
import { expect, test } from "vitest";

import { on, onUser } from "../../../test/client";
import { onEachDatabase } from "../../../test/world";

onEachDatabase(() => {
  test("those who took part hear of a reply, once each", async ({ world }) => {
    const [author, asker, blocker, reader] = await world.crowd(4);
    const post = await world.post(author);
    for (const user of [blocker, asker, asker]) await world.comment(user, post);
    await blocker.call(blockUser, onUser(asker));
    const reply = await world.comment(author, post, "Şöyle çözdüm.");
    expect((await asker.call(listActivity)).items).toMatchObject([
      { kind: "reply", actor: { id: author.id }, postId: post.id, text: reply.text },
    ]);
    expect(await author.news()).toEqual(["comment", "comment", "comment"]);
    expect([await blocker.news(), await reader.news()]).toEqual([["reply"], []]);
    await author.call(deleteComment, on(reply));
    expect(await asker.news()).toEqual([]);
  });

  test("a post's likes are one line, which follows a like that is taken back", async ({
    world,
  }) => {
    const [author, ...fans] = await world.crowd(4);
    const [post, other] = [await world.post(author), await world.post(author)];
    await fans[0].call(likePost, on(other));
    for (const user of [author, ...fans]) await user.call(likePost, on(post));
    const lines = async () =>
      (await author.call(listActivity)).items.map(({ postId, actor, others }) => [
        postId,
        actor.id,
        others,
      ]);
    expect(await lines()).toEqual([
      [post.id, fans[2].id, 2],
      [other.id, fans[0].id, 0],
    ]);
    expect((await author.call(getUnread)).activity).toBe(2);
    await fans[2].call(unlikePost, on(post));
    expect((await lines())[0]).toEqual([post.id, fans[1].id, 1]);
  });

  test("a request that was answered is no longer offered", async ({ world }) => {
    const [student, friend] = await world.crowd(2);
    const teacher = await world.teacher();
    await world.befriend(friend, student);
    await world.openThread(student, teacher);
    expect(await student.news()).toEqual(["contact_accepted"]);
    expect(await teacher.news()).toEqual(["teacher_approved"]);
  });
});
