import AxeBuilder from "@axe-core/playwright";
import { expect, type Locator, type Page } from "@playwright/test";

import { PHONE } from "./phone";

export const SMALL_PHONE = { width: 320, height: 640 };

/** Type is sized in rem and space in pixels, so this enlarges text as a phone's setting does. */
export const setTextSize = (page: Page, size: string) =>
  page.evaluate((value) => document.documentElement.style.setProperty("font-size", value), size);

async function violations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
}

/** Text or a button that reaches past either side of the display, outside a sideways list. */
const textOffScreen = (page: Page): Promise<string[]> =>
  page.evaluate(() => {
    const scrollsSideways = (node: Element | null): boolean =>
      node !== null &&
      (getComputedStyle(node).overflowX === "auto" || scrollsSideways(node.parentElement));
    return [...document.querySelectorAll("[dir=auto], button")]
      .filter((node) => node.checkVisibility() && !node.closest("[aria-hidden]"))
      .filter((node) => {
        const { left, right } = node.getBoundingClientRect();
        return (left < -1 || right > innerWidth + 1) && !scrollsSideways(node);
      })
      .map((node) => node.ariaLabel ?? node.textContent);
  });

/**
 * Checks what is on screen with axe in light and dark, then at 320px with 200% text. With
 * `SHOTS` set to a folder, it also saves a picture of each there under `name`, with `subject` in view.
 */
export async function checkScreen(page: Page, name: string, subject?: Locator): Promise<void> {
  async function shoot(look: string) {
    if (!process.env.SHOTS) return;
    await subject?.scrollIntoViewIfNeeded();
    await page.screenshot({ path: `${process.env.SHOTS}/${name}-${look}.png`, scale: "css" });
  }

  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await expect.poll(() => violations(page), { message: `${name}, ${colorScheme}` }).toEqual([]);
    await shoot(colorScheme);
  }
  await page.setViewportSize(SMALL_PHONE);
  await setTextSize(page, "200%");
  await expect.poll(() => textOffScreen(page), { message: `${name}, large text` }).toEqual([]);
  await shoot("large");
  await setTextSize(page, "");
  await page.setViewportSize(PHONE.viewport);
}
