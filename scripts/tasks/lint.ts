import { runTool } from "../tools";

export async function run(args: string[]): Promise<void> {
  await runTool("eslint", ["--max-warnings=0", ...args]);
  await runTool("prettier", [args.includes("--fix") ? "--write" : "--check", "."]);
}
