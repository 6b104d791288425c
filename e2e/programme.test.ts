import type { Page } from "@playwright/test";

import { button, enter, field, goBack, openTab, sheet, stored, text } from "./support/app";
import { checkScreen } from "./support/checks";
import { expect, test } from "./support/fixtures";
import { istanbul } from "./support/phone";
import { chooseDay, tickBox } from "./support/plan";

const PROGRAMME = `*Haftalık programın:*

1. Pzt Çar Cum: 40 paragraf sorusu
2. Hafta içi: 30 PROBLEM
3. Salı-Perşembe: fizik 25 soru
4. Cumartesi: Dershane

ÇARŞAMBA
- cografya 20 soru
- Geometri test 3, 12 soru
- 11. sınıf kimya 15 soru

Pazar
• TYT denemesi
• 2023 çıkmış sorular
• Kitap, 40 sayfa`;

const WEDNESDAY = [
  "40 paragraf sorusu",
  "30 PROBLEM",
  "cografya 20 soru",
  "Geometri test 3, 12 soru",
  "11. sınıf kimya 15 soru",
];

/** Counts the taps from now on. */
async function countTaps(page: Page): Promise<() => Promise<number>> {
  const taps = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    addEventListener("pointerdown", () => counter.count++, true);
    return counter;
  });
  return () => taps.evaluate(({ count }) => count);
}

async function paste(page: Page, lines: string) {
  await expect(field(page, "Görev")).toBeFocused();
  await page.keyboard.insertText(lines);
}

test.beforeEach(async ({ page, demo }) => {
  await page.clock.install({ time: istanbul("2027-01-06 09:00") });
  await enter(page, (await demo.newAccount()).email);
});

test("ten lines go in with one paste and three taps, and five tasks are logged in five", async ({
  page,
}) => {
  const taps = await countTaps(page);
  await openTab(page, "Plan");
  await button(page, "Görev ekle").click();
  await paste(page, PROGRAMME);
  await expect(text(page, "10 görev eklenecek")).toBeVisible();
  await expect(tickBox(page, "Haftalık programın:")).not.toBeChecked();
  await checkScreen(page, "plan-programme");
  await button(page, "Ekle").click();
  await expect(text(page, "10 görev planına eklendi.")).toBeVisible();
  expect(await taps()).toBe(3);

  for (const title of WEDNESDAY) await tickBox(page, title).click();
  await expect(text(page, "%100")).toBeVisible();
  expect(await taps()).toBe(3 + 5);
  await button(page, "Haftalık program").click();
  await expect(text(page, /^117 \/ \d+ soru$/)).toBeVisible();
  await checkScreen(page, "plan-programme-week");

  await button(page, "Program yapıştır").click();
  await paste(page, `Hafta içi: 30 problem\n${"uzun ".repeat(30)}`);
  await expect(text(page, "Bu zaten planında.")).toBeVisible();
  await button(page, "Ekle").click();
  await expect(text(page, /^Bir satır çok uzun/)).toBeVisible();
  await page.keyboard.press("Escape");
  await button(page, "Kaydetmeden çık").click();
  await goBack(page);
  await expect.poll(() => stored(page, "repeats")).toHaveLength(10);
});

test("a title's chips can be removed, and a row takes 28 of 40 without its tick", async ({
  page,
}) => {
  await openTab(page, "Plan");
  await button(page, "Görev ekle").click();
  await field(page, "Görev").fill("20 problem");
  await button(page, "Kaldır: 20 soru").click();
  await button(page, "Kaldır: Matematik").click();
  await button(page, "Ekle ve devam et").click();
  await expect(field(page, "Görev")).toHaveValue("");
  await field(page, "Görev").fill("40 paragraf sorusu");
  await expect(button(page, "Kaldır: Türkçe")).toBeVisible();
  await checkScreen(page, "plan-chips");
  await button(page, "Ekle").click();
  await expect(button(page, "Düzenle: 20 problem")).toBeVisible();

  await button(page, /^Soru sayısı: 40 paragraf/).click();
  await field(page, "Kaç soru çözdün?").fill("28");
  await button(page, "Yanlış ve boş ekle").click();
  await field(page, "Yanlış").fill("30");
  await button(page, "Kaydet").click();
  await expect(text(page, /^Yanlış ve boşların toplamı/)).toBeVisible();
  await field(page, "Yanlış").fill("3");
  await checkScreen(page, "plan-count");
  await button(page, "Kaydet").click();
  await expect(sheet(page)).toBeHidden();
  await expect(text(page, "Türkçe · 28 soru, 3 yanlış")).toBeVisible();
  await tickBox(page, "40 paragraf sorusu").click();
  await expect(text(page, "28/40")).toBeVisible();
});

test("a new student takes the starter week in one tap, or declines it for good", async ({
  page,
}) => {
  await openTab(page, "Plan");
  const accept = button(page, "Planıma ekle");
  await checkScreen(page, "plan-starter", accept);
  await accept.click();
  await expect(tickBox(page, "10 paragraf sorusu")).toBeVisible();
  await expect.poll(() => stored(page, "tasks")).toHaveLength(5);
  await button(page, "Geri al").click();
  await button(page, "Kendim planlarım").click();
  await expect.poll(() => stored(page, "starter-week")).toEqual([{ isDeclined: true }]);
  await page.reload();
  await expect(text(page, "Küçük bir görevle başla")).toBeVisible();
});

test("Home's plan opens on today, whichever day was looked at last", async ({ page }) => {
  await openTab(page, "Plan");
  for (const day of ["5 Ocak", "4 Ocak"]) {
    await chooseDay(page, day);
    await openTab(page, "Ana Sayfa");
    await button(page, /Bugünkü plan/).click();
    await expect(button(page, "6 Ocak 2027, seçili")).toBeVisible();
  }
});
