import { addDays } from "@gunbegun/domain/days";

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
import { quoteOn, STUDY_DAY } from "./support/quotes";

const { step } = quoteOn(STUDY_DAY);
const at = (time, day = STUDY_DAY) => istanbul(`${day} ${time}`);
const digits = (page) => page.getByRole("timer");

test.beforeEach(async ({ page, demo }) => {
  await page.clock.setFixedTime(at("09:00"));
  await enter(page, (await demo.newAccount()).email);
});

test("two taps lead from the quote to a running round, which answers back", async ({ page }) => {
  await button(page, "Hadi başla").click();
  await goBack(page);
  await button(page, "Hadi başla").click();
  await button(page, "Başlat").click();
  await page.clock.setFixedTime(at("09:01:36"));
  await expect(digits(page)).toHaveText(`${step.minutes - 2}:24`.padStart(5, "0"));
  await checkScreen(page, "timer-running");

  await goBack(page);
  await expect(text(page, "Odak turun sürüyor")).toBeVisible();
  await checkScreen(page, "home-round");
  for (const tab of ["Plan", "Çalış", "Topluluk", "Profil"]) {
    await openTab(page, tab);
    await expect(digits(page)).toBeVisible();
  }

  await page.clock.setFixedTime(at("09:30"));
  await button(page, "Tur bitti, eline sağlık").click();
  await leaveSunrise(page);
  await expect(text(page, `Bugün 1 tur, ${step.minutes} dakika çalıştın.`)).toBeVisible();
  await checkScreen(page, "timer-finished");
  await expect(button(page, "Bir göreve bağla")).toBeVisible();
  await expect
    .poll(() => stored(page, "tasks"))
    .toMatchObject([{ title: step.text, done: true, pomodoroDone: 1 }]);
});

test("acceptance check 4: two one-minute rounds bring the long break", async ({ page }) => {
  await openTab(page, "Plan");
  await addTask(page, "Paragraf");
  await page.goto("pomodoro");
  await button(page, "Süre ayarları").click();
  await field(page, "Odak (dakika)").fill("91");
  await expect(page.getByRole("alert")).toHaveText("1 ile 90 arasında bir tam sayı yaz.");
  await checkScreen(page, "timer-settings");
  await field(page, "Odak (dakika)").fill("1");
  await field(page, "Uzun molaya kaç tur").fill("2");
  await button(sheet(page), "Kaydet").click();
  await button(page, "Bir göreve bağla").click();
  await checkScreen(page, "timer-task");
  await button(sheet(page), /^Paragraf/).click();

  await button(page, "Başlat").click();
  await page.clock.setFixedTime(at("09:01"));
  await leaveSunrise(page);
  await expect(page.getByRole("radio", { name: "Kısa mola" })).toBeChecked();
  await button(page, "Atla").click();
  await expect(text(page, "Tur 2/2")).toBeVisible();
  await button(page, "Başlat").click();
  await page.clock.setFixedTime(at("09:02"));

  await expect(page.getByRole("radio", { name: "Uzun mola" })).toBeChecked();
  await expect(digits(page)).toHaveText("15:00");
  const round = { minutes: 1, completed: true };
  await expect.poll(() => stored(page, "rounds")).toMatchObject([round, round]);
  await expect.poll(() => stored(page, "tasks")).toMatchObject([{ pomodoroDone: 2 }]);
});

test("a round outlives the app: 15:00 left at minute 10, and one session the next morning", async ({
  page,
}) => {
  await page.goto("pomodoro");
  await button(page, "Başlat").click();
  await expect(button(page, "Duraklat")).toBeVisible();
  await page.clock.setFixedTime(at("09:10"));
  await page.reload();
  await expect(digits(page)).toHaveText("15:00");

  await page.goto("about:blank");
  await page.clock.setFixedTime(at("07:00", addDays(STUDY_DAY, 1)));
  for (let opening = 0; opening < 2; opening++) {
    await page.goto("pomodoro");
    await expect(button(page, "Başlat")).toBeVisible();
  }
  expect(await stored(page, "rounds")).toMatchObject([
    { startedAt: at("09:00").toISOString(), minutes: 25, completed: true },
  ]);
});

