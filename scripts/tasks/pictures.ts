import { runTool } from "../tools";
import { buildWeb } from "../web-build";

export async function run(): Promise<void> {
  await buildWeb();
  await runTool("tsx", ["tools/pictures/generate.ts"]);
}
