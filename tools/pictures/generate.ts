// Lives one student's day on the demo, and joins its screens into the README's picture.
import { join } from "node:path";

import { chromium, type Page } from "@playwright/test";

import { button, enter, openTab } from "../../e2e/support/app";
import { startDemo } from "../../e2e/support/demo";
import { PHONE } from "../../e2e/support/phone";
import { addTask } from "../../e2e/support/plan";
import { findChromium } from "../../scripts/chromium";
import { ROOT } from "../../scripts/tools";

/** Longer than a sunrise. */
const SETTLING_MS = 1500;

async function liveTheDay(page: Page, address: string): Promise<Buffer[]> {
  const shots: Buffer[] = [];
  async function shoot(colorScheme: "light" | "dark") {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLING_MS);
    shots.push(await page.screenshot());
  }

  // The sample community lives on the real clock, so run this on a day whose step is study.
  await page.clock.install();
  await enter(page, "ogrenci@example.com", address);
  await openTab(page, "Profil");
  await button(page, /^Örnek haftaları yükle/).click();
  await openTab(page, "Plan");
  await addTask(page, "40 paragraf sorusu");
  await openTab(page, "Ana Sayfa");
  await shoot("light");

  await button(page, "Hadi başla").click();
  await button(page, "Birlikte başla").click();
  await page.clock.fastForward("03:36");
  await shoot("dark");

  await page.clock.fastForward("25:00");
  await page.getByRole("heading", { name: "Gün doğdu" }).waitFor();
  await shoot("light");

  await page.goto(`${address}profile`);
  await shoot("light");
  await openTab(page, "Çalış");
  await button(page, /^Denemeler/).click();
  await shoot("dark");
  return shots;
}

const demo = await startDemo();
const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const shots = await liveTheDay(await browser.newPage(PHONE), `${demo.url}/app/`);
  const pictures = shots.map(
    (shot) =>
      `<img style="border-radius:24px" src="data:image/png;base64,${shot.toString("base64")}">`,
  );
  const board = await browser.newPage();
  await board.setContent(
    `<main style="display:flex;gap:20px;padding:20px;width:max-content;background:#8a8a8a">${pictures.join("")}</main>`,
  );
  await board.locator("main").screenshot({ path: join(ROOT, "docs/core-loop.png") });
} finally {
  await Promise.all([browser.close(), demo.close()]);
}
