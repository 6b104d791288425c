import { EventEmitter, once } from "node:events";

import { getMe, listMyPosts } from "@gunbegun/domain/api/account/profile";
import { createComment, getPost } from "@gunbegun/domain/api/feed";

import { button, enter, field, goBack, openTab, sheet, text } from "./support/app";
import { checkScreen } from "./support/checks";
import {
  allButTheApp,
  card,
  earn,
  openComposer,
  openPost,
  publish,
  unique,
} from "./support/community";
import type { Account } from "./support/demo";
import { expect, test } from "./support/fixtures";

const ownPosts = async (account: Account) => (await account.api.call(listMyPosts)).items;

test("acceptance check 6: a YKS post is not in the LGS feed", async ({
  page,
  demo,
  otherPhone,
}) => {
  const [yks, lgs] = [await demo.newAccount(), await demo.newAccount({ track: "LGS" })];
  const [words, lgsWords] = [unique("Türev çalıştım"), unique("Üslü sayılar")];
  await publish(lgs, lgsWords);
  await enter(page, yks.email);
  await openTab(page, "Topluluk");
  await button(page, "Yeni paylaşım").click();
  await checkScreen(page, "rules");
  await button(page, "Anladım").click();
  await field(page, "Paylaşımın").fill(words);
  await checkScreen(page, "compose");
  await button(page, "Topluluk kuralları").click();
  await checkScreen(page, "rules-again");
  await goBack(page);
  await button(page, "Paylaş").click();
  await expect(card(page, words)).toBeVisible();
  await expect(card(page, lgsWords)).toHaveCount(0);

  const other = await otherPhone(lgs.email);
  await openTab(other, "Topluluk");
  await expect(card(other, lgsWords)).toBeVisible();
  await expect(card(other, words)).toHaveCount(0);
  await other.goto(`posts/${(await ownPosts(yks))[0]?.id}`);
  await expect(text(other, "Bu paylaşım artık burada değil")).toBeVisible();
});

test("acceptance check 7: a post takes 98 points to 103 and a new badge", async ({
  page,
  demo,
}) => {
  const student = await demo.newAccount();
  await earn(demo, student, 20, 19);
  await enter(page, student.email);
  await openTab(page, "Profil");
  await expect(button(page, /^Çaylak 98 puan .*2 puan kaldı/)).toBeVisible();

  await openTab(page, "Topluluk");
  await openComposer(page);
  await field(page, "Paylaşımın").fill(unique("Paragraf bitti"));
  await button(page, "Paylaş").click();
  await expect(text(sheet(page), "Çırak")).toBeVisible();
  await checkScreen(page, "new-badge");
  await button(sheet(page), "Tamam").click();

  await openTab(page, "Profil");
  await page.reload();
  await expect(card(page, "Paragraf bitti")).toBeVisible();
  await expect(sheet(page)).toHaveCount(0);
  await checkScreen(page, "profile");
  await button(page, /^Çırak 103 puan/).click();
  await checkScreen(page, "ranks");
});

test("acceptance check 8: offline, posting waits and the draft stays", async ({
  page,
  context,
  demo,
}) => {
  const [earlier, words] = [unique("Önceden görülen"), unique("Tünelde yazdım")];
  await publish(await demo.newAccount(), earlier);
  await enter(page, (await demo.newAccount()).email);
  await openTab(page, "Topluluk");
  await expect(card(page, earlier)).toBeVisible();

  await context.setOffline(true);
  await expect(text(page, "Çevrimdışısın")).toBeVisible();
  await expect(card(page, earlier)).toBeVisible();
  await openComposer(page);
  await field(page, "Paylaşımın").fill(words);
  await expect(button(page, "Paylaş")).toBeDisabled();

  await page.route(allButTheApp, (route) => route.abort());
  await context.setOffline(false);
  await page.goto("community");
  await expect(text(page, "Çevrimdışısın")).toBeVisible();
  await expect(card(page, earlier)).toBeVisible();
  await checkScreen(page, "feed-offline");
  await openPost(page, earlier);
  await expect(field(page, "Yorumun")).toBeVisible();
  await goBack(page);

  await button(page, "Yeni paylaşım").click();
  await expect(button(page, "Paylaş")).toBeDisabled();
  await page.unroute(allButTheApp);
  await expect(field(page, "Paylaşımın")).toHaveValue(words);
  await button(page, "Paylaş").click();
  await expect(card(page, words)).toBeVisible();
});

