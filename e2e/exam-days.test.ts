import notes from "../content/notes.json" with { type: "json" };

import { button, enter, goBack, openTab, sheet, text } from "./support/app";
import { checkScreen } from "./support/checks";
import { expect, test } from "./support/fixtures";
import { istanbul } from "./support/phone";
import { addTask, tickBox } from "./support/plan";
import { quoteOn } from "./support/quotes";

async function openAt(page, time) {
  await page.goto("about:blank");
  await page.clock.setFixedTime(istanbul(time));
  await page.goto("./");
  await expect(text(page, quoteOn(time.slice(0, 10)).text)).toBeVisible();
}

async function expectCalm(page) {
  await expect(text(page, "Bugün ders çalışmak yok")).toBeVisible();
  await expect(
    button(page, /^(Hadi başla|Ben de varım|Yaptım|Günü bitir|Dünü bitir|Bugüne al.*)$/),
  ).toHaveCount(0);
  await expect(text(page, /^Hedef:|^%0|^\d \/ \d gün/)).toHaveCount(0);
}

test("a YKS student's Home, from the last week to the question of a next exam", async ({
  page,
  demo,
}) => {
  const { days, eveList } = notes.YKS;
  await page.clock.setFixedTime(istanbul("2027-06-17 08:00"));
  await enter(page, (await demo.newAccount()).email);
  await expect(text(page, days["2-days"].body)).toBeVisible();
  await expect(text(page, "2 gün kaldı")).toBeInViewport({ ratio: 1 });
  await checkScreen(page, "home-last-week");
  await openTab(page, "Plan");
  await addTask(page, "Türev");

  await openAt(page, "2027-06-18 20:00");
  await expectCalm(page);
  await openTab(page, "Plan");
  await expect(text(page, "Görev yok")).toBeVisible();
  await expect(text(page, "Türev")).toBeHidden();
  await openTab(page, "Ana Sayfa");
  await tickBox(page, eveList[0].text).click();
  await checkScreen(page, "home-eve");
  await page.reload();
  await expect(tickBox(page, eveList[0].text)).toBeChecked();
  await button(page, "Sınavdan önceki gün için öneriler").click();
  await expect(text(page, /^Yeni konuya başlama/)).toBeVisible();
  await goBack(page);

  for (const [time, note] of [
    ["2027-06-19 07:00", days.morning],
    ["2027-06-19 19:00", days.between],
    ["2027-06-20 07:00", days["second-morning"]],
  ] as const) {
    await openAt(page, time);
    await expect(text(page, note.body)).toBeVisible();
    await expect(text(page, "Sınav günü")).toBeVisible();
    await expectCalm(page);
  }
  await checkScreen(page, "home-exam-day");

  await openAt(page, "2027-06-21 09:00");
  await expect(text(page, days["day-after"].body)).toBeVisible();
  await expect(text(page, "Sınav günü geçti")).toBeVisible();
  await expect(button(page, "Tarihi değiştir")).toBeVisible();
  await openAt(page, "2027-06-27 09:00");
  await expectCalm(page);
  await expect(text(page, "Önünde yeni bir sınav var mı?")).toBeHidden();

  await openAt(page, "2027-06-28 09:00");
  await checkScreen(page, "home-next-exam", text(page, "Önünde yeni bir sınav var mı?"));
  await button(page, "Şimdilik yok").click();
  await expect(text(page, "Önünde yeni bir sınav var mı?")).toBeHidden();
  await openAt(page, "2027-06-29 09:00");
  await expect(text(page, "Önünde yeni bir sınav var mı?")).toBeHidden();
  await button(page, "Tarihi değiştir").click();
  await button(sheet(page), "Bir sonraki yıl gireceğim").click();
  await expect(text(page, /^YKS · \d+ Haziran 2028 .*tahmini/)).toBeVisible();
});

test("a typed date is one exam day, and an estimated one has no note for it", async ({
  page,
  demo,
  otherPhone,
}) => {
  await page.clock.setFixedTime(istanbul("2027-05-10 07:00"));
  await enter(page, (await demo.newAccount({ examDate: "2027-05-10" })).email);
  await expect(text(page, notes.YKS.days["typed-day"].body)).toBeVisible();
  await openAt(page, "2027-05-11 07:00");
  await expect(text(page, "Sınav günü geçti")).toBeVisible();

  const lgs = await otherPhone();
  await lgs.clock.setFixedTime(istanbul("2027-06-11 07:00"));
  await enter(lgs, (await demo.newAccount({ track: "LGS" })).email);
  await expect(text(lgs, notes.LGS.days["2-days"].body)).toBeVisible();
  await openAt(lgs, "2027-06-13 07:00");
  await expectCalm(lgs);
  await expect(text(lgs, notes.LGS.days.morning.title)).toBeHidden();
});
