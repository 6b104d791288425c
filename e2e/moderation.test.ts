import { getMe } from "@gunbegun/domain/api/account/profile";
import { createComment } from "@gunbegun/domain/api/feed";
import { createReport } from "@gunbegun/domain/api/moderation";
import type { Page } from "@playwright/test";

import { sendMessage } from "../apps/server/src/testing/stories";

import { button, enter, field, goBack, openTab, sheet, text } from "./support/app";
import { checkScreen } from "./support/checks";
import { card, openComposer, openPost, publish, unique } from "./support/community";
import { bubbles, newThread } from "./support/contact";
import { expect, test } from "./support/fixtures";

const MODERATOR = "moderator@example.com";

const choose = (page: Page, name: string) => page.getByRole("radio", { name }).click();

async function openQueue(page: Page) {
  await openTab(page, "Profil");
  await button(page, "Moderasyon").click();
}

async function sendReport(page: Page) {
  await choose(page, "Hakaret ya da zorbalık");
  await button(page, "Şikâyeti gönder").click();
  await expect(sheet(page)).toBeHidden();
}

async function report(page: Page, action: string) {
  await button(page, action).click();
  await sendReport(page);
}

/** The queue is oldest first, so a test's own item is at its end. */
async function scrollTo(page: Page, words: string) {
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(card(page, words)).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
  return card(page, words);
}

test("acceptance check 10: three reports hide a post from all but moderators", async ({
  page,
  demo,
  otherPhone,
}) => {
  const [author, words] = [await demo.newAccount(), unique("Ucuz kaynak satıyorum")];
  const { id } = await publish(author, words);
  const report = { body: { targetType: "post", targetId: id, reason: "spam" } };
  await (await demo.newAccount()).api.call(createReport, report);
  await (await demo.newAccount()).api.call(createReport, report);

  await enter(page, (await demo.newAccount()).email);
  await openTab(page, "Topluluk");
  await openPost(page, words);
  await button(page, "Şikâyet et").click();
  await choose(page, "Reklam ya da spam");
  await checkScreen(page, "report");
  await button(page, "Şikâyeti gönder").click();
  await expect(text(page, "Bu paylaşım artık burada değil")).toBeVisible();
  await goBack(page);
  await expect(card(page, words)).toHaveCount(0);

  const own = await otherPhone(author.email);
  await openTab(own, "Topluluk");
  await expect(own.getByRole("article").first()).toBeVisible();
  await expect(card(own, words)).toHaveCount(0);
  await openTab(own, "Profil");
  await expect(text(own, /^Bu paylaşım şikâyet edildi/)).toBeVisible();
  await expect(button(own, "Moderasyon")).toHaveCount(0);

  const moderator = await otherPhone(MODERATOR);
  await openTab(moderator, "Topluluk");
  await expect(card(moderator, words)).toContainText("İnceleniyor");
  await choose(moderator, "LGS");
  await expect(text(moderator, "LGS · Günün sohbeti")).toBeVisible();
  await expect(card(moderator, words)).toHaveCount(0);
  await openQueue(moderator);
  const item = await scrollTo(moderator, words);
  await expect(item).toContainText("3 kişi şikâyet etti: Reklam ya da spam");
  await expect(item).toContainText("İnceleniyor");
  await checkScreen(moderator, "queue", item);
  await button(await scrollTo(moderator, words), "Sorun yok").click();
  await expect(item).toHaveCount(0);
  await button(page, "Akışı yenile").click();
  await expect(card(page, words)).toBeVisible();
});

test("a moderator suspends an author, and undoes it", async ({ page, demo, otherPhone }) => {
  const [author, words] = [await demo.newAccount(), unique("Kırıcı bir söz")];
  const { id } = await publish(author, words);
  const body = { targetType: "post", targetId: id, reason: "abuse" };
  await (await demo.newAccount()).api.call(createReport, { body });

  await enter(page, MODERATOR);
  await openQueue(page);
  await button(await scrollTo(page, words), "Askıya al").click();
  await checkScreen(page, "suspend");
  await button(sheet(page), "Askıya al").click();
  await expect(card(page, words)).toHaveCount(0);

  const own = await otherPhone(author.email);
  await openTab(own, "Topluluk");
  await expect(own.getByRole("article").first()).toBeVisible();
  await openComposer(own);
  await field(own, "Paylaşımın").fill("Yeniden yazıyorum");
  await expect(text(own, /^Hesabın askıya alındı/)).toBeVisible();
  await expect(button(own, "Paylaş")).toBeDisabled();

  await choose(page, "Geçmiş");
  await expect(card(page, words)).toHaveCount(2);
  await checkScreen(page, "record");
  await button(card(page, words), "Askıyı kaldır").click();
  await expect(text(card(page, words), "Askı kaldırıldı")).toBeVisible();
  await button(card(page, words), "Yeniden göster").click();
  await expect(button(card(page, words), "Yeniden göster")).toHaveCount(0);
  await own.reload();
  await expect(button(own, "Paylaş")).toBeEnabled();
  await goBack(own);
  await openTab(own, "Topluluk");
  await expect(card(own, words)).toBeVisible();
});

