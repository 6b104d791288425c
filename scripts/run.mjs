// Behind every `npm run` command. Plain JavaScript, because it runs before anything is installed.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, readFileSync } from "node:fs";

const packagesOf = (lockfile) =>
  existsSync(lockfile) ? JSON.parse(readFileSync(lockfile, "utf8")).packages : {};

function isInstalled() {
  const installed = packagesOf("node_modules/.package-lock.json");
  return Object.entries(packagesOf("package-lock.json")).every(
    ([path, { version, optional }]) =>
      !path.includes("node_modules/") || optional || installed[path]?.version === version,
  );
}

// On Node 20, npm would warn once for each package that asks for 22, and all of them work.
const INSTALL = "npm install --no-save --include=dev --no-audit --no-fund --loglevel=error";

async function install() {
  console.log("> Installing packages. The first time takes a minute or two.");
  const npm = spawn(INSTALL, {
    shell: true,
    stdio: "inherit",
    // Also when a package is being made, the tools belong in this folder and are really needed.
    env: { ...process.env, npm_config_dry_run: "false", npm_config_global: "false" },
  });
  const report = () => console.log(`  Still installing, after ${Math.round(process.uptime())} s.`);
  const progress = setInterval(report, 15_000);
  const [status] = await once(npm, "exit");
  clearInterval(progress);
  if (status !== 0) process.exit(status ?? 1);
}

if (!isInstalled()) await install();

const [task, ...args] = process.argv.slice(2);
const { register } = await import("tsx/esm/api");
register();
const { run } = await import(`./tasks/${task}.ts`);
try {
  await run(args);
} catch (error) {
  const { ToolFailure } = await import("./tools.ts");
  console.error(error instanceof ToolFailure ? error.message : error);
  process.exit(1);
}
