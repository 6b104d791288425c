import type { Page } from "@playwright/test";

import { button, enter, openTab, text } from "./support/app";
import { checkScreen } from "./support/checks";
import { allButTheApp } from "./support/community";
import { startDemo } from "./support/demo";
import { expect, test } from "./support/fixtures";
import { istanbul } from "./support/phone";
import { quoteOn, STUDY_DAY } from "./support/quotes";

const NOBODY = {
  checkInCount: 0,
  friends: [],
  answers: [],
  answerCount: 0,
  cheers: [],
  table: { count: 0, seated: false, friends: [] },
};

async function expectWholeHome(page: Page) {
  await expect(text(page, /^\d+ gün kaldı$/)).toBeVisible();
  await expect(text(page, quoteOn(STUDY_DAY).text)).toBeVisible();
  await expect(button(page, "Hadi başla")).toBeEnabled();
  await expect(text(page, /(^|\s)0 (kişi|yanıt|arkadaş)/)).toHaveCount(0);
  await expect(page.getByRole("progressbar")).toHaveCount(0);
  await expect(page.getByRole("alert")).toHaveCount(0);
}

test.beforeEach(({ page }) => page.clock.install({ time: istanbul(`${STUDY_DAY} 08:00`) }));

test("Home is whole in an empty community", async ({ page, demo }) => {
  // The demo always has its samples, so they are taken out of its answers.
  await page.route(/\/today(\?|\/check-in)/, async (route) => {
    const today = await (await route.fetch()).json();
    await route.fulfill({ json: { ...today, ...NOBODY, checkInCount: Number(today.checkedIn) } });
  });
  await page.route(/\/(feed|teachers)\?/, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await enter(page, (await demo.newAccount()).email);
  await expect(button(page, "Ben de varım")).toBeVisible();
  await expectWholeHome(page);
  await checkScreen(page, "home-empty", button(page, "Ben de varım"));

  await button(page, "Ben de varım").click();
  await expect(text(page, "Bugün sen de varsın")).toBeVisible();
  await button(page, "“Varım” demeyi geri al").click();
  await expect(text(page, "Bugün çalışıyor musun?")).toBeVisible();
  await openTab(page, "Topluluk");
  await expect(text(page, "Burası henüz sessiz")).toBeVisible();
  await expect(button(page, "İlk yanıtı sen yaz")).toBeVisible();
});

test("Home is whole offline", async ({ page, demo }) => {
  await enter(page, (await demo.newAccount()).email);
  await page.route(allButTheApp, (route) => route.abort());
  await page.reload();
  await expectWholeHome(page);
  await expect(button(page, "Ben de varım")).toHaveCount(0);
});

test("Home is whole with the community switched off", async ({ page }) => {
  const demo = await startDemo({ COMMUNITY_OFF: "LGS" });
  try {
    await enter(page, (await demo.newAccount({ track: "LGS" })).email, `${demo.url}/app/`);
    await expect(button(page, "Ben de varım")).toHaveCount(0);
    await expect(button(page, /^Bildirimler/)).toHaveCount(0);
    await expectWholeHome(page);
    await openTab(page, "Topluluk");
    await expect(text(page, "Topluluk şu an kapalı")).toBeVisible();
    await expect(button(page, "Yeni paylaşım")).toHaveCount(0);
    await openTab(page, "Profil");
    await expect(button(page, "Ayarlar")).toBeVisible();
    await expect(button(page, "Arkadaşların")).toHaveCount(0);
  } finally {
    await demo.close();
  }
});
