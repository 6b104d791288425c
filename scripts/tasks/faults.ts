import { runTool } from "../tools";

export const run = (args: string[]) => runTool("tsx", ["bench/faults/index.ts", ...args]);
