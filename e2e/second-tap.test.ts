import { createReport } from "@gunbegun/domain/api/moderation";
import type { Locator, Page } from "@playwright/test";

import { button, enter, openTab, sheet, text } from "./support/app";
import { publish, unique } from "./support/community";
import type { Demo } from "./support/demo";
import { expect, test } from "./support/fixtures";
import { istanbul } from "./support/phone";
import { addTask, centreOf, swipe, tickBox } from "./support/plan";

/**
 * Two taps on one place, 200 ms apart by the page's clock, however busy the machine is. The second
 * waits for `moved`, so that the next row is under it.
 */
async function tapTwice(page: Page, target: Locator, moved?: Locator) {
  await target.click({ trial: true });
  const { x, y } = await centreOf(target);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(200);
  await expect(async () => {
    await page.clock.runFor(1);
    expect(await moved?.isVisible()).not.toBe(false);
  }).toPass();
  await page.touchscreen.tap(x + 4, y + 4);
  await page.clock.resume();
}

test.beforeEach(({ page }) => page.clock.install({ time: istanbul("2027-01-06 09:00") }));

async function planThreeTasks(page: Page, demo: Demo) {
  await enter(page, (await demo.newAccount()).email);
  await openTab(page, "Plan");
  for (const title of ["A", "B", "C"]) await addTask(page, title);
}

test("a double tap ticks once, lets go of one task, and stops at a closing sheet", async ({
  page,
  demo,
}) => {
  await planThreeTasks(page, demo);
  await tapTwice(page, tickBox(page, "C"));
  await expect(tickBox(page, "C")).toBeChecked();

  await button(page, "Düzenle: C").click();
  // The floating "Görev ekle" lies under this button.
  await tapTwice(page, button(page, "Kaydet"));
  await expect(sheet(page)).toBeHidden();

  await page.clock.fastForward("15:01:00");
  await tapTwice(page, button(page, "Bırak: A"));
  await expect(button(page, "Bırak: A")).toBeHidden();
  await expect(button(page, "Bırak: B")).toBeVisible();
});

test("several deletions come back one by one, and the undo covers no control", async ({
  page,
  demo,
}) => {
  await planThreeTasks(page, demo);
  for (const title of ["A", "B"]) {
    await swipe(page, button(page, `Düzenle: ${title}`), -150);
    await expect(text(page, `Silindi: ${title}`)).toBeVisible();
  }
  const bar = await page.getByRole("alert").boundingBox();
  const add = await button(page, "Görev ekle").boundingBox();
  expect(add!.y + add!.height).toBeLessThan(bar!.y);

  await tapTwice(page, button(page, "Geri al"));
  await expect(tickBox(page, "B")).toBeVisible();
  await expect(tickBox(page, "A")).toBeHidden();
  await button(page, "Geri al").click();
  await expect(tickBox(page, "A")).toBeVisible();
  await expect(button(page, "Geri al")).toBeHidden();
});

test("a double tap unsaves one quote, which can be undone", async ({ page, demo }) => {
  await enter(page, (await demo.newAccount()).email);
  await button(page, "Geçmiş sözler ve kaydettiklerin").click();
  for (let saved = 0; saved < 2; saved++) await button(page, "Sözü kaydet").first().click();
  await page.getByRole("radio", { name: "Kaydettiklerin" }).click();
  const hearts = button(page, "Kaydedilenlerden çıkar");
  await expect(hearts).toHaveCount(2);
  await tapTwice(page, hearts.first(), button(page, "Geri al"));
  await expect(hearts).toHaveCount(1);
  await button(page, "Geri al").click();
  await expect(hearts).toHaveCount(2);
});

test("a double tap decides one report", async ({ page, demo }) => {
  for (let made = 0; made < 2; made++) {
    const { id } = await publish(await demo.newAccount(), unique("Kaynak önerisi"));
    const body = { targetType: "post", targetId: id, reason: "spam" } as const;
    await (await demo.newAccount()).api.call(createReport, { body });
  }
  const decisions: string[] = [];
  page.on("request", (request) => {
    if (request.url().endsWith("/dismiss")) decisions.push(request.url());
  });
  await enter(page, "moderator@example.com");
  await openTab(page, "Profil");
  await button(page, /^Moderasyon/).click();
  await tapTwice(page, button(page, "Sorun yok").first(), page.getByRole("alert"));
  await expect(button(page, "Sorun yok").first()).toBeEnabled();
  expect(decisions).toHaveLength(1);
});
