import { openSite } from "../apps/server/src/testing/site";
import { signUp } from "../apps/server/src/testing/visitor";

import { askForCode, button, enter, field, openTab, text } from "./support/app";
import { expect, test } from "./support/fixtures";

const OFFLINE = "Çevrimdışısın";

test("the network's going and coming back is noticed with no call made", async ({
  page,
  context,
  demo,
}) => {
  await page.clock.install();
  await enter(page, (await demo.newAccount()).email);
  await openTab(page, "Topluluk");
  await expect(button(page, "Akışı yenile")).toBeVisible();
  // With the clock held, none of the app's own rechecks can be what notices.
  await page.clock.pauseAt(Date.now() + 60_000);

  await context.setOffline(true);
  await expect(text(page, OFFLINE)).toBeVisible();
  await context.setOffline(false);
  await expect(text(page, OFFLINE)).toBeHidden();
});

test("a stopped server is noticed, the phone's own parts go on, and so is its return", async ({
  otherPhone,
}) => {
  test.slow();
  const site = await openSite({ WEB_DIR: process.env.WEB_DIR });
  try {
    const server = await site.start();
    const { email } = await signUp(server.url, site.mailbox);
    const page = await otherPhone(undefined, { baseURL: `${server.url}/app/` });
    await page.goto("./");
    await askForCode(page, email);
    await field(page, "Giriş kodu").fill(site.mailbox.codeFor(email));
    await openTab(page, "Topluluk");
    await expect(text(page, "Burası henüz sessiz")).toBeVisible();

    await server.kill("SIGKILL");
    await button(page, "Akışı yenile").click();
    await expect(text(page, OFFLINE)).toBeVisible();
    await openTab(page, "Plan");
    await button(page, "Görev ekle").click();
    await field(page, "Görev").fill("Paragraf");
    await button(page, "Ekle").click();
    await expect(page.getByRole("checkbox", { name: "Paragraf" })).toBeVisible();
    await openTab(page, "Topluluk");

    await site.start({ PORT: server.port });
    await expect(text(page, OFFLINE)).toBeHidden();
  } finally {
    await site.close();
  }
});
