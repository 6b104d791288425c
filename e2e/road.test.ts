import type { Page } from "@playwright/test";

import { button, enter, field, goBack, openTab, sheet, stored, text } from "./support/app";
import { checkScreen } from "./support/checks";
import { expect, test } from "./support/fixtures";
import { istanbul } from "./support/phone";
import { addTask, centreOf, chip, chooseDay, tickBox } from "./support/plan";
import { quoteOn } from "./support/quotes";

const figure = (page: Page, name: string) =>
  page.getByRole("img", { name, exact: true }).filter({ visible: true });

async function loadSample(page: Page) {
  await openTab(page, "Profil");
  await button(page, /^Örnek haftaları yükle/).click();
  await expect(text(page, "Örnek kayıtlar")).toBeVisible();
}

test.beforeEach(async ({ page, demo }) => {
  await page.clock.install({ time: istanbul("2027-01-06 12:00") });
  await enter(page, (await demo.newAccount()).email);
});

test("a first day leaves a sun, a day that has not come waits, and a round can be put right", async ({
  page,
}) => {
  await openTab(page, "Profil");
  await expect(text(page, "İlk dört haftan")).toBeVisible();
  await checkScreen(page, "road-first-day");

  await openTab(page, "Plan");
  for (const day of ["9 Ocak", "6 Ocak"]) {
    await chooseDay(page, day);
    await addTask(page, "Dershane");
    await tickBox(page, "Dershane").click();
  }
  await expect(button(page, "6 Ocak 2027, görev var, güneş doğdu, seçili")).toBeVisible();
  await expect(button(page, "9 Ocak 2027, görev var")).toBeVisible();
  await openTab(page, "Ana Sayfa");
  await expect(text(page, "1 / 4 gün")).toBeVisible();

  await openTab(page, "Profil");
  await expect(figure(page, "1 güneş")).toBeVisible();
  await button(page, "6 Ocak 2027, güneş doğdu").click();
  await expect(text(page, quoteOn("2027-01-06").text)).toBeVisible();
  await button(page, "Tur ekle").click();
  await field(page, "Dakika").fill("90");
  await button(page, "Kaydet").click();
  await expect(text(page, "Güneş yükseldi")).toBeVisible();

  await button(page, "1 sa 30 dk").click();
  await field(page, "Dakika").fill("0");
  await button(page, "Kaydet").click();
  await expect(sheet(page).getByRole("alert")).toContainText("1 ile 360 arasında");
  await field(page, "Dakika").fill("40");
  await chip(page, "Fizik").click();
  await checkScreen(page, "road-round");
  await button(page, "Kaydet").click();
  await button(page, "40 dk · Fizik").click();
  await button(page, "Turu sil").click();
  await expect(text(page, "Güneş doğdu")).toBeVisible();
  await button(page, /^Geri al/).click();
  await expect(text(page, "1 görev · 1 tur · 40 dk")).toBeVisible();

  await page.reload();
  await button(page, "Önceki gün").click();
  await expect(text(page, "Dinlenme günü")).toBeVisible();
  await checkScreen(page, "road-rest-day");
  await page.clock.setSystemTime(istanbul("2027-01-09 08:00"));
  await page.goto("profile");
  await expect(figure(page, "2 güneş")).toBeVisible();
  await expect(figure(page, "40 dakika")).toBeVisible();
});

