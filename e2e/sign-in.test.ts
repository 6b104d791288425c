import { askForCode, button, field, goBack, sheet, text } from "./support/app";
import { checkScreen } from "./support/checks";
import { expect, test } from "./support/fixtures";
import { istanbul } from "./support/phone";

test("a new student signs in, is told what is wrong, and loses nothing typed", async ({ page }) => {
  await page.clock.install({ time: istanbul("2027-01-06 08:00") });
  await page.goto("./");
  await field(page, "E-posta").fill("yeni.öğrenci");
  await button(page, "Kod gönder").click();
  await expect(page.getByRole("alert")).toContainText("e-posta adresine benzemiyor");
  await expect(field(page, "E-posta")).toHaveValue("yeni.öğrenci");
  await checkScreen(page, "welcome");

  await askForCode(page, ` YENI${Date.now()}@Example.org `);
  await field(page, "Giriş kodu").fill("123456");
  await expect(page.getByRole("alert")).toContainText("Kod doğru değil");
  await expect(field(page, "Giriş kodu")).toHaveValue("123456");
  await checkScreen(page, "code");
  await field(page, "Giriş kodu").fill("000 000");

  await button(page, "Başlayalım").click();
  await expect(page.getByRole("alert")).toContainText("Bir ad yaz");
  await field(page, "Adın").fill("Örnek Işıl");
  await page.getByRole("radio", { name: "LGS" }).click();
  await expect(text(page, "13 Haziran 2027 (tahmini)")).toBeVisible();
  await checkScreen(page, "onboarding");
  await button(page, /Sınav tarihi/).click();
  await checkScreen(page, "exam-date");
  await button(sheet(page), "20 Haziran 2027").click();
  await page.getByRole("radio", { name: "YKS" }).click();
  await expect(button(sheet(page), "YKS tarihi: 19 Haziran 2027")).toBeVisible();
  await button(sheet(page), "20 Haziran 2027 kalsın").click();

  await button(page, "Desteğe ihtiyacın var mı?").click();
  await expect(button(page, /112 numarasını ara/)).toBeVisible();
  await goBack(page);
  await button(page, "Başlayalım").click();
  await expect(text(page, "165 gün kaldı")).toBeVisible();
});

test("an expired code says so, and a new one can be asked for", async ({ page }) => {
  await page.goto("./");
  await askForCode(page, "gec-kalan@example.org");
  await page.route("**/auth/verify", (route) =>
    route.fulfill({ status: 410, json: { code: "code_expired", message: "" } }),
  );
  await field(page, "Giriş kodu").fill("654321");
  await expect(page.getByRole("alert")).toContainText("süresi dolmuş");
  await expect(field(page, "Giriş kodu")).toHaveValue("654321");
  await button(page, "Yeni kod iste").click();
  await expect(text(page, "Yeni kod yolda.")).toBeVisible();
});

test("Support opens before signing in", async ({ page }) => {
  await page.goto("./");
  await button(page, "Desteğe ihtiyacın var mı?").click();
  await expect(button(page, /112 numarasını ara/)).toBeVisible();
  await checkScreen(page, "support");
  await button(page, "Birlikte nefes alalım").click();
  await expect(text(page, "Yavaşça ver")).toBeVisible();
  await checkScreen(page, "breathing");
  await page.reload();
  await goBack(page);
  await expect(field(page, "E-posta")).toBeVisible();
});
