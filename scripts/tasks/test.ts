import { findChromium } from "../chromium";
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
