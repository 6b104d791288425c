import { readFile } from "node:fs/promises";

import { deleteMe } from "@gunbegun/domain/api/account/profile";
import type { Page } from "@playwright/test";

import {
  askForCode,
  button,
  enter,
  field,
  goBack,
  openTab,
  sheet,
  stored,
  text,
} from "./support/app";
import { checkScreen } from "./support/checks";
import { DEMO_CODE, startDemo } from "./support/demo";
import { expect, test } from "./support/fixtures";
import { addTask, tickBox } from "./support/plan";

const SECRET = "Kimseye söylemediğim bir şey";

async function planAndWrite(page: Page) {
  await openTab(page, "Plan");
  await addTask(page, "Türev tekrarı");
  await tickBox(page, "Türev tekrarı").click();
  await expect.poll(() => stored(page, "tasks")).toMatchObject([{ done: true }]);
  await page.goto("./diary/2026-12-01");
  await page.getByRole("textbox").fill(SECRET);
  await expect.poll(() => stored(page, "diary")).toMatchObject([{ text: SECRET }]);
}

async function signIn(page: Page, email: string) {
  await askForCode(page, email);
  await field(page, "Giriş kodu").fill(DEMO_CODE);
}

async function openFile(page: Page, content: string) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Dosyayı aç").click();
  const file = { name: "gunbegun.json", mimeType: "text/plain", buffer: Buffer.from(content) };
  await (await chooser).setFiles(file);
}

test("a new phone says why it is empty, and takes the old phone's file", async ({
  page,
  demo,
  otherPhone,
}) => {
  const { email } = await demo.newAccount();
  await enter(page, email);
  await planAndWrite(page);
  await page.goto("./settings");
  await button(page, /^Yeni telefona taşı/).click();
  const download = page.waitForEvent("download");
  await button(page, "Dosyayı kaydet").click();
  const file = await readFile(await (await download).path(), "utf8");
  expect(file).not.toContain(SECRET);

  const phone = await otherPhone(email);
  await checkScreen(phone, "new-phone", text(phone, "Telefonun yeni mi?"));
  await button(phone, "Kayıtlarımı taşı").click();
  const cancelled = phone.waitForEvent("filechooser");
  await button(phone, "Dosyayı aç").click();
  await (await cancelled).setFiles([]);
  await openFile(phone, file.slice(0, -20));
  await expect(phone.getByRole("alert")).toContainText("Dosya yarım kalmış");
  await checkScreen(phone, "transfer");
  await openFile(phone, file);
  await expect(text(sheet(phone), "1 görev")).toBeVisible();
  await checkScreen(phone, "transfer-preview");
  await button(sheet(phone), "Kayıtları ekle").click();
  await expect(sheet(phone)).toBeHidden();
  await expect(text(phone, "Kayıtların bu telefona geldi.")).toBeVisible();
  await goBack(phone);
  await expect(text(phone, "Telefonun yeni mi?")).toHaveCount(0);
  await openTab(phone, "Plan");
  await expect(tickBox(phone, "Türev tekrarı")).toBeChecked();
});

test("after the server has lost its database, the same address is offered its records back", async ({
  page,
  demo,
}) => {
  const { email } = await demo.newAccount();
  await enter(page, email);
  await planAndWrite(page);

  const emptied = await startDemo();
  try {
    await page.route(/\/(auth\/|me\b|today|feed)/, async (route) => {
      const url = route.request().url().replace(demo.url, emptied.url);
      await route.fulfill({ response: await route.fetch({ url }) });
    });
    await page.goto("./");
    await expect(text(page, /kayıtların telefonunda duruyor/)).toBeVisible();
    await signIn(page, email);
    await expect(text(page, /sonraki adımda geri getirebilirsin/)).toBeVisible();
    await field(page, "Adın").fill("Örnek Dönen");
    await checkScreen(page, "onboarding-again");
    await button(page, "Başlayalım").click();
    await expect(text(page, "Kayıtların duruyor")).toBeVisible();
    await checkScreen(page, "recovery");
    await button(page, "Kayıtlarımı geri getir").click();
    await openTab(page, "Plan");
    await expect(tickBox(page, "Türev tekrarı")).toBeChecked();
    await page.goto("./diary/2026-12-01");
    await expect(page.getByRole("textbox")).toHaveValue(SECRET);
  } finally {
    await page.unrouteAll({ behavior: "ignoreErrors" });
    await emptied.close();
  }
});

test("an account deleted elsewhere after a sign-out here leaves the phone at the next sign-in", async ({
  page,
  demo,
}) => {
  const student = await demo.newAccount();
  await enter(page, student.email);
  await planAndWrite(page);
  await page.goto("./settings");
  await button(page, /^Çıkış yap/).click();
  await button(sheet(page), "Çıkış yap").click();
  await student.api.send(deleteMe);

  await signIn(page, student.email);
  await expect(field(page, "Adın")).toBeVisible();
  expect([await stored(page, "diary"), await stored(page, "tasks")]).toEqual([[], []]);
});
