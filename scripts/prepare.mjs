// npm runs this on a developer's install, which needs no build, and on an install from a git
// URL, which does. Only the latter begins in a folder outside this one.
import { spawnSync } from "node:child_process";
import { sep } from "node:path";

const startedHere = `${process.env.INIT_CWD}${sep}`.startsWith(`${process.cwd()}${sep}`);

if (!startedHere) {
  const build = spawnSync(process.execPath, ["scripts/run.mjs", "build"], { stdio: "inherit" });
  process.exitCode = build.status ?? 1;
}
