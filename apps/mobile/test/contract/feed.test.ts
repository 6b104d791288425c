import { listMyPosts } from "@gunbegun/domain/api/account/profile";
import { getToday } from "@gunbegun/domain/api/circle";
import {
  createComment,
  createPost,
  getFeed,
  getPost,
  likePost,
  listComments,
  unlikePost,
} from "@gunbegun/domain/api/feed";
import { PAGE_SIZE } from "@gunbegun/domain/community";
import { SECOND } from "@gunbegun/domain/days";
import { expect, test } from "vitest";

import { on, onBothSides, pass } from "./sides";

const say = (text, more = {}) => ({ body: { text, ...more } });
const texts = ({ items }) => items.map(({ text }) => text);

onBothSides(() => {
  test("a post is cleaned, and is in the feed and its author's list", async ({ api }) => {
    const { call } = await api.student();
    const post = await call(createPost, say("  Üç tur çalıştım. "));
    expect(post).toMatchObject({ text: "Üç tur çalıştım.", track: "YKS", quoteId: null });
    expect(texts(await call(getFeed))).toEqual([post.text]);
    expect(texts(await call(listMyPosts))).toEqual([post.text]);
  });

  test.for([
    [" \n ", "text_empty"],
    ["ç".repeat(501), "text_too_long"],
    ["Beni ara: 0532 000 00 00", "contact_details"],
  ])("bad text is refused with its own code (%#)", async ([text, code], { api }) => {
    expect(await (await api.student()).call(createPost, say(text))).toBe(code);
  });

  test("a key is replayed, and refused with other text", async ({ api }) => {
    const { call } = await api.student();
    const post = await call(createPost, { ...say("Bir"), key: "k1" });
    expect(await call(createPost, { ...say("Bir"), key: "k1" })).toEqual(post);
    expect(await call(createPost, { ...say("İki"), key: "k1" })).toBe("key_reused");
    pass(30 * SECOND);
    await call(createPost, { ...say("İki"), key: "k2" });
    expect(texts(await call(getFeed))).toEqual(["İki", "Bir"]);
  });

  test("the feed comes in pages, newest first", async ({ api }) => {
    const { call } = await api.student();
    for (let index = 0; index <= PAGE_SIZE; index++) {
      await call(createPost, say(`Gönderi ${index}`));
      pass(30 * SECOND);
    }
    const first = await call(getFeed);
    const last = await call(getFeed, { query: { cursor: first.nextCursor } });
    expect(first.items).toHaveLength(PAGE_SIZE);
    expect([texts(last), last.nextCursor]).toEqual([["Gönderi 0"], null]);
  });

  test("a like counts once and can be taken back; a comment counts too", async ({ api }) => {
    const [author, reader] = [await api.student(), await api.student()];
    const post = await author.call(createPost, say("Merhaba"));
    await reader.call(likePost, on(post));
    expect(await reader.call(likePost, on(post))).toEqual({ liked: true, likeCount: 1 });
    await reader.call(createComment, { ...on(post), ...say("Kolay gelsin") });
    expect(await reader.call(getPost, on(post))).toMatchObject({ liked: true, commentCount: 1 });
    expect(texts(await author.call(listComments, on(post)))).toEqual(["Kolay gelsin"]);
    expect(await reader.call(unlikePost, on(post))).toEqual({ liked: false, likeCount: 0 });
  });

  test("an empty day invents nobody", async ({ api }) => {
    expect(await (await api.student()).call(getToday)).toMatchObject({
      ...{ day: "2027-03-10", checkInCount: 0, stepCount: 0, answerCount: 0 },
      table: { count: 0, seated: false, friends: [] },
    });
  });
});
