import { addDays, addMonths, monthOf } from "@gunbegun/domain/days";

import { button, enter, field, goBack, openTab, sheet, stored, text } from "./support/app";
import { checkScreen } from "./support/checks";
import { expect, test } from "./support/fixtures";
import { istanbul } from "./support/phone";
import { STUDY_DAY } from "./support/quotes";

const at = (time) => istanbul(`${STUDY_DAY} ${time}`);
const radio = (page, name) => page.getByRole("radio", { name, exact: true });
const chip = (page, name) => page.getByRole("checkbox", { name });

async function begin(page, demo, profile?) {
  await page.clock.setFixedTime(at("09:00"));
  await enter(page, (await demo.newAccount(profile)).email);
}

test("a TYT is typed in one go, refused where it is wrong, and leads to tomorrow's plan", async ({
  page,
  demo,
}) => {
  await begin(page, demo);
  const sent = [];
  page.on("request", (request) => request.method() !== "GET" && sent.push(request.url()));
  await openTab(page, "Çalış");
  await checkScreen(page, "study-empty");
  await button(page, /^Denemeler/).click();
  await checkScreen(page, "exams-empty");
  await button(page, "Deneme ekle").click();

  await expect(field(page, "Türkçe doğru")).toBeFocused();
  await page.keyboard.type("316" + "134" + "224");
  await page.keyboard.press("Enter");
  await page.keyboard.type("1114");
  await expect(text(page, "29,5")).toBeVisible();
  await expect(page.getByRole("alert")).toHaveText(/^Bu testte 20 soru var/);
  await expect(field(page, "Fen yanlış")).toBeFocused();
  await button(page, "Kaydet").click();
  await checkScreen(page, "exam-form");
  await goBack(page);
  await button(sheet(page), "Vazgeç").click();
  await field(page, "Fen yanlış").fill("4");
  await expect(text(page, "72,5 net")).toBeVisible();
  await button(page, "Kaydet").click();

  await button(page, "Plana ekle").click();
  await expect(text(page, "Planında")).toBeVisible();
  await expect
    .poll(() => stored(page, "tasks"))
    .toMatchObject([{ date: addDays(STUDY_DAY, 1), subject: "Türkçe", roundMinutes: 15 }]);

  await button(page, "Düzenle").click();
  await button(page, "Denemeyi sil").click();
  await expect(text(page, "Burada henüz denemen yok")).toBeVisible();
  await button(page, "Geri al").click();
  await expect(text(page, "72,5 net")).toBeVisible();
  await goBack(page);
  await expect(text(page, "1 deneme · 2 sa 45 dk · 95 soru")).toBeVisible();
  await checkScreen(page, "study-today");
  expect(sent).toEqual([]);
});

test("a timed paper outlives the app, ends in its form, and counts once", async ({
  page,
  demo,
}) => {
  await begin(page, demo);
  await page.goto("pomodoro");
  await radio(page, "Deneme").click();
  await expect(page.getByRole("timer")).toHaveText("2:45:00");
  await chip(page, "AYT Sayısal").click();
  await checkScreen(page, "timer-exam");
  await button(page, "Başlat").click();
  await expect(button(page, "Duraklat")).toBeVisible();
  await page.clock.setFixedTime(at("10:00"));
  await page.reload();
  await expect(page.getByRole("timer")).toHaveText("2:00:00");
  await page.clock.setFixedTime(at("11:30"));
  await button(page, "Bitir").click();
  await expect(field(page, "Süre (dakika)")).toHaveValue("150");

  // Left for later, and then entered as if it were new.
  await goBack(page);
  await page.goto("practice-exams");
  await expect(button(page, "Netlerini gir")).toBeVisible();
  await button(page, "Deneme ekle").click();
  await field(page, "Matematik yanlış").fill("5");
  await button(page, "Kaydet").click();
  await expect(button(page, "Düzenle")).toBeVisible();
  await expect(text(page, "−1,25 net")).toBeVisible();
  await expect
    .poll(() => stored(page, "exams"))
    .toMatchObject([{ paperName: "AYT Sayısal", minutes: 150 }]);
  expect(await stored(page, "rounds")).toEqual([]);
});

test("an LGS student dates an exam in the month before, and adds one of a single subject", async ({
  page,
  demo,
}) => {
  await begin(page, demo, { track: "LGS" });
  await page.goto("practice-exams/form");
  await field(page, "Matematik doğru").fill("14");
  await field(page, "Matematik yanlış").fill("4");
  await checkScreen(page, "exam-form-lgs");
  await button(page, /^Deneme günü/).click();
  await button(sheet(page), "Önceki ay").click();
  await button(sheet(page), /^15 /).click();
  await button(page, "Kaydet").click();
  await expect(button(page, "Düzenle")).toBeVisible();
  await expect(text(page, "12,67 net")).toBeVisible();

  await radio(page, "Branş").click();
  await button(page, "Deneme ekle").click();
  await chip(page, "Fen Bilimleri").click();
  await field(page, "Soru sayısı").fill("30");
  await field(page, "Fen Bilimleri doğru").fill("25");
  await checkScreen(page, "exam-form-subject");
  await button(page, "Kaydet").click();
  await expect
    .poll(() => stored(page, "exams"))
    .toMatchObject([
      { paperName: "LGS", day: `${addMonths(monthOf(STUDY_DAY), -1)}-15` },
      { paperName: "Fen Bilimleri", day: STUDY_DAY, tests: [{ questions: 30, right: 25 }] },
    ]);
});

test("of 500 exams only the last year's are read, and the trend reads aloud", async ({
  page,
  demo,
}) => {
  await begin(page, demo);
  const months = {};
  for (let week = 0; week < 500; week++) {
    const day = addDays(STUDY_DAY, -7 * week);
    const right = [31, 33, 28, 29, 25, 22][week % 6];
    const tests = [
      { name: "Türkçe", subject: "Türkçe", questions: 40, right, wrong: 6 },
      { name: "Sosyal", subject: null, questions: 20, right: 13, wrong: 4 },
      { name: "Matematik", subject: "Matematik", questions: 40, right: 22, wrong: 4 },
      { name: "Fen", subject: null, questions: 20, right: 11, wrong: 4 },
    ];
    const paper = { paperId: "TYT", paperName: "TYT", wrongsPerRight: 4, minutes: 165, tests };
    (months[monthOf(day)] ??= []).push({ ...paper, id: day, day, createdAt: day });
  }
  await page.evaluate((parts) => {
    const { user } = JSON.parse(localStorage.getItem("gunbegun/phone/session/")).data;
    for (const [month, data] of Object.entries(parts))
      localStorage.setItem(`gunbegun/${user.id}/exams/${month}`, JSON.stringify({ v: 1, data }));
  }, months);
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    window.examReads = new Set();
    Storage.prototype.getItem = function (key) {
      if (key.includes("/exams/")) window.examReads.add(key);
      return getItem.call(this, key);
    };
  });

  await page.goto("practice-exams");
  const chart = page.getByRole("img", { name: /^Netlerin/ });
  await expect(chart).toHaveAccessibleName(/ 63,5; .* 74,5; .* 72,5$/);
  await expect(text(page, /^Netler bazen iner/)).toBeVisible();
  await checkScreen(page, "exams");
  expect(await page.evaluate(() => window.examReads.size)).toBeLessThanOrEqual(13);
  // Twelve months hold 48 or more of these exams, and only those near the view are mounted.
  expect(await button(page, / net$/).count()).toBeLessThan(48);
  await chip(page, /^Türkçe: 31 doğru/).click();
  await expect(chart).toHaveAccessibleName(/ 29,5$/);
});
