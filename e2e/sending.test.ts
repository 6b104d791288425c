import { EventEmitter, once } from "node:events";

import { listMyPosts, updateMe } from "@gunbegun/domain/api/account/profile";
import { declineContactRequest, listContactRequests } from "@gunbegun/domain/api/chat";
import { createComment, listComments } from "@gunbegun/domain/api/feed";
import type { Route } from "@playwright/test";

import { button, enter, field, goBack, openTab, sheet, text } from "./support/app";
import { checkScreen, setTextSize, SMALL_PHONE } from "./support/checks";
import { card, openComposer, publish, unique } from "./support/community";
import { newTeacher } from "./support/contact";
import { expect, test } from "./support/fixtures";

const ownPosts = async ({ api }) => (await api.call(listMyPosts)).items;

/** The server gets these calls, and the phone never hears its answers. */
const loseReplies = (page, method, address) =>
  page.route(address, (route) =>
    route.request().method() === method
      ? route.fetch().then(() => route.abort())
      : route.fallback(),
  );

async function write(page, { email }, words) {
  await enter(page, email);
  await openTab(page, "Topluluk");
  await openComposer(page);
  await field(page, "Paylaşımın").fill(words);
}

test("abuse is refused kindly, and the draft stays to be reworded", async ({ page, demo }) => {
  const student = await demo.newAccount();
  await write(page, student, "Yine mi türev, siktir git");
  await button(page, "Paylaş").click();
  await expect(text(page, /birini incitebilir/)).toBeVisible();
  await expect(field(page, "Paylaşımın")).toHaveValue("Yine mi türev, siktir git");
  await checkScreen(page, "compose-refused");
  expect(await ownPosts(student)).toEqual([]);
  await page.setViewportSize(SMALL_PHONE);
  await setTextSize(page, "200%");
  await expect(text(page, /birini incitebilir/)).toBeInViewport({ ratio: 1 });

  await field(page, "Paylaşımın").fill(`Yine mi türev${"\n".repeat(400)}cok sikildim`);
  await button(page, "Paylaş").click();
  await expect(text(page, "Paylaşıldı.")).toBeVisible();
  expect(await ownPosts(student)).toMatchObject([{ text: "Yine mi türev\n\ncok sikildim" }]);
});

test("a retry sends what is on screen", async ({ page, demo }) => {
  const student = await demo.newAccount();
  await write(page, student, "Örnek Lisesi’nde deneme vardı");
  await page.route("**/posts", (route) => route.fulfill({ status: 500 }), { times: 1 });
  await button(page, "Paylaş").click();
  await expect(button(page, "Yeniden dene")).toBeVisible();
  await field(page, "Paylaşımın").fill("Okulda deneme vardı");
  await button(page, "Yeniden dene").click();
  await expect(text(page, "Paylaşıldı.")).toBeVisible();
  expect(await ownPosts(student)).toMatchObject([{ text: "Okulda deneme vardı" }]);
});

test("a typo corrected after a lost reply makes no second post", async ({ page, demo }) => {
  const student = await demo.newAccount();
  await write(page, student, "Türev btti");
  await loseReplies(page, "POST", "**/posts");
  await button(page, "Paylaş").click();
  await expect(button(page, "Yeniden dene")).toBeVisible();
  await page.unroute("**/posts");
  await field(page, "Paylaşımın").fill("Türev bitti");
  await button(page, "Paylaş").click();
  await expect(text(page, /^Yazının önceki hâli bize ulaşmış/)).toBeVisible();
  await expect(field(page, "Paylaşımın")).toHaveValue("Türev bitti");
  expect(await ownPosts(student)).toMatchObject([{ text: "Türev btti" }]);
});

test("a deletion whose replies are lost is seen to have worked", async ({ page, demo }) => {
  const student = await demo.newAccount();
  const { id } = await publish(student, unique("Silinecek"));
  await student.api.call(createComment, { params: { id }, body: { text: "Bu da" } });
  await enter(page, student.email);
  await page.goto(`posts/${id}`);
  await loseReplies(page, "DELETE", /\/(posts|comments)\/[\w-]+$/);
  await button(page, "Yorumu sil").click();
  await button(sheet(page), "Sil").click();
  await expect(text(page, "Yorum silindi.")).toBeVisible();
  await button(page, "Paylaşımı sil").click();
  await button(sheet(page), "Sil").click();
  await expect(text(page, "Paylaşımın silindi.")).toBeVisible();
});

