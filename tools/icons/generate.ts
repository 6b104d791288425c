import { fileURLToPath } from "node:url";

import { chromium } from "@playwright/test";

import { findChromium } from "../../scripts/chromium";

import { toSvg, type Drawing } from "./sun";

const ON_DARK = { sun: "#FFAB00", horizon: "#FAFAFA" };
const ON_LIGHT = { sun: "#FFAB00", horizon: "#171717" };
// Android keeps only the shape of these, and colours them itself.
const SILHOUETTE = { sun: "#FFFFFF", horizon: "#FFFFFF" };
// A launcher may cut away everything outside the middle 66 of an adaptive icon's 108 units.
const ADAPTIVE_SCALE = 0.48;

const PICTURES: Record<string, Drawing> = {
  "icon.png": { size: 1024, scale: 0.68, ...ON_DARK, ground: "#000000" },
  // iOS puts its own ground behind the dark icon, and tints the grey one by its brightness.
  "icon-dark.png": { size: 1024, scale: 0.68, ...ON_DARK },
  "icon-tinted.png": {
    size: 1024,
    scale: 0.68,
    sun: "#FFFFFF",
    horizon: "#B3B3B3",
    ground: "#000000",
  },
  "adaptive-icon.png": { size: 432, scale: ADAPTIVE_SCALE, ...ON_DARK },
  "monochrome-icon.png": { size: 432, scale: ADAPTIVE_SCALE, ...SILHOUETTE },
  "notification-icon.png": { size: 96, scale: 0.92, ...SILHOUETTE },
  "splash-light.png": { size: 640, scale: 0.8, ...ON_LIGHT },
  "splash-dark.png": { size: 640, scale: 0.8, ...ON_DARK },
  "favicon.png": { size: 48, scale: 0.8, ...ON_DARK, ground: "#000000", rounding: 0.22 },
};

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();
for (const [file, drawing] of Object.entries(PICTURES)) {
  const path = fileURLToPath(new URL(`../../apps/mobile/src/assets/${file}`, import.meta.url));
  await page.setViewportSize({ width: drawing.size, height: drawing.size });
  await page.setContent(`<body style="margin: 0; line-height: 0">${toSvg(drawing)}</body>`);
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
