import { findChromium } from "../chromium";
import { buildPhone, PLATFORMS } from "../phone-build";
import { announce, MOBILE, runTool } from "../tools";
import { buildWeb } from "../web-build";

const SUITES: Record<string, (args: string[]) => Promise<void>> = {
  async server(args) {
    const databases = process.env.TEST_DATABASE_URL
      ? "the embedded database and PostgreSQL"
      : "the embedded database (set TEST_DATABASE_URL to add PostgreSQL)";
    announce(`Domain and server tests, on ${databases}`);
    await runTool("vitest", ["run", ...args]);
  },
  async app(args) {
    announce("Component tests");
    await runTool("jest", args, { cwd: MOBILE });
  },
  async phone(args) {
    const named = PLATFORMS.filter((platform) => args.includes(platform));
    const bundles: Record<string, string> = {};
    for (const platform of named.length > 0 ? named : PLATFORMS) {
      bundles[platform] = await buildPhone(platform);
    }
    announce("The phones' release bundles, run in Node");
    const config = "apps/mobile/test/bundle/vitest.config.mts";
    await runTool(
      "vitest",
      ["run", "--config", config, ...args.filter((arg) => !(arg in bundles))],
      {
        env: { PHONE_BUNDLES: JSON.stringify(bundles) },
      },
    );
  },
  async browser(args) {
    const env = { CHROMIUM_PATH: findChromium() };
    await buildWeb();
    announce("Browser tests");
    await runTool("playwright", ["test", ...args], { env });
  },
};

/** `npm test` runs every suite; `npm test -- browser plan` runs one, with arguments of its own. */
export async function run([name, ...args]: string[]): Promise<void> {
  if (name === undefined) {
    for (const suite of Object.values(SUITES)) await suite([]);
    return;
  }
  const suite = SUITES[name];
  if (suite) return suite(args);
  console.error(`There is no suite "${name}". Choose from: ${Object.keys(SUITES).join(", ")}.`);
  process.exit(1);
}
