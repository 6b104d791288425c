import { expect, type Locator, type Page } from "@playwright/test";

import { DEMO_CODE } from "./demo";

export const button = (within: Page | Locator, name: string | RegExp): Locator =>
  within.getByRole("button", { name, exact: true });

/** Screens under the one in view stay in the page, so text is looked for among what is shown. */
export const text = (within: Page | Locator, wanted: string | RegExp): Locator =>
  within.getByText(wanted, { exact: true }).filter({ visible: true });

export const field = (within: Page | Locator, name: string): Locator =>
  within.getByRole("textbox", { name, exact: true });

export const sheet = (page: Page): Locator => page.getByRole("dialog");

export const openTab = (page: Page, name: string) => page.getByRole("tab", { name }).click();

export const goBack = (page: Page) => button(page, "Geri").click();

/** Waits for "Gün doğdu", which follows the day's first round or done step, and leaves it. */
export async function leaveSunrise(page: Page): Promise<void> {
  const heading = page.getByRole("heading", { name: "Gün doğdu" });
  await expect(heading).toBeVisible();
  await button(page, "Kapat").click();
  await expect(heading).toBeHidden();
}

export async function askForCode(page: Page, email: string): Promise<void> {
  await field(page, "E-posta").fill(email);
  await button(page, "Kod gönder").click();
  await expect(field(page, "Giriş kodu")).toBeVisible();
}

/** Signs an onboarded account in on the demo, and waits for Home. */
export async function enter(page: Page, email: string, address = "./"): Promise<void> {
  await page.goto(address);
  await askForCode(page, email);
  await field(page, "Giriş kodu").fill(DEMO_CODE);
  await expect(page.getByRole("tab", { name: "Ana Sayfa" })).toBeVisible();
}

/** The data of every stored record of one kind, as in `stored(page, "rounds")`. */
export const stored = (page: Page, kind: string): Promise<unknown[]> =>
  page.evaluate(
    (name) =>
      Object.keys(localStorage)
        .filter((key) => key.split("/")[2] === name)
        .sort()
        .flatMap((key): unknown => JSON.parse(localStorage.getItem(key) ?? "").data),
    kind,
  );
