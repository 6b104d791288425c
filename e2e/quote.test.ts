import { readFile } from "node:fs/promises";

import { addDays } from "@gunbegun/domain/days";
import { THEMES } from "@gunbegun/domain/quote/quote";

import { button, enter, goBack, leaveSunrise, sheet, stored, text } from "./support/app";
import { checkScreen } from "./support/checks";
import { expect, test } from "./support/fixtures";
import { istanbul } from "./support/phone";
import { dayWith, quoteOn, QUOTES } from "./support/quotes";

test("acceptance check 2: the next day has another quote", async ({ page, demo }) => {
  await page.clock.install({ time: istanbul("2027-01-06 08:00") });
  await enter(page, (await demo.newAccount()).email);
  await expect(text(page, quoteOn("2027-01-06").text)).toBeVisible();
  await page.clock.setSystemTime(istanbul("2027-01-07 08:00"));
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await expect(text(page, quoteOn("2027-01-07").text)).toBeVisible();
  await expect(text(page, quoteOn("2027-01-06").text)).toBeHidden();
});

test.describe("on a phone in Los Angeles", () => {
  test.use({ timezoneId: "America/Los_Angeles" });

  test("the quote, countdown and progress turn together at Istanbul's midnight", async ({
    page,
    demo,
  }) => {
    const day = dayWith(({ step }) => step.kind === "care" && !step.opens);
    await page.clock.install({ time: istanbul(`${day} 23:50`) });
    await enter(page, (await demo.newAccount({ examDate: addDays(day, 40) })).email);
    await button(page, "Yaptım").click();
    await leaveSunrise(page);
    for (const shown of ["40 gün kaldı", "%100", "Küçük adım · tamam"])
      await expect(text(page, shown)).toBeVisible();

    await page.clock.fastForward("10:00");
    for (const shown of ["39 gün kaldı", "Görev yok", quoteOn(addDays(day, 1)).text]) {
      await expect(text(page, shown)).toBeVisible();
    }
  });
});

test("the quote is there on a start that has never reached /config", async ({ page, demo }) => {
  await page.clock.install({ time: istanbul("2027-03-01 08:00") });
  await page.route("**/config", (route) => route.abort());
  await enter(page, (await demo.newAccount()).email);
  await page.route(/^(?!.*\/app\b)/, (route) => route.abort());
  await page.reload();
  await expect(text(page, quoteOn("2027-03-01").text)).toBeVisible();
  expect(await stored(page, "config")).toEqual([]);
});

test("a start shows the date and the quote before Home, where Home has them", async ({
  page,
  demo,
}) => {
  await page.clock.setFixedTime(istanbul("2027-01-06 08:00"));
  await enter(page, (await demo.newAccount()).email);
  const places = () =>
    Promise.all(
      ["6 Ocak Çarşamba", quoteOn("2027-01-06").text].map((words) =>
        text(page, words).boundingBox(),
      ),
    );
  const onHome = await places();

  // With no next frame, the start stays at its first.
  await page.addInitScript(() => {
    Object.defineProperty(window, "requestAnimationFrame", { get: () => () => 0, set: () => {} });
  });
  await page.reload();
  expect(await places()).toEqual(onHome);
  await expect(page.getByRole("tab")).toHaveCount(0);
});

test("quotes are saved, browsed by day and theme, and lend their step", async ({ page, demo }) => {
  const yesterday = dayWith(({ step }) => step.kind === "study");
  const today = addDays(yesterday, 1);
  await page.clock.install({ time: istanbul(`${today} 08:00`) });
  await enter(page, (await demo.newAccount()).email);
  await button(page, "Sözü kaydet").click();
  await button(page, "Geçmiş sözler ve kaydettiklerin").click();
  await expect(text(page, quoteOn(yesterday).text)).toBeVisible();
  await expect(text(page, quoteOn(addDays(today, 1)).text)).toBeHidden();
  await checkScreen(page, "quotes");

  await page.reload();
  await page.getByRole("radio", { name: "Kaydettiklerin" }).click();
  await expect(text(page, quoteOn(today).text)).toBeVisible();
  await button(page, "Kaydedilenlerden çıkar").click();
  await expect(text(page, "Burada henüz söz yok")).toBeVisible();

  await page.getByRole("radio", { name: "Son 90 gün" }).click();
  await page
    .getByRole("checkbox")
    .nth(1 + THEMES.indexOf(quoteOn(yesterday).theme))
    .click();
  await expect(text(page, quoteOn(today).text)).toBeHidden();
  await button(page, "Bu adımı bugün yap").first().click();
  await expect(page.getByRole("timer")).toHaveText(
    `${quoteOn(yesterday).step.minutes}:00`.padStart(5, "0"),
  );
  expect(await stored(page, "tasks")).toMatchObject([
    { date: today, title: quoteOn(yesterday).step.text },
  ]);
});

test("a care step opens what it names, and is then ticked", async ({ page, demo }) => {
  const breathing = dayWith(({ step }) => step.opens === "breathing");
  await page.clock.install({ time: istanbul(`${breathing} 08:00`) });
  await enter(page, (await demo.newAccount()).email);
  await button(page, "Hadi başla").click();
  await button(page, "Bitirdim").click();
  await button(page, "Yaptım").click();
  await leaveSunrise(page);
  await expect(text(page, "Küçük adım · tamam")).toBeVisible();

  const diary = dayWith(({ step }) => step.opens === "diary", addDays(breathing, 1));
  await page.clock.setSystemTime(istanbul(`${diary} 08:00`));
  await page.reload();
  await button(page, "Hadi başla").click();
  await expect(page).toHaveURL(`diary/${diary}`);
  await goBack(page);
  await expect(button(page, "Yaptım")).toBeVisible();
});

test.describe("at three device pixels to the point", () => {
  test.use({ deviceScaleFactor: 3, permissions: ["clipboard-read", "clipboard-write"] });

  test("the longest quote that an operator may write is shared as a picture and as text", async ({
    page,
    demo,
  }) => {
    const longest =
      "Çalışamadığın günlerde kendine yüklenmeyi bırakabildiğinde, öğrendiklerinin düşündüğünden daha sağlam durduğunu şaşırarak göreceksin belki.";
    await page.route("**/config", async (route) => {
      const config = await (await route.fetch()).json();
      await route.fulfill({
        json: { ...config, quotes: QUOTES.map((quote) => ({ ...quote, text: longest })) },
      });
    });
    await enter(page, (await demo.newAccount()).email);
    await expect(text(page, longest)).toBeVisible();
    await checkScreen(page, "longest-quote", text(page, longest));
    await button(page, "Sözü paylaş").click();
    await checkScreen(page, "share");

    await button(sheet(page), "Metin olarak paylaş").click();
    await expect(text(page, "Panoya kopyalandı.")).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
      `“${longest}”\nGünbegün`,
    );

    const download = page.waitForEvent("download");
    await button(sheet(page), "Resim olarak paylaş").click();
    if (process.env.SHOTS) await (await download).saveAs(`${process.env.SHOTS}/shared-picture.png`);
    const png = await readFile(await (await download).path());
    expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([864, 1080]);
  });
});
