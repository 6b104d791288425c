import type { Page } from "@playwright/test";

import { button, enter, field, openTab, sheet, text } from "./support/app";
import { checkScreen } from "./support/checks";
import { expect, test } from "./support/fixtures";
import { istanbul } from "./support/phone";
import { addTask, chip, chooseDay, tickBox } from "./support/plan";
import { quoteOn } from "./support/quotes";

const figure = (page: Page, name: string) =>
  page.getByRole("img", { name, exact: true }).filter({ visible: true });

test.beforeEach(async ({ page, demo }) => {
  await page.clock.install({ time: istanbul("2027-01-06 12:00") });
  await enter(page, (await demo.newAccount()).email);
});

test("a first day leaves a sun, a day that has not come waits, and a round can be put right", async ({
  page,
}) => {
  await openTab(page, "Profil");
  await expect(text(page, "İlk dört haftan")).toBeVisible();
  await checkScreen(page, "road-first-day");

  await openTab(page, "Plan");
  for (const day of ["9 Ocak", "6 Ocak"]) {
    await chooseDay(page, day);
    await addTask(page, "Dershane");
    await tickBox(page, "Dershane").click();
  }
  await expect(button(page, "6 Ocak 2027, görev var, güneş doğdu, seçili")).toBeVisible();
  await expect(button(page, "9 Ocak 2027, görev var")).toBeVisible();
  await openTab(page, "Ana Sayfa");
  await expect(text(page, "1 / 4 gün")).toBeVisible();

  await openTab(page, "Profil");
  await expect(figure(page, "1 güneş")).toBeVisible();
  await button(page, "6 Ocak 2027, güneş doğdu").click();
  await expect(text(page, quoteOn("2027-01-06").text)).toBeVisible();
  await button(page, "Tur ekle").click();
  await field(page, "Dakika").fill("90");
  await button(page, "Kaydet").click();
  await expect(text(page, "Güneş yükseldi")).toBeVisible();

  await button(page, "1 sa 30 dk").click();
  await field(page, "Dakika").fill("0");
  await button(page, "Kaydet").click();
  await expect(sheet(page).getByRole("alert")).toContainText("1 ile 360 arasında");
  await field(page, "Dakika").fill("40");
  await chip(page, "Fizik").click();
  await checkScreen(page, "road-round");
  await button(page, "Kaydet").click();
  await button(page, "40 dk · Fizik").click();
  await button(page, "Turu sil").click();
  await expect(text(page, "Güneş doğdu")).toBeVisible();
  await button(page, /^Geri al/).click();
  await expect(text(page, "1 görev · 1 tur · 40 dk")).toBeVisible();

  await page.reload();
  await button(page, "Önceki gün").click();
  await expect(text(page, "Dinlenme günü")).toBeVisible();
  await checkScreen(page, "road-rest-day");
  await page.clock.setSystemTime(istanbul("2027-01-09 08:00"));
  await page.goto("profile");
  await expect(figure(page, "2 güneş")).toBeVisible();
  await expect(figure(page, "40 dakika")).toBeVisible();
});
