import { announce, runTool } from "../tools";

/** The root project holds the scripts, the benchmarks and the browser tests. */
const PROJECTS = [
  "packages/domain",
  "apps/server",
  "apps/mobile",
  "apps/mobile/plugins",
  "apps/mobile/test",
  ".",
];

export async function run(): Promise<void> {
  for (const project of PROJECTS) {
    announce(`Checking types in ${project}`);
    await runTool("tsc", ["--project", project]);
  }
}
