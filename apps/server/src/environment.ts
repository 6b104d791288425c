import { existsSync, readFileSync } from "node:fs";
import { parseEnv } from "node:util";

import type { Environment } from "./settings";

const FILE = ".env";

/** The process's variables, over those of a `.env` file in the current folder. */
export function readEnvironment(): Environment {
  // TextDecoder drops the byte order mark that some editors put before the first name.
  const saved = existsSync(FILE) ? parseEnv(new TextDecoder().decode(readFileSync(FILE))) : {};
  return { ...saved, ...process.env };
}
