import type { Page } from "@playwright/test";

import { button, enter, goBack, openTab, text } from "./support/app";
import { checkScreen } from "./support/checks";
import { expect, test } from "./support/fixtures";

type Listening = Window & { sounds?: Set<HTMLMediaElement> };

/** What the browser is really playing. The player's element is in no document, so `play` is watched. */
const heard = (page: Page) =>
  page.evaluate(() =>
    [...((window as Listening).sounds ?? [])]
      .filter(({ paused, currentTime }) => !paused && currentTime > 0)
      .map(({ duration, loop, volume }) => ({ seconds: Math.round(duration), loop, volume })),
  );

const skipToEnd = (page: Page) =>
  page.evaluate(() => {
    for (const sound of (window as Listening).sounds ?? []) {
      if (!sound.paused) sound.currentTime = sound.duration - 0.2;
    }
  });

const savedFiles = (page: Page) =>
  page.evaluate(async () =>
    (await (await caches.open("gunbegun-music")).keys()).map(({ url }) => url.split("/").pop()),
  );

const RAIN = { seconds: 48, loop: true, volume: 0.7 };
const WAVES = { ...RAIN, seconds: 96 };

test.beforeEach(async ({ page, demo }) => {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      ((window as Listening).sounds ??= new Set()).add(this);
      return play.call(this);
    };
  });
  await enter(page, (await demo.newAccount()).email);
  await openTab(page, "Çalış");
});

test("music plays, loops and keeps its volume, on other screens and beside the timer", async ({
  page,
}) => {
  await checkScreen(page, "study");
  await button(page, /^Müzik/).click();
  await button(page, /^Yağmur: çal/).click();
  await expect.poll(() => heard(page)).toEqual([RAIN]);
  await checkScreen(page, "music");

  await page.getByRole("slider", { name: "Ses düzeyi" }).click();
  await expect(text(page, "%50")).toBeVisible();
  await button(page, "Ses düzeyi: azalt").click();
  await skipToEnd(page);
  await goBack(page);
  await button(page, /^Pomodoro/).click();
  await button(page, "Başlat").click();
  await expect.poll(() => heard(page)).toEqual([{ ...RAIN, volume: 0.4 }]);

  await button(page, "Sonraki parça").click();
  await expect.poll(() => heard(page)).toEqual([{ ...WAVES, volume: 0.4 }]);
  await button(page, "Dalgalar: duraklat").click();
  await expect.poll(() => heard(page)).toEqual([]);
  await expect(button(page, "Duraklat")).toBeVisible();

  await page.reload();
  await button(page, "Dalgalar: çal").click();
  await expect.poll(() => heard(page)).toEqual([{ ...WAVES, volume: 0.4 }]);
});

test("without the loop, a track stops at its end and can be played again", async ({ page }) => {
  await button(page, /^Müzik/).click();
  await page.getByRole("switch", { name: "Tekrarla" }).click();
  await button(page, /^Yağmur: çal/).click();
  await expect.poll(() => heard(page)).toEqual([{ ...RAIN, loop: false }]);
  await skipToEnd(page);
  await button(page, /^Yağmur: çal/).click();
  await expect.poll(() => heard(page)).toEqual([{ ...RAIN, loop: false }]);
});

test("a failed download leaves nothing behind, and offline only saved tracks play", async ({
  page,
  context,
}) => {
  await button(page, /^Müzik/).click();
  await page.route("**/music/waves.m4a", (route) => route.abort(), { times: 1 });
  await button(page, /^Dalgalar: çal/).click();
  await expect(button(page, /^Dalgalar: çal. İndirilemedi/)).toBeVisible();

  await page.route("**/music/keys.m4a", (route) => route.fulfill({ body: "<h1>Wi-Fi</h1>" }));
  await button(page, /^Sakin tuşlar: çal/).click();
  await expect(button(page, /^Sakin tuşlar: çal. İndirilemedi/)).toBeVisible();
  await expect.poll(() => savedFiles(page)).toEqual(["rain.m4a"]);

  await page.route("**/music/dawn.m4a", () => undefined);
  await button(page, /^Gün doğumu: çal/).click();
  await expect(text(page, "İndiriliyor, %0")).toBeVisible();
  await checkScreen(page, "music-downloads");
  await button(page, /^Gün doğumu: indirmeyi durdur/).click();
  await expect(button(page, "Gün doğumu: çal. Dokununca indirilir")).toBeVisible();

  await button(page, /^Dalgalar: çal/).click();
  await expect.poll(() => heard(page)).toEqual([WAVES]);
  await page.reload();
  await expect(button(page, "Dalgalar: çal. İnternetsiz de çalar")).toBeVisible();
  await context.setOffline(true);
  await expect(button(page, /^Gün doğumu: çal/)).toBeDisabled();
  await button(page, /^Yağmur: çal/).click();
  await expect.poll(() => heard(page)).toEqual([RAIN]);
  await button(page, /^Dalgalar: çal/).click();
  await expect.poll(() => heard(page)).toEqual([WAVES]);
});