test("a moderator approves a teacher, and records how they were verified", async ({
  page,
  demo,
}) => {
  const teacher = await demo.newAccount({ role: "teacher", displayName: unique("Örnek Hoca") });
  await enter(page, MODERATOR);
  await openQueue(page);
  await choose(page, "Öğretmenler");
  await button(await scrollTo(page, teacher.displayName), "Onayla").click();
  await button(sheet(page), "Onayla").click();
  await expect(sheet(page).getByRole("alert")).toHaveText("Önce bir şeyler yaz.");
  await field(page, "Nasıl doğruladın?").fill("Okulunun santralinden teyit ettim.");
  await expect(sheet(page).getByRole("alert")).toHaveCount(0);
  await checkScreen(page, "approval");
  await button(sheet(page), "Onayla").click();
  await expect(card(page, teacher.displayName)).toHaveCount(0);
  await choose(page, "Geçmiş");
  await expect(card(page, teacher.displayName)).toContainText("santralinden teyit ettim");
  expect((await teacher.api.call(getMe)).teacherStatus).toBe("approved");
});

test("a reported comment is hidden, and a reported person can only be cleared or suspended", async ({
  page,
  demo,
  otherPhone,
}) => {
  const [name, words] = [unique("Örnek"), unique("Senden olmaz")];
  const [student, rude] = [await demo.newAccount(), await demo.newAccount({ displayName: name })];
  const { id } = await publish(student, unique("Deneme kötü geçti"));
  await rude.api.call(createComment, { params: { id }, body: { text: words } });
  await enter(page, student.email);
  await page.goto(`posts/${id}`);
  await report(page, "Yorumu şikâyet et");
  await button(card(page, words), new RegExp(`^${name}`)).click();
  await report(page, "Kişiyi şikâyet et");

  const moderator = await otherPhone(MODERATOR);
  await openQueue(moderator);
  await button(await scrollTo(moderator, words), "Gizle").click();
  await expect(card(moderator, words)).toHaveCount(0);
  const person = await scrollTo(moderator, name);
  await expect(person.getByRole("button")).toHaveText(["Sorun yok", "Askıya al"]);
  await button(person, "Sorun yok").click();
  await expect(person).toHaveCount(0);
  await page.goto(`posts/${id}`);
  await expect(text(page, "İlk yorumu sen yaz")).toBeVisible();
});

test("a reported message comes with its context, and once hidden is gone from the thread", async ({
  page,
  demo,
  otherPhone,
}) => {
  const { student, teacher, requestId } = await newThread(demo);
  const words = unique("Uygunsuz bir söz");
  await sendMessage(student.api, { requestId, text: "Üçüncü soruyu anlamadım." });
  await sendMessage(teacher.api, { requestId, text: words });
  await enter(page, student.email);
  await page.goto(`inbox/${requestId}`);
  await button(page, "Bu mesajı şikâyet et").click();
  await page.getByRole("switch", { name: "Önceki 10 mesajı da göster" }).click();
  await sendReport(page);

  const moderator = await otherPhone(MODERATOR);
  await openQueue(moderator);
  const item = await scrollTo(moderator, words);
  await expect(item).toContainText("Üçüncü soruyu anlamadım.");
  await button(item, "Gizle").click();
  await expect(item).toHaveCount(0);
  await page.reload();
  await expect
    .poll(() => bubbles(page))
    .toEqual(["Üçüncü soruyu anlamadım.", "Bu mesajı bir moderatör gizledi."]);
});

test("a post that may need support is acknowledged, not called fine", async ({ page, demo }) => {
  const words = unique("Artık yaşamak istemiyorum");
  await publish(await demo.newAccount(), words);
  await enter(page, MODERATOR);
  await openQueue(page);
  const item = await scrollTo(page, words);
  await expect(button(item, "Sorun yok")).toHaveCount(0);
  await button(item, "Gördüm").click();
  await expect(item).toHaveCount(0);
});

test("a rejected teacher is told, and goes on as a student", async ({ page, demo, otherPhone }) => {
  const teacher = await demo.newAccount({ role: "teacher", displayName: unique("Örnek Hoca") });
  await enter(page, MODERATOR);
  await openQueue(page);
  await choose(page, "Öğretmenler");
  await button(await scrollTo(page, teacher.displayName), "Reddet").click();
  await field(page, "Neden reddediyorsun?").fill("Okulu doğrulamadı.");
  await button(sheet(page), "Reddet").click();
  await expect(card(page, teacher.displayName)).toHaveCount(0);

  const own = await otherPhone(teacher.email);
  await expect(text(own, "Bu hafta")).toBeVisible();
  await button(own, "Bildirimler, 1 yeni").click();
  await expect(text(own, /^Öğretmen başvurun onaylanmadı/)).toBeVisible();
});
