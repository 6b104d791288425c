import type { Page } from "@playwright/test";

import { button, enter, field, openTab, sheet, stored, text } from "./support/app";
import { checkScreen } from "./support/checks";
import { expect, test } from "./support/fixtures";
import { istanbul } from "./support/phone";
import { addTask, chip, chooseDay, tickBox } from "./support/plan";

const row = (page: Page, title: string) => button(page, new RegExp(`^Düzenle: ${title}`));

async function edit(page: Page, day: string, title: string, scope?: "Bundan sonra hep") {
  await chooseDay(page, day);
  await row(page, title).click();
  if (scope) await page.getByRole("radio", { name: scope }).click();
}

async function save(page: Page) {
  await button(page, "Kaydet").click();
  await expect(sheet(page)).toBeHidden();
}

test.beforeEach(async ({ page, demo }) => {
  await page.clock.install({ time: istanbul("2027-01-06 09:00") });
  await enter(page, (await demo.newAccount()).email);
  await openTab(page, "Plan");
});

test("a routine changes only as asked: finished work, a day of its own and its end stay", async ({
  page,
}) => {
  await addTask(page, "Tekrar", { subject: "Türkçe", weekdays: ["Çarşamba"] });
  await tickBox(page, "Tekrar").click();
  await edit(page, "13 Ocak", "Tekrar");
  await field(page, "Görev").fill("Özet");
  await save(page);

  await edit(page, "27 Ocak", "Tekrar", "Bundan sonra hep");
  await chip(page, "Çarşamba").click();
  await button(page, "Kaydet").click();
  await button(page, "Evet, bitir").click();
  await expect(button(page, "27 Ocak 2027, seçili")).toBeVisible();

  await edit(page, "6 Ocak", "Tekrar", "Bundan sonra hep");
  await chip(page, "Fizik").click();
  await save(page);
  await expect(row(page, "Tekrar, Türkçe")).toBeVisible();

  await edit(page, "13 Ocak", "Özet", "Bundan sonra hep");
  await chip(page, "Cuma").click();
  await save(page);
  await expect(row(page, "Özet, Fizik")).toBeVisible();
  await chooseDay(page, "22 Ocak");
  await expect(row(page, "Tekrar, Fizik")).toBeVisible();
  await expect(button(page, "27 Ocak 2027")).toBeVisible();
  await expect(button(page, "29 Ocak 2027")).toBeVisible();
});

test("a task given weekdays twice has one routine, which takes a last day", async ({ page }) => {
  await addTask(page, "Tekrar");
  await row(page, "Tekrar").click();
  await chip(page, "Cuma").click();
  await expect(chip(page, "Sınava kadar")).toBeChecked();
  await save(page);

  await edit(page, "6 Ocak", "Tekrar", "Bundan sonra hep");
  await expect(chip(page, "Cuma")).toBeChecked();
  await chip(page, "Pazar").click();
  await chip(page, "Son günü seç").click();
  await button(sheet(page), "16 Ocak 2027").click();
  await checkScreen(page, "plan-last-day", chip(page, "Sınava kadar"));
  await save(page);
  await expect(button(page, "10 Ocak 2027, görev var")).toBeVisible();
  await expect(button(page, "17 Ocak 2027")).toBeVisible();
  await expect.poll(() => stored(page, "repeats")).toHaveLength(1);
});

test("routines rest for a holiday, and come back when it is called off", async ({ page }) => {
  await addTask(page, "Tekrar", { weekdays: ["Çarşamba"] });
  await button(page, "Haftalık program").click();
  await button(page, "Tatil molası").click();
  await button(sheet(page), "11 Ocak 2027").click();
  await button(sheet(page), "24 Ocak 2027").click();
  await checkScreen(page, "plan-rest");
  await button(page, "Ara ver").click();
  await button(page, "Sonraki hafta").click();
  await expect(text(page, "11 Ocak – 24 Ocak")).toBeVisible();
  await expect(tickBox(page, "Tekrar")).toBeHidden();
  await button(page, "Molayı kaldır").click();
  await expect(tickBox(page, "Tekrar")).toBeVisible();
});
