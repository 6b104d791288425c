import { getMe, updateMe } from "@gunbegun/domain/api/account/profile";
import { listContactRequests } from "@gunbegun/domain/api/chat";

import { button, enter, field, goBack, openTab, text } from "./support/app";
import { checkScreen } from "./support/checks";
import { approve, askTeacher, newTeacher } from "./support/contact";
import { expect, test } from "./support/fixtures";

test("acceptance check 9: a fourth pending request is refused, and none is created", async ({
  page,
  demo,
}) => {
  const student = await demo.newAccount();
  for (const name of ["murat", "gul", "onur"]) {
    await askTeacher(student, await demo.account(`${name}@example.com`));
  }
  const fourth = await demo.account("esra@example.com");
  const requests = async () => (await student.api.call(listContactRequests)).items;
  await enter(page, student.email);
  await openTab(page, "Topluluk");
  await button(page, new RegExp(`^${fourth.displayName} ${fourth.subjects[0]}$`)).click();
  await field(page, "Notun").fill("Paragrafta hızlanamıyorum.");
  await button(page, "İstek gönder").click();
  await expect(page.getByRole("alert")).toContainText("en fazla 3 isteğin bekleyebilir");
  expect(await requests()).toHaveLength(3);
  await checkScreen(page, "teacher");

  await button(page, "Bekleyen isteklerin").click();
  await button(page, "İsteği geri çek").first().click();
  await expect(text(page, "Geri çekildi")).toBeVisible();
  await checkScreen(page, "inbox-student");
  await goBack(page);
  await expect(field(page, "Notun")).toHaveValue("Paragrafta hızlanamıyorum.");
  await button(page, "İstek gönder").click();
  await button(page, "Sohbeti aç").click();
  await expect(text(page, /kabul edince burada yazışabilirsiniz/)).toBeVisible();
  expect((await requests())[0]).toMatchObject({ teacherId: fourth.id, state: "pending" });
});

test("a note that cannot be sent says why and is kept; a worrying one opens Support", async ({
  page,
  demo,
}) => {
  const teacher = await newTeacher(demo);
  await enter(page, (await demo.newAccount()).email);
  await page.goto(`teachers/${teacher.id}`);
  const send = async (note: string) => {
    await field(page, "Notun").fill(note);
    await button(page, "İstek gönder").click();
  };
  await send("  ");
  await expect(page.getByRole("alert")).toHaveText("Önce bir şeyler yaz.");
  await send("Beni 0532 000 00 00 numarasından arar mısınız?");
  await expect(page.getByRole("alert")).toContainText("telefon, adres, e-posta");

  await teacher.api.send(updateMe, { body: { acceptsContact: false } });
  await send("Artık yaşamak istemiyorum.");
  await expect(page.getByText("112").filter({ visible: true }).first()).toBeVisible();
  await goBack(page);
  await expect(text(page, "Bu öğretmen şu an iletişim isteği almıyor.")).toBeVisible();
  await expect(field(page, "Notun")).toBeHidden();

  await teacher.api.send(updateMe, { body: { acceptsContact: true } });
  await page.reload();
  await expect(field(page, "Notun")).toHaveValue("Artık yaşamak istemiyorum.");
});

test("a teacher waits for approval, then fills in a profile for both tracks", async ({
  page,
  demo,
}) => {
  const teacher = await demo.newAccount({ role: "teacher", displayName: "Örnek Nur Hoca" });
  await enter(page, teacher.email);
  await button(page, /Hesabın onay bekliyor/).click();
  await expect(page.getByRole("radio", { name: "İkisi de" })).toBeHidden();
  await field(page, "Kendini tanıt").fill("Fiziği deneylerle anlatırım.");

  await approve(demo, teacher);
  await page.reload();
  await page.getByRole("radio", { name: "İkisi de" }).click();
  await expect(field(page, "Kendini tanıt")).toHaveValue("Fiziği deneylerle anlatırım.");
  await page.getByRole("checkbox", { name: "Fizik" }).click();
  await page.getByRole("checkbox", { name: "Fen Bilimleri" }).click();
  await page.getByRole("switch", { name: "İletişim isteği al" }).click();
  await checkScreen(page, "teacher-profile");
  await goBack(page);
  await checkScreen(page, "teacher-profile-unsaved");
  await button(page, "Vazgeç").click();
  await button(page, "Kaydet").click();
  await expect(text(page, "Profilin kaydedildi.")).toBeVisible();
  expect(await teacher.api.call(getMe)).toMatchObject({
    bio: "Fiziği deneylerle anlatırım.",
    subjects: ["Fizik", "Fen Bilimleri"],
    tracks: ["YKS", "LGS"],
    acceptsContact: true,
  });

  await expect(text(page, "Değişikliklerini henüz kaydetmedin.")).toBeHidden();
  await field(page, "Kendini tanıt").fill("Yarım kalan bir cümle");
  await goBack(page);
  await button(page, "Kaydetmeden çık").click();
  await openTab(page, "Profil");
  await button(page, "Öğretmen profilin").click();
  await expect(field(page, "Kendini tanıt")).toHaveValue("Fiziği deneylerle anlatırım.");
  await goBack(page);
  await expect(button(page, "Ayarlar")).toBeVisible();
});
