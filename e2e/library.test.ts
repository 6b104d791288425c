import { updateMe } from "@gunbegun/domain/api/account/profile";

import { button, enter, openTab, text } from "./support/app";
import { checkScreen } from "./support/checks";
import { expect, test } from "./support/fixtures";

test("the library opens on the student's track, works offline and opens a channel", async ({
  page,
  context,
  demo,
}) => {
  // The link is recorded instead of followed.
  await page.addInitScript(() => {
    window.open = (url) => (sessionStorage.setItem("opened", String(url)), null);
  });
  const student = await demo.newAccount({ track: "LGS" });
  await enter(page, student.email);
  await openTab(page, "Çalış");
  await context.setOffline(true);
  await button(page, /^Dersler/).click();
  await expect(page.getByRole("radio", { name: "LGS" })).toBeChecked();
  await page.getByRole("checkbox", { name: "İnkılap Tarihi" }).click();
  await expect(text(page, "Dersin konuları")).toBeVisible();
  await expect(text(page, "Millî Mücadele")).toBeVisible();
  await expect(text(page, /videolar için bağlantı gerekiyor/)).toBeVisible();
  await context.setOffline(false);
  await checkScreen(page, "library-searches", text(page, /^Büyüteçli satırlar/));

  await page.getByRole("radio", { name: "YKS" }).click();
  await expect(page.getByRole("checkbox", { name: "İnkılap Tarihi" })).toBeHidden();
  await checkScreen(page, "library");
  await page.getByRole("link", { name: "Rüştü Hoca ile Türkçe" }).click();
  expect(await page.evaluate(() => sessionStorage.getItem("opened"))).toBe(
    "https://www.youtube.com/channel/UCyohoF5P2JFvc3KLLZRwDug",
  );

  await student.api.send(updateMe, { body: { track: "YKS" } });
  await page.reload();
  await expect(page.getByRole("radio", { name: "YKS" })).toBeChecked();
});
