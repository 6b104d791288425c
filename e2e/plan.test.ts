import type { Page } from "@playwright/test";

import { button, enter, field, openTab, sheet, stored, text } from "./support/app";
import { checkScreen } from "./support/checks";
import { expect, test } from "./support/fixtures";
import { istanbul } from "./support/phone";
import { addTask, centreOf, chip, chooseDay, drag, swipe, tickBox } from "./support/plan";

const HANDLE_X = 40;

const edit = (page: Page, title: string) => button(page, new RegExp(`^Düzenle: ${title}`));

const listed = (page: Page) =>
  page.getByRole("checkbox").evaluateAll((boxes) => boxes.map((box) => box.ariaLabel));

const expectList = (page: Page, titles: string[]) =>
  expect.poll(() => listed(page)).toEqual(titles);

async function reopenAt(page: Page, time: string) {
  await page.clock.setSystemTime(istanbul(time));
  await page.reload();
}

test.beforeEach(async ({ page, demo }) => {
  await page.clock.install({ time: istanbul("2027-01-06 09:00") });
  await enter(page, (await demo.newAccount()).email);
  await openTab(page, "Plan");
});

test("acceptance check 3: four tasks with one ticked show 25% and a dot", async ({ page }) => {
  await expect(text(page, "Görev yok")).toBeVisible();
  await expect(button(page, "6 Ocak 2027, seçili")).toBeVisible();
  await checkScreen(page, "plan-empty");
  await addTask(page, "Paragraf, 20 soru", { subject: "Türkçe", target: 2 });
  await addTask(page, "Türev tekrarı", { subject: "Matematik" });
  await addTask(page, "Optik testi", { subject: "Fizik", weekdays: ["Çarşamba", "Cuma"] });
  await addTask(page, "Kelime kartları");
  await tickBox(page, "Türev tekrarı").click();

  await expect(text(page, "%25").last()).toBeVisible();
  await expect(button(page, "6 Ocak 2027, görev var, güneş doğdu, seçili")).toBeVisible();
  await expect(button(page, "7 Ocak 2027")).toBeVisible();
  await checkScreen(page, "plan", tickBox(page, "Türev tekrarı"));

  await swipe(page, button(page, "21 Ocak 2027"), -150);
  await expect(button(page, "3 Şubat 2027, görev var")).toBeVisible();
  await button(page, "Bugüne dön").click();
  await expect(text(page, "Ocak 2027")).toBeVisible();

  await button(page, "Hadi başla: Paragraf, 20 soru").last().click();
  await expect(page).toHaveURL(/pomodoro/);
  await expect(text(page, "Paragraf, 20 soru")).toBeVisible();
});

test("a bad title is explained and kept, and closing asks first", async ({ page }) => {
  await addTask(page, "Işık konusu", { subject: "Fizik" });
  await button(page, "Görev ekle").click();
  const title = field(page, "Görev");
  await expect(title).toBeFocused();
  await checkScreen(page, "plan-add");
  await title.fill(" \u200B ");
  await button(page, "Ekle").click();
  await expect(text(page, "Ne çalışacağını birkaç kelimeyle yaz.")).toBeVisible();

  await title.fill("ş".repeat(123));
  await title.press("Enter");
  await expect(text(page, /En fazla 120 karakter.* 3 karakter/)).toBeVisible();
  await page.keyboard.press("Escape");
  await expect(text(page, "Yazdıklarını henüz kaydetmedin.")).toBeVisible();
  await checkScreen(page, "plan-unsaved");
  await button(page, "Yazmaya dön").click();
  await expect(title).toHaveValue("ş".repeat(123));

  await title.fill("isik");
  await button(sheet(page), "Işık konusu").click();
  await expect(chip(page, "Fizik")).toBeChecked();
  await button(page, "Ekle ve devam et").click();
  await expect(title).toHaveValue("");
  await title.fill("  <b>Deneme</b>   analizi ");
  await title.press("Enter");
  await expectList(page, ["Işık konusu", "Işık konusu", "<b>Deneme</b> analizi"]);
});

test("with B ticked and D dragged above C, a restart shows A, B, D, C", async ({ page }) => {
  for (const title of ["A", "B", "C", "D"]) await addTask(page, title);
  await tickBox(page, "B").click();
  await button(page, "Sırala").click();
  await checkScreen(page, "plan-sort");
  const from = await centreOf(button(page, "Yukarı taşı: D"));
  const to = await centreOf(button(page, "Yukarı taşı: C"));
  await drag(page, { x: HANDLE_X, y: from.y }, { x: HANDLE_X, y: to.y - 20 });
  await expect(button(page, "Aşağı taşı: C")).toBeDisabled();
  await page.reload();
  await expectList(page, ["A", "B", "D", "C"]);
  await expect(tickBox(page, "B")).toBeChecked();

  await button(page, "Sırala").click();
  await button(page, "Aşağı taşı: A").click();
  await button(page, "Bitti").click();
  await expectList(page, ["B", "A", "D", "C"]);
});

test("a task is deleted by a swipe or a button, and undo brings it back", async ({ page }) => {
  for (const title of ["A", "B", "C"]) await addTask(page, title);
  await swipe(page, edit(page, "B"), -50);
  const { x, y } = await centreOf(edit(page, "B"));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - 50, y, { steps: 10 });
  await page.mouse.up();
  await expect(sheet(page)).toBeHidden();
  await expectList(page, ["A", "B", "C"]);
  await swipe(page, edit(page, "B"), -150);
  await expectList(page, ["A", "C"]);
  await button(page, "Geri al").click();
  await expectList(page, ["A", "B", "C"]);

  await edit(page, "A").click();
  await button(page, "Görevi sil").click();
  await expectList(page, ["B", "C"]);
  await expect(button(page, "Geri al")).toBeVisible();
  await page.reload();
  await expectList(page, ["B", "C"]);
});