test("the demo's sample shows a tenth week, and goes without a trace", async ({ page }) => {
  await loadSample(page);
  await checkScreen(page, "road-profile", text(page, "Yolun"));

  await button(page, /^3 Ocak 2027, güneş/).click();
  await expect(button(page, /^TYT denemesi.* net/)).toBeVisible();
  await checkScreen(page, "road-exam-day");
  await button(page, "Sonraki gün").click();
  await checkScreen(page, "road-day", text(page, "Turlar"));
  await goBack(page);

  await button(page, "Sınava kadar bütün yol").click();
  await expect(button(page, /^6 Ocak 2027/)).toBeInViewport();
  await checkScreen(page, "road-whole");
  await page.mouse.move(195, 400);
  for (const [end, distance, name] of [
    [/^Yolun burada başladı: 2\d Ekim 2026/, -2000, "road-start"],
    [/^YKS · 19 Haziran 2027/, 2000, "road-end"],
  ] as const) {
    await expect(async () => {
      await page.mouse.wheel(0, distance);
      await expect(text(page, end)).toBeInViewport({ timeout: 500 });
    }).toPass();
    await checkScreen(page, name);
  }
  await button(page, "Güneş nasıl yükselir?").click();
  await checkScreen(page, "road-key");

  await page.goto("plan");
  await button(page, "Önceki ay").click();
  await checkScreen(page, "road-calendar");
  await openTab(page, "Profil");
  await button(page, /^Örnek kayıtları kaldır/).click();
  await expect(text(page, /ilk güneşin böyle doğar/)).toBeVisible();
  for (const kind of ["tasks", "rounds", "exams", "closings", "day-totals"]) {
    await expect.poll(() => stored(page, kind)).toEqual([]);
  }
});

test("the week is shared as text, with nets only when the student adds them", async ({
  page,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  const shared = async () => {
    await button(sheet(page), "Paylaş").click();
    return page.evaluate(() => navigator.clipboard.readText());
  };
  await loadSample(page);
  await page.goto("week?day=2027-01-03");
  await expect(page.getByRole("img", { name: /^TYT denemesi: 2 sa 45 dk/ })).toBeVisible();
  await checkScreen(page, "week-counted");
  await button(page, "Haftanı paylaş").click();
  const plain = await shared();
  expect(plain).toMatch(/^Haftam: 28 Aralık – 3 Ocak\n\d gün · .* soru\n/);
  expect(plain).toMatch(/^Matematik: .*\d+ soru$/m);
  expect(plain).not.toContain("net");
  await page.getByRole("switch", { name: "Netlerimi de ekle" }).click();
  await checkScreen(page, "week-share");
  expect(await shared()).toMatch(/^TYT, 3 Ocak: [\d,]+ net \(Türkçe [\d,]+ · /m);
});

test("Home says a milestone once, offers the week on Sunday, and has no aim on the exam's eve", async ({
  page,
}) => {
  const milestone = text(page, "Yolunda yeni bir durak");
  const lookBack = button(page, "Haftana bak");
  async function openHomeAt(time: string) {
    await page.clock.setSystemTime(istanbul(time));
    await page.goto("./");
    await expect(text(page, "Bu hafta")).toBeVisible();
  }

  await loadSample(page);
  await openTab(page, "Ana Sayfa");
  await expect(text(page, "Tam 50 güneşin doğdu.")).toBeVisible();
  await checkScreen(page, "home-milestone", milestone);

  await openHomeAt("2027-01-10 18:30");
  await checkScreen(page, "home-look-back", lookBack);
  await expect(milestone).toBeHidden();
  await lookBack.click();
  await expect(text(page, "4 – 10 Ocak")).toBeVisible();
  await goBack(page);
  await expect(text(page, "2 / 4 gün")).toBeVisible();
  await expect(lookBack).toBeHidden();

  await openHomeAt("2027-06-17 12:00");
  await expect(text(page, "Hedef: 4 gün")).toBeVisible();
  await openHomeAt("2027-06-18 12:00");
  await expect(text(page, "Hedef: 4 gün")).toBeHidden();
  await page.clock.setSystemTime(istanbul("2027-07-20 12:00"));
  await page.goto("profile");
  await expect(figure(page, "62 güneş")).toBeVisible();
});

test("the road opens two weeks back, and keeps its place as earlier months come", async ({
  page,
}) => {
  await loadSample(page);
  await page.setViewportSize({ width: 360, height: 640 });
  await button(page, "Sınava kadar bütün yol").click();
  const december = page.getByRole("heading", { name: "Aralık 2026" });
  const top = async () => Math.round((await centreOf(december)).y);
  await expect(december).toBeInViewport();
  await expect(button(page, /^30 Kasım 2026/)).toBeAttached();
  const opened = await top();
  await page.mouse.move(180, 400);
  for (const distance of [120, 240, 360]) {
    await page.mouse.wheel(0, -120);
    await expect.poll(top).toBe(opened + distance);
  }
});
