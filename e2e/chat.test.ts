import { listReports } from "@gunbegun/domain/api/moderation";

import { sendMessage } from "../apps/server/src/testing/stories";

import { button, enter, field, goBack, sheet, text } from "./support/app";
import { checkScreen } from "./support/checks";
import { askTeacher, bubbles, newTeacher, newThread, say } from "./support/contact";
import { expect, test } from "./support/fixtures";

test("a teacher answers requests, the two talk, and the student closes the thread", async ({
  page,
  demo,
  otherPhone,
}) => {
  const [student, teacher] = await Promise.all([demo.newAccount(), newTeacher(demo)]);
  const { id } = await askTeacher(student, teacher);
  await askTeacher(await demo.newAccount({ displayName: "Örnek Can" }), teacher, "Merhaba hocam.");
  await enter(page, student.email);
  await page.goto(`inbox/${id}`);
  await expect(button(page, "İsteği geri çek")).toBeVisible();

  const teachersPhone = await otherPhone(teacher.email);
  await button(teachersPhone, /2 iletişim isteği yanıtını bekliyor/).click();
  await checkScreen(teachersPhone, "inbox-teacher");
  await button(teachersPhone, "Reddet").first().click();
  await expect(text(teachersPhone, "Kabul edilmedi")).toBeVisible();
  await button(teachersPhone, "Kabul et").click();
  await say(teachersPhone, "Merhaba, hangi soruda takıldın?");
  await expect(field(teachersPhone, "Mesajın")).toHaveValue("");
  await goBack(teachersPhone);

  await say(page, "Mercek sorularında <b>odak</b> uzaklığını bulamıyorum.");
  await button(teachersPhone, /1 yeni mesaj/).click();
  const talk = [
    "Merhaba, hangi soruda takıldın?",
    "Mercek sorularında <b>odak</b> uzaklığını bulamıyorum.",
  ];
  await expect.poll(() => bubbles(teachersPhone)).toEqual(talk);
  await expect.poll(() => bubbles(page)).toEqual(talk);
  await checkScreen(page, "thread");
  await goBack(teachersPhone);
  await expect(text(teachersPhone, "1 yeni mesaj")).toBeHidden();

  await button(page, "Bu mesajı şikâyet et").click();
  await sheet(page).getByRole("radio").first().click();
  await checkScreen(page, "report-message");
  await button(page, "Şikâyeti gönder").click();
  await expect(sheet(page)).toBeHidden();
  const moderator = await demo.account("moderator@example.com");
  expect(await moderator.api.send(listReports)).toContain("hangi soruda takıldın?");

  await button(page, "Sohbeti kapat").click();
  await checkScreen(page, "close-thread");
  await button(sheet(page), "Sohbeti kapat").click();
  await expect(field(page, "Mesajın")).toBeHidden();
  await expect(text(teachersPhone, "Kapatıldı")).toBeVisible();
});

test("a long thread opens at its end and pages back; a stranger cannot open it", async ({
  page,
  demo,
  otherPhone,
}) => {
  const { student, teacher, requestId } = await newThread(demo);
  const sent = Array.from({ length: 55 }, (_, index) => `Soru ${index + 1}`);
  for (const each of sent) await sendMessage(teacher.api, { requestId, text: each });
  await enter(page, student.email);
  await button(page, /55 okunmamış mesajın var/).click();
  await button(page, /55 yeni mesaj/).click();
  await expect(text(page, "Soru 55")).toBeInViewport();
  // The button moves for as long as the list is still mounting its rows.
  await expect.poll(() => bubbles(page)).toEqual(sent.slice(5));
  await button(page, "Önceki mesajlar").click();
  await expect.poll(() => bubbles(page)).toEqual(sent);
  await expect(text(page, "Gönderdiğin not")).toBeVisible();
  await say(page, "Hepsini çözdüm.");
  await expect(page.getByRole("article", { name: "Sen" })).toBeInViewport();

  const stranger = await otherPhone((await demo.newAccount()).email);
  await stranger.goto("inbox");
  await expect(text(stranger, "Henüz bir sohbetin yok")).toBeVisible();
  await stranger.goto(`inbox/${requestId}`);
  await expect(text(stranger, "Bu sohbet artık burada değil.")).toBeVisible();
});

test("offline, the text waits in the composer and what was missed arrives later", async ({
  page,
  context,
  demo,
}) => {
  const { student, teacher, requestId } = await newThread(demo);
  await enter(page, student.email);
  await page.goto(`inbox/${requestId}`);
  await field(page, "Mesajın").fill("Yarın bakarım.");
  await context.setOffline(true);
  await expect(button(page, "Gönder")).toBeDisabled();
  await sendMessage(teacher.api, { requestId, text: "Üçüncü soruya bak." });
  await context.setOffline(false);
  await expect.poll(() => bubbles(page)).toEqual(["Üçüncü soruya bak."]);

  await page.reload();
  await button(page, "Gönder").click();
  await expect.poll(() => bubbles(page)).toEqual(["Üçüncü soruya bak.", "Yarın bakarım."]);
});

test("a socket whose token is refused renews it and connects", async ({ page, demo }) => {
  const { student, teacher, requestId } = await newThread(demo);
  let stale: string | undefined;
  // The first token that the app shows is spoilt on its way, each time that it is shown.
  await page.routeWebSocket(/socket\.io/, (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((frame) => {
      stale ??= /"token":"([^"]+)"/.exec(String(frame))?.[1];
      server.send(stale ? String(frame).replace(stale, "expired") : frame);
    });
  });
  const renewal = page.waitForResponse("**/auth/refresh", { timeout: 0 });
  await enter(page, student.email);
  await renewal;
  await page.goto(`inbox/${requestId}`);
  await say(page, "Hâlâ buradayım.");
  await expect(field(page, "Mesajın")).toHaveValue("");
  await sendMessage(teacher.api, { requestId, text: "Ben de." });
  await expect.poll(() => bubbles(page)).toEqual(["Hâlâ buradayım.", "Ben de."]);
});
