import type { Page } from "@playwright/test";

import { button, enter, field, goBack, sheet, stored, text } from "./support/app";
import { checkScreen } from "./support/checks";
import { expect, test } from "./support/fixtures";
import { istanbul } from "./support/phone";

const editor = (page: Page) => field(page, "Günlük yazısı");
const mood = (page: Page, name: string) => page.getByRole("radio", { name, exact: true });

test.beforeEach(async ({ page, demo }) => {
  await page.clock.install({ time: istanbul("2027-01-06 12:00") });
  await enter(page, (await demo.newAccount()).email);
  await page.goto("diary");
});

test("a day has one entry, a past day can be written, and an entry can be deleted", async ({
  page,
}) => {
  await expect(text(page, "İlk sayfa seni bekliyor")).toBeVisible();
  await checkScreen(page, "diary-empty");
  await button(page, "Bugünü yaz").click();
  await editor(page).fill("Sabah zor başladı.\nÖğleden sonra türev oturdu gibi.");
  await mood(page, "İyi").click();
  await checkScreen(page, "diary-entry");
  await goBack(page);

  await button(page, "Geçmiş bir günü yaz").click();
  await expect(button(sheet(page), "7 Ocak 2027")).toBeDisabled();
  await checkScreen(page, "diary-day");
  await button(sheet(page), "3 Ocak 2027").click();
  await editor(page).fill("Deneme günü.");
  await goBack(page);
  await expect(button(page, "3 Ocak Pazar, Taslak, Deneme günü.")).toBeVisible();
  await expect(button(page, /^Bugün, İyi, Sabah zor başladı\. Öğleden/)).toBeVisible();
  await checkScreen(page, "diary");

  await button(page, "Bugünü yaz").click();
  await expect(editor(page)).toHaveValue(/^Sabah zor/);
  await expect(mood(page, "İyi")).toBeChecked();
  await button(page, "Bu günü sil").click();
  await checkScreen(page, "diary-delete");
  await button(sheet(page), "Sil").click();
  await expect(button(page, /^3 Ocak Pazar/)).toBeVisible();
  await expect(button(page, /^Bugün,/)).toBeHidden();
  await expect.poll(() => stored(page, "diary")).toMatchObject([{ date: "2027-01-03" }]);
});

test("typing from 23:58 to 00:02 and closing at once keeps it all on the first date", async ({
  page,
  context,
}) => {
  await page.clock.setSystemTime(istanbul("2027-01-06 23:58"));
  await page.reload();
  await button(page, "Bugünü yaz").click();
  await editor(page).pressSequentially("Gece yarısından önce");
  await page.clock.fastForward("04:00");
  await editor(page).pressSequentially(" ve sonra.");
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto("diary");
  await expect(button(reopened, "Dün, Taslak, Gece yarısından önce ve sonra.")).toBeVisible();
  expect(await stored(reopened, "diary")).toMatchObject([{ date: "2027-01-06" }]);
});

test("past 5,000 characters the student is told, and nothing is cut", async ({ page }) => {
  const long = "ğ".repeat(5012);
  await button(page, "Bugünü yaz").click();
  await editor(page).fill(long);
  await expect(page.getByRole("alert")).toContainText("12 karakter kısaltman yeterli");
  await expect(text(page, /hepsi taslak olarak duruyor/)).toBeVisible();
  await page.reload();
  await expect(editor(page)).toHaveValue(long);
  await editor(page).fill(long.slice(12));
  await expect(page.getByRole("alert")).toBeHidden();
});

test("an address with a future or impossible day opens today", async ({ page }) => {
  for (const day of ["2027-01-07", "2027-02-30", "yarin"]) {
    await page.goto(`diary/${day}`);
    await expect(page.getByRole("heading", { name: "6 Ocak Çarşamba" })).toBeVisible();
  }
});

test("ten years of entries mount only the rows in view", async ({ page }) => {
  await button(page, "Bugünü yaz").click();
  await mood(page, "Harika").click();
  await expect.poll(() => stored(page, "diary")).toHaveLength(1);
  await page.evaluate(() => {
    const key = Object.keys(localStorage).find((each) => each.includes("/diary/"))!;
    const record = localStorage.getItem(key)!;
    for (let back = 1; back < 3650; back++) {
      const day = new Date(Date.UTC(2027, 0, 6 - back)).toISOString().slice(0, 10);
      localStorage.setItem(key.replace("2027-01-06", day), record.replace("2027-01-06", day));
    }
  });
  await page.goto("diary");
  await button(page, "Dün, Harika").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1_000_000);
    await expect(button(page, "9 Ocak 2017, Harika")).toBeInViewport({ timeout: 1000 });
  }).toPass();
  expect(await button(page, /Harika$/).count()).toBeLessThan(40);

  await button(page, "9 Ocak 2017, Harika").click();
  await expect(editor(page)).toBeVisible();
  expect(await page.locator("[aria-label$=Harika]").count()).toBeLessThan(40);
  await goBack(page);
  await expect(button(page, "9 Ocak 2017, Harika")).toBeInViewport();
});
