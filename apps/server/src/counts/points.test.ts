import { getMe, markBadgeSeen } from "@gunbegun/domain/api/account/profile";
import { listActivity } from "@gunbegun/domain/api/activity";
import {
  createComment,
  deleteComment,
  deletePost,
  getPost,
  likePost,
  listComments,
  unlikePost,
} from "@gunbegun/domain/api/feed";
import { DAY, MINUTE } from "@gunbegun/domain/days";
import { expect, test } from "vitest";

import { on, tally, times } from "../../test/client";
import { miscounts } from "../../test/recount";
import { onEachDatabase } from "../../test/world";

onEachDatabase(() => {
  test("like, unlike, like ends liked with a count of one", async ({ world }) => {
    const [author, fan] = await world.crowd(2);
    const post = on(await world.post(author));
    await Promise.all(times(5, () => fan.call(likePost, post)));
    expect(await author.points()).toBe(6);
    await Promise.all(times(5, () => fan.call(unlikePost, post)));
    expect(await author.points()).toBe(5);
    expect(await fan.call(likePost, post)).toEqual({ liked: true, likeCount: 1 });
    expect(await author.call(likePost, post)).toEqual({ liked: true, likeCount: 2 });
    expect(await author.points()).toBe(6);
  });

  test("many likes at one instant are all counted, and earn exactly the cap", async ({ world }) => {
    const [author, ...fans] = await world.crowd(21);
    const posts = [await world.post(author), await world.post(author), await world.post(author)];
    await Promise.all(fans.flatMap((fan) => posts.map((post) => fan.call(likePost, on(post)))));
    for (const post of posts) expect((await author.call(getPost, on(post))).likeCount).toBe(20);
    expect(await author.points()).toBe(15 + 50);
    expect(await miscounts(world.db, { capReached: true })).toEqual([]);
  });

  test("own comments share the cap with likes, and an unlike takes only what it gave", async ({
    world,
  }) => {
    const [author, early, late] = await world.crowd(3);
    const [post, elsewhere] = [await world.post(author), await world.post(late)];
    await early.call(likePost, on(post));
    for (let count = 0; count < 26; count++) {
      world.now += MINUTE;
      await world.comment(author, post);
    }
    await late.call(likePost, on(post));
    expect(await author.points()).toBe(5 + 50);
    await late.call(unlikePost, on(post));
    expect(await author.points()).toBe(5 + 50);
    await world.comment(author, elsewhere);
    expect(await author.points()).toBe(5 + 50 + 2);
    world.now += DAY;
    await late.call(likePost, on(post));
    expect(await author.points()).toBe(5 + 50 + 2 + 1);
  });

  test("comments at one instant meet their limit exactly, and page oldest first", async ({
    world,
  }) => {
    const [author, one, other] = await world.crowd(3);
    const post = await world.post(author);
    const first = await world.comment(author, post);
    const outcomes = [one, other].flatMap((user) =>
      times(23, () => user.outcome(createComment, { ...on(post), body: { text: "Selam" } })),
    );
    expect(await tally(outcomes)).toEqual({ ok: 40, comment_limit: 6 });
    expect((await author.call(getPost, on(post))).commentCount).toBe(41);

    const ids = [];
    for (let cursor = ""; cursor !== null;) {
      const page = await author.call(listComments, { ...on(post), query: { cursor } });
      ids.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    }
    expect([ids[0], ids.length, new Set(ids).size]).toEqual([first.id, 41, 41]);
  });

  test("liking and unliking over and over meets a limit", async ({ world }) => {
    const user = await world.join();
    const post = on(await world.post(user));
    for (let count = 0; count < 120; count++) {
      await user.call(likePost, post);
      await user.call(unlikePost, post);
    }
    expect(await user.outcome(likePost, post)).toBe("like_limit");
    expect((await user.call(getPost, post)).liked).toBe(false);
  });

  test("deleting takes back exactly what was given", async ({ world }) => {
    const [author, reader] = await world.crowd(2);
    const post = await world.post(author);
    await reader.call(likePost, on(post));
    await world.comment(reader, post);
    await reader.call(deleteComment, on(await world.comment(reader, post)));
    expect([await author.points(), await reader.points()]).toEqual([6, 2]);
    await author.call(deletePost, on(post));
    expect([await author.points(), await reader.points()]).toEqual([0, 0]);
  });

  test("a post at 98 points makes a Learner at 103, which is celebrated once", async ({
    world,
  }) => {
    const user = await world.join();
    for (let count = 0; count < 18; count++) {
      const post = await world.post(user);
      if (count < 4) await world.comment(user, post);
    }
    expect(await user.call(getMe)).toMatchObject({ points: 98, badge: "rookie", newBadge: null });
    const post = await world.post(user);
    expect(await user.call(getMe)).toMatchObject({
      points: 103,
      badge: "learner",
      newBadge: "learner",
    });
    expect((await user.call(markBadgeSeen)).newBadge).toBeNull();

    await user.call(deletePost, on(post));
    expect((await user.call(getMe)).badge).toBe("rookie");
    await world.post(user);
    expect(await user.call(getMe)).toMatchObject({ badge: "learner", newBadge: null });
    expect((await user.call(listActivity)).items).toMatchObject([
      { kind: "badge", badge: "learner" },
    ]);
  });
});
