import { sendFriendRequest } from "@gunbegun/domain/api/people";
import type { Page } from "@playwright/test";

import { button, enter, openTab, text } from "./support/app";
import { checkScreen } from "./support/checks";
import { expect, test } from "./support/fixtures";

/** The real server's answer, as a later release would give it. */
const fromNewerServer = (page: Page, url: RegExp, change: (reply) => object) =>
  page.route(url, async (route) =>
    route.fulfill({ json: change(await (await route.fetch()).json()) }),
  );

test("unknown kinds are passed over, and the rest is used", async ({ page, demo }) => {
  const student = await demo.newAccount();
  const classmate = await demo.newAccount({ displayName: "Örnek Komşu" });
  await classmate.api.call(sendFriendRequest, { body: { toId: student.id } });
  await fromNewerServer(page, /\/config$/, (config) => ({
    ...config,
    guidance: [...config.guidance, { ...config.guidance[0], id: "family", title: "Aile" }],
    supportContacts: [{ ...config.supportContacts[0], number: "199" }],
  }));
  await fromNewerServer(page, /\/me\/activity(\?|$)/, (list) => ({
    ...list,
    items: [{ ...list.items[0], id: "newer", kind: "poll" }, ...list.items],
  }));
  await enter(page, student.email);
  await page.goto("./activity");
  await expect(text(page, /Örnek Komşu/)).toHaveCount(1);
  await page.goto("./support");
  await expect(button(page, /199 numarasını ara/)).toBeVisible();
});

test("an app that is too old asks for an update, and keeps its private half", async ({
  page,
  demo,
}) => {
  await enter(page, (await demo.newAccount()).email);
  await fromNewerServer(page, /\/config$/, (config) => ({ ...config, oldestApp: "9.0.0" }));
  await page.reload();
  await expect(page.getByRole("alert")).toContainText("yeni sürümü gerekiyor");
  await checkScreen(page, "update-banner");
  await button(page, "Tamam").click();
  await openTab(page, "Topluluk");
  await expect(text(page, "Uygulamayı güncelle")).toBeVisible();
  await openTab(page, "Plan");
  await expect(button(page, "Görev ekle").first()).toBeVisible();
});

test("Settings names the version and shows what went wrong", async ({ page, demo }) => {
  await enter(page, (await demo.newAccount()).email);
  await page.route("**/me", (route) => route.fulfill({ json: { role: "parent" } }));
  await page.goto("./settings");
  await expect(text(page, /^Günbegün \d+\.\d+\.\d+$/)).toBeVisible();
  await button(page, "Hata kaydı").click();
  await expect(text(page, /server: GET \/me unreadable reply$/)).toBeVisible();
  await checkScreen(page, "error-log");
});
