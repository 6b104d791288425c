import { getToday, takeStep } from "@gunbegun/domain/api/circle";
import { MINUTE } from "@gunbegun/domain/days";

import { button, enter, field, goBack, leaveSunrise, openTab, sheet, text } from "./support/app";
import { checkScreen } from "./support/checks";
import { befriend, card, earn, unique } from "./support/community";
import { expect, test } from "./support/fixtures";
import { istanbul } from "./support/phone";
import { quoteOn, QUOTES, STUDY_DAY } from "./support/quotes";

test("two friends live the whole loop, from the quote to a new badge", async ({
  page,
  demo,
  otherPhone,
}) => {
  const { text: quote, step } = quoteOn(STUDY_DAY);
  const ece = await demo.newAccount({ displayName: "Örnek Ece" });
  const can = await demo.newAccount({ displayName: "Örnek Can" });
  // 94 points: her post and his like will make them 100.
  await earn(demo, ece, 17, 20);
  await befriend(ece, can);
  const sent: string[] = [];
  page.on("request", (request) => sent.push(request.postData() ?? ""));

  await test.step("the quote's step becomes a round, during which the bell is silent", async () => {
    await page.clock.install({ time: istanbul(`${STUDY_DAY} 19:00`) });
    await enter(page, ece.email);
    await expect(text(page, quote)).toBeVisible();
    await expect(button(page, /^Bildirimler, \d+ yeni/)).toBeVisible();
    await button(page, "Ben de varım").click();
    await expect(button(page, "Ben de varım")).toHaveCount(0);
    await button(page, "Hadi başla").click();
    await button(page, "Başlat").click();
    await goBack(page);
    await expect(button(page, "Bildirimler")).toBeVisible();
  });

  const friend = await otherPhone(can.email);
  await test.step("her friend sees that she is in, and cheers", async () => {
    await text(friend, "1 arkadaşın da katıldı").click();
    await button(sheet(friend), "Ben de varım").click();
    await button(friend, "Moral ver: Örnek Ece").click();
    await checkScreen(friend, "cheer");
    await button(friend, "Kolay gelsin").click();
    await expect(text(friend, "Moral verdin")).toBeVisible();
    await button(friend, "Kapat").click();
  });

  await test.step("the cheer is on her Home when the round is over", async () => {
    await page.clock.fastForward(step.minutes * MINUTE);
    await leaveSunrise(page);
    await text(page, "Örnek Can sana moral verdi").click();
    await expect(button(page, "Moral ver: Örnek Can")).toBeVisible();
  });

  const begun = unique("Zor bir gündü");
  await test.step("she closes the day and shares its counts, after a draft of her own", async () => {
    await button(page, "Yanıtla").click();
    await button(page, "Anladım").click();
    await field(page, "Paylaşımın").fill(begun);
    await goBack(page);

    await button(page, "Günü bitir").click();
    await sheet(page).getByRole("radio", { name: "İyi" }).click();
    await field(page, "Aklında ne kaldı?").fill("Kimse bilmesin");
    await button(sheet(page), "Bitti").click();
    await button(page, "Çalışma özetini paylaş").click();
    await expect(field(page, "Paylaşımın")).toHaveValue(
      `${begun}\n\nBugün 1 tur, ${step.minutes} dakika çalıştım. ${step.questions} soru çözdüm. 1 görev bitirdim.`,
    );
    expect(sent.join()).not.toContain(begun);
    await button(page, "Paylaş").click();
    await expect(text(page, "Paylaşıldı.")).toBeVisible();
  });

  await test.step("his like brings her the next badge", async () => {
    await openTab(friend, "Topluluk");
    await button(card(friend, begun), "Beğen").click();
    await expect(async () => {
      await page.clock.fastForward(MINUTE);
      await expect(text(sheet(page), "Çırak")).toBeVisible({ timeout: 2000 });
    }).toPass();
    await button(sheet(page), "Tamam").click();
    await openTab(page, "Profil");
    await expect(button(page, /^Çırak 100 puan/)).toBeVisible();
  });

  expect(sent.join()).not.toContain("Kimse bilmesin");
  expect(sent.join()).not.toContain(step.text);
});

test("she takes the step beside a friend, sees the sun rise, answers, and is seen", async ({
  page,
  demo,
  otherPhone,
}) => {
  // The server's day decides the question, so this runs on the real date, with a step made for it.
  const step = { kind: "study", text: "Üç soru çöz", minutes: 10, questions: 3 };
  await page.route("**/config", async (route) => {
    const config = await (await route.fetch()).json();
    await route.fulfill({
      json: { ...config, quotes: QUOTES.map((quote) => ({ ...quote, step })) },
    });
  });
  const profile = { track: "LGS", examDate: "2099-06-13" } as const;
  const ece = await demo.newAccount({ ...profile, displayName: "Örnek Ece" });
  const can = await demo.newAccount({ ...profile, displayName: "Örnek Can" });
  await befriend(can, ece);
  await can.api.call(takeStep);
  const friend = await otherPhone(can.email);
  await page.clock.install();
  await enter(page, ece.email);

  await expect(text(page, step.text)).toBeVisible();
  await button(page, "Hadi başla").click();
  await button(page, "Birlikte başla").click();
  await button(friend, "Katıl").click();
  await expect(text(page, "Örnek Can masada")).toBeVisible();

  await page.clock.fastForward(step.minutes * MINUTE);
  await expect(text(page, "Aralarında 1 arkadaşın var")).toBeVisible();
  for (const name of ["Ben de attım", "Yanıtla", "5 dakika mola"]) {
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  }
  await checkScreen(page, "sunrise-together");
  await button(page, "Ben de attım").click();
  await expect.poll(async () => (await can.api.call(getToday)).stepFriendCount).toBe(1);

  const answer = unique("Üç soru derken on oldu");
  await button(page, "Yanıtla").click();
  await button(page, "Anladım").click();
  await field(page, "Paylaşımın").fill(answer);
  await button(page, "Paylaş").click();
  await expect(button(page, "5 dakika mola")).toBeVisible();
  await goBack(friend);
  await openTab(friend, "Topluluk");
  await expect(card(friend, answer)).toBeVisible();
});
