import { MINUTE } from "@gunbegun/domain/days";

import {
  button,
  enter,
  field,
  goBack,
  leaveSunrise,
  openTab,
  sheet,
  stored,
  text,
} from "./support/app";
import { checkScreen } from "./support/checks";
import { expect, test } from "./support/fixtures";
import { istanbul } from "./support/phone";
import { addTask, tickBox } from "./support/plan";
import { dayWith, quoteOn, STUDY_DAY } from "./support/quotes";

const sunrise = (page) => page.getByRole("heading", { name: "Gün doğdu" });

test("the step's round ends in a sunrise, once, with its count, its break and the next task", async ({
  page,
  demo,
  context,
}) => {
  const day = dayWith(({ step }) => step.questions !== undefined);
  const { step, question } = quoteOn(day);
  await page.clock.install({ time: istanbul(`${day} 08:00`) });
  await enter(page, (await demo.newAccount()).email);
  await openTab(page, "Plan");
  await addTask(page, "Kelime");
  await openTab(page, "Ana Sayfa");
  await context.setOffline(true);
  await button(page, "Hadi başla").click();
  await button(page, "Başlat").click();
  await page.clock.fastForward(step.minutes * MINUTE);

  await expect(sunrise(page)).toBeVisible();
  await expect(text(page, "Adımı attın. Bu, yolundaki ilk güneş.")).toBeVisible();
  await expect(text(page, question)).toBeInViewport();
  await expect(field(page, "Kaç soru çözdün?")).toHaveValue(String(step.questions));
  await field(page, "Kaç soru çözdün?").fill("12");
  await expect(button(page, "Sıradaki: Kelime")).toBeInViewport();
  await checkScreen(page, "sunrise-offline");
  await button(page, "5 dakika mola").click();
  await expect(button(page, "Duraklat")).toBeVisible();
  await goBack(page);
  for (const shown of ["Küçük adım · tamam", "%50", /12 soru/])
    await expect(text(page, shown)).toBeVisible();
  await checkScreen(page, "home-step-done");

  await button(page, "Hadi başla").click();
  await button(page, "Başlat").click();
  await page.clock.fastForward(25 * MINUTE);
  await expect.poll(() => stored(page, "rounds")).toHaveLength(2);
  await goBack(page);
  await expect(text(page, "%50")).toBeVisible();
  await expect(sunrise(page)).toBeHidden();
  await expect(text(page, "Tur bitti, eline sağlık")).toBeHidden();
});

test("a plain tick only raises the sun, and a round that ended with the app closed is greeted", async ({
  page,
  demo,
}) => {
  await page.clock.setFixedTime(istanbul(`${STUDY_DAY} 16:00`));
  await enter(page, (await demo.newAccount()).email);
  await openTab(page, "Plan");
  for (const title of ["Kelime", "Optik"]) await addTask(page, title);
  await tickBox(page, "Kelime").click();
  await openTab(page, "Ana Sayfa");
  await expect(text(page, "1 / 4 gün")).toBeVisible();
  await button(page, "Hadi başla").click();
  await button(page, "Başlat").click();
  await expect(button(page, "Duraklat")).toBeVisible();

  await page.goto("about:blank");
  await page.clock.setFixedTime(istanbul(`${STUDY_DAY} 17:00`));
  await page.goto("./");
  await expect(text(page, /^Günün ilk turu tamam/)).toBeVisible();
  await page.reload();
  await expect(sunrise(page)).toBeVisible();
  await checkScreen(page, "sunrise");
  await button(page, "Kapat").click();
  await expect(text(page, "%50")).toBeVisible();
  await page.reload();
  await expect(text(page, "%50")).toBeVisible();
  await expect(sunrise(page)).toBeHidden();
});

test("the sunrise waits for an open sheet, and its news is not repeated", async ({
  page,
  demo,
}) => {
  await page.clock.install({ time: istanbul(`${STUDY_DAY} 16:00`) });
  await enter(page, (await demo.newAccount()).email);
  await button(page, "Hadi başla").click();
  await button(page, "Başlat").click();
  await goBack(page);
  await button(page, "Sözü paylaş").click();
  await page.clock.fastForward(25 * MINUTE);
  await expect.poll(() => stored(page, "rounds")).toHaveLength(1);
  await expect(page).not.toHaveURL(/sunrise/);
  await button(sheet(page), "Kapat").click();
  await leaveSunrise(page);
  await expect(text(page, "%100")).toBeVisible();
  await expect(text(page, "Tur bitti, eline sağlık")).toBeHidden();
});

test("a step that is put away keeps the questions that were solved on it", async ({
  page,
  demo,
}) => {
  const day = dayWith(({ step }) => step.questions !== undefined);
  await page.clock.install({ time: istanbul(`${day} 16:00`) });
  await enter(page, (await demo.newAccount()).email);
  await button(page, "Hadi başla").click();
  await goBack(page);
  await openTab(page, "Plan");
  await button(page, /^Soru sayısı: /).click();
  await field(page, "Kaç soru çözdün?").fill("2");
  await button(page, "Kaydet").click();
  await openTab(page, "Ana Sayfa");
  await button(page, "Bugün değil").click();
  await expect
    .poll(() => stored(page, "tasks"))
    .toMatchObject([{ letGo: true, solved: { count: 2 } }]);
});
