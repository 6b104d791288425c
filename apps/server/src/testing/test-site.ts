import { onTestFinished, vi } from "vitest";

import type { Environment } from "../settings";

import { openSite } from "./site";

/** For a file whose tests start real processes and real databases, which take their time. */
export const allowSlowTests = () => vi.setConfig({ testTimeout: 180_000, hookTimeout: 60_000 });

/** A site that lasts as long as the test. */
export async function testSite(settings?: Environment) {
  const site = await openSite(settings);
  onTestFinished(site.close);
  return site;
}
