// Lives one student's day on the demo, and joins its screens into the README's picture.
import { join } from "node:path";

import { chromium, type Page } from "@playwright/test";

import { button, enter, goBack, openTab, sheet } from "../../e2e/support/app";
import { startDemo } from "../../e2e/support/demo";
import { istanbul, PHONE } from "../../e2e/support/phone";
import { addTask, tickBox } from "../../e2e/support/plan";
import { STUDY_DAY } from "../../e2e/support/quotes";
import { findChromium } from "../../scripts/chromium";
import { ROOT } from "../../scripts/tools";

const SETTLING_MS = 1000;

async function liveTheDay(page: Page, address: string): Promise<Buffer[]> {
  const shots: Buffer[] = [];
  const at = (time: string) => page.clock.setFixedTime(istanbul(`${STUDY_DAY} ${time}`));
  async function shoot(colorScheme: "light" | "dark") {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLING_MS);
    shots.push(await page.screenshot());
  }

  await at("08:00");
  await enter(page, "ogrenci@example.com", address);
  await shoot("light");

  await button(page, "Hadi başla").click();
  await button(page, "Başlat").click();
  await button(page, "Duraklat").waitFor();
  await at("08:03:36");
  await shoot("dark");

  await at("08:30");
  await button(page, "Görevi tamamla").click();
  await goBack(page);
  await button(page, "Tur bildirimini kapat").click();
  await openTab(page, "Plan");
  await addTask(page, "Paragraf, 20 soru", { subject: "Türkçe", target: 1 });
  await addTask(page, "Türev tekrarı", { subject: "Matematik", target: 2 });
  await tickBox(page, "Paragraf, 20 soru").click();
  await shoot("light");

  await at("20:30");
  await page.goto(address);
  await button(page, "Günü bitir").click();
  await sheet(page).getByRole("radio", { name: "İyi" }).click();
  await shoot("dark");

  await button(sheet(page), "Bitti").click();
  await page.clock.setFixedTime(Date.now());
  await page.goto(`${address}community`);
  await page.getByRole("article").first().waitFor();
  await shoot("light");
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
