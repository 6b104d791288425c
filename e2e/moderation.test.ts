import { deleteMe, getMe } from "@gunbegun/domain/api/account/profile";
import { createComment, getFeed, likePost } from "@gunbegun/domain/api/feed";
import { createReport } from "@gunbegun/domain/api/moderation";
import { blockUser } from "@gunbegun/domain/api/people";
import { getTeacherSettings } from "@gunbegun/domain/api/teachers";
import { REMOVED_NAME } from "@gunbegun/domain/people/names";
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
  await button(page, /^Moderasyon/).click();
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
  await expect(button(own, /^Moderasyon/)).toHaveCount(0);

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
  await button(await scrollTo(moderator, words), "Sorun yok, yayına al").click();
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

test("a moderator approves a teacher by their application, and can take it back", async ({
  page,
  demo,
  otherPhone,
}) => {
  const teacher = await demo.newAccount({ role: "teacher", displayName: unique("Örnek Hoca") });
  const school = "Örnek Lisesi, 0212 555 00 00";
  const own = await otherPhone(teacher.email);
  await button(own, /Hesabın onay bekliyor/).click();
  await button(own, "Başvurunu yaz").click();
  await field(own, "Okulun ve iletişim bilgin").fill(school);
  await checkScreen(own, "application");
  await button(sheet(own), "Kaydet").click();
  await expect(button(own, "Başvurunu düzenle")).toBeVisible();

  await enter(page, MODERATOR);
  await openQueue(page);
  await choose(page, "Öğretmenler");
  const applicant = await scrollTo(page, teacher.displayName);
  await expect(applicant).toContainText(`${school}${teacher.email}`);
  await checkScreen(page, "applicant", applicant);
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
  await own.reload();
  await own.getByRole("switch", { name: /^E-postayla haber ver/ }).click();
  await expect.poll(() => teacher.api.call(getTeacherSettings)).toMatchObject({ wantsMail: false });

  await button(card(page, teacher.displayName), "Onayı geri al").click();
  await expect(text(card(page, teacher.displayName), "Onay geri alındı")).toBeVisible();
  expect((await teacher.api.call(getMe)).teacherStatus).toBe("pending");
});

test("a reported comment is hidden, and a reported name is removed", async ({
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
  await expect(person.getByRole("button")).toHaveText(["Sorun yok", "Adı kaldır", "Askıya al"]);
  await button(person, "Adı kaldır").click();
  await expect(person).toHaveCount(0);
  expect((await rude.api.call(getMe)).displayName).toBe(REMOVED_NAME);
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

test("a worried reader brings the author Support and tells a moderator", async ({
  page,
  demo,
  otherPhone,
}) => {
  const [author, words] = [await demo.newAccount(), unique("Herkese iyi bakın")];
  const { id } = await publish(author, words);
  await enter(page, (await demo.newAccount()).email);
  await page.goto(`posts/${id}`);
  await checkScreen(page, "post-worry");
  await button(page, "Onun için endişeleniyorum").click();
  await checkScreen(page, "worry");
  await button(page, "Haber ver").click();
  await expect(sheet(page)).toBeHidden();
  await expect(text(page, words)).toBeVisible();

  const own = await otherPhone(author.email);
  await openTab(own, "Topluluk");
  await expect(button(own, /^Biri seni merak ediyor/)).toBeVisible();
  await checkScreen(own, "worried-about");
  await button(own, /^Biri seni merak ediyor/).click();
  await expect(text(own, "Şimdi yardım al")).toBeVisible();
  await goBack(own);
  await expect(button(own, /^Biri seni merak ediyor/)).toHaveCount(0);

  const moderator = await otherPhone(MODERATOR);
  await openTab(moderator, "Topluluk");
  await button(moderator, /destek gerekebilir/).click();
  const item = await scrollTo(moderator, words);
  await expect(item).toContainText("1 kişi onun için endişeleniyor");
  await expect(button(item, "Sorun yok")).toHaveCount(0);
  await button(item, "Gördüm").click();
  await expect(item).toHaveCount(0);
});

test("a teacher escapes no report by blocking the student and deleting the account", async ({
  page,
  demo,
  otherPhone,
}) => {
  const { student, teacher, requestId } = await newThread(demo);
  const words = unique("Bunu kimseye anlatma");
  await sendMessage(teacher.api, { requestId, text: words });
  await teacher.api.send(blockUser, { params: { userId: student.id } });
  await enter(page, student.email);
  await page.goto(`inbox/${requestId}`);
  await expect(text(page, /^Bu sohbet kapatıldı/)).toBeVisible();
  await report(page, "Bu mesajı şikâyet et");
  await teacher.api.send(deleteMe);

  const moderator = await otherPhone(MODERATOR);
  await openQueue(moderator);
  const item = await scrollTo(moderator, words);
  await expect(item).toContainText("Hesabını sildi");
  await expect(item).toContainText("Onay notu: Örnek");
  await button(item, "Askıya al").click();
  await button(sheet(moderator), "Askıya al").click();
  await expect(item).toHaveCount(0);
});

test("reports from one mailbox are marked, and undone at once", async ({ page, demo }) => {
  const [author, words] = [await demo.newAccount(), unique("Sıradan bir paylaşım")];
  const { id } = await publish(author, words);
  for (const tag of [1, 2, 3]) {
    const { api } = await demo.newAccount({}, `${id}+${tag}@example.org`);
    await api.call(createReport, { body: { targetType: "post", targetId: id, reason: "spam" } });
  }
  await enter(page, MODERATOR);
  await openQueue(page);
  const item = await scrollTo(page, words);
  await expect(item).toContainText("3 hesap aynı posta kutusunu kullanıyor");
  await checkScreen(page, "shared-mailbox", item);
  await button(await scrollTo(page, words), "Hepsini geçersiz say").click();
  await page.getByRole("switch", { name: "Bu hesapları da askıya al" }).click();
  await button(sheet(page), "Hepsini geçersiz say").click();
  await expect(item).toHaveCount(0);
  expect(JSON.stringify(await author.api.call(getFeed))).toContain(words);
});

test("an author removes a blocker's comment, and the bell gathers likes and tells of a reply", async ({
  page,
  demo,
}) => {
  const [author, words] = [await demo.newAccount(), unique("Senden olmaz")];
  const [bully, friend] = [await demo.newAccount(), await demo.newAccount()];
  const params = { id: (await publish(author, unique("Deneme bitti"))).id };
  for (const fan of [bully, friend]) await fan.api.send(likePost, { params });
  await bully.api.call(createComment, { params, body: { text: words } });
  await bully.api.send(blockUser, { params: { userId: author.id } });
  const question = { id: (await publish(friend, unique("Bu soru nasıl çözülür?"))).id };
  for (const { api } of [author, friend]) {
    await api.call(createComment, { params: question, body: { text: "Şekli çizerek başla." } });
  }

  await enter(page, author.email);
  await button(page, "Bildirimler, 2 yeni").click();
  await expect(text(page, /yorum yazdığın paylaşıma yanıt verdi$/)).toBeVisible();
  await checkScreen(page, "bell");
  await button(page, /ve 1 kişi daha paylaşımını beğendi/).click();
  await expect(button(card(page, words), "Yorumu şikâyet et")).toBeVisible();
  await button(card(page, words), "Yorumu sil").click();
  await button(sheet(page), "Sil").click();
  await expect(text(page, "İlk yorumu sen yaz")).toBeVisible();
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
