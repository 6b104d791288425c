import { listMyPosts, updateMe } from "@gunbegun/domain/api/account/profile";
import { logout } from "@gunbegun/domain/api/account/sign-in";
import { createPost, deletePost, getFeed, getPost, likePost } from "@gunbegun/domain/api/feed";
import { hideReported } from "@gunbegun/domain/api/moderation";
import { blockUser, unblockUser } from "@gunbegun/domain/api/people";
import { DAY, HOUR, SECOND } from "@gunbegun/domain/days";
import { textLength } from "@gunbegun/domain/text";
import { describe, expect, test } from "vitest";

import { on, onUser, tally, times } from "../../../test/client";
import { onEachDatabase, SELF_HARM } from "../../../test/world";

const saying = (text, key?) => ({ body: { text }, key });

onEachDatabase(() => {
  describe("posting", () => {
    test("a retry after a lost reply gives one post, five points and no rate limit", async ({
      world,
    }) => {
      const user = await world.join();
      const replies = await Promise.all(
        times(5, () => user.call(createPost, saying("Merhaba", "k"))),
      );
      expect(await world.feedIds(user)).toEqual([replies[0].id]);
      expect(replies).toEqual(times(5, () => replies[0]));
      expect(await user.points()).toBe(5);
    });

    test("a key belongs to one user and one request, and a refusal does not use it up", async ({
      world,
    }) => {
      const [user, other] = await world.crowd(2);
      await user.call(createPost, saying("Bir", "k"));
      expect(await user.outcome(createPost, saying("İki", "k"))).toBe("key_reused");
      expect((await other.call(createPost, saying("Bir", "k"))).authorId).toBe(other.id);
      expect(await user.outcome(createPost, saying("İki", "new"))).toBe("post_too_soon");
      world.now += 30 * SECOND;
      expect(await user.outcome(createPost, saying("İki", "new"))).toBe("ok");
    });

    test("of many posts at one instant one is saved, and the rest are told the wait", async ({
      world,
    }) => {
      const user = await world.join();
      expect(await tally(times(8, () => user.outcome(createPost, saying("Merhaba"))))).toEqual({
        ok: 1,
        post_too_soon: 7,
      });
      world.now += 12 * SECOND;
      expect((await user.try(createPost, saying("Merhaba"))).body.retryAfter).toBe(18);
    });

    test("30 posts fill the Istanbul day, deleted ones too", async ({ world }) => {
      const user = await world.join();
      for (let count = 0; count < 30; count++)
        await user.call(deletePost, on(await world.post(user)));
      expect((await user.try(createPost, saying("Merhaba"))).body).toMatchObject({
        code: "post_daily_limit",
        retryAfter: 12 * 3600 - 900,
      });
      world.now += 12 * HOUR - 900 * SECOND;
      expect(await user.outcome(createPost, saying("Merhaba"))).toBe("ok");
    });

    test("the server counts a text as the composer does", async ({ world }) => {
      const user = await world.join();
      const atLimit = [
        `${"a".repeat(495)}👨‍👩‍👧`,
        `${`${"a".repeat(24)}\r\n`.repeat(19)}${"a".repeat(25)}\r\n`,
        "s\u0327".repeat(500),
      ];
      for (const text of atLimit) {
        expect(textLength(text)).toBe(500);
        expect([...(await world.post(user, { text })).text]).toHaveLength(500);
        expect(await user.outcome(createPost, saying(`a${text}`))).toBe("text_too_long");
      }
      expect(await user.outcome(createPost, saying(" \u200B\n\u3164"))).toBe("text_empty");
    });

    test("contact details are refused, while numbers, markup and SQL stay text", async ({
      world,
    }) => {
      const user = await world.join();
      expect(await user.outcome(createPost, saying("Yaz bana: 0532 123 45 67"))).toBe(
        "contact_details",
      );
      const text = `532 + 123 kaç? <b>"x"</b> '); drop table posts; -- \\`;
      await world.post(user, { text });
      expect((await user.call(getFeed)).items[0].text).toBe(text);
    });

    test("a self-harm match is saved, and marked for its author alone", async ({ world }) => {
      const [author, reader] = await world.crowd(2);
      const post = await world.post(author, { text: SELF_HARM });
      expect(post.needsSupport).toBe(true);
      expect(await reader.call(getPost, on(post))).not.toHaveProperty("needsSupport");
      expect((await reader.call(getFeed)).items).toEqual([await reader.call(getPost, on(post))]);
    });

    test("a post stays on its track when its author moves, and can still be deleted", async ({
      world,
    }) => {
      const [user, stayer] = await world.crowd(2);
      const post = await world.post(user);
      await user.call(updateMe, { body: { track: "LGS" } });
      expect(await world.feedIds(user)).toEqual([]);
      expect(await world.feedIds(stayer)).toEqual([post.id]);
      expect((await user.call(listMyPosts)).items).toEqual([post]);
      await user.call(deletePost, on(post));
      expect(await world.feedIds(stayer)).toEqual([]);
    });

    test("only a teacher with both tracks reaches the other feed", async ({ world }) => {
      const [student, lgs, teacher] = [
        await world.join(),
        await world.join({ track: "LGS" }),
        await world.teacher(),
      ];
      expect(await student.outcome(createPost, { body: { text: "Selam", track: "LGS" } })).toBe(
        "not_found",
      );
      await teacher.call(updateMe, { body: { tracks: ["YKS", "LGS"] } });
      const post = await world.post(teacher, { track: "LGS" });
      expect(post.author.isTeacher).toBe(true);
      expect(await world.feedIds(lgs)).toEqual([post.id]);
      expect(await world.feedIds(teacher, { track: "LGS" })).toEqual([post.id]);
      expect(await world.feedIds(student)).toEqual([]);
    });
  });

  describe("the feed", () => {
    test.for(["", "today", "friends"])(
      "pages with filter=%s neither repeat nor skip while others post",
      async (filter, { world }) => {
        const [reader, ...authors] = await world.crowd(4);
        for (const author of authors) await world.befriend(reader, author);
        const answer = (index) =>
          world.post(authors[index % 3], { quoteId: world.todaysQuoteId() });
        const written = [];
        for (let index = 0; index < 40; index++) written.unshift((await answer(index)).id);

        const first = await reader.call(getFeed, { query: { filter, cursor: "" } });
        await answer(0);
        await authors[0].call(deletePost, on(first.items[0]));
        const second = await reader.call(getFeed, { query: { filter, cursor: first.nextCursor } });
        expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(written);
        expect(second.nextCursor).toBeNull();
      },
    );

    test("the filters keep today's answers, or friends' posts", async ({ world }) => {
      const [reader, friend, other] = await world.crowd(3);
      await world.befriend(friend, reader);
      const quoteId = world.todaysQuoteId();
      await world.post(other, { quoteId });
      world.now += DAY;
      const late = await world.post(friend, { quoteId });
      const answer = await world.post(other, { quoteId: world.todaysQuoteId() });
      expect(late.quoteId).toBe(quoteId);
      expect(await world.feedIds(reader, { filter: "today" })).toEqual([answer.id]);
      expect(await world.feedIds(reader, { filter: "friends" })).toEqual([late.id]);
      expect(await reader.outcome(createPost, { body: { text: "Selam", quoteId: 1e6 } })).toBe(
        "invalid_request",
      );
    });

    test("callers who come in at the same instant each get their own page", async ({ world }) => {
      const [author, liker, blocker, leaver] = await world.crowd(4);
      const lgs = await world.join({ track: "LGS" });
      const [older, newer, other] = [
        await world.post(author),
        await world.post(liker),
        await world.post(lgs),
      ];
      await liker.call(likePost, on(older));
      await blocker.call(blockUser, onUser(author));
      await leaver.call(logout, { body: leaver.tokens });
      const page = (...items) => ({ items, nextCursor: null });
      const expected = [
        [author, page(newer, { ...older, likeCount: 1 })],
        [leaver, expect.objectContaining({ code: "unauthorized" })],
        [liker, page(newer, { ...older, likeCount: 1, liked: true })],
        [blocker, page(newer)],
        [lgs, page(other)],
      ];
      const calls = times(8, () => expected).flat();
      const replies = await Promise.all(calls.map(([user]) => user.send(getFeed)));
      expect(replies.map(({ body }) => body)).toEqual(calls.map(([, body]) => body));
    });

    test("a page that was read before shows every change at once", async ({ world }) => {
      const [author, reader] = await world.crowd(2);
      const moderator = await world.moderator();
      const post = await world.post(author);
      const seenBy = async (user) => (await user.call(getFeed)).items;
      await seenBy(reader);

      await reader.call(likePost, on(post));
      expect(await seenBy(reader)).toMatchObject([{ liked: true, likeCount: 1 }]);
      expect(await seenBy(author)).toMatchObject([{ liked: false, likeCount: 1 }]);
      await author.call(updateMe, { body: { displayName: "Yeni ad" } });
      expect(await seenBy(reader)).toMatchObject([{ author: { displayName: "Yeni ad" } }]);
      await author.call(blockUser, onUser(reader));
      expect(await seenBy(reader)).toEqual([]);
      await author.call(unblockUser, onUser(reader));
      await moderator.call(hideReported, on(await world.report(reader, "post", post)));
      expect(await seenBy(moderator)).toMatchObject([{ hidden: true }]);
      expect(await seenBy(reader)).toEqual([]);
    });
  });
});
