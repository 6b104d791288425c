import { addDays, mondayOf } from "@gunbegun/domain/days";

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

const MONDAY = mondayOf("2027-01-13");

/** The app is closed, and opened again on the `day`th day, where 1 is the first Monday. */
async function openOn(page, day, time) {
  await page.goto("about:blank");
  await page.clock.setFixedTime(istanbul(`${addDays(MONDAY, day - 1)} ${time}`));
  await page.goto("./");
  await expect(text(page, "Bu hafta")).toBeVisible();
}

async function plan(page, ...titles) {
  await openTab(page, "Plan");
  for (const title of titles) await addTask(page, title);
  await openTab(page, "Ana Sayfa");
}

async function runRound(page, minutes) {
  await button(page, "Başlat").click();
  await expect(button(page, "Duraklat")).toBeVisible();
  await page.clock.setFixedTime((await page.evaluate(() => Date.now())) + minutes * 60_000);
  await leaveSunrise(page);
  await expect(text(page, /^Bugün \d+ tur/)).toBeVisible();
  await goBack(page);
}

async function closeDay(page, mood) {
  await button(page, "Günü bitir").click();
  await sheet(page).getByRole("radio", { name: mood }).click();
  await button(sheet(page), "Bitti").click();
}

test("two weeks of a student's life, with a missed stretch and some low days", async ({
  page,
  demo,
}) => {
  test.slow();
  await page.clock.setFixedTime(istanbul(`${MONDAY} 08:00`));
  await enter(page, (await demo.newAccount()).email);

  await test.step("Monday: study begins, and Home moves on to the next task", async () => {
    await plan(page, "Paragraf", "Türev", "Optik");
    await button(page, "Bugün değil").click();
    await tickBox(page, "Paragraf").click();
    await expect(text(page, "%33")).toBeVisible();
    await checkScreen(page, "home-next-task");
    await button(page, "Hadi başla").click();
    await runRound(page, 25);
    await expect(text(page, "1 / 4 gün")).toBeVisible();
  });

  await test.step("Monday evening: the day is closed, and its summary offered", async () => {
    await openOn(page, 1, "20:00");
    await button(page, "Günü bitir").click();
    await field(page, "Aklında ne kaldı?").fill("Türev biraz oturdu.");
    await checkScreen(page, "close-day");
    await button(sheet(page), "Yarına aktar").first().click();
    await expect(text(sheet(page), "Yarına aktarıldı")).toBeVisible();
    await button(sheet(page), "Bırak").click();
    await button(sheet(page), "Bitti").click();
    await expect(button(page, "Çalışma özetini paylaş")).toBeVisible();
    await checkScreen(page, "home-closed");
    expect(await stored(page, "diary")).toMatchObject([
      { mood: null, text: "Türev biraz oturdu." },
    ]);
  });

  await test.step("Tuesday runs past midnight", async () => {
    await openOn(page, 2, "22:00");
    await plan(page, "Kelime");
    await button(page, "Bugün değil").click();
    await tickBox(page, "Türev").click();
    await openOn(page, 3, "00:40");
    await expect(tickBox(page, "Kelime")).toBeVisible();
    await expect(button(page, "Dünü bitir")).toBeVisible();
    await checkScreen(page, "home-past-midnight", button(page, "Dünü bitir"));
  });

  await test.step("Wednesday: what was left is offered, once", async () => {
    await openOn(page, 3, "16:00");
    await expect(button(page, "Dünü bitir")).toBeHidden();
    await expect(text(page, "Optik")).toBeHidden();
    await checkScreen(page, "home-leftovers", text(page, "2 / 4 gün"));
    await button(page, "Bugüne al: Kelime").click();
    await button(page, "Bugün değil").click();
    await tickBox(page, "Kelime").click();
    await expect(text(page, "3 / 4 gün")).toBeVisible();
    await checkScreen(page, "home-plan-done");
  });

  await test.step("after five days away comes a welcome, and no count of them", async () => {
    await openOn(page, 9, "17:00");
    await expect(text(page, "Tekrar hoş geldin")).toBeVisible();
    await checkScreen(page, "home-return");
    await button(page, "Beş dakikayla başla").click();
    await runRound(page, 5);
    await expect(text(page, "Tekrar hoş geldin")).toBeHidden();
    await expect(text(page, "1 / 4 gün")).toBeVisible();
  });

  await test.step("three low evenings bring one quiet card, and Home never names a mood", async () => {
    for (const [day, mood] of [
      [10, "Kötü"],
      [11, "Keyifsiz"],
      [12, "Keyifsiz"],
    ] as const) {
      await openOn(page, day, "21:00");
      await expect(button(page, "Desteğe göz at")).toBeHidden();
      await closeDay(page, mood);
      await expect(text(page, "Şimdi dinlenebilirsin")).toBeVisible();
      await expect(button(page, "Desteğe göz at")).toHaveCount(day === 11 ? 0 : 1);
    }
    await openOn(page, 13, "10:00");
    await expect(page.getByText(/Kötü|Keyifsiz/)).toHaveCount(0);
    await checkScreen(page, "home-quiet", button(page, "Desteğe göz at"));
    await button(page, "Şimdi değil").click();
    await openOn(page, 14, "10:00");
    await expect(button(page, "Desteğe göz at")).toBeHidden();
    await expect(text(page, "1 / 4 gün")).toBeVisible();
  });
});