test("a failed deletion of a post on a former track is not called done", async ({ page, demo }) => {
  const student = await demo.newAccount({ track: "LGS" });
  await publish(student, unique("Eskiden"));
  await student.api.call(updateMe, { body: { track: "YKS" } });
  await enter(page, student.email);
  await page.route("**/posts/*", (route) =>
    route.request().method() === "DELETE" ? route.fulfill({ status: 500 }) : route.fallback(),
  );
  await openTab(page, "Profil");
  await button(page, "Paylaşımı sil").click();
  await button(sheet(page), "Sil").click();
  await expect(button(page, "Yeniden dene")).toBeVisible();
  await expect(text(page, "Paylaşımın silindi.")).toBeHidden();
});

test("a refusal that comes after the composer was left is still said", async ({ page, demo }) => {
  const student = await demo.newAccount();
  await write(page, student, "Bir şey daha");
  await publish(student, unique("Az önce"));
  const sending = new Promise<Route>((hold) => void page.route("**/posts", hold));
  await button(page, "Paylaş").click();
  const held = await sending;
  await goBack(page);
  await expect(field(page, "Paylaşımın")).toHaveCount(0);
  await held.continue();
  await expect(text(page, /^Az önce paylaşım yaptın/)).toBeVisible();
});

test("a contact request that was declined meanwhile is not called sent", async ({ page, demo }) => {
  const [student, teacher] = [await demo.newAccount(), await newTeacher(demo)];
  await enter(page, student.email);
  await page.goto(`teachers/${teacher.id}`);
  await field(page, "Notun").fill("Optikte takıldım.");
  await loseReplies(page, "POST", "**/contact-requests");
  await button(page, "İstek gönder").click();
  await expect(button(page, "Yeniden dene")).toBeVisible();
  await expect(button(page, "Sohbeti aç")).toBeVisible();
  await page.unroute("**/contact-requests");

  const [{ id }] = (await teacher.api.call(listContactRequests)).items;
  await teacher.api.send(declineContactRequest, { params: { id } });
  await expect(field(page, "Notun")).toHaveValue("Optikte takıldım.");
  await button(page, "İstek gönder").click();
  await expect(text(page, /daha önce ulaşmış\. Bu istek kabul edilmedi/)).toBeVisible();
});

test("typing on after Send keeps only the new words in the box", async ({ page, demo }) => {
  const student = await demo.newAccount();
  const { id } = await publish(student, unique("Konuşalım"));
  await enter(page, student.email);
  await page.goto(`posts/${id}`);
  const gate = new EventEmitter();
  const opened = once(gate, "open");
  await field(page, "Yorumun").fill("Bir.");
  await page.route("**/comments", async (route) => {
    if (route.request().method() === "POST") await opened;
    await route.continue();
  });
  await button(page, "Gönder").click();
  await field(page, "Yorumun").fill("Bir. İki.");
  gate.emit("open");
  await expect(field(page, "Yorumun")).toHaveValue("İki.");
  await button(page, "Gönder").click();
  await expect(card(page, "İki.")).toBeVisible();
  const { items } = await student.api.call(listComments, { params: { id } });
  expect(items.map((comment) => comment.text)).toEqual(["Bir.", "İki."]);
});

test("a reopened answer still answers the day's question", async ({ page, demo }) => {
  const [student, words] = [await demo.newAccount(), unique("Yarım kalan yanıt")];
  await enter(page, student.email);
  await openTab(page, "Topluluk");
  await button(page, /^(Yanıtla|İlk yanıtı sen yaz)$/).click();
  await button(page, "Anladım").click();
  await field(page, "Paylaşımın").fill(words);
  await goBack(page);
  await page.reload();
  await button(page, "Yeni paylaşım").click();
  await button(page, "Paylaş").click();
  await expect(card(page, words)).toContainText("Günün sohbeti");
});
