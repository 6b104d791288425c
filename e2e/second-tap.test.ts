import type { Locator, Page } from "@playwright/test";

import { button, enter, openTab, sheet, text } from "./support/app";
import { expect, test } from "./support/fixtures";
import { istanbul } from "./support/phone";
import { addTask, centreOf, swipe, tickBox } from "./support/plan";

/** Two taps on one place, 200 ms apart by the page's clock, however busy the machine is. */
async function tapTwice(page: Page, target: Locator) {
  await target.click({ trial: true });
  const { x, y } = await centreOf(target);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(200);
  await page.touchscreen.tap(x + 4, y + 4);
  await page.clock.resume();
}

test.beforeEach(async ({ page, demo }) => {
  await page.clock.install({ time: istanbul("2027-01-06 09:00") });
  await enter(page, (await demo.newAccount()).email);
  await openTab(page, "Plan");
  for (const title of ["A", "B", "C"]) await addTask(page, title);
});

test("a double tap ticks once, lets go of one task, and stops at a closing sheet", async ({
  page,
}) => {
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

test("several deletions come back one by one, and the undo covers no control", async ({ page }) => {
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
