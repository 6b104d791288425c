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
import { expect, test } from "./support/fixtures";
import { istanbul } from "./support/phone";
import { addTask, tickBox } from "./support/plan";
import { quoteOn, STUDY_DAY } from "./support/quotes";

const at = (time) => istanbul(`${STUDY_DAY} ${time}`);

/** All that the page sends: each request's address, headers and body, and each socket frame. */
function recordTraffic(page) {
  const traffic = { sent: [], writes: new Set(), frames: 0 };
  page.on("request", (request) => {
    const { pathname } = new URL(request.url());
    if (pathname.startsWith("/app/")) return;
    traffic.sent.push(
      decodeURIComponent(request.url()),
      JSON.stringify(request.headers()),
      request.postData(),
    );
    if (!["GET", "HEAD"].includes(request.method()))
      traffic.writes.add(`${request.method()} ${pathname}`);
  });
  page.on("websocket", (socket) =>
    socket.on("framesent", ({ payload }) => {
      traffic.frames++;
      traffic.sent.push(String(payload));
    }),
  );
  return traffic;
}

test("acceptance check 5: over a whole day, no diary, task, count or round is sent", async ({
  page,
  demo,
}) => {
  const traffic = recordTraffic(page);
  await page.clock.setFixedTime(at("08:00"));
  await enter(page, (await demo.newAccount()).email);
  await button(page, "Sözü kaydet").click();
  await button(page, "Ben de varım").click();
  await button(page, "Hadi başla").click();
  await button(page, "Başlat").click();
  await expect(button(page, "Duraklat")).toBeVisible();
  await page.clock.setFixedTime(at("08:30"));
  await leaveSunrise(page);
  await expect(button(page, "Başlat")).toBeVisible();
  await goBack(page);
  await openTab(page, "Plan");
  await addTask(page, "gizligorev 737 soru");
  await tickBox(page, "gizligorev 737 soru").click();

  await page.goto(`diary/${STUDY_DAY}`);
  await page.getByRole("textbox").fill("gizligunluk öğlen yazıldı");
  await page.clock.setFixedTime(at("21:00"));
  await page.goto("./");
  await button(page, "Günü bitir").click();
  await expect(field(page, "Aklında ne kaldı?")).toHaveValue("gizligunluk öğlen yazıldı");
  await sheet(page).getByRole("radio", { name: "Harika" }).click();
  await button(sheet(page), "Bitti").click();
  await button(page, "Çalışma özetini paylaş").click();
  await goBack(page);
  for (const tab of ["Topluluk", "Profil", "Ana Sayfa"]) await openTab(page, tab);
  await expect(text(page, "%100")).toBeVisible();
  await expect.poll(() => traffic.frames).toBeGreaterThan(0);

  expect(await stored(page, "diary")).toMatchObject([
    { mood: "great", text: "gizligunluk öğlen yazıldı" },
  ]);
  const records = (
    await Promise.all(["diary", "tasks", "rounds"].map((kind) => stored(page, kind)))
  ).flat();
  expect(records).toHaveLength(4);
  const secrets = [
    "gizli",
    "737 soru",
    "solved",
    "questionTarget",
    '"great"',
    quoteOn(STUDY_DAY).step.text,
    ...records.map(({ id }) => id),
  ];
  const sent = traffic.sent.join("\n");
  expect(secrets.filter((secret) => sent.includes(secret))).toEqual([]);
  expect([...traffic.writes]).toEqual([
    "POST /auth/code",
    "POST /auth/verify",
    "PUT /today/check-in",
  ]);
});

test("two people share a phone, and neither sees the other's records", async ({ page, demo }) => {
  const [first, second] = [await demo.newAccount(), await demo.newAccount()];
  const switchTo = async ({ email }) => {
    await page.goto("settings");
    await button(page, /^Çıkış yap/).click();
    await button(page.getByRole("dialog"), "Çıkış yap").click();
    await expect(field(page, "E-posta")).toBeVisible();
    await enter(page, email);
  };
  await enter(page, first.email);
  await openTab(page, "Plan");
  await addTask(page, "İlk kişinin görevi");
  await switchTo(second);
  await expect(text(page, "Görev yok")).toBeVisible();
  await switchTo(first);
  await openTab(page, "Plan");
  await expect(text(page, "İlk kişinin görevi")).toBeVisible();
});
