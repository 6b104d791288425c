import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from "@playwright/test";

import { enter } from "./app";
import { startDemo, type Demo } from "./demo";
import { PHONE } from "./phone";

type Fixtures = {
  /** A page in a browser of its own, as another person's phone. With `email`, signed in on the demo. */
  otherPhone: (email?: string, options?: BrowserContextOptions) => Promise<Page>;
};

/** Collects what no test may cause: an uncaught error, or a request to a third party. */
function watch(context: BrowserContext): string[] {
  const faults: string[] = [];
  context.on("weberror", (error) => faults.push(String(error.error().stack)));
  context.on("request", (request) => {
    if (/^https?:\/\/(?!127\.0\.0\.1[:/])/.test(request.url())) faults.push(request.url());
  });
  return faults;
}

/** One demo server serves all tests of a worker, so each test makes its own accounts. */
export const test = base.extend<Fixtures, { demo: Demo }>({
  demo: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it
    async ({}, use) => {
      const demo = await startDemo();
      await use(demo);
      await demo.close();
    },
    { scope: "worker", timeout: 120_000 },
  ],
  baseURL: ({ demo }, use) => use(`${demo.url}/app/`),
  async context({ context }, use) {
    const faults = watch(context);
    await use(context);
    // A screen that follows the server may be in the middle of a routed call.
    await Promise.all(context.pages().map((page) => page.unrouteAll({ behavior: "ignoreErrors" })));
    expect(faults).toEqual([]);
  },
  async otherPhone({ browser, baseURL }, use) {
    const phones: { context: BrowserContext; faults: string[] }[] = [];
    await use(async (email, options) => {
      const context = await browser.newContext({ ...PHONE, baseURL, ...options });
      phones.push({ context, faults: watch(context) });
      const page = await context.newPage();
      if (email) await enter(page, email);
      return page;
    });
    await Promise.all(phones.map(({ context }) => context.close()));
    expect(phones.flatMap(({ faults }) => faults)).toEqual([]);
  },
});

export { expect };
