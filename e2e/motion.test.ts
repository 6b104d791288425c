import { MINUTE } from "@gunbegun/domain/days";
import type { Page } from "@playwright/test";

import { button, enter, openTab, sheet, text } from "./support/app";
import { expect, test } from "./support/fixtures";
import { istanbul } from "./support/phone";
import { addTask, centreOf } from "./support/plan";
import { quoteOn, STUDY_DAY } from "./support/quotes";

const SUN = "svg:has(radialGradient)";
const SHEET = "[aria-modal] h1";

/** How many pixels the last new match of `selector` moves after it appears, by whatever means. */
async function travelOf(page: Page, selector: string, bring: () => Promise<unknown>) {
  const watch = await page.evaluateHandle((wanted) => {
    const known = new Set(document.querySelectorAll(wanted));
    const seen = { node: document.documentElement as Element, top: NaN };
    new MutationObserver(() => {
      const node = [...document.querySelectorAll(wanted)].findLast((each) => !known.has(each));
      if (!node) return;
      known.add(node);
      Object.assign(seen, { node, top: node.getBoundingClientRect().top });
    }).observe(document, { subtree: true, childList: true });
    return seen;
  }, selector);
  await bring();
  await page.clock.runFor(2000);
  return watch.evaluate(({ node, top }) => {
    for (const animation of document.getAnimations()) animation.finish();
    return Math.abs(top - node.getBoundingClientRect().top);
  });
}

for (const [reducedMotion, moves] of [
  ["no-preference", true],
  ["reduce", false],
] as const) {
  test(`a sheet and the sunrise ${moves ? "move" : "stand still under reduced motion"}`, async ({
    page,
    demo,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await page.clock.install({ time: istanbul(`${STUDY_DAY} 08:00`) });
    await enter(page, (await demo.newAccount()).email);
    const slide = await travelOf(page, SHEET, async () => {
      await button(page, "Sözü paylaş").click();
      await expect(sheet(page)).toBeVisible();
    });
    expect(slide > 10).toBe(moves);
    await button(sheet(page), "Kapat").click();

    await page.context().setOffline(true);
    await button(page, "Hadi başla").click();
    await button(page, "Başlat").click();
    await expect(button(page, "Duraklat")).toBeVisible();
    const rise = await travelOf(page, SUN, async () => {
      await page.clock.fastForward(quoteOn(STUDY_DAY).step.minutes * MINUTE);
      await expect(text(page, /ilk güneş/)).toBeVisible();
    });
    expect(rise > 10).toBe(moves);
  });
}

test("a toast without an action lets a tap through to what it covers", async ({ page, demo }) => {
  await page.clock.install({ time: istanbul("2027-01-06 08:00") });
  await enter(page, (await demo.newAccount()).email);
  await openTab(page, "Plan");
  await addTask(page, "Kelime", { weekdays: ["Çarşamba"] });
  const toast = page.getByRole("alert");
  await expect(toast).toBeVisible();
  const arrow = await centreOf(button(page, "Sonraki ay"));
  const { y, height } = (await toast.boundingBox()) ?? { y: NaN, height: NaN };
  expect(Math.abs(arrow.y - (y + height / 2))).toBeLessThan(height / 2);
  await page.touchscreen.tap(arrow.x, arrow.y);
  await expect(text(page, "Şubat 2027")).toBeVisible();
});