test("a routine edited from now on leaves past days as they were", async ({ page }) => {
  await addTask(page, "Paragraf");
  await tickBox(page, "Paragraf").click();
  await edit(page, "Paragraf").click();
  for (const weekday of ["Çarşamba", "Perşembe", "Cuma"]) await chip(page, weekday).click();
  await button(page, "Kaydet").click();
  await expectList(page, ["Paragraf"]);

  await reopenAt(page, "2027-01-08 09:00");
  await expect(text(page, "Önceki günlerden kalanlar")).toBeHidden();
  await edit(page, "Paragraf").click();
  await field(page, "Görev").fill("Problem");
  await page.getByRole("radio", { name: "Bundan sonra hep" }).click();
  await checkScreen(page, "plan-edit");
  await button(page, "Kaydet").click();
  await expectList(page, ["Problem"]);

  await chooseDay(page, "13 Ocak");
  await edit(page, "Problem").click();
  await field(page, "Görev").fill("Deneme");
  await button(page, "Kaydet").click();
  await expectList(page, ["Deneme"]);

  await chooseDay(page, "14 Ocak");
  await edit(page, "Problem").click();
  await page.getByRole("radio", { name: "Bundan sonra hep" }).click();
  await button(page, "Tekrarlamayı bitir").click();
  await button(page, "Vazgeç").click();
  await expect(field(page, "Görev")).toHaveValue("Problem");
  await button(page, "Tekrarlamayı bitir").click();
  await checkScreen(page, "plan-end-routine");
  await button(page, "Evet, bitir").click();
  await expect(text(page, "Görev yok")).toBeVisible();
  await expect(button(page, "15 Ocak 2027")).toBeVisible();

  for (const [day, percent] of [
    ["6 Ocak", "%100"],
    ["7 Ocak", "%0"],
  ] as const) {
    await chooseDay(page, day);
    await expectList(page, ["Paragraf"]);
    await expect(text(page, percent)).toBeVisible();
  }
});

test("a task moves to another month, and a past task takes minutes", async ({ page }) => {
  await addTask(page, "Deneme");
  await edit(page, "Deneme").click();
  await button(page, "Başka gün").click();
  await button(sheet(page), "Önceki ay").click();
  await button(sheet(page), "30 Aralık 2026").click();
  await button(page, "Kaydet").click();
  await expect(text(page, "Görev yok")).toBeVisible();

  await button(page, "Önceki ay").click();
  await button(page, "30 Aralık 2026, görev var").click();
  await tickBox(page, "Deneme").click();
  await button(page, "Süre ekle: Deneme").click();
  await field(page, "Dakika").fill("900");
  await button(page, "Kaydet").click();
  await expect(text(page, "0 ile 720 arasında bir tam sayı yaz.")).toBeVisible();
  await chip(page, "2 sa 45 dk").click();
  await checkScreen(page, "plan-minutes");
  await button(page, "Kaydet").click();
  await expect(button(page, "Düzenle: Deneme, 2 sa 45 dk")).toBeVisible();
  await expect
    .poll(() => stored(page, "tasks"))
    .toMatchObject([{ date: "2026-12-30", extraMinutes: 165 }]);
});

test("the list follows midnight, and yesterday's tasks are offered or let go", async ({ page }) => {
  for (const title of ["A", "B", "C", "D"]) await addTask(page, title);
  await page.clock.fastForward("15:01:00");
  await expect(button(page, "7 Ocak 2027, seçili")).toBeVisible();
  await expect(text(page, "Görev yok")).toBeVisible();
  await checkScreen(page, "plan-leftovers", button(page, "Hepsini bırak"));

  await button(page, "Bugüne al: B").click();
  await button(page, "Hepsini bırak").click();
  await expect(text(page, "Önceki günlerden kalanlar")).toBeHidden();
  await button(page, "Geri al").click();
  await button(page, "Bırak: A").click();
  await button(page, "Hepsini bugüne al").click();
  await expectList(page, ["B", "C", "D"]);
  await chooseDay(page, "6 Ocak");
  await expect(button(page, "Düzenle: A, Bırakıldı")).toBeVisible();
});

test("a small phone opens on one week, with the tasks in view", async ({ page }) => {
  for (const title of ["A", "B", "C"]) await addTask(page, title);
  await page.setViewportSize({ width: 320, height: 568 });
  await page.reload();
  await expect(tickBox(page, "C")).toBeInViewport({ ratio: 1 });
  await swipe(page, button(page, "8 Ocak 2027"), -120);
  await expect(text(page, "11 – 17 Ocak")).toBeVisible();
  await checkScreen(page, "plan-week");
  await button(page, "Ayı göster").click();
  await expect(button(page, "31 Ocak 2027")).toBeVisible();
});

test("adding several tasks scolds neither a double tap nor an empty last line", async ({
  page,
}) => {
  await button(page, "Görev ekle").click();
  await field(page, "Görev").fill("Paragraf");
  await button(page, "Ekle ve devam et").click();
  await expect(text(page, "Eklendi: Paragraf")).toBeVisible();
  await button(page, "Ekle ve devam et").click();
  await expect(page.getByRole("alert")).toHaveCount(0);
  await button(page, "Ekle").click();
  await expect(field(page, "Görev")).toBeHidden();
  await expectList(page, ["Paragraf"]);
});