test("a lost reply gives one post and five points, also across a restart", async ({
  page,
  demo,
}) => {
  const [student, words] = [await demo.newAccount(), unique("Yanıtı kaybolan")];
  await enter(page, student.email);
  await openTab(page, "Topluluk");
  await openComposer(page);
  await page.route("**/posts", (route) => route.fetch().then(() => route.abort()));
  await field(page, "Paylaşımın").fill(words);
  await button(page, "Paylaş").click();
  await expect(button(page, "Yeniden dene")).toBeVisible();

  await page.unroute("**/posts");
  await page.reload();
  await expect(field(page, "Paylaşımın")).toHaveValue(words);
  await button(page, "Paylaş").click();
  await expect(text(page, "Paylaşıldı.")).toBeVisible();
  expect(await ownPosts(student)).toHaveLength(1);
  expect((await student.api.call(getMe)).points).toBe(5);
});

test("the counter and the server agree, and each refusal says why", async ({ page, demo }) => {
  const student = await demo.newAccount();
  await enter(page, student.email);
  await openTab(page, "Topluluk");
  await openComposer(page);
  const post = field(page, "Paylaşımın");
  await post.fill(" \n\u200B");
  await button(page, "Paylaş").click();
  await expect(page.getByRole("alert")).toHaveText("Önce bir şeyler yaz.");
  await post.fill("Beni ara 0532 123 45 67");
  await button(page, "Paylaş").click();
  await expect(page.getByRole("alert")).toContainText("telefon, adres, e-posta");

  const atTheLimit = `${"a".repeat(248)}\r\n${"ş".repeat(248)}👩‍🎓`;
  await post.fill(`${atTheLimit}.`);
  await expect(page.getByRole("alert")).toContainText("1 karakter kısaltman");
  await post.fill(atTheLimit);
  await expect(text(page, "500 / 500")).toBeVisible();
  await button(page, "Paylaş").click();

  await button(page, "Yeni paylaşım").click();
  await post.fill("Hemen bir tane daha");
  await button(page, "Paylaş").click();
  await expect(text(page, /^Az önce paylaşım yaptın\. \d+ saniye sonra/)).toBeVisible();
  await expect(post).toHaveValue("Hemen bir tane daha");
  expect(await ownPosts(student)).toMatchObject([{ text: atTheLimit.replace("\r", "") }]);
});

test("like, unlike, like with slow replies and a refresh between ends as one like", async ({
  page,
  demo,
}) => {
  const [student, words] = [await demo.newAccount(), unique("Beğenilecek")];
  const { id } = await publish(await demo.newAccount(), words);
  await enter(page, student.email);
  await openTab(page, "Topluluk");
  const like = button(card(page, words), "Beğen");
  const liked = button(card(page, words), "Beğeniyi geri al, 1 beğeni");

  const gate = new EventEmitter();
  const opened = once(gate, "open");
  await page.route("**/like", async (route) => {
    const response = await route.fetch();
    await opened;
    await route.fulfill({ response });
  });
  await like.click();
  await liked.click();
  await button(page, "Akışı yenile").click();
  await expect(button(page, "Akışı yenile")).toBeEnabled();
  await like.click();
  await expect(liked).toBeVisible();
  await Promise.all([page.waitForResponse("**/like"), gate.emit("open")]);
  await expect(liked).toBeVisible();

  await page.route("**/like", (route) => route.fulfill({ status: 500 }));
  await liked.click();
  await expect(button(page, "Yeniden dene")).toBeVisible();
  await expect(liked).toBeVisible();
  const post = await student.api.call(getPost, { params: { id } });
  expect(post).toMatchObject({ liked: true, likeCount: 1 });
});

