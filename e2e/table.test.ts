import { getToday, takeSeat, takeStep } from "@gunbegun/domain/api/circle";
import { blockUser } from "@gunbegun/domain/api/people";
import { MINUTE, SECOND } from "@gunbegun/domain/days";

import { button, enter, goBack, sheet, text } from "./support/app";
import { checkScreen } from "./support/checks";
import { befriend } from "./support/community";
import { expect, test } from "./support/fixtures";

const SOON = { timeout: 10 * SECOND };

const isSeated = async ({ api }) => (await api.call(getToday)).table.seated;

async function twoFriends(demo) {
  const ece = await demo.newAccount({ displayName: "Örnek Ece" });
  const can = await demo.newAccount({ displayName: "Örnek Can" });
  await befriend(ece, can);
  return { ece, can };
}

async function openTimer(page, { email }) {
  await enter(page, email);
  await page.goto("pomodoro");
  await expect(button(page, "Birlikte başla")).toBeVisible();
}

test("a friend sees her sit down, joins her round, and sees her leave", async ({
  page,
  demo,
  otherPhone,
}) => {
  const { ece, can } = await twoFriends(demo);
  const friend = await otherPhone(can.email);
  await expect(button(friend, "Ben de varım")).toBeVisible();
  await openTimer(page, ece);
  await checkScreen(page, "table-before", button(page, "Birlikte başla"));

  await button(page, "Birlikte başla").click();
  await expect(text(page, "Masadasın")).toBeVisible();
  await expect(text(friend, "Örnek Ece masada")).toBeVisible(SOON);
  await expect(text(friend, /^2[45] dk kaldı/)).toBeVisible();
  await checkScreen(friend, "table-home", button(friend, "Katıl"));

  await button(friend, "Katıl").click();
  await expect(button(friend, "Duraklat")).toBeVisible();
  await expect(text(page, "Örnek Can masada")).toBeVisible(SOON);
  const endOf = (phone) =>
    phone.evaluate(() => {
      const key = Object.keys(localStorage).find((each) => each.includes("/timer/"));
      return JSON.parse(localStorage[key]).data.run.endsAt;
    });
  expect(Math.abs((await endOf(page)) - (await endOf(friend)))).toBeLessThan(5 * SECOND);
  await checkScreen(page, "table-seated", text(page, "Örnek Can masada"));

  await button(page, "Duraklat").click();
  await expect(text(friend, "Örnek Ece masada")).toHaveCount(0, SOON);
  await button(friend, "Masadan kalk").click();
  await expect(text(page, "Örnek Can masada")).toHaveCount(0, SOON);
  await expect(button(friend, "Duraklat")).toBeVisible();
});

test("“Başlat” sends nothing, and “Birlikte başla” only a length", async ({ page, demo }) => {
  const student = await demo.newAccount();
  const sent = [];
  await openTimer(page, student);
  page.on("request", (request) => {
    const { pathname, search } = new URL(request.url());
    if (request.method() !== "GET")
      sent.push([request.method(), pathname + search, request.postData()]);
  });
  await button(page, "Başlat").click();
  await button(page, "Duraklat").click();
  await button(page, "Sıfırla").click();
  await button(page, "Birlikte başla").click();
  await expect.poll(() => isSeated(student)).toBe(true);
  expect(sent).toEqual([["PUT", "/today/seat", '{"minutes":25}']]);
});

test("the round waits for no seat, and a seat outlasts no round", async ({
  page,
  context,
  demo,
}) => {
  const student = await demo.newAccount();
  await openTimer(page, student);
  await page.route("**/today/seat", (route) => route.fulfill({ status: 500 }), { times: 1 });
  await button(page, "Birlikte başla").click();
  await expect(text(page, "Masaya oturamadın ama turun sürüyor.")).toBeVisible();
  await button(page, "Masaya otur").click();
  await expect.poll(() => isSeated(student)).toBe(true);

  await page.reload();
  await expect(text(page, "Masadasın")).toBeVisible();
  await context.setOffline(true);
  await button(page, "Duraklat").click();
  await expect(button(page, "Başlat")).toBeVisible();
  await expect(button(page, "Birlikte başla")).toHaveCount(0);
  await context.setOffline(false);
  await expect.poll(() => isSeated(student)).toBe(false);
});

test("a seat leaves Home when it ends, and when its owner blocks", async ({ page, demo }) => {
  const { ece, can } = await twoFriends(demo);
  await page.clock.install();
  await ece.api.call(takeSeat, { body: { minutes: 25 } });
  await enter(page, can.email);
  await expect(text(page, "Örnek Ece masada")).toBeVisible();
  await page.clock.fastForward(26 * MINUTE);
  await expect(text(page, "Örnek Ece masada")).toHaveCount(0, SOON);

  await ece.api.call(takeSeat, { body: { minutes: 90 } });
  await expect(text(page, "Örnek Ece masada")).toBeVisible(SOON);
  await ece.api.send(blockUser, { params: { userId: can.id } });
  await expect(text(page, /Örnek Ece/)).toHaveCount(0, SOON);
});

test("the circle's sheet does not come back with the connection", async ({
  page,
  context,
  demo,
}) => {
  await enter(page, (await demo.newAccount()).email);
  await text(page, /kişi “varım” dedi$/).click();
  await expect(sheet(page)).toBeVisible();
  await context.setOffline(true);
  await expect(sheet(page)).toHaveCount(0);
  await context.setOffline(false);
  await expect(button(page, "Ben de varım")).toBeVisible();
  await expect(sheet(page)).toHaveCount(0);
});

test("Home's card counts all 25 friends who are in, and opens the rest", async ({ page, demo }) => {
  const student = await demo.newAccount();
  for (let made = 0; made < 25; made++) {
    const friend = await demo.newAccount({ displayName: `Örnek ${made + 1}` });
    await befriend(friend, student);
    await friend.api.call(takeStep);
  }
  await enter(page, student.email);
  await text(page, "25 arkadaşın da katıldı").click();
  await button(sheet(page), "Bütün arkadaşların").click();
  await expect(sheet(page)).toHaveCount(0);
  await goBack(page);
  await expect(button(page, "Ben de varım")).toBeVisible();
});
