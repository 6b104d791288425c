import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));
export const MOBILE = join(ROOT, "apps/mobile");

/** Each tool's script, run by Node itself, so that no shell comes between on any system. */
const SCRIPTS = {
  eslint: "eslint/bin/eslint.js",
  expo: "expo/bin/cli",
  jest: "jest/bin/jest.js",
  playwright: "@playwright/test/cli.js",
  prettier: "prettier/bin/prettier.cjs",
  tsc: "typescript/bin/tsc",
  tsx: "tsx/dist/cli.mjs",
  vitest: "vitest/vitest.mjs",
};

export const scriptOf = (tool: keyof typeof SCRIPTS) => join(ROOT, "node_modules", SCRIPTS[tool]);

export const announce = (step: string) => console.log(`\n> ${step}`);

/** A tool has failed, and has said why. */
export class ToolFailure extends Error {}

/** Runs a tool in the user's terminal. */
export async function runTool(
  tool: keyof typeof SCRIPTS,
  args: string[],
  { cwd = ROOT, env = {} }: { cwd?: string; env?: Record<string, string | undefined> } = {},
): Promise<void> {
  const child = spawn(process.execPath, [scriptOf(tool), ...args], {
    cwd,
    env: { ...process.env, ...env },
    stdio: "inherit",
  });
  await once(child, "exit");
  if (child.exitCode !== 0) throw new ToolFailure(`${tool} failed.`);
}
