import { deleteMe, getMe } from "@gunbegun/domain/api/account/profile";
import { logout } from "@gunbegun/domain/api/account/sign-in";
import { createPost, getPost, likePost } from "@gunbegun/domain/api/feed";
import type { Page } from "@playwright/test";

import { askForCode, button, enter, field, sheet, stored, text } from "./support/app";
import { checkScreen } from "./support/checks";
import { DEMO_CODE, type Account } from "./support/demo";
import { expect, test } from "./support/fixtures";

const SECRET = "Kimseye söylemediğim bir şey";

async function enterAndWriteDiary(page: Page, { email }: Account) {
  await enter(page, email);
  await page.goto("./diary/2026-12-01");
  await page.getByRole("textbox").fill(SECRET);
  await expect.poll(() => stored(page, "diary")).toMatchObject([{ text: SECRET }]);
  await page.goto("./delete-account");
}

async function confirm(page: Page, word: string) {
  await field(page, "Onaylamak için SİL yaz").fill(word);
  await button(page, "Hesabımı kalıcı olarak sil").click();
}

async function signIn(page: Page, email: string) {
  await askForCode(page, email);
  await field(page, "Giriş kodu").fill(DEMO_CODE);
}

/** Back at Welcome, with no key or value that refers to the account, and no token. */
async function expectGone(page: Page, { id, email, displayName }: Account) {
  await expect(text(page, "Hesabın ve kayıtların silindi.")).toBeVisible();
  await expect(field(page, "E-posta")).toBeVisible();
  const traces = async () => {
    const all = await page.evaluate(() => JSON.stringify(Object.entries(localStorage)));
    const marks = [id, email, displayName, SECRET, "refreshToken", "gunbegun/nobody"];
    return marks.filter((mark) => all.includes(mark));
  };
  await expect.poll(traces).toEqual([]);
}

test("acceptance check 11: a deleted account starts afresh, without its posts and likes", async ({
  page,
  demo,
}) => {
  const [student, other] = [await demo.newAccount(), await demo.newAccount()];
  const own = await student.api.call(createPost, { body: { text: "Bu gönderi de silinecek." } });
  const liked = await other.api.call(createPost, { body: { text: "Bugün iki tur çalıştım." } });
  await student.api.call(likePost, { params: { id: liked.id } });
  await enterAndWriteDiary(page, student);

  await confirm(page, "evet");
  await expect(page.getByRole("alert")).toContainText("SİL yaz");
  await checkScreen(page, "delete-account");
  await confirm(page, "SİL");
  await expectGone(page, student);

  await signIn(page, student.email);
  await field(page, "Adın").fill("Örnek Yeni");
  await button(page, "Başlayalım").click();
  await page.getByRole("tab", { name: "Topluluk" }).click();
  await expect(text(page, liked.text)).toBeVisible();
  await expect(text(page, own.text)).toHaveCount(0);
  expect(await other.api.call(getPost, { params: { id: liked.id } })).toMatchObject({
    likeCount: 0,
  });
  expect(await stored(page, "diary")).toEqual([]);
});

test("a deletion that cannot reach the server waits, outlives a restart and finishes by itself", async ({
  page,
  demo,
}) => {
  const student = await demo.newAccount();
  await page.clock.install();
  await enterAndWriteDiary(page, student);
  await page.route("**/me", (route) => route.abort());
  await confirm(page, "sil");
  await expect(text(page, "Silme bekliyor")).toBeVisible();
  expect(await stored(page, "diary")).toEqual([]);

  await page.reload();
  await expect(text(page, "Silme bekliyor")).toBeVisible();
  await checkScreen(page, "deletion-pending");
  expect(await student.api.call(getMe)).toMatchObject({ id: student.id });

  await page.unroute("**/me");
  await page.clock.fastForward("00:15");
  await expect(field(page, "E-posta")).toBeVisible({ timeout: 20_000 });
  await expectGone(page, student);
  await expect(student.api.call(getMe)).rejects.toThrow("account_deleted");
});

test("an ended session asks for a sign-in to finish, and someone else's deletes nothing", async ({
  page,
  demo,
}) => {
  const student = await demo.newAccount({ displayName: "Örnek Giden" });
  const sibling = await demo.newAccount();
  await enterAndWriteDiary(page, student);
  await field(page, "Onaylamak için SİL yaz").fill("SIL");
  await page.waitForLoadState("networkidle");
  const tokens = await page.evaluate(() => localStorage.getItem("gunbegun.tokens") ?? "");
  await student.api.send(logout, { body: { refreshToken: JSON.parse(tokens).refreshToken } });
  await button(page, "Hesabımı kalıcı olarak sil").click();
  await expect(text(page, /Silmeyi bitirmek için/)).toContainText(student.email);
  await checkScreen(page, "deletion-sign-in");

  await signIn(page, sibling.email);
  await expect(page.getByRole("tab", { name: "Ana Sayfa" })).toBeVisible();
  await page.goto("./settings");
  await button(page, /^Çıkış yap/).click();
  await button(sheet(page), "Çıkış yap").click();
  await expect(text(page, /Silmeyi bitirmek için/)).toContainText(student.email);

  await signIn(page, student.email);
  await expectGone(page, student);
  await expect(student.api.call(getMe)).rejects.toThrow("account_deleted");
  expect(await sibling.api.call(getMe)).toMatchObject({ id: sibling.id });
});

test("an account deleted elsewhere leaves this phone too", async ({ page, demo }) => {
  const student = await demo.newAccount();
  await enterAndWriteDiary(page, student);
  await page.waitForLoadState("networkidle");
  await student.api.send(deleteMe);
  await page.reload();
  await expectGone(page, student);
});
