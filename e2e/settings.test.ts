import { getMe } from "@gunbegun/domain/api/account/profile";
import type { Page } from "@playwright/test";

import { openSite } from "../apps/server/src/testing/site";

import { button, enter, field, goBack, sheet, stored, text } from "./support/app";
import { checkScreen } from "./support/checks";
import { expect, test } from "./support/fixtures";

async function openSettings(page: Page, email: string) {
  await enter(page, email);
  await page.goto("./settings");
  await expect(button(page, /^Adın/)).toBeVisible();
}

test("a student changes their name, track and exam date", async ({ page, demo }) => {
  const student = await demo.newAccount();
  await openSettings(page, student.email);
  await expect(page.getByRole("switch", { name: /Öğrenciler bana/ })).toHaveCount(0);
  await checkScreen(page, "settings");

  await button(page, /^Adın/).click();
  await field(page, "Adın").fill("Işıl 0555 000 00 00");
  await button(sheet(page), "Kaydet").click();
  await expect(sheet(page).getByRole("alert")).toContainText("telefon");
  await checkScreen(page, "settings-name");
  await field(page, "Adın").fill("  Örnek   Işıl ");
  await button(sheet(page), "Kaydet").click();
  await expect(button(page, /^Adın/)).toContainText("Örnek Işıl");

  await page.getByRole("radio", { name: "LGS" }).click();
  await expect(page.getByRole("radio", { name: "LGS" })).toBeChecked();
  await button(page, /^Sınav tarihi/).click();
  await button(sheet(page), "Bir sonraki yıl gireceğim").click();
  await expect(sheet(page)).toBeHidden();
  expect(await student.api.call(getMe)).toMatchObject({
    displayName: "Örnek Işıl",
    track: "LGS",
    examDateIsOfficial: false,
  });
  await expect(button(page, /^Sınav tarihi/)).toContainText("11 Haziran 2028 (tahmini)");

  await page.getByRole("radio", { name: "YKS" }).click();
  await expect(button(sheet(page), "11 Haziran 2028 kalsın")).toBeVisible();
  await checkScreen(page, "settings-track");
  await button(sheet(page), "YKS tarihi: 17 Haziran 2028 (tahmini)").click();
  await expect(button(page, /^Sınav tarihi/)).toContainText("17 Haziran 2028 (tahmini)");
  await page.goto("./");
  await expect(text(page, "YKS · 17 Haziran 2028 (tahmini)")).toBeVisible();
});

test("offline, the profile asks for a connection and the phone's own settings work", async ({
  page,
  context,
  demo,
}) => {
  await openSettings(page, (await demo.newAccount()).email);
  await expect(text(page, /Hatırlatmalar telefon uygulamasında gelir/)).toBeVisible();
  await context.setOffline(true);

  await button(page, /^Günün sözünün saati/).click();
  await field(page, "Saat").fill("24");
  await expect(sheet(page).getByRole("alert")).toContainText("0 ile 23");
  await expect(button(sheet(page), "Kaydet")).toBeDisabled();
  await field(page, "Saat").fill("6");
  await button(page, "Dakika: artır").click();
  await checkScreen(page, "settings-time");
  await button(sheet(page), "Kaydet").click();
  await page.getByRole("switch", { name: /^Akşam hatırlat/ }).click();
  await page.getByRole("radio", { name: "Koyu" }).click();

  await page.getByRole("radio", { name: "LGS" }).click();
  await expect(text(page, /internet bağlantısı gerekiyor/)).toBeVisible();
  await expect(page.getByRole("radio", { name: "YKS" })).toBeChecked();

  await button(page, /^Çıkış yap/).click();
  await expect(sheet(page)).toContainText("bağlantı gelene kadar yeniden giremez");
  await button(sheet(page), "Vazgeç").click();

  await context.setOffline(false);
  await page.reload();
  await expect(button(page, /^Günün sözünün saati/)).toContainText("06:05");
  await expect(button(page, /^Akşam saati/)).toContainText("21:00");
  await expect(page.getByRole("radio", { name: "Koyu" })).toBeChecked();
});

test("a teacher opens contact, and signing out keeps their records", async ({ page, demo }) => {
  const teacher = await demo.newAccount({ role: "teacher" });
  await openSettings(page, teacher.email);
  const contact = page.getByRole("switch", { name: /Öğrenciler bana yazabilsin/ });
  await expect(contact).not.toBeChecked();
  await contact.click();
  await expect(contact).toBeChecked();
  expect(await teacher.api.call(getMe)).toMatchObject({ acceptsContact: true });

  await page.getByRole("switch", { name: /^Akşam hatırlat/ }).click();
  await button(page, /^Çıkış yap/).scrollIntoViewIfNeeded();
  await checkScreen(page, "settings-end");
  await button(page, /^Çıkış yap/).click();
  await expect(sheet(page)).toContainText(teacher.email);
  await checkScreen(page, "sign-out");
  await button(sheet(page), "Çıkış yap").click();
  await expect(field(page, "E-posta")).toBeVisible();
  expect(await stored(page, "settings")).toMatchObject([{ eveningTime: "21:00" }]);

  await openSettings(page, teacher.email);
  await expect(page.getByRole("switch", { name: /^Akşam hatırlat/ })).toBeChecked();
});

test("the privacy notice says so when the operator has no name", async ({ page }) => {
  await page.goto("./");
  await button(page, "Gizlilik").click();
  await expect(
    text(page, /işletenin adı ve iletişim adresi uygulamaya bildirilmemiş/),
  ).toBeVisible();
  await checkScreen(page, "privacy");
  await goBack(page);
  await expect(field(page, "E-posta")).toBeVisible();
});

test("the privacy notice names the operator", async ({ page }) => {
  const site = await openSite({
    WEB_DIR: process.env.WEB_DIR,
    OPERATOR_NAME: "Örnek <Eğitim> Derneği",
    OPERATOR_CONTACT: "veri@example.org",
  });
  try {
    const { url } = await site.start();
    await page.goto(`${url}/app/privacy`);
    await expect(text(page, /Örnek <Eğitim> Derneği işletiyor.*veri@example\.org/)).toBeVisible();
  } finally {
    await site.close();
  }
});