test("Pause holds the time, and Reset saves the minutes really spent", async ({ page }) => {
  await page.goto("pomodoro");
  await button(page, "Başlat").click();
  await page.clock.setFixedTime(at("09:07"));
  await button(page, "Duraklat").click();
  await page.clock.setFixedTime(at("11:00"));
  await page.reload();
  await expect(digits(page)).toHaveText("18:00");
  await button(page, "Sıfırla").click();
  await expect(digits(page)).toHaveText("25:00");
  await expect.poll(() => stored(page, "rounds")).toMatchObject([{ minutes: 7, completed: false }]);
});

test("after a pause overnight the minutes stay on their day, and a new round can start", async ({
  page,
}) => {
  await page.goto("pomodoro");
  await button(page, "Başlat").click();
  await page.clock.setFixedTime(at("09:07"));
  await button(page, "Duraklat").click();
  await expect(text(page, "Duraklatıldı")).toBeVisible();
  await page.clock.setFixedTime(at("15:00", addDays(STUDY_DAY, 1)));
  await page.reload();
  await expect(digits(page)).toHaveText("25:00");
  await expect
    .poll(() => stored(page, "rounds"))
    .toMatchObject([{ day: STUDY_DAY, minutes: 7, completed: false }]);
});

test("at 00:20 yesterday's task is offered, has the round, and is let go once ticked", async ({
  page,
}) => {
  await openTab(page, "Plan");
  await addTask(page, "Türev");
  await page.clock.setFixedTime(at("00:20", addDays(STUDY_DAY, 1)));
  await page.goto("pomodoro");
  await button(page, "Bir göreve bağla").click();
  await button(sheet(page), /^Türev\s*Dünden/).click();
  await button(page, "Başlat").click();
  await page.clock.setFixedTime(at("00:30", addDays(STUDY_DAY, 1)));
  await button(page, "Sıfırla").click();
  await expect.poll(() => stored(page, "rounds")).toMatchObject([{ day: STUDY_DAY, minutes: 10 }]);

  await page.goto("study");
  await expect(text(page, "Dünden beri çalıştıkların")).toBeVisible();
  await page.clock.setFixedTime(at("23:00"));
  await page.goto("plan");
  await tickBox(page, "Türev").click();
  await openTab(page, "Çalış");
  await button(page, /^Pomodoro/).click();
  await expect(button(page, "Bir göreve bağla")).toBeVisible();
});

test("a focus length that is changed while a step is linked applies at once", async ({ page }) => {
  await button(page, "Hadi başla").click();
  await button(page, "Süre ayarları").click();
  await field(page, "Odak (dakika)").fill("40");
  await button(sheet(page), "Kaydet").click();
  await expect(digits(page)).toHaveText("40:00");
  await expect(text(page, step.text)).toBeVisible();
});

test("the stopwatch is exact after a kill, and asks when it was forgotten", async ({ page }) => {
  const stopwatch = page.getByRole("radio", { name: "Kronometre" });
  await page.goto("pomodoro");
  await stopwatch.click();
  await button(page, "Başlat").click();
  await expect(button(page, "Duraklat")).toBeVisible();
  await page.clock.setFixedTime(at("10:12:05"));
  await page.reload();
  await expect(digits(page)).toHaveText("1:12:05");
  await checkScreen(page, "timer-stopwatch");
  await button(page, "Duraklat").click();
  await page.clock.setFixedTime(at("10:30"));
  await button(page, "Başlat").click();
  await expect(button(page, "Duraklat")).toBeVisible();

  await page.goto("about:blank");
  await page.clock.setFixedTime(at("07:00", addDays(STUDY_DAY, 1)));
  await page.goto("study");
  await button(page, "Kronometre açık mı kaldı?").click();
  await checkScreen(page, "timer-forgotten");
  expect(await stored(page, "rounds")).toEqual([]);
  await field(page, "Çalıştığın dakika").fill("90");
  await button(page, "Kaydet").click();
  await expect
    .poll(() => stored(page, "rounds"))
    .toMatchObject([{ day: STUDY_DAY, minutes: 90, completed: true }]);
});
