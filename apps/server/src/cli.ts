#!/usr/bin/env node
import { runCli } from "./commands/program";

await runCli(process.argv.slice(2));