test("an answer is found under today's filter, commented on and deleted", async ({
  page,
  demo,
}) => {
  const [student, friend] = [await demo.newAccount(), await demo.newAccount()];
  const [words, plain] = [unique("Masamı toplayarak"), unique("Yanıt değil")];
  await publish(friend, plain);
  await enter(page, student.email);
  await openTab(page, "Topluluk");
  await button(page, /^(Yanıtla|İlk yanıtı sen yaz)$/).click();
  await button(page, "Anladım").click();
  await field(page, "Paylaşımın").fill(words);
  await button(page, "Paylaş").click();
  await expect(card(page, words)).toContainText("Günün sohbeti");
  await expect(card(page, plain)).toBeVisible();
  await page.getByRole("radio", { name: "Bugün" }).click();
  await expect(card(page, plain)).toHaveCount(0);

  const params = { id: (await ownPosts(student))[0]?.id ?? "" };
  await friend.api.call(createComment, { params, body: { text: "<b>Eline</b> sağlık" } });
  await openPost(page, words);
  await expect(card(page, "<b>Eline</b> sağlık")).toBeVisible();
  await field(page, "Yorumun").fill("Sağ ol, sana da");
  await button(page, "Gönder").click();
  await expect(card(page, "Sağ ol, sana da")).toBeVisible();
  await expect(field(page, "Yorumun")).toHaveValue("");
  await checkScreen(page, "post");
  await goBack(page);

  await button(card(page, words), "2 yorum").click();
  await button(card(page, "Sağ ol, sana da"), "Yorumu sil").click();
  await checkScreen(page, "delete-comment");
  await button(sheet(page), "Sil").click();
  await expect(card(page, "Sağ ol, sana da")).toHaveCount(0);
  await button(page, "Paylaşımı sil").click();
  await checkScreen(page, "delete-post");
  await button(sheet(page), "Sil").click();
  await expect(button(page, "Yeni paylaşım")).toBeVisible();
  await expect(card(page, words)).toHaveCount(0);
});

test("self-harm wording opens Support at once, sent or not", async ({ page, demo }) => {
  const student = await demo.newAccount();
  const care = text(page, "Zor bir zamandan geçiyor olabilirsin");
  await enter(page, student.email);
  await openTab(page, "Topluluk");
  await openComposer(page);
  await page.route("**/posts", (route) => route.fulfill({ status: 500 }), { times: 1 });
  await field(page, "Paylaşımın").fill("Artık yaşamak istemiyorum");
  await button(page, "Paylaş").click();
  await expect(care).toBeVisible();

  await goBack(page);
  await button(page, "Paylaş").click();
  await expect.poll(() => ownPosts(student)).toHaveLength(1);
  await expect(page.getByLabel("Paylaşımın", { exact: true })).toHaveCount(0);
  await expect(care).toBeVisible();
  await goBack(page);
  await expect(button(page, "Yeni paylaşım")).toBeVisible();
});

test("the sample community fills Home and the feed, and marks where today ends", async ({
  page,
}) => {
  await enter(page, "ogrenci@example.com");
  await text(page, /^(Zeynep|Emir) masada$/).click();
  await expect(text(sheet(page), /^\d+ kişi “varım” dedi$/)).toBeVisible();
  await checkScreen(page, "home-circle");
  await button(sheet(page), "Kapat").click();
  await openTab(page, "Topluluk");
  await expect(page.getByRole("article").first()).toBeVisible();
  await checkScreen(page, "feed");
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(text(page, "Bugünün paylaşımları bu kadar")).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
});

test("a feed of 2,000 posts keeps few of them mounted", async ({ page, demo }) => {
  const student = await demo.newAccount();
  const model = await publish(student, "Kalıp");
  await page.route("**/feed?*", (route) => {
    const from = Number(new URL(route.request().url()).searchParams.get("cursor"));
    const items = Array.from({ length: 100 }, (_, at) => from + at + 1).map((place) => ({
      ...model,
      id: String(place),
      text: `Sıra ${place}.`,
    }));
    return route.fulfill({ json: { items, nextCursor: from < 1900 ? `${from + 100}` : null } });
  });
  await enter(page, student.email);
  await openTab(page, "Topluluk");
  await card(page, "Sıra 1.").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    await expect(card(page, "Sıra 2000.")).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
  expect(await page.getByRole("article").count()).toBeLessThan(40);
});

test("a new comment comes into view, also past pages that were not read yet", async ({
  page,
  demo,
}) => {
  const { id } = await publish(await demo.newAccount(), unique("Çok konuşulan"));
  for (const writer of await Promise.all([1, 2, 3].map(() => demo.newAccount()))) {
    for (let written = 0; written < 15; written++) {
      await writer.api.call(createComment, { params: { id }, body: { text: "Kolay gelsin" } });
    }
  }
  await enter(page, (await demo.newAccount()).email);
  await page.goto(`posts/${id}`);
  await field(page, "Yorumun").fill("En sona ben yazdım");
  await button(page, "Gönder").click();
  await expect(card(page, "En sona ben yazdım")).toBeInViewport();
});
