import { addDays, DAY } from "@gunbegun/domain/days";

import { button, enter, goBack, sheet, text } from "./support/app";
import { checkScreen } from "./support/checks";
import { expect, test } from "./support/fixtures";
import { istanbul } from "./support/phone";
import { STUDY_DAY } from "./support/quotes";

test("acceptance check 1: an exam 30 days ahead shows 30 days left", async ({ page, demo }) => {
  await page.clock.install({ time: istanbul(`${STUDY_DAY} 08:00`) });
  await enter(page, (await demo.newAccount({ examDate: addDays(STUDY_DAY, 30) })).email);
  await expect(text(page, "30 gün kaldı")).toBeVisible();
  await expect(page.getByRole("heading", { name: "Günaydın" })).toBeVisible();
  await checkScreen(page, "home-morning");
});

test("the countdown speaks by season, and a passed date can be changed", async ({ page, demo }) => {
  const examDate = "2027-05-10";
  await page.clock.install({ time: istanbul("2027-05-07 08:00") });
  await enter(page, (await demo.newAccount({ examDate })).email);
  await checkScreen(page, "home-last-week", text(page, /^Son hafta/));
  await button(page, "Sınavdan önceki gün için öneriler").click();
  await expect(text(page, /^Yeni konuya başlama/)).toBeVisible();
  await goBack(page);

  await page.clock.fastForward(3 * DAY);
  await expect(text(page, "Sınav günü")).toBeVisible();
  await expect(button(page, "Hadi başla")).toBeHidden();
  await expect(text(page, "Bugünkü plan")).toBeHidden();
  await checkScreen(page, "home-exam-day");

  await page.clock.fastForward(DAY);
  await expect(text(page, "Sınav günü geçti")).toBeVisible();
  await checkScreen(page, "home-exam-passed");
  await button(page, "Tarihi değiştir").click();
  await button(sheet(page), "31 Mayıs 2027").click();
  await expect(text(page, "20 gün kaldı")).toBeVisible();
});

test("acceptance check 12: offline, Support shows its cards and dialable numbers", async ({
  page,
  demo,
  context,
}) => {
  await enter(page, (await demo.newAccount()).email);
  await context.setOffline(true);
  await button(page, "Desteğe ihtiyacın var mı?").click();
  for (const title of [
    "Bir nefes molası",
    "Uykuna yer aç",
    "Sınavdan önceki gün",
    "Aklın susmadığında",
  ]) {
    await expect(text(page, title)).toBeVisible();
  }
  await expect(button(page, /183 numarasını ara/)).toBeVisible();
  const dialled = page.waitForEvent("request", (request) => request.url().startsWith("tel:"));
  await button(page, /112 numarasını ara/).click();
  expect((await dialled).url()).toBe("tel:112");
});

test("the theme switch outlives a restart", async ({ page, demo }) => {
  await enter(page, (await demo.newAccount()).email);
  await button(page, "Koyu temaya geç").click();
  await page.reload();
  await expect(button(page, "Açık temaya geç")).toBeVisible();
  await expect(page.getByRole("main")).toHaveCSS("background-color", "rgb(0, 0, 0)");
});

test("a teacher's Home leads with what waits for them", async ({ page }) => {
  await enter(page, "ogretmen@example.com");
  await expect(text(page, /gün kaldı|Sınav günü/)).toBeVisible();
  await expect(text(page, /^Günün sözü/)).toBeVisible();
  await expect(text(page, "Bugünkü plan")).toBeHidden();
  await checkScreen(page, "home-teacher");
});
