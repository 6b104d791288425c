import { runCli } from "../../apps/server/src/commands/program";
import { buildWeb } from "../web-build";

/** Serves in this very process, so that no server outlives the command. */
export async function run(args: string[]): Promise<void> {
  if (!process.env.WEB_DIR) await buildWeb();
  await runCli(args);
}
