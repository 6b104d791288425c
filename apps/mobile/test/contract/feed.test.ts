import { getMe, listMyPosts } from "@gunbegun/domain/api/account/profile";
import { checkIn, getToday, undoCheckIn } from "@gunbegun/domain/api/circle";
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
  test("a post earns points, and only its own track sees it", async ({ api }) => {
    const [author, other] = [await api.student("YKS"), await api.student("LGS")];
    const post = await author.call(createPost, say("  Üç tur çalıştım. "));
    expect(post).toMatchObject({
      text: "Üç tur çalıştım.",
      track: "YKS",
      quoteId: null,
      likeCount: 0,
    });
    expect(await author.call(getMe)).toMatchObject({ points: 5 });
    expect(texts(await author.call(getFeed))).toEqual([post.text]);
    expect(texts(await author.call(listMyPosts))).toEqual([post.text]);
    expect(texts(await other.call(getFeed))).toEqual([]);
    expect(await other.call(getPost, on(post))).toBe("not_found");
    expect(await other.call(getFeed, { query: { track: "YKS" } })).toBe("not_found");
  });

  test.for([
    [" \n ", "text_empty"],
    ["ç".repeat(501), "text_too_long"],
    ["Beni ara: 0532 000 00 00", "contact_details"],
  ])("bad text is refused with its own code (%#)", async ([text, code], { api }) => {
    expect(await (await api.student()).call(createPost, say(text))).toBe(code);
  });

  test("only its author is told that a post may need support", async ({ api }) => {
    const [author, reader] = [await api.student(), await api.student()];
    const post = await author.call(createPost, say("Artık yaşamak istemiyorum"));
    expect(post.needsSupport).toBe(true);
    expect((await reader.call(getPost, on(post))).needsSupport).toBeFalsy();
  });

  test("a key is replayed before the rate limit, and refused with other text", async ({ api }) => {
    const { call } = await api.student();
    const post = await call(createPost, { ...say("Bir"), key: "k1" });
    expect(await call(createPost, { ...say("Bir"), key: "k1" })).toEqual(post);
    expect(await call(createPost, { ...say("İki"), key: "k1" })).toBe("key_reused");
    expect(await call(createPost, { ...say("İki"), key: "k2" })).toBe("post_too_soon");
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
    expect(await author.call(getMe)).toMatchObject({ points: 6 });
    await reader.call(createComment, { ...on(post), ...say("Kolay gelsin") });
    expect(await reader.call(getPost, on(post))).toMatchObject({ liked: true, commentCount: 1 });
    expect(texts(await author.call(listComments, on(post)))).toEqual(["Kolay gelsin"]);
    expect(await reader.call(unlikePost, on(post))).toEqual({ liked: false, likeCount: 0 });
    expect(await author.call(getMe)).toMatchObject({ points: 5 });
  });

  test("today counts who is in and who answered", async ({ api }) => {
    const [one, other] = [await api.student(), await api.student()];
    const { quoteId, ...today } = await one.call(checkIn);
    expect(today).toMatchObject({
      day: "2027-03-10",
      checkedIn: true,
      checkInCount: 1,
      answers: [],
    });
    await one.call(createPost, say("Yanıtım", { quoteId }));
    await other.call(createPost, say("Başka bir şey"));
    expect(await other.call(getToday)).toMatchObject({
      checkedIn: false,
      checkInCount: 1,
      answerCount: 1,
      answers: [{ text: "Yanıtım" }],
    });
    expect(texts(await other.call(getFeed, { query: { filter: "today" } }))).toEqual(["Yanıtım"]);
    expect(await one.call(undoCheckIn)).toMatchObject({ checkedIn: false, checkInCount: 0 });
  });
});
