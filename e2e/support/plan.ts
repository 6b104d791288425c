import { expect, type Locator, type Page } from "@playwright/test";

import { button, field, sheet } from "./app";

type Details = { subject?: string; target?: number; weekdays?: string[] };

export const tickBox = (page: Page, title: string): Locator =>
  page.getByRole("checkbox", { name: title, exact: true });

export const chip = (page: Page, name: string): Locator =>
  sheet(page).getByRole("checkbox", { name, exact: true });

/** Chooses a day of the month in view, as in `chooseDay(page, "6 Ocak")`. */
export const chooseDay = (page: Page, day: string) =>
  button(page, new RegExp(`^${day} \\d{4}`)).click();

/** Adds a task to the day chosen on the Plan tab. */
export async function addTask(page: Page, title: string, details: Details = {}): Promise<void> {
  const { subject, target, weekdays = [] } = details;
  await button(page, "Görev ekle").click();
  await field(page, "Görev").fill(title);
  if (subject) await chip(page, subject).click();
  if (target || weekdays.length > 0) await button(page, "Gün, tur hedefi ve tekrar").click();
  if (target) await field(page, "Tur hedefi").fill(String(target));
  for (const weekday of weekdays) await chip(page, weekday).click();
  await button(page, "Ekle").click();
  await expect(sheet(page)).toBeHidden();
}

type Point = { x: number; y: number };

export async function centreOf(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error("The element is not in view");
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Draws a finger across the display, with real touch events. */
export async function drag(page: Page, from: Point, to: Point): Promise<void> {
  const at = (share: number) => [
    { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share },
  ];
  const touch = await page.context().newCDPSession(page);
  await touch.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: at(0) });
  for (let step = 1; step <= 20; step++) {
    await touch.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: at(step / 20) });
  }
  await touch.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await touch.detach();
}

/** Swipes sideways from the middle of `start`; a negative distance goes left. */
export async function swipe(page: Page, start: Locator, distance: number): Promise<void> {
  const { x, y } = await centreOf(start);
  await drag(page, { x, y }, { x: x + distance, y });
}
