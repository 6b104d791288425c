import type { Page } from "@playwright/test";

import { button, enter, field, openTab, text } from "./support/app";
import { checkScreen } from "./support/checks";
import { expect, test } from "./support/fixtures";
import { istanbul } from "./support/phone";
import { addTask, chooseDay, swipe, tickBox } from "./support/plan";
import { quoteOn } from "./support/quotes";

const bars = (page: Page, name: string) => page.getByRole("img", { name, exact: true });

async function study(page: Page, day: string, subject: string, minutes?: number) {
  await chooseDay(page, day);
  await addTask(page, subject, { subject });
  await tickBox(page, subject).click();
  if (!minutes) return;
  await button(page, `Süre ekle: ${subject}`).click();
  await field(page, "Dakika").fill(String(minutes));
  await button(page, "Kaydet").click();
}

test.beforeEach(async ({ page, demo }) => {
  await page.clock.install({ time: istanbul("2027-01-14 12:00") });
  await enter(page, (await demo.newAccount()).email);
});

test("the week stands beside the one before, and earlier weeks are a swipe away", async ({
  page,
}) => {
  await button(page, "Sözü kaydet").click();
  await openTab(page, "Plan");
  await study(page, "4 Ocak", "Matematik", 60);
  await study(page, "8 Ocak", "Tarih", 40);
  await study(page, "11 Ocak", "Matematik", 90);
  await study(page, "12 Ocak", "Fizik", 25);
  await study(page, "14 Ocak", "Kimya");
  await page.goto("week");

  await expect(text(page, "1 sa 55 dk")).toBeVisible();
  await expect(text(page, "3 / 4 gün")).toBeVisible();
  await expect(bars(page, "Pazartesi: 1 sa 30 dk. Önceki hafta 1 sa. güneş doğdu")).toBeVisible();
  await expect(bars(page, "Perşembe: süre yok. güneş doğdu")).toBeVisible();
  await expect(bars(page, "Fizik: 25 dk")).toBeVisible();
  await expect(bars(page, "Tarih: süre yok. Önceki hafta 40 dk")).toBeVisible();
  await expect(text(page, quoteOn("2027-01-14").text)).toBeVisible();
  await expect(button(page, "Sonraki hafta")).toBeDisabled();
  await checkScreen(page, "week", bars(page, "Salı: 25 dk. güneş doğdu"));

  await swipe(page, bars(page, "Salı: 25 dk. güneş doğdu"), 150);
  await expect(text(page, "4 – 10 Ocak")).toBeVisible();
  await expect(text(page, "1 sa 40 dk")).toBeVisible();
  await expect(text(page, quoteOn("2027-01-14").text)).toBeHidden();
  await button(page, "Önceki hafta").click();
  await expect(text(page, "28 Aralık – 3 Ocak")).toBeVisible();
  await expect(text(page, "Sakin bir haftaymış")).toBeVisible();
});

test("an empty week blames nobody, and the aim is kept", async ({ page }) => {
  await page.goto("week");
  await expect(text(page, "Haftanın özeti burada birikecek")).toBeVisible();
  await checkScreen(page, "week-empty");
  const aim = field(page, "Haftada kaç gün?");
  await aim.fill("9");
  await expect(page.getByRole("alert")).toContainText("1 ile 7 arasında");
  await aim.fill("1");
  await page.goto("plan");
  await study(page, "14 Ocak", "Kimya");
  await page.goto("week");
  await expect(aim).toHaveValue("1");
  await expect(text(page, "Hedefine ulaştın")).toBeVisible();
});
